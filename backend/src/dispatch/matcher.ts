import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import pMap from 'p-map';
import type { NearbyDriver } from '../fleet/position-index';
import { announceSearch, type Search } from '../rides/announce-offer';
import type { RidesContext } from '../rides/context';
import { lockRide } from '../rides/store/find-ride';
import { noteOnRide } from '../rides/store/save-ride';
import { choosePairs } from './choose-pairs';
import { makeOffer } from './make-offer';
import { pairOf, pairsAmong, type Pair } from './pairs';
import { openSearchBoard } from './search-board';

const ROUND_PAUSE_MS = SECOND_MS / 4;
const PARALLEL_OFFERS = 4;
/** A round is repeated at once when the database turns one of its pairs down. */
const MOST_TRIES = 5;

/** Pairs waiting searches with free drivers, a country at a time. Every node has one, and the seats settle their races. */
export interface Matcher {
  /** The driver that a round would give a new search, if that is plain without one. It waits for no query or router. */
  plainChoice(search: Search): Promise<NearbyDriver | undefined>;
  /** Holds a round in these cities' countries without waiting for the next. It never fails. */
  match(...cityIds: string[]): Promise<unknown>;
  /** Keeps holding rounds, which is how a driver who comes free or moves into reach is noticed. */
  start(): Promise<void>;
}

export async function openMatcher(ctx: RidesContext): Promise<Matcher> {
  const board = await openSearchBoard(ctx);

  /** False if the board was out of date. Whichever of the two it was wrong about stays aside. */
  async function offer(pair: Pair): Promise<boolean> {
    // Done beforehand, so that news which arrives during the transaction undoes it.
    const putBack = { search: board.setAside(pair.search.id), driver: board.setAside(pair.driverId) };
    let unavailable: keyof typeof putBack | undefined;
    try {
      unavailable = await ctx.db.transaction(async (tx) => {
        const ride = await lockRide(tx, pair.search.id);
        if (ride?.status !== 'REQUESTED' || ride.offers.length !== pair.search.offers.length) return 'search';
        const changes = await makeOffer(ctx, tx, ride, pair);
        if (!changes) return offerDeadline(ride.createdAt, ctx.clock.now()) === null ? 'search' : 'driver';
        announceSearch(ctx, tx, noteOnRide(tx, ride, changes));
        return undefined;
      });
    } finally {
      if (unavailable !== 'search') putBack.search();
      if (unavailable !== 'driver') putBack.driver();
    }
    return unavailable === undefined;
  }

  async function round(countryCode: string): Promise<void> {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const searches = board.waitingIn(countryCode);
      if (searches.length === 0) return;
      const cars = (await ctx.positions.listed(countryCode)).filter(
        ({ driverId }) => !board.busy.has(driverId),
      );
      const pairs = await choosePairs(ctx, pairsAmong(searches, cars, ctx.clock.now()));
      // One pair that fails must not keep the others from their offers.
      const made = await pMap(pairs, offer, { concurrency: PARALLEL_OFFERS, stopOnError: false }).catch(
        ({ errors }: AggregateError) => Promise.reject(errors[0]),
      );
      if (made.every(Boolean)) return;
    }
  }

  /** A country's latest round. Callers share it for as long as it has not begun. */
  const latest = new Map<string, { done: Promise<void>; hasBegun: boolean }>();

  function matchIn(countryCode: string): Promise<void> {
    const earlier = latest.get(countryCode);
    if (earlier && !earlier.hasBegun) return earlier.done;
    const next = {
      hasBegun: false,
      done: ctx.jobs.start('match', async () => {
        await earlier?.done;
        next.hasBegun = true;
        await round(countryCode);
      }),
    };
    latest.set(countryCode, next);
    return next.done;
  }

  async function plainChoice(search: Search): Promise<NearbyDriver | undefined> {
    const { pickup: point, kind, riderId } = search;
    const city = ctx.cities.get(search.cityId);
    const { countryCode } = city;
    const except = { has: (driverId: string): boolean => driverId === riderId || board.busy.has(driverId) };
    const limit = ctx.atlas.hasRoads(city) ? 2 : 1;
    const [nearest, rival] = await ctx.positions.nearest({ point, kind, countryCode, limit, except });
    const position = nearest && !rival && (await ctx.positions.get(nearest.driverId));
    if (!position) return undefined;
    const isWanted = (other: Search): boolean =>
      pairOf(other, { ...nearest, position, kinds: [other.kind] }, ctx.clock.now()) !== undefined;
    return board.waitingIn(countryCode).some(isWanted) ? undefined : nearest;
  }

  const started = new Set<string>();
  return {
    plainChoice,
    match: (...cityIds) => Promise.all(cityIds.map((cityId) => matchIn(ctx.cities.get(cityId).countryCode))),
    start: () =>
      ctx.cities.watch(async (cities) => {
        for (const { countryCode } of cities) {
          if (started.has(countryCode)) continue;
          started.add(countryCode);
          ctx.jobs.every(`match in ${countryCode}`, ROUND_PAUSE_MS, () => matchIn(countryCode));
        }
      }),
  };
}
