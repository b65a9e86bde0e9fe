import type { BudgetImport } from '@progress/api';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callRoute } from '../../api/callRoute';

type ImportRequest = Omit<BudgetImport, 'keepProtected' | 'budgetStamp'>;

export const asJsonFile = (request: Partial<BudgetImport>): Blob => new Blob([JSON.stringify(request)]);

const PAUSE_MS = 300;
const serials = new WeakMap<ImportRequest, number>();
let requestsSeen = 0;

/** A request is far too large to serve as a query's key. */
function serialOf(request: ImportRequest): number {
  const serial = serials.get(request) ?? ++requestsSeen;
  serials.set(request, serial);
  return serial;
}

/** What the request would do to the budget. `isCurrent` is false while that is being worked out again. */
export function useComparison(projectId: string, request: ImportRequest) {
  const [settled] = useDebouncedValue(request, PAUSE_MS);
  const serial = useMemo(() => serialOf(settled), [settled]);
  const query = useQuery({
    queryKey: ['compareBudget', projectId, serial],
    queryFn: ({ signal }) =>
      callRoute('compareBudget', { params: { projectId }, body: asJsonFile(settled) }, { signal }),
    placeholderData: (previous) => previous,
    // What the user saw is what gets imported, so it is never replaced unasked.
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, isCurrent: settled === request && !query.isFetching && query.isSuccess };
}
