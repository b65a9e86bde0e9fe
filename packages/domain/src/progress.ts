import { addExact, hasAllowedDecimals, roundedProduct, subtractExact } from './decimal';

export const PROGRESS_MODES = ['binary', 'percent', 'units'] as const;
export type ProgressMode = (typeof PROGRESS_MODES)[number];

/** What decides an item's money. Values are in the item's own terms: 0 or 1, percent, or units. */
export interface ItemTerms {
  mode: ProgressMode;
  quantity: number;
  amount: number;
}
export interface ItemStanding extends ItemTerms {
  approvedValue: number;
}
type Measure = Pick<ItemTerms, 'mode' | 'quantity'>;

/** The value at which an item is complete. */
export function fullValue({ mode, quantity }: Measure): number {
  if (mode === 'units') return quantity;
  return mode === 'percent' ? 100 : 1;
}

export const isCapturable = (item: Pick<ItemTerms, 'quantity'>): boolean => item.quantity > 0;

/** Units add up. A percentage or Done states a level, so the higher one stands. */
export function valueAfter(mode: ProgressMode, before: number, value: number): number {
  return mode === 'units' ? addExact(before, value) : Math.max(before, value);
}

export function progressAt(item: Measure, value: number): number {
  const full = fullValue(item);
  return full > 0 ? Math.min(value / full, 1) : 0;
}

/** The running total is what gets rounded, so any split of an item ends at exactly its amount. */
export function executedAt(item: ItemTerms, value: number): number {
  const full = fullValue(item);
  if (value <= 0 || full <= 0) return 0;
  return value >= full ? item.amount : roundedProduct(value, item.amount, full);
}

export function remainingValue(item: Measure & { approvedValue: number }): number {
  return Math.max(subtractExact(fullValue(item), item.approvedValue), 0);
}

export interface EntryOutcome {
  valueAfter: number;
  progressAfter: number;
  executedAmount: number;
  /** An equal or higher level is already approved. */
  superseded: boolean;
  /** Approving it would pass the quantity. The amount then covers only what remains. */
  exceedsQuantity: boolean;
}

/** What a value would do to an item as it stands: the phone's estimate and the server's decision. */
export function entryOutcome(item: ItemStanding, value: number): EntryOutcome {
  const after = valueAfter(item.mode, item.approvedValue, value);
  return {
    valueAfter: after,
    progressAfter: progressAt(item, after),
    executedAmount: executedAt(item, after) - executedAt(item, item.approvedValue),
    superseded: value > 0 && after === item.approvedValue,
    exceedsQuantity: after > fullValue(item),
  };
}

export const changesProgress = (item: Pick<ItemStanding, 'mode' | 'approvedValue'>, value: number): boolean =>
  valueAfter(item.mode, item.approvedValue, value) > item.approvedValue;

export interface ValueRefusal {
  reason: 'not_a_number' | 'not_whole' | 'too_many_decimals' | 'below_approved' | 'above_limit';
  limit: number;
}

/** Why a captured value is refused, or null. A value that changes nothing is allowed. */
export function checkValue(item: Measure & { approvedValue: number }, value: number): ValueRefusal | null {
  const highest = item.mode === 'units' ? remainingValue(item) : fullValue(item);
  const lowest = item.mode === 'units' ? 0 : item.approvedValue;
  if (!Number.isFinite(value)) return { reason: 'not_a_number', limit: highest };
  if (item.mode !== 'units' && !Number.isInteger(value)) return { reason: 'not_whole', limit: highest };
  if (!hasAllowedDecimals(value)) return { reason: 'too_many_decimals', limit: highest };
  if (value < lowest) return { reason: 'below_approved', limit: lowest };
  return value > highest ? { reason: 'above_limit', limit: highest } : null;
}

/** A reviewer may approve any well-formed value from 0 up to the one sent. */
export function isAllowedLowering(mode: ProgressMode, sent: number, lowered: number): boolean {
  return lowered <= sent && checkValue({ mode, quantity: sent, approvedValue: 0 }, lowered) === null;
}

/** Several values that await review, as one value, so that no progress is counted twice. */
export function combinePending(mode: ProgressMode, values: readonly number[]): number {
  return values.reduce((total, value) => valueAfter(mode, total, value), 0);
}

/** Lowered to nothing. Such an entry is unapproved work, photos included, although its session is approved. */
export const isStruckOut = (entry: { value: number; approvedValue: number | null }): boolean =>
  entry.approvedValue === 0 && entry.value > 0;
