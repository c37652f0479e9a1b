// Runs every check and test, and goes on after a failure so that one run shows them all.
import { spawnSync } from 'node:child_process';
import { installIfStale } from './install.mjs';

installIfStale();
const { startPostgres } = await import('./checks/postgres.mjs');
const { startRedis } = await import('./checks/redis.mjs');
const { installedChromium } = await import('../e2e/support/chromium.mjs');

const ON_POSTGRES =
  'accounts backup dispatch erasure operations retention rides sharing stored-data tracking';
const ON_TWO_NODES = 'platform/redis dispatch/races';

const outcomes = { passed: [], failed: [], skipped: [] };

function check(name, command, env = {}) {
  console.log(`\n== ${name}`);
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...offline, ...env },
  });
  outcomes[status === 0 ? 'passed' : 'failed'].push(name);
}

check('Formatting', 'prettier --check .');
check('Lint', 'eslint .');
check('Types', 'tsc -p . && tsc -p frontend && tsc -p share-page && tsc -p back-office');
check('Build', 'node scripts/build.mjs');
check('Rules and API on the embedded database', 'vitest run');

const [postgres, redis] = [await startPostgres(), await startRedis()];
const TEST_DATABASE_URL = postgres?.url;
const leftOut = outcomes[process.env.CI ? 'failed' : 'skipped'];
if (postgres) check('API on PostgreSQL', `vitest run ${ON_POSTGRES}`, { TEST_DATABASE_URL });
else leftOut.push('API on PostgreSQL, which is not installed');
if (postgres && redis)
  check('Two nodes', `vitest run ${ON_TWO_NODES}`, { TEST_DATABASE_URL, TEST_REDIS_URL: redis.url });
else leftOut.push('Two nodes, which need PostgreSQL and Redis');
postgres?.stop();
await redis?.stop();

check('App under the iOS and Android presets', 'npm test -w frontend');
check('Phone bundles', 'cd frontend && expo export -p ios -p android --no-bytecode --output-dir dist/phones');
if (!installedChromium()) check('Getting a browser', 'playwright install chromium');
check('App in the browser', 'playwright test');

console.log();
for (const name of outcomes.skipped) console.log(`Left out: ${name}`);
for (const name of outcomes.failed) console.log(`Failed: ${name}`);
console.log(`Suites: ${outcomes.passed.length} passed, ${outcomes.failed.length} failed`);
process.exit(outcomes.failed.length === 0 ? 0 : 1);
