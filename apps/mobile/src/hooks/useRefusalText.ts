import { LIMITS, type OutdatedReason, type ProgressMode, type ValueRefusal } from '@progress/domain';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';

/** Says why a value does not fit its item, and what the limit is. */
export function useRefusalText() {
  const t = useText();
  const format = useFormat();
  return (
    item: { mode: ProgressMode; unit: string | null },
    problem: ValueRefusal | OutdatedReason,
  ): string => {
    if (typeof problem === 'string') return t(`capture.outdated.${problem}`);
    const reason =
      item.mode === 'units' && problem.reason === 'above_limit' ? 'above_remaining' : problem.reason;
    return t(`capture.refused.${reason}`, {
      limit: format.itemValue(item, problem.limit),
      decimals: LIMITS.decimalPlaces,
    });
  };
}
