import { randomUUID } from 'node:crypto';
import type { CardDetails } from '@ride-hailing/domain/card';
import type { ChargeOrder } from '../src/payments/card-vault';

/** A module with only the two methods that every vault has. It declines the card that ends in 0341. */
export const plainVault = {
  async addCard({ number, expMonth, expYear }: CardDetails) {
    const providerRef = `test_${number.endsWith('0341') ? 'fails' : 'pays'}_${randomUUID()}`;
    return { providerRef, brand: 'Visa', last4: number.slice(-4), expMonth, expYear };
  },
  async charge(_rideId: string, { providerRef }: ChargeOrder) {
    return { status: providerRef.startsWith('test_pays_') ? 'SUCCEEDED' : 'DECLINED' } as const;
  },
};
