import type { Fix } from '@ride-hailing/domain/api/common';
import { atPickupOf } from '@ride-hailing/domain/at-pickup';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isVague } from '@ride-hailing/domain/ride-rules';
import { NO_SHOW_WAIT_MS } from '@ride-hailing/domain/timings';
import type { RideRow } from '../tables';

/** Refuses unless the driver has waited since both tapping Arrived and reaching the pickup. */
export function checkNoShow(ride: RideRow, fixes: readonly Fix[], now: number): void {
  const { arrivedAt } = ride;
  if (arrivedAt === null) throw new Refusal('TOO_EARLY_TO_CANCEL');
  const clear = fixes.filter((fix) => !isVague(fix)).sort((a, b) => a.ts - b.ts);
  const atTap = Math.max(
    0,
    clear.findLastIndex(({ ts }) => ts <= arrivedAt),
  );
  const reached = clear.slice(atTap).find(atPickupOf(ride));
  if (!reached) throw new Refusal('NOT_AT_PICKUP');
  if (now - Math.max(arrivedAt, reached.ts) < NO_SHOW_WAIT_MS) throw new Refusal('TOO_EARLY_TO_CANCEL');
}
