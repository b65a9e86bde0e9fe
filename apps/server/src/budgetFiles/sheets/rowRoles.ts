import type { SkipReason } from '@progress/api';
import { wordsOf, type Sheet } from '../files/cells';
import { isLumpSumUnit } from '../modes';
import { repeatsHeader, type Header } from '../tables/header';
import { isUnder } from './codes';
import type { Columns } from './columns';
import { isFigure } from './figures';
import { labelsOf, worthOf, type RowFacts } from './rowFacts';
import {
  CHAPTER_KIND,
  DIRECT_TOTAL,
  ITEM_KIND,
  MARKUP_LABEL,
  RESOURCE_KIND,
  TAX_LABEL,
  TOTAL_LABEL,
} from './vocabulary';

export type Role = 'item' | 'chapter' | SkipReason;
export interface RoledRow extends RowFacts {
  /** `open` is a label with at most an amount, which only the rows around it can explain. */
  role: Role | 'open';
}
interface Layout {
  sheet: Sheet;
  header: Header;
  columns: Columns;
}

export const isLabelled = (row: RowFacts, ...patterns: RegExp[]): boolean =>
  labelsOf(row).some((label) => patterns.some((pattern) => pattern.test(wordsOf(label.slice(0, 200)))));

function spillsOver({ cells }: RowFacts, { sheet, header }: Layout): boolean {
  return sheet.commaSeparated && header.row > 0 && cells.slice(header.headings.length).some(isFigure);
}

/** A row with no unit may be a sum or a surcharge, whatever figures it carries. */
function summaryRole(row: RowFacts, next: RowFacts | undefined, { columns }: Layout): Role | undefined {
  const isPriced = row.quantity !== undefined && row.unitPrice !== undefined;
  if (row.quantity === 1 && next && isUnder(next.code, row.code)) return 'chapter';
  if (isPriced && row.code && row.description) return undefined;
  if (isPriced && columns.kind !== undefined && !row.kind) return 'subtotal';
  // "Total station survey" is an item when it has a quantity and a price.
  const isLongLabel = isPriced && row.description.split(' ').length > 2;
  if (!isLongLabel && isLabelled(row, TOTAL_LABEL, DIRECT_TOTAL)) return 'subtotal';
  return row.hasRate || (!isLongLabel && worthOf(row) !== 0 && isLabelled(row, TAX_LABEL))
    ? 'markup'
    : undefined;
}

function pricedRole(row: RowFacts, { columns }: Layout): RoledRow['role'] {
  const { quantity, unitPrice, amount, unit } = row;
  // Formulas copied down a sheet put zeros beside its headings.
  const isEmpty = (figure?: number) => figure === undefined || (figure === 0 && columns.unit !== undefined);
  if (!unit && isEmpty(quantity) && isEmpty(unitPrice) && !row.mode && !ITEM_KIND.test(row.kind))
    return 'open';
  if (quantity !== undefined && unitPrice !== undefined) return 'item';
  if (quantity !== undefined) {
    const isFree = amount === 0 && columns.unitPrice === undefined;
    return isFree || (quantity && amount) ? 'item' : 'no_price';
  }
  if (unitPrice !== undefined && (unit || unitPrice !== 0)) {
    const isWhole = columns.quantity === undefined || isLumpSumUnit(unit);
    return isWhole || (amount && unitPrice) ? 'item' : 'no_quantity';
  }
  return amount ? 'item' : 'no_price';
}

/** What a row is, as far as its own cells tell. */
export function ownRole(row: RowFacts, next: RowFacts | undefined, layout: Layout): RoledRow['role'] {
  if (repeatsHeader(row.cells, layout.header)) return 'heading';
  if (CHAPTER_KIND.test(row.kind)) return 'chapter';
  if (RESOURCE_KIND.test(row.kind)) return 'breakdown';
  const isDeclared = row.mode !== undefined || ITEM_KIND.test(row.kind);
  const hasFigures = (row.quantity ?? row.unitPrice) !== undefined;
  const summary = !isDeclared && !(row.unit && hasFigures) && summaryRole(row, next, layout);
  if (summary) return summary;
  if (!isDeclared && row.hasRate && isLabelled(row, MARKUP_LABEL, TAX_LABEL)) return 'markup';
  if (spillsOver(row, layout)) return 'extra_cells';
  if (row.fault === 'unreadable_number' && !row.description && !row.unit && !hasFigures) return 'note';
  if (row.fault) return row.fault;
  const role = pricedRole(row, layout);
  return role === 'item' && !row.description && !row.code ? 'no_description' : role;
}
