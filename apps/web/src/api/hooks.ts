import type { RouteInput, RouteName, RouteReply } from '@progress/api';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { callRoute } from './callRoute';
import { queryCache } from './queryCache';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last result while a new filter loads. */
  keepPrevious?: boolean;
}

const routeQuery = <Name extends RouteName>(name: Name, input: RouteInput<Name>) =>
  queryOptions<RouteReply<Name>>({
    queryKey: [name, input],
    queryFn: ({ signal }) => callRoute(name, input, { signal }),
  });

export function preloadRoute<Name extends RouteName>(name: Name, input: RouteInput<Name>): void {
  void queryCache.prefetchQuery(routeQuery(name, input));
}

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { enabled, keepPrevious }: ReadOptions = {},
) {
  return useQuery({
    ...routeQuery(name, input),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

type PagedRoute = {
  [Name in RouteName]: RouteReply<Name> extends { next: string | null } ? Name : never;
}[RouteName];
type PageItem<Name extends PagedRoute> = RouteReply<Name> extends { items: (infer Item)[] } ? Item : never;

/** A paged list. Its `data` is every row loaded so far. */
export function useRoutePages<Name extends PagedRoute>(
  name: Name,
  input: RouteInput<Name>,
  { enabled, keepPrevious }: ReadOptions = {},
) {
  return useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const { query: filter }: { query?: object } = input;
      const query = { ...filter, cursor };
      const page: unknown = await callRoute(name, { ...input, query }, { signal });
      return page as { items: PageItem<Name>[]; next: string | null };
    },
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

interface WriteOptions<Input, Reply> {
  onSuccess?: (reply: Reply, input: Input) => void;
  onError?: (error: Error) => void;
  /** False for a request that stores nothing. */
  refresh?: boolean;
}

/** A write of one or several requests. Totals hang on nearly everything, so it reloads all that is on screen. */
export function useWrite<Input, Reply>(
  write: (input: Input) => Promise<Reply>,
  { onSuccess, onError, refresh = true }: WriteOptions<Input, Reply> = {},
) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: (reply, input) => {
      if (refresh) void cache.invalidateQueries();
      onSuccess?.(reply, input);
    },
    onError,
  });
}

export function useRouteMutation<Name extends RouteName>(
  name: Name,
  options?: WriteOptions<RouteInput<Name>, RouteReply<Name>>,
) {
  return useWrite((input: RouteInput<Name>) => callRoute(name, input), options);
}
