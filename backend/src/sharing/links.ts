import { randomBytes } from 'node:crypto';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { SHARE_LINK_LIFE_MS } from '@ride-hailing/domain/timings';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { isId, newId } from '../platform/ids';
import { userRoom } from '../platform/realtime';
import { findRide, lockRide, rideOf } from '../rides/store/find-ride';
import { noteOnRide } from '../rides/store/save-ride';
import { rides } from '../rides/tables';
import type { SharingContext } from './context';
import { shareLinks, type ShareLinkRow } from './tables';

async function liveLink(executor: Executor, rideId: string, now: number): Promise<ShareLinkRow | undefined> {
  const isLive = and(eq(shareLinks.rideId, rideId), gt(shareLinks.expiresAt, now));
  return (await executor.orm.select().from(shareLinks).where(isLive))[0];
}

export async function currentLink(
  ctx: SharingContext,
  riderId: string,
  rideId: string,
): Promise<ShareLinkRow | undefined> {
  const ride = rideOf({ userId: riderId, role: 'RIDER' }, await findRide(ctx.db, rideId));
  return isUnderWay(ride.status) ? liveLink(ctx.db, ride.id, ctx.clock.now()) : undefined;
}

/** Sharing again gives the same link, so that one Stop ends it for every friend. */
export function shareRide(ctx: SharingContext, riderId: string, rideId: string): Promise<ShareLinkRow> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (!isUnderWay(ride.status)) throw new Refusal('WRONG_RIDE_STATUS');
    const now = ctx.clock.now();
    const existing = await liveLink(tx, ride.id, now);
    if (existing) return existing;
    const token = randomBytes(16).toString('base64url');
    const link = { id: newId(), rideId: ride.id, token, expiresAt: now + SHARE_LINK_LIFE_MS };
    await tx.orm.insert(shareLinks).values(link).onConflictDoUpdate({ target: shareLinks.rideId, set: link });
    noteOnRide(tx, ride, { wasShared: true });
    return link;
  });
}

/** Deletes one of a rider's links, or all of them. */
export async function deleteLinks(
  executor: Executor,
  riderId: string,
  linkId?: string,
): Promise<ShareLinkRow[]> {
  const ownRides = executor.orm.select({ id: rides.id }).from(rides).where(eq(rides.riderId, riderId));
  const chosen = and(inArray(shareLinks.rideId, ownRides), linkId ? eq(shareLinks.id, linkId) : undefined);
  return executor.orm.delete(shareLinks).where(chosen).returning();
}

export async function stopSharing(ctx: SharingContext, riderId: string, linkId: string): Promise<void> {
  const { id, rideId } = found(isId(linkId) ? (await deleteLinks(ctx.db, riderId, linkId))[0] : undefined);
  ctx.io.to(userRoom(riderId)).emit('share:ended', { id, rideId });
}

/** Deletes the link of a ride that is over, and tells its rider. */
export async function endSharing(ctx: SharingContext, rideId: string, riderId: string): Promise<void> {
  const [link] = await ctx.db.orm.delete(shareLinks).where(eq(shareLinks.rideId, rideId)).returning();
  if (link) ctx.io.to(userRoom(riderId)).emit('share:ended', { id: link.id, rideId });
}
