import { z } from 'zod';
import { PlaceCoverage } from './areas';
import { Instant } from './common';

export const CityImport = z.object({
  kind: z.enum(['EXTRACT', 'LIST', 'TRIPS']),
  /** What a list was named with `--as`. */
  name: z.string().nullable(),
  /** Null, like the time, for an import by release 1.0.0. */
  file: z.string().nullable(),
  importedAt: Instant.nullable(),
});
export type CityImport = z.infer<typeof CityImport>;

/** What the node that answers has for a city, beyond the bundled places. */
export const CityData = PlaceCoverage.extend({
  hasRoads: z.boolean(),
  imports: z.array(CityImport),
  /** To run on the server. Null where imports are ignored, as by the in-memory demo. */
  commands: z
    .object({
      extract: z.string(),
      /** Only where the country publishes its addresses in a form that loads as it is. */
      addresses: z.string().nullable(),
    })
    .nullable(),
});
export type CityData = z.infer<typeof CityData>;
