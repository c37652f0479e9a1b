import type { Fix } from '@ride-hailing/domain/api/common';
import { isVague } from '@ride-hailing/domain/ride-rules';
import { PING_INTERVAL_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { isOffline } from '../../store/connection';
import { rideBeingDriven, useSilence, type SilenceCause } from '../../store/driver';
import { noteWaitingAt } from '../../store/pickup-wait';
import { asDriven, isEndPending, logFix, logOf } from '../../store/trip-log';
import { sendFix, socket } from '../socket';
import { isOnDuty } from './on-duty';
import { ownFix } from './own-fix';
import { pingOverHttp } from './ping-over-http';

const MISSES_BEFORE_WARNING = 3;
/** After a reading has set the pace, the timer leaves the next one time to come. */
const READING_GRACE_MS = SECOND_MS;

let onReading: (() => void) | undefined;

/** For Android's background task, whose readings come at the pace of pings and need no timer. */
export function pingNow(): void {
  onReading?.();
}

/** Our own timer, since phones report once a second or not at all. Returns the function that stops it. */
export function publishPositions(): () => void {
  let misses = 0;
  let pingedAt = -Infinity;
  let timer = setTimeout(() => beat(), PING_INTERVAL_MS);

  function beat(graceMs = 0): void {
    clearTimeout(timer);
    timer = setTimeout(() => beat(), PING_INTERVAL_MS + graceMs);
    // Readings that waited for the app to start come all at once.
    if (performance.now() - pingedAt < READING_GRACE_MS) return;
    pingedAt = performance.now();
    const failure = ping();
    misses = failure ? misses + 1 : 0;
    useSilence.setState({ cause: misses >= MISSES_BEFORE_WARNING ? failure : null });
  }

  onReading = (): void => beat(READING_GRACE_MS);
  return () => {
    onReading = undefined;
    clearTimeout(timer);
  };
}

function ping(): SilenceCause | null {
  const fix = ownFix();
  if (!isOnDuty() || isEndPending()) return null;
  if (fix) logIfOnTrip(fix);
  const isSent = socket.connected ? fix && sendFix(fix) : pingOverHttp(fix);
  if (!fix) return 'location';
  if (!isSent || isOffline()) return 'connection';
  const ride = rideBeingDriven();
  if (ride?.status === 'ARRIVED') noteWaitingAt(ride, fix);
  return isVague(fix) ? 'vague' : null;
}

function logIfOnTrip(fix: Fix): void {
  const ride = rideBeingDriven();
  if (ride && asDriven(ride, logOf(ride.id)).status === 'IN_PROGRESS') logFix(ride.id, fix);
}
