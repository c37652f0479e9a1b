import { estimateRange, fareFor } from '../src/fare';
import { expectedDurationS, HOURS_PER_WEEK, type CityPace } from '../src/pace';
import type { PastTrip } from '../src/pace-learning';
import type { Tariff } from '../src/tariff';
import { diceFrom, type Dice } from './dice';

const DRIVERS = 40;
const TARIFF: Tariff = {
  currency: 'EUR',
  baseMinor: 250,
  perKmMinor: 120,
  perMinMinor: 30,
  minimumMinor: 1100,
  commissionBp: 1500,
};

function bump(hourOfDay: number, peakHour: number, widthH: number): number {
  return Math.exp(-(((hourOfDay - peakHour) / widthH) ** 2));
}

/** 0 on empty roads, 1 at the worst of a weekday's rush. */
function busyness(hourOfWeek: number): number {
  const hour = hourOfWeek % 24;
  if (hourOfWeek >= 5 * 24) return 0.45 * bump(hour, 15, 5);
  return Math.min(1, 0.4 * bump(hour, 13, 6) + 0.8 * bump(hour, 8.5, 1.4) + 0.8 * bump(hour, 18, 1.8));
}

/**
 * A trip in a town that runs at 34 km/h at night and 11 km/h at the peaks, when most trips are made. Each takes
 * about 15% more or less than its hour's usual time, and one in thirty is stuck for twice as long.
 */
function rushHourTrip(dice: Dice): PastTrip {
  const hours = Array.from({ length: 40 }, () => dice.between(0, HOURS_PER_WEEK));
  const startsAt = hours.find((hour) => dice.chance(0.15 + 0.85 * busyness(hour))) ?? hours[0]!;
  const straightM = 3200 * Math.exp(0.6 * dice.normal());
  const distanceM = Math.round(straightM * (1 + 0.55 * Math.exp(0.4 * dice.normal())));
  const usualS = 60 + distanceM / ((34 - 23 * busyness(startsAt)) / 3.6);
  return {
    driverId: `driver ${Math.floor(dice.between(0, DRIVERS))}`,
    hourOfWeek: Math.floor(startsAt),
    straightM,
    distanceM,
    durationS: Math.round(usualS * Math.exp(0.15 * dice.normal()) * (dice.chance(1 / 30) ? 2 : 1)),
  };
}

export interface Quoting {
  /** With roads the quoted distance is right; without, it is the straight line times the detour factor. */
  hasRoads: boolean;
  /** A minimum fare puts short trips in range whatever their time, so leaving it out is the harder test. */
  hasMinimum: boolean;
}

export function quoteOutcomes(
  pace: CityPace,
  trips: readonly PastTrip[],
  { hasRoads, hasMinimum }: Quoting,
): { inRangeShare: number; cappedShare: number } {
  const tariff = hasMinimum ? TARIFF : { ...TARIFF, minimumMinor: 0 };
  const outcomes = trips.map((trip) => {
    const distanceM = hasRoads ? trip.distanceM : Math.round(trip.straightM * pace.detourFactor);
    const range = estimateRange(tariff, {
      distanceM,
      durationS: expectedDurationS(pace, distanceM, trip.hourOfWeek),
    });
    const { fareMinor } = fareFor(tariff, trip, null);
    if (fareMinor > range.highMinor) return 'capped';
    return fareMinor < range.lowMinor ? 'under' : 'in range';
  });
  const shareOf = (wanted: string): number =>
    outcomes.filter((outcome) => outcome === wanted).length / trips.length;
  return { inRangeShare: shareOf('in range'), cappedShare: shareOf('capped') };
}

export function rushHourTrips(seed: number, count: number): PastTrip[] {
  const dice = diceFrom(seed);
  return Array.from({ length: count }, () => rushHourTrip(dice));
}
