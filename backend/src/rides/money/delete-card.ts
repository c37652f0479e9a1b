import { cardOf } from '@ride-hailing/domain/payment/payment';
import { Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { methodNamed } from '../../payments/methods';
import { lockPayer } from '../../payments/payer-lock';
import { removeCards, type Remover } from '../../payments/remove-cards';
import { cards } from '../../payments/tables';
import type { Transaction } from '../../platform/database/database';
import { seatedRide } from '../store/seats';

export async function deleteCard(
  ctx: Remover,
  tx: Transaction,
  userId: string,
  methodId: string,
): Promise<void> {
  lockPayer(tx, userId);
  const method = await methodNamed(tx, userId, methodId);
  if (method.type === 'CASH') throw new Refusal('CASH_IS_PERMANENT');
  const seated = await seatedRide(tx, userId);
  if (seated && cardOf(seated.payment.method)?.id === method.card.id) throw new Refusal('CARD_IN_USE');
  await removeCards(ctx, tx, eq(cards.id, method.card.id));
}
