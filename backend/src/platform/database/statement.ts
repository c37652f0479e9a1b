import { Column, is, Param, Placeholder, sql, type Query, type SQL } from 'drizzle-orm';
import { PgCustomColumn } from 'drizzle-orm/pg-core';
import { ormOver, type Executor, type Orm } from './database';

interface Built {
  toSQL(): Query;
  _: { result: unknown };
}

export type Values = Record<string, unknown>;
type RowOf<Result> = Result extends (infer Row)[] ? Row : never;

const WIDE_ROW_COLUMNS = 20;
const builder = ormOver(() => Promise.reject(new Error('A statement is built without a connection.')));
let statementCount = 0;

/** A statement's named value. With a column, it is encoded as that column's values are. */
export function value(name: string, column?: Column): SQL {
  return sql`${sql.param(sql.placeholder(name), column)}`;
}

function encoderOf(param: unknown): (values: Values) => unknown {
  if (!is(param, Param) || !is(param.value, Placeholder)) return () => param;
  const { encoder, value: placeholder } = param;
  return (values) => {
    const given = values[placeholder.name];
    if (given === undefined) throw new Error(`No value for "${placeholder.name}".`);
    return given === null ? null : encoder.mapToDriverValue(given);
  };
}

type Fields = [name: string, field: unknown][];
interface Reading {
  text: string;
  decode(row: unknown[]): Values;
}

function byCells(text: string, fields: Fields): Reading {
  const columns = fields.map(([, field]) => (is(field, Column) ? field : undefined));
  return {
    text,
    decode(row) {
      const decoded: Values = {};
      for (let index = 0; index < fields.length; index++) {
        const [cell, column] = [row[index], columns[index]];
        decoded[fields[index]![0]] = cell === null || !column ? cell : column.mapFromDriverValue(cell);
      }
      return decoded;
    },
  };
}

/** Both drivers pay for each column on every call, even with no row, so a wide row comes as one JSON value. */
function asJson(text: string, fields: Fields): Reading {
  const custom = fields.filter((entry): entry is [string, Column] => is(entry[1], PgCustomColumn));
  return {
    text: `select to_json(wide) from (${text}) as wide(${fields.map(([name]) => `"${name}"`).join()})`,
    decode([json]) {
      const row = json as Values;
      for (const [name, column] of custom) row[name] &&= column.mapFromDriverValue(row[name]);
      return row;
    },
  };
}

function readingOf(query: object, text: string): Reading {
  const { config } = query as { config: { fields?: Values; returningFields?: Values } };
  const selected = Object.entries(config.fields ?? {});
  if (selected.length >= WIDE_ROW_COLUMNS) return asJson(text, selected);
  return byCells(text, Object.entries(config.fields ?? config.returningFields ?? {}));
}

/**
 * A query on a hot path: built once and planned once per connection, where `orm` does both on every call. Drizzle's own
 * `prepare` is tied to one connection, so it cannot run in a transaction. The selection must be flat.
 */
export function statement<Statement extends Built>(
  build: (orm: Orm) => Statement,
): (executor: Executor, values?: Values) => Promise<RowOf<Statement['_']['result']>[]> {
  const query = build(builder);
  const { sql: built, params } = query.toSQL();
  const name = `statement_${++statementCount}`;
  const encoders = params.map(encoderOf);
  const { text, decode } = readingOf(query, built);
  return (executor, values = {}) =>
    executor
      .query({ name, text, values: encoders.map((encode) => encode(values)), rowMode: 'array' })
      .then((rows) => (rows as unknown[][]).map(decode) as RowOf<Statement['_']['result']>[]);
}

/** `{column: value(column)}` for each key, for a statement's `values` or `set`. */
export function valuesFor<Columns extends Record<string, Column>>(
  columns: Columns,
  keys: readonly string[] = Object.keys(columns),
): Record<keyof Columns, SQL> {
  return Object.fromEntries(keys.map((key) => [key, value(key, columns[key])])) as Record<keyof Columns, SQL>;
}
