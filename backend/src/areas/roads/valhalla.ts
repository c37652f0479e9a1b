import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { packTiles } from './pack-tiles';
import { valhallaSettings } from './valhalla-settings';

const PACKAGE = '@valhallajs/valhallajs';
const require = createRequire(import.meta.url);

/** Shapes have precision 6, lengths are in km, and times are seconds on empty roads. */
export interface RoutedTrip {
  summary: { length: number; time: number };
  legs: [{ shape: string }];
}

/** Routes on one of Node's worker threads. */
export interface RoadGraph {
  route(request: object): Promise<{ trip: RoutedTrip }>;
}

interface Valhalla {
  Actor: new (settings: object) => RoadGraph;
}

let loaded: Valhalla | null | undefined;

/** The router is optional: it may not be installed, and has binaries for only some platforms. */
function valhalla(): Valhalla | null {
  try {
    if (loaded === undefined) loaded = require(PACKAGE) as Valhalla;
  } catch {
    loaded = null;
  }
  return loaded;
}

export const NO_ROUTER_NOTICE = `The router, ${PACKAGE}, is not available on this machine, so routes stay approximate.`;

export function hasRouter(): boolean {
  return valhalla() !== null;
}

// A graph is never let go. Valhalla's threads keep their state after one is collected, and a later graph
// can be handed that state and route on the wrong roads.
const graphs = new Map<string, RoadGraph>();

/** Call only where `hasRouter()`. */
export function openRoadGraph(folder: string): RoadGraph {
  if (!graphs.has(folder)) graphs.set(folder, new (valhalla()!.Actor)(valhallaSettings(folder)));
  return graphs.get(folder)!;
}

export async function buildRoadGraph(
  extractFile: string,
  folder: string,
  signal: AbortSignal,
): Promise<void> {
  const builder = join(
    dirname(require.resolve(PACKAGE)),
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  // Not awaited, so that the builder has started by the time this returns.
  mkdirSync(folder);
  const settings = JSON.stringify(valhallaSettings(folder));
  await promisify(execFile)(builder, ['--inline-config', settings, extractFile], { signal });
  await packTiles(folder);
}
