import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TRIP_START_TS, type SimulatedTrip } from './town-trip';

function rowsOf(path: string): Record<string, string>[] {
  const [header, ...lines] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  const names = header!.split(',');
  return lines.map((line) => Object.fromEntries(line.split(',').map((cell, index) => [names[index], cell])));
}

/** Recorded drives under CITY_DATA_DIR/traces, each with the distance that its wheels turned. None without it. */
export function realDrives(): SimulatedTrip[] {
  const cityDataDir = process.env.CITY_DATA_DIR;
  if (!cityDataDir) return [];
  return rowsOf(join(cityDataDir, 'traces', 'index.csv')).map((drive) => ({
    trueM: Number(drive.obdKm) * 1000,
    fixes: rowsOf(join(cityDataDir, 'traces', drive.file!)).map((row) => ({
      lat: Number(row.lat),
      lng: Number(row.lng),
      ts: TRIP_START_TS + Number(row.t) * 1000,
      accuracy: Number(row.accuracy),
    })),
  }));
}

/** Taxi trips under CITY_DATA_DIR/trips, with a fix every 15 s, each with the length of its own path. None without it. */
export function realTaxiTrips(): SimulatedTrip[] {
  const cityDataDir = process.env.CITY_DATA_DIR;
  if (!cityDataDir) return [];
  const traces = readFileSync(join(cityDataDir, 'trips', 'porto-traces.jsonl'), 'utf8')
    .trim()
    .split('\n');
  return rowsOf(join(cityDataDir, 'trips', 'porto.csv')).map((trip, index) => ({
    trueM: Number(trip.distanceM),
    fixes: (JSON.parse(traces[index]!) as [number, number][]).map(([lat, lng], step) => ({
      lat,
      lng,
      ts: TRIP_START_TS + step * 15_000,
    })),
  }));
}
