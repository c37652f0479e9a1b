import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { SESSION_KEY_PREFIX } from '../store/session-stores';
import { readCache, SAVED_QUERIES, writeCache } from './saved-queries';

export const QUERY_KEYS = {
  config: ['config'],
  cities: ['cities'],
  account: ['account'],
  savedPlaces: ['saved-places'],
  paymentMethods: ['payment-methods'],
  nextRideTerms: ['next-ride-terms'],
  history: ['history'],
  ride: ['ride'],
  shareLink: ['share-link'],
  referrals: ['referrals'],
  driver: ['driver'],
  earnings: ['earnings'],
  balance: ['balance'],
} as const;

// "always" makes a call fail at once without signal. The default would hold it and send it later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 30 * SECOND_MS },
    mutations: { networkMode: 'always', retry: false },
  },
});
Object.keys(SAVED_QUERIES).forEach((name) => queryClient.setQueryDefaults([name], { gcTime: Infinity }));
// Many screens read these and they seldom change, so they are loaded at each launch and then hourly.
[QUERY_KEYS.config, QUERY_KEYS.cities].forEach((key) =>
  queryClient.setQueryDefaults(key, { gcTime: Infinity, staleTime: HOUR_MS }),
);

// A refetch that failed keeps its data, and that is the copy most worth saving.
function isSaved(query: Query): boolean {
  return query.state.data !== undefined && String(query.queryKey[0]) in SAVED_QUERIES;
}

/** Android cannot read back a value of over 2 MB, which a long history would reach. */
const SAVED_PAGES = 5;

function withFirstPages(data: Partial<InfiniteData<unknown>>): unknown {
  if (!data.pages) return data;
  return { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams?.slice(0, SAVED_PAGES) };
}

/** Reads the saved queries back, and saves them from then on. */
export function keepQueriesSaved(): [stop: () => void, restored: Promise<void>] {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `${SESSION_KEY_PREFIX}queries`,
      serialize: writeCache,
      deserialize: readCache,
    }),
    maxAge: 90 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: isSaved,
      shouldDehydrateMutation: () => false,
      serializeData: withFirstPages,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  return [stop, restored.then(() => refreshQueries('config', 'cities'))];
}

/** Marks data as out of date, and reloads what is on screen. Resolves once that is done or has failed. */
export async function refreshQueries(...names: (keyof typeof QUERY_KEYS)[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: QUERY_KEYS[name] })));
}

/** Drops everything but the two lists that are the same for everyone. */
export function clearPersonalQueries(): void {
  const shared: unknown[] = [...QUERY_KEYS.config, ...QUERY_KEYS.cities];
  queryClient.removeQueries({ predicate: (query) => !shared.includes(query.queryKey[0]) });
  queryClient.getMutationCache().clear();
}
