import type { User } from '@ride-hailing/domain/api/accounts';
import type { City, FoundPlace } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import type { Estimate } from '@ride-hailing/domain/api/pricing';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { movedBy } from '@ride-hailing/domain/geo';
import { encodePolyline } from '@ride-hailing/domain/path';
import { withPayment } from '../store/migrate-payment';
import { migrateReceipt, type ReceiptOfVersion0 } from '../store/migrate-ride';

const START = '2027-01-06T10:00:00.000Z';
const RATES = { baseFare: 2, perKm: 1, perMin: 0.3, minimumFare: 7 };
const LINES = { base: 2, distance: 5, time: 3, minimumTopUp: 0, capSaving: 0, fare: 10 };
const BILL = { ...LINES, cancellationFee: 0, carriedDebt: 0, credit: 0, rounding: 0, total: 10 };

export const PICKUP = { lat: 48.8566, lng: 2.3522, label: 'Hôtel de Ville' };
export const DESTINATION = { ...movedBy(PICKUP, 5000, 0), label: 'Porte de la Chapelle' };
const ROUTE = {
  distanceM: 5000,
  durationS: 600,
  polyline: encodePolyline([PICKUP, DESTINATION]),
  approximate: false,
};

export const RIDER: User = {
  id: 'rider',
  phone: '+33612345678',
  firstName: 'Awa',
  countryCode: 'FR',
  referralCode: 'ABC234',
  referredBy: null,
  isDriver: false,
  driverStatus: null,
  lastMode: 'RIDER',
  createdAt: START,
  balances: [],
};

export const PARIS: City = {
  id: 'paris',
  name: 'Paris',
  nameFr: null,
  countryCode: 'FR',
  currency: 'EUR',
  centre: PICKUP,
  radiusKm: 26,
  serviceKinds: ['VTC'],
  cardsAllowed: true,
  active: true,
  timeZone: 'Europe/Paris',
  cashStep: 0.01,
  referralReward: 5,
};

export function foundPlace(place: Place): FoundPlace {
  return { ...place, kind: 'landmark', cityId: PARIS.id, district: null, approximate: false };
}

export const CASH: PaymentMethod = {
  id: 'cash',
  userId: RIDER.id,
  type: 'CASH',
  brand: null,
  last4: null,
  expMonth: null,
  expYear: null,
  providerRef: null,
  isFavorite: true,
};

export function cardEnding(last4: string): PaymentMethod {
  return {
    ...CASH,
    id: last4,
    type: 'CARD',
    brand: 'visa',
    last4,
    expMonth: 12,
    expYear: 2099,
    providerRef: last4,
    isFavorite: false,
  };
}

export const BY_CARD = {
  paymentType: 'CARD',
  paymentMethodId: '0341',
  card: { brand: 'visa', last4: '0341' },
} as const;

export function estimateOf(estimateLow: number, estimateHigh: number): Estimate {
  const quoteId = `quote-${estimateHigh}`;
  const option = {
    quoteId,
    estimateLow,
    estimateHigh,
    pickupEtaS: null,
    capacity: 4,
    rates: RATES,
    lines: migrateReceipt(BILL),
  };
  const expiresAt = '2099-01-01T00:00:00.000Z';
  return { ...ROUTE, cityId: 'paris', currency: 'EUR', expiresAt, options: [{ ...option, kind: 'VTC' }] };
}

/** A 5 km, 10 minute cash ride, quoted at €9.00–€11.50. */
export function requestedAt(now: number): Ride {
  return withPayment(
    {
      ...ROUTE,
      id: 'ride',
      version: 1,
      riderId: RIDER.id,
      driverId: null,
      cityId: 'paris',
      kind: 'VTC',
      status: 'REQUESTED',
      pickup: PICKUP,
      pickupNote: null,
      destination: DESTINATION,
      destinationChanged: false,
      approach: null,
      actualDistanceM: null,
      actualDurationS: null,
      currency: 'EUR',
      rates: RATES,
      cashStep: 0.01,
      estimateLow: 9,
      estimateHigh: 11.5,
      finalFare: null,
      cancellationFee: 0,
      receipt: null,
      paymentMethodId: CASH.id,
      paymentType: 'CASH',
      card: null,
      paymentStatus: 'NONE',
      splitCount: 1,
      sharePerPerson: null,
      cashDue: null,
      cashParts: null,
      cashReceived: null,
      outstanding: 0,
      canSwitchToCash: true,
      disputeStatus: 'NONE',
      createdAt: new Date(now).toISOString(),
      acceptedAt: null,
      arrivedAt: null,
      startedAt: null,
      endedAt: null,
      cancelledBy: null,
      cancelCause: null,
      hiddenForRider: false,
    },
    'RIDER',
  );
}

/** The driver is 2 km and 8 minutes south of the pickup. */
export function acceptedAt(now: number): Ride {
  const polyline = encodePolyline([movedBy(PICKUP, 2000, 180), PICKUP]);
  const vehicle = { model: 'Toyota Corolla', colour: 'Grey', plate: 'AB-123-CD' };
  return withPayment(
    {
      ...requestedAt(now),
      version: 2,
      status: 'ACCEPTED',
      acceptedAt: new Date(now).toISOString(),
      driverId: 'driver',
      driver: { firstName: 'Karim', phone: '+33698765432', photoUrl: '/photos/driver', vehicle },
      approach: { distanceM: 2000, durationS: 480, polyline, approximate: false },
    },
    'RIDER',
  );
}

export function startedAt(now: number): Ride {
  const at = new Date(now).toISOString();
  return withPayment(
    {
      ...acceptedAt(now),
      version: 4,
      status: 'IN_PROGRESS',
      arrivedAt: at,
      startedAt: at,
      approach: null,
    },
    'RIDER',
  );
}

/** Billed €10.00 unless `lines` say otherwise, with the cash not yet stated. */
export function completedAt(now: number, lines: Partial<ReceiptOfVersion0> = {}): Ride {
  const receipt = migrateReceipt({ ...BILL, ...lines });
  return withPayment(
    {
      ...startedAt(now),
      version: 5,
      status: 'COMPLETED',
      endedAt: new Date(now).toISOString(),
      driver: null,
      actualDistanceM: 5000,
      actualDurationS: 600,
      receipt,
      finalFare: receipt.fare,
      sharePerPerson: receipt.fare,
      cashDue: receipt.total,
      outstanding: receipt.total,
      paymentStatus: 'PENDING',
    },
    'RIDER',
  );
}
