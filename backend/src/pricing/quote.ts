import type { Route } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import type { RoadSurvey } from '@ride-hailing/domain/road-survey';
import type { Tariff } from '@ride-hailing/domain/tariff';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { PlatformContext } from '../platform/context';
import { sign, unsign } from '../platform/signing';

export interface Quote {
  cityId: string;
  kind: ServiceKind;
  pickup: Place;
  destination: Place;
  route: Route;
  survey?: RoadSurvey;
  tariff: Tariff;
  expiresAt: number;
  /** Set on a change of destination. It has that ride's tariff, which may since have been edited. */
  onlyForRideId?: string;
}

type Signer = Pick<PlatformContext, 'settings' | 'clock'>;

/** A quote's id is the quote itself, signed for one rider. So looking at prices stores nothing, and any node can book it. */
export function sealQuote(ctx: Signer, riderId: string, quote: Quote): string {
  const payload = Buffer.from(JSON.stringify(quote)).toString('base64url');
  return sign(ctx.settings, `quote ${riderId}`, payload);
}

export function openQuote(ctx: Signer, riderId: string, quoteId: string, rideId?: string): Quote {
  const payload = found(unsign(ctx.settings, `quote ${riderId}`, quoteId));
  const quote = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Quote;
  if (quote.onlyForRideId && quote.onlyForRideId !== rideId) throw new Refusal('NOT_FOUND');
  if (ctx.clock.now() >= quote.expiresAt) throw new Refusal('QUOTE_EXPIRED');
  return quote;
}
