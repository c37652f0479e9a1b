import { FEWEST_DRIVERS } from '@ride-hailing/domain/drivers-vote';
import { metresBetween } from '@ride-hailing/domain/geo';
import pMap from 'p-map';
import { systemClock } from '../../platform/clock';
import { cityDataFolder, importsInForceIn } from '../city-data-folder';
import { saveImportedTrips } from '../past-trips';
import { graphIn } from '../roads/graph-in';
import { ROUTER_THREADS } from '../roads/router-queue';
import { surveyRoads } from '../roads/survey-roads';
import { ImportError } from './import-error';
import type { ImportJob } from './import-job';
import { inStep } from './progress';
import { readTrips } from './read-trips';

/** Fills a folder with an operator's past trips, each beside what the city's roads say of it. */
export async function importTrips({ city, dataDir, file, report }: ImportJob, folder: string): Promise<void> {
  const { trips, usable, skipped } = await inStep(report, 'Reading the trips', (advance) =>
    readTrips(file, city, advance),
  );
  for (const line of skipped.summary()) report(line);
  if (trips.length === 0)
    throw new ImportError(
      `The file has no usable trip in ${city.id}. Distances are in metres and times in seconds.`,
    );
  const drivers = [...new Set(trips.map((trip) => trip.driverId))];
  if (drivers.length < FEWEST_DRIVERS)
    report(
      `Prices move only once ${FEWEST_DRIVERS} drivers agree, and these trips are by ${drivers.length}.`,
    );

  const imports = importsInForceIn(cityDataFolder(dataDir));
  const graph = graphIn(imports.find(({ cityId, kind }) => cityId === city.id && kind === 'osm'));
  if (graph === undefined)
    report(`There are no roads for ${city.id} yet. Once there are, import the trips again.`);

  const title = `Learning from ${trips.length} of ${usable} trips (rows skipped: ${skipped.count})`;
  const surveyed = await inStep(report, title, (advance) =>
    pMap(
      trips,
      async ({ from, to, driverId, ...trip }, index) => {
        const roads =
          graph === undefined ? undefined : await surveyRoads(systemClock, graph, { from, to }, 'BILL');
        advance(index / trips.length);
        return {
          ...trip,
          driverId: String(drivers.indexOf(driverId)),
          straightM: Math.round(metresBetween(from, to)),
          survey: roads?.survey ?? null,
        };
      },
      { concurrency: ROUTER_THREADS },
    ),
  );
  await saveImportedTrips(folder, surveyed);
}
