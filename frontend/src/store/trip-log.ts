import type { Fix } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { LONGEST_TRIP_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { array, nullable, number, string, type } from 'superstruct';
import { POINT } from './saved-format';
import { createSavedStore, createSessionStore } from './session-stores';

const MOST_FIXES = LONGEST_TRIP_MS / PING_INTERVAL_MS;

export type TripStep = 'arrive' | 'start' | 'end';

/** The first tap on a step, which every retry sends again. */
interface Tap {
  /** On the server's clock. */
  at: number;
  fix: Fix | null;
}

/** The phone's own record of the trip under way, which End carries to the server. */
interface TripLog {
  rideId: string | null;
  fixes: Fix[];
  arrive: Tap | null;
  start: Tap | null;
  /** The first tap on End, on the server's clock. */
  endTappedAt: number | null;
}

const EMPTY: TripLog = { rideId: null, fixes: [], arrive: null, start: null, endTappedAt: null };

const FIX = type({ ...POINT, ts: number() });
const TAP = nullable(type({ at: number(), fix: nullable(FIX) }));

export const useTripLog = createSavedStore('trip-log', EMPTY, {
  rideId: nullable(string()),
  fixes: array(FIX),
  arrive: TAP,
  start: TAP,
  endTappedAt: nullable(number()),
});

/** The step whose first try is still on its way. */
export const useFirstTry = createSessionStore<{ step: TripStep | null }>({ step: null });

export function logOf(rideId: string, log: TripLog = useTripLog.getState()): TripLog {
  return log.rideId === rideId ? log : { ...EMPTY, rideId };
}

export function logFix(rideId: string, { lat, lng, ts, accuracy }: Fix): void {
  const log = logOf(rideId);
  useTripLog.setState({ ...log, fixes: [...log.fixes, { lat, lng, ts, accuracy }].slice(-MOST_FIXES) });
}

export function logTap(rideId: string, step: 'arrive' | 'start', tap: Tap | null): void {
  useTripLog.setState({ ...logOf(rideId), [step]: tap });
}

export function logEnd(rideId: string, endTappedAt: number | null): void {
  useTripLog.setState({ ...logOf(rideId), endTappedAt });
}

/** The ride as far as the driver has taken it, whether or not the server has heard. */
export function asDriven(ride: Ride, { arrive, start }: Partial<TripLog>): Ride {
  if (start && ride.status !== 'IN_PROGRESS') {
    return { ...ride, status: 'IN_PROGRESS', startedAt: new Date(start.at).toISOString() };
  }
  if (arrive && ride.status === 'ACCEPTED') {
    return { ...ride, status: 'ARRIVED', arrivedAt: new Date(arrive.at).toISOString() };
  }
  return ride;
}

/** The latest step of a ride under way that was tapped and failed. Sending it sends those before it. */
export function unsentStep(ride: Ride): TripStep | null {
  const { arrive, start, endTappedAt } = logOf(ride.id);
  const { step: trying } = useFirstTry.getState();
  if (endTappedAt !== null && trying !== 'end') return 'end';
  if (start && ride.status !== 'IN_PROGRESS' && trying !== 'start') return 'start';
  return arrive && ride.status === 'ACCEPTED' && trying !== 'arrive' ? 'arrive' : null;
}

/** The server never ends a trip before its last live fix, so one sent after the tap on End would bill dead time. */
export function isEndPending(): boolean {
  return useTripLog.getState().endTappedAt !== null;
}

export function clearTripLog(): void {
  useTripLog.setState(EMPTY);
}
