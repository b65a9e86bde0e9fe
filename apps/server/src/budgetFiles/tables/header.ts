import type { TableRead } from '@progress/api';
import { cellText, isBlank, shorten, wordsOf, type Row } from '../files/cells';

/** For each part, the headings that name it, the surest first. */
export type Vocabulary<Part extends string> = Record<Part, RegExp[]>;

export interface Header {
  /** The number of its last row, counted from 1; 0 where the table has none. */
  row: number;
  headings: string[];
}
export const NO_HEADER: Header = { row: 0, headings: [] };

const ROWS_SEARCHED = 100;
const ROWS_SAMPLED = 300;

/** "Precio Unit. (CLP)" and "unitPrice" become "precio unit" and "unit price". */
function headingWords(heading: string): string {
  const bare = heading.replace(/\([^()]*\)|\[[^[\]]*\]|[°º]/g, ' ');
  return heading.length > 80 ? '' : wordsOf(bare.replace(/(\p{Ll}{3})(\p{Lu}\p{Ll})/gu, '$1 $2'));
}

/** The columns whose heading fits, the surest first and then from the left. */
export function columnsNamed(headings: string[], patterns: RegExp[]): number[] {
  const words = headings.map(headingWords);
  const matches = patterns.flatMap((pattern) => words.flatMap((text, at) => (pattern.test(text) ? at : [])));
  return [...new Set(matches)];
}

const headingsOf = (row: Row = []) => row.map((cell) => (typeof cell === 'string' ? cell : ''));

/** Headings split over two rows, as "Precio" above "Unitario". */
function stacked(upper: Row, lower: Row): string[] {
  const [above, below] = [headingsOf(upper), headingsOf(lower)];
  const width = Math.max(above.length, below.length);
  return Array.from({ length: width }, (_, at) => `${above[at] ?? ''} ${below[at] ?? ''}`.trim());
}

/** A figure or a code such as A-1, which headings seldom are. */
const holdsData = (row: Row) => row.some((cell) => /^\p{L}{0,3}[^\p{L}\d]{0,4}\d/u.test(cellText(cell)));

/** How many parts a row of headings names, and as a fraction how many of them it names in the surest way. */
function scoreOf(headings: string[], vocabulary: Vocabulary<string>): number {
  const named = Object.values(vocabulary).map((patterns) => columnsNamed(headings, patterns));
  const parts = Math.min(named.filter((columns) => columns.length > 0).length, new Set(named.flat()).size);
  const sure = Object.values(vocabulary).filter(
    (patterns) => columnsNamed(headings, patterns.slice(0, 1)).length > 0,
  );
  return parts + sure.length / 100;
}

/** The row near the top that names the most parts, or the row that the user chose. */
export function findHeader(
  rows: Row[],
  vocabulary: Vocabulary<string>,
  { chosenRow, fewestParts }: { chosenRow?: number; fewestParts: number },
): Header {
  if (chosenRow === 0) return NO_HEADER;
  let best = chosenRow ? { row: chosenRow, headings: headingsOf(rows[chosenRow - 1]) } : NO_HEADER;
  let bestScore = 0;
  for (let row = chosenRow ?? 1; row <= (chosenRow ?? Math.min(rows.length, ROWS_SEARCHED)); row++) {
    const [above = [], own = []] = [rows[row - 2], rows[row - 1]];
    if (isBlank(own)) continue;
    const isDoubtful = holdsData(own);
    for (const headings of isDoubtful ? [headingsOf(own)] : [headingsOf(own), stacked(above, own)]) {
      const score = scoreOf(headings, vocabulary);
      if (score > bestScore && score >= fewestParts + Number(isDoubtful))
        [best, bestScore] = [{ row, headings }, score];
    }
  }
  return best;
}

export const sampleRows = (rows: Row[], header: Header): Row[] =>
  rows
    .slice(header.row, header.row + ROWS_SAMPLED * 3)
    .filter((row) => !isBlank(row))
    .slice(0, ROWS_SAMPLED);

export const columnTexts = (sample: Row[], column: number): string[] =>
  sample.map((row) => cellText(row[column])).filter(Boolean);

export const columnsOf = (sample: Row[]): number[] => [
  ...Array(Math.max(0, ...sample.map((row) => row.length))).keys(),
];

/** Every column that holds something, for the user to choose from. */
export function columnChoices(rows: Row[], header: Header): TableRead<string>['choices'] {
  const sample = sampleRows(rows, header);
  const filled = (row: Row) => row.filter((cell) => cell !== undefined).length;
  const fullestFirst = sample.toSorted((a, b) => filled(b) - filled(a));
  return columnsOf([header.headings, ...sample])
    .map((index) => ({
      index,
      heading: shorten(header.headings[index] ?? '', 60),
      sample: shorten(columnTexts(fullestFirst, index)[0] ?? '', 40),
    }))
    .filter(({ heading, sample: text }) => heading || text);
}

/** Official forms number their columns in a row of its own. */
function numbersColumns(row: Row): boolean {
  const filled = row.filter((cell) => cell !== undefined);
  return (
    filled.length > 3 && filled.every((cell, at) => cellText(cell).replace(/[()]/g, '') === String(at + 1))
  );
}

/** The header printed again at the top of a page or a chapter. */
export function repeatsHeader(row: Row, { headings }: Header): boolean {
  if (numbersColumns(row)) return true;
  const same = row.filter((cell, at) => typeof cell === 'string' && cell === headings[at]).length;
  return same > 0 && same >= Math.min(3, headings.filter(Boolean).length);
}
