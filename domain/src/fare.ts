import type { FareLineKind } from './line-kinds';
import { linesOf, type Line } from './lines';
import { BASIS_POINTS, CURRENCY_RULES, roundFraction } from './money';
import type { Tariff } from './tariff';

export interface TripSize {
  distanceM: number;
  durationS: number;
}

export interface FareRange {
  lowMinor: number;
  highMinor: number;
}

export type FareLine = Line<FareLineKind>;

/** The lines add up to the fare, exactly. */
export interface Fare {
  lines: FareLine[];
  fareMinor: number;
  /** The part of the fare that is VAT, where the city has a rate. */
  vatMinor?: number;
}

// A metre is 1/1000 of the per-km rate, a second 1/60 of the per-minute one and a factor is in basis points, so these
// ticks hold them all exactly.
const PER_BASIS_POINT = BigInt(BASIS_POINTS);
const TICKS = 60_000n * PER_BASIS_POINT;
const SHORTEST_TRIP: TripSize = { distanceM: 0, durationS: 0 };
const ALWAYS_SHOWN: readonly FareLineKind[] = ['BASE', 'DISTANCE', 'TIME', 'FLAT_FARE'];

/** The raw fare as it grows line by line, unrounded. */
function runningTotals(tariff: Tariff, { distanceM, durationS }: TripSize): [FareLineKind, bigint][] {
  const { includedM = 0, includedS = 0, bookingFeeMinor = 0, factorBp = BASIS_POINTS, flat } = tariff;
  const ticks = (amountMinor: number): bigint => BigInt(amountMinor) * TICKS;
  if (flat) return [['FLAT_FARE', ticks(flat.fareMinor)]];

  const [perM, perS] = [ticks(tariff.perKmMinor) / 1000n, ticks(tariff.perMinMinor) / 60n];
  const minimum = ticks(tariff.minimumMinor);
  let total = ticks(tariff.baseMinor);
  return [
    ['BASE', total],
    ['DISTANCE', (total += perM * BigInt(distanceM))],
    ['INCLUDED_DISTANCE', (total -= perM * BigInt(Math.min(distanceM, includedM)))],
    ['TIME', (total += perS * BigInt(durationS))],
    ['INCLUDED_TIME', (total -= perS * BigInt(Math.min(durationS, includedS)))],
    ['MINIMUM_TOP_UP', (total = total > minimum ? total : minimum)],
    ['TIME_BAND', (total = (total * BigInt(factorBp)) / PER_BASIS_POINT)],
    ['BOOKING_FEE', total + ticks(bookingFeeMinor)],
  ];
}

export function estimateRange(tariff: Tariff, trip: TripSize): FareRange {
  if (tariff.flat) return { lowMinor: tariff.flat.fareMinor, highMinor: tariff.flat.fareMinor };
  const [, raw] = runningTotals(tariff, trip).at(-1)!;
  const step = CURRENCY_RULES[tariff.currency].rangeStepMinor;
  return {
    lowMinor: roundFraction(raw * 90n, TICKS * 100n, step),
    highMinor: roundFraction(raw * 115n, TICKS * 100n, step),
  };
}

interface QuotedRange {
  estimateLow: number;
  estimateHigh: number;
}

/** A rider who agreed to one of these has agreed to the other. */
export function haveSameRange(one: QuotedRange, other: QuotedRange): boolean {
  return one.estimateLow === other.estimateLow && one.estimateHigh === other.estimateHigh;
}

/** The fare for a trip as driven. `capMinor` is null once the destination was changed during the trip. */
export function fareFor(tariff: Tariff, trip: TripSize, capMinor: number | null): Fare {
  const { unitMinor } = CURRENCY_RULES[tariff.currency];
  const lines: FareLine[] = [];
  let rawMinor = 0;
  // Each line is the step between two rounded running totals, so the lines add up to a fare rounded only once.
  for (const [kind, total] of runningTotals(tariff, trip)) {
    const amountMinor = roundFraction(total, TICKS, unitMinor) - rawMinor;
    if (amountMinor !== 0 || ALWAYS_SHOWN.includes(kind)) lines.push({ kind, amountMinor });
    rawMinor += amountMinor;
  }
  const fareMinor = Math.min(rawMinor, capMinor ?? rawMinor);
  lines.push(...linesOf<FareLineKind>({ CAP_SAVING: fareMinor - rawMinor }));
  if (!tariff.vatBp) return { lines, fareMinor };
  const vatBp = BigInt(tariff.vatBp);
  return {
    lines,
    fareMinor,
    vatMinor: roundFraction(BigInt(fareMinor) * vatBp, PER_BASIS_POINT + vatBp, unitMinor),
  };
}

/** The minimum as a rider would pay it, with the band's factor and the booking fee. */
export function minimumToPay(tariff: Tariff): number {
  return fareFor({ ...tariff, baseMinor: 0 }, SHORTEST_TRIP, null).fareMinor;
}

/** The commission is the rest, so the two always add up. */
export function driverNet(tariff: Tariff, fareMinor: number): number {
  const keptBp = BigInt(BASIS_POINTS - tariff.commissionBp);
  const { unitMinor } = CURRENCY_RULES[tariff.currency];
  return roundFraction(BigInt(fareMinor) * keptBp, PER_BASIS_POINT, unitMinor);
}

/** Whether the shortest trip would be capped below the tariff's own minimum. */
export function capUndercutsMinimum(tariff: Tariff): boolean {
  return estimateRange({ ...tariff, baseMinor: 0 }, SHORTEST_TRIP).highMinor < minimumToPay(tariff);
}
