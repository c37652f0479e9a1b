import { parseArgs } from 'node:util';
import { ImportError } from '../areas/import/import-error';
import { StartError } from '../platform/start-error';
import { VERSION } from '../platform/version';
import { dataFolder } from './read-settings';

const MAX_SIMULATED_DRIVERS = 50;
const USAGE = `Usage: ride-hailing COMMAND

  demo [--memory] [--drivers N]   Try it on this machine, with simulated drivers
  serve                           Run the real service; needs SMS_WEBHOOK_URL
  import CITY FILE [--demo]       Load a city's .osm.pbf extract or .csv of places
  --help, --version

Settings are environment variables, listed in docs/settings.md.`;

async function main(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: flag,
      version: flag,
      memory: flag,
      demo: flag,
      drivers: { type: 'string', default: '3' },
    },
  });
  const [command, cityId, file] = positionals;
  if (values.help || values.version) return console.log(values.help ? USAGE : VERSION);
  if (command === 'serve') return (await import('./serve-command')).serveCommand();
  if (command === 'import' && cityId && file) {
    return (await import('./import-command')).importCommand(dataFolder(values.demo), cityId, file);
  }
  if (command !== 'demo') throw new StartError(USAGE);
  const drivers = Number(values.drivers);
  if (!/^\d+$/.test(values.drivers) || drivers > MAX_SIMULATED_DRIVERS) {
    throw new StartError(`--drivers: must be a whole number up to ${MAX_SIMULATED_DRIVERS}`);
  }
  return (await import('./demo-command')).demoCommand({ memory: values.memory, drivers });
}

main().catch((error: Error & { code?: string }) => {
  const isExplained =
    error instanceof StartError || error instanceof ImportError || error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(isExplained ? error.message : error);
  process.exit(1);
});
