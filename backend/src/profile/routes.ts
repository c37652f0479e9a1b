import { AccountChange, User } from '@ride-hailing/domain/api/accounts';
import { Refusal } from '@ride-hailing/domain/refusal';
import { and, eq } from 'drizzle-orm';
import type { AccountsContext } from '../accounts/context';
import { livingUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import { findDriver } from '../fleet/drivers';
import { lockPayer } from '../payments/payer-lock';
import type { Transaction } from '../platform/database/database';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { acceptReferralCode } from '../referrals/accept-code';
import { rides } from '../rides/tables';
import { deletedTripsOf } from './deleted-trips';
import { describeUser } from './describe-user';
import { removeSavedPlace, savedPlacesOf, savePlace } from './saved-places';

type ProfileContext = Pick<AccountsContext, 'db' | 'sessions'>;

async function changeAccount(
  ctx: ProfileContext,
  tx: Transaction,
  userId: string,
  change: AccountChange,
): Promise<User> {
  const { firstName, lastMode, referralCode } = change;
  lockPayer(tx, userId);
  const user = await livingUser(tx, userId);
  if (lastMode === 'DRIVER' && !(await findDriver(tx, userId))) throw new Refusal('DRIVER_NOT_VERIFIED');
  if (referralCode) {
    const completed = await tx.orm
      .select({ id: rides.id })
      .from(rides)
      .where(and(eq(rides.riderId, userId), eq(rides.status, 'COMPLETED')))
      .limit(1);
    await acceptReferralCode(ctx, tx, { ...user, hasRidden: completed.length > 0 }, referralCode);
  }
  if (firstName || lastMode)
    await tx.orm.update(users).set({ firstName, lastMode }).where(eq(users.id, userId));
  return describeUser(tx, userId);
}

export function registerProfileRoutes(app: Http, ctx: ProfileContext): void {
  serve(app, 'GET /account', ({ identity }) => describeUser(ctx.db, identity.userId));
  serve(app, 'PATCH /account', ({ identity, body }) =>
    ctx.db.transaction((tx) => changeAccount(ctx, tx, identity.userId, body)),
  );
  serve(app, 'GET /account/deleted-trips', ({ identity }) => deletedTripsOf(ctx.db, identity.userId));
  serve(app, 'GET /account/places', ({ identity }) => savedPlacesOf(ctx.db, identity.userId));
  serve(app, 'PUT /account/places/:kind', ({ identity, params, body }) =>
    ctx.db.transaction((tx) => savePlace(tx, identity.userId, params.kind, body)),
  );
  serve(app, 'DELETE /account/places/:kind', ({ identity, params }) =>
    ctx.db.transaction((tx) => removeSavedPlace(tx, identity.userId, params.kind)),
  );
}
