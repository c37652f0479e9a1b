import { z } from 'zod';
import { ADJUSTMENT_KINDS } from '../line-kinds';
import { RIDE_ACTIONS } from '../ride-actions';
import { MAX_COMMENT_LENGTH, MAX_DISPUTE_NOTE_LENGTH, MAX_PICKUP_NOTE_LENGTH } from '../text-limits';
import {
  CANCEL_CAUSES,
  CANCELLERS,
  DISPUTE_STATUSES,
  PAYMENT_STATUSES,
  PAYMENT_TYPES,
  RIDE_STATUSES,
} from '../vocabulary';
import { Route } from './areas';
import {
  Amount,
  CityId,
  Currency,
  Fix,
  Id,
  Instant,
  pageOf,
  Place,
  PlaceInput,
  Position,
  ServiceKind,
  text,
  Trace,
} from './common';
import { Vehicle } from './drivers';
import { ReturnTo, RidePayment } from './payments';
import { FareBreakdown, QuoteId, Rates, SplitCount } from './pricing';

/** fare + cancellationFee + carriedDebt − credit − rounding = total. */
export const Receipt = FareBreakdown.extend({
  /** Those of the four amounts below that are not zero, signed. */
  adjustments: z.array(z.object({ kind: z.enum(ADJUSTMENT_KINDS), amount: z.number() })),
  cancellationFee: z.number(),
  carriedDebt: z.number(),
  credit: z.number(),
  rounding: z.number(),
  total: z.number(),
});
export type Receipt = z.infer<typeof Receipt>;

export const RiderContact = z.object({ firstName: z.string().nullable(), phone: z.string() });
export type RiderContact = z.infer<typeof RiderContact>;

export const DriverContact = RiderContact.extend({ photoUrl: z.string().nullable(), vehicle: Vehicle });
export type DriverContact = z.infer<typeof DriverContact>;

export const Rating = z.object({ stars: z.int().min(1).max(5), comment: text(MAX_COMMENT_LENGTH).nullish() });
export type Rating = z.infer<typeof Rating>;

