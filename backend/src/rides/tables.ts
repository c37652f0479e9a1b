import type { Route } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import type { DriverContact, Rating, RiderContact } from '@ride-hailing/domain/api/rides';
import type { Fare } from '@ride-hailing/domain/fare';
import type { Point } from '@ride-hailing/domain/geo';
import type { RoadSurvey } from '@ride-hailing/domain/road-survey';
import type { Tariff } from '@ride-hailing/domain/tariff';
import type { Payment } from '@ride-hailing/domain/payment/payment';
import type {
  CancelCause,
  OfferOutcome,
  RideFlag,
  RideStatus,
  Role,
  ServiceKind,
} from '@ride-hailing/domain/vocabulary';
import type { LastLeg } from '@ride-hailing/domain/way-left';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, minor } from '../platform/database/columns';

export interface RideOffer {
  driverId: string;
  pickupDistanceM: number;
  offeredAt: number;
  expiresAt: number;
  /** Null while the offer is open, which only the last one can be. */
  outcome: OfferOutcome | null;
}

// A query uses a partial index only if it repeats that index's condition.
export const HAS_OPEN_FLAGS = sql`jsonb_array_length(flags) > reviewed_flags`;
export const WAS_PASSED_UP = sql`offers @? '$[*].outcome ? (@ != null && @ != "ACCEPTED")'`;
export const OFFERED_DRIVERS = sql`jsonb_path_query_array(offers, '$[*].driverId')`;

export const rides = pgTable(
  'rides',
  {
    id: uuid().primaryKey(),
    version: integer().notNull(),
    status: text().$type<RideStatus>().notNull(),
    /** When the server must next act by itself: the end of an offer, a search, a silence, a trip or a cash prompt. */
    dueAt: instant(),
    riderId: uuid(),
    driverId: uuid(),
    idempotencyKey: text(),
    riderContact: jsonb().$type<RiderContact>(),
    driverContact: jsonb().$type<DriverContact>(),
    offers: jsonb().$type<RideOffer[]>().notNull(),

    cityId: text().notNull(),
    kind: text().$type<ServiceKind>().notNull(),
    pickup: jsonb().$type<Place>().notNull(),
    pickupNote: text(),
    destination: jsonb().$type<Place>().notNull(),
    destinationChanged: boolean().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    polyline: text().notNull(),
    approximate: boolean().notNull(),
    /** What the router said of the quoted trip, for the city to learn from. */
    survey: jsonb().$type<RoadSurvey>(),
    lastLeg: jsonb().$type<LastLeg>(),
    approach: jsonb().$type<Route>(),
    startPoint: jsonb().$type<Point>(),
    actualDistanceM: integer(),
    actualDurationS: integer(),

    tariff: jsonb().$type<Tariff>().notNull(),
    cashStepMinor: minor().notNull(),
    estimateLowMinor: minor().notNull(),
    estimateHighMinor: minor().notNull(),
    /** The lowest `estimateHighMinor` that a change of destination replaced, perhaps unheard by the driver's phone. */
    replacedCapMinor: minor(),
    /** After an End that came late and named no fare: the least that the driver's phone can have shown. */
    leastShownMinor: minor(),
    fare: jsonb().$type<Fare>(),
    feeMinor: minor().notNull(),
    driverNetMinor: minor(),
    splitCount: integer().notNull(),

    createdAt: instant().notNull(),
    acceptedAt: instant(),
    arrivedAt: instant(),
    startedAt: instant(),
    endedAt: instant(),
    cancelCause: text().$type<CancelCause>(),
    flags: jsonb().$type<RideFlag[]>().notNull(),
    /** How many of the flags operations has looked at. Flags are only ever appended. */
    reviewedFlags: integer().notNull().default(0),
    rating: jsonb().$type<Rating>(),
    hiddenForRider: boolean().notNull(),
    /** Spares the rides that never had a share link the query that ends it. */
    wasShared: boolean().notNull().default(false),
  },
  (ride) => [
    index('rides_by_rider').on(ride.riderId, ride.id),
    index('rides_by_status').on(ride.status, ride.id),
    index('rides_by_driver')
      .on(ride.driverId, ride.endedAt)
      .where(sql`ended_at is not null`),
    index('rides_completed')
      .on(ride.cityId, ride.endedAt)
      .where(sql`status = 'COMPLETED'`),
    index('rides_due')
      .on(ride.dueAt)
      .where(sql`due_at is not null`),
    // A driver's deletion finds the offers that they did not take. Most rides have none, and so cost this index nothing.
    index('rides_passed_up').using('gin', OFFERED_DRIVERS).where(WAS_PASSED_UP),
    index('rides_flagged').on(ride.id).where(HAS_OPEN_FLAGS),
    uniqueIndex('one_ride_per_key')
      .on(ride.riderId, ride.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index('ride_keys_by_age')
      .on(ride.createdAt)
      .where(sql`idempotency_key is not null`),
  ],
);
/** Read one with `RIDE_COLUMNS`. */
export type RideRow = typeof rides.$inferSelect & { payment: Payment };

/** OFFERED holds an open offer; COLLECTING has yet to state the cash received. */
export type SeatRole = Role | 'OFFERED' | 'COLLECTING';

/**
 * What each person is busy with. The primary key is what refuses a second active ride, in either role, and a second
 * open offer; the unique index refuses a second driver on one ride.
 */
export const seats = pgTable(
  'seats',
  {
    userId: uuid().primaryKey(),
    rideId: uuid().notNull(),
    role: text().$type<SeatRole>().notNull(),
  },
  (seat) => [uniqueIndex('one_seat_per_side').on(seat.rideId, sql`(role = 'RIDER')`)],
);

export type Actor = Role | 'SYSTEM' | 'OPERATIONS';

/** One row for each version of a ride: who changed it, and why. */
export const rideEvents = pgTable(
  'ride_events',
  {
    rideId: uuid().notNull(),
    version: integer().notNull(),
    at: instant().notNull(),
    actor: text().$type<Actor>().notNull(),
    type: text().notNull(),
    /** What a person wrote: a reason, or a dispute's note. */
    note: text(),
  },
  (event) => [primaryKey({ columns: [event.rideId, event.version] })],
);

export type StoredFix = [ts: number, lat: number, lng: number, accuracy: number | null];

/** The driver's fixes from acceptance to the end, a batch a row. */
export const rideTraces = pgTable(
  'ride_traces',
  {
    rideId: uuid().notNull(),
    fixes: jsonb().$type<StoredFix[]>().notNull(),
    /** When the ride was requested. Expiry moves it on while a dispute or a flag needs the trace. */
    keptFrom: instant().notNull(),
  },
  (trace) => [index('traces_by_ride').on(trace.rideId), index('traces_by_age').on(trace.keptFrom)],
);
