import type { Ride } from '@ride-hailing/domain/api/rides';
import { rideBeingDriven } from '../../store/driver';
import { noteWaitingAt } from '../../store/pickup-wait';
import { useRideStore } from '../../store/ride';
import { useShownBill } from '../../store/shown-bill';
import {
  clearTripLog,
  isEndPending,
  logEnd,
  logFix,
  logOf,
  logTap,
  useFirstTry,
  useTripLog,
  type TripStep,
} from '../../store/trip-log';
import { failedWith, isUnanswered } from '../api-error';
import { markArrived, startTrip } from '../api/rides';
import { resyncRide } from '../resync';
import { serverNow } from '../server-clock';
import { ownFix } from './own-fix';
import { endWithShownFare } from './shown-bill';

/** A step refused for the ride's status means that this phone missed a change, such as a cancellation. */
function catchUp(error: unknown): never {
  if (failedWith(error, 'WRONG_RIDE_STATUS', 'NOT_FOUND')) void resyncRide();
  throw error;
}

async function firstTry(step: TripStep, logFirstTap: () => void, send: () => Promise<Ride>): Promise<Ride> {
  useFirstTry.setState({ step });
  try {
    logFirstTap();
    return await send();
  } finally {
    useFirstTry.setState({ step: null });
  }
}

/** A first try that gets no answer is no failure: the phone keeps the tap, and the trip goes on. */
async function takeStep(rideId: string, step: 'arrive' | 'start', send: () => Promise<Ride>): Promise<void> {
  const isRetry = logOf(rideId)[step] !== null;
  function logFirstTap(): void {
    const tap = { at: serverNow(), fix: ownFix() };
    logTap(rideId, step, tap);
    if (step === 'start' && tap.fix) logFix(rideId, tap.fix);
  }
  try {
    await (isRetry ? send() : firstTry(step, logFirstTap, send));
  } catch (error) {
    if (isRetry) catchUp(error);
    if (isUnanswered(error)) return;
    logTap(rideId, step, null);
    catchUp(error);
  }
}

function isoTime(time: number | null | undefined): string | undefined {
  return time ? new Date(time).toISOString() : undefined;
}

async function sendArrived(rideId: string): Promise<Ride> {
  const fix = logOf(rideId).arrive?.fix ?? undefined;
  const ride = await markArrived(rideId, fix);
  if (fix) noteWaitingAt(ride, fix);
  return ride;
}

export function arrive(rideId: string): Promise<void> {
  return takeStep(rideId, 'arrive', () => sendArrived(rideId));
}

function sendStart(rideId: string): Promise<Ride> {
  const log = logOf(rideId);
  const arrivedAt = rideBeingDriven()?.status === 'ACCEPTED' ? isoTime(log.arrive?.at) : undefined;
  return startTrip(rideId, {
    fix: log.start?.fix ?? undefined,
    startedAt: isoTime(log.start?.at),
    arrivedAt,
  });
}

export function start(rideId: string): Promise<void> {
  return takeStep(rideId, 'start', () => sendStart(rideId));
}

async function sendEnd(rideId: string): Promise<Ride> {
  const { fixes, endTappedAt, start: startTap } = logOf(rideId);
  if (startTap && rideBeingDriven()?.status !== 'IN_PROGRESS') await sendStart(rideId);
  return endWithShownFare(rideId, { endedAt: isoTime(endTappedAt), fixes });
}

/** The first call fixes the time and the trace, which every retry sends again, also after a restart. */
export function end(rideId: string): Promise<Ride> {
  function logFirstTap(): void {
    const fix = ownFix();
    if (fix) logFix(rideId, fix);
    logEnd(rideId, serverNow());
  }
  const send = (): Promise<Ride> => sendEnd(rideId).catch(catchUp);
  return isEndPending() ? send() : firstTry('end', logFirstTap, send);
}

/** End was tapped too soon, and never reached the server. */
export function resumeTrip(rideId: string): void {
  logEnd(rideId, null);
  useShownBill.setState({ bill: null });
}

/** No position stays on the phone once its trip is over. Returns the function that stops it. */
export function forgetEndedTrips(): () => void {
  return useRideStore.subscribe((state) => {
    const { rideId } = useTripLog.getState();
    if (rideId !== null && rideId !== rideBeingDriven(state)?.id) clearTripLog();
  });
}
