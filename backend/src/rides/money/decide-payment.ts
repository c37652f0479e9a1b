import { readAmount } from '@ride-hailing/domain/money';
import type { Reason } from '@ride-hailing/domain/reasons';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { driverAccount, platformAccount, riderAccount } from '../../ledger/post';
import { riderEntriesOn } from '../../ledger/rider-entries';
import type { Transaction } from '../../platform/database/database';
import type { RideEvent, RidesContext } from '../context';
import { lockRide } from '../store/find-ride';
import { saveRide } from '../store/save-ride';
import type { RideRow } from '../tables';
import { moveMoney, type MoneyChange } from './move-money';

export type PaymentDecision = { note?: string; version?: number } & (
  | { action: 'WAIVE' | 'UPHOLD' }
  /** `received` is all the cash that the driver really took, in major units. */
  | { action: 'CORRECT'; received: number }
);

type Ruling = Pick<MoneyChange, 'changes' | 'transfers'>;

function refuse(reason: Reason): Refusal {
  return new Refusal('WRONG_RIDE_STATUS', { reason });
}

/** The platform pays: it forgives what is owed or, on a paid ride, gives the fare back as credit. */
function waive(ride: RideRow): Ruling {
  const amountMinor = ride.outstandingMinor || (ride.fare?.fareMinor ?? ride.feeMinor);
  return {
    changes: { paymentStatus: 'WAIVED', outstandingMinor: 0 },
    transfers: [
      { from: platformAccount('WAIVERS'), to: riderAccount(ride.payerId!), amountMinor, reason: 'WAIVER' },
    ],
  };
}

/** What was paid above the bill, by every means and rounding, and so became the rider's credit. */
async function overpaidOn(tx: Transaction, ride: RideRow): Promise<number> {
  const { creditMinor, carriedDebtMinor } = ride.bill!;
  const enteredMinor = (await riderEntriesOn(tx, ride)).reduce(
    (total, entry) => total + entry.amountMinor,
    0,
  );
  return Math.max(0, enteredMinor + creditMinor - carriedDebtMinor);
}

async function correct(tx: Transaction, ride: RideRow, received: number): Promise<Ruling> {
  if (ride.status !== 'COMPLETED' || !ride.driverId) throw refuse({ type: 'NO_CASH_TO_CORRECT' });
  const receivedMinor = readAmount('received', received, ride.tariff.currency);
  const differenceMinor = receivedMinor - (ride.cashReceivedMinor ?? 0);
  // Taking back what became credit leaves no debt on this ride.
  const creditedMinor = await overpaidOn(tx, ride);
  const outstandingMinor = Math.max(0, ride.outstandingMinor - differenceMinor - creditedMinor);
  const [from, to] = [driverAccount(ride.driverId), riderAccount(ride.payerId!)];
  return {
    changes: {
      cashReceivedMinor: receivedMinor,
      outstandingMinor,
      paymentStatus: outstandingMinor ? 'UNPAID' : 'PAID',
    },
    transfers: [{ from, to, amountMinor: differenceMinor, reason: 'CORRECTION' }],
  };
}

/** Operations' word on a ride's payment, which also closes its dispute. */
export async function decidePayment(
  ctx: RidesContext,
  tx: Transaction,
  rideId: string,
  decision: PaymentDecision,
): Promise<RideRow> {
  const ride = found(await lockRide(tx, rideId));
  const event: RideEvent = { actor: 'OPERATIONS', type: `PAYMENT_${decision.action}`, note: decision.note };
  const closed = { disputeStatus: ride.disputeStatus === 'OPEN' ? 'DECIDED' : ride.disputeStatus } as const;
  if (decision.action === 'UPHOLD' || (decision.action === 'WAIVE' && ride.paymentStatus === 'WAIVED')) {
    return ride.disputeStatus === 'OPEN' ? saveRide(ctx, tx, ride, closed, event) : ride;
  }

  // A waiver meant for a remainder would refund the whole fare if the rider has paid since.
  if ((decision.version ?? ride.version) !== ride.version) throw new Refusal('WRONG_RIDE_STATUS');
  if (ride.paymentStatus === 'NONE' || ride.paymentStatus === 'WAIVED')
    throw refuse({ type: 'NOTHING_TO_PAY' });
  if (ride.paymentStatus === 'PENDING') throw refuse({ type: 'PAYMENT_PENDING' });
  if (ride.carriedToRideId) throw refuse({ type: 'DEBT_CARRIED', rideId: ride.carriedToRideId });
  if (!ride.payerId) throw refuse({ type: 'RIDER_DELETED' });
  const { changes, transfers } =
    decision.action === 'CORRECT' ? await correct(tx, ride, decision.received) : waive(ride);
  return moveMoney(ctx, tx, ride, { changes: { ...changes, ...closed }, transfers, event });
}
