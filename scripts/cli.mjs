// The `ride-hailing` command in a checkout: installs and builds what is stale, then runs in this process.
import { buildStale, installIfStale } from './install.mjs';

installIfStale();
const servesPages = ['demo', 'serve'].includes(process.argv[2]);
buildStale(...(servesPages ? [] : ['server']));
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/ride-hailing.mjs');
