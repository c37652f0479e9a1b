import { bill, lowerFare, type Price } from './bill';
import { drawConsequences, payFromBalance } from './consequences';
import { correct, dispute, uphold, waive } from './disputes';
import { Draft, type PaymentChange } from './draft';
import { pay, recordCharge, type ChargeAnswer } from './pay';
import type { Payer } from './payer';
import { isSuspended, type CardHold, type Method, type PayableRide } from './payment';
import { askRefund, recordRefund, type RefundAnswer, type RefundRequest } from './refunds';
import { assumeCash, stateCash, type CashStatement, type Collector } from './take-cash';
import type { Transfer } from './transfers';

export type RideCommand =
  /** The ride has just been given its fare or its fee. */
  | { type: 'BILL'; earnsReward: boolean }
  /** The ride has just been given a lower fare. */
  | { type: 'LOWER_FARE'; before: Price }
  | { type: 'STATE_CASH'; statement: CashStatement; collector: Collector }
  /** The ride's stored deadline has come. */
  | { type: 'DEADLINE' }
  | { type: 'PAY'; method: Method; hold?: CardHold | null }
  | ({ type: 'CHARGE_ANSWERED' } & ChargeAnswer)
  | ({ type: 'REFUND' } & RefundRequest)
  | ({ type: 'REFUND_ANSWERED' } & RefundAnswer)
  | { type: 'DISPUTE' }
  | { type: 'CORRECT'; receivedMinor: number }
  | { type: 'WAIVE' }
  | { type: 'UPHOLD' };

/** Money that reaches the payer's balance from outside their rides. A settlement may be negative. */
export interface BalanceCommand {
  type: 'SETTLEMENT' | 'REFERRAL_REWARD';
  amountMinor: number;
}

export type Command = (RideCommand & { rideId: string }) | BalanceCommand;

/** What must be asked of the outside once the changes are stored. */
export interface Call {
  type: 'CHARGE' | 'CAPTURE';
  rideId: string;
  amountMinor: number;
}

export interface Outcome {
  /** Empty for a repeat. */
  changes: PaymentChange[];
  /** Those of a `BalanceCommand`. The others are with their ride's change. */
  transfers: Transfer[];
  statement?: CashStatement;
  call?: Call;
  /** The rides whose referral reward is now due. */
  rewardedRideIds: string[];
}

function receive(draft: Draft, { type: reason, amountMinor }: BalanceCommand): Transfer {
  draft.balanceMinor += amountMinor;
  if (reason === 'REFERRAL_REWARD') return { from: 'REFERRALS', to: 'RIDER', amountMinor, reason };
  // Unlike credit that is merely there, money brought to the desk also pays a disputed debt.
  const event = { actor: 'OPERATIONS', type: 'PAID_BY_SETTLEMENT' } as const;
  payFromBalance(draft, event, (debt) => !isSuspended(debt));
  if (amountMinor > 0) payFromBalance(draft, event, isSuspended);
  return { from: 'SETTLEMENTS', to: 'RIDER', amountMinor, reason };
}

function act(draft: Draft, ride: PayableRide, command: RideCommand, now: number): CashStatement | void {
  switch (command.type) {
    case 'BILL':
      return bill(draft, ride, command.earnsReward);
    case 'LOWER_FARE':
      return lowerFare(draft, ride, command.before);
    case 'STATE_CASH':
      return stateCash(draft, ride, command.statement, command.collector, now);
    case 'DEADLINE':
      return assumeCash(draft, ride);
    case 'PAY':
      return pay(draft, ride, command.method, command.hold);
    case 'CHARGE_ANSWERED':
      return recordCharge(draft, ride, command);
    case 'REFUND':
      return askRefund(draft, ride, command);
    case 'REFUND_ANSWERED':
      return recordRefund(draft, ride, command);
    case 'DISPUTE':
      return dispute(draft, ride);
    case 'CORRECT':
      return correct(draft, ride, command.receivedMinor, now);
    case 'WAIVE':
      return waive(draft, ride, now);
    case 'UPHOLD':
      return uphold(draft, ride, now);
    default:
      return command satisfies never;
  }
}

/** A ride that awaits the bank has one call out. A hold is captured first, and what is above it is charged next. */
function callFor(
  command: RideCommand,
  before: Payer,
  { id: rideId, payment }: PayableRide,
): Call | undefined {
  const { state, cardHold, outstandingMinor } = payment;
  const wasAwaited = before.rides.some(
    (ride) => ride.id === rideId && ride.payment.state === 'AWAITING_BANK',
  );
  const isAnswered = command.type === 'CHARGE_ANSWERED' && !command.isLate;
  if (state !== 'AWAITING_BANK' || (wasAwaited && !isAnswered)) return undefined;
  return cardHold?.state === 'HELD'
    ? { type: 'CAPTURE', rideId, amountMinor: Math.min(outstandingMinor, cardHold.amountMinor) }
    : { type: 'CHARGE', rideId, amountMinor: outstandingMinor };
}

/** Every change to a rider's money is decided here. It throws a `Refusal`, and leaves `payer` as it was. */
export function decidePayment(payer: Payer, command: Command, now: number): Outcome {
  const draft = new Draft(payer);
  const isAboutRide = 'rideId' in command;
  const transfers = isAboutRide ? [] : [receive(draft, command)];
  const statement = isAboutRide ? act(draft, draft.ride(command.rideId), command, now) : undefined;

  const awaitingReward = draft.rides.filter(({ payment }) => payment.rewardPending);
  drawConsequences(draft);
  return {
    changes: [...draft.changes.values()],
    transfers,
    statement: statement || undefined,
    call: isAboutRide ? callFor(command, payer, draft.ride(command.rideId)) : undefined,
    rewardedRideIds: awaitingReward.filter(({ payment }) => !payment.rewardPending).map(({ id }) => id),
  };
}