export const Ride = z.object({
  id: Id,
  /** Rises with every change. Ignore a copy whose version is lower than the one held. */
  version: z.int(),
  riderId: Id.nullable(),
  driverId: Id.nullable(),
  cityId: CityId,
  kind: ServiceKind,
  status: z.enum(RIDE_STATUSES),
  pickup: Place,
  pickupNote: z.string().nullable(),
  destination: Place,
  destinationChanged: z.boolean(),

  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  approximate: z.boolean(),
  /** The driver's way to the pickup as of acceptance; null before it and from Start on. */
  approach: Route.nullable(),
  /** After a change of destination during the trip: what was left to drive, from that point of `polyline` on. */
  lastLeg: z.object({ fromIndex: z.int(), distanceM: z.int(), durationS: z.int() }).optional(),
  actualDistanceM: z.int().nullable(),
  actualDurationS: z.int().nullable(),

  currency: Currency,
  rates: Rates,
  cashStep: z.number(),
  estimateLow: z.number(),
  estimateHigh: z.number(),
  finalFare: z.number().nullable(),
  cancellationFee: z.number(),
  receipt: Receipt.nullable(),

  payment: RidePayment,
  /** What this viewer may do, where a time is given only from or until then. */
  actions: z.array(
    z.object({ action: z.enum(RIDE_ACTIONS), from: Instant.optional(), until: Instant.optional() }),
  ),

  paymentMethodId: Id.nullable(),
  paymentType: z.enum(PAYMENT_TYPES),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  splitCount: SplitCount,
  sharePerPerson: z.number().nullable(),
  /** The amount to hand over; zero on a card ride. */
  cashDue: z.number().nullable(),
  /** Parts of `cashDue` that coins can pay; null when they equal the share. */
  cashParts: z.array(z.number()).nullable(),
  cashReceived: z.number().nullable(),
  /** What is still to be paid on this ride. */
  outstanding: z.number(),
  /** False for an unpaid ride that is too much to carry. */
  canSwitchToCash: z.boolean(),
  disputeStatus: z.enum(DISPUTE_STATUSES),

  createdAt: Instant,
  acceptedAt: Instant.nullable(),
  arrivedAt: Instant.nullable(),
  startedAt: Instant.nullable(),
  /** When it was completed, cancelled or given up. */
  endedAt: Instant.nullable(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  hiddenForRider: z.boolean(),

  /** For the rider, while the ride is active. */
  driver: DriverContact.nullish(),
  /** For the rider. */
  rating: Rating.nullish(),
  /** For the driver, while the ride is active. */
  rider: RiderContact.nullish(),
  /** For the driver. */
  driverNet: z.number().nullish(),
  /** For the driver: `payment`'s credit and carried debt. */
  standing: z.object({ credit: z.number(), carriedDebt: z.number() }).optional(),
});
export type Ride = z.infer<typeof Ride>;

export const RidePage = pageOf(Ride);
export type RidePage = z.infer<typeof RidePage>;
export const HistoryQuery = z.object({ cursor: Id.optional() });

export const ActiveRide = z.object({
  ride: Ride.nullable(),
  /** With no active ride: one whose cash this driver has yet to state, or that this rider has yet to pay. */
  awaitingPayment: Ride.optional(),
});
export type ActiveRide = z.infer<typeof ActiveRide>;

export const RideRequest = z.object({
  quoteId: QuoteId,
  paymentMethodId: text(100),
  splitCount: SplitCount.default(1),
  pickupNote: text(MAX_PICKUP_NOTE_LENGTH).nullish(),
  returnTo: ReturnTo,
});
export type RideRequest = z.infer<typeof RideRequest>;

export const CancelRequest = z.object({ reason: text(200).optional(), acceptFee: z.boolean().optional() });
export type CancelRequest = z.infer<typeof CancelRequest>;

export const DestinationChange = z.object({ destination: PlaceInput, quoteId: QuoteId.optional() });
export type DestinationChange = z.infer<typeof DestinationChange>;

export const DestinationPreview = Route.extend({
  estimateLow: z.number(),
  estimateHigh: z.number(),
  /** Before Start: send it with the change, and `estimateHigh` is the new cap. Null after Start, when the cap lifts. */
  quoteId: QuoteId.nullable(),
  /** The estimate is a flat fare, which holds after Start too. */
  isFlat: z.boolean(),
  /** The place is the ride's destination already: these are its present terms, and confirming changes nothing. */
  isUnchanged: z.boolean(),
});
export type DestinationPreview = z.infer<typeof DestinationPreview>;

export const StepRequest = z.object({ fix: Fix.optional() });
export const StartRequest = StepRequest.extend({
  /** When Start was tapped. `fix` is from that moment too. */
  startedAt: Instant.optional(),
  /** When Arrived was tapped, if that never reached the server. */
  arrivedAt: Instant.optional(),
});
export type StartRequest = z.infer<typeof StartRequest>;
export const EndRequest = z.object({
  endedAt: Instant.optional(),
  fixes: Trace.optional(),
  /** The fare that the driver's phone showed while it had no link. A cash ride is billed no more. */
  shownFare: Amount.optional(),
});
export type EndRequest = z.infer<typeof EndRequest>;
export const CashStatement = z.object({ received: Amount });
export const PayRequest = z.object({ paymentMethodId: text(100), returnTo: ReturnTo });
export type PayRequest = z.infer<typeof PayRequest>;
export const DisputeRequest = z.object({ note: text(MAX_DISPUTE_NOTE_LENGTH).min(1) });

export const ShareRequest = z.object({ rideId: text(100) });
export const ShareLink = z.object({
  id: Id,
  rideId: Id,
  token: z.string(),
  active: z.boolean(),
  expiresAt: Instant,
  url: z.string(),
});
export type ShareLink = z.infer<typeof ShareLink>;

export const SharedTrip = z.discriminatedUnion('ended', [
  z.object({ ended: z.literal(true) }),
  z.object({
    ended: z.literal(false),
    polyline: z.string().nullable(),
    position: Position.nullable(),
    plate: z.string().nullable(),
    etaS: z.int().nullable(),
  }),
]);
export type SharedTrip = z.infer<typeof SharedTrip>;
