import { useSearchParams } from 'react-router';

export type Filters<Name extends string> = Partial<Record<Name, string>>;
/** Null takes a filter off. */
export type ChangeFilters<Name extends string> = (changes: Partial<Record<Name, string | null>>) => void;

/** Filters live in the address, so that a filtered page can be reloaded, shared and returned to. */
export function useAddressFilters<Name extends string>(
  names: readonly Name[],
): [Filters<Name>, ChangeFilters<Name>] {
  const [params, setParams] = useSearchParams();
  const filters: Filters<Name> = {};
  for (const name of names) filters[name] = params.get(name) ?? undefined;

  const change: ChangeFilters<Name> = (changes) => {
    // The address bar is ahead of the render when two filters change in quick succession.
    const next = new URLSearchParams(window.location.search);
    for (const name of names) {
      const value = changes[name];
      if (value === null) next.delete(name);
      else if (value !== undefined) next.set(name, value);
    }
    setParams(next, { replace: true, preventScrollReset: true });
  };
  return [filters, change];
}
