import { id, newLine, type BudgetLine } from '@progress/api';
import { toMajorUnits, type Pricing } from '@progress/domain';
import { z } from 'zod';
import { changedFields } from '../../forms/changedFields';
import { editableNumber, typedNumber } from '../../forms/typedNumber';
import { typedPrice } from '../../forms/typedPrice';

const names = newLine
  .pick({ code: true, chapter: true, description: true })
  .extend({ propertyId: id.nullable() });

/** A measured item has a unit, a quantity and a price. Any other has only its amount. */
export const pricingSchema = (currency: string) =>
  z
    .discriminatedUnion('mode', [
      z.object({
        mode: z.literal('units'),
        unit: newLine.shape.unit,
        quantity: typedNumber.pipe(newLine.shape.quantity.unwrap().min(0)),
        unitPrice: typedPrice(currency),
      }),
      z.object({ mode: z.enum(['binary', 'percent']), amount: typedPrice(currency) }),
    ])
    .transform((typed): Pricing =>
      typed.mode === 'units'
        ? { ...typed, unit: typed.unit || null }
        : { mode: typed.mode, unit: null, quantity: 1, unitPrice: typed.amount },
    );

export const lineSchema = (currency: string) => names.extend({ pricing: pricingSchema(currency) });
export type LineInput = z.output<ReturnType<typeof lineSchema>>;

/** The form's starting values. A new line starts from wherever the list is filtered to. */
export function lineValues(line: Partial<BudgetLine>, currency: string) {
  const price = (minor?: number) =>
    minor === undefined ? '' : editableNumber(toMajorUnits(minor, currency));
  return {
    code: line.code ?? '',
    chapter: line.chapter ?? '',
    description: line.description ?? '',
    propertyId: line.propertyId ?? null,
    pricing: {
      mode: line.mode ?? 'units',
      unit: line.unit ?? '',
      quantity: line.quantity === undefined ? '' : editableNumber(line.quantity),
      unitPrice: price(line.unitPrice),
      amount: price(line.amount),
    },
  };
}
export type LineValues = ReturnType<typeof lineValues>;

/** An edit in two parts. The pricing goes whole or not at all, since its fields only make sense together. */
export function lineEdit(before: LineInput, after: LineInput) {
  const { pricing, ...naming } = changedFields(before, after);
  return { pricing, naming };
}
