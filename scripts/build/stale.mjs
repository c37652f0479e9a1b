import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';

/**
 * @typedef {object} Target
 * @property {string} name What the command line calls it.
 * @property {string} title What a person is told is being built.
 * @property {string} root The folder that the paths below start from.
 * @property {string[]} inputs Globs of every file that the output depends on.
 * @property {string} output
 * @property {(folder: string) => Promise<void>} buildInto Fills an empty folder.
 */

const STAMP = '.inputs-hash';
const NEVER_INPUTS = ['**/node_modules/**', '**/dist/**', '**/.cache/**', '**/*.test.{ts,tsx}'];

/**
 * Hashes contents, since a checkout or a copy changes modification times and nothing else.
 * @param {Target} target
 * @returns {Promise<string>}
 */
async function hashInputs({ root, inputs }) {
  const hash = createHash('sha256');
  for (const file of (await glob(inputs, { cwd: root, ignore: NEVER_INPUTS })).sort()) {
    const content = await readFile(path.join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/**
 * Builds aside and renames the result into place, so a failed or interrupted build leaves the last good output.
 * @param {Target} target
 * @param {() => void} onStale Called before a build starts.
 * @returns {Promise<void>}
 */
export async function buildIfStale(target, onStale) {
  const output = path.join(target.root, target.output);
  const stamp = path.join(output, STAMP);
  const inputsHash = await hashInputs(target);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputsHash) return;

  onStale();
  const scratch = path.join(path.dirname(output), '.cache', `${target.name}-${process.pid}`);
  const fresh = path.join(scratch, 'fresh');
  try {
    await mkdir(fresh, { recursive: true });
    await target.buildInto(fresh);
    await writeFile(path.join(fresh, STAMP), inputsHash);
    if (existsSync(output)) await rename(output, path.join(scratch, 'replaced'));
    await rename(fresh, output);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
