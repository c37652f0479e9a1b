import { existsSync } from 'node:fs';
import path from 'node:path';
import { packagePath } from '../platform/paths';
import type { CommandLine } from '../platform/settings';

function quoted(text: string): string {
  return /^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", "'\\''")}'`;
}

/** How to run the command again on the same data, from a shell that has none of this one's settings. */
export function commandLine(isDemo: boolean): CommandLine {
  const { DATA_DIR } = process.env;
  const isCheckout = existsSync(packagePath('scripts/cli.mjs'));
  const program = isCheckout ? 'npm run -s cli --' : 'ride-hailing';
  return { program: DATA_DIR ? `DATA_DIR=${quoted(path.resolve(DATA_DIR))} ${program}` : program, isDemo };
}
