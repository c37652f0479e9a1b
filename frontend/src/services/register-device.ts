import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { i18n } from '../i18n/i18n';
import { currentLanguage } from '../i18n/language';
import { useDriver } from '../store/driver';
import { roleIn, useRideStore } from '../store/ride';
import { saveDevice } from './api/device';
import { createQueue } from './in-order';
import type { PushGateway } from './push-gateway';
import { onSocketConnect } from './socket';
import { stopAll } from './stop-all';

function isRiding(ride: Ride | null): boolean {
  return ride !== null && isActive(ride.status) && roleIn(ride) === 'RIDER';
}

/**
 * Gives the server this phone's push address and language. It asks at a rider's first ride or on going online, when
 * the reason for the permission is plain. Returns the function that stops it.
 */
export function registerDevice(gateway: PushGateway): () => void {
  const inOrder = createQueue();
  let registration: Promise<string | null> | undefined;
  let saved = '';

  function save(): void {
    inOrder(async () => {
      if (!registration) return;
      const pushToken = await registration.catch((error: unknown) => {
        registration = undefined;
        throw error;
      });
      const device = { pushToken, language: currentLanguage() };
      if (JSON.stringify(device) === saved) return;
      await saveDevice(device);
      saved = JSON.stringify(device);
    });
  }

  function registerIfNeeded(): void {
    if (registration || !(isRiding(useRideStore.getState().ride) || useDriver.getState().online)) return;
    registration = gateway.register();
    save();
  }

  registerIfNeeded();
  i18n.on('languageChanged', save);
  return stopAll([
    useRideStore.subscribe(registerIfNeeded),
    useDriver.subscribe(registerIfNeeded),
    onSocketConnect(save),
    (): void => i18n.off('languageChanged', save),
  ]);
}
