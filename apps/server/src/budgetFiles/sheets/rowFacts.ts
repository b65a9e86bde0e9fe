import type { BudgetColumn, DecimalMark } from '@progress/api';
import type { ProgressMode } from '@progress/domain';
import { cellAt, cellText, isBlank, wordsOf, type Cell, type Row } from '../files/cells';
import { modeNamed } from '../modes';
import type { Columns } from './columns';
import type { RowFigures } from './decimalMark';
import { isAmbiguous, isDash, isFigure, isRate, readingsOf, valueWith } from './figures';

/** A row that holds something, with its cells picked out but its numbers not yet decided. */
export interface TableRow {
  row: number;
  cells: Row;
  code: string;
  description: string;
  unit: string;
  figureCells: Cell[];
  figures: RowFigures;
}

export interface RowFacts extends Omit<TableRow, 'figureCells' | 'figures'> {
  quantity?: number;
  unitPrice?: number;
  amount?: number;
  /** The last column that the table uses. Remarks stand beyond it. */
  lastColumn: number;
  kind: string;
  mode?: ProgressMode;
  hasRate: boolean;
  fault?: 'unreadable_number' | 'ambiguous_number';
}

const QUANTITY_WITH_UNIT = /^([\d.,]+) ?(\p{L}[\p{L}.²³]{0,7}[23]?)$/u;

export function tableRows(rows: Row[], headerRow: number, columns: Columns): TableRow[] {
  return rows.flatMap((cells, index) => {
    if (index < headerRow || isBlank(cells)) return [];
    const cell = (part: BudgetColumn) => cellAt(cells, columns[part]);
    let [quantity, unit] = [cell('quantity'), cellText(cell('unit'))];
    const measured = !unit && typeof quantity === 'string' && QUANTITY_WITH_UNIT.exec(quantity);
    if (measured) [quantity, unit] = [measured[1], measured[2] ?? ''];
    // A dash in place of a price means that the row was not quoted.
    const unitPrice = isDash(cell('unitPrice')) ? undefined : cell('unitPrice');
    const amount = cell('amount');
    return {
      row: index + 1,
      cells,
      code: cellText(cell('code')),
      description: cellText(cell('description')),
      unit,
      figureCells: [quantity, unitPrice, amount],
      figures: [readingsOf(quantity), readingsOf(unitPrice), readingsOf(amount)] satisfies RowFigures,
    };
  });
}

export function rowFacts(row: TableRow, columns: Columns, mark: DecimalMark | null): RowFacts {
  const [quantity, unitPrice, amount] = row.figures.map((readings) => valueWith(readings, mark ?? 'point'));
  const [quantityCell, priceCell, amountCell] = row.figureCells;
  const isPriced = quantity !== undefined && unitPrice !== undefined;
  const unreadable =
    (quantityCell !== undefined && quantity === undefined) ||
    (priceCell !== undefined && unitPrice === undefined) ||
    (amountCell !== undefined && amount === undefined && !isPriced);
  const ambiguous = !mark && row.figures.some(isAmbiguous);
  return {
    row: row.row,
    cells: row.cells,
    code: row.code,
    description: row.description,
    unit: row.unit,
    quantity,
    unitPrice,
    amount,
    lastColumn: Math.max(columns.description ?? 0, columns.unitPrice ?? 0, columns.amount ?? 0),
    kind: columns.kind === undefined ? '' : wordsOf(cellText(row.cells[columns.kind])),
    mode: modeNamed(cellText(cellAt(row.cells, columns.mode))),
    hasRate: row.unit === '%' || isRate(quantityCell) || isRate(priceCell),
    fault: unreadable ? 'unreadable_number' : ambiguous ? 'ambiguous_number' : undefined,
  };
}

/** A row's words, in whichever columns they stand. */
export const labelsOf = ({ cells, description, lastColumn }: RowFacts): string[] =>
  (description ? cells.slice(0, lastColumn + 1) : cells).filter(
    (cell): cell is string => typeof cell === 'string' && !isFigure(cell) && !isRate(cell),
  );

export const worthOf = ({ quantity, unitPrice, amount }: RowFacts): number =>
  amount ?? (quantity ?? 1) * (unitPrice ?? 0);
