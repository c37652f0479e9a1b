import { sql, type SQL } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

/** A `timestamptz`, read and written as ms since the epoch like every time inside the server. */
export const instant = customType<{ data: number; driverData: string | Date }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (value) => new Date(value).getTime(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Money in minor units. */
export function minor(): ReturnType<typeof bigint<'number'>> {
  return bigint({ mode: 'number' });
}

/** For a check or a partial index, which take no parameters. */
export function isAmong(expression: string, values: readonly string[]): SQL {
  return sql.raw(`${expression} in (${values.map((value) => `'${value}'`).join(', ')})`);
}
