import { execFile } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { precompress } from './precompress.mjs';
import { ROOT } from './root.mjs';

const MAP_WORKER = 'maplibre-gl-worker.mjs';

/**
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildWebApp(folder) {
  const app = path.join(ROOT, 'frontend');
  const { resolve } = createRequire(path.join(app, 'package.json'));
  const expo = resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: app,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
      WEB_BASE_URL: '/app',
    },
    maxBuffer: 64 * 1024 * 1024,
  });
  // Metro cannot bundle a web worker, so MapLibre's is served as a file of its own.
  await copyFile(resolve(`maplibre-gl/dist/${MAP_WORKER}`), path.join(folder, MAP_WORKER));
  await precompress(folder);
}
