import { z } from 'zod';
import { Currency, Instant } from './common';

/** What operations would bill by ending a trip in its driver's place. */
export const OpenTripBill = z.object({
  /** Send it with the end, to bill this and nothing driven since. */
  asOf: Instant,
  /** The car's last movement. */
  endedAt: Instant,
  distanceM: z.int(),
  durationS: z.int(),
  /** Too few positions came, so the distance is the route's. */
  byRoute: z.boolean(),
  currency: Currency,
  fare: z.number(),
});
export type OpenTripBill = z.infer<typeof OpenTripBill>;

export const OpenTripEnd = OpenTripBill.pick({ asOf: true }).partial();
