import { build } from 'esbuild';
import { ROOT } from './root.mjs';

/**
 * Only our own code is bundled: libraries stay in node_modules, where their native and WebAssembly files are.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildServer(folder) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/src/cli/main.ts', 'backend/src/cli/threads/*-thread.ts'],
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
