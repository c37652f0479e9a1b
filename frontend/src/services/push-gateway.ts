import type { Ride } from '@ride-hailing/domain/api/rides';
import { i18n } from '../i18n/i18n';
import { roleIn, useRideStore } from '../store/ride';
import type { PushMessage } from './push-message';
import { allowNotifications, showNotification } from './push-notifications';

export interface PushGateway {
  /** Resolves to this phone's address for pushes, which the server is then given, or to null if it has none. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** No vendor: it makes its messages from the ride changes that the socket brings, and shows them as local alerts. */
export function createLocalPushGateway(): PushGateway {
  let isAllowed = false;
  return {
    async register(): Promise<string | null> {
      isAllowed = await allowNotifications().catch(() => false);
      return null;
    },
    // The store has already dropped repeated and outdated events.
    onMessage: (listener) =>
      useRideStore.subscribe(({ ride }, { ride: before }) => {
        const hasMovedOn = ride && ride.id === before?.id && ride.status !== before.status;
        const message = hasMovedOn && roleIn(ride) === 'RIDER' && messageFor(ride);
        if (!message) return;
        if (isAllowed) showNotification(message);
        listener(message);
      }),
  };
}

function messageFor({ id: rideId, status, driver, cancelledBy, cancelCause }: Ride): PushMessage | null {
  const about = { rideId, status };
  switch (status) {
    case 'ACCEPTED':
    case 'ARRIVED':
    case 'COMPLETED': {
      const body = driver ? i18n.t('ride.alerts.car', driver.vehicle) : undefined;
      return { ...about, title: i18n.t(`ride.status.${status}`), body };
    }
    case 'NO_DRIVER':
      return { ...about, title: i18n.t('ride.over.noDriver') };
    case 'CANCELLED':
      if (cancelledBy === 'RIDER' || !cancelCause) return null;
      return {
        ...about,
        title: i18n.t('ride.over.cancelled'),
        body: i18n.t(`ride.over.cause.${cancelCause}`),
      };
    case 'REQUESTED':
    case 'IN_PROGRESS':
      return null;
  }
}
