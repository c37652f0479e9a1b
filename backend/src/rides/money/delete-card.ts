import { Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { cardNamed } from '../../payments/methods';
import { lockPayer } from '../../payments/payer-lock';
import { cards } from '../../payments/tables';
import type { Transaction } from '../../platform/database/database';
import { seatedRide } from '../store/seats';

export async function deleteCard(tx: Transaction, userId: string, methodId: string): Promise<void> {
  lockPayer(tx, userId);
  const card = await cardNamed(tx, userId, methodId);
  if (!card) throw new Refusal('CASH_IS_PERMANENT');
  if ((await seatedRide(tx, userId))?.paymentMethodId === card.id) throw new Refusal('CARD_IN_USE');
  await tx.orm.delete(cards).where(eq(cards.id, card.id));
}
