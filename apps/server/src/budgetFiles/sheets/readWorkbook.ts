import type { BudgetFileQuery, BudgetPreview } from '@progress/api';
import { wordsOf, type Sheet } from '../files/cells';
import { readLotSheet } from '../lots/readLotList';
import { chooseSheet } from '../tables/chooseSheet';
import { columnChoices } from '../tables/header';
import { readSheet, type SheetReading } from './readSheet';

export const LOT_SHEET_NAMES = { en: 'Properties', es: 'Propiedades' };

const BUDGET_NAME = /\b(presupuesto|ppto|catalogo|budget|boq|bid tab\w*)\b/;
/** Price analyses and lists of materials have the same columns as a budget, and often more rows. */
const ANNEX_NAME = /\b(apus?|analisis|insumos?|materiales|materials|resumen|summary)\b/;

const lineCount = ({ list }: SheetReading) =>
  list.items.length + list.skipped.filter(({ reason }) => reason === 'ambiguous_number').length;

function merits(reading: SheetReading): number[] {
  const { sheet, list, guessed, columns } = reading;
  const name = wordsOf(sheet.name);
  return [
    !guessed,
    list.total > 0 || lineCount(reading) > list.items.length,
    !sheet.hidden,
    columns.quantity !== undefined,
    !ANNEX_NAME.test(name),
    BUDGET_NAME.test(name),
    lineCount(reading),
  ].map(Number);
}

export function readWorkbook(sheets: Sheet[], query: BudgetFileQuery): BudgetPreview {
  const { currency, decimalMark } = query;
  const { chosen, readings } = chooseSheet(sheets, query, merits, (sheet, choices) =>
    readSheet(sheet, { ...choices, currency, decimalMark }),
  );
  const { sheet, header, columns, guessed, list, statedTotal, questions } = chosen;
  const lotSheet = sheets.find(({ name }) => Object.values(LOT_SHEET_NAMES).includes(name));
  return {
    items: list.items,
    total: list.total,
    statedTotal,
    skipped: list.skipped,
    notices: list.notices,
    questions,
    table: {
      sheet: sheet.name,
      sheets: readings.map((reading) => ({ name: reading.sheet.name, count: lineCount(reading) })),
      headerRow: header.row,
      columns,
      choices: columnChoices(sheet.rows, header),
      guessed,
    },
    lots: lotSheet && columns.mode !== undefined ? readLotSheet(lotSheet, {}).lots : [],
    indirectCost: 0,
  };
}
