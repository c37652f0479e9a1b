import type { Rates } from './api/pricing';
import { metresBetween, type Point } from './geo';
import { BASIS_POINTS, toMajor, toMinor } from './money';
import type { Currency } from './vocabulary';

const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export interface Zone {
  centre: Point;
  radiusM: number;
}

/** `days` run from 1 for Monday, and times are `HH:MM` in the city's time. */
export interface TimeBand {
  days: number[];
  from: string;
  to: string;
  factorBp: number;
}

export interface FlatPrice {
  name: string;
  fareMinor: number;
}

export interface FlatFare extends FlatPrice {
  between: [Zone, Zone];
}

/** The terms of one quote, which its ride keeps. An extra that is absent is off. */
export interface Tariff {
  currency: Currency;
  baseMinor: number;
  perKmMinor: number;
  perMinMinor: number;
  minimumMinor: number;
  commissionBp: number;
  includedM?: number;
  includedS?: number;
  bookingFeeMinor?: number;
  /** Of the time band that the quote fell in. */
  factorBp?: number;
  vatBp?: number;
  /** It replaces everything above but the commission and the VAT. */
  flat?: FlatPrice;
  /** Those that start at the pickup, kept for a change of destination. */
  flatFares?: FlatFare[];
}

function minuteOfDay(time: string): number {
  return 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
}

/** The first band that holds. One that ends at or before its start runs past midnight, and belongs to its first day. */
export function bandAt(bands: readonly TimeBand[], minuteOfWeek: number): TimeBand | undefined {
  return bands.find(({ days, from, to }) => {
    const lengthMin = minuteOfDay(to) - minuteOfDay(from);
    return days.some((day) => {
      const startsAt = (day - 1) * MINUTES_PER_DAY + minuteOfDay(from);
      const sinceMin = (minuteOfWeek - startsAt + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
      return sinceMin < (lengthMin > 0 ? lengthMin : lengthMin + MINUTES_PER_DAY);
    });
  });
}

/** How far a point is from a zone's centre, and Infinity outside the zone. */
function depthM({ centre, radiusM }: Zone, point: Point): number {
  const apartM = metresBetween(centre, point);
  return apartM <= radiusM ? apartM : Infinity;
}

export function flatFaresFrom(flatFares: readonly FlatFare[], pickup: Point): FlatFare[] {
  return flatFares.filter(({ between }) => between.some((zone) => depthM(zone, pickup) < Infinity));
}

/** It holds in both directions. Where zones overlap, the nearest centres decide, as they do between cities. */
export function flatPriceOf(flatFares: readonly FlatFare[], from: Point, to: Point): FlatPrice | undefined {
  let best: FlatPrice | undefined;
  let bestM = Infinity;
  for (const { between, ...price } of flatFares) {
    const [one, other] = between;
    const apartM = Math.min(depthM(one, from) + depthM(other, to), depthM(other, from) + depthM(one, to));
    if (apartM < bestM) [best, bestM] = [price, apartM];
  }
  return best;
}

function ifOn(given: number | undefined, convert: (value: number) => number): number | undefined {
  return given ? convert(given) : undefined;
}

export function ratesOf(tariff: Tariff): Rates {
  const major = (amountMinor: number): number => toMajor(amountMinor, tariff.currency);
  return {
    baseFare: major(tariff.baseMinor),
    perKm: major(tariff.perKmMinor),
    perMin: major(tariff.perMinMinor),
    minimumFare: major(tariff.minimumMinor),
    includedKm: ifOn(tariff.includedM, (metres) => metres / 1000),
    includedMin: ifOn(tariff.includedS, (seconds) => seconds / 60),
    bookingFee: ifOn(tariff.bookingFeeMinor, major),
    factor: ifOn(tariff.factorBp, (factorBp) => factorBp / BASIS_POINTS),
    vatRate: ifOn(tariff.vatBp, (vatBp) => vatBp / BASIS_POINTS),
    flatFare: tariff.flat && { name: tariff.flat.name, fare: major(tariff.flat.fareMinor) },
  };
}

/** The way back from `ratesOf`, for a phone that must work out a fare with no signal. It knows no commission. */
export function tariffFrom(rates: Rates, currency: Currency): Tariff {
  const minor = (amount: number): number => toMinor(amount, currency);
  return {
    currency,
    baseMinor: minor(rates.baseFare),
    perKmMinor: minor(rates.perKm),
    perMinMinor: minor(rates.perMin),
    minimumMinor: minor(rates.minimumFare),
    commissionBp: 0,
    includedM: ifOn(rates.includedKm, (km) => Math.round(km * 1000)),
    includedS: ifOn(rates.includedMin, (minutes) => Math.round(minutes * 60)),
    bookingFeeMinor: ifOn(rates.bookingFee, minor),
    factorBp: ifOn(rates.factor, (factor) => Math.round(factor * BASIS_POINTS)),
    vatBp: ifOn(rates.vatRate, (rate) => Math.round(rate * BASIS_POINTS)),
    flat: rates.flatFare && { name: rates.flatFare.name, fareMinor: minor(rates.flatFare.fare) },
  };
}
