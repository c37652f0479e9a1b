import { z } from 'zod';
import type { RefusalCode } from '../refusal';
import { Fix, text, type Position } from './common';
import { Offer } from './drivers';
import { Ride } from './rides';

export const OnlineRequest = z.object({
  online: z.boolean(),
  location: Fix.nullish(),
  /** Set after a reconnect: refused with ONLINE_ELSEWHERE if another phone went online meanwhile. */
  resume: z.boolean().optional(),
});
export type OnlineRequest = z.infer<typeof OnlineRequest>;

export const OfferAnswer = z.object({ offerId: text(100) });
export type OfferAnswer = z.infer<typeof OfferAnswer>;

/** Twenty minutes of pings. */
export const MAX_FIXES_PER_POST = 300;
export const PostedFixes = z.object({ fixes: z.array(Fix).max(MAX_FIXES_PER_POST) });

/** What a driver's socket would have told them. */
export const DutyState = z.object({
  online: z.boolean(),
  offer: Offer.nullable(),
  /** The ride that they are driving, or whose cash they have yet to state. */
  ride: Ride.nullable(),
});
export type DutyState = z.infer<typeof DutyState>;

export type Acknowledgement<Extra = unknown> = ({ ok: true } & Extra) | { ok: false; code: RefusalCode };

export interface ClientEvents {
  'driver:online': (request: OnlineRequest, acknowledge: (reply: Acknowledgement) => void) => void;
  'driver:location': (fix: Fix) => void;
  /** Any answer shows that the link is alive. */
  'link:check': (acknowledge: (reply: Acknowledgement) => void) => void;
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
  /** Operations changed this person's driver record. */
  'driver:changed': (record: { verified: boolean }) => void;
  'share:ended': (link: { id?: string; rideId?: string }) => void;
}
