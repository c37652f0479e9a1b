import { z } from 'zod';
import { CityId } from './common';

/** What the app needs to know about the server that it talks to: `GET /config`. */
export const ServiceConfig = z.object({
  /** Whether a card vault is set. */
  cardsEnabled: z.boolean(),
  /** Where a card is typed: in the app's sheet, or on the provider's page through `POST /card-setups`. */
  cardEntry: z.enum(['SHEET', 'PAGE']).optional(),
  /** Whether a request by card first holds the quoted maximum. */
  cardHolds: z.boolean().optional(),
  sentryDsn: z.string().nullable(),
  /** Only `ride-hailing demo` sets this. */
  demo: z
    .object({
      driverPhone: z.string(),
      suggestedCityId: CityId,
      /** How long a simulated drive takes, whatever its length. */
      approachS: z.int(),
      tripS: z.int(),
    })
    .optional(),
});
export type ServiceConfig = z.infer<typeof ServiceConfig>;
