import { Refusal } from '@ride-hailing/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { PlatformContext } from '../platform/context';
import type { Executor } from '../platform/database/database';
import { plain, statement } from '../platform/database/statement';
import type { Identity } from '../platform/identity';
import { DUTY_COLUMNS, dutyOf, findDriver } from './drivers';
import { drivers } from './tables';

const PHONE = { userId: drivers.userId, sessionId: drivers.phoneSessionId };

const goOnline = statement({ ...PHONE, resume: plain<boolean>() }, (orm, { userId, sessionId, resume }) =>
  orm
    .update(drivers)
    .set({ online: true, phoneSessionId: sessionId, phoneTurn: sql`${drivers.phoneTurn} + 1` })
    .where(
      and(
        eq(drivers.userId, userId),
        eq(drivers.verificationStatus, 'VERIFIED'),
        sql`(not ${resume}::boolean or coalesce(${drivers.phoneSessionId} = ${sessionId}, true))`,
      ),
    )
    .returning(DUTY_COLUMNS),
);

const goOffline = statement(PHONE, (orm, { userId, sessionId }) =>
  orm
    .update(drivers)
    .set({ online: false })
    .where(and(eq(drivers.userId, userId), eq(drivers.phoneSessionId, sessionId)))
    .returning(DUTY_COLUMNS),
);

/** A phone that has signed out is offline, and leaves the next one free to resume a trip. */
export async function forgetPhone(executor: Executor, { userId, sessionId }: Identity): Promise<void> {
  await executor.orm
    .update(drivers)
    .set({ online: false, phoneSessionId: null })
    .where(and(eq(drivers.userId, userId), eq(drivers.phoneSessionId, sessionId)));
}

/** Makes this socket the driver's phone. To `resume`, it must be of the session that was. */
export async function setOnline(
  ctx: PlatformContext,
  { userId, sessionId }: Identity,
  socketId: string,
  resume = false,
): Promise<void> {
  const [changed] = await goOnline(ctx.db, { userId, sessionId, resume });
  if (!changed) {
    const isVerified = (await findDriver(ctx.db, userId))?.verificationStatus === 'VERIFIED';
    throw new Refusal(isVerified ? 'ONLINE_ELSEWHERE' : 'DRIVER_NOT_VERIFIED');
  }
  ctx.bus.publish('duty-changed', { ...dutyOf(changed), driverId: userId, socketId });
}

/** False, and nothing changes, unless this session is the driver's phone. */
export async function setOffline(ctx: PlatformContext, { userId, sessionId }: Identity): Promise<boolean> {
  const [changed] = await goOffline(ctx.db, { userId, sessionId });
  if (changed) ctx.bus.publish('duty-changed', { ...dutyOf(changed), driverId: userId });
  else if (!(await findDriver(ctx.db, userId))) throw new Refusal('DRIVER_NOT_VERIFIED');
  return changed !== undefined;
}
