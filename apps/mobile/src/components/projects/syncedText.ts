import type { Formats } from '@/i18n/formats';
import type { Translate } from '@/i18n/useText';

export function syncedText(t: Translate, format: Formats, at: string): string {
  const justNow = Date.now() - Date.parse(at) < 60_000;
  return justNow ? t('myProjects.justSynced') : t('myProjects.synced', { ago: format.ago(at) });
}
