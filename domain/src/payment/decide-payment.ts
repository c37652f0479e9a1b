import { bill, lowerFare, type Price } from './bill';
import { drawConsequences, payFromBalance } from './consequences';
import { correct, dispute, uphold, waive } from './disputes';
import { Draft, type PaymentChange } from './draft';
import { pay, recordCharge, type ChargeOutcome } from './pay';
import type { Payer } from './payer';
import { cardOf, isSuspended, type Method, type PayableRide } from './payment';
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
  | { type: 'PAY'; method: Method }
  | { type: 'CHARGE_ANSWERED'; outcome: ChargeOutcome }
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
  type: 'CHARGE';
  rideId: string;
  cardId: string;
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
      return pay(draft, ride, command.method);
    case 'CHARGE_ANSWERED':
      return recordCharge(draft, ride, command.outcome);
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

/** Coming to await the bank is what calls for a charge. */
function callFor(before: PayableRide, { id, payment }: PayableRide): Call | undefined {
  if (payment.state !== 'AWAITING_BANK' || before.payment.state === payment.state) return undefined;
  return {
    type: 'CHARGE',
    rideId: id,
    cardId: cardOf(payment.method)!.id,
    amountMinor: payment.outstandingMinor,
  };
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
    call: payer.rides.map((before) => callFor(before, draft.ride(before.id))).find(Boolean),
    rewardedRideIds: awaitingReward.filter(({ payment }) => !payment.rewardPending).map(({ id }) => id),
  };
}
