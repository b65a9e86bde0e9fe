import type { Reader } from './database';

/** Keeps a prepared query for each database, since writing out its SQL takes longer than running it. */
export function builtOnce<Query>(build: (db: Reader) => Query): (db: Reader) => Query {
  const built = new WeakMap<Reader, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
