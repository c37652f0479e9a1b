// Builds whatever is stale: `node scripts/build.mjs [target...]`.
import { buildIfStale } from './build/stale.mjs';
import { TARGETS } from './build/targets.mjs';

const requested = process.argv.slice(2);
const names = TARGETS.map((target) => target.name);
const unknown = requested.find((name) => !names.includes(name));
if (unknown !== undefined) {
  console.error(`Unknown target "${unknown}". The targets are: ${names.join(', ')}.`);
  process.exit(2);
}

for (const target of TARGETS.filter(({ name }) => requested.length === 0 || requested.includes(name))) {
  try {
    await buildIfStale(target, () => console.log(`Building ${target.title}…`));
  } catch (error) {
    console.error(`Could not build ${target.title}.\n${error instanceof Error ? error.message : error}`);
    process.exit(1);
  }
}
