import { checkAllowed } from './allowed';
import type { Draft, PaymentEdit } from './draft';
import { cardOf, type CardHold, type Method, type PayableRide } from './payment';
import { isDebt } from './states';

export interface ChargeAnswer {
  /** RETRY: nothing was taken, and not because the card refused. Its hold had lapsed, or the call never arrived. */
  outcome: 'SUCCEEDED' | 'DECLINED' | 'RETRY';
  amountMinor: number;
  /** It was taken for declined, and has gone through after all. */
  isLate?: boolean;
}

/** Whether the ride went to this method already, so that asking again changes nothing. */
function isRepeat({ payment }: PayableRide, method: Method): boolean {
  const isSame = payment.method.type === method.type && cardOf(payment.method)?.id === cardOf(method)?.id;
  if (!isSame || payment.state === 'NOT_BILLED') return false;
  return !isDebt(payment.state) || payment.state === 'CARRIED';
}

/** The rider pays a debt by card, or switches it to cash. */
export function pay(draft: Draft, ride: PayableRide, method: Method, cardHold: CardHold | null = null): void {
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
        { state: 'AWAITING_BANK', method, cardHold, cashDueMinor: 0 },
      );
    default:
      return method satisfies never;
  }
}

/** Money that a card paid always counts. Beyond the bill it is credit, which can be refunded. */
function takeCardPayment(
  draft: Draft,
  ride: PayableRide,
  { amountMinor, isLate }: ChargeAnswer,
  edit: PaymentEdit,
): void {
  const { payerId, cardPaidMinor } = ride.payment;
  draft.edit(
    ride,
    { actor: 'SYSTEM', type: isLate ? 'CARD_CHARGED_LATE' : 'CARD_CHARGED' },
    { ...edit, cardPaidMinor: cardPaidMinor + amountMinor },
    // A deleted account has no balance: the money waits for its refund.
    [{ from: 'CARDS', to: payerId ? 'RIDER' : 'REFUNDS', amountMinor, reason: 'CARD' }],
  );
}

/** The bank stays awaited, and is asked again, while something is left and the card has not refused. */
export function recordCharge(draft: Draft, ride: PayableRide, answer: ChargeAnswer): void {
  const { state, cardHold } = ride.payment;
  const wasCapture = cardHold?.state === 'HELD' && !answer.isLate;
  const closing = (holdState: CardHold['state']): PaymentEdit =>
    wasCapture ? { cardHold: { ...cardHold, state: holdState } } : {};

  if (answer.outcome === 'SUCCEEDED') return takeCardPayment(draft, ride, answer, closing('CAPTURED'));
  // A late payment may have covered the bill meanwhile.
  if (state !== 'AWAITING_BANK') return;
  if (answer.outcome === 'DECLINED')
    return draft.edit(
      ride,
      { actor: 'SYSTEM', type: 'CARD_DECLINED' },
      { ...closing('RELEASED'), state: 'UNPAID' },
    );
  draft.edit(
    ride,
    { actor: 'SYSTEM', type: wasCapture ? 'CARD_HOLD_LAPSED' : 'CARD_RETRIED' },
    closing('RELEASED'),
  );
}
