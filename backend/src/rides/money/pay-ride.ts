import { isDebt } from '@ride-hailing/domain/payment/states';
import type { PaymentsContext } from '../../payments/context';
import { checkUsable, methodNamed, methodOnRide } from '../../payments/methods';
import { rideOf } from '../store/find-ride';
import type { RideRow } from '../tables';
import { changePayment } from './change-payment';
import { collectCharge } from './collect-charge';
import type { ChargingContext } from './context';

/** Pays what is left on a ride by card, or switches it to cash. */
export async function payRide(
  ctx: ChargingContext & Pick<PaymentsContext, 'cities'>,
  riderId: string,
  rideId: string,
  methodId: string,
): Promise<RideRow> {
  const changed = await ctx.db.transaction((tx) =>
    changePayment(ctx, tx, rideId, async (ride) => {
      const { payment, cityId } = rideOf({ userId: riderId, role: 'RIDER' }, ride);
      const method = await methodNamed(tx, riderId, methodId);
      if (isDebt(payment.state)) checkUsable(ctx, method, ctx.cities.get(cityId));
      return { command: { type: 'PAY', method: methodOnRide(method) } };
    }),
  );
  return collectCharge(ctx, changed);
}
