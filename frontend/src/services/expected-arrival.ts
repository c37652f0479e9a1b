import type { Ride } from '@ride-hailing/domain/api/rides';
import { decodePolyline, pathThrough, type Path } from '@ride-hailing/domain/path';
import { progressOn } from '@ride-hailing/domain/progress';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { i18n } from '../i18n/i18n';
import { useLivePosition } from '../store/live-position';
import { roleIn, useRideStore } from '../store/ride';
import { dismissNotification, showLater } from './push-notifications';
import { serverNow } from './server-clock';
import { stopAll } from './stop-all';

const ID = 'expected-arrival';
/** A smaller change leaves the notification where it is. */
const WORTH_MOVING_MS = 15 * SECOND_MS;
/** Nearer than this it is not set again, or a car stuck at the corner would ring the phone over and over. */
const SOONEST_MS = 20 * SECOND_MS;

interface Approach {
  polyline: string;
  path: Path;
  alongM: number;
  /** When the notification is set for, on the server's clock. */
  dueAt: number;
}

function awaitedRide(): Ride | null {
  const { ride } = useRideStore.getState();
  return ride?.status === 'ACCEPTED' && roleIn(ride) === 'RIDER' ? ride : null;
}

/**
 * A phone in a pocket is suspended and hears nothing, so the system is given the expected arrival in advance.
 * Returns the function that stops moving it.
 */
export function scheduleExpectedArrival(): () => void {
  // Undefined at first, since an earlier run of the app may have left one.
  let approach: Approach | null | undefined;

  function update(): void {
    const ride = awaitedRide();
    if (!ride?.approach || !ride.acceptedAt) {
      if (approach !== null) dismissNotification(ID);
      approach = null;
      return;
    }
    const { polyline, durationS } = ride.approach;
    if (approach?.polyline !== polyline) {
      approach = { polyline, path: pathThrough(decodePolyline(polyline)), alongM: 0, dueAt: 0 };
    }
    const { position } = useLivePosition.getState();
    const progress = position && progressOn(approach.path, durationS, position, approach.alongM);
    approach.alongM = progress?.alongM ?? 0;
    const dueAt = (position?.ts ?? Date.parse(ride.acceptedAt)) + (progress?.etaS ?? durationS) * SECOND_MS;
    const leftMs = dueAt - serverNow();
    if (leftMs < SOONEST_MS && approach.dueAt < serverNow() + SOONEST_MS + WORTH_MOVING_MS) return;
    if (Math.abs(dueAt - approach.dueAt) < WORTH_MOVING_MS) return;
    approach.dueAt = dueAt;
    showLater(ID, Math.max(1, Math.round(leftMs / SECOND_MS)), {
      title: i18n.t('shift.expected.title'),
      body: ride.driver
        ? i18n.t('shift.expected.body', { car: i18n.t('ride.alerts.car', ride.driver.vehicle) })
        : undefined,
    });
  }

  update();
  return stopAll([useRideStore.subscribe(update), useLivePosition.subscribe(update)]);
}
