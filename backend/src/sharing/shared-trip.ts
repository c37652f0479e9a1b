import type { SharedTrip } from '@ride-hailing/domain/api/rides';
import { decodePolyline, pathThrough } from '@ride-hailing/domain/path';
import { progressOn } from '@ride-hailing/domain/progress';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { routeToFollow } from '@ride-hailing/domain/way-left';
import { and, eq, gt } from 'drizzle-orm';
import { rides } from '../rides/tables';
import type { SharingContext } from './context';
import { shareLinks } from './tables';

const TOKEN = /^[\w-]{22}$/;

/** All that a link's holder may know. Ended, stopped, expired and unknown links look the same. */
export async function sharedTrip(ctx: SharingContext, token: string): Promise<SharedTrip> {
  if (!TOKEN.test(token)) return { ended: true };
  const [row] = await ctx.db.orm
    .select({ ride: rides })
    .from(shareLinks)
    .innerJoin(rides, eq(rides.id, shareLinks.rideId))
    .where(and(eq(shareLinks.token, token), gt(shareLinks.expiresAt, ctx.clock.now())));
  if (!row || !isUnderWay(row.ride.status)) return { ended: true };

  const { ride } = row;
  const position = await ctx.positions.get(ride.driverId!);
  const trip = routeToFollow(ride);
  const leg = ride.status === 'ACCEPTED' ? ride.approach : trip;
  const progress =
    position && leg && progressOn(pathThrough(decodePolyline(leg.polyline)), leg.durationS, position);
  const toDestinationS = progress && progress.etaS + (leg === trip ? 0 : trip.durationS);
  return {
    ended: false,
    polyline: trip.polyline,
    position,
    plate: ride.driverContact?.vehicle.plate ?? null,
    etaS: toDestinationS,
  };
}
