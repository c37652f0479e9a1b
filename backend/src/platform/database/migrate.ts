import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { packagePath } from '../paths';
import { StartError } from '../start-error';
import type { Database, Executor, Transaction } from './database';

export type Migration = Pick<MigrationMeta, 'sql' | 'hash' | 'folderMillis'>;

const MIGRATION_LOCK = 1;
/** The table that drizzle-kit reads too. */
const JOURNAL = 'drizzle.__drizzle_migrations';

export function releaseMigrations(): Migration[] {
  return readMigrationFiles({ migrationsFolder: packagePath('backend/migrations') });
}

/** The version of the stored data: how many migrations it has had, or 0 for an empty database. */
export async function schemaVersion({ query }: Executor): Promise<number> {
  const journals = await query({ text: `select 1 where to_regclass('${JOURNAL}') is not null` });
  return journals.length === 0 ? 0 : (await query({ text: `select id from ${JOURNAL}` })).length;
}

/** Keeps every other node from changing the schema until the transaction ends. */
export async function lockSchema(tx: Transaction): Promise<void> {
  await tx.query({ text: `select pg_advisory_xact_lock(${MIGRATION_LOCK})` });
}

/** Applies those of `migrations` that the database lacks. Call `lockSchema` first. */
export async function applyMigrations(tx: Transaction, migrations: Migration[]): Promise<void> {
  const version = await schemaVersion(tx);
  if (version > migrations.length)
    throw new StartError('This data was written by a newer release. Upgrade ride-hailing to open it.');
  if (version === 0) {
    await tx.query({ text: 'create schema if not exists drizzle' });
    await tx.query({
      text: `create table if not exists ${JOURNAL} (id serial primary key, hash text not null, created_at numeric)`,
    });
  }
  for (const { sql, hash, folderMillis } of migrations.slice(version)) {
    for (const text of sql) await tx.query({ text });
    await tx.query({
      text: `insert into ${JOURNAL} (hash, created_at) values ($1, $2)`,
      values: [hash, folderMillis],
    });
  }
}

export function migrateDatabase(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    await lockSchema(tx);
    await applyMigrations(tx, releaseMigrations());
  });
}
