import type { PaymentType } from '../vocabulary';
import type { PaymentState } from './states';

interface MethodRules {
  /** The state of a bill that has something left to pay. */
  awaiting: PaymentState;
  /** The driver takes it: the bill is rounded to the city's cash step, and collects carried debts. */
  isHandedOver: boolean;
  /** A late cancellation can be charged to it. */
  paysFees: boolean;
}

export const METHOD_RULES: Record<PaymentType, MethodRules> = {
  CASH: { awaiting: 'AWAITING_CASH', isHandedOver: true, paysFees: false },
  CARD: { awaiting: 'AWAITING_BANK', isHandedOver: false, paysFees: true },
};
