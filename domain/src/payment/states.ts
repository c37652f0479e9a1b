import type { PaymentStatus } from '../vocabulary';

export const PAYMENT_STATES = [
  'NOT_BILLED',
  'AWAITING_CASH',
  'AWAITING_BANK',
  'UNPAID',
  'CARRIED',
  'ON_LATER_BILL',
  'PAID',
  'WAIVED',
] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** What operations can decide about a payment. */
export const RULINGS = ['CORRECT', 'WAIVE', 'UPHOLD'] as const;
export type Ruling = (typeof RULINGS)[number];

export const PAYMENT_ACTIONS = [
  'STATE_CASH',
  'PAY_BY_CARD',
  'SWITCH_TO_CASH',
  'DISPUTE',
  ...RULINGS,
] as const;
export type PaymentAction = (typeof PAYMENT_ACTIONS)[number];

/** The driver states the cash, the system assumes it, and operations corrects it. */
export const CASH_DECIDERS = ['DRIVER', 'SYSTEM', 'OPERATIONS'] as const;
export type CashDecider = (typeof CASH_DECIDERS)[number];

export const SETTLEMENT_KINDS = ['CASH', 'CARD', 'BALANCE', 'LATER_RIDE', 'ROUNDING', 'WAIVER'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

interface StateRules {
  /** The coarser name that the API gives as `paymentStatus`. */
  status: PaymentStatus;
  /** AWAITED money is on its way, a DEBT is the payer's to pay, and a MOVED debt is paid with a later ride. */
  money: 'NONE' | 'AWAITED' | 'DEBT' | 'MOVED' | 'SETTLED';
  /** `obstacleTo` has the further conditions of each. */
  actions: readonly PaymentAction[];
}

const ON_ANY_BILL = ['DISPUTE', 'UPHOLD'] as const;
const ON_A_DEBT = ['PAY_BY_CARD', 'CORRECT', 'WAIVE', ...ON_ANY_BILL] as const;

export const STATE_RULES: Record<PaymentState, StateRules> = {
  NOT_BILLED: { status: 'NONE', money: 'NONE', actions: [] },
  AWAITING_CASH: {
    status: 'PENDING',
    money: 'AWAITED',
    actions: ['STATE_CASH', 'CORRECT', 'WAIVE', ...ON_ANY_BILL],
  },
  AWAITING_BANK: { status: 'PENDING', money: 'AWAITED', actions: ON_ANY_BILL },
  UNPAID: { status: 'UNPAID', money: 'DEBT', actions: ['SWITCH_TO_CASH', ...ON_A_DEBT] },
  CARRIED: { status: 'CARRIED', money: 'DEBT', actions: ['STATE_CASH', ...ON_A_DEBT] },
  ON_LATER_BILL: { status: 'CARRIED', money: 'MOVED', actions: ON_ANY_BILL },
  PAID: { status: 'PAID', money: 'SETTLED', actions: ['CORRECT', 'WAIVE', ...ON_ANY_BILL] },
  WAIVED: { status: 'WAIVED', money: 'SETTLED', actions: ON_ANY_BILL },
};

function statesWhereMoneyIs(...kinds: StateRules['money'][]): PaymentState[] {
  return PAYMENT_STATES.filter((state) => kinds.includes(STATE_RULES[state].money));
}

/** In these, and only these, something is outstanding. */
export const OWING_STATES = statesWhereMoneyIs('AWAITED', 'DEBT');
/** In these, a payment still counts against its payer. */
export const UNSETTLED_STATES = statesWhereMoneyIs('AWAITED', 'DEBT', 'MOVED');

export function isDebt(state: PaymentState): boolean {
  return STATE_RULES[state].money === 'DEBT';
}

export function isSettled(state: PaymentState): boolean {
  return STATE_RULES[state].money === 'SETTLED';
}
