import { ApiError } from '@progress/api';

/** How many offending rows an error names. */
export const NAMED_IN_ERROR = 50;

export const comparable = (name: string): string => name.normalize().toLowerCase();

/** Refuses new codes or names that repeat one in use, or each other, in any letter case. */
export function refuseDuplicates(inUse: readonly string[], added: readonly string[]): void {
  const seen = new Set(inUse.map(comparable));
  const codes = new Set<string>();
  for (const name of added) {
    if (seen.has(comparable(name))) codes.add(name);
    seen.add(comparable(name));
  }
  if (codes.size > 0) throw new ApiError('duplicate_code', { codes: [...codes].slice(0, NAMED_IN_ERROR) });
}
