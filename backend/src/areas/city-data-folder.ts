import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Circle } from '@ride-hailing/domain/service-area';
import { SEED_CITIES } from './seed-cities';

// All that the importer and the server share. Each import is one folder, `CITY.KIND.NUMBER.RANDOM`, which gets that
// name only once it is complete and never changes afterwards. The highest number of a city and kind is in force.

export type ImportKind = 'osm' | 'csv';

export interface CityImport {
  cityId: string;
  kind: ImportKind;
  number: number;
  folder: string;
}

export const PLACES_FILE = 'places.bin';
export const TILES_FOLDER = 'tiles';
export const SEA_FOLDER = 'sea';
export const ROADS_FOLDER = 'roads';
const CIRCLES_FILE = 'cities.json';
const IMPORT_NAME = /^([a-z0-9-]+)\.(osm|csv)\.(\d+)\.\w+$/;

export function cityDataFolder(dataDir: string): string {
  return join(dataDir, 'city-data');
}

/** Newest first. It costs microseconds, so the server looks on each request and needs no watcher. */
export function importsIn(root: string): CityImport[] {
  return (existsSync(root) ? readdirSync(root) : [])
    .flatMap((name) => {
      const [, cityId, kind, number] = IMPORT_NAME.exec(name) ?? [];
      return cityId
        ? [{ cityId, kind: kind as ImportKind, number: Number(number), folder: join(root, name) }]
        : [];
    })
    .sort((a, b) => b.number - a.number);
}

export function importsInForceIn(root: string): CityImport[] {
  const all = importsIn(root);
  return all.filter(
    (one) => one === all.find(({ cityId, kind }) => cityId === one.cityId && kind === one.kind),
  );
}

/** The server holds the database, so it leaves the cities' circles where the importer can read them. */
export async function saveCircles(root: string, cities: readonly Circle[]): Promise<void> {
  const circles = cities.map(({ id, centre, radiusKm }) => ({ id, centre, radiusKm }));
  const draft = join(root, `${CIRCLES_FILE}.${randomUUID()}`);
  await mkdir(root, { recursive: true, mode: 0o700 });
  await writeFile(draft, JSON.stringify(circles));
  await rename(draft, join(root, CIRCLES_FILE));
}

/** Before the first start, the cities are the seeded ones. */
export async function readCircles(root: string): Promise<Circle[]> {
  const file = join(root, CIRCLES_FILE);
  return existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Circle[]) : SEED_CITIES;
}

/** Changes when a city is moved or resized. */
export function circleKey({ id, centre, radiusKm }: Circle): string {
  return [id, centre.lat, centre.lng, radiusKm].join();
}
