import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { ApiError, IMPORT_LIMITS } from '@progress/api';
import { unzipSync, zipSync } from 'fflate';
import { textCell, type Cell, type NumberCell, type Sheet } from './cells';
import { pastLimit, unreadable } from './refusals';

const formatted = SSF as { format(pattern: string | number, value: number): string };

const ROW_END = Buffer.from('</c></row>');

class SheetNumber implements NumberCell {
  constructor(
    readonly value: number,
    private readonly pattern: string | number = 'General',
  ) {}

  get isRate(): boolean {
    return String(this.pattern).endsWith('%');
  }

  shown(): string {
    const plain = String(Number(this.value.toPrecision(15)));
    if (this.pattern === 'General') return plain;
    try {
      return formatted.format(this.pattern, this.value).trim();
    } catch {
      // Some programs write patterns that the library does not know.
      return plain;
    }
  }
}

function toCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.v === undefined) return undefined;
  if (typeof cell.v !== 'number') return textCell(String(cell.v));
  return Number.isFinite(cell.v) ? new SheetNumber(cell.v, cell.z) : undefined;
}

/** Counts, without parsing, the rows that end in a filled cell, so that a huge sheet is refused at once. */
function filledRows(part: Uint8Array): number {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  let count = 0;
  for (let at = xml.indexOf(ROW_END); at >= 0; at = xml.indexOf(ROW_END, at + 1)) count++;
  return count;
}

/** The same workbook without its pictures, unpacked under a limit that the spreadsheet library lacks. */
function unpacked(bytes: Buffer): Buffer {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.includes('/media/')) return false;
      size += originalSize;
      if (size > IMPORT_LIMITS.unpackedBytes) throw pastLimit('unpacked_bytes', IMPORT_LIMITS.unpackedBytes);
      return true;
    },
  });
  const rows = Object.values(parts).reduce((count, part) => count + filledRows(part), 0);
  if (rows > IMPORT_LIMITS.rows) throw pastLimit('rows', IMPORT_LIMITS.rows);
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

function parse(bytes: Buffer): WorkBook {
  try {
    return read(bytes.toString('latin1', 0, 2) === 'PK' ? unpacked(bytes) : bytes, {
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unreadable(/password|encrypt/i.test(String(error)) ? 'password' : 'damaged');
  }
}

export function workbookSheets(bytes: Buffer): Sheet[] {
  const book = parse(bytes);
  return book.SheetNames.map((name, index) => {
    const sheet = book.Sheets[name];
    if (!sheet) throw unreadable('damaged');
    const data = (sheet['!data'] ?? []) as ((CellObject | undefined)[] | undefined)[];
    return {
      name,
      hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
      rows: Array.from(data, (row = []) => Array.from(row.slice(0, IMPORT_LIMITS.columns), toCell)),
      commaSeparated: false,
    };
  });
}
