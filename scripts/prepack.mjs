// Builds what the package ships. An install from a git URL runs `prepare` and not `prepack`, but so does every
// `npm ci` in a checkout, which must stay quick: `--only-from-git` builds only when npm is installing for another folder.
import { realpathSync } from 'node:fs';
import { ROOT } from './build/root.mjs';
import { buildStale, installIfStale } from './install.mjs';

const isOwnProject = realpathSync(process.env.npm_config_local_prefix ?? ROOT) === realpathSync(ROOT);

if (!(isOwnProject && process.argv.includes('--only-from-git'))) {
  installIfStale();
  buildStale();
}
