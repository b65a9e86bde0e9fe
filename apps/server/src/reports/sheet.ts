import { currencyDecimals } from '@progress/domain';
import type { Cell, CellStyle, CellValue, ColumnDef, NamedRange, WriteSheet } from 'hucre';
import { writeXlsx } from 'hucre/xlsx';

export interface Column extends Pick<ColumnDef, 'width' | 'numFmt' | 'style'> {
  title: string;
}

export interface Table {
  name: string;
  /** Lines of text above the table. The first is its title. */
  heading: string[];
  columns: Column[];
  rows: CellValue[][];
  /** Chapters and totals, by their index in `rows`. */
  boldRows?: number[];
}

const TWO_LINES_PT = 32;

// From the top, so that a program that does not fit rows to their text shows how the text begins.
export const WRAPPED: CellStyle = { alignment: { wrapText: true, vertical: 'top' } };
const BOLD: CellStyle = { font: { bold: true, name: 'Calibri', size: 11 } };
const TITLE: CellStyle = { font: { ...BOLD.font, size: 14 } };
const COLUMN_TITLE: CellStyle = {
  ...BOLD,
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: 'E8EAF6' } },
  alignment: { wrapText: true, vertical: 'center' },
};
// Figures sit at the right of their cells, where a title at the left would seem to name the column before.
const FIGURE_TITLE: CellStyle = {
  ...COLUMN_TITLE,
  alignment: { ...COLUMN_TITLE.alignment, horizontal: 'right' },
};
const isFigure = (value: unknown) => typeof value === 'number' || value instanceof Date;

/** Amounts go into cells as numbers in major units. A unit price may have more decimals than its currency. */
export function moneyCells(currency: string) {
  const decimals = currencyDecimals(currency);
  const amountFormat = decimals > 0 ? `#,##0.${'0'.repeat(decimals)}` : '#,##0';
  return {
    amount: (minor: number): number => minor / 10 ** decimals,
    amountFormat,
    priceFormat: decimals > 0 ? `${amountFormat}######` : 'General',
  };
}

/** The library would store "#N/A" as an error, and a spreadsheet would read "_x0041_" as "A". */
function keepAsText(rows: CellValue[][], cells: Map<string, Partial<Cell>>): void {
  rows.forEach((values, row) =>
    values.forEach((value, column) => {
      if (typeof value !== 'string' || !/^#|_x/i.test(value)) return;
      const text = value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
      cells.set(`${row},${column}`, { ...cells.get(`${row},${column}`), richText: [{ text }] });
    }),
  );
}

const rowsAboveTitles = ({ heading }: Table): CellValue[][] => [...heading.map((line) => [line]), []];

/** The library's own `printTitlesRow` leaves the sheet's name unquoted, which is no valid range if it has a space. */
function titlesOnEveryPage(table: Table): NamedRange {
  const row = rowsAboveTitles(table).length + 1;
  const range = `'${table.name.replaceAll("'", "''")}'!$${row}:$${row}`;
  return { name: '_xlnm.Print_Titles', scope: table.name, range };
}

function toSheet(table: Table): WriteSheet {
  const { name, heading, columns, rows, boldRows = [] } = table;
  const above = rowsAboveTitles(table);
  const firstRow = above.length + 1;
  const cells = new Map<string, Partial<Cell>>(
    heading.map((_, row) => [`${row},0`, { style: row === 0 ? TITLE : {} }]),
  );
  columns.forEach(({ numFmt }, column) => {
    const holdsFigures = rows.some((values) => isFigure(values[column]));
    cells.set(`${above.length},${column}`, { style: holdsFigures ? FIGURE_TITLE : COLUMN_TITLE });
    for (const row of boldRows) cells.set(`${firstRow + row},${column}`, { style: { ...BOLD, numFmt } });
  });
  const allRows = [...above, columns.map(({ title }) => title), ...rows];
  keepAsText(allRows, cells);
  return {
    name,
    // The library merges a column's format into its style for every cell, unless it is there already.
    columns: columns.map(({ width, style, numFmt }) => ({
      width,
      style: numFmt ? { ...style, numFmt } : style,
    })),
    rows: allRows,
    cells,
    rowDefs: new Map([[above.length, { height: TWO_LINES_PT }]]),
    freezePane: { rows: firstRow },
    pageSetup: {
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
    },
  };
}

/** Every string is stored as text, so none can act as a formula. */
export async function toWorkbook(tables: Table[]): Promise<Buffer> {
  const namedRanges = tables.map(titlesOnEveryPage);
  return Buffer.from(await writeXlsx({ sheets: tables.map(toSheet), namedRanges }));
}
