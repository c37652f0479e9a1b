import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';

/** How the rider can settle this ride from the app. */
export function useWaysToPay(ride: Ride): { byCard: boolean; inCash: boolean } {
  return {
    byCard: actionOn(ride, 'PAY_BY_CARD') !== undefined,
    inCash: actionOn(ride, 'SWITCH_TO_CASH') !== undefined,
  };
}
