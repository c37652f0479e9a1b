import type { Device } from '@ride-hailing/domain/api/accounts';
import { and, desc, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Database, Executor } from '../platform/database/database';
import type { Identity } from '../platform/identity';
import { sessions } from './tables';

/** A token names a phone, so it leaves any session that was never signed out there, such as a former owner's. */
export function saveDevice(db: Database, { sessionId }: Identity, device: Device): Promise<void> {
  return db.transaction(async (tx) => {
    if (device.pushToken) {
      await tx.orm
        .update(sessions)
        .set({ pushToken: null })
        .where(and(eq(sessions.pushToken, device.pushToken), ne(sessions.id, sessionId)));
    }
    await tx.orm
      .update(sessions)
      .set(device)
      .where(and(eq(sessions.id, sessionId), isNull(sessions.endedAt)));
  });
}

/** A person's signed-in phones, the last used first. */
export async function devicesOf(
  executor: Executor,
  userId: string,
): Promise<(Device & { sessionId: string })[]> {
  const devices = await executor.orm
    .select({ sessionId: sessions.id, pushToken: sessions.pushToken, language: sessions.language })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNotNull(sessions.language)))
    .orderBy(desc(sessions.rotatedAt));
  return devices.map((device) => ({ ...device, language: device.language! }));
}
