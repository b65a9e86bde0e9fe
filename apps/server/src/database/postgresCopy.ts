import { CompiledQuery } from 'kysely';
import { Readable } from 'node:stream';
import type { Database } from './tables';

type Value = string | number | null | undefined;

const PIECE_ROWS = 500;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };

function field(value: Value): string | number {
  if (typeof value !== 'string') return value ?? '\\N';
  return value.replace(/[\\\n\r\t]/g, (character) => ESCAPES[character] ?? character);
}

function* pieces(columns: string[], rows: readonly Record<string, Value>[]): Generator<string> {
  const lineOf = (row: Record<string, Value>) =>
    `${columns.map((column) => field(row[column])).join('\t')}\n`;
  for (let start = 0; start < rows.length; start += PIECE_ROWS)
    yield rows
      .slice(start, start + PIECE_ROWS)
      .map(lineOf)
      .join('');
}

/** PostgreSQL's way in for a long list, in about half the time of inserts. `target` is a table with its columns. */
export async function copyInto(
  db: Database,
  target: string,
  columns: string[],
  rows: readonly object[],
): Promise<void> {
  const text = Readable.from(pieces(columns, rows as Record<string, Value>[]));
  await db.executeQuery(CompiledQuery.raw(`copy ${target} from stdin`, [text]));
}
