import { ApiError } from '@progress/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SIGNED_IN_KEY = ['signedInUser'];

export const isRefusal = (error: unknown, code: ApiError['code']): boolean =>
  error instanceof ApiError && error.code === code;

function noticeSignOut(error: Error) {
  if (isRefusal(error, 'unauthenticated')) queryCache.setQueryData(SIGNED_IN_KEY, null);
}

export const queryCache: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeSignOut }),
  mutationCache: new MutationCache({ onError: noticeSignOut }),
  defaultOptions: {
    // With no network a request fails at once and says so. The default would leave it waiting in silence.
    queries: {
      networkMode: 'always',
      staleTime: 5_000,
      retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
    },
    mutations: { networkMode: 'always' },
  },
});
