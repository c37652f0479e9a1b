import { migrate } from 'drizzle-orm/pg-proxy/migrator';
import { packagePath } from '../paths';
import type { Database } from './database';

const MIGRATION_LOCK = 1;

export function migrateDatabase(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.query({ text: `select pg_advisory_xact_lock(${MIGRATION_LOCK})` });
    const apply = async (queries: string[]): Promise<void> => {
      for (const text of queries) await tx.query({ text });
    };
    await migrate(tx.orm, apply, { migrationsFolder: packagePath('backend/migrations') });
  });
}
