import type { Transaction } from '../platform/database/database';
import { BackupError } from './backup-error';
import { foreignKeysIn, tablesIn } from './catalog';
import type { Manifest } from './manifest';

export interface RowLoader {
  /** `rows` is a JSON array of rows, as in a backup. */
  add(table: string, rows: string): Promise<void>;
  finish(): Promise<void>;
}

/** Only names that the database itself gave are written into the statement. */
function insertInto(table: string, columns: string[], types: Map<string, string> | undefined): string {
  if (!types || !columns.every((column) => types.has(column)))
    throw new BackupError(
      `The backup's table ${JSON.stringify(table)} is not one that this release has had.`,
    );
  const values = columns.map((column, index) => `(cells ->> ${index})::${types.get(column)}`);
  return `insert into ${table} (${columns.join()}) overriding system value
          select ${values.join()} from jsonb_array_elements($1::text::jsonb) as cells`;
}

/** Makes way for a backup's rows in any order. Triggers are off meanwhile, and foreign keys are checked at `finish`. */
export async function startLoading(tx: Transaction, manifest: Manifest): Promise<RowLoader> {
  const run = (text: string, ...values: string[]): Promise<unknown> => tx.query({ text, values });
  const [tables, foreignKeys] = [await tablesIn(tx), await foreignKeysIn(tx)];
  const inserts = new Map(
    Object.entries(manifest.tables).map(([table, columns]) => [
      table,
      insertInto(table, columns, tables.get(table)),
    ]),
  );
  for (const { table, name } of foreignKeys) await run(`alter table ${table} drop constraint ${name}`);
  for (const table of inserts.keys()) {
    await run(`alter table ${table} disable trigger user`);
    // The backup has its own copy of any row that a migration adds.
    await run(`delete from ${table}`);
  }

  return {
    async add(table, rows) {
      const insert = inserts.get(table);
      if (!insert)
        throw new BackupError(`The backup has rows of an unlisted table, ${JSON.stringify(table)}.`);
      await run(insert, rows);
    },
    async finish() {
      for (const table of inserts.keys()) await run(`alter table ${table} enable trigger user`);
      for (const { table, name, definition } of foreignKeys)
        await run(`alter table ${table} add constraint ${name} ${definition}`);
      for (const [sequence, last] of Object.entries(manifest.sequences))
        await run('select setval($1::text::regclass, $2::text::bigint)', sequence, last);
      await run('analyze');
    },
  };
}
