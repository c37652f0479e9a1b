import { mostRefunded, type RefundRequest } from '@ride-hailing/domain/payment/refunds';
import { Refusal } from '@ride-hailing/domain/refusal';
import type { CallRow } from '../../payments/tables';
import { callsOfRide, nameOf, openCall } from '../../payments/vault-calls';
import type { Transaction } from '../../platform/database/database';
import type { RideRow } from '../tables';
import { changePayment } from './change-payment';
import type { ChargingContext } from './context';
import { bookingTermsOf } from './read-payer';

export async function refundableOn({ db, vault }: ChargingContext, ride: RideRow): Promise<number> {
  const { payerId, cardPaidMinor } = ride.payment;
  if (!vault?.refund || cardPaidMinor === 0) return 0;
  if (!payerId) return mostRefunded({ balanceMinor: 0, rides: [] }, ride);
  return mostRefunded((await bookingTermsOf(db, payerId, ride.tariff.currency)).payer, ride);
}

function leftOn(payment: CallRow, calls: CallRow[]): number {
  if (payment.state !== 'SUCCEEDED' || (payment.type !== 'CHARGE' && payment.type !== 'CAPTURE')) return 0;
  return calls
    .filter(
      ({ about, state }) =>
        about?.idempotencyKey === payment.id && (state === 'PENDING' || state === 'SUCCEEDED'),
    )
    .reduce((leftMinor, refund) => leftMinor - refund.amountMinor!, payment.amountMinor!);
}

/** Stores the calls that send an amount back: one for each of the ride's card payments that it takes, the latest first. */
export async function openRefunds(
  ctx: ChargingContext,
  tx: Transaction,
  rideId: string,
  { note, ...request }: RefundRequest & { note?: string },
): Promise<CallRow[]> {
  if (!ctx.vault?.refund) throw new Refusal('CARDS_NOT_ALLOWED');
  await changePayment(ctx, tx, rideId, () => ({ command: { ...request, type: 'REFUND' }, event: { note } }));

  const calls = await callsOfRide(tx, rideId);
  const refunds: CallRow[] = [];
  let restMinor = request.amountMinor;
  for (const payment of calls.reverse()) {
    const amountMinor = Math.min(restMinor, leftOn(payment, calls));
    if (amountMinor <= 0) continue;
    restMinor -= amountMinor;
    const refund = { rideId, amountMinor, currency: payment.currency, about: nameOf(payment) };
    refunds.push(openCall(tx, ctx.clock.now(), { ...refund, type: 'REFUND' }));
  }
  return refunds;
}
