import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { hasExpired } from '@ride-hailing/domain/card-expiry';
import type { ByMethod, Method } from '@ride-hailing/domain/payment/payment';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { CityRow } from '../areas/tables';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import type { PaymentsContext } from './context';
import { lockPayer } from './payer-lock';
import { cards, type CardRow } from './tables';

export type SavedMethod = ByMethod<{ CASH: unknown; CARD: { card: CardRow } }>;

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

export async function methodNamed(
  executor: Executor,
  userId: string,
  methodId: string,
): Promise<SavedMethod> {
  if (methodId === userId) return { type: 'CASH' };
  return { type: 'CARD', card: found((await cardsOf(executor, userId)).find(({ id }) => id === methodId)) };
}

/** What a ride keeps of a method. */
export function methodOnRide(method: SavedMethod): Method {
  switch (method.type) {
    case 'CASH':
      return method;
    case 'CARD': {
      const { id, brand, last4 } = method.card;
      return { type: 'CARD', card: { id, brand, last4 } };
    }
  }
}

export function takesCards({ vault }: Pick<PaymentsContext, 'vault'>, city: CityRow): boolean {
  return vault !== undefined && city.cardsAllowed;
}

export function checkUsable(
  ctx: Pick<PaymentsContext, 'vault' | 'clock'>,
  method: SavedMethod,
  city: CityRow,
): void {
  if (method.type === 'CASH') return;
  if (!takesCards(ctx, city)) throw new Refusal('CARDS_NOT_ALLOWED');
  if (hasExpired(method.card, ctx.clock.now())) throw new Refusal('CARD_EXPIRED');
}

export async function chooseFavorite(
  ctx: Pick<PaymentsContext, 'clock'>,
  tx: Transaction,
  userId: string,
  methodId: string,
): Promise<void> {
  lockPayer(tx, userId);
  const method = await methodNamed(tx, userId, methodId);
  const card = method.type === 'CARD' && method.card;
  if (card && hasExpired(card, ctx.clock.now())) throw new Refusal('CARD_EXPIRED');
  await tx.orm.update(cards).set({ isFavorite: false }).where(eq(cards.userId, userId));
  if (card) await tx.orm.update(cards).set({ isFavorite: true }).where(eq(cards.id, card.id));
}
