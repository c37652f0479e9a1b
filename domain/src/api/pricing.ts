import { z } from 'zod';
import { MAX_SPLIT } from '../cash';
import { FARE_LINE_KINDS } from '../line-kinds';
import { Route } from './areas';
import {
  Amount,
  CityId,
  Currency,
  Instant,
  Latitude,
  Longitude,
  PlaceInput,
  Point,
  queryNumber,
  ServiceKind,
  text,
  Trace,
} from './common';

export const SplitCount = z.int().min(1).max(MAX_SPLIT);
export const QuoteId = z.string().min(1).max(40_000);

export const MOST_TIME_BANDS = 20;
export const MOST_FLAT_FARES = 30;

const TimeOfDay = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time such as 22:00');

export const TimeBand = z.object({
  /** From 1 for Monday. A band past midnight belongs to the day that it starts on. */
  days: z.array(z.int().min(1).max(7)).min(1).max(7),
  from: TimeOfDay.refine((time) => time !== '24:00', 'must be before 24:00'),
  to: TimeOfDay,
  factor: z.number().min(0.1).max(10),
});

export const Zone = z.object({ centre: Point, radiusM: z.number().min(50).max(100_000) });
export const FlatFare = z.object({
  name: text(60).min(1),
  between: z.array(Zone).length(2),
  fare: Amount.positive(),
});

/** A `PUT` that leaves out an optional field keeps its stored value. */
export const FareRule = z.object({
  cityId: CityId,
  kind: ServiceKind,
  baseFare: Amount,
  perKm: Amount,
  perMin: Amount,
  minimumFare: Amount,
  commissionRate: z.number().min(0).max(1),
  capacity: z.int().min(1).max(20).default(4),
  includedKm: z.number().min(0).max(100).optional(),
  includedMin: z.number().min(0).max(600).optional(),
  bookingFee: Amount.optional(),
  /** Where several hold, the first counts. */
  timeBands: z.array(TimeBand).max(MOST_TIME_BANDS).optional(),
  flatFares: z.array(FlatFare).max(MOST_FLAT_FARES).optional(),
});
export type FareRule = z.infer<typeof FareRule>;

export const DraftFareRule = FareRule.omit({ cityId: true, kind: true });
export type DraftFareRule = z.infer<typeof DraftFareRule>;

/** The terms of one quote or ride. An extra that is absent is off. */
export const Rates = z.object({
  baseFare: z.number(),
  perKm: z.number(),
  perMin: z.number(),
  minimumFare: z.number(),
  includedKm: z.number().optional(),
  includedMin: z.number().optional(),
  bookingFee: z.number().optional(),
  /** Of the time band that the quote fell in. */
  factor: z.number().optional(),
  vatRate: z.number().optional(),
  flatFare: z.object({ name: z.string(), fare: z.number() }).optional(),
});
export type Rates = z.infer<typeof Rates>;

/** What is taken off is negative. */
export const FareItem = z.object({ kind: z.enum(FARE_LINE_KINDS), amount: z.number() });
export type FareItem = z.infer<typeof FareItem>;

export const FareBreakdown = z.object({
  /** In the order to show them. They add up to `fare`. */
  items: z.array(FareItem),
  /** The part of `fare` that is VAT, where the city has a rate. */
  vat: z.number().optional(),
  /** The same in short: base + distance + time + minimumTopUp − capSaving = fare. Bands and fees count as base. */
  base: z.number(),
  distance: z.number(),
  time: z.number(),
  minimumTopUp: z.number(),
  capSaving: z.number(),
  fare: z.number(),
});
export type FareBreakdown = z.infer<typeof FareBreakdown>;

export const EstimateRequest = z.object({ pickup: PlaceInput, destination: PlaceInput });
export type EstimateRequest = z.infer<typeof EstimateRequest>;

export const FareOption = z.object({
  quoteId: QuoteId,
  kind: ServiceKind,
  estimateLow: z.number(),
  estimateHigh: z.number(),
  pickupEtaS: z.int().nullable(),
  capacity: z.int(),
  /** Only where this kind goes another way than the estimate's, as a taxi may by its own lanes. */
  route: Route.optional(),
  rates: Rates,
  /** The fare if the trip goes as quoted. */
  lines: FareBreakdown,
});
export type FareOption = z.infer<typeof FareOption>;

