import type { Writable } from 'node:stream';
import { isoTime, type Clock } from '../platform/clock';
import type { Database, Transaction } from '../platform/database/database';
import { schemaVersion } from '../platform/database/migrate';
import { VERSION } from '../platform/version';
import { textEntry, writeArchive, type AddEntry } from './archive';
import { BackupError } from './backup-error';
import { sequencesIn, tablesIn, type Tables } from './catalog';
import { addDataFiles } from './data-files';
import { FORMAT, MANIFEST_ENTRY, type Manifest } from './manifest';

const ROWS_PER_ENTRY = 500;
/** A row with a photo can take 2 MB as text. */
const BINARY_ROWS_PER_ENTRY = 2;

/** A service's stored data: its database and its data folder. */
export interface Store {
  db: Database;
  dataDir: string;
  isDemo: boolean;
}

interface Snapshot extends Pick<Manifest, 'schemaVersion' | 'sequences'> {
  tables: Tables;
}

/**
 * Opens a cursor named after each table. At the commit the database copies their rows to temporary files, so reading
 * them later holds up nobody. Each row comes as PostgreSQL's own text for it, which every version reads back exactly.
 */
async function openCursors(tx: Transaction): Promise<Snapshot> {
  await tx.query({ text: 'set transaction isolation level repeatable read' });
  const version = await schemaVersion(tx);
  if (version === 0) throw new BackupError('The database is empty, so there is nothing to back up.');
  const tables = await tablesIn(tx);
  for (const [table, columns] of tables) {
    const row = `row(${[...columns.keys()].join()})`;
    await tx.query({
      text: `declare ${table} no scroll cursor with hold for select ${row} from ${table}`,
    });
  }
  return { schemaVersion: version, tables, sequences: await sequencesIn(tx) };
}

async function addRows(db: Database, table: string, types: string[], add: AddEntry): Promise<void> {
  const count = types.includes('bytea') ? BINARY_ROWS_PER_ENTRY : ROWS_PER_ENTRY;
  for (let batch = 1, isLast = false; !isLast; batch++) {
    const rows = await db.query({ text: `fetch ${count} from ${table}`, rowMode: 'array' });
    if (rows.length > 0) await add(textEntry(`tables/${table}/${batch}.json`, JSON.stringify(rows.flat())));
    isLast = rows.length < count;
  }
}

/** Streams all stored data, with the database as it was at one instant. Run one at a time on a database. */
export function writeBackup({ db, dataDir, isDemo }: Store, clock: Clock, output: Writable): Promise<void> {
  return writeArchive(output, async (add) => {
    await db.inOneSession(async (session) => {
      const createdAt = isoTime(clock.now());
      const { tables, ...snapshot } = await session.transaction(openCursors);
      try {
        const manifest: Manifest = {
          format: FORMAT,
          release: VERSION,
          createdAt,
          isDemo,
          ...snapshot,
          tables: Object.fromEntries([...tables].map(([table, columns]) => [table, [...columns.keys()]])),
        };
        await add(textEntry(MANIFEST_ENTRY, JSON.stringify(manifest, null, 2)));
        for (const [table, columns] of tables) await addRows(session, table, [...columns.values()], add);
      } finally {
        await session.query({ text: 'close all' });
      }
    });
    await addDataFiles(dataDir, add);
  });
}
