import { PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { isOffline } from '../../store/connection';
import { rideBeingDriven, useSilence, type SilenceCause } from '../../store/driver';
import { isEndPending, logFix } from '../../store/trip-log';
import { sendFix } from '../socket';
import { isOnDuty } from './availability';
import { ownFix } from './own-fix';

const MISSES_BEFORE_WARNING = 3;

/** Our own timer, since phones report once a second or not at all. Returns the function that stops it. */
export function publishPositions(): () => void {
  let misses = 0;
  const timer = setInterval(() => {
    const failure = ping();
    misses = failure ? misses + 1 : 0;
    useSilence.setState({ cause: misses >= MISSES_BEFORE_WARNING ? failure : null });
  }, PING_INTERVAL_MS);
  return () => clearInterval(timer);
}

function ping(): SilenceCause | null {
  const fix = ownFix();
  const ride = rideBeingDriven();
  if (!isOnDuty() || isEndPending()) return null;
  if (!fix) return 'location';
  if (ride?.status === 'IN_PROGRESS') logFix(ride.id, fix);
  return sendFix(fix) && !isOffline() ? null : 'connection';
}
