import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { isExpiredCard } from '../payments/method-text';

export interface RidePayment {
  method: PaymentMethod;
  /** Why Cash replaces the card that the rider would have paid with. */
  cashInstead: 'city' | 'debt' | 'expired' | null;
}

interface Terms {
  cardsAllowed: boolean;
  cashOnly: boolean;
}

/** The method that pays for this ride. The favorite itself is never changed here. */
export function ridePayment(
  methods: readonly PaymentMethod[],
  chosenId: string | null,
  terms: Terms,
): RidePayment | undefined {
  const cash = methods.find(({ type }) => type === 'CASH');
  const wanted = methods.find(({ id }) => id === chosenId) ?? methods.find(({ isFavorite }) => isFavorite);
  if (!cash) return undefined;
  const cashInstead = wanted ? obstacleTo(wanted, terms) : null;
  return { method: wanted && !cashInstead ? wanted : cash, cashInstead };
}

function obstacleTo(method: PaymentMethod, terms: Terms): RidePayment['cashInstead'] {
  switch (method.type) {
    case 'CASH':
      return null;
    case 'CARD':
      if (!terms.cardsAllowed) return 'city';
      if (terms.cashOnly) return 'debt';
      return isExpiredCard(method) ? 'expired' : null;
  }
}
