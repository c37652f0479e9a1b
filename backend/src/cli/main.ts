import { parseArgs } from 'node:util';
import { ImportError } from '../areas/import/import-error';
import { BackupError } from '../backup/backup-error';
import { packagePath } from '../platform/paths';
import { StartError } from '../platform/start-error';
import { VERSION } from '../platform/version';
import { dataFolder } from './read-settings';

const MAX_SIMULATED_DRIVERS = 50;
const USAGE = `Usage: ride-hailing COMMAND

  demo [--memory] [--drivers N]   Try it on this machine, with simulated drivers
       [--host ADDRESS]           Open the demo to a network, for a phone to reach it
       [--card-page]              Type cards on the test bank's page, not in the app
  serve                           Run the real service; needs SMS_WEBHOOK_URL
  import CITY FILE [--demo]       Load a city's .osm.pbf extract or list of places; FILE may be a URL
       [--as NAME]                Name the list, so that it replaces only the list of that name
         [--trips]                The .csv holds past trips, for the city's quotes to learn from
  backup FILE [--demo]            Save all stored data, also beside a running server
  restore FILE [--demo]           Load a backup into a new DATA_DIR or an empty DATABASE_URL
  --help, --version

Settings are environment variables, listed in ${packagePath('docs/settings.md')}`;

interface Options {
  memory?: boolean;
  'card-page'?: boolean;
  demo?: boolean;
  drivers?: string;
  host?: string;
  as?: string;
  trips?: boolean;
}

interface Command {
  operandCount: number;
  options: (keyof Options)[];
  run(options: Options, ...operands: string[]): Promise<void>;
}

function driverCount(given = '3'): number {
  if (!/^\d+$/.test(given) || Number(given) > MAX_SIMULATED_DRIVERS)
    throw new StartError(`--drivers: must be a whole number up to ${MAX_SIMULATED_DRIVERS}`);
  return Number(given);
}

// Each command loads only the code that it needs.
const COMMANDS: Record<string, Command> = {
  demo: {
    operandCount: 0,
    options: ['memory', 'drivers', 'host', 'card-page'],
    run: async ({ memory = false, drivers, host, 'card-page': cardPage = false }) =>
      (await import('./demo-command')).demoCommand({ memory, drivers: driverCount(drivers), host, cardPage }),
  },
  serve: { operandCount: 0, options: [], run: async () => (await import('./serve-command')).serveCommand() },
  import: {
    operandCount: 2,
    options: ['demo', 'as', 'trips'],
    run: async ({ demo = false, as: listName, trips: hasTrips }, cityId, file) =>
      (await import('./import-command')).importCommand({
        dataDir: dataFolder(demo),
        cityId,
        file,
        listName,
        hasTrips,
      }),
  },
  backup: {
    operandCount: 1,
    options: ['demo'],
    run: async ({ demo = false }, file) => (await import('./backup-commands')).backupCommand(file, demo),
  },
  restore: {
    operandCount: 1,
    options: ['demo'],
    run: async ({ demo = false }, file) => (await import('./backup-commands')).restoreCommand(file, demo),
  },
};

async function main(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { ...flag, short: 'h' },
      version: { ...flag, short: 'v' },
      memory: flag,
      'card-page': flag,
      demo: flag,
      trips: flag,
      drivers: { type: 'string' },
      host: { type: 'string' },
      as: { type: 'string' },
    },
  });
  if (values.help || values.version) return console.log(values.help ? USAGE : VERSION);
  const [name = '', ...operands] = positionals;
  const command = COMMANDS[name];
  if (command?.operandCount !== operands.length) throw new StartError(USAGE);
  // `serve --memory` must not look as if it kept nothing.
  const stray = Object.keys(values).find((option) => !command.options.includes(option as keyof Options));
  if (stray) throw new StartError(`${name} takes no --${stray}.\n\n${USAGE}`);
  await command.run(values, ...operands);
}

main().catch((error: Error & { code?: string }) => {
  const isExplained =
    [StartError, ImportError, BackupError].some((kind) => error instanceof kind) ||
    error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(isExplained ? error.message : error);
  process.exit(1);
});
