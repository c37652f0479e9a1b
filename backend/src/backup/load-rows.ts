import type { Transaction } from '../platform/database/database';
import { BackupError } from './backup-error';
import { foreignKeysIn, tablesIn, type Tables } from './catalog';
import type { Manifest } from './manifest';

export interface RowLoader {
  /** `rows` is a JSON array of rows, as in a backup. */
  add(table: string, rows: string): Promise<void>;
  finish(): Promise<void>;
}

/** Returns the statement that inserts a batch. Only names that the database itself gave are written into SQL. */
async function prepareInsert(
  tx: Transaction,
  tables: Tables,
  table: string,
  columns: string[],
): Promise<string> {
  const types = tables.get(table);
  if (!types || !columns.every((column) => types.has(column)))
    throw new BackupError(
      `The backup's table ${JSON.stringify(table)} is not one that this release has had.`,
    );
  // An empty table's row type reads the backup's rows, whose columns may be in another order.
  const rowType = `backup_row_${[...tables.keys()].indexOf(table)}`;
  const fields = columns.map((column) => `${column} ${types.get(column)}`);
  await tx.query({ text: `create temporary table ${rowType} (${fields.join()}) on commit drop` });
  return `insert into ${table} (${columns.join()}) overriding system value
          select * from unnest(array(select json_array_elements_text($1::text::json)::${rowType}))`;
}

/** Makes way for a backup's rows in any order. Triggers are off meanwhile, and foreign keys are checked at `finish`. */
export async function startLoading(tx: Transaction, manifest: Manifest): Promise<RowLoader> {
  const run = (text: string, ...values: string[]): Promise<unknown> => tx.query({ text, values });
  const [tables, foreignKeys] = [await tablesIn(tx), await foreignKeysIn(tx)];
  const inserts = new Map<string, string>();
  for (const [table, columns] of Object.entries(manifest.tables))
    inserts.set(table, await prepareInsert(tx, tables, table, columns));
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
