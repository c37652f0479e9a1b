import type { RideRequest } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { SEARCH_MS } from '@ride-hailing/domain/timings';
import { and, eq } from 'drizzle-orm';
import { brokenUniqueness } from '../platform/database/database';
import { openQuote } from '../pricing/quote';
import { announceAgain } from '../rides/announce-again';
import { announceSearch } from '../rides/announce-offer';
import type { RidesContext } from '../rides/context';
import { draftRide } from '../rides/steps/draft-ride';
import { RIDE_COLUMNS } from '../rides/store/ride-columns';
import { insertRide } from '../rides/store/save-ride';
import { seatedRide } from '../rides/store/seats';
import { rides, type RideRow } from '../rides/tables';
import type { DispatchContext } from './context';
import { makeOffer } from './make-offer';
import { withdrawOffer } from './pass-on-offer';

type KeyedRequest = RideRequest & { idempotencyKey: string | null };

/** Where the choice of driver is plain, the ride and its first offer are one transaction. */
function book(ctx: DispatchContext, riderId: string, request: KeyedRequest): Promise<RideRow> {
  return ctx.db.transaction(async (tx) => {
    const quote = openQuote(ctx, riderId, request.quoteId);
    const city = ctx.cities.get(quote.cityId);
    // Operations may have closed the city, or dropped the kind, since the quote.
    if (!city.active) throw new Refusal('PICKUP_OUTSIDE_AREA');
    if (!city.serviceKinds.includes(quote.kind)) throw new Refusal('QUOTE_EXPIRED');
    const draft = await draftRide(ctx, tx, riderId, quote, request);
    const driver = await ctx.matcher.plainChoice(draft);
    const offered = driver && (await makeOffer(ctx, tx, draft, driver));
    const ride = { ...draft, dueAt: draft.createdAt + SEARCH_MS, ...offered };
    announceSearch(ctx, tx, ride);
    insertRide(ctx, tx, ride);
    return ride;
  });
}

async function rideWithKey(
  ctx: RidesContext,
  riderId: string,
  key: string | null,
): Promise<RideRow | undefined> {
  if (key === null) return undefined;
  const sameKey = and(eq(rides.riderId, riderId), eq(rides.idempotencyKey, key));
  return (await ctx.db.orm.select(RIDE_COLUMNS).from(rides).where(sameKey))[0];
}

/** A repeat always fails to book, so the key is looked up only then. */
async function bookOnce(ctx: DispatchContext, riderId: string, request: KeyedRequest): Promise<RideRow> {
  try {
    return await book(ctx, riderId, request);
  } catch (error) {
    if (!(error instanceof Refusal) && brokenUniqueness(error) !== 'one_ride_per_key') throw error;
    const earlier = await rideWithKey(ctx, riderId, request.idempotencyKey);
    if (earlier) return announceAgain(ctx, earlier);
    if (!(error instanceof Refusal) || error.code !== 'RIDE_ALREADY_ACTIVE') throw error;
    const seated = await seatedRide(ctx.db, riderId);
    if (seated && seated.seatRole !== 'OFFERED')
      throw new Refusal('RIDE_ALREADY_ACTIVE', { rideId: seated.id });
    // An online driver who books a ride gives up the offer on their screen.
    await ctx.db.transaction((tx) => withdrawOffer(ctx, tx, riderId));
    return book(ctx, riderId, request);
  }
}

export async function requestRide(
  ctx: DispatchContext,
  riderId: string,
  request: KeyedRequest,
): Promise<RideRow> {
  const ride = await bookOnce(ctx, riderId, request);
  await ctx.matcher.match(ride.cityId);
  return ride;
}
