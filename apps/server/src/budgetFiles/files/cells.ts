import { foldText } from '@progress/domain';

/** A workbook's number. `shown` is how the sheet displays it, which is what a code such as 1.10 means. */
export interface NumberCell {
  value: number;
  isRate: boolean;
  shown(): string;
}
/** Text is trimmed, and an empty cell is undefined. */
export type Cell = string | NumberCell | undefined;
export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Empty rows are kept, so that an index gives the row's number. */
  rows: Row[];
  /** Split on commas, where an unquoted "2,5" pushes the rest of its row to the right. */
  commaSeparated: boolean;
}

const INVISIBLE = /\r\n|[\0-\x08\x0b-\x1f\u200b\ufeff\p{Surrogate}]/gu;
const visible = (control: string) => (control.startsWith('\r') ? '\n' : '');

export const textCell = (text: string): Cell => text.replace(INVISIBLE, visible).trim() || undefined;

export const cellText = (cell: Cell): string => (typeof cell === 'object' ? cell.shown() : (cell ?? ''));

export const cellAt = (row: Row, column: number | undefined): Cell =>
  column === undefined ? undefined : row[column];

export const isBlank = (row: Row): boolean => row.every((cell) => cell === undefined);

/** Enough of a row for a person to find it in the file. */
export const rowText = (row: Row): string => shorten(row.map(cellText).filter(Boolean).join(' · '), 240);

export function shorten(text: string, length: number): string {
  return text.length <= length ? text : `${text.slice(0, length - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** Lower-case words with no accents or punctuation, for comparing with known labels. */
export const wordsOf = (text: string): string =>
  foldText(text)
    .replace(/[^\p{L}\p{N}%#]+/gu, ' ')
    .trim();
