import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { syncPath } from '../platform/database/synced-files';

/** Writes a file that only its owner can read. It takes its name, from any earlier file, only once it is whole and synced. */
export async function saveFile(file: string, write: (output: Writable) => Promise<void>): Promise<void> {
  const draft = `${file}.${randomUUID()}.partial`;
  const discard = (): void => fs.rmSync(draft, { force: true });
  const output = fs.createWriteStream(draft, { flags: 'wx', mode: 0o600 });
  await once(output, 'open');
  process.once('exit', discard);
  try {
    await write(output);
    syncPath(draft);
    fs.renameSync(draft, file);
    syncPath(path.dirname(file));
  } finally {
    output.destroy();
    process.off('exit', discard);
    discard();
  }
}
