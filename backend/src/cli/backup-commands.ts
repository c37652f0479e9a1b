import fs from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { addressOf } from '@ride-hailing/domain/api/address';
import { BackupError } from '../backup/backup-error';
import { restoreBackup } from '../backup/restore-backup';
import { saveFile } from '../backup/save-file';
import { writeBackup, type Store } from '../backup/write-backup';
import { systemClock } from '../platform/clock';
import { SECRET_FILES } from '../platform/data-folder';
import { createDatabase } from '../platform/database/database';
import { embeddedFolderIn } from '../platform/database/embedded-folder';
import { createLog } from '../platform/log';
import { openDatabase } from './open-database';
import { dataFolder, environmentFor } from './read-settings';
import { runningServerAddress } from './server-address';

async function withStore<Result>(isDemo: boolean, work: (store: Store) => Promise<Result>): Promise<Result> {
  const [dataDir, databaseUrl] = [dataFolder(isDemo), environmentFor(isDemo).DATABASE_URL];
  const pool = await openDatabase({ dataDir, databaseUrl }, createLog('silent'));
  return work({ db: createDatabase(pool), dataDir, isDemo }).finally(pool.close);
}

/** A fault of the disk, the network or the database needs its cause and its outcome, and no stack. */
function explain(outcome: string): (error: Error) => never {
  return (error) => {
    const fault = (error.cause ?? error) as NodeJS.ErrnoException;
    if (error instanceof BackupError || (fault === error && !fault.code)) throw error;
    throw new BackupError(`${outcome}: ${fault.message || fault.code || String(fault)}`);
  };
}

async function askServer(url: string, isDemo: boolean, output: Writable): Promise<void> {
  const tokenFile = path.join(dataFolder(isDemo), SECRET_FILES.opsToken);
  const token =
    environmentFor(isDemo).OPS_TOKEN ??
    (fs.existsSync(tokenFile) ? fs.readFileSync(tokenFile, 'utf8').trim() : '');
  const reply = await fetch(url + addressOf('GET /ops/backup').path, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (reply.status === 401) throw new BackupError(`OPS_TOKEN: must be that of the server at ${url}.`);
  if (!reply.ok || !reply.body) {
    const { message } = (await reply.json()) as { message: string };
    throw new BackupError(`The server at ${url} made no backup. ${message}`);
  }
  await pipeline(reply.body, output);
}

/** `ride-hailing backup FILE`. PostgreSQL can be read beside any number of nodes; the embedded database only by its holder. */
export async function backupCommand(file: string, isDemo: boolean): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = environmentFor(isDemo);
  const url = DATABASE_URL ? undefined : runningServerAddress(DATA_DIR);
  if (!url && !DATABASE_URL && !fs.existsSync(embeddedFolderIn(DATA_DIR)))
    throw new BackupError(
      `There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  if (fs.statSync(file, { throwIfNoEntry: false })?.isFile() === false)
    throw new BackupError(`${file} is not a plain file. Give the name of the file to write.`);
  // An orderly exit removes the unfinished file.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  await saveFile(file, (output) =>
    url
      ? askServer(url, isDemo, output)
      : withStore(isDemo, (store) => writeBackup(store, systemClock, output)),
  ).catch(explain(`${file} was not written`));
  const sizeMb = (fs.statSync(file).size / 1e6).toFixed(2);
  console.log(`Saved ${file} (${sizeMb} MB). It holds personal data and secrets, so keep it private.`);
}

/** `ride-hailing restore FILE`. */
export async function restoreCommand(file: string, isDemo: boolean): Promise<void> {
  const url = runningServerAddress(environmentFor(isDemo).DATA_DIR);
  if (url) throw new BackupError(`A server is running on this DATA_DIR, at ${url}. Restore into a new one.`);
  const { createdAt, release } = await withStore(isDemo, (store) => restoreBackup(store, file)).catch(
    explain('Nothing was restored'),
  );
  console.log(`Restored the backup of ${createdAt}, made by release ${release}.`);
}
