// Installs the last commit as an operator would, from `npm pack`'s file and from a git URL, and tries each install.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { packagePath } from '../backend/src/platform/paths';
import { tryInstalled } from './checks/try-installed';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'ride-hailing-install-'));
const clone = path.join(scratch, 'clone');
// What `npm run` adds would tell the inner npm that it is still in the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_config_local_prefix|npm_package_|INIT_CWD)/.test(name),
  ),
);

function run(cwd: string, program: string, ...given: string[]): string {
  return execFileSync(program, given, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

async function timed<Result>(step: string, work: () => Result | Promise<Result>): Promise<Result> {
  const startedAt = performance.now();
  const result = await work();
  console.log(`${step}: ${Math.round((performance.now() - startedAt) / 1000)} s`);
  return result;
}

function filesIn(folder: string): string[] {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function megabytes(files: string[]): string {
  return `${(files.reduce((sum, file) => sum + fs.statSync(file).size, 0) / 1e6).toFixed(1)} MB`;
}

async function check(name: string, source: string, ...options: string[]): Promise<void> {
  const folder = fs.mkdtempSync(path.join(scratch, 'operator-'));
  await timed(`Install from ${name}`, () =>
    run(folder, 'npm', 'install', '--loglevel=error', ...options, source),
  );
  const own = filesIn(path.join(folder, 'node_modules/ride-hailing'));
  console.log(
    `  ${own.length} files of ${megabytes(own)}, and ${megabytes(filesIn(folder))} with its libraries`,
  );
  assert.deepEqual(
    own.filter((file) => /\.(tsx?|map)$/.test(file)),
    [],
    'The package holds source files.',
  );
  await timed('  demo, serve, backup and restore work', () => tryInstalled(folder));
  fs.rmSync(folder, { recursive: true });
}

try {
  run(scratch, 'git', 'clone', '--quiet', packagePath('.'), clone);
  const packed = path.join(
    clone,
    (await timed('npm pack in a fresh clone', () => run(clone, 'npm', 'pack', '--silent'))).trim(),
  );
  console.log(`  ${path.basename(packed)} is ${megabytes([packed])}`);
  await check('that file', packed);
  await check('that file without the router', packed, '--omit=optional');
  await check('a git URL', `git+${pathToFileURL(clone).href}`);
} finally {
  fs.rmSync(scratch, { recursive: true });
}
