import { stationLabel, stationM } from '@progress/domain';
import type { LocalProject } from '@/db/schema';
import type { Formats } from '@/i18n/formats';
import type { Translate } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import type { ItemStep } from '@/types/itemStep';

const dotted = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** What a step of an item's history says. A text is empty where the step or the user's role has nothing for it. */
export function stepWords(
  step: ItemStep,
  item: LocalItem,
  project: LocalProject,
  t: Translate,
  format: Formats,
) {
  const { status, value, approvedValue, executedAmount, lat, lng, accuracyM, userName, reviewerName } = step;
  const percent = format.percent(step.progressAfter);
  const reach = t(status === 'approved' ? 'items.reached' : 'items.wouldReach', { percent });
  const standingValue = approvedValue ?? value;
  const station = typeof lat === 'number' && typeof lng === 'number' ? stationM(project, { lat, lng }) : null;
  const isLowered = value !== undefined && typeof approvedValue === 'number' && approvedValue < value;
  const counts = status !== 'rejected' && !step.superseded;

  return {
    value:
      standingValue === undefined
        ? reach
        : (item.mode === 'units' ? '+' : '') + format.itemValue(item, standingValue),
    outcome: dotted([
      counts && item.mode === 'units' && standingValue !== undefined && reach,
      counts && executedAmount !== undefined && format.money(executedAmount, project.currency),
    ]),
    caution: dotted([
      isLowered &&
        t('items.lowered', {
          sent: format.itemValue(item, value),
          approved: format.itemValue(item, approvedValue),
        }),
      step.superseded && t('items.superseded'),
    ]),
    capture: dotted([
      userName && t('items.capturedBy', { name: userName }),
      station !== null && stationLabel(station),
      typeof accuracyM === 'number' && t('items.accuracy', { distance: format.distance(accuracyM) }),
    ]),
    review: reviewerName
      ? dotted([
          t(status === 'rejected' ? 'items.rejectedBy' : 'items.approvedBy', { name: reviewerName }),
          step.serverAt && format.date(step.serverAt),
        ])
      : '',
  };
}
