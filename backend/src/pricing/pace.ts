import type { TripSize } from '@ride-hailing/domain/fare';
import { expectedDurationS, expectedTrip, STARTING_PACE, type CityPace } from '@ride-hailing/domain/pace';
import { learnPace, type PastTrip } from '@ride-hailing/domain/pace-learning';
import type { RoadSurvey } from '@ride-hailing/domain/road-survey';
import { Mutex } from 'async-mutex';
import type { Atlas } from '../areas/context';
import { keepLatest } from '../areas/latest';
import { MOST_IMPORTED_TRIPS, readImportedTrips } from '../areas/past-trips';
import type { CityRow } from '../areas/tables';
import type { PlatformContext } from '../platform/context';
import { keepTableCopy } from '../platform/table-copy';
import { hourOfWeek } from './local-time';
import { cityPaces } from './tables';

/** What each city has learned from its trips, or the starting pace. A drive starts now unless `at` says otherwise. */
export interface Pace {
  detourFactor(city: CityRow): number;
  durationS(city: CityRow, distanceM: number, at?: number): number;
  tripBy(city: CityRow, survey: RoadSurvey, at?: number): TripSize;
  /** Works the pace out afresh, from the city's rides and its imported trips. */
  learn(city: CityRow): Promise<void>;
  /** Learns, if trips have been imported that this node has not yet learned from. */
  catchUp(city: CityRow): Promise<void>;
}

export interface PaceSources {
  atlas: Pick<Atlas, 'tripsImportOf'>;
  ownTrips(city: CityRow, now: number): Promise<PastTrip[]>;
  start?: CityPace;
}

export async function openPace(
  ctx: PlatformContext,
  { atlas, ownTrips, start = STARTING_PACE }: PaceSources,
): Promise<Pace> {
  const { clock, db, log } = ctx;
  const copy = await keepTableCopy(ctx, 'city_paces', async () => {
    const rows = await db.orm.select().from(cityPaces);
    return new Map(rows.map((row) => [row.cityId, row.pace]));
  });
  const paceOf = (city: CityRow): CityPace => copy.current().get(city.id) ?? start;

  async function importedTrips(city: CityRow, most: number): Promise<PastTrip[]> {
    const folder = atlas.tripsImportOf(city);
    if (folder === undefined || most <= 0) return [];
    const trips = await readImportedTrips(folder).catch((error: unknown) => {
      log.error({ err: error, folder }, 'imported trips cannot be read; import them again');
      return [];
    });
    return trips.slice(0, most).map(({ startedAt, isLocalTime, ...trip }) => ({
      ...trip,
      hourOfWeek: hourOfWeek(isLocalTime ? 'UTC' : city.timeZone, startedAt),
    }));
  }

  // One at a time, so that a lesson begun before an import cannot be stored after it.
  const learning = new Mutex();
  const learn = (city: CityRow): Promise<void> =>
    learning.runExclusive(async () => {
      const learnedAt = clock.now();
      const own = await ownTrips(city, learnedAt);
      const imported = await importedTrips(city, MOST_IMPORTED_TRIPS - own.length);
      const lesson = { pace: learnPace([...own, ...imported], start), learnedAt };
      await db.orm
        .insert(cityPaces)
        .values({ cityId: city.id, ...lesson })
        .onConflictDoUpdate({ target: cityPaces.cityId, set: lesson });
      await copy.announceEdit();
    });
  const oncePerImport = keepLatest<void>();

  return {
    detourFactor: (city) => paceOf(city).detourFactor,
    durationS: (city, distanceM, at = clock.now()) =>
      expectedDurationS(paceOf(city), distanceM, hourOfWeek(city.timeZone, at)),
    tripBy: (city, survey, at = clock.now()) =>
      expectedTrip(paceOf(city), survey, hourOfWeek(city.timeZone, at)),
    learn,
    async catchUp(city) {
      const folder = atlas.tripsImportOf(city);
      if (folder !== undefined) await oncePerImport(city.id, folder, () => learn(city));
    },
  };
}
