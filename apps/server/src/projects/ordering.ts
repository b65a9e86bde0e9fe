import { foldText } from '@progress/domain';

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Sorts here rather than in SQL, where the order of text depends on the engine and its locale. */
export function sortedBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ row }) => row);
}

export const byDisplayName = <Person extends { displayName: string }>(people: readonly Person[]): Person[] =>
  sortedBy(people, ({ displayName }) => foldText(displayName));

/** Groups come in the order of their first rows. */
export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
