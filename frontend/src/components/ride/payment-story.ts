import type { Ride } from '@ride-hailing/domain/api/rides';
import type { SettlementKind } from '@ride-hailing/domain/payment/states';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { useFormat, type Formatters } from '../../i18n/format';
import { isCashDueAt } from './payment-state';

/** In the rider's words: who decided the cash, what else went towards the bill, and what follows from it. */
export function paymentStory(ride: Ride, isCashDue: boolean, t: TFunction, format: Formatters): string {
  const { payment, receipt, cashReceived } = ride;
  const about = (amount: number): { amount: string } => ({ amount: format.money(amount, ride.currency) });
  if (receipt?.total === 0 && !payment.decision) return receipt.credit > 0 ? t('summary.cash.covered') : '';

  function settlement(kind: SettlementKind, amount: number): string | false {
    // Cash is told by who decided it, and a card that paid it all by the line above.
    if (kind === 'CASH' || (kind === 'CARD' && amount === receipt?.total)) return false;
    const isMoved = kind === 'LATER_RIDE' && payment.state === 'ON_LATER_BILL';
    return t(isMoved ? 'summary.payment.onLaterBill' : `summary.settledBy.${kind}`, about(amount));
  }

  function whatIsLeft(): string | false {
    const isSuspended = ride.disputeStatus === 'OPEN';
    switch (payment.state) {
      case 'AWAITING_CASH':
        return t('summary.cash.awaited');
      case 'AWAITING_BANK':
        return t('summary.card.pending');
      case 'UNPAID':
        return t(isSuspended ? 'summary.payment.suspended' : 'summary.payment.left', about(payment.owed));
      case 'CARRIED':
        if (isCashDue) return t('summary.payment.carried', about(ride.cashDue ?? payment.owed));
        return t(
          isSuspended ? 'summary.payment.suspended' : 'summary.payment.carriedOver',
          about(payment.owed),
        );
      case 'NOT_BILLED':
      case 'ON_LATER_BILL':
      case 'PAID':
      case 'WAIVED':
        return false;
    }
  }

  return [
    payment.cashDecidedBy && t(`summary.cash.decidedBy.${payment.cashDecidedBy}`, about(cashReceived ?? 0)),
    ...payment.settledBy.map(({ kind, amount }) => settlement(kind, amount)),
    payment.keptAsCredit > 0 && t('summary.cash.credited', about(payment.keptAsCredit)),
    whatIsLeft(),
  ]
    .filter(Boolean)
    .join(' ');
}

export function usePaymentStory(ride: Ride): string {
  const isCashDue = useTimedAnswer((now) => isCashDueAt(ride, now));
  return paymentStory(ride, isCashDue, useTranslation().t, useFormat());
}
