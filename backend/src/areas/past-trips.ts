import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PastTrip } from '@ride-hailing/domain/pace-learning';

const TRIPS_FILE = 'trips.json';
/** More would teach no more. A city's own rides take their place, one for one. */
export const MOST_IMPORTED_TRIPS = 3000;

/** A time that named no zone is the city's own, and is held as if that were UTC. */
export interface TripStart {
  startedAt: number;
  isLocalTime: boolean;
}

/** All that is kept of an operator's past trip: no place, and a number for the driver. */
export type ImportedTrip = Omit<PastTrip, 'hourOfWeek'> & TripStart;

export function saveImportedTrips(folder: string, trips: readonly ImportedTrip[]): Promise<void> {
  return writeFile(join(folder, TRIPS_FILE), JSON.stringify(trips));
}

export async function readImportedTrips(folder: string): Promise<ImportedTrip[]> {
  return JSON.parse(await readFile(join(folder, TRIPS_FILE), 'utf8')) as ImportedTrip[];
}
