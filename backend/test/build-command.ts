import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll } from 'vitest';
import { buildServer } from '../../scripts/build/server.mjs';
import { packagePath } from '../src/platform/paths';
import { commandAt } from './command';

/** Bundles the command for one test file. The function returned takes JavaScript to run first in its process. */
export async function buildCommand() {
  // As deep as the shipped bundle, which finds the package's files from its own place.
  const folder = packagePath(`backend/.cache/command-${randomUUID()}`);
  await buildServer(folder);
  afterAll(() => rmSync(folder, { recursive: true }));
  return (preload = '') =>
    commandAt(
      // Optimising the database's WebAssembly costs more than a short run gains from it.
      '--liftoff-only',
      `--import=data:text/javascript,${encodeURIComponent(preload)}`,
      path.join(folder, 'main.js'),
    );
}
