import { sql, type SQL } from 'drizzle-orm';
import type { NearbyDriver } from '../fleet/position-index';
import { drivers } from '../fleet/tables';
import type { Executor, Transaction } from '../platform/database/database';
import { ID_LIST, idArray } from '../platform/database/read-together';
import { statement } from '../platform/database/statement';
import type { RidesContext } from '../rides/context';
import { seats, type RideRow } from '../rides/tables';

const FIRST_ROUND_CANDIDATES = 4;
const MAX_ROUNDS = 10;

export type Search = Pick<RideRow, 'id' | 'riderId' | 'pickup' | 'kind' | 'cityId' | 'offers'>;

// Scalar subqueries leave the planner only the primary keys, whatever its statistics say, and let it keep one plan.
const firstFreeOf = (ids: SQL): SQL => sql`(
  select id from unnest(${idArray(ids)}) with ordinality as near(id, place)
  where (select online and verification_status = 'VERIFIED' from ${drivers} where user_id = near.id)
    and (select 1 from ${seats} where user_id = near.id) is null
  order by place limit 1) as free`;

const selectFirstFree = statement({ ids: ID_LIST }, (orm, { ids }) =>
  orm.select({ driverId: sql<string>`id` }).from(firstFreeOf(ids)),
);
const seatFirstFree = statement({ ids: ID_LIST, rideId: seats.rideId }, (orm, { ids, rideId }) =>
  orm
    .insert(seats)
    .select(sql`select id, ${rideId}::uuid, 'OFFERED' from ${firstFreeOf(ids)}`)
    .onConflictDoNothing()
    .returning({ driverId: seats.userId }),
);

/** The index says who is near, in ever longer lists, and `pick` asks the database which of them is free. */
async function nearestFree(
  ctx: RidesContext,
  { riderId, offers, pickup: point, kind, cityId }: Search,
  pick: (ids: string[]) => Promise<string | undefined>,
): Promise<NearbyDriver | undefined> {
  const except = new Set([riderId!, ...offers.map((offer) => offer.driverId)]);
  for (let round = 0, limit = FIRST_ROUND_CANDIDATES; round < MAX_ROUNDS; round++, limit *= 2) {
    const near = await ctx.positions.nearest({
      point,
      kind,
      countryCode: ctx.cities.get(cityId).countryCode,
      limit,
      except,
    });
    const picked = near.length > 0 && (await pick(near.map(({ driverId }) => driverId)));
    if (picked || near.length < limit) return near.find(({ driverId }) => driverId === picked);
    for (const { driverId } of near) except.add(driverId);
  }
  return undefined;
}

async function firstFree(executor: Executor, ids: string[]): Promise<string | undefined> {
  return (await selectFirstFree(executor, { ids }))[0]?.driverId;
}

export async function hasEligibleDriver(ctx: RidesContext, search: Search): Promise<boolean> {
  return (await nearestFree(ctx, search, (ids) => firstFree(ctx.db, ids))) !== undefined;
}

/** Holds the nearest eligible driver for an offer. */
export function seatNearestDriver(
  ctx: RidesContext,
  tx: Transaction,
  search: Search,
): Promise<NearbyDriver | undefined> {
  return nearestFree(ctx, search, async (ids) => {
    // The seat is missed when another search takes that driver first, and the next in the list may be free.
    for (let tries = ids.length; tries > 0; tries--) {
      const [seated] = await seatFirstFree(tx, { ids, rideId: search.id });
      if (seated || !(await firstFree(tx, ids))) return seated?.driverId;
    }
    return undefined;
  });
}
