import type { PaymentDecision } from '@ride-hailing/domain/api/payments';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';

type Outcome = 'upheld' | 'waived' | 'raised' | 'lowered';

function outcomeOf({ action, amount }: PaymentDecision): Outcome {
  switch (action) {
    case 'UPHOLD':
      return 'upheld';
    case 'WAIVE':
      return 'waived';
    case 'CORRECT':
      if (amount === 0) return 'upheld';
      return amount > 0 ? 'raised' : 'lowered';
  }
}

/** What operations decided about a ride's payment, as it bears on its rider or its driver. */
export function decisionText(
  decision: PaymentDecision,
  role: Role,
  currency: Currency,
  t: TFunction,
  format: Formatters,
): string {
  const amount = format.money(Math.abs(decision.amount), currency);
  return t(`balance.decision.${role}.${outcomeOf(decision)}`, { amount });
}
