import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { cityAt } from '@ride-hailing/domain/service-area';
import { ROADS_FOLDER, SEA_FOLDER, TILES_FOLDER } from '../city-data-folder';
import { boxAround } from '../map/tile-grid';
import { countsOf } from '../places/place';
import { savePlaces } from '../places/places-file';
import { buildRoadGraph, hasRouter, NO_ROUTER_NOTICE } from '../roads/valhalla';
import { ClippedExtract, MARGIN_KM } from './clip-extract';
import { cutSea } from './cut-sea';
import { cutTiles } from './cut-tiles';
import { ImportError } from './import-error';
import type { ImportJob } from './import-job';
import { OsmPlaces } from './osm-places';
import { inStep } from './progress';
import { readPbf } from './read-pbf';
import { writeBlocks } from './write-pbf';

const NETWORK_FILE = 'roads.osm.pbf';
/** The format has no end mark, but relations come last and every published extract has some. */
const NO_RELATIONS_NOTICE =
  'The extract has no relations, so no turn restrictions or town boundaries. Unless you filtered it, it may be cut short.';

function requireRoads({ city, allCities }: ImportJob, { hasRoadInCore, firstNode }: ClippedExtract): void {
  if (hasRoadInCore) return;
  if (!firstNode) throw new ImportError('The extract is empty.');
  const found = cityAt(allCities, firstNode)?.id;
  if (found === city.id)
    throw new ImportError(`The extract has no roads in ${city.id}. It may be truncated.`);
  const where = found ?? `the area of ${firstNode.lat.toFixed(2)}, ${firstNode.lng.toFixed(2)}`;
  throw new ImportError(`The extract does not cover ${city.id}. It seems to be of ${where}.`);
}

async function buildRoads(folder: string, signal: AbortSignal): Promise<void> {
  const network = join(folder, NETWORK_FILE);
  await buildRoadGraph(network, join(folder, ROADS_FOLDER), signal).catch(
    (cause: { stderr?: string; signal?: string }) => {
      const reason = cause.stderr?.trim().slice(-300) || (cause.signal ?? 'no reason given');
      throw new ImportError(`The road graph could not be built: ${reason}`, { cause });
    },
  );
  await rm(network);
}

async function indexPlaces({ city, report }: ImportJob, found: OsmPlaces, folder: string): Promise<void> {
  const places = await inStep(report, 'Gathering streets and house numbers', (advance) =>
    found.finish(city, advance),
  );
  await inStep(report, `Indexing ${countsOf(places)}`, (advance) => savePlaces(folder, places, advance));
}

/** Fills a folder with an extract's places, map tiles and road graph. */
export async function importExtract(job: ImportJob, folder: string): Promise<void> {
  const { city, file, report } = job;
  const box = boxAround(city, MARGIN_KM * 1000);
  const places = new OsmPlaces();
  const extract = new ClippedExtract(city, places);
  await inStep(report, 'Reading the extract', async (advance) => {
    for await (const { elements, share } of readPbf(file)) {
      for (const element of elements) extract.add(element);
      advance(share);
    }
  });
  requireRoads(job, extract);
  if (!extract.hasRelations()) report(NO_RELATIONS_NOTICE);

  await cutSea(extract.coasts(), box, join(folder, SEA_FOLDER));
  if (hasRouter()) {
    await inStep(report, `Handing ${extract.network.roadIds.count} roads to the router`, (advance) =>
      writeBlocks(join(folder, NETWORK_FILE), extract.network.blocks(advance)),
    );
  }
  extract.dropNodes();

  // The router builds in a process of its own, so the rest goes on meanwhile.
  const stop = new AbortController();
  const roadsBuilt = hasRouter() ? buildRoads(folder, stop.signal) : undefined;
  const routerEnded = Promise.allSettled([roadsBuilt]);
  try {
    await inStep(report, 'Drawing the map', (advance) =>
      cutTiles(extract.shapes.splice(0), box, join(folder, TILES_FOLDER), advance),
    );
    await indexPlaces(job, places, folder);
    if (roadsBuilt) await inStep(report, 'Finishing the road graph', () => roadsBuilt);
    else report(NO_ROUTER_NOTICE);
  } finally {
    stop.abort();
    await routerEnded;
  }
}
