// The `ride-hailing` command in a checkout: installs and builds what is stale, then runs in this process.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { installIfStale } from './install.mjs';

installIfStale();
const servesPages = ['demo', 'serve'].includes(process.argv[2]);
// Progress goes to stderr, so that stdout is the command's own.
execFileSync(
  process.execPath,
  [path.join(import.meta.dirname, 'build.mjs'), ...(servesPages ? [] : ['server'])],
  { stdio: ['ignore', 2, 2] },
);
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/ride-hailing.mjs');
