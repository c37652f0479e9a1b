import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { isExpiredCard } from '../payments/method-text';

export interface RidePayment {
  method: PaymentMethod;
  /** Why Cash replaces the card that the rider would have paid with. */
  cashInstead: 'city' | 'standing' | 'expired' | null;
}

/** The method that pays for this ride. The favorite itself is never changed here. */
export function ridePayment(
  methods: readonly PaymentMethod[],
  chosenId: string | null,
  terms: { cardsAllowed: boolean; cashOnly: boolean },
): RidePayment | undefined {
  const cash = methods.find(({ type }) => type === 'CASH');
  const wanted = methods.find(({ id }) => id === chosenId) ?? methods.find(({ isFavorite }) => isFavorite);
  if (!cash) return undefined;
  if (wanted?.type !== 'CARD') return { method: cash, cashInstead: null };
  if (!terms.cardsAllowed) return { method: cash, cashInstead: 'city' };
  if (terms.cashOnly) return { method: cash, cashInstead: 'standing' };
  return isExpiredCard(wanted)
    ? { method: cash, cashInstead: 'expired' }
    : { method: wanted, cashInstead: null };
}
