import type { Translate } from '@/i18n/useText';
import type { SessionPlace } from '@/repositories/captureRepository';

/** The lot, the section or General works; null in a project with no properties. */
export function placeTitle(t: Translate, { session, project, property }: SessionPlace): string | null {
  return (
    property?.code ?? session.propertyCode ?? (project.propertyCount > 0 ? t('common.generalWorks') : null)
  );
}
