import { CURRENCIES, RIDE_STATUSES } from '@ride-hailing/domain/vocabulary';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { enums, nullable, number, string, type, type Struct } from 'superstruct';

/**
 * Saved with every store and with the query cache. Release 1.0.0 saved version 0. A release that changes a saved shape
 * raises it and gives that shape a `Migration`.
 */
export const SAVED_VERSION = 1;

/** A superstruct schema. The API's own are zod's, which would add 100 kB to the first screen. */
export interface Schema<Value> {
  is: (value: unknown) => value is Value;
}

/** Takes what an earlier version saved, unchecked. What it returns is checked. */
export type Migration = (saved: never, version: number) => unknown;

/** Undefined for what its migration cannot read. */
export function migrated(saved: unknown, version: number, migration?: Migration): unknown {
  try {
    return migration && version < SAVED_VERSION ? migration(saved as never, version) : saved;
  } catch {
    return undefined;
  }
}

type ObjectSchema = Parameters<typeof type>[0];

/** For a reply that was saved as the server sent it: these fields tell it from anything else. */
export function replyWith<Reply>(fields: Partial<Record<keyof Reply, ObjectSchema[string]>>): Struct<Reply> {
  return type(fields as ObjectSchema) as unknown as Struct<Reply>;
}

export const POINT = { lat: number(), lng: number() };
export const PLACE = { ...POINT, label: string() };

export const SAVED_RIDE = replyWith<Ride>({
  id: string(),
  version: number(),
  riderId: nullable(string()),
  driverId: nullable(string()),
  status: enums(RIDE_STATUSES),
  pickup: type(PLACE),
  destination: type(PLACE),
  currency: enums(CURRENCIES),
  rates: type({ minimumFare: number() }),
  createdAt: string(),
});
