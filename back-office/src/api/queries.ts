import { PricedCities, type PricedCity } from '@ride-hailing/domain/api/operations';
import { Refusal } from '@ride-hailing/domain/refusal';
import {
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { request, type Query } from './request';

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
    onError: (error) => void (error instanceof Refusal || queryClient.invalidateQueries()),
  }),
});

export function useList<Item>(
  page: z.ZodType<{ items: Item[]; nextCursor: string | null }>,
  path: string,
  query: Query = {},
  arrange: (items: Item[]) => Item[] = (items) => items,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam: cursor }) => request(page, path, { query: { ...query, cursor } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => arrange(items)),
  });
}

export function useCities(): UseQueryResult<PricedCity[]> {
  return useQuery({
    queryKey: ['/cities'],
    queryFn: async () => (await request(PricedCities, '/cities')).items,
  });
}
