import type { CardSetup } from '@ride-hailing/domain/api/cards';
import { failedWith } from '../../services/api-error';
import { fetchCardHold, fetchCardSetup } from '../../services/api/cards';
import { serverNow } from '../../services/server-clock';
import type { BankFailure, BankStep } from '../../store/bank-step';

export type BankAnswer =
  | { type: 'NONE_YET' | BankFailure }
  /** The hold stands or is gone. Repeating the call tells which, and acts on it. */
  | { type: 'HOLD_DECIDED' }
  | { type: 'CARD_SAVED'; cardId: string; alreadySaved: boolean };

/** Coming back from the page proves nothing, so the server is asked. It changes nothing, and can be polled. */
export async function fetchBankAnswer({ purpose, actionUrl, expiresAt }: BankStep): Promise<BankAnswer> {
  if ('setupId' in purpose) {
    return fetchCardSetup(purpose.setupId).then(setupAnswer, (error: unknown) => {
      if (failedWith(error, 'NOT_FOUND')) return { type: 'EXPIRED' };
      throw error;
    });
  }
  const { hold } = await fetchCardHold();
  if (!hold) return { type: serverNow() < Date.parse(expiresAt) ? 'HOLD_DECIDED' : 'EXPIRED' };
  if (hold.state === 'SUCCEEDED') return { type: 'HOLD_DECIDED' };
  // Another page is the challenge of another phone, whose approval must not book this one's trip.
  return { type: hold.actionUrl && hold.actionUrl !== actionUrl ? 'EXPIRED' : 'NONE_YET' };
}

function setupAnswer({ state, card, alreadySaved }: CardSetup): BankAnswer {
  switch (state) {
    case 'PENDING':
    case 'NEEDS_PAYER':
      return { type: 'NONE_YET' };
    case 'SUCCEEDED':
      // Without a card, it was saved and has been deleted since.
      return card ? { type: 'CARD_SAVED', cardId: card.id, alreadySaved } : { type: 'EXPIRED' };
    case 'DECLINED':
    case 'EXPIRED':
      return { type: state };
  }
}
