import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { ROOT } from './root.mjs';

/**
 * Workers land beside `main.js` under their own names. Only our own code is bundled: libraries stay in node_modules,
 * where their native and WebAssembly files are.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildServer(folder) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/src/cli/main.ts', ...(await glob('backend/src/**/*.worker.ts', { cwd: ROOT }))],
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@ride-hailing/domain': './domain/src' },
    logLevel: 'silent',
  });
}
