import type { BudgetFileQuery, Question } from '@progress/api';
import { cellText, isBlank, rowText, type Sheet } from '../files/cells';
import { ItemList } from '../itemList';
import { findHeader, NO_HEADER, sampleRows, type Header } from '../tables/header';
import { columnsByContent, columnsByHeading, type Columns } from './columns';
import { findDecimalMark } from './decimalMark';
import { isAmbiguous } from './figures';
import { markFooter } from './footer';
import { joinMeasurements } from './measurements';
import { settleOpenRows } from './openRows';
import { rowFacts, tableRows, type TableRow } from './rowFacts';
import { ownRole, type RoledRow } from './rowRoles';
import { collectItems } from './sheetItems';
import { findStatedTotal } from './statedTotal';
import { BUDGET_HEADINGS } from './vocabulary';

type Choices = Omit<BudgetFileQuery, 'name' | 'sheet'>;
interface Table {
  header: Header;
  columns: Columns;
  guessed: boolean;
}
export interface SheetReading extends Table {
  sheet: Sheet;
  list: ItemList;
  statedTotal: number | null;
  questions: Question[];
}

function findTable({ rows }: Sheet, { headerRow, columns: chosen }: Choices): Table {
  const header = findHeader(rows, BUDGET_HEADINGS, { chosenRow: headerRow, fewestParts: 2 });
  if (chosen) return { header, columns: chosen, guessed: false };
  const columns = columnsByHeading(header, sampleRows(rows, header));
  const namesMoney = (columns.unitPrice ?? columns.amount) !== undefined;
  if (columns.description !== undefined && (namesMoney || columns.quantity !== undefined)) {
    return { header, columns, guessed: false };
  }
  const given = headerRow === undefined ? NO_HEADER : header;
  return { header: given, columns: columnsByContent(sampleRows(rows, given)), guessed: true };
}

function askDecimalMark(rows: TableRow[]): Question[] {
  for (const { row, figures, figureCells } of rows) {
    const at = figures.findIndex(isAmbiguous);
    const { point, comma } = figures[at] ?? {};
    if (point !== undefined && comma !== undefined) {
      return [{ about: 'decimalMark', row, text: cellText(figureCells[at]), point, comma }];
    }
  }
  return [];
}

export function readSheet(sheet: Sheet, choices: Choices): SheetReading {
  const table = findTable(sheet, choices);
  const { header, columns } = table;
  const cells = tableRows(sheet.rows, header.row, columns);
  const mark =
    choices.decimalMark ??
    findDecimalMark(
      cells.map((row) => row.figures),
      choices.currency,
    );
  const facts = cells.map((row) => rowFacts(row, columns, mark));
  const layout = { sheet, header, columns };
  const rows = facts.map((row, at): RoledRow =>
    Object.assign(row, { role: ownRole(row, facts[at + 1], layout) }),
  );
  joinMeasurements(rows);
  markFooter(rows);
  settleOpenRows(rows, { declaresKinds: columns.kind !== undefined });

  const list = new ItemList(choices.currency);
  sheet.rows.slice(0, Math.max(header.row - 1, 0)).forEach((row, index) => {
    if (!isBlank(row)) list.skip(index + 1, rowText(row), 'title');
  });
  collectItems(rows, columns, list);
  list.skipped.sort((a, b) => a.row - b.row);

  const stated = findStatedTotal(rows);
  const questions = mark ? [] : askDecimalMark(cells);
  if (questions.length === 0 && list.items.length === 0) questions.push({ about: 'columns' });
  return { ...table, sheet, list, questions, statedTotal: stated === undefined ? null : list.money(stated) };
}
