import { z } from 'zod';
import { PAYMENT_TYPES, VERIFICATION_STATUSES } from '../vocabulary';
import {
  CityId,
  Currency,
  Id,
  Instant,
  Money,
  Place,
  Position,
  queryNumber,
  ServiceKind,
  text,
} from './common';

export const Vehicle = z.object({ model: text(60).min(1), colour: text(30).min(1), plate: text(20).min(1) });
export type Vehicle = z.infer<typeof Vehicle>;

export const Driver = z.object({
  userId: Id,
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  trainingCompletedAt: Instant.nullable(),
  lastCheckAt: Instant.nullable(),
  vehicle: Vehicle,
  kinds: z.array(ServiceKind),
  cityId: CityId,
  online: z.boolean(),
  lastLocation: Position.nullable(),
  /** A path on this server. */
  photoUrl: z.string().nullable(),
});
export type Driver = z.infer<typeof Driver>;

export const Offer = z.object({
  offerId: z.string(),
  rideId: Id,
  expiresInMs: z.int(),
  kind: ServiceKind,
  pickupDistanceM: z.int(),
  pickup: Place,
  destination: Place,
  distanceM: z.int(),
  durationS: z.int(),
  estimateLow: z.number(),
  estimateHigh: z.number(),
  netLow: z.number(),
  netHigh: z.number(),
  currency: Currency,
  paymentType: z.enum(PAYMENT_TYPES),
});
export type Offer = z.infer<typeof Offer>;

export const EarningsTotal = z.object({
  currency: Currency,
  gross: z.number(),
  commission: z.number(),
  net: z.number(),
});
export type EarningsTotal = z.infer<typeof EarningsTotal>;

export const DriverBalance = Money.extend({
  /** Waits for riders to pay. */
  held: z.number(),
  /** What can be paid out now. */
  payable: z.number(),
});
export type DriverBalance = z.infer<typeof DriverBalance>;

/** Ten years. */
const MOST_WEEKS_AGO = 520;
/** 0 is this week. */
export const EarningsQuery = z.object({
  weeksAgo: queryNumber(z.int().min(0).max(MOST_WEEKS_AGO)).optional(),
});

export const Earnings = z.object({
  today: z.array(EarningsTotal),
  week: z.array(EarningsTotal),
  /** Monday to Sunday of the week; `date` is YYYY-MM-DD. */
  days: z.array(z.object({ date: z.string(), isToday: z.boolean(), totals: z.array(EarningsTotal) })),
  /** The week's rides and shared cancellation fees, newest first: the latest 50, or all with `weeksAgo`. */
  rides: z.array(
    EarningsTotal.extend({
      id: Id,
      date: z.string(),
      /** HH:mm in the ride's city, as `date` is. */
      time: z.string(),
      endedAt: Instant,
      destinationLabel: z.string(),
      paymentType: z.enum(PAYMENT_TYPES),
    }),
  ),
  /** Whether the driver earned anything before this week. */
  hasEarlier: z.boolean(),
  /** Negative when the driver owes. */
  balances: z.array(DriverBalance),
});
export type Earnings = z.infer<typeof Earnings>;
