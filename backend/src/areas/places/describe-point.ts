import type { Point } from '@ride-hailing/domain/geo';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { stringAt } from './packed';
import type { PlaceGroup } from './place';
import { placesAround, type PlaceIndex } from './place-index';
import type { CityPlaces } from './search-places';

const REACH_M: Record<PlaceGroup, number> = { address: 30, street: 60, landmark: 500, area: 3000 };
/** A house stands back from its own street, but one much further than the nearest street is on another. */
const SETBACK_M = 15;

interface Named {
  name: string;
  distanceM: number;
}

export function nearestIn(
  indexes: readonly PlaceIndex[],
  group: PlaceGroup,
  point: Point,
): Named | undefined {
  let nearest: Named | undefined;
  for (const index of indexes) {
    const [spot] = placesAround(index, group, point, {
      count: 1,
      withinM: nearest?.distanceM ?? REACH_M[group],
    });
    if (spot) nearest = { name: stringAt(index.names, spot.id), distanceM: spot.distanceM };
  }
  return nearest;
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
  const address = nearestIn(indexes, 'address', point);
  const street = nearestIn(indexes, 'street', point);
  if (address && address.distanceM <= (street?.distanceM ?? Infinity) + SETBACK_M) {
    return { label: address.name, by: 'address' };
  }
  if (street) return { label: street.name, by: 'street' };
  const landmark = nearestIn(indexes, 'landmark', point);
  if (landmark) return { label: near(landmark.name, language), by: 'landmark' };
  const cityName = (language === 'fr' ? city.nameFr : null) ?? city.name;
  return { label: nearestIn(indexes, 'area', point)?.name ?? cityName, by: 'area' };
}
