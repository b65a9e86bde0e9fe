import { customAlphabet } from 'nanoid';

/** Letters and digits only, because an item's id joins two ids with a hyphen. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 13);

/** Ids for one batch of rows. Their shared prefix lets a download compress them to almost nothing. */
export function idSeries(): () => string {
  const prefix = newId();
  let count = 0;
  return () => prefix + (count++).toString(36).padStart(4, '0');
}
