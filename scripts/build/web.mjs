import { execFile } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { precompress } from './precompress.mjs';
import { ROOT } from './root.mjs';

const MAP_WORKER = 'maplibre-gl-worker.mjs';
const APP = path.join(ROOT, 'frontend');
const { resolve } = createRequire(path.join(APP, 'package.json'));

/**
 * @param {string[]} platforms
 * @param {string} folder
 * @param {Record<string, string>} [env]
 * @returns {Promise<void>}
 */
export async function exportApp(platforms, folder, env) {
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder];
  await promisify(execFile)(process.execPath, [resolve('expo/bin/cli'), 'export', ...options], {
    cwd: APP,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...env },
    maxBuffer: 64 * 1024 * 1024,
  });
}

/**
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildWebApp(folder) {
  await exportApp(['web'], folder, { WEB_BASE_URL: '/app' });
  // Metro cannot bundle a web worker, so MapLibre's is served as a file of its own.
  await copyFile(resolve(`maplibre-gl/dist/${MAP_WORKER}`), path.join(folder, MAP_WORKER));
  await precompress(folder);
}
