import type { CardDetails } from '@ride-hailing/domain/card';
import type { Currency } from '@ride-hailing/domain/vocabulary';

export interface SavedCard {
  providerRef: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

export interface ChargeOrder {
  providerRef: string;
  amountMinor: number;
  currency: Currency;
  idempotencyKey: string;
}

export interface CardVault {
  /** Rejects if the card cannot be saved. */
  addCard(details: CardDetails): Promise<SavedCard>;
  /**
   * Resolves only with a known outcome. A rejection or a time-out means "unknown", and the call is repeated with the
   * same key, which must never take the money twice.
   */
  charge(rideId: string, order: ChargeOrder): Promise<{ status: 'SUCCEEDED' | 'DECLINED' }>;
}
