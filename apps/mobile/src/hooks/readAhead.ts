import type { Database } from '@/db/database';

/** A longer wait would feel like a missed tap, so the screen then opens and shows that it is loading. */
const PATIENCE_MS = 150;

export type Read<Args extends unknown[], Data> = (db: Database, ...args: Args) => Promise<Data>;

interface EarlyRead<Data> {
  db: Database;
  key: string;
  writeCount: number;
  reading: Promise<Data>;
  data?: Data;
}

const earlyReads = new Map<unknown, EarlyRead<unknown>>();

/** Reads before a screen opens what its `useLocalQuery` will ask for, so that it is drawn once, and whole. */
export function readAhead<Args extends unknown[], Data>(db: Database, read: Read<Args, Data>, ...args: Args) {
  const early: EarlyRead<Data> = {
    db,
    key: JSON.stringify(args),
    writeCount: db.writeCount(),
    reading: read(db, ...args),
  };
  earlyReads.set(read, early);
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void early.reading
      .then((data) => (early.data = data))
      .catch(() => forgetEarlyRead(read))
      .finally(() => resolve(clearTimeout(timer)));
  });
}

/** Any write since it began makes it worthless. */
export function findEarlyRead<Args extends unknown[], Data>(
  db: Database,
  read: Read<Args, Data>,
  key: string,
) {
  const early = earlyReads.get(read) as EarlyRead<Data> | undefined;
  return early?.db === db && early.key === key && early.writeCount === db.writeCount() ? early : undefined;
}

export const forgetEarlyRead = (read: unknown): void => void earlyReads.delete(read);
