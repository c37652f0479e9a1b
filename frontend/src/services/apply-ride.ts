import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { useLivePosition } from '../store/live-position';
import { dispatchRide, roleIn, seenVersion, useRideStore } from '../store/ride';
import type { CopySource } from '../store/ride-reducer';
import { QUERY_KEYS, queryClient, refreshQueries } from './query-client';
import { serverNow } from './server-clock';

/** The one way in for a ride from the server, by reply or by socket. Returns the newest copy held. */
export function applyRide(ride: Ride, source: CopySource = 'update'): Ride {
  const queryKey = [...QUERY_KEYS.ride, ride.id];
  const versionBefore = seenVersion(ride.id);
  const shownBefore = useRideStore.getState().ride;
  // A reply that lands after sign-out is nobody's.
  const role = roleIn(ride);
  const isNewest = role && dispatchRide({ type: 'copy', ride, role, source, now: serverNow() });
  if (!isNewest) return queryClient.getQueryData<Ride>(queryKey) ?? ride;
  queryClient.setQueryData(queryKey, ride);

  const shown = useRideStore.getState().ride;
  const hasLeftLastRide = shownBefore && (shown?.id !== shownBefore.id || !isActive(shown.status));
  if (hasLeftLastRide) useLivePosition.setState({ position: null });
  if (!isActive(ride.status) && ride.version !== versionBefore) {
    void refreshQueries('history', 'nextRideTerms', 'account', 'earnings', 'balance', 'referrals');
  }
  return ride;
}
