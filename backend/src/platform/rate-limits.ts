import { Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { Clock } from './clock';
import type { Jobs } from './jobs';

/** Counts that go back to zero a fixed time after their first addition. */
export interface Counters {
  add(name: string, amount: number, windowMs: number): Promise<{ count: number; leftMs: number }>;
}

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

export function createMemoryCounters({ clock, jobs }: { clock: Clock; jobs: Jobs }): Counters {
  const windows = new Map<string, { endsAt: number; count: number }>();
  jobs.every('forget old counts', MINUTE_MS, () => {
    for (const [name, { endsAt }] of windows) if (endsAt <= clock.now()) windows.delete(name);
  });
  return {
    async add(name, amount, windowMs) {
      const now = clock.now();
      let window = windows.get(name);
      if (!window || window.endsAt <= now) windows.set(name, (window = { endsAt: now + windowMs, count: 0 }));
      window.count += amount;
      return { count: window.count, leftMs: window.endsAt - now };
    },
  };
}

/** Undoes a `spend` whose action did not happen. */
export async function refund(counters: Counters, limits: RateLimit[]): Promise<void> {
  await Promise.all(limits.map(({ name, windowMs }) => counters.add(name, -1, windowMs)));
}

/** Counts one action against every limit, or against none if one of them is reached. */
export async function spend(counters: Counters, limits: RateLimit[]): Promise<void> {
  const counts = await Promise.all(limits.map(({ name, windowMs }) => counters.add(name, 1, windowMs)));
  const reached = counts.filter(({ count }, index) => count > limits[index]!.most);
  if (reached.length === 0) return;
  await refund(counters, limits);
  const retryInS = Math.ceil(Math.max(...reached.map(({ leftMs }) => leftMs)) / SECOND_MS);
  throw new Refusal('TOO_MANY_REQUESTS', { retryInS });
}

/** Requests, socket events and connections together. A phone in use makes a few dozen. */
export function callsByUser(userId: string): RateLimit {
  return { name: `user:${userId}`, most: 3000, windowMs: MINUTE_MS };
}

/** Calls without a valid token. Generous, because a carrier puts many phones behind one address. */
export function callsByAddress(address: string): RateLimit {
  return { name: `address:${address}`, most: 20_000, windowMs: MINUTE_MS };
}
