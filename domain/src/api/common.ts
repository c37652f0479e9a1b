import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../text-limits';
import { CURRENCIES, SERVICE_KINDS } from '../vocabulary';

// Control characters and halves of surrogate pairs cannot be stored; tabs and line breaks can.
const STORABLE = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;

/** Text that a person typed, trimmed. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine((value) => STORABLE.test(value), 'contains control characters');
}

export const MAX_AMOUNT = 100_000_000;

export const Id = z.guid();
/** Any short text: an id of the wrong shape names nothing, so it is a 404 like any other unknown id. */
export const IdParams = z.object({ id: text(100) });
export const CityId = z
  .string()
  .regex(/^[a-z][a-z0-9-]{0,39}$/, 'must be lower-case letters, digits and hyphens');
export const CountryCode = z.string().regex(/^[A-Z]{2}$/, 'must be a two-letter ISO country code');
export const Instant = z.iso.datetime({ offset: true });
export const Currency = z.enum(CURRENCIES);
export const ServiceKind = z.enum(SERVICE_KINDS);
/** Money that a caller sends, in major units. */
export const Amount = z.number().min(0).max(MAX_AMOUNT);
export const IdempotencyKey = text(200).min(1);

export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Point = z.object({ lat: Latitude, lng: Longitude });

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as zero. */
export function queryNumber(range: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'must be a number')
    .transform(Number)
    .pipe(range);
}

export const Place = Point.extend({ label: z.string() });
export type Place = z.infer<typeof Place>;

/** A place that a rider chose. Without a label, the server describes the point. */
export const PlaceInput = Point.extend({ label: text(MAX_LABEL_LENGTH).optional() });
export type PlaceInput = z.infer<typeof PlaceInput>;

/** A GPS reading. `ts` is in ms since the epoch. A negative heading is unknown, and a negative accuracy marks a bad fix. */
export const Fix = Point.extend({
  ts: z.number().min(0).max(8.64e15),
  heading: z.number().nullish(),
  accuracy: z.number().nullish(),
});
export type Fix = z.infer<typeof Fix>;

/** Six hours at one fix a second. */
export const MAX_TRACE_FIXES = 21_600;

/** Describing every fault of a long trace takes far longer than reading it, so only the first is kept. */
function upToFirstFault(fixes: unknown[]): unknown[] {
  const faultAt = fixes.findIndex((fix) => !Fix.safeParse(fix).success);
  return faultAt < 0 ? fixes : fixes.slice(0, faultAt + 1);
}

const UncheckedFix = z.unknown() as z.ZodType<unknown, Fix>;
export const Trace = z.array(UncheckedFix).max(MAX_TRACE_FIXES).transform(upToFirstFault).pipe(z.array(Fix));

export const Position = Point.extend({ heading: z.number(), ts: z.number() });
export type Position = z.infer<typeof Position>;

export const Money = z.object({ currency: Currency, amount: z.number() });
export type Money = z.infer<typeof Money>;

export const Done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
