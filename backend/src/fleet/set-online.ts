import type { OnlineRequest } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { plain, statement } from '../platform/database/statement';
import type { Identity } from '../platform/identity';
import type { FleetContext } from './context';
import { dutyOf, findDriver } from './drivers';
import { drivers } from './tables';

const duty = { online: drivers.online, verificationStatus: drivers.verificationStatus, kinds: drivers.kinds };
const PHONE = { userId: drivers.userId, sessionId: drivers.phoneSessionId };

const goOnline = statement({ ...PHONE, resume: plain<boolean>() }, (orm, { userId, sessionId, resume }) =>
  orm
    .update(drivers)
    .set({ online: true, phoneSessionId: sessionId })
    .where(
      and(
        eq(drivers.userId, userId),
        eq(drivers.verificationStatus, 'VERIFIED'),
        sql`(not ${resume}::boolean or coalesce(${drivers.phoneSessionId} = ${sessionId}, true))`,
      ),
    )
    .returning(duty),
);

const goOffline = statement(PHONE, (orm, { userId, sessionId }) =>
  orm
    .update(drivers)
    .set({ online: false })
    .where(and(eq(drivers.userId, userId), eq(drivers.phoneSessionId, sessionId)))
    .returning(duty),
);

/** A phone that has signed out is offline, and leaves the next one free to resume a trip. */
export async function forgetPhone(executor: Executor, { userId, sessionId }: Identity): Promise<void> {
  await executor.orm
    .update(drivers)
    .set({ online: false, phoneSessionId: null })
    .where(and(eq(drivers.userId, userId), eq(drivers.phoneSessionId, sessionId)));
}

/** Going online makes this socket the driver's phone. Going offline on any other phone changes nothing. */
export async function setOnline(
  ctx: FleetContext,
  { userId, sessionId }: Identity,
  socketId: string,
  { online, resume = false }: OnlineRequest,
): Promise<void> {
  const [changed] = await (online ? goOnline : goOffline)(ctx.db, { userId, sessionId, resume });
  if (changed) {
    ctx.bus.publish('duty-changed', {
      ...dutyOf(changed),
      driverId: userId,
      socketId: online ? socketId : undefined,
    });
    return;
  }
  const driver = await findDriver(ctx.db, userId);
  if (!driver || (online && driver.verificationStatus !== 'VERIFIED'))
    throw new Refusal('DRIVER_NOT_VERIFIED');
  if (online) throw new Refusal('ONLINE_ELSEWHERE');
}
