import { carryLimit, type CreditAndDebt } from '../cash';
import { METHOD_RULES } from './methods';
import { isSuspended, type Method, type PayableRide } from './payment';
import { isDebt, STATE_RULES } from './states';

/** One rider's money in one currency. */
export interface Payer {
  /** Credit is positive. */
  balanceMinor: number;
  /** Oldest first: every unsettled ride, the active one, and any other that a command is about. */
  rides: readonly PayableRide[];
}

function totalOutstanding(rides: readonly PayableRide[]): number {
  return rides.reduce((total, { payment }) => total + payment.outstandingMinor, 0);
}

/** The balance less what particular rides account for: credit, or a debt that operations entered. */
export function freeBalance({ balanceMinor, rides }: Payer): number {
  return balanceMinor + totalOutstanding(rides);
}

function carriedRides({ rides }: Payer): PayableRide[] {
  return rides.filter(({ payment }) => payment.state === 'CARRIED' && !isSuspended(payment));
}

/** The earlier rides whose debt goes on a bill that is paid this way. */
export function debtsCollectedBy({ type }: Method, payer: Payer): PayableRide[] {
  return METHOD_RULES[type].isHandedOver ? carriedRides(payer) : [];
}

/** What a bill that is paid this way would count now. */
export function creditAndDebt(payer: Payer, method: Method): CreditAndDebt {
  const freeMinor = freeBalance(payer);
  return {
    creditMinor: Math.max(0, freeMinor),
    carriedDebtMinor: Math.max(0, -freeMinor) + totalOutstanding(debtsCollectedBy(method, payer)),
  };
}

/** What is overdue on a ride: a debt, or the earlier debt on a bill that is still awaited. */
function overdueOn({ payment }: PayableRide): number {
  if (isSuspended(payment)) return 0;
  if (isDebt(payment.state)) return payment.outstandingMinor;
  return STATE_RULES[payment.state].money === 'AWAITED' ? payment.carriedDebtMinor : 0;
}

/** A first debt can always be carried, and a further one while all that is owed is within the limit. */
export function mayCarry(payer: Payer, unpaid: PayableRide): boolean {
  const isFirst =
    unpaid.payment.carriedDebtMinor === 0 &&
    carriedRides(payer).length === 0 &&
    !payer.rides.some(({ payment }) => payment.state === 'ON_LATER_BILL');
  const owedMinor = payer.rides.reduce(
    (total, ride) => total + (ride === unpaid ? ride.payment.outstandingMinor : overdueOn(ride)),
    Math.max(0, -freeBalance(payer)),
  );
  return isFirst || owedMinor <= carryLimit(unpaid.tariff.minimumMinor);
}
