import type { DescribedPoint, FoundPlace, PlaceCoverage, Route } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { RoadSurvey } from '@ride-hailing/domain/road-survey';
import type { Language } from '@ride-hailing/domain/vocabulary';
import type { PlatformContext } from '../platform/context';
import type { CityImport } from './city-data-folder';
import type { CityDirectory } from './city-directory';
import type { CityMap } from './map/city-map';
import type { Journey } from './roads/journey';
import type { Errand } from './roads/router-queue';
import type { CityRow } from './tables';

/** A route without its time, which comes from the city's learned pace. */
export type Way = Omit<Route, 'durationS'> & { survey?: RoadSurvey };

/** Places and roads: the bundled ones, and whatever was imported. */
export interface Atlas {
  map: CityMap;
  search(where: CityRow | CityRow[], text: string, near?: Point): Promise<FoundPlace[]>;
  suggested(city: CityRow): Promise<FoundPlace[]>;
  coverage(city: CityRow): Promise<PlaceCoverage>;
  /** What is at a pin: its words, and whether a car could be there. */
  inspect(city: CityRow, point: Point, language: Language): Promise<DescribedPoint>;
  /** A point in words. */
  describe(city: CityRow, point: Point, language: Language): Promise<string>;
  /** Those in force. */
  importsOf(city: CityRow): CityImport[];
  hasRoads(city: CityRow): boolean;
  /** By road where it can be; otherwise `straightWay`. */
  route(city: CityRow, journey: Journey, detourFactor: number, errand: Errand): Promise<Way>;
  /** The folder of the past trips that were imported for a city. */
  tripsImportOf(city: CityRow): string | undefined;
}

export interface AreasContext extends PlatformContext {
  cities: CityDirectory;
  atlas: Atlas;
}