export const Estimate = Route.extend({
  cityId: CityId,
  currency: Currency,
  expiresAt: Instant,
  options: z.array(FareOption),
});
export type Estimate = z.infer<typeof Estimate>;

export const PickupEtaQuery = z.object({
  cityId: CityId,
  lat: queryNumber(Latitude),
  lng: queryNumber(Longitude),
});
export type PickupEtaQuery = z.infer<typeof PickupEtaQuery>;

export const PickupEta = FareOption.pick({ kind: true, pickupEtaS: true });
export type PickupEta = z.infer<typeof PickupEta>;

export const FarePreviewRequest = z.object({
  cityId: CityId,
  kind: ServiceKind,
  distanceM: z.int().min(0).max(1_000_000),
  durationS: z.int().min(0).max(86_400),
  splitCount: SplitCount.default(1),
  /** Priced in place of the stored rule, and not saved. */
  draft: DraftFareRule.optional(),
  /** The time that picks the band; now by default. */
  at: Instant.optional(),
});

export const FarePreview = z.object({
  estimateLow: z.number(),
  estimateHigh: z.number(),
  fare: z.number(),
  driverNet: z.number(),
  commission: z.number(),
  sharePerPerson: z.number(),
  cashDue: z.number(),
  rates: Rates,
  lines: FareBreakdown,
});
export type FarePreview = z.infer<typeof FarePreview>;

export const MeterRequest = z.object({ fixes: Trace });
export const MeterReading = z.object({ distanceM: z.int() });

export const QuoteAccuracyQuery = z.object({ days: queryNumber(z.int().min(1).max(90)).default(30) });

/** A city's completed rides whose destination did not change. The shares run from 0 to 1, and are null without rides. */
export const QuoteAccuracy = z.object({
  cityId: CityId,
  rides: z.int(),
  /** The metered fare, before the cap, fell inside the quoted range. */
  inRangeShare: z.number().nullable(),
  cappedShare: z.number().nullable(),
  /** What quotes use at this hour, for a 5 km trip. */
  speedKmh: z.number(),
  detourFactor: z.number(),
});
export type QuoteAccuracy = z.infer<typeof QuoteAccuracy>;

export const QuoteAccuracyReport = z.object({ items: z.array(QuoteAccuracy) });
export type QuoteAccuracyReport = z.infer<typeof QuoteAccuracyReport>;

const QuoteOutcomes = QuoteAccuracy.pick({ rides: true, inRangeShare: true, cappedShare: true }).extend({
  /** What drivers would have netted more without the cap. */
  capCost: z.number(),
  /** What the cap took off, as a share of the metered fares. */
  capCostShare: z.number().nullable(),
});
export type QuoteOutcomes = z.infer<typeof QuoteOutcomes>;

/** As `QuoteAccuracy`, by the city's hour at Request and by quoted length. */
export const CityQuotes = z.object({
  all: QuoteOutcomes,
  byHour: z.array(QuoteOutcomes.extend({ hour: z.int() })),
  byLength: z.array(QuoteOutcomes.extend({ fromKm: z.number(), toKm: z.number().nullable() })),
});
export type CityQuotes = z.infer<typeof CityQuotes>;

export const FareReplayRequest = z.object({ cityId: CityId, kind: ServiceKind, draft: DraftFareRule });
export type FareReplayRequest = z.infer<typeof FareReplayRequest>;

/** ridersPaid = driversEarned + platformKept, and cash rounding has come out of the first and the last. */
const Takings = z.object({
  ridersPaid: z.number(),
  driversEarned: z.number(),
  platformKept: z.number(),
  rounding: z.number(),
});
export type Takings = z.infer<typeof Takings>;

export const FareReplay = z.object({
  rides: z.int(),
  /** False when only the latest of the 30 days' rides were replayed. */
  isWhole: z.boolean(),
  billed: Takings,
  replayed: Takings,
});
export type FareReplay = z.infer<typeof FareReplay>;
