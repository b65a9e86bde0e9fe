import type { Page } from '@progress/api';

/** Makes a page of rows that were read with one to spare, which shows whether there are more. */
export function pageFrom<Row, Item>(
  rows: Row[],
  size: number,
  cursorOf: (row: Row) => string,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(toItem), next: last === undefined ? null : cursorOf(last) };
}
