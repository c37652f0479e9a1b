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
/** No town this large is another's suburb, which spares most points the search for a larger one. */
const SMALLEST_CITY_CORE_M = 2000;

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

interface Area {
  index: PlaceIndex;
  placeId: number;
  distanceM: number;
  coreM: number;
}

/** Of the `count` nearest districts and towns, those that could hold a point, nearest first. */
function areasInReach(indexes: readonly PlaceIndex[], point: Point, count: number): Area[] {
  return indexes
    .flatMap((index) =>
      spotsAround(index.spots.area, point, { count, withinM: AREAS.withinM }).map(
        ({ placeId, distanceM }) => ({
          index,
          placeId,
          distanceM,
          coreM: index.coresM[placeId] || USUAL_CORE_M,
        }),
      ),
    )
    .filter(({ distanceM, coreM }) => distanceM <= coreM * WIDEST_REACH)
    .sort((a, b) => a.distanceM - b.distanceM);
}

/** A suburb's middle can be a street away from its border with the big town, whose own middle is far off. */
function isSuburb(indexes: readonly PlaceIndex[], point: Point, coreM: number): boolean {
  if (coreM >= SMALLEST_CITY_CORE_M) return false;
  return areasInReach(indexes, point, Infinity).some((other) => other.coreM > coreM * WIDEST_REACH);
}

/** The district or town whose middle is close for its size, unless the point may as well be in another town. */
export function areaSurelyAt(indexes: readonly PlaceIndex[], point: Point): string | undefined {
  for (const { index, placeId, distanceM, coreM } of areasInReach(indexes, point, AREAS.count)) {
    const { name, kind } = placeAt(index, placeId);
    const isInCore = distanceM <= coreM;
    if (kind === 'town') return isInCore && !isSuburb(indexes, point, coreM) ? name : undefined;
    if (isInCore) return name;
  }
  return undefined;
}

/** The town that the data states for a place or its neighbours, else an area that it is surely in. */
export function townOf(place: KnownPlace, indexes: readonly PlaceIndex[]): string | undefined {
  return place.zone?.towns[0] ?? townOfNeighbours(indexes, place) ?? areaSurelyAt(indexes, place);
}
