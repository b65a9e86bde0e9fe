import { lineAmount } from './money';
import type { ProgressMode } from './progress';

export interface Pricing {
  mode: ProgressMode;
  unit: string | null;
  quantity: number;
  unitPrice: number;
}

/** Only a units item has a unit and a quantity. Any other is one whole, worth the same amount. */
export function priceLine({ mode, unit, quantity, unitPrice }: Pricing): Pricing & { amount: number } {
  const amount = lineAmount(quantity, unitPrice);
  if (mode === 'units') return { mode, unit: unit || null, quantity, unitPrice, amount };
  if (quantity === 0 || quantity === 1) return { mode, unit: null, quantity, unitPrice, amount };
  return { mode, unit: null, quantity: 1, unitPrice: amount, amount };
}

interface EditableTerms extends Omit<Pricing, 'unitPrice'> {
  propertyId: string | null;
}

export type EditRefusal = 'item_has_progress' | 'quantity_below_approved';

/** Why an edit would rewrite the past, or null. Pass null as `next` for a removal. */
export function checkItemEdit(
  current: EditableTerms,
  next: EditableTerms | null,
  approvedValue: number,
): EditRefusal | null {
  if (approvedValue === 0) return null;
  if (
    !next ||
    next.mode !== current.mode ||
    next.unit !== current.unit ||
    next.propertyId !== current.propertyId
  ) {
    return 'item_has_progress';
  }
  return next.quantity < (next.mode === 'units' ? approvedValue : 1) ? 'quantity_below_approved' : null;
}

export const OUTDATED_REASONS = ['item_removed', 'mode_changed', 'unit_changed'] as const;
export type OutdatedReason = (typeof OUTDATED_REASONS)[number];

/** Why a waiting entry no longer fits the budget, or null. `propertyId` is its session's. */
export function outdatedReason(
  entry: Omit<EditableTerms, 'quantity'>,
  item: EditableTerms | null | undefined,
): OutdatedReason | null {
  if (!item || item.propertyId !== entry.propertyId || item.quantity === 0) return 'item_removed';
  if (item.mode !== entry.mode) return 'mode_changed';
  return item.mode === 'units' && item.unit !== entry.unit ? 'unit_changed' : null;
}
