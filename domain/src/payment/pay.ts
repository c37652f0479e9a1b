import { checkAllowed } from './allowed';
import type { Draft } from './draft';
import { cardOf, type Method, type PayableRide } from './payment';
import { isDebt } from './states';

export type ChargeOutcome = 'SUCCEEDED' | 'DECLINED';

/** Whether the ride went to this method already, so that asking again changes nothing. */
function isRepeat({ payment }: PayableRide, method: Method): boolean {
  const isSame = payment.method.type === method.type && cardOf(payment.method)?.id === cardOf(method)?.id;
  if (!isSame || payment.state === 'NOT_BILLED') return false;
  return !isDebt(payment.state) || payment.state === 'CARRIED';
}

/** The rider pays a debt by card, or switches it to cash. */
export function pay(draft: Draft, ride: PayableRide, method: Method): void {
  if (isRepeat(ride, method)) return;
  switch (method.type) {
    case 'CASH':
      checkAllowed('SWITCH_TO_CASH', ride);
      return draft.edit(ride, { actor: 'RIDER', type: 'SWITCHED_TO_CASH' }, { state: 'CARRIED', method });
    case 'CARD':
      checkAllowed('PAY_BY_CARD', ride);
      return draft.edit(
        ride,
        { actor: 'RIDER', type: 'CARD_TRIED' },
        { state: 'AWAITING_BANK', method, cashDueMinor: 0 },
      );
    default:
      return method satisfies never;
  }
}

/** Nothing else can touch the amount while the bank is awaited, so the charge is for all that is outstanding. */
export function recordCharge(draft: Draft, ride: PayableRide, outcome: ChargeOutcome): void {
  const { state, cardPaidMinor, outstandingMinor: amountMinor } = ride.payment;
  if (state !== 'AWAITING_BANK') throw new Error(`Ride ${ride.id} awaits no charge.`);
  if (outcome === 'DECLINED') {
    draft.edit(ride, { actor: 'SYSTEM', type: 'CARD_DECLINED' }, { state: 'UNPAID' });
    return;
  }
  draft.edit(
    ride,
    { actor: 'SYSTEM', type: 'CARD_CHARGED' },
    { cardPaidMinor: cardPaidMinor + amountMinor },
    [{ from: 'CARDS', to: 'RIDER', amountMinor, reason: 'CARD' }],
  );
}
