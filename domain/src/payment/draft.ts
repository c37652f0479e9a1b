import type { Role } from '../vocabulary';
import type { Payer } from './payer';
import { leftToPay, type PayableRide, type Payment } from './payment';
import { OWING_STATES } from './states';
import { changeFor, type Transfer } from './transfers';

export interface PaymentEvent {
  actor: Role | 'SYSTEM' | 'OPERATIONS';
  type: string;
}

export interface PaymentChange {
  rideId: string;
  payment: Payment;
  transfers: Transfer[];
  /** Why it changed. A ride changes once for a command, whatever follows from it. */
  event: PaymentEvent;
}

export type PaymentEdit = Partial<Omit<Payment, 'outstandingMinor'>>;

/** A working copy of a payer, which remembers what was done to it. */
export class Draft implements Payer {
  balanceMinor: number;
  readonly rides: readonly PayableRide[];
  readonly changes = new Map<string, PaymentChange>();

  constructor(payer: Payer) {
    this.balanceMinor = payer.balanceMinor;
    this.rides = payer.rides.map((ride) => ({ ...ride }));
  }

  ride(id: string): PayableRide {
    const ride = this.rides.find((candidate) => candidate.id === id);
    if (!ride) throw new Error(`Ride ${id} is not among the payer's.`);
    return ride;
  }

  /** The outstanding amount follows from the edit, and so does PAID once nothing is left of a bill. */
  edit(ride: PayableRide, event: PaymentEvent, edit: PaymentEdit, transfers: Transfer[] = []): void {
    const edited = { ...ride.payment, ...edit };
    const outstandingMinor = Math.max(0, leftToPay(edited));
    const isPaid = outstandingMinor === 0 && OWING_STATES.includes(edited.state);
    ride.payment = { ...edited, outstandingMinor, state: isPaid ? 'PAID' : edited.state };
    this.balanceMinor += changeFor('RIDER', transfers);

    const earlier = this.changes.get(ride.id);
    this.changes.set(ride.id, {
      rideId: ride.id,
      payment: ride.payment,
      transfers: [...(earlier?.transfers ?? []), ...transfers],
      event: earlier?.event ?? event,
    });
  }
}
