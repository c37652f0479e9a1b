import type { EndRequest, Ride } from '@ride-hailing/domain/api/rides';
import { useRideStore } from '../../store/ride';
import { billShownFor, useShownBill } from '../../store/shown-bill';
import { endTrip } from '../api/rides';
import { onSocketConnect } from '../socket';
import { stopAll } from '../stop-all';

export async function endWithShownFare(rideId: string, request: EndRequest = {}): Promise<Ride> {
  const shownFare = billShownFor(rideId)?.receipt.fare;
  useShownBill.setState({ isSent: shownFare !== undefined });
  try {
    return await endTrip(rideId, { ...request, shownFare });
  } catch (error) {
    useShownBill.setState({ isSent: false });
    throw error;
  }
}

/** The server has billed more than the rider was shown, and has not been told so. */
export function isAboveUnsentBill({ id, receipt }: Ride): boolean {
  const bill = billShownFor(id);
  return !!bill && !!receipt && receipt.fare > bill.receipt.fare && !useShownBill.getState().isSent;
}

/**
 * An End can reach the server and only its reply be lost. The rider has then paid the provisional amount, and no
 * retry will carry it, so it is sent as soon as the ride is heard to be over. Returns the function that stops it.
 */
export function honourShownBill(): () => void {
  function follow(): void {
    const [{ ride }, { bill }] = [useRideStore.getState(), useShownBill.getState()];
    if (!bill) return;
    if (ride?.id !== bill.id) return void useShownBill.setState({ bill: null, isSent: false });
    if (isAboveUnsentBill(ride)) endWithShownFare(ride.id).catch(() => undefined);
  }
  return stopAll([useRideStore.subscribe(follow), onSocketConnect(follow)]);
}
