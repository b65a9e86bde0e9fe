import { IMPORT_LIMITS } from '@progress/api';
import Papa from 'papaparse';
import { textCell, type Sheet } from './cells';
import { unreadable } from './refusals';

const DELIMITERS = ['\t', ';', '|', ','];

/** The one that splits the most rows. The comma counts for less, because it is also a decimal mark and common in descriptions. */
function findDelimiter(text: string): string {
  const start = text.slice(0, 100_000);
  const rowsSplitBy = (delimiter: string) =>
    Papa.parse<string[]>(start, { delimiter, newline: '\n' }).data.filter((row) => row.length > 1).length;
  const scores = DELIMITERS.map((delimiter) => rowsSplitBy(delimiter) * (delimiter === ',' ? 0.6 : 1));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Spreadsheets keep a code as text by writing ="007". */
const unwrapped = (field: string) => (field.startsWith('="') ? field.replace(/^="(.*)"$/, '$1') : field);

/** A CSV file, or cells copied from a spreadsheet. */
export function delimitedSheet(source: string): Sheet {
  const text = source.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  let parsed = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const [fault] = parsed.errors;
  if (fault && delimiter !== '\t') throw unreadable('open_quote', String((fault.row ?? 0) + 1));
  // Copied cells leave their quotation marks, such as inches, unescaped.
  if (fault) parsed = Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true });
  return {
    name: '',
    hidden: false,
    rows: parsed.data.map((row) =>
      row.slice(0, IMPORT_LIMITS.columns).map((field) => textCell(unwrapped(field))),
    ),
    commaSeparated: delimiter === ',',
  };
}
