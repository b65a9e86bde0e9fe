import type { Translate } from '@/i18n/useText';
import type { SessionListing } from '@/repositories/sessionRepository';

/** "3 items · 2 photos" */
export function contentsText(t: Translate, { entryCount, photoCount }: SessionListing): string {
  const items = t('sessionDetail.entries', { count: entryCount });
  return photoCount > 0 ? `${items} · ${t('sessionDetail.photos', { count: photoCount })}` : items;
}
