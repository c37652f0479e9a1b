import type { Estimate, EstimateRequest, FareOption } from '@ride-hailing/domain/api/pricing';
import { QUOTE_LIFE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { skipToken, useQuery } from '@tanstack/react-query';
import { failedWith, isUnanswered } from '../../services/api-error';
import { fetchEstimate } from '../../services/api/pricing';
import { RETRY_WHILE_BUSY } from '../../services/busy-retry';
import { serverNow } from '../../services/server-clock';

/** Early enough for the new quote to arrive over a slow link before the old one lapses. */
const RENEW_EARLY_MS = 15 * SECOND_MS;
const SHORTEST_RENEWAL_MS = 5 * SECOND_MS;

interface Quotes {
  /** Always for the current pickup and destination. */
  estimate: Estimate | undefined;
  /** What was on screen before the last renewal. */
  earlierOptions: FareOption[];
  /** Why there is no estimate. */
  error: Error | null;
  renew: () => Promise<Estimate>;
}

interface Renewed {
  estimate: Estimate;
  earlierOptions: FareOption[];
}

function msToRenewal(estimate: Estimate): number {
  const leftMs = Math.min(QUOTE_LIFE_MS, Date.parse(estimate.expiresAt) - serverNow());
  return Math.max(SHORTEST_RENEWAL_MS, leftMs - RENEW_EARLY_MS);
}

/** Each trip is a query of its own, so a slow reply for an earlier destination is never shown or booked. */
export function useQuotes(trip: EstimateRequest | null): Quotes {
  const { data, error, refetch } = useQuery({
    queryKey: ['estimate', trip],
    queryFn: trip
      ? async ({ client, queryKey, signal }): Promise<Renewed> => ({
          earlierOptions: client.getQueryData<Renewed>(queryKey)?.estimate.options ?? [],
          estimate: await fetchEstimate(trip, signal),
        })
      : skipToken,
    gcTime: 0,
    ...RETRY_WHILE_BUSY,
    staleTime: QUOTE_LIFE_MS - RENEW_EARLY_MS,
    refetchInterval: ({ state }) => state.data !== undefined && msToRenewal(state.data.estimate),
  });
  // Without signal, or with the server busy, the last price stays in view. A refusal withdraws it.
  const held = error && !isUnanswered(error) && !failedWith(error, 'BUSY') ? undefined : data;
  return {
    estimate: held?.estimate,
    earlierOptions: held?.earlierOptions ?? [],
    error: held ? null : error,
    renew: async () => {
      const renewed = await refetch();
      if (!renewed.isSuccess) throw renewed.error;
      return renewed.data.estimate;
    },
  };
}
