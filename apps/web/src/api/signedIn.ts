import type { User } from '@progress/api';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { callRoute } from './callRoute';
import { isRefusal, queryCache, SIGNED_IN_KEY } from './queryCache';

const signedInQuery = queryOptions({
  queryKey: SIGNED_IN_KEY,
  queryFn: () =>
    callRoute('me', {}).catch((error: unknown) => {
      if (isRefusal(error, 'unauthenticated')) return null;
      throw error;
    }),
});

/** Its data is null for a visitor who is signed out. */
export const useSignedInQuery = () => useQuery(signedInQuery);

export const preloadSignedIn = (): void => void queryCache.prefetchQuery(signedInQuery);

/** Drops what the previous person loaded, so that the next one sees none of it. */
export function switchUser(user: User | null) {
  queryCache.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SIGNED_IN_KEY[0] });
  queryCache.setQueryData(SIGNED_IN_KEY, user);
}
