import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import { boolean, nullable, number, string, type } from 'superstruct';
import { replyWith } from './saved-format';
import { createSavedStore } from './session-stores';

export type BilledRide = Ride & { receipt: Receipt };

interface ShownBill {
  /** The provisional bill as the driver's screen first showed it. The rider pays by it, so later news leaves it as it is. */
  bill: BilledRide | null;
  isSent: boolean;
}

const BILL = replyWith<BilledRide>({ id: string(), receipt: type({ fare: number(), total: number() }) });

export const useShownBill = createSavedStore<ShownBill>(
  'shown-bill',
  { bill: null, isSent: false },
  { bill: nullable(BILL), isSent: boolean() },
);

export function billShownFor(rideId: string, { bill } = useShownBill.getState()): BilledRide | null {
  return bill?.id === rideId ? bill : null;
}
