import type { PayRequest } from '@ride-hailing/domain/api/rides';
import { isDebt } from '@ride-hailing/domain/payment/states';
import type { PaymentsContext } from '../../payments/context';
import { checkUsable, methodNamed, methodOnRide } from '../../payments/methods';
import { claimHold, withHold } from '../../payments/place-hold';
import type { Transaction } from '../../platform/database/database';
import { rideOf } from '../store/find-ride';
import type { RideRow } from '../tables';
import { changePayment, type Order } from './change-payment';
import { collectCharge } from './collect-charge';
import type { ChargingContext } from './context';

/** Pays what is left on a ride by card, or switches it to cash. The debt stays as it is until the card's hold stands. */
export async function payRide(
  ctx: ChargingContext & Pick<PaymentsContext, 'cities'>,
  riderId: string,
  rideId: string,
  { paymentMethodId, returnTo }: PayRequest,
): Promise<RideRow> {
  const instruct = async (tx: Transaction, ride: RideRow): Promise<Order> => {
    const { payment, cityId, tariff } = rideOf({ userId: riderId, role: 'RIDER' }, ride);
    const method = await methodNamed(tx, riderId, paymentMethodId);
    const command = { type: 'PAY', method: methodOnRide(method) } as const;
    if (!isDebt(payment.state)) return { command };
    checkUsable(ctx, method, ctx.cities.get(cityId));
    const owed = { rideId: ride.id, amountMinor: payment.outstandingMinor, currency: tariff.currency };
    return { command: { ...command, hold: await claimHold(ctx, tx, method, owed) } };
  };
  const changed = await withHold(ctx, returnTo, () =>
    ctx.db.transaction((tx) => changePayment(ctx, tx, rideId, (ride) => instruct(tx, ride))),
  );
  return collectCharge(ctx, changed);
}
