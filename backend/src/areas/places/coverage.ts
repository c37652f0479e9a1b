import type { PlaceCoverage } from '@ride-hailing/domain/api/areas';
import type { CityPlaces } from './search-places';

export function coverageOf({ indexes }: CityPlaces): PlaceCoverage {
  return {
    streets: indexes.reduce((sum, index) => sum + index.surveyedStreets, 0),
    houses: indexes.reduce((sum, index) => sum + index.houses.numbers.length, 0),
  };
}
