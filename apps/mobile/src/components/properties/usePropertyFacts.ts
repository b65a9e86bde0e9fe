import { budgetProgress } from '@progress/domain';
import type { LocalProperty } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { shownState, STATE_LOOKS } from './propertyLooks';

export interface PropertyChoice {
  property: LocalProperty;
  nowMs: number;
  hasDraft: boolean;
  /** Undefined where properties are opened, not ticked. */
  selected: boolean | undefined;
  onChoose: (propertyId: string) => void;
}

/** What a property's card and its cell both show and say. */
export function usePropertyFacts({ property, nowMs, hasDraft, selected, onChoose }: PropertyChoice) {
  const t = useText();
  const format = useFormat();
  const state = shownState(property, nowMs);
  const progress = budgetProgress(property.executedAmount, property.totalBudget);
  const percent = format.percent(progress);
  const stateName = t(`properties.filter.${state}`);
  const pressable = {
    role: selected === undefined ? ('button' as const) : ('checkbox' as const),
    'aria-checked': selected,
    'aria-label': [property.code, percent, stateName, hasDraft && t('common.status.draft')]
      .filter(Boolean)
      .join(', '),
    onPress: () => onChoose(property.id),
  };
  return { ...STATE_LOOKS[state], state, stateName, progress, percent, pressable };
}
