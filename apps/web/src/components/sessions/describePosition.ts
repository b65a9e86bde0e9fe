import type { StoredEntry } from '@progress/api';
import { distanceToSiteM, stationLabel, stationM, type Fence } from '@progress/domain';
import type { Formats } from '../../i18n/formats';
import type { Translate } from '../../i18n/translate';
import { dotted } from '../labels';

export type ShownPosition = Pick<StoredEntry, 'lat' | 'lng' | 'accuracyM'>;

/** Where and how accurately, in one line. Null where the server withholds the position. */
export function describePosition(
  fence: Fence,
  { lat, lng, accuracyM }: ShownPosition,
  t: Translate,
  format: Formats,
): string | null {
  if (lat === null || lng === null) return null;
  const station = stationM(fence, { lat, lng });
  const metres = distanceToSiteM(fence, { lat, lng });
  const distance = format.distance(metres);
  const onSite = Math.round(metres) === 0;
  return dotted(
    station !== null && stationLabel(station),
    onSite
      ? t('review.position.onSite')
      : t(station === null ? 'review.position.fromSite' : 'review.position.fromAxis', { distance }),
    accuracyM !== null && t('review.position.accuracy', { distance: format.distance(accuracyM) }),
    `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  );
}
