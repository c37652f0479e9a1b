import type { Point } from '@ride-hailing/domain/geo';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { DRIVER_VANISHED_MS } from '@ride-hailing/domain/timings';
import { eq } from 'drizzle-orm';
import { livingUser } from '../accounts/find-user';
import { carAt } from '../areas/roads/journey';
import { photoUrlOf } from '../fleet/drivers';
import { drivers } from '../fleet/tables';
import type { Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { planRoute, straightRoute } from '../pricing/plan-route';
import { repeated } from '../rides/announce-again';
import type { RidesContext } from '../rides/context';
import { closeOffer, readOfferId } from '../rides/offers';
import { lockRide } from '../rides/store/find-ride';
import { saveRide, type RideChanges } from '../rides/store/save-ride';
import { changeSeat } from '../rides/store/seats';
import type { RideOffer, RideRow } from '../rides/tables';
import type { DispatchContext } from './context';
import { passOnOffer } from './pass-on-offer';

// Shared, so that a suspension and an acceptance cannot both go through.
const holdDriver = statement({ driverId: drivers.userId }, (orm, { driverId }) =>
  orm.select().from(drivers).where(eq(drivers.userId, driverId)).for('share'),
);

async function lockOffer(
  tx: Transaction,
  driverId: string,
  offerId: string,
): Promise<{ ride: RideRow; offer: RideOffer }> {
  const { rideId, index } = readOfferId(offerId);
  const ride = await lockRide(tx, rideId);
  const offer = ride?.offers[index];
  if (!ride || offer?.driverId !== driverId) throw new Refusal('OFFER_GONE');
  return { ride, offer };
}

/** The router is too slow to wait for inside an acceptance, so its answer follows as the ride's next version. */
async function routeApproach(ctx: RidesContext, accepted: RideRow, from: Point): Promise<void> {
  const approach = await planRoute(
    ctx,
    ctx.cities.get(accepted.cityId),
    carAt(from),
    accepted.pickup,
    accepted.kind,
  );
  if (approach.approximate) return;
  await ctx.db.transaction(async (tx) => {
    const ride = await lockRide(tx, accepted.id);
    if (ride?.status === 'ACCEPTED' && ride.approach?.approximate !== false)
      saveRide(ctx, tx, ride, { approach }, { actor: 'SYSTEM', type: 'APPROACH_ROUTED' });
  });
}

export async function acceptOffer(ctx: RidesContext, driverId: string, offerId: string): Promise<RideRow> {
  const position = await ctx.positions.get(driverId);
  const accepted = await ctx.db.transaction(async (tx) => {
    const [[driver], { firstName, phone }, { ride, offer }] = await Promise.all([
      holdDriver(tx, { driverId }),
      livingUser(tx, driverId),
      lockOffer(tx, driverId, offerId),
    ]);
    if (offer.outcome === 'ACCEPTED' && isUnderWay(ride.status)) return repeated(ctx, tx, ride);
    const now = ctx.clock.now();
    if (offer.outcome !== null || now >= offer.expiresAt) throw new Refusal('OFFER_GONE');
    if (driver?.verificationStatus !== 'VERIFIED') throw new Refusal('DRIVER_NOT_VERIFIED');

    const city = ctx.cities.get(ride.cityId);
    const changes: RideChanges = {
      status: 'ACCEPTED',
      driverId,
      driverContact: { firstName, phone, photoUrl: photoUrlOf(driver.photoId), vehicle: driver.vehicle },
      offers: closeOffer(ctx, tx, ride, 'ACCEPTED'),
      approach: position && straightRoute(ctx, city, position, ride.pickup),
      acceptedAt: now,
      dueAt: now + DRIVER_VANISHED_MS,
    };
    changeSeat(tx, driverId, ride.id, 'DRIVER');
    return saveRide(ctx, tx, ride, changes, { actor: 'DRIVER', type: 'ACCEPTED' });
  });
  if (position && accepted.approach?.approximate && ctx.atlas.hasRoads(ctx.cities.get(accepted.cityId)))
    void ctx.jobs.start('route an approach', () => routeApproach(ctx, accepted, position));
  return accepted;
}

export async function declineOffer(ctx: DispatchContext, driverId: string, offerId: string): Promise<void> {
  const { cityId } = await ctx.db.transaction(async (tx) => {
    const { ride, offer } = await lockOffer(tx, driverId, offerId);
    if (offer.outcome === null) passOnOffer(ctx, tx, ride, 'DECLINED');
    else if (offer.outcome === 'DECLINED') repeated(ctx, tx, ride);
    else throw new Refusal('OFFER_GONE');
    return ride;
  });
  await ctx.matcher.match(cityId);
}
