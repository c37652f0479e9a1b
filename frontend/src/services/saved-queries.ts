import { CURRENCIES, PAYMENT_TYPES, SAVED_PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { array, boolean, enums, number, string, type } from 'superstruct';
import { migrateRide, type RideOfVersion0 } from '../store/migrate-ride';
import {
  migrated,
  PLACE,
  POINT,
  SAVED_RIDE,
  SAVED_VERSION,
  type Migration,
  type Schema,
} from '../store/saved-format';

function migrateHistory(history: InfiniteData<{ items: RideOfVersion0[] }>): unknown {
  return {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(migrateRide) })),
  };
}

/** What can be read without signal, also after a restart, by the first part of its query key. */
export const SAVED_QUERIES: Partial<Record<string, { schema: Schema<unknown>; migration?: Migration }>> = {
  config: { schema: type({ cardsEnabled: boolean() }) },
  cities: {
    schema: array(
      type({ id: string(), currency: enums(CURRENCIES), centre: type(POINT), radiusKm: number() }),
    ),
  },
  'payment-methods': { schema: array(type({ id: string(), type: enums(PAYMENT_TYPES) })) },
  'saved-places': { schema: array(type({ ...PLACE, kind: enums(SAVED_PLACE_KINDS) })) },
  history: {
    schema: type({ pages: array(type({ items: array(SAVED_RIDE) })), pageParams: array() }),
    migration: migrateHistory,
  },
  driver: { schema: type({ cityId: string() }) },
};

export function writeCache(cache: PersistedClient): string {
  return JSON.stringify({ ...cache, version: SAVED_VERSION });
}

/** A query that fails its schema is left out, and is loaded again from the server. */
export function readCache(text: string): PersistedClient {
  const { version = 0, ...cache }: PersistedClient & { version?: number } = JSON.parse(text);
  const queries = cache.clientState.queries.flatMap((query) => {
    const format = SAVED_QUERIES[String(query.queryKey[0])];
    const data = migrated(query.state.data, version, format?.migration);
    // A migration only approximates what the server would say now.
    const isInvalidated = query.state.isInvalidated || version !== SAVED_VERSION;
    return format?.schema.is(data) ? [{ ...query, state: { ...query.state, data, isInvalidated } }] : [];
  });
  return { ...cache, clientState: { mutations: [], queries } };
}
