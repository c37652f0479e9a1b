import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { precompress } from './precompress.mjs';
import { ROOT } from './root.mjs';

/**
 * Bundles a browser page into `main.js` and `main.css`, beside a copy of its `public` folder.
 * @param {string} entry A file directly in the page's `src` folder.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildPage(entry, folder) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: folder,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    jsx: 'automatic',
    loader: { '.png': 'dataurl' },
    logLevel: 'silent',
  });
  const publicFolder = path.join(ROOT, entry, '../../public');
  if (existsSync(publicFolder)) await cp(publicFolder, folder, { recursive: true });
  await precompress(folder);
}
