import { roundDownTo } from '@ride-hailing/domain/money';
import { Refusal } from '@ride-hailing/domain/refusal';
import { openCharge } from '../../payments/charges';
import { cardNamed, checkCardUsable } from '../../payments/methods';
import type { CardRow } from '../../payments/tables';
import type { Transaction } from '../../platform/database/database';
import type { RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';
import type { Billed } from './bill-ride';
import { collectCharge } from './collect-charge';
import { standingOf } from './standing';

export function paidWith(
  riderId: string,
  card: CardRow | null,
): Pick<RideRow, 'paymentMethodId' | 'paymentType' | 'card'> {
  return {
    paymentMethodId: card?.id ?? riderId,
    paymentType: card ? 'CARD' : 'CASH',
    card: card && { brand: card.brand, last4: card.last4 },
  };
}

async function switchToCash(ctx: RidesContext, tx: Transaction, ride: RideRow): Promise<RideRow> {
  if (ride.paymentStatus === 'CARRIED') return ride;
  const { carried } = await standingOf(tx, ride.payerId!, ride.tariff.currency);
  if (ride.bill?.carriedDebtMinor || carried.length > 0) throw new Refusal('DEBT_ALREADY_CARRIED');
  const changes: RideChanges = {
    ...paidWith(ride.payerId!, null),
    paymentStatus: 'CARRIED',
    cashDueMinor: roundDownTo(ride.outstandingMinor, ride.cashStepMinor),
  };
  return saveRide(ctx, tx, ride, changes, { actor: 'RIDER', type: 'SWITCHED_TO_CASH' });
}

function chargeAgain(ctx: RidesContext, tx: Transaction, ride: RideRow, card: CardRow): Billed {
  checkCardUsable(ctx, card, ctx.cities.get(ride.cityId));
  const changes: RideChanges = {
    ...paidWith(ride.payerId!, card),
    paymentStatus: 'PENDING',
    cashDueMinor: 0,
  };
  return {
    ride: saveRide(ctx, tx, ride, changes, { actor: 'RIDER', type: 'CARD_TRIED' }),
    charge: openCharge(tx, ctx.clock.now(), {
      rideId: ride.id,
      providerRef: card.providerRef,
      amountMinor: ride.outstandingMinor,
      currency: ride.tariff.currency,
    }),
  };
}

/** Pays what is left on a ride by card, or switches it to cash. */
export async function payRide(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  methodId: string,
): Promise<RideRow> {
  const billed = await ctx.db.transaction(async (tx): Promise<Billed> => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    const card = await cardNamed(tx, riderId, methodId);
    const owes =
      ride.outstandingMinor > 0 && (ride.paymentStatus === 'UNPAID' || ride.paymentStatus === 'CARRIED');
    if (owes) return card ? chargeAgain(ctx, tx, ride, card) : { ride: await switchToCash(ctx, tx, ride) };
    if (ride.paymentStatus !== 'NONE' && ride.paymentMethodId === methodId) return { ride };
    throw new Refusal('WRONG_RIDE_STATUS');
  });
  return collectCharge(ctx, billed);
}
