import type { IncomingHttpHeaders } from 'node:http';
import type { CardDetails } from '@ride-hailing/domain/card';
import type { Currency, Language } from '@ride-hailing/domain/vocabulary';

export interface SavedCard {
  providerRef: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

/** How a call stands. `reference` is the provider's own id for it, which later calls are given back. */
export type Answer = { reference?: string } & (
  | { status: 'SUCCEEDED'; card?: SavedCard }
  | { status: 'DECLINED' | 'PENDING' }
  | { status: 'NEEDS_PAYER'; actionUrl: string; expiresAt?: number }
);

export interface Order {
  /** Names the call everywhere. A repeat has the same key, and must never move money twice. */
  idempotencyKey: string;
  /** Where the provider's callbacks reach `readCallback`. */
  callbackUrl: string;
}

/** The payer is there, and can be sent to a page that ends at `returnUrl`. */
export interface PayerOrder extends Order {
  returnUrl: string;
}

export interface SetupOrder extends PayerOrder {
  payerId: string;
  language?: Language;
}

export interface MoneyOrder extends Order {
  amountMinor: number;
  currency: Currency;
}

export interface ChargeOrder extends MoneyOrder {
  providerRef: string;
}

/** An earlier call. */
export interface Earlier {
  idempotencyKey: string;
  reference?: string;
}

export interface Question extends Earlier {
  type: 'SAVE_CARD' | 'HOLD' | 'CAPTURE' | 'CHARGE' | 'REFUND';
  rideId?: string;
  providerRef?: string;
  /** The hold of a capture, or the payment of a refund. */
  about?: Earlier;
}

/**
 * A card provider. It needs `charge`, and `addCard` or `openCardPage`. Except from `addCard`, a rejection means that the
 * outcome is unknown. An answer counts however late it comes.
 */
export interface CardVault {
  /** Rejects, or answers DECLINED, if the card cannot be saved. */
  addCard?(details: CardDetails, order: SetupOrder): Promise<SavedCard | Answer>;
  /** Answers NEEDS_PAYER with the provider's card form. The card comes later, from `lookUp` or a callback. */
  openCardPage?(order: SetupOrder): Promise<Answer>;
  /** Has the app use its own card sheet although there is a page. */
  keepsCardSheet?: boolean;
  /** Without the payer, so a challenge counts as DECLINED. */
  charge(rideId: string, order: ChargeOrder): Promise<Answer>;

  hold?(order: ChargeOrder & PayerOrder): Promise<Answer>;
  /** Takes at most the hold, once, and lets the rest go. DECLINED if the hold has lapsed. */
  capture?(rideId: string, order: MoneyOrder & { hold: Earlier }): Promise<Answer>;
  /** Also ends a hold's open challenge. Resolves too if nothing is held any more. */
  release?(hold: Earlier): Promise<void>;
  refund?(rideId: string, order: MoneyOrder & { payment: Earlier }): Promise<Answer>;
  /** Resolves too if the card is gone already. */
  removeCard?(providerRef: string): Promise<void>;

  /** How a call stands now. NOT_FOUND says that the provider never got it. */
  lookUp?(question: Question): Promise<Answer | { status: 'NOT_FOUND' }>;
  /** Rejects a callback that is not the provider's. */
  readCallback?(callback: { body: Buffer; headers: IncomingHttpHeaders }): Promise<(Answer & Earlier)[]>;
  /** How long the provider remembers a key: 24 hours unless given. */
  keyLifeMs?: number;
}
