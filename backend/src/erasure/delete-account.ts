import { Refusal } from '@ride-hailing/domain/refusal';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { and, eq, gt } from 'drizzle-orm';
import { endSessionsOf } from '../accounts/end-sessions';
import { livingUser } from '../accounts/find-user';
import { phoneHash } from '../accounts/phone-hash';
import { savedPlaces, users } from '../accounts/tables';
import { withdrawOffer } from '../dispatch/pass-on-offer';
import { drivers } from '../fleet/tables';
import { balances } from '../ledger/tables';
import { lockPayer } from '../payments/payer-lock';
import { forgetPayer } from '../payments/remove-cards';
import type { Transaction } from '../platform/database/database';
import { referrals } from '../referrals/tables';
import { unsettledRides } from '../rides/money/read-payer';
import { seatedRide } from '../rides/store/seats';
import { rides } from '../rides/tables';
import { storeFixes } from '../rides/trace/traces';
import { deleteLinks } from '../sharing/links';
import { anonymiseRides, ridesOf } from './anonymise-rides';
import type { ErasureContext } from './context';
import { keepOpenMatters } from './kept';

export async function eraseAccount(ctx: ErasureContext, tx: Transaction, userId: string): Promise<void> {
  lockPayer(tx, userId);
  const user = await livingUser(tx, userId);
  await withdrawOffer(ctx, tx, userId);
  const seated = await seatedRide(tx, userId);
  if (seated) throw new Refusal('RIDE_ALREADY_ACTIVE', { rideId: seated.id });

  const held = await tx.orm.select().from(balances).where(eq(balances.userId, userId));
  const owes =
    held.some(({ amountMinor }) => amountMinor < 0) || (await unsettledRides(tx, userId)).length > 0;
  await keepOpenMatters(tx, user, ctx.clock.now());
  await deleteLinks(tx, userId);
  await tx.orm.delete(savedPlaces).where(eq(savedPlaces.userId, userId));
  await forgetPayer(ctx, tx, userId);
  await tx.orm.delete(drivers).where(eq(drivers.userId, userId));
  await tx.orm.delete(referrals).where(and(eq(referrals.refereeId, userId), eq(referrals.status, 'PENDING')));
  await tx.orm.update(referrals).set({ refereeId: null }).where(eq(referrals.refereeId, userId));
  const emptied = { phone: null, firstName: null, referralCode: null, deletedAt: ctx.clock.now() };
  await tx.orm
    .update(users)
    .set({ ...emptied, debtorHash: owes ? phoneHash(ctx, user.phone) : null })
    .where(eq(users.id, userId));
  await anonymiseRides(tx, userId);
  await endSessionsOf(ctx, tx, userId);
  tx.afterCommit(() => ctx.positions.forget(userId));
}

export async function deleteAccount(ctx: ErasureContext, userId: string): Promise<void> {
  // The last fixes of a trip may still be buffered, where the transaction could neither keep nor delete them.
  const recent = await ctx.db.orm
    .select({ id: rides.id })
    .from(rides)
    .where(and(ridesOf(userId), gt(rides.endedAt, ctx.clock.now() - DAY_MS)));
  await ctx.traces.flush(
    recent.map(({ id }) => id),
    (batches) => storeFixes(ctx.db, batches),
  );
  await ctx.db.transaction((tx) => eraseAccount(ctx, tx, userId));
}
