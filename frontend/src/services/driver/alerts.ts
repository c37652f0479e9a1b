import type { Ride } from '@ride-hailing/domain/api/rides';
import { FORMATTERS } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { currentLanguage } from '../../i18n/language';
import { isOffline, useConnection } from '../../store/connection';
import { rideBeingDriven, useDriver, useOffer } from '../../store/driver';
import { useReach } from '../../store/reach';
import { useRideStore } from '../../store/ride';
import { isEndPending, unsentStep, useFirstTry, useTripLog } from '../../store/trip-log';
import type { Alert } from '../alerts/alert';
import { prepareToRing, ring } from '../alerts/ring';
import { dismissNotification } from '../push-notifications';
import { stopAll } from '../stop-all';

type Text = Pick<Alert, 'title' | 'body'>;
type Store = { subscribe: (listener: () => void) => () => void };

/** Rings for as long as `current` gives an alert, and afresh when its key changes. */
function ringWhile(
  alert: Pick<Alert, 'id' | 'tune'>,
  stores: Store[],
  current: () => (Text & { key: string }) | null,
): () => void {
  let ringing: { key: string; stop: () => void } | null = null;
  function follow(): void {
    const text = current();
    if (text?.key === ringing?.key) return;
    ringing?.stop();
    ringing = text && { key: text.key, stop: ring({ ...alert, title: text.title, body: text.body }) };
  }
  // A process that was killed could not take its notification down.
  dismissNotification(alert.id);
  follow();
  return stopAll([...stores.map((store) => store.subscribe(follow)), (): void => ringing?.stop()]);
}

function ringForOffers(): () => void {
  return ringWhile({ id: 'offer', tune: 'offer' }, [useOffer, useDriver], () => {
    const { offer } = useOffer.getState();
    if (!offer || !useDriver.getState().online) return null;
    const format = FORMATTERS[currentLanguage()];
    const net = format.moneyRange(offer.netLow, offer.netHigh, offer.currency);
    const distance = i18n.t('driver.offer.toPickup', { distance: format.distance(offer.pickupDistanceM) });
    return {
      key: offer.offerId,
      title: `${i18n.t('driver.offer.title')} · ${net}`,
      body: `${distance} · ${offer.pickup.label}`,
    };
  });
}

/** Nothing is sent without a tap, and the rider cannot book again until End is. */
function ringForUnsentSteps(): () => void {
  const stores = [useConnection, useTripLog, useFirstTry, useRideStore];
  return ringWhile({ id: 'unsent', tune: 'notice' }, stores, () => {
    const ride = rideBeingDriven();
    const step = ride && !isOffline() && unsentStep(ride);
    return step
      ? { key: step, title: i18n.t('shift.unsent.linkBack'), body: i18n.t(`shift.unsent.${step}.ask`) }
      : null;
  });
}

function noticeOf(ride: Ride, before: Ride): Text | null {
  if (ride.status === 'CANCELLED') {
    const isOwnDoing = ride.cancelCause === 'NO_SHOW' || ride.cancelCause === 'BREAKDOWN';
    const body = ride.cancelCause ? i18n.t(`driver.cancelled.${ride.cancelCause}`) : undefined;
    return isOwnDoing ? null : { title: i18n.t('driver.cancelled.title'), body };
  }
  const { lat, lng, label } = ride.destination;
  const hasMoved = lat !== before.destination.lat || lng !== before.destination.lng;
  return hasMoved && !isEndPending()
    ? { title: i18n.t('driver.trip.destinationChanged'), body: label }
    : null;
}

/** What happens to a driver without their doing. Its notification outlives the shift that it may have ended. */
function ringForNotices(): () => void {
  let stop: (() => void) | undefined;
  function tell(text: Text): void {
    stop?.();
    stop = ring({ id: 'notice', tune: 'notice', ...text });
  }
  return stopAll([
    useRideStore.subscribe(({ ride }, before) => {
      const driven = rideBeingDriven(before);
      const notice = driven && ride?.id === driven.id && noticeOf(ride, driven);
      if (notice) tell(notice);
    }),
    useDriver.subscribe(({ stoppedBy }, before) => {
      if (stoppedBy && before.online)
        tell({ title: i18n.t('driver.home.offline'), body: i18n.t('shift.stopped') });
    }),
    useReach.subscribe(({ runsInBackground }, before) => {
      if (runsInBackground !== false || before.runsInBackground === false) return;
      tell({ title: i18n.t('shift.foregroundOnly.title'), body: i18n.t('shift.foregroundOnly.message') });
    }),
  ]);
}

/** Returns the function that stops it. */
export function ringForDriver(): () => void {
  prepareToRing();
  return stopAll([ringForOffers(), ringForUnsentSteps(), ringForNotices()]);
}
