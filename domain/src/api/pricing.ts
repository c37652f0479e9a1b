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
  queryNumber,
  ServiceKind,
  Trace,
} from './common';

export const SplitCount = z.int().min(1).max(MAX_SPLIT);
export const QuoteId = z.string().min(1).max(40_000);

export const FareRule = z.object({
  cityId: CityId,
  kind: ServiceKind,
  baseFare: Amount,
  perKm: Amount,
  perMin: Amount,
  minimumFare: Amount,
  commissionRate: z.number().min(0).max(1),
  capacity: z.int().min(1).max(20).default(4),
});
export type FareRule = z.infer<typeof FareRule>;

export const Rates = z.object({
  baseFare: z.number(),
  perKm: z.number(),
  perMin: z.number(),
  minimumFare: z.number(),
});
export type Rates = z.infer<typeof Rates>;

/** What is taken off is negative. */
export const FareItem = z.object({ kind: z.enum(FARE_LINE_KINDS), amount: z.number() });
export type FareItem = z.infer<typeof FareItem>;

export const FareBreakdown = z.object({
  /** In the order to show them. They add up to `fare`; the named amounts below repeat some of them, unsigned. */
  items: z.array(FareItem),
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
  draft: FareRule.omit({ cityId: true, kind: true }).optional(),
});

export const FarePreview = z.object({
  estimateLow: z.number(),
  estimateHigh: z.number(),
  fare: z.number(),
  driverNet: z.number(),
  commission: z.number(),
  sharePerPerson: z.number(),
  cashDue: z.number(),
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
