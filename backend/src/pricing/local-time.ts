import { tzOffset } from '@date-fns/tz';
import { MINUTES_PER_WEEK } from '@ride-hailing/domain/tariff';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { LRUCache } from 'lru-cache';

/** The epoch began on a Thursday. */
const EPOCH_MINUTE_OF_WEEK = 3 * 24 * 60;
/** Clocks change on a quarter of an hour. */
const QUARTER_MS = 15 * MINUTE_MS;

// Reading a time zone is slow, and a quote asks for it with each kind and each ETA.
const offsetsMin = new LRUCache<string, number, { timeZone: string; at: number }>({
  max: 4096,
  memoMethod: (_key, _stale, { context }) => tzOffset(context.timeZone, new Date(context.at)),
});

/** In local time, from 0 for Monday 00:00. */
export function minuteOfWeek(timeZone: string, at: number): number {
  const key = `${timeZone} ${Math.floor(at / QUARTER_MS)}`;
  const localMinute = Math.floor(at / MINUTE_MS + offsetsMin.memo(key, { context: { timeZone, at } }));
  return (((localMinute + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

export function hourOfWeek(timeZone: string, at: number): number {
  return Math.floor(minuteOfWeek(timeZone, at) / 60);
}
