import type { Circle } from '@ride-hailing/domain/service-area';

export interface ImportRequest {
  dataDir: string;
  cityId: string;
  /** A path or a web address. */
  file: string;
  /** A list replaces only the city's list of the same name. */
  listName?: string;
  /** The file holds past trips to learn from. */
  hasTrips?: boolean;
  /** Receives progress and skipped rows, a line at a time. */
  report(line: string): void;
}

export interface ImportJob extends ImportRequest {
  /** Always a path. */
  file: string;
  city: Circle;
  allCities: Circle[];
}
