import type { Ride } from '@ride-hailing/domain/api/rides';
import { FIX_STALE_MS } from '@ride-hailing/domain/timings';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { useLivePosition } from '../../store/live-position';

/** Whether the car's position is too old to trust. It reads the position without subscribing, so pings cost nothing. */
export function useIsCarStale({ acceptedAt }: Ride): boolean {
  return useTimedAnswer((now) => {
    if (!acceptedAt) return false;
    return now - (useLivePosition.getState().position?.ts ?? Date.parse(acceptedAt)) > FIX_STALE_MS;
  });
}
