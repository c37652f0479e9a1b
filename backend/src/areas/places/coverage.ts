import type { PlaceCoverage } from '@ride-hailing/domain/api/areas';
import { PLACE_KINDS, type PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { CityPlaces } from './search-places';

export function coverageOf({ indexes: [, ...imported] }: CityPlaces): PlaceCoverage {
  const count = (kind: PlaceKind): number =>
    imported.reduce((sum, { kinds }) => sum + kinds.filter((code) => PLACE_KINDS[code] === kind).length, 0);
  return { streets: count('street'), houses: count('address') };
}
