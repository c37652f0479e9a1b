import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CityPace } from '@ride-hailing/domain/pace';
import { learnPace, type PastTrip } from '@ride-hailing/domain/pace-learning';
import { cityDataFolder, importsIn, saveCircles } from '../src/areas/city-data-folder';
import { importCity } from '../src/areas/import/import-city';
import { readImportedTrips } from '../src/areas/past-trips';
import { hourOfWeek } from '../src/pricing/local-time';

const FOLDS = 5;

/** Porto's real taxi trips, as `import --trips` leaves them once the city's roads are in. */
export async function portoTrips(cityData: string): Promise<PastTrip[]> {
  const dataDir = await mkdtemp(join(tmpdir(), 'porto-'));
  const root = cityDataFolder(dataDir);
  try {
    await saveCircles(root, [{ id: 'porto', centre: { lat: 41.16, lng: -8.62 }, radiusKm: 10 }]);
    const request = { dataDir, cityId: 'porto', report: () => undefined };
    await importCity({ ...request, file: join(cityData, 'osm/porto-roads.osm.pbf') });
    await importCity({ ...request, file: join(cityData, 'trips/porto.csv'), hasTrips: true });
    const trips = await readImportedTrips(importsIn(root).find(({ kind }) => kind === 'trips')!.folder);
    return trips.map((trip) => ({ ...trip, hourOfWeek: hourOfWeek('Europe/Lisbon', trip.startedAt) }));
  } finally {
    await rm(dataDir, { recursive: true });
  }
}

/** For each trip, a pace learned from the four fifths of the drivers that its own is not among. */
export function learnedWithout(trips: readonly PastTrip[]): (trip: PastTrip) => CityPace {
  const foldOf = (trip: PastTrip): number => Number(trip.driverId) % FOLDS;
  const paces = Array.from({ length: FOLDS }, (_, fold) =>
    learnPace(trips.filter((trip) => foldOf(trip) !== fold)),
  );
  return (trip) => paces[foldOf(trip)]!;
}
