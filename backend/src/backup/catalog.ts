import type { Executor } from '../platform/database/database';

// What the database itself says that it holds, so that no table can be forgotten. Names come quoted for use in SQL.

const OURS = 'current_schema()::regnamespace';

/** Each table's stored columns, with their types. */
export type Tables = Map<string, Map<string, string>>;

export async function tablesIn({ query }: Executor): Promise<Tables> {
  const columns = (await query({
    text: `select quote_ident(relname), quote_ident(attname), format_type(atttypid, atttypmod)
           from pg_class join pg_attribute on attrelid = pg_class.oid
           where relnamespace = ${OURS} and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
           order by relname, attnum`,
    rowMode: 'array',
  })) as [string, string, string][];
  const tables: Tables = new Map();
  for (const [table, column, type] of columns)
    tables.set(table, (tables.get(table) ?? new Map<string, string>()).set(column, type));
  return tables;
}

export async function sequencesIn({ query }: Executor): Promise<Record<string, string>> {
  const rows = await query({
    text: `select quote_ident(sequencename), last_value::text from pg_sequences
           where schemaname = current_schema() and last_value is not null`,
    rowMode: 'array',
  });
  return Object.fromEntries(rows as [string, string][]);
}

export interface ForeignKey {
  table: string;
  name: string;
  definition: string;
}

export function foreignKeysIn({ query }: Executor): Promise<ForeignKey[]> {
  return query({
    text: `select conrelid::regclass::text as "table", quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
           from pg_constraint where contype = 'f' and connamespace = ${OURS}`,
  }) as Promise<ForeignKey[]>;
}
