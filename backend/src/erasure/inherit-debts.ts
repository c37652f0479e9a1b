import { and, eq, inArray } from 'drizzle-orm';
import type { AccountsContext } from '../accounts/context';
import { phoneHash } from '../accounts/phone-hash';
import { users, type UserRow } from '../accounts/tables';
import { post } from '../ledger/post';
import { balances } from '../ledger/tables';
import { lockPayer } from '../payments/payer-lock';
import type { Transaction } from '../platform/database/database';
import { IS_UNSETTLED, payments } from '../rides/money/tables';
import { rides } from '../rides/tables';

/** A number that signs up again takes back what its deleted account owed. */
export async function inheritDebts(
  ctx: Pick<AccountsContext, 'clock' | 'sessions'>,
  tx: Transaction,
  user: UserRow,
): Promise<void> {
  const sameNumber = eq(users.debtorHash, phoneHash(ctx, user.phone!));
  for (const { id } of await tx.orm
    .update(users)
    .set({ debtorHash: null })
    .where(sameNumber)
    .returning({ id: users.id })) {
    lockPayer(tx, id);
    const owed = await tx.orm
      .update(payments)
      .set({ payerId: user.id })
      .where(and(eq(payments.payerId, id), IS_UNSETTLED))
      .returning({ rideId: payments.rideId });
    await tx.orm
      .update(rides)
      .set({ riderId: user.id, hiddenForRider: true })
      .where(
        inArray(
          rides.id,
          owed.map(({ rideId }) => rideId),
        ),
      );
    for (const { role, currency, amountMinor } of await tx.orm
      .select()
      .from(balances)
      .where(eq(balances.userId, id))) {
      // A rider's balance moves whole, because the unpaid rides above are part of it.
      if (role === 'DRIVER' && amountMinor >= 0) continue;
      const [from, to] = [
        { holder: role, userId: id },
        { holder: role, userId: user.id },
      ];
      post(tx, {
        at: ctx.clock.now(),
        currency,
        rideId: null,
        transfers: [{ from, to, amountMinor, reason: 'INHERITED_DEBT' }],
      });
    }
  }
}
