import { buildPage } from './page.mjs';
import { ROOT } from './root.mjs';
import { buildServer } from './server.mjs';
import { buildWebApp } from './web.mjs';

const COMMON_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'domain/src/**', 'scripts/build/**'];

/**
 * @param {string} name The page's folder.
 * @param {string} title
 * @param {string[]} entries
 * @param {string[]} [borrowed] What it bundles from other folders.
 * @returns {import('./stale.mjs').Target}
 */
function pageTarget(name, title, entries, borrowed = []) {
  return {
    name,
    title,
    root: ROOT,
    inputs: [...COMMON_INPUTS, `${name}/**`, ...borrowed],
    output: `${name}/dist`,
    buildInto: (folder) => buildPage(name, entries, folder),
  };
}

/** @type {import('./stale.mjs').Target[]} */
export const TARGETS = [
  {
    name: 'server',
    title: 'the server',
    root: ROOT,
    inputs: [...COMMON_INPUTS, 'backend/src/**'],
    output: 'backend/dist/server',
    buildInto: buildServer,
  },
  pageTarget(
    'share-page',
    'the shared-trip page',
    ['main.ts', 'trip-map.ts'],
    ['frontend/src/components/map/cars/*'],
  ),
  pageTarget('back-office', 'the back office', ['main.tsx']),
  {
    name: 'web',
    title: 'the web app (about a minute the first time)',
    root: ROOT,
    inputs: [...COMMON_INPUTS, 'frontend/*', 'frontend/{src,assets,plugins,public}/**'],
    output: 'frontend/dist/web',
    buildInto: buildWebApp,
  },
];
