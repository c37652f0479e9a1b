import { estimateRange, fareFor } from '../src/fare';
import { expectedDurationS, expectedTrip, HOURS_PER_WEEK, type CityPace } from '../src/pace';
import type { PastTrip } from '../src/pace-learning';
import type { RoadSurvey } from '../src/road-survey';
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

/** What a router says of a town trip that has one obvious way. */
export function emptyRoads(distanceM: number): RoadSurvey {
  const way = { distanceM, durationS: Math.round(30 + distanceM / 11.5) };
  return { straightM: Math.round(distanceM / 1.4), shortest: way, fastest: way };
}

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
    survey: { ...emptyRoads(distanceM), straightM },
    distanceM,
    durationS: Math.round(usualS * Math.exp(0.15 * dice.normal()) * (dice.chance(1 / 30) ? 2 : 1)),
  };
}

export interface Quoting {
  /** Without roads, the quoted distance is the straight line times the detour factor. */
  hasRoads: boolean;
  /** A minimum fare puts short trips in range whatever their time, so leaving it out is the harder test. */
  hasMinimum: boolean;
}

export interface Outcomes {
  inRangeShare: number;
  cappedShare: number;
  /** Of the quoted fare, as a share of the metered one. */
  meanError: number;
  /** What the cap takes off, as a share of the metered fares. */
  lostShare: number;
}

/** How quotes would have held on trips, each quoted by `pace` or by the pace that it gives for that trip. */
export function quoteOutcomes(
  pace: CityPace | ((trip: PastTrip) => CityPace),
  trips: readonly PastTrip[],
  { hasRoads, hasMinimum }: Quoting,
): Outcomes {
  const tariff = hasMinimum ? TARIFF : { ...TARIFF, minimumMinor: 0 };
  const fares = trips.map((trip) => {
    const known = typeof pace === 'function' ? pace(trip) : pace;
    const distanceM = Math.round(trip.straightM * known.detourFactor);
    const quoted =
      hasRoads && trip.survey
        ? expectedTrip(known, trip.survey, trip.hourOfWeek)
        : { distanceM, durationS: expectedDurationS(known, distanceM, trip.hourOfWeek) };
    const [quote, meter] = [quoted, trip].map((size) => fareFor(tariff, size, null).fareMinor) as [
      number,
      number,
    ];
    return { ...estimateRange(tariff, quoted), quote, meter };
  });
  const meanOf = (value: (fare: (typeof fares)[number]) => number | boolean): number =>
    fares.reduce((sum, fare) => sum + Number(value(fare)), 0) / fares.length;
  return {
    inRangeShare: meanOf(({ meter, lowMinor, highMinor }) => meter >= lowMinor && meter <= highMinor),
    cappedShare: meanOf(({ meter, highMinor }) => meter > highMinor),
    meanError: meanOf(({ quote, meter }) => Math.abs(quote - meter) / meter),
    lostShare:
      meanOf(({ meter, highMinor }) => Math.max(0, meter - highMinor)) / meanOf(({ meter }) => meter),
  };
}

export function rushHourTrips(seed: number, count: number): PastTrip[] {
  const dice = diceFrom(seed);
  return Array.from({ length: count }, () => rushHourTrip(dice));
}
