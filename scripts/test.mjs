// Runs every check and test, and goes on after a failure so that one run shows them all.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { installIfStale } from './install.mjs';

installIfStale();
const { startPostgres } = await import('./checks/postgres.mjs');
const { startRedis } = await import('./checks/redis.mjs');
const { installedChromium } = await import('../e2e/support/chromium.mjs');

const ON_POSTGRES =
  'accounts backup dispatch erasure operations pricing/tariffs retention rides sharing stored-data tracking';
const ON_TWO_NODES = 'platform/redis dispatch/races';
const PHONE_EXPORT = '-p ios -p android --no-bytecode --no-minify --output-dir dist/phones';

const outcomes = { passed: [], failed: [], skipped: [] };

async function check(name, command, env = {}) {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...offline, ...env },
  });
  console.log(`[${name}] ${command}`);
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', (line) => console.log(`[${name}] ${line}`));
  const [status] = await once(child, 'close');
  outcomes[status === 0 ? 'passed' : 'failed'].push(name);
}

async function checkServer(built) {
  await check('Formatting', 'prettier --check .');
  await check('Lint', 'eslint .');
  await check('Types', 'tsc -p . && tsc -p frontend && tsc -p share-page && tsc -p back-office');
  await built;
  await check('Rules and API', 'vitest run');

  const [postgres, redis] = [await startPostgres(), await startRedis()];
  const TEST_DATABASE_URL = postgres?.url;
  const leftOut = outcomes[process.env.CI ? 'failed' : 'skipped'];
  if (postgres) await check('PostgreSQL', `vitest run ${ON_POSTGRES}`, { TEST_DATABASE_URL });
  else leftOut.push('PostgreSQL, which is not installed');
  if (postgres && redis)
    await check('Two nodes', `vitest run ${ON_TWO_NODES}`, { TEST_DATABASE_URL, TEST_REDIS_URL: redis.url });
  else leftOut.push('Two nodes, which need PostgreSQL and Redis');
  postgres?.stop();
  await redis?.stop();
}

async function checkApp(built) {
  await built;
  await check('iOS and Android', 'npm test -w frontend');
  await check('Phone bundles', `cd frontend && expo export ${PHONE_EXPORT}`);
  if (!installedChromium()) await check('Getting a browser', 'playwright install chromium');
  await check('Browser', 'playwright test');
}

// Side by side, since each tool leaves a core idle for much of its run.
const built = check('Build', 'node scripts/build.mjs');
await Promise.all([checkServer(built), checkApp(built)]);

console.log();
for (const name of outcomes.skipped) console.log(`Left out: ${name}`);
for (const name of outcomes.failed) console.log(`Failed: ${name}`);
console.log(`Suites: ${outcomes.passed.length} passed, ${outcomes.failed.length} failed`);
process.exit(outcomes.failed.length === 0 ? 0 : 1);
