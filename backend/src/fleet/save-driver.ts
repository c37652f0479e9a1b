import { invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { userRoom } from '../platform/realtime';
import { checkVersion, nextVersion } from '../platform/database/edits';
import type { FleetContext } from './context';
import { dutyOf } from './drivers';
import { drivers, type DriverRow } from './tables';

type DriverFields = Pick<DriverRow, 'userId' | 'verificationStatus' | 'vehicle' | 'kinds' | 'cityId'> &
  Partial<Pick<DriverRow, 'trainingCompletedAt' | 'lastCheckAt'>>;

/** A date that is left out keeps its stored value. A driver who is not VERIFIED goes offline. */
export async function saveDriver(
  ctx: FleetContext,
  tx: Transaction,
  record: DriverFields,
  readVersion?: number,
): Promise<DriverRow> {
  const [stored] = await tx.orm.select().from(drivers).where(eq(drivers.userId, record.userId)).for('update');
  const city = ctx.cities.all().find(({ id }) => id === record.cityId);
  if (!city) throw invalidField('cityId', { type: 'UNKNOWN_CITY' });
  const foreignKind = record.kinds.find(
    (kind) => !city.serviceKinds.includes(kind) && !stored?.kinds.includes(kind),
  );
  if (foreignKind)
    throw invalidField('kinds', { type: 'KIND_NOT_OFFERED', kind: foreignKind, city: city.name });

  const verified = record.verificationStatus === 'VERIFIED';
  for (const field of ['trainingCompletedAt', 'lastCheckAt'] as const) {
    const date = record[field] === undefined ? stored?.[field] : record[field];
    if (verified && typeof date !== 'number') throw invalidField(field, { type: 'NEEDED_TO_VERIFY' });
  }

  const [saved] = await tx.orm
    .insert(drivers)
    .values(record)
    .onConflictDoUpdate({
      target: drivers.userId,
      set: { ...record, version: nextVersion(drivers.version), online: verified ? undefined : false },
    })
    .returning();
  checkVersion(saved!, readVersion);
  tx.afterCommit(() => ctx.bus.publish('duty-changed', { ...dutyOf(saved!), driverId: record.userId }));
  tx.afterCommit(() => ctx.io.to(userRoom(record.userId)).emit('driver:changed', { verified }));
  return saved!;
}
