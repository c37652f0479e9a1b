import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { hasExpired } from '@ride-hailing/domain/card-expiry';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { CityRow } from '../areas/tables';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import type { PaymentsContext } from './context';
import { lockPayer } from './payer-lock';
import { cards, type CardRow } from './tables';

const NO_CARD = { brand: null, last4: null, expMonth: null, expYear: null, providerRef: null };

const selectCards = statement({ userId: cards.userId }, (orm, { userId }) =>
  orm.select().from(cards).where(eq(cards.userId, userId)).orderBy(cards.id),
);

export function cardsOf(executor: Executor, userId: string): Promise<CardRow[]> {
  return selectCards(executor, { userId });
}

export function cardView(card: CardRow): PaymentMethod {
  return { ...card, type: 'CARD' };
}

/** Cash comes first. It has no row, and its id is its owner's. */
export async function listMethods(executor: Executor, userId: string): Promise<PaymentMethod[]> {
  const saved = await cardsOf(executor, userId);
  const isFavorite = !saved.some((card) => card.isFavorite);
  return [{ ...NO_CARD, id: userId, userId, type: 'CASH', isFavorite }, ...saved.map(cardView)];
}

/** The card that a method's id names, or null for Cash. */
export async function cardNamed(
  executor: Executor,
  userId: string,
  methodId: string,
): Promise<CardRow | null> {
  if (methodId === userId) return null;
  return found((await cardsOf(executor, userId)).find((card) => card.id === methodId));
}

export function takesCards(ctx: PaymentsContext, city: CityRow): boolean {
  return ctx.vault !== undefined && city.cardsAllowed;
}

export function checkCardUsable(ctx: PaymentsContext, card: CardRow, city: CityRow): void {
  if (!takesCards(ctx, city)) throw new Refusal('CARDS_NOT_ALLOWED');
  if (hasExpired(card, ctx.clock.now())) throw new Refusal('CARD_EXPIRED');
}

export async function chooseFavorite(
  ctx: PaymentsContext,
  tx: Transaction,
  userId: string,
  methodId: string,
): Promise<void> {
  lockPayer(tx, userId);
  const card = await cardNamed(tx, userId, methodId);
  if (card && hasExpired(card, ctx.clock.now())) throw new Refusal('CARD_EXPIRED');
  await tx.orm.update(cards).set({ isFavorite: false }).where(eq(cards.userId, userId));
  if (card) await tx.orm.update(cards).set({ isFavorite: true }).where(eq(cards.id, card.id));
}
