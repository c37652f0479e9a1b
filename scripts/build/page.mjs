import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { precompress } from './precompress.mjs';
import { ROOT } from './root.mjs';

/**
 * Bundles each of a page's entries by itself, into a script and a style sheet of its name, beside a copy of the page's
 * `public` folder.
 * @param {string} page The page's folder.
 * @param {string[]} entries Files in its `src` folder.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildPage(page, entries, folder) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: entries.map((entry) => `${page}/src/${entry}`),
    outdir: folder,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    jsx: 'automatic',
    loader: { '.png': 'dataurl' },
    logLevel: 'silent',
  });
  await cp(path.join(ROOT, page, 'public'), folder, { recursive: true });
  await precompress(folder);
}
