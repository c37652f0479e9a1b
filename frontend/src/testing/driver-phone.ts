import type { Fix } from '@ride-hailing/domain/api/common';
import type { Earnings, Offer } from '@ride-hailing/domain/api/drivers';
import type { Ride } from '@ride-hailing/domain/api/rides';
import type { Point } from '@ride-hailing/domain/geo';
import { act } from '@testing-library/react-native';
import { useDeviceLocation } from '../store/device-location';
import { asSent } from './as-sent';
import { localSocket } from './local-socket';
import { DESTINATION, PICKUP, RIDER } from './samples';
import { freshPhone, signInAs, type RiderServer } from './scripted-phone';

export const DRIVER = {
  ...RIDER,
  id: 'driver',
  firstName: 'Karim',
  isDriver: true,
  driverStatus: 'VERIFIED',
  lastMode: 'DRIVER',
} as const;

export const OFFER: Offer = {
  offerId: 'offer',
  rideId: 'ride',
  expiresInMs: 15_000,
  kind: 'VTC',
  pickupDistanceM: 1200,
  pickup: PICKUP,
  destination: DESTINATION,
  distanceM: 5000,
  durationS: 600,
  estimateLow: 9,
  estimateHigh: 11.5,
  netLow: 7.65,
  netHigh: 9.78,
  currency: 'EUR',
  paymentType: 'CASH',
};

const NO_EARNINGS: Earnings = { today: [], week: [], days: [], rides: [], hasEarlier: false, balances: [] };

/** A ride as its driver is sent it. */
export function forDriver(ride: Ride): Ride {
  return asSent({ ...ride, driver: undefined, rider: { firstName: 'Awa', phone: RIDER.phone } }, 'DRIVER');
}

/** A verified driver's phone, parked at the pickup and not yet launched. */
export async function driverPhone(): Promise<RiderServer> {
  const server = await freshPhone();
  await signInAs(DRIVER);
  sense(PICKUP);
  return server
    .on('GET /account', () => DRIVER)
    .on('GET /driver', () => ({ cityId: 'paris' }))
    .on('GET /driver/earnings', () => NO_EARNINGS);
}

/** A reading from the phone's location sensor. */
export function sense({ lat, lng }: Point, speedMps = 0): void {
  const fix = { lat, lng, accuracy: 4, speedMps, ts: Date.now() };
  act(() => void useDeviceLocation.setState({ access: 'granted', fix }));
}

export function received<Payload>(event: string): Payload[] {
  return localSocket.received.filter(([name]) => name === event).map(([, payload]) => payload as Payload);
}

export function pings(): Fix[] {
  return received('driver:location');
}
