import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Circle } from '@ride-hailing/domain/service-area';
import { SEED_CITIES } from './seed-cities';

// All that the importer and the server share. Each import is one folder, `CITY.KIND.NUMBER.RANDOM`, or
// `CITY.KIND-NAME.NUMBER.RANDOM`, which gets that name only once it is complete. A dataset's highest number is in force.

export type ImportKind = 'osm' | 'csv' | 'trips';

/** What one import replaces: a city's extract, its past trips, its unnamed list, or one of its named lists. */
export interface Dataset {
  cityId: string;
  kind: ImportKind;
  name?: string;
}

export interface CityImport extends Dataset {
  number: number;
  folder: string;
}

export const TILES_FOLDER = 'tiles';
export const SEA_FOLDER = 'sea';
export const ROADS_FOLDER = 'roads';
const ORIGIN_FILE = 'origin.json';
const CIRCLES_FILE = 'cities.json';
const IMPORT_NAME = /^([a-z0-9-]+)\.(osm|csv|trips)(?:-([\w-]+))?\.(\d+)\.\w+$/;

/** The start of the names of its folders. */
export function datasetKey({ cityId, kind, name }: Dataset): string {
  return name === undefined ? `${cityId}.${kind}` : `${cityId}.${kind}-${name}`;
}

export function cityDataFolder(dataDir: string): string {
  return join(dataDir, 'city-data');
}

/** Newest first. It costs microseconds, so the server looks on each request and needs no watcher. */
export function importsIn(root: string): CityImport[] {
  return (existsSync(root) ? readdirSync(root) : [])
    .flatMap((folder) => {
      const [, cityId, kind, name, number] = IMPORT_NAME.exec(folder) ?? [];
      return cityId
        ? [{ cityId, kind: kind as ImportKind, name, number: Number(number), folder: join(root, folder) }]
        : [];
    })
    .sort((a, b) => b.number - a.number);
}

export function importsInForceIn(root: string): CityImport[] {
  const seen = new Set<string>();
  return importsIn(root).filter((one) => !seen.has(datasetKey(one)) && seen.add(datasetKey(one)));
}

export interface Origin {
  /** The imported file's name, without its folder or address. */
  file: string;
  importedAt: string;
}

export function saveOrigin(folder: string, origin: Origin): Promise<void> {
  return writeFile(join(folder, ORIGIN_FILE), JSON.stringify(origin));
}

/** Release 1.0.0 kept none. */
export async function readOrigin(folder: string): Promise<Origin | undefined> {
  const file = join(folder, ORIGIN_FILE);
  return existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Origin) : undefined;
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
