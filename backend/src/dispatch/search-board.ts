import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { sql } from 'drizzle-orm';
import { statement } from '../platform/database/statement';
import { announceAgain } from '../rides/announce-again';
import type { Search } from '../rides/announce-offer';
import type { RidesContext } from '../rides/context';
import { openOfferOf } from '../rides/offers';
import { findRide } from '../rides/store/find-ride';
import { rides } from '../rides/tables';

const CHECK_PAUSE_MS = 5 * SECOND_MS;

/** This node's copy of every search, so that waiting costs no query. It proposes; the database decides. */
export interface SearchBoard {
  /** A country's searches that could make an offer now. */
  waitingIn(countryCode: string): Search[];
  /** The people known to be searching, to hold an offer, or to have been set aside. */
  busy: Pick<ReadonlySet<string>, 'has'>;
  /** Leaves a driver or a search out until there is news of it, or for a few seconds. The result undoes that. */
  setAside(id: string): () => void;
}

const { id, riderId, cityId, kind, pickup, createdAt, offers } = rides;
const selectSearches = statement({}, (orm) =>
  orm
    .select({ id, riderId, cityId, kind, pickup, createdAt, offers })
    .from(rides)
    .where(sql`${rides.status} = 'REQUESTED'`),
);

/** Offers raise no version, but each one is opened and then closed. */
function progressOf(search: Search | undefined): number {
  return search ? 2 * search.offers.length - (openOfferOf(search) ? 1 : 0) : -1;
}

function peopleOf(search: Search): string[] {
  const offer = openOfferOf(search);
  return offer ? [search.riderId!, offer.driverId] : [search.riderId!];
}

export async function openSearchBoard(ctx: RidesContext): Promise<SearchBoard> {
  const searches = new Map<string, Search>();
  /** The search that each person is busy with. */
  const engaged = new Map<string, string>();
  const aside = new Set<string | null | undefined>();

  function remove(rideId: string): void {
    const known = searches.get(rideId);
    for (const userId of known ? peopleOf(known) : []) {
      if (engaged.get(userId) === rideId) engaged.delete(userId);
      aside.delete(userId);
    }
    searches.delete(rideId);
    aside.delete(rideId);
  }

  function put(search: Search): void {
    if (progressOf(search) <= progressOf(searches.get(search.id))) return;
    remove(search.id);
    searches.set(search.id, search);
    for (const userId of peopleOf(search)) engaged.set(userId, search.id);
    aside.delete(search.offers.at(-1)?.driverId);
  }

  /** A commit whose reply was lost, or whose node died, is announced by nobody. */
  async function announceUnheard(): Promise<void> {
    if (ctx.redis?.isUp() === false) return;
    aside.clear();
    const heard = new Map(searches);
    const stored = new Map((await selectSearches(ctx.db, {})).map((search) => [search.id, search]));
    for (const rideId of new Set([...heard.keys(), ...stored.keys()])) {
      const known = heard.get(rideId);
      if (known !== searches.get(rideId) || progressOf(known) === progressOf(stored.get(rideId))) continue;
      const ride = await findRide(ctx.db, rideId);
      remove(rideId);
      if (ride) announceAgain(ctx, ride);
    }
  }

  ctx.bus.subscribe('search-changed', put);
  ctx.bus.subscribe('ride-changed', (ride) => {
    if (ride.status !== 'REQUESTED') remove(ride.rideId);
    for (const userId of [ride.riderId, ride.driverId]) aside.delete(userId);
  });
  ctx.bus.subscribe('duty-changed', ({ driverId }) => aside.delete(driverId));
  for (const search of await selectSearches(ctx.db, {})) put(search);
  const CHECK = 'check the searches';
  ctx.jobs.every(CHECK, CHECK_PAUSE_MS, announceUnheard);
  ctx.redis?.onChange(() => void ctx.jobs.start(CHECK, announceUnheard));

  return {
    waitingIn(countryCode) {
      const now = ctx.clock.now();
      const cities = ctx.cities.all().filter((city) => city.countryCode === countryCode);
      const cityIds = new Set(cities.map((city) => city.id));
      return [...searches.values()].filter(
        (search) =>
          cityIds.has(search.cityId) &&
          !aside.has(search.id) &&
          !openOfferOf(search) &&
          offerDeadline(search.createdAt, now) !== null,
      );
    },
    busy: { has: (userId) => engaged.has(userId) || aside.has(userId) },
    setAside(id) {
      aside.add(id);
      return () => void aside.delete(id);
    },
  };
}
