import type { Ride } from '@ride-hailing/domain/api/rides';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { SEARCH_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { useEffect } from 'react';
import { useHasPassed } from '../../hooks/use-server-time';
import { resyncRide } from '../../services/resync';
import { checkLink } from '../../services/socket';

/** How long the end of a search may take to reach the phone. */
const DELIVERY_MS = 2 * SECOND_MS;

/** A socket can die unnoticed until its next heartbeat, so when an expected event does not come, this asks. */
export function useCheckWhenSilent(ride: Ride, isCarStale: boolean): void {
  const searchEndsAt =
    ride.status === 'REQUESTED' ? Date.parse(ride.createdAt) + SEARCH_MS + DELIVERY_MS : null;
  const isSilent = useHasPassed(searchEndsAt) || (isCarStale && isUnderWay(ride.status));
  useEffect(() => {
    if (!isSilent) return;
    void resyncRide();
    checkLink();
  }, [isSilent]);
}
