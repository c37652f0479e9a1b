import type { Fix } from '../src/api/common';
import { movedBy } from '../src/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/timings';

type Fault = (fix: Fix) => Fix;

const later =
  (byMs: number): Fault =>
  (fix: Fix): Fix => ({ ...fix, ts: fix.ts + byMs });
const jumped = (fix: Fix): Fix => ({ ...fix, ...movedBy(fix, 23_000, 40) });

/** Ways in which phones have been seen to get one fix wrong. */
export const FAULTS: Record<string, Fault> = {
  'at (0, 0)': (fix: Fix): Fix => ({ ...fix, lat: 0, lng: 0 }),
  '23 km away': jumped,
  '250 m away': (fix: Fix): Fix => ({ ...fix, ...movedBy(fix, 250, 200) }),
  'a minute ahead': later(MINUTE_MS),
  'ten minutes ahead': later(10 * MINUTE_MS),
  'an hour ahead': later(HOUR_MS),
  'a day ahead': later(DAY_MS),
  'an hour ahead and 23 km away': (fix: Fix): Fix => jumped(later(HOUR_MS)(fix)),
  'dated 1970': (fix: Fix): Fix => ({ ...fix, ts: 0 }),
};

/** Spoils the first fix and every 25th after it, but not the last. */
export function withFault(fixes: readonly Fix[], fault: Fault): Fix[] {
  return fixes.map((fix, index) => (index % 25 === 0 && index < fixes.length - 1 ? fault(fix) : fix));
}
