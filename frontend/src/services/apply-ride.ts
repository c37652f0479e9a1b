import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { useLivePosition } from '../store/live-position';
import { seenVersion, takeRide, useRideStore } from '../store/ride';
import { QUERY_KEYS, queryClient, refreshQueries } from './query-client';

/** The one way in for a ride from the server, by reply or by socket. Returns the newest copy held. */
export function applyRide(ride: Ride): Ride {
  const queryKey = [...QUERY_KEYS.ride, ride.id];
  const versionBefore = seenVersion(ride.id);
  const shownBefore = useRideStore.getState().ride;
  if (!takeRide(ride)) return queryClient.getQueryData<Ride>(queryKey) ?? ride;
  queryClient.setQueryData(queryKey, ride);

  const shown = useRideStore.getState().ride;
  const hasLeftLastRide = shownBefore && (shown?.id !== shownBefore.id || !isActive(shown.status));
  if (hasLeftLastRide) useLivePosition.setState({ position: null });
  if (!isActive(ride.status) && ride.version !== versionBefore) {
    void refreshQueries('history', 'standing', 'account', 'earnings', 'referrals');
  }
  return ride;
}
