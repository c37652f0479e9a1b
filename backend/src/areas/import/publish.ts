import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { syncPath, syncTree } from '../../platform/database/synced-files';
import { datasetKey, importsIn, type Dataset } from '../city-data-folder';

const DRAFT_NAME = /^draft-(\d+)-/;
/** The one in force, and the one before, which a running server may still be reading. */
const IMPORTS_KEPT = 2;
const GONE = { recursive: true, force: true };

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

async function removeAbandonedDrafts(root: string): Promise<void> {
  for (const name of await readdir(root)) {
    const pid = DRAFT_NAME.exec(name)?.[1];
    if (pid !== undefined && !isRunning(Number(pid))) await rm(join(root, name), GONE);
  }
}

/** Lets `fill` write a new import, then puts it in force with one rename. Returns whether it replaced another. */
export async function publish(
  root: string,
  dataset: Dataset,
  fill: (folder: string) => Promise<void>,
): Promise<boolean> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  await removeAbandonedDrafts(root);
  const prefix = join(root, `draft-${process.pid}-`);
  const draft = await mkdtemp(prefix);
  try {
    await fill(draft);
    syncTree(draft);
    const earlier = importsIn(root).filter((other) => datasetKey(other) === datasetKey(dataset));
    const number = (earlier[0]?.number ?? 0) + 1;
    await rename(draft, join(root, [datasetKey(dataset), number, draft.slice(prefix.length)].join('.')));
    syncPath(root);
    for (const { folder } of earlier.slice(IMPORTS_KEPT - 1)) await rm(folder, GONE);
    return earlier.length > 0;
  } finally {
    await rm(draft, GONE);
  }
}
