import type { Circle } from '@ride-hailing/domain/service-area';

export interface ImportRequest {
  dataDir: string;
  cityId: string;
  file: string;
  /** Receives progress and skipped rows, a line at a time. */
  report(line: string): void;
}

export interface ImportJob extends ImportRequest {
  city: Circle;
  allCities: Circle[];
}
