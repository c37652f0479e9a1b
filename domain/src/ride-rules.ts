import type { Fix } from './api/common';
import {
  DRIVER_LATE_MS,
  DRIVER_SILENT_MS,
  FREE_CANCELLATION_MS,
  OFFER_MS,
  RIDER_END_GRACE_MS,
  SEARCH_MS,
  SECOND_MS,
  SHORTEST_OFFER_MS,
} from './timings';
import type { CancelCause, Canceller, RideStatus } from './vocabulary';

export const MATCH_RADIUS_M = 5000;
/** With roads, this many of the closest cars are compared by driving time. */
export const CLOSEST_FEW = 4;
/** Among searches that could use one driver, a second waited counts as this much nearer. */
export const METRES_PER_SECOND_WAITED = 5;
/** Within this distance a driver counts as being at the pickup. */
export const AT_PICKUP_M = 200;

export const VAGUEST_FIX_M = 200;

/** Such a fix does not say in which street the car is. */
export function isVague({ accuracy }: Pick<Fix, 'accuracy'>): boolean {
  return typeof accuracy === 'number' && (accuracy < 0 || accuracy > VAGUEST_FIX_M);
}

export type RidePhase = 'SEARCH' | 'APPROACH' | 'TRIP' | 'OVER';

const STATUS_RULES: Record<RideStatus, { phase: RidePhase; next: readonly RideStatus[] }> = {
  REQUESTED: { phase: 'SEARCH', next: ['ACCEPTED', 'CANCELLED', 'NO_DRIVER'] },
  ACCEPTED: { phase: 'APPROACH', next: ['ARRIVED', 'CANCELLED'] },
  ARRIVED: { phase: 'APPROACH', next: ['IN_PROGRESS', 'CANCELLED'] },
  IN_PROGRESS: { phase: 'TRIP', next: ['COMPLETED'] },
  COMPLETED: { phase: 'OVER', next: [] },
  CANCELLED: { phase: 'OVER', next: [] },
  NO_DRIVER: { phase: 'OVER', next: [] },
};

export function canBecome(from: RideStatus, to: RideStatus): boolean {
  return STATUS_RULES[from].next.includes(to);
}

export function phaseOf(status: RideStatus): RidePhase {
  return STATUS_RULES[status].phase;
}

export function isActive(status: RideStatus): boolean {
  return phaseOf(status) !== 'OVER';
}

export function isBeforePickup(status: RideStatus): boolean {
  return phaseOf(status) === 'APPROACH';
}

/** From acceptance to the end of the trip: while the rider follows a car. */
export function isUnderWay(status: RideStatus): boolean {
  return isBeforePickup(status) || phaseOf(status) === 'TRIP';
}

/** When an offer made now would end, or null if too little of the search is left to start one. */
export function offerDeadline(requestedAt: number, now: number): number | null {
  const searchEndsAt = requestedAt + SEARCH_MS;
  return searchEndsAt - now < SHORTEST_OFFER_MS ? null : Math.min(now + OFFER_MS, searchEndsAt);
}

export interface Approach {
  acceptedAt: number;
  hasArrived: boolean;
  firstEtaS: number;
  /** The time of the driver's latest fix, or of their last step on this ride if that is later. */
  lastHeardAt: number;
  /** Straight-line distance to the pickup, now and at acceptance. */
  distanceM: number;
  firstDistanceM: number;
}

/** What a rider's cancellation after acceptance counts as. Only RIDER_LATE can cost a fee. */
export function riderCancelCause(approach: Approach, now: number): CancelCause {
  if (now - approach.lastHeardAt >= DRIVER_SILENT_MS) return 'DRIVER_SILENT';
  const lateFrom = approach.acceptedAt + approach.firstEtaS * SECOND_MS + DRIVER_LATE_MS;
  if (now >= lateFrom && approach.distanceM > AT_PICKUP_M) return 'DRIVER_LATE';
  return now - approach.acceptedAt <= FREE_CANCELLATION_MS ? 'RIDER_CHOICE' : 'RIDER_LATE';
}

export function driverSharesFee(approach: Approach): boolean {
  return approach.hasArrived || approach.distanceM <= approach.firstDistanceM / 2;
}

export function cancellerOf(cause: CancelCause): Canceller {
  if (cause === 'RIDER_CHOICE' || cause === 'RIDER_LATE') return 'RIDER';
  return cause === 'NO_SHOW' ? 'DRIVER' : 'SYSTEM';
}

/** From when a rider may end a trip that the driver has not. */
export function riderMayEndAt(startedAt: number, quotedDurationS: number): number {
  return startedAt + 2 * quotedDurationS * SECOND_MS + RIDER_END_GRACE_MS;
}
