import type { PaymentDecisionInput } from '@ride-hailing/domain/api/operations';
import type { PaymentPreview } from '@ride-hailing/domain/api/payments';
import { toMajor } from '@ride-hailing/domain/money';
import { readAmount } from '@ride-hailing/domain/read-money';
import { keptAsCredit } from '@ride-hailing/domain/payment/payment';
import { changeFor } from '@ride-hailing/domain/payment/transfers';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import type { z } from 'zod';
import { amountIn, balancesOf } from '../../ledger/balances';
import type { Transaction } from '../../platform/database/database';
import type { RideWriter } from '../context';
import { lockRideAndPayer } from '../store/find-ride';
import type { RideRow } from '../tables';
import { changePayment, decideOrder, type Order } from './change-payment';
import type { MoneyContext } from './context';

type StaffDecision = z.output<typeof PaymentDecisionInput>;

function orderFor(ride: RideRow, decision: StaffDecision): Order {
  const movesNothing =
    decision.action === 'UPHOLD' || (decision.action === 'WAIVE' && ride.payment.state === 'WAIVED');
  // A waiver meant for a remainder would refund the whole fare if the rider has paid since.
  if (!movesNothing && (decision.version ?? ride.version) !== ride.version)
    throw new Refusal('WRONG_RIDE_STATUS');
  const event = { note: decision.note };
  if (decision.action !== 'CORRECT') return { command: { type: decision.action }, event };
  const receivedMinor = readAmount('received', decision.received, ride.tariff.currency);
  return { command: { type: 'CORRECT', receivedMinor }, event };
}

/** Operations' word on a ride's payment, which also closes its dispute. */
export async function ruleOnPayment(
  ctx: RideWriter,
  tx: Transaction,
  rideId: string,
  decision: StaffDecision,
): Promise<RideRow> {
  return (await changePayment(ctx, tx, rideId, (ride) => orderFor(ride, decision))).ride;
}

/** What `ruleOnPayment` would move. */
export function previewRuling(
  { db, clock }: Pick<MoneyContext, 'db' | 'clock'>,
  rideId: string,
  decision: StaffDecision,
): Promise<PaymentPreview> {
  return db.transaction(async (tx) => {
    const ride = found(await lockRideAndPayer(tx, rideId));
    const { currency } = ride.tariff;
    const { payer, outcome } = await decideOrder(tx, ride, orderFor(ride, decision), clock.now());
    const { payment = ride.payment, transfers = [] } =
      outcome.changes.find((change) => change.rideId === ride.id) ?? {};
    const [riderMinor, driverMinor] = [changeFor('RIDER', transfers), changeFor('DRIVER', transfers)];
    const driverHas = ride.driverId ? await balancesOf(tx, ride.driverId, 'DRIVER') : [];
    const major = (amountMinor: number): number => toMajor(amountMinor, currency);
    return {
      state: payment.state,
      owed: major(payment.outstandingMinor),
      keptAsCredit: major(keptAsCredit(payment)),
      rider: { change: major(riderMinor), balance: major(payer.balanceMinor + riderMinor) },
      driver: {
        change: major(driverMinor),
        balance: major(amountIn(driverHas, currency) + driverMinor),
        heldChange: major(payment.heldMinor - ride.payment.heldMinor),
      },
      platform: { change: major(-riderMinor - driverMinor) },
    };
  });
}
