import { lineAmount } from '@progress/domain';
import type { BudgetLine } from './schemas/budgets';
import type { LineColumns } from './schemas/bundle';

/** Mostly ones, which compress to nothing. */
export const positionSteps = (positions: number[]): number[] =>
  positions.map((position, index) => position - (positions[index - 1] ?? 0));

/** Reads lines one at a time, which must be in order, for a budget too large to expand in one go. */
export function lineReader(columns: LineColumns): (id: string, index: number) => BudgetLine {
  let position = 0;
  return (id, index) => {
    const cell = <Value>(column: Value[]): Value => {
      const value = column[index];
      if (value === undefined) throw new RangeError('The columns of the bundle differ in length');
      return value;
    };
    position += cell(columns.positionStep);
    const [quantity, unitPrice] = [cell(columns.quantity), cell(columns.unitPrice)];
    return {
      id,
      modelId: cell(columns.modelId),
      propertyId: cell(columns.propertyId),
      position,
      code: cell(columns.code),
      chapter: cell(columns.chapter),
      description: cell(columns.description),
      mode: cell(columns.mode),
      unit: cell(columns.unit),
      quantity,
      unitPrice,
      amount: lineAmount(quantity, unitPrice),
    };
  };
}
