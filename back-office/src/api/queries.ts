import type { CallOf, OpsRoute, ReplyOf } from '@ride-hailing/domain/api/contract';
import { type PricedCity } from '@ride-hailing/domain/api/operations';
import { Refusal } from '@ride-hailing/domain/refusal';
import {
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from './request';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once: a write must never wait in a queue and go out unwatched.
    mutations: { networkMode: 'always' },
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
    },
  },
  // One write can touch any list, and one whose reply was lost may still have been made.
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
    onError(error) {
      if (!(error instanceof Refusal)) void queryClient.invalidateQueries();
      // A conflict means that the page was stale, and its message waits for the page to be fresh.
      else if (error.status === 409) return queryClient.invalidateQueries();
    },
  }),
});

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
type ListRoute = {
  [Name in OpsRoute]: [ReplyOf<Name>] extends [never]
    ? never
    : ReplyOf<Name> extends Page<unknown>
      ? Name
      : never;
}[OpsRoute];
type ItemOf<Name extends ListRoute> = ReplyOf<Name> extends Page<infer Item> ? Item : never;

export function useList<Name extends ListRoute>(
  name: Name,
  query?: CallOf<Name>['query'],
  arrange: (items: ItemOf<Name>[]) => ItemOf<Name>[] = (items) => items,
): UseInfiniteQueryResult<ItemOf<Name>[]> {
  // The compiler cannot tell of any list route at all what it can of each: that it takes a cursor and gives a page.
  const readPage = request as (name: Name, call: { query: object }) => Promise<Page<ItemOf<Name>>>;
  return useInfiniteQuery({
    queryKey: [name, query],
    queryFn: ({ pageParam: cursor }) => readPage(name, { query: { ...query, cursor } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => arrange(items)),
  });
}

export function useCities(): UseQueryResult<PricedCity[]> {
  return useQuery({
    queryKey: ['/cities'],
    queryFn: async () => (await request('GET /ops/cities')).items,
  });
}
