import { randomUUID } from 'node:crypto';
import type { CardVault } from './card-vault';

const TEST_CARDS = new Map([
  ['4242424242424242', { brand: 'Visa', outcome: 'pays' }],
  ['5555555555554444', { brand: 'Mastercard', outcome: 'pays' }],
  ['4000000000000341', { brand: 'Visa', outcome: 'fails' }],
]);

/** Moves no money. The outcome is in the card's reference, so it needs no state to survive a restart. */
export const testVault: CardVault = {
  async addCard({ number, expMonth, expYear }) {
    const card = TEST_CARDS.get(number);
    if (!card) throw new Error('Only test numbers are accepted.');
    const providerRef = `test_${card.outcome}_${randomUUID()}`;
    return { providerRef, brand: card.brand, last4: number.slice(-4), expMonth, expYear };
  },
  async charge(_rideId, { providerRef }) {
    return { status: providerRef.startsWith('test_pays_') ? 'SUCCEEDED' : 'DECLINED' };
  },
};
