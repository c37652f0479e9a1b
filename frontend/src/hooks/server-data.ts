import type { Referrals, User } from '@ride-hailing/domain/api/accounts';
import type { City } from '@ride-hailing/domain/api/areas';
import type { BalanceHistory } from '@ride-hailing/domain/api/balance';
import type { Driver, Earnings } from '@ride-hailing/domain/api/drivers';
import type { PaymentMethod, NextRideTerms } from '@ride-hailing/domain/api/payments';
import type { Ride, RidePage } from '@ride-hailing/domain/api/rides';
import type { ServiceConfig } from '@ride-hailing/domain/api/service';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchAccount, fetchReferrals } from '../services/api/accounts';
import { fetchCities } from '../services/api/areas';
import { fetchDriver, fetchEarnings } from '../services/api/driver';
import { fetchBalanceHistory, fetchNextRideTerms, fetchPaymentMethods } from '../services/api/payments';
import { fetchHistory, fetchRide } from '../services/api/rides';
import { fetchConfig } from '../services/api/service';
import { QUERY_KEYS, queryClient } from '../services/query-client';
import { useSession } from '../store/session';

// A failed reload keeps `data`, so screens look at `data` before `isError`.

export function useConfig(): UseQueryResult<ServiceConfig> {
  return useQuery({ queryKey: QUERY_KEYS.config, queryFn: fetchConfig });
}

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ queryKey: QUERY_KEYS.cities, queryFn: fetchCities });
}

export function useCity(cityId: string | null | undefined): City | undefined {
  return useCities().data?.find((city) => city.id === cityId);
}

/** The signed-in user, reloaded when the screen opens. Null only for the frame after sign-out. */
export function useAccount(): User | null {
  const user = useSession((state) => state.user);
  useQuery({ queryKey: QUERY_KEYS.account, queryFn: fetchAccount, enabled: user !== null, staleTime: 0 });
  return user;
}

export function usePaymentMethods(): UseQueryResult<PaymentMethod[]> {
  return useQuery({ queryKey: QUERY_KEYS.paymentMethods, queryFn: fetchPaymentMethods });
}

export function useNextRideTerms(currency: Currency | undefined): UseQueryResult<NextRideTerms> {
  return useQuery({
    queryKey: [...QUERY_KEYS.nextRideTerms, currency],
    queryFn: currency ? () => fetchNextRideTerms(currency) : skipToken,
    staleTime: 0,
  });
}

export function useBalanceHistory(role: Role): UseInfiniteQueryResult<InfiniteData<BalanceHistory>> {
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.balance, role],
    queryFn: ({ pageParam }) => fetchBalanceHistory(role, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

/** The rider's past trips, newest first, as one list. */
export function useHistory(): UseInfiniteQueryResult<Ride[]> {
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.history,
    queryFn: ({ pageParam }) => fetchHistory(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ridesOf,
  });
}

/** Any of the person's rides. It follows the socket, and starts from the saved history so that it opens offline. */
export function useRide(rideId: string): UseQueryResult<Ride> {
  return useQuery({
    queryKey: [...QUERY_KEYS.ride, rideId],
    queryFn: () => fetchRide(rideId),
    initialData: () => ridesOf(queryClient.getQueryData(QUERY_KEYS.history)).find(({ id }) => id === rideId),
    initialDataUpdatedAt: 0,
  });
}

function ridesOf(history: InfiniteData<RidePage> | undefined): Ride[] {
  return history?.pages.flatMap((page) => page.items) ?? [];
}

export function useReferrals(): UseQueryResult<Referrals> {
  return useQuery({ queryKey: QUERY_KEYS.referrals, queryFn: fetchReferrals, staleTime: 0 });
}

export function useDriverProfile(): UseQueryResult<Driver> {
  return useQuery({ queryKey: QUERY_KEYS.driver, queryFn: fetchDriver, staleTime: 0 });
}

/** With `weeksAgo`, that week and every ride in it. */
export function useEarnings(weeksAgo?: number): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: [...QUERY_KEYS.earnings, weeksAgo],
    queryFn: () => fetchEarnings(weeksAgo),
    staleTime: 0,
  });
}
