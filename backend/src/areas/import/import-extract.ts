import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { cityAt, cityHolds, type Circle } from '@ride-hailing/domain/service-area';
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
import { readPbf } from './read-pbf';
import { writePbf } from './write-pbf';

const PROGRESS_STEPS = 5;
/** A neighbour's extract can graze the circle. The city's own reaches at least this far in. */
const CORE_SHARE_OF_RADIUS = 0.8;

async function clip({ city, file, report }: ImportJob): Promise<ClippedExtract> {
  const extract = new ClippedExtract(city);
  let reported = 0;
  for await (const { elements, share } of readPbf(file)) {
    for (const element of elements) extract.add(element);
    if (Math.floor(share * PROGRESS_STEPS) === reported) continue;
    reported = Math.floor(share * PROGRESS_STEPS);
    report(`Reading the extract: ${Math.floor(share * 100)}%`);
  }
  return extract;
}

function requireRoadsIn(city: Circle, others: Circle[], { roads, nodes, firstNode }: ClippedExtract): void {
  const core = { ...city, radiusKm: city.radiusKm * CORE_SHARE_OF_RADIUS };
  if (roads.some(({ slots }) => slots.some((slot) => cityHolds(core, nodes.pointAt(slot))))) return;
  if (!firstNode) throw new ImportError('The extract is empty.');
  const found = cityAt(others, firstNode)?.id;
  if (found === city.id)
    throw new ImportError(`The extract has no roads in ${city.id}. It may be truncated.`);
  const where = found ?? `the area of ${firstNode.lat.toFixed(2)}, ${firstNode.lng.toFixed(2)}`;
  throw new ImportError(`The extract does not cover ${city.id}. It seems to be of ${where}.`);
}

async function buildRoads(extract: ClippedExtract, folder: string): Promise<void> {
  const network = join(folder, 'roads.osm.pbf');
  await writePbf(network, extract.roadNetwork());
  await buildRoadGraph(network, join(folder, ROADS_FOLDER)).catch(
    (cause: { stderr?: string; signal?: string }) => {
      const reason = cause.stderr?.trim().slice(-300) || (cause.signal ?? 'no reason given');
      throw new ImportError(`The road graph could not be built: ${reason}`, { cause });
    },
  );
  await rm(network);
}

/** Fills a folder with an extract's places, map tiles and road graph. */
export async function importExtract(job: ImportJob, folder: string): Promise<void> {
  const { city, allCities, report } = job;
  const extract = await clip(job);
  requireRoadsIn(city, allCities, extract);

  const places = extract.places.finish(city);
  report(`Indexing ${countsOf(places)}`);
  await savePlaces(folder, places.splice(0));

  report('Drawing the map');
  const box = boxAround(city, MARGIN_KM * 1000);
  await cutTiles(extract, box, join(folder, TILES_FOLDER));
  await cutSea(extract, box, join(folder, SEA_FOLDER));

  if (hasRouter()) {
    report(`Building the road graph from ${extract.roads.length} ways`);
    await buildRoads(extract, folder);
  } else {
    report(NO_ROUTER_NOTICE);
  }
}
