import type { Ride } from '@ride-hailing/domain/api/rides';
import { promptOf, unansweredOn, useCashStatement } from '../../store/cash-statement';
import { cashToCollect } from '../../store/cash-to-collect';
import { dismissRide, useRideStore } from '../../store/ride';
import { failedWith, isUnanswered } from '../api-error';
import { stateCash } from '../api/rides';
import { resyncRide } from '../resync';
import { serverNow } from '../server-clock';
import { endWithShownFare, isAboveUnsentBill } from './shown-bill';

/**
 * States the cash received, once for each prompt. Every try sends the first one's key, whatever its amount, so the
 * server refuses a second amount if the first got through. The key is the ride's version, which a second phone on the
 * same prompt sends too.
 */
export async function confirmCash(ride: Ride, received: number): Promise<void> {
  // Stated first, the amount that the rider paid would count as short.
  const { version } = isAboveUnsentBill(ride) ? await endWithShownFare(ride.id) : ride;
  const key = unansweredOn(ride)?.key ?? `version-${version}`;
  await useCashStatement.setState({ unanswered: { prompt: promptOf(ride), key, received } });
  try {
    const stated = await stateCash(ride.id, received, key);
    useCashStatement.setState({ unanswered: null });
    // A retry can find that the rider has since switched the rest to cash.
    const isOver = cashToCollect(stated, serverNow()) === null;
    if (isOver && useRideStore.getState().ride?.id === ride.id) dismissRide();
  } catch (error) {
    if (isUnanswered(error) || failedWith(error, 'INTERNAL_ERROR')) throw error;
    if (failedWith(error, 'INVALID_INPUT', 'WRONG_RIDE_STATUS', 'NOT_FOUND')) await resyncRide();
    useCashStatement.setState({ unanswered: null });
    throw error;
  }
}
