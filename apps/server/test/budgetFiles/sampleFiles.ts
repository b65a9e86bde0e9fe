import { utils, write } from '@e965/xlsx';
import { readBudgetFile } from '../../src/budgetFiles/readBudgetFile';

export const read = (content, query: any = {}) =>
  readBudgetFile({ bytes: Buffer.from(content), query: { name: '', currency: 'USD', ...query } });

/** Cells as a spreadsheet copies them, written here with bars. */
export const pasted = (text) => text.trim().replace(/^ +/gm, '').replaceAll('|', '\t');

export function workbook(sheets, bookType: any = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries<any>(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType });
}

export const amounts = ({ items }) => items.map(({ description, amount }) => [description, amount]);
export const places = ({ items }) => items.map(({ chapter, description }) => `${chapter}: ${description}`);
export const leftOut = ({ skipped }) => skipped.map(({ row, reason }) => `${row} ${reason}`);

export function refusalOf(attempt) {
  try {
    attempt();
  } catch (error) {
    return `${error.code} ${error.details?.reason}`;
  }
}
