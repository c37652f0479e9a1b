import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Route } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import type { Tariff } from '@ride-hailing/domain/fare';
import { Refusal } from '@ride-hailing/domain/refusal';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { PlatformContext } from '../platform/context';

export interface Quote {
  cityId: string;
  kind: ServiceKind;
  pickup: Place;
  destination: Place;
  route: Route;
  tariff: Tariff;
  expiresAt: number;
}

type Signer = Pick<PlatformContext, 'settings' | 'clock'>;

function signature(ctx: Signer, riderId: string, payload: string): string {
  return createHmac('sha256', ctx.settings.authSecret)
    .update(`quote ${riderId} ${payload}`)
    .digest('base64url');
}

/** A quote's id is the quote itself, signed for one rider. So looking at prices stores nothing, and any node can book it. */
export function sealQuote(ctx: Signer, riderId: string, quote: Quote): string {
  const payload = Buffer.from(JSON.stringify(quote)).toString('base64url');
  return `${payload}.${signature(ctx, riderId, payload)}`;
}

export function openQuote(ctx: Signer, riderId: string, quoteId: string): Quote {
  const [payload = ''] = quoteId.split('.', 1);
  const [given, expected] = [
    Buffer.from(quoteId),
    Buffer.from(`${payload}.${signature(ctx, riderId, payload)}`),
  ];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new Refusal('NOT_FOUND');
  const quote = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Quote;
  if (ctx.clock.now() >= quote.expiresAt) throw new Refusal('QUOTE_EXPIRED');
  return quote;
}
