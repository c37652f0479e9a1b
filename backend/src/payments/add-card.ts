import type { NewCard, PaymentMethod } from '@ride-hailing/domain/api/payments';
import { readCard } from '@ride-hailing/domain/card';
import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { HOUR_MS } from '@ride-hailing/domain/timings';
import { CARD_COUNTRIES } from '@ride-hailing/domain/vocabulary';
import { livingUser } from '../accounts/find-user';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limits';
import { askVault } from './ask-vault';
import type { PaymentsContext } from './context';
import { cardsOf, cardView } from './methods';
import { lockPayer } from './payer-lock';
import { cards } from './tables';

const MAX_CARDS = 20;
/** Keeps an account from being used to try out stolen numbers. */
const TRIES_PER_HOUR = 30;

export async function addCard(ctx: PaymentsContext, userId: string, typed: NewCard): Promise<PaymentMethod> {
  const { vault, clock } = ctx;
  const [user, savedCards] = await Promise.all([livingUser(ctx.db, userId), cardsOf(ctx.db, userId)]);
  const allowed = typed.cityId
    ? ctx.cities.get(typed.cityId).cardsAllowed
    : CARD_COUNTRIES.includes(user.countryCode);
  if (!vault || !allowed) throw new Refusal('CARDS_NOT_ALLOWED');
  if (savedCards.length >= MAX_CARDS)
    throw invalidField('number', { type: 'TOO_MANY_CARDS', most: MAX_CARDS });

  const details = readCard(typed, clock.now());
  await spend(ctx.counters, [{ name: `cards:${userId}`, most: TRIES_PER_HOUR, windowMs: HOUR_MS }]);
  const { providerRef, brand, last4, expMonth, expYear } = await askVault(clock, () =>
    vault.addCard(details),
  ).catch((error: unknown) => {
    // A vault's own error may quote the number, so it goes no further.
    throw error instanceof Refusal ? error : new Refusal('CARD_REFUSED');
  });

  const card = { id: newId(), userId, providerRef, brand, last4, expMonth, expYear, isFavorite: false };
  await ctx.db.transaction(async (tx) => {
    // The account may have been deleted while the vault was answering.
    lockPayer(tx, userId);
    await livingUser(tx, userId);
    await tx.orm.insert(cards).values(card);
  });
  return cardView(card);
}
