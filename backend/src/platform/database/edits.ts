import { Refusal } from '@ride-hailing/domain/refusal';
import { sql, type Column, type SQL } from 'drizzle-orm';

/** For the `set` of an upsert: a row's `version` counts its saves. */
export function nextVersion(version: Column): SQL {
  return sql`${version} + 1`;
}

/** Refuses, and so rolls back, a save that began from another version than the stored one. A missing row's is 0. */
export function checkVersion(saved: { version: number }, readVersion: number | undefined): void {
  if (readVersion !== undefined && saved.version !== readVersion + 1) throw new Refusal('EDITED_MEANWHILE');
}
