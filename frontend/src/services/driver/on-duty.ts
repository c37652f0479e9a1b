import { rideBeingDriven, useDriver } from '../../store/driver';
import { useRideStore } from '../../store/ride';
import { useSession } from '../../store/session';
import { stopAll } from '../stop-all';

/** Whether this phone publishes positions. A suspended driver still finishes the trip under way. */
export function isOnDuty(): boolean {
  const { online, stoppedBy } = useDriver.getState();
  if (!useSession.getState().user) return false;
  return online || (rideBeingDriven() !== null && stoppedBy !== 'ONLINE_ELSEWHERE');
}

/** Returns the function that stops listening. */
export function onDutyChange(listener: () => void): () => void {
  let wasOnDuty = isOnDuty();
  function compare(): void {
    if (isOnDuty() === wasOnDuty) return;
    wasOnDuty = !wasOnDuty;
    listener();
  }
  return stopAll([useSession, useDriver, useRideStore].map((store) => store.subscribe(compare)));
}
