import { z } from 'zod';
import type { RefusalCode } from '../refusal';
import { Fix, text, type Position } from './common';
import type { Offer } from './drivers';
import type { Ride } from './rides';

export const OnlineRequest = z.object({
  online: z.boolean(),
  location: Fix.nullish(),
  /** Set after a reconnect: refused with ONLINE_ELSEWHERE if another phone went online meanwhile. */
  resume: z.boolean().optional(),
});
export type OnlineRequest = z.infer<typeof OnlineRequest>;

export const OfferAnswer = z.object({ offerId: text(100) });
export type OfferAnswer = z.infer<typeof OfferAnswer>;

export type Acknowledgement<Extra = unknown> = ({ ok: true } & Extra) | { ok: false; code: RefusalCode };

export interface ClientEvents {
  'driver:online': (request: OnlineRequest, acknowledge: (reply: Acknowledgement) => void) => void;
  'driver:location': (fix: Fix) => void;
  'request:accept': (
    answer: OfferAnswer,
    acknowledge: (reply: Acknowledgement<{ ride: Ride }>) => void,
  ) => void;
  'request:decline': (answer: OfferAnswer, acknowledge: (reply: Acknowledgement) => void) => void;
}

export interface ServerEvents {
  'ride:request': (offer: Offer) => void;
  'request:withdrawn': (offer: { offerId: string }) => void;
  'ride:status': (ride: Ride) => void;
  /** `ts` is on the server's clock. */
  'driver:location': (position: Position) => void;
  /** The server took this phone offline. */
  'driver:offline': (cause: { code: 'ONLINE_ELSEWHERE' | 'DRIVER_NOT_VERIFIED' }) => void;
  'share:ended': (link: { id?: string; rideId?: string }) => void;
}
