import { lineAmount } from '@progress/domain';
import type { BudgetLine } from './schemas/budgets';
import type { LineColumns } from './schemas/bundle';

export function linesToColumns(lines: readonly Omit<BudgetLine, 'amount'>[]): LineColumns {
  return {
    id: lines.map((line) => line.id),
    modelId: lines.map((line) => line.modelId),
    propertyId: lines.map((line) => line.propertyId),
    positionStep: lines.map((line, index) => line.position - (lines[index - 1]?.position ?? 0)),
    code: lines.map((line) => line.code),
    chapter: lines.map((line) => line.chapter),
    description: lines.map((line) => line.description),
    mode: lines.map((line) => line.mode),
    unit: lines.map((line) => line.unit),
    quantity: lines.map((line) => line.quantity),
    unitPrice: lines.map((line) => line.unitPrice),
  };
}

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
