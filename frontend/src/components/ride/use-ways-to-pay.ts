import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { useCardAcceptance } from '../payments/use-card-acceptance';

/** How the rider can settle this ride from the app. */
export function useWaysToPay(ride: Ride): { byCard: boolean; inCash: boolean } {
  const { acceptsCards = false } = useCardAcceptance(ride.cityId);
  return {
    byCard: acceptsCards && actionOn(ride, 'PAY_BY_CARD') !== undefined,
    inCash: actionOn(ride, 'SWITCH_TO_CASH') !== undefined,
  };
}
