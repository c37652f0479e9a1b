import type { RideRequest } from '@ride-hailing/domain/api/rides';
import { estimateRange } from '@ride-hailing/domain/fare';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import { creditAndDebt } from '@ride-hailing/domain/payment/payer';
import { NOTHING_BILLED } from '@ride-hailing/domain/payment/payment';
import { Refusal } from '@ride-hailing/domain/refusal';
import { livingUser } from '../../accounts/find-user';
import { checkUsable, methodNamed, methodOnRide } from '../../payments/methods';
import { lockPayer } from '../../payments/payer-lock';
import { claimHold } from '../../payments/place-hold';
import type { Transaction } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import type { Quote } from '../../pricing/quote';
import type { RidesContext } from '../context';
import { bookingTermsOf } from '../money/read-payer';
import { seatRider } from '../store/seats';
import type { RideRow } from '../tables';

const NOT_BEGUN = {
  version: 1,
  status: 'REQUESTED',
  dueAt: null,
  driverId: null,
  driverContact: null,
  destinationChanged: false,
  lastLeg: null,
  approach: null,
  startPoint: null,
  actualDistanceM: null,
  actualDurationS: null,
  replacedCapMinor: null,
  leastShownMinor: null,
  fare: null,
  feeMinor: 0,
  driverNetMinor: null,
  acceptedAt: null,
  arrivedAt: null,
  startedAt: null,
  endedAt: null,
  cancelCause: null,
  rating: null,
  hiddenForRider: false,
  wasShared: false,
} satisfies Partial<RideRow>;

type QuotedTerms = Quote['route'] &
  Pick<RideRow, 'destination' | 'survey' | 'tariff' | 'estimateLowMinor' | 'estimateHighMinor'>;

/** What a ride keeps from its quote. */
export function termsOf({ destination, route, survey, tariff }: Quote): QuotedTerms {
  const { lowMinor, highMinor } = estimateRange(tariff, route);
  return {
    ...route,
    destination,
    survey: survey ?? null,
    tariff,
    estimateLowMinor: lowMinor,
    estimateHighMinor: highMinor,
  };
}

/** Checks a request and seats its rider. The ride that it returns is not stored yet. */
export async function draftRide(
  ctx: RidesContext,
  tx: Transaction,
  riderId: string,
  quote: Quote,
  request: RideRequest & { idempotencyKey: string | null },
): Promise<RideRow> {
  const [id, createdAt] = [newId(), ctx.clock.now()];
  const city = ctx.cities.get(quote.cityId);

  lockPayer(tx, riderId);
  const [seated, rider, saved, { payer, blockingRide, cashOnly }] = await Promise.all([
    seatRider(tx, riderId, id),
    livingUser(tx, riderId),
    methodNamed(tx, riderId, request.paymentMethodId),
    bookingTermsOf(tx, riderId, city.currency, id),
  ]);
  if (!seated) throw new Refusal('RIDE_ALREADY_ACTIVE');
  if (blockingRide) throw new Refusal('UNPAID_RIDE', { rideId: blockingRide.id });
  checkUsable(ctx, saved, city);
  if (cashOnly && !METHOD_RULES[saved.type].isHandedOver) throw new Refusal('CASH_REQUIRED');
  const [method, terms] = [methodOnRide(saved), termsOf(quote)];
  const most = { rideId: id, amountMinor: terms.estimateHighMinor, currency: city.currency };
  const cardHold = await claimHold(ctx, tx, saved, most);

  return {
    id,
    ...NOT_BEGUN,
    ...terms,
    riderId,
    idempotencyKey: request.idempotencyKey,
    riderContact: { firstName: rider.firstName, phone: rider.phone },
    offers: [],
    flags: [],
    reviewedFlags: 0,
    cityId: city.id,
    kind: quote.kind,
    pickup: quote.pickup,
    pickupNote: request.pickupNote || null,
    cashStepMinor: city.cashStepMinor,
    payment: { ...NOTHING_BILLED, ...creditAndDebt(payer, method), payerId: riderId, method, cardHold },
    splitCount: request.splitCount,
    createdAt,
  };
}
