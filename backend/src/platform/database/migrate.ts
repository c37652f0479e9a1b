import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/pg-proxy/migrator';
import { packagePath } from '../paths';
import { StartError } from '../start-error';
import type { Database } from './database';

const MIGRATION_LOCK = 1;

export function migrateDatabase(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.query({ text: `select pg_advisory_xact_lock(${MIGRATION_LOCK})` });
    const apply = async (queries: string[]): Promise<void> => {
      for (const text of queries) await tx.query({ text });
    };
    const config = { migrationsFolder: packagePath('backend/migrations') };
    await migrate(tx.orm, apply, config);
    const applied = await tx.query({ text: 'select id from drizzle.__drizzle_migrations' });
    if (applied.length > readMigrationFiles(config).length) {
      throw new StartError('This data was written by a newer release. Upgrade ride-hailing to open it.');
    }
  });
}
