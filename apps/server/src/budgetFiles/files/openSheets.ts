import { IMPORT_LIMITS } from '@progress/api';
import { isBlank, type Sheet } from './cells';
import { delimitedSheet } from './delimited';
import { pastLimit, unreadable } from './refusals';
import { decodeText, mendAccents } from './text';
import { workbookSheets } from './workbook';

/** .xlsx, .xls, and the HTML or XML that some programs save under those names. */
const WORKBOOK = /^(PK\x03\x04|\xd0\xcf\x11\xe0|(\xef\xbb\xbf)?\s*<(\?xml|html|table|!doctype))/i;
const NOT_TEXT = /^%PDF|[\x01-\x08]/;

function sheetsIn(bytes: Buffer): Sheet[] {
  if (WORKBOOK.test(bytes.toString('latin1', 0, 64))) return workbookSheets(bytes);
  const text = decodeText(bytes, 'cp1252');
  if (NOT_TEXT.test(text.slice(0, 1_000))) throw unreadable('not_a_table');
  return [delimitedSheet(mendAccents(text))];
}

/** The sheets that hold something. A file's content says what it is, whatever its name. */
export function openSheets(bytes: Buffer): Sheet[] {
  const sheets = bytes.length > 0 ? sheetsIn(bytes) : [];
  const rowCount = sheets.reduce((count, { rows }) => count + rows.filter((row) => !isBlank(row)).length, 0);
  if (rowCount === 0) throw unreadable('empty');
  if (rowCount > IMPORT_LIMITS.rows) throw pastLimit('rows', IMPORT_LIMITS.rows);
  return sheets.filter(({ rows }) => !rows.every(isBlank));
}
