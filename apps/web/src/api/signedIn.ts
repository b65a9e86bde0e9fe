import type { User } from '@progress/api';
import { useQuery } from '@tanstack/react-query';
import { callRoute } from './callRoute';
import { isRefusal, queryCache, SIGNED_IN_KEY } from './queryCache';

/** Its data is null for a visitor who is signed out. */
export function useSignedInQuery() {
  return useQuery({
    queryKey: SIGNED_IN_KEY,
    queryFn: () =>
      callRoute('me', {}).catch((error: unknown) => {
        if (isRefusal(error, 'unauthenticated')) return null;
        throw error;
      }),
  });
}

/** Drops what the previous person loaded, so that the next one sees none of it. */
export function switchUser(user: User | null) {
  queryCache.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SIGNED_IN_KEY[0] });
  queryCache.setQueryData(SIGNED_IN_KEY, user);
}
