import type { Offer } from '@ride-hailing/domain/api/drivers';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { array, boolean, enums, nullable, number, string, type } from 'superstruct';
import { roleIn, useRideStore } from './ride';
import { createSavedStore, createSessionStore } from './session-stores';

const STOP_CAUSES = ['ONLINE_ELSEWHERE', 'DRIVER_NOT_VERIFIED'] as const;
export type StopCause = (typeof STOP_CAUSES)[number];

interface DriverState {
  /** What the driver chose. After a lost connection or a restart, the app goes online again by itself. */
  online: boolean;
  /** When the app last ran while online, on the server's clock, to within a minute. */
  activeAt: number;
  /** Why the server took this phone offline. */
  stoppedBy: StopCause | null;
  /** The driver went offline, and the server has yet to confirm it. */
  isOfflineUnsent: boolean;
}

export const useDriver = createSavedStore<DriverState>(
  'driver',
  { online: false, activeAt: 0, stoppedBy: null, isOfflineUnsent: false },
  {
    online: boolean(),
    activeAt: number(),
    stoppedBy: nullable(enums(STOP_CAUSES)),
    isOfflineUnsent: boolean(),
  },
);

export interface OpenOffer extends Offer {
  /** On `performance.now()`, which no setting of the phone's clock can move. */
  closesAt: number;
}

export const useOffer = createSessionStore<{ offer: OpenOffer | null }>({ offer: null });

/** An offer can overtake the reply to going online, so it is kept at once and shown only when online. */
export function useOpenOffer(): OpenOffer | null {
  const online = useDriver((state) => state.online);
  return useOffer(({ offer }) => (online ? offer : null));
}

/** Rides that ended unpaid, each until its rider can no longer switch to cash and hand it over. */
export const useUnpaidRides = createSavedStore<{ rides: { id: string; until: number }[] }>(
  'unpaid-rides',
  { rides: [] },
  { rides: array(type({ id: string(), until: number() })) },
);

export type SilenceCause = 'connection' | 'location' | 'vague';

/** Why several pings in a row have not moved the car on the server. */
export const useSilence = createSessionStore<{ cause: SilenceCause | null }>({ cause: null });

/** The ride that the signed-in person is driving, from acceptance to End. */
export function rideBeingDriven({ ride } = useRideStore.getState()): Ride | null {
  return ride && isUnderWay(ride.status) && roleIn(ride) === 'DRIVER' ? ride : null;
}
