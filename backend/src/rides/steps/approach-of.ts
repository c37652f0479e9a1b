import type { Fix } from '@ride-hailing/domain/api/common';
import { metresBetween } from '@ride-hailing/domain/geo';
import type { Approach } from '@ride-hailing/domain/ride-rules';
import type { RidesContext } from '../context';
import type { RideRow } from '../tables';
import { traceOf } from '../trace/traces';

/** After a restart the index is empty until the next ping, but the ride's stored trace still knows. */
export async function lastFixOn(ctx: RidesContext, ride: RideRow): Promise<Fix | undefined> {
  if (!ride.driverId) return undefined;
  return (await ctx.positions.get(ride.driverId)) ?? (await traceOf(ctx, ride.id)).at(-1);
}

/** How the driver of an accepted ride is getting on. */
export function approachOf(ride: RideRow, lastFix: Fix | undefined): Approach {
  const firstDistanceM = ride.offers.at(-1)!.pickupDistanceM;
  return {
    acceptedAt: ride.acceptedAt!,
    hasArrived: ride.status === 'ARRIVED' && !ride.flags.includes('ARRIVED_FAR'),
    firstEtaS: ride.approach?.durationS ?? 0,
    lastHeardAt: Math.max(lastFix?.ts ?? 0, ride.arrivedAt ?? ride.acceptedAt!),
    distanceM: lastFix ? metresBetween(lastFix, ride.pickup) : firstDistanceM,
    firstDistanceM,
  };
}
