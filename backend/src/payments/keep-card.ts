import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { newId } from '../platform/ids';
import type { SavedCard } from './card-vault';
import type { VaultContext } from './context';
import { cardsOf } from './methods';
import { lockPayer } from './payer-lock';
import { removeAtProvider } from './remove-cards';
import { cards, vaultCalls, type CallRow } from './tables';
import { noteReport, type CallReport } from './vault-calls';

const PRINTED = ['brand', 'last4', 'expMonth', 'expYear'] satisfies (keyof SavedCard)[];

/** Records a report of a card being saved. A card that the account has already, or whose account is gone, is not kept. */
export async function keepCard(
  ctx: VaultContext,
  tx: Transaction,
  call: CallRow,
  report: CallReport,
): Promise<void> {
  if (call.payerId) lockPayer(tx, call.payerId);
  const known = await noteReport(tx, ctx.clock.now(), call.id, report);
  const { card } = report;
  if (!known || !card) return;
  const userId = known.payerId;
  if (!userId) return removeAtProvider(ctx, tx, card.providerRef);

  const twin = (await cardsOf(tx, userId)).find((saved) => PRINTED.every((key) => saved[key] === card[key]));
  const saved = { cardId: twin?.id ?? newId(), alreadySaved: twin !== undefined };
  if (twin) removeAtProvider(ctx, tx, card.providerRef);
  else await tx.orm.insert(cards).values({ ...card, id: saved.cardId, userId, isFavorite: false });
  await tx.orm.update(vaultCalls).set({ saved }).where(eq(vaultCalls.id, call.id));
}
