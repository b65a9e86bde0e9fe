import { addExact, parseTypedDecimal } from './decimal';
import { changesProgress, checkValue, entryOutcome, type ItemStanding, type ValueRefusal } from './progress';

export type TypedValue =
  | { kind: 'unchanged' }
  | { kind: 'refused'; refusal: ValueRefusal }
  | { kind: 'change'; value: number; progressAfter: number; executedAmount: number };

/** What the text in an item's field would do to the item as it stands. An empty field changes nothing. */
export function readTypedValue(item: ItemStanding, text: string): TypedValue {
  if (text.trim() === '') return { kind: 'unchanged' };
  const value = parseTypedDecimal(text) ?? NaN;
  const refusal = checkValue(item, value);
  if (refusal) return { kind: 'refused', refusal };
  if (!changesProgress(item, value)) return { kind: 'unchanged' };
  const { progressAfter, executedAmount } = entryOutcome(item, value);
  return { kind: 'change', value, progressAfter, executedAmount };
}

/** Whether refused text may be the start of a good value, as "6" is of "60" when 40% is approved. */
export function mayBeUnfinished(text: string, { reason }: ValueRefusal): boolean {
  if (reason === 'below_approved') return Number(text) * 10 <= 100;
  return /^[.,]$/.test(text.trim());
}

/** Whether a value claims progress that is already waiting for review. It is a warning, never a refusal. */
export function overlapsPending(item: ItemStanding & { pendingValue: number }, value: number): boolean {
  if (item.mode !== 'units') return item.pendingValue >= value;
  return entryOutcome(item, addExact(item.pendingValue, value)).exceedsQuantity;
}
