import { Refusal } from '@ride-hailing/domain/refusal';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { PlatformContext } from '../platform/context';

/** Counts one send against every named limit, or against none if one of them is reached. */
export type CountSend = (limits: [key: string, perHour: number][]) => void;

export function createSendLimits({ clock, jobs }: PlatformContext): CountSend {
  const windows = new Map<string, { endsAt: number; count: number }>();
  jobs.every('forget old send limits', 10 * MINUTE_MS, () => {
    for (const [key, { endsAt }] of windows) if (endsAt <= clock.now()) windows.delete(key);
  });
  return (limits) => {
    const now = clock.now();
    const counted = limits.map(([key, perHour]) => {
      const known = windows.get(key);
      const { endsAt, count } = known && known.endsAt > now ? known : { endsAt: now + HOUR_MS, count: 0 };
      if (count >= perHour)
        throw new Refusal('TOO_MANY_REQUESTS', { retryInS: Math.ceil((endsAt - now) / SECOND_MS) });
      return [key, { endsAt, count: count + 1 }] as const;
    });
    for (const [key, window] of counted) windows.set(key, window);
  };
}
