import type { FareLineKind } from './line-kinds';
import { linesOf, type Line } from './lines';
import { BASIS_POINTS, CURRENCY_RULES, roundFraction } from './money';
import type { Currency } from './vocabulary';

export interface Tariff {
  currency: Currency;
  baseMinor: number;
  perKmMinor: number;
  perMinMinor: number;
  minimumMinor: number;
  commissionBp: number;
}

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
}

// A metre is 1/1000 of the per-km rate and a second 1/60 of the per-minute one, so these ticks hold both exactly.
const TICKS = 60_000n;

function ticksOf(
  tariff: Tariff,
  trip: TripSize,
): { base: bigint; withDistance: bigint; metered: bigint; raw: bigint } {
  const base = BigInt(tariff.baseMinor) * TICKS;
  const withDistance = base + BigInt(tariff.perKmMinor) * BigInt(trip.distanceM) * 60n;
  const metered = withDistance + BigInt(tariff.perMinMinor) * BigInt(trip.durationS) * 1000n;
  const minimum = BigInt(tariff.minimumMinor) * TICKS;
  return { base, withDistance, metered, raw: metered > minimum ? metered : minimum };
}

export function estimateRange(tariff: Tariff, trip: TripSize): FareRange {
  const { raw } = ticksOf(tariff, trip);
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
  const ticks = ticksOf(tariff, trip);
  const round = (amount: bigint): number =>
    roundFraction(amount, TICKS, CURRENCY_RULES[tariff.currency].unitMinor);
  // Each line is the step between two rounded running totals, so the lines add up to a fare rounded only once.
  const [base, withDistance, metered, raw] = [
    round(ticks.base),
    round(ticks.withDistance),
    round(ticks.metered),
    round(ticks.raw),
  ];
  const fareMinor = Math.min(raw, capMinor ?? raw);
  const lines: FareLine[] = [
    { kind: 'BASE', amountMinor: base },
    { kind: 'DISTANCE', amountMinor: withDistance - base },
    { kind: 'TIME', amountMinor: metered - withDistance },
    ...linesOf<FareLineKind>({ MINIMUM_TOP_UP: raw - metered, CAP_SAVING: fareMinor - raw }),
  ];
  return { lines, fareMinor };
}

/** The commission is the rest, so the two always add up. */
export function driverNet(tariff: Tariff, fareMinor: number): number {
  const keptBp = BigInt(BASIS_POINTS - tariff.commissionBp);
  const { unitMinor } = CURRENCY_RULES[tariff.currency];
  return roundFraction(BigInt(fareMinor) * keptBp, BigInt(BASIS_POINTS), unitMinor);
}

/** Whether the shortest trip would be capped below the tariff's own minimum. */
export function capUndercutsMinimum(tariff: Tariff): boolean {
  const atMinimum = { ...tariff, baseMinor: 0 };
  return estimateRange(atMinimum, { distanceM: 0, durationS: 0 }).highMinor < tariff.minimumMinor;
}
