import { createSearchParams } from 'react-router';

/** A page's address with the filters that are set. */
export function filtered(path: string, filters: Record<string, string | undefined>): string {
  const set = Object.entries(filters).filter((filter): filter is [string, string] => Boolean(filter[1]));
  return set.length > 0 ? `${path}?${createSearchParams(set).toString()}` : path;
}
