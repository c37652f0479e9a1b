import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { applyMigrations, lockSchema, releaseMigrations, type Migration } from '../platform/database/migrate';
import { readArchive, textOf } from './archive';
import { BackupError } from './backup-error';
import { tablesIn } from './catalog';
import { checkBackup } from './check-backup';
import { moveDataFilesIn, unpackDataFile } from './data-files';
import { startLoading } from './load-rows';
import { MANIFEST_ENTRY, type Manifest } from './manifest';
import type { Store } from './write-backup';

const ROWS_ENTRY = /^tables\/(.+)\/\d+\.json$/;
const GONE = { recursive: true, force: true };

/**
 * Fills an empty store from a backup, in one transaction. The rows go into the schema of the release that wrote them,
 * and the later migrations then run on them as they would at an upgrade.
 */
export async function restoreBackup(
  { db, dataDir, isDemo }: Store,
  file: string,
  migrations: Migration[] = releaseMigrations(),
): Promise<Manifest> {
  const manifest = await checkBackup(file, migrations.length);
  if (manifest.isDemo !== isDemo) {
    throw new BackupError(
      manifest.isDemo
        ? `${file} holds demo data, which never goes into the real service. Add --demo to restore it into the demo.`
        : `${file} holds real data, which never goes into the demo. Leave out --demo.`,
    );
  }

  await db.transaction(async (tx) => {
    await tx.query({ text: 'set local idle_in_transaction_session_timeout = 0' });
    await lockSchema(tx);
    if ((await tablesIn(tx)).size > 0)
      throw new BackupError(
        'The database already holds data. Restore into a new DATA_DIR, or an empty DATABASE_URL.',
      );
    await applyMigrations(tx, migrations.slice(0, manifest.schemaVersion));

    const draft = path.join(dataDir, 'restore.new');
    await rm(draft, GONE);
    await mkdir(draft, { mode: 0o700 });
    try {
      const rows = await startLoading(tx, manifest);
      for await (const entry of readArchive(file)) {
        const table = ROWS_ENTRY.exec(entry.name)?.[1];
        if (table) await rows.add(table, await textOf(entry));
        else if (entry.name !== MANIFEST_ENTRY) await unpackDataFile(draft, entry);
      }
      await rows.finish();
      await applyMigrations(tx, migrations);
      // Before the commit: cut off between the two, the restore can simply be run again.
      await moveDataFilesIn(draft, dataDir);
    } finally {
      await rm(draft, GONE);
    }
  });
  return manifest;
}
