import type { Point } from '@ride-hailing/domain/geo';
import type { KnownPlace } from './place';
import { placeAt, zoneAt, type PlaceIndex } from './place-index';
import { spotsAround } from './spots';

const NEIGHBOURS = { count: 4, withinM: 200 };
const AREAS = { count: 40, withinM: 12_000 };
/** For an area whose size is not known. */
const USUAL_CORE_M = 250;
/** A town can reach this many times further than its core. */
const WIDEST_REACH = 2.5;
/** A suburb's middle is often close to its border with the big town. */
const SURE_SHARE_OF_SUBURB = 0.5;

export function withoutArrondissement(town: string): string {
  return town.replace(/\s+\d.*/, '');
}

/** The town of the houses and streets around, if they agree on it. */
function townOfNeighbours(indexes: readonly PlaceIndex[], point: Point): string | undefined {
  const towns = indexes
    .filter(({ zones }) => zones.some((zone) => zone.towns.length > 0))
    .flatMap((index) =>
      [index.houses.spots, index.spots.street]
        .flatMap((spots) => spotsAround(spots, point, NEIGHBOURS))
        .flatMap(({ placeId }) => zoneAt(index, placeId).towns[0] ?? []),
    );
  return [towns, towns.map(withoutArrondissement)].find((names) => new Set(names).size === 1)?.[0];
}

/** The district or town whose middle is close for its size, unless the point may as well be in a nearer town. */
export function areaSurelyAt(indexes: readonly PlaceIndex[], point: Point): string | undefined {
  const areas = indexes
    .flatMap((index) =>
      spotsAround(index.spots.area, point, AREAS).map(({ placeId, distanceM }) => ({
        index,
        placeId,
        distanceM,
        coreM: index.coresM[placeId] || USUAL_CORE_M,
      })),
    )
    .sort((a, b) => a.distanceM - b.distanceM);
  const inReach = areas.filter(({ distanceM, coreM }) => distanceM <= coreM * WIDEST_REACH);
  for (const { index, placeId, distanceM, coreM } of inReach) {
    const { name, kind } = placeAt(index, placeId);
    const isSuburb = kind === 'town' && inReach.some((other) => other.coreM > coreM * WIDEST_REACH);
    if (distanceM <= (isSuburb ? coreM * SURE_SHARE_OF_SUBURB : coreM)) return name;
    if (kind === 'town') return undefined;
  }
  return undefined;
}

/** The town that the data states for a place or its neighbours, else an area that it is surely in. */
export function townOf(place: KnownPlace, indexes: readonly PlaceIndex[]): string | undefined {
  return place.zone?.towns[0] ?? townOfNeighbours(indexes, place) ?? areaSurelyAt(indexes, place);
}
