import type { Point } from '@ride-hailing/domain/geo';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { houseAt } from './house-index';
import { addressOf } from './house-number';
import type { KnownPlace, PlaceGroup } from './place';
import { placeAt, type PlaceIndex } from './place-index';
import type { CityPlaces } from './search-places';
import { spotsAround } from './spots';
import { areaSurelyAt } from './town-of';

const REACH_M: Record<PlaceGroup, number> = { address: 30, street: 60, landmark: 500, area: 3000 };
/** A house stands back from its own street, but one much further than the nearest street is on another. */
const SETBACK_M = 15;

interface Near {
  place: KnownPlace;
  distanceM: number;
}

function nearestOf<Found extends Near>(found: readonly Found[]): Found | undefined {
  return found.toSorted((a, b) => a.distanceM - b.distanceM)[0];
}

function nearestIn(indexes: readonly PlaceIndex[], group: PlaceGroup, point: Point): Near[] {
  return indexes.flatMap((index) =>
    spotsAround(index.spots[group], point, { count: 1, withinM: REACH_M[group] }).map(
      ({ placeId, distanceM }) => ({ place: placeAt(index, placeId), distanceM }),
    ),
  );
}

/** Each index's nearest surveyed house, as its street and its address. */
function nearestHouses(indexes: readonly PlaceIndex[], point: Point): (Near & { address: string })[] {
  return indexes.flatMap((index) => {
    const { houses } = index;
    const isSurveyed = (house: number): boolean => houses.approximates[house] === 0;
    return spotsAround(houses.spots, point, { count: 1, withinM: REACH_M.street }, isSurveyed).map(
      ({ spot, placeId, distanceM }) => {
        const place = placeAt(index, placeId);
        return { place, distanceM, address: addressOf(houseAt(houses, spot), place.name) };
      },
    );
  });
}

/** "Près de Gare du Nord" is not French, and the right article cannot be told from a name. The name leads, to survive a cut. */
function near(name: string, language: Language): string {
  return language === 'fr' ? `${name} (à proximité)` : `Near ${name}`;
}

/** The address, the street, a landmark, the district or the city, whichever is the closest description known. */
export function describePoint(
  { city, indexes }: CityPlaces,
  point: Point,
  language: Language,
): { label: string; by: PlaceGroup } {
  const houses = nearestHouses(indexes, point);
  const unnumbered = nearestIn(indexes, 'address', point).map((one) => ({ ...one, address: one.place.name }));
  const door = nearestOf([...houses, ...unnumbered]);
  const streets = nearestIn(indexes, 'street', point);
  // A bundled street is one unsurveyed point, which may lie on another street.
  const road = nearestOf(streets.filter(({ place }) => !place.approximate));
  if (door && door.distanceM <= Math.min(REACH_M.address, (road?.distanceM ?? Infinity) + SETBACK_M)) {
    return { label: door.address, by: 'address' };
  }
  const street = road ?? nearestOf(houses);
  if (street) return { label: street.place.name, by: 'street' };
  const landmark = nearestOf([...streets, ...nearestIn(indexes, 'landmark', point)]);
  if (landmark) return { label: near(landmark.place.name, language), by: 'landmark' };

  const area = nearestOf(nearestIn(indexes, 'area', point))?.place;
  if (area?.kind === 'district') return { label: area.name, by: 'area' };
  const cityName = (language === 'fr' ? city.nameFr : null) ?? city.name;
  return { label: areaSurelyAt(indexes, point) ?? (area ? near(area.name, language) : cityName), by: 'area' };
}
