import type { Fix } from '@ride-hailing/domain/api/common';
import { LONGEST_TRIP_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { array, nullable, number, string, type } from 'superstruct';
import { POINT } from './saved-format';
import { createSavedStore } from './session-stores';

const MOST_FIXES = LONGEST_TRIP_MS / PING_INTERVAL_MS;

/** The phone's own record of the trip under way, which End carries to the server. */
interface TripLog {
  rideId: string | null;
  fixes: Fix[];
  /** The first tap on End, on the server's clock. */
  endTappedAt: number | null;
}

const EMPTY: TripLog = { rideId: null, fixes: [], endTappedAt: null };

export const useTripLog = createSavedStore('trip-log', EMPTY, {
  rideId: nullable(string()),
  fixes: array(type({ ...POINT, ts: number() })),
  endTappedAt: nullable(number()),
});

export function logOf(rideId: string, log: TripLog = useTripLog.getState()): TripLog {
  return log.rideId === rideId ? log : { ...EMPTY, rideId };
}

export function logFix(rideId: string, { lat, lng, ts, accuracy }: Fix): void {
  const log = logOf(rideId);
  useTripLog.setState({ ...log, fixes: [...log.fixes, { lat, lng, ts, accuracy }].slice(-MOST_FIXES) });
}

export function logEnd(rideId: string, endTappedAt: number | null): void {
  useTripLog.setState({ ...logOf(rideId), endTappedAt });
}

/** The server never ends a trip before its last live fix, so one sent after the tap on End would bill dead time. */
export function isEndPending(): boolean {
  return useTripLog.getState().endTappedAt !== null;
}

export function clearTripLog(): void {
  useTripLog.setState(EMPTY);
}
