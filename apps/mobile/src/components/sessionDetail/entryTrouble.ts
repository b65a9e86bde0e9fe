import type { Translate } from '@/i18n/useText';
import type { WholeEntry } from '@/repositories/sessionRepository';
import type { Problem } from '@/types/problem';

const PHOTO_FAULTS: Problem['code'][] = ['photo_lost', 'invalid_photo', 'too_large'];

/** Why this entry keeps its session from being sent, and whether dropping it whole is the way out. */
export function entryTrouble(t: Translate, entry: WholeEntry, problem: Problem | null) {
  if (entry.outdated) return { message: t(`sessionDetail.flag.${entry.outdated}`), mustDrop: true };
  if (!problem) return null;
  const { entries = [], positions = [] } = problem.details ?? {};
  const refusedIds = [...entries.map(({ entryId }) => entryId), ...positions.map(({ id }) => id)];
  if (refusedIds.includes(entry.id)) return { message: t('sessionDetail.flag.refused'), mustDrop: true };
  const index = entry.photos.findIndex(
    ({ id, uploadState }) =>
      refusedIds.includes(id) || (uploadState === 'failed' && PHOTO_FAULTS.includes(problem.code)),
  );
  return index < 0
    ? null
    : { message: t('sessionDetail.flag.photo', { number: index + 1 }), mustDrop: false };
}
