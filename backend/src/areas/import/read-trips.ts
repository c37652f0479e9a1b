import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { isLesson } from '@ride-hailing/domain/pace-learning';
import { readDecimal } from '@ride-hailing/domain/read-decimal';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { MOST_IMPORTED_TRIPS, type TripStart } from '../past-trips';
import { ImportError } from './import-error';
import type { Advance } from './progress';
import { degreesIn, readTable, type TableReader } from './read-table';
import type { RowFault, SkippedRows } from './skipped-rows';
import { TripStarts, type StartReadings } from './trip-start';

const NEEDED = [
  'startedAt',
  'pickupLat',
  'pickupLng',
  'destinationLat',
  'destinationLng',
  'distanceM',
  'durationS',
] as const;
type Column = (typeof NEEDED)[number] | 'driver';
type Columns = Record<Column, number>;

/** Trips that name no driver are dealt out to this many, so that they do not outvote the city's real ones. */
const UNNAMED_DRIVERS = 40;
const [SLOWEST_MPS, FASTEST_MPS] = [0.5, 45];
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface ListedTrip extends TripSize {
  driverId: string;
  from: Point;
  to: Point;
}

function columnsIn(headings: string[], line: number): ReturnType<TableReader<Columns>['columnsIn']> {
  const keyOf = (heading: string): string =>
    heading
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .replace(/lon(g|gitude)?$/, 'lng')
      .replace(/latitude$/, 'lat')
      .replace(/^driverid$/, 'driver');
  const keys = headings.map(keyOf);
  const lacks = NEEDED.filter((column) => !keys.includes(keyOf(column)));
  if (lacks.length > 0) return { lacks };
  const entries = [...NEEDED, 'driver'].map((column) => {
    const at = keys.indexOf(keyOf(column));
    if (at !== keys.lastIndexOf(keyOf(column)))
      throw new ImportError(`Line ${line} has two columns named "${column}". Remove one.`);
    return [column, at];
  });
  return { columns: Object.fromEntries(entries) as Columns };
}

/** No trip is 2.615 m or s long, so there the mark is for thousands. */
function wholeNumberIn(cell: string): number | undefined {
  const reading = readDecimal(cell.normalize('NFKC').replace(/\s*[ms]\s*$/, ''));
  if ('whole' in reading) return reading.whole;
  return 'value' in reading ? Math.round(reading.value) : undefined;
}

function tripIn(cell: (column: Column) => string, city: Circle): Omit<ListedTrip, 'driverId'> | RowFault {
  const numbers = NEEDED.slice(1).map((column) =>
    /L(at|ng)$/.test(column) ? degreesIn(cell(column), 180) : wholeNumberIn(cell(column)),
  );
  const unread = numbers.includes(undefined) && NEEDED[numbers.indexOf(undefined) + 1];
  if (unread)
    return {
      reason: `with no ${unread}`,
      problem: `${unread}: "${cell(unread).slice(0, 40)}" is not a number`,
    };

  const [fromLat = 0, fromLng = 0, toLat = 0, toLng = 0, distanceM = 0, durationS = 0] = numbers;
  const trip = { from: { lat: fromLat, lng: fromLng }, to: { lat: toLat, lng: toLng }, distanceM, durationS };
  const stray = [trip.from, trip.to].find((end) => !cityHolds(city, end));
  if (stray)
    return { reason: `outside ${city.id}`, problem: `${stray.lat}, ${stray.lng} is outside ${city.id}` };
  const straightM = Math.round(metresBetween(trip.from, trip.to));
  if (!isLesson({ ...trip, straightM })) {
    const problem = `${distanceM} m in ${durationS} s, with ends ${straightM} m apart, is too short to learn from`;
    return { reason: 'too short to learn from', problem };
  }
  if (distanceM < SLOWEST_MPS * durationS || distanceM > FASTEST_MPS * durationS)
    return {
      reason: "not at a car's speed",
      problem: `${distanceM} m in ${durationS} s is not a car's speed`,
    };
  return trip;
}

/** An even sample of a file's trips, in an order in which any first part is an even sample too. */
export async function readTrips(
  file: string,
  city: Circle,
  advance?: Advance,
): Promise<{ trips: (ListedTrip & TripStart)[]; usable: number; skipped: SkippedRows }> {
  const starts = new TripStarts();
  const kept: { trip: ListedTrip; start: StartReadings; rank: number }[] = [];
  const thin = (): unknown => kept.sort((a, b) => a.rank - b.rank).splice(MOST_IMPORTED_TRIPS);
  let usable = 0;

  function take(cells: string[], columns: Columns): RowFault | undefined {
    const cell = (column: Column): string => cells[columns[column]]?.trim() ?? '';
    const start = starts.read(cell('startedAt'));
    if (!start) {
      const problem = `startedAt: "${cell('startedAt').slice(0, 40)}" is not a date and time such as 2026-04-03 08:30`;
      return { reason: 'with no startedAt', problem };
    }
    const trip = tripIn(cell, city);
    if ('problem' in trip) return trip;
    const driverId = cell('driver') || `unnamed ${usable % UNNAMED_DRIVERS}`;
    kept.push({ trip: { ...trip, driverId }, start, rank: (usable++ * GOLDEN_RATIO) % 1 });
    if (kept.length >= 2 * MOST_IMPORTED_TRIPS) thin();
    return undefined;
  }

  const skipped = await readTable(
    file,
    { needs: `the columns ${NEEDED.join(', ')}`, columnsIn, take },
    advance,
  );
  thin();
  return { trips: kept.map(({ trip, start }) => ({ ...trip, ...starts.settle(start) })), usable, skipped };
}
