import type { Role, RideStatus } from '@ride-hailing/domain/vocabulary';
import type { PaymentsContext } from '../payments/context';
import type { PricingContext } from '../pricing/context';
import type { CountRide } from './ride-metrics';
import type { Actor } from './tables';
import type { TripMeasure } from './trace/measure-trip';
import type { TraceBuffer } from './trace/trace-buffer';
import type { TraceWork } from './trace/trace-work';

export interface RidesContext extends PricingContext, PaymentsContext {
  traces: TraceBuffer;
  /** For long traces. Without it they are worked on this thread. */
  traceWork?: TraceWork;
  measureTrip: TripMeasure;
  countRide: CountRide;
}

/** What says whether a ride's city takes cards. */
export type RiderViewContext = Pick<RidesContext, 'cities' | 'vault'>;

/** What it takes to save a ride and tell of it. */
export type RideWriter = RiderViewContext & Pick<RidesContext, 'clock' | 'bus' | 'io' | 'countRide'>;

/** Who changed a ride, and why. */
export interface RideEvent {
  actor: Actor;
  type: string;
  note?: string | null;
}

/** What the other areas are told of a ride's new version. */
export interface RideAnnouncement {
  rideId: string;
  version: number;
  status: RideStatus;
  riderId: string | null;
  driverId: string | null;
  /** The driver has yet to state the cash received. */
  collecting: boolean;
  wasShared: boolean;
  /** The type of the event that made this version. A repeated announcement has none. */
  event?: string;
}

/** A person acting on a ride, in the role that the action needs. Without a role, either will do. */
export interface Party {
  userId: string;
  role?: Role;
}

declare module '../platform/bus' {
  interface BusEvents {
    'ride-changed': RideAnnouncement;
  }
}
