import type { Driver } from '@ride-hailing/domain/api/drivers';
import { sql } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Executor } from '../platform/database/database';
import { ID_LIST, idArray } from '../platform/database/read-together';
import { statement } from '../platform/database/statement';
import type { Duty, FleetContext } from './context';
import { drivers, type DriverRow } from './tables';

export const selectDrivers = statement({ ids: ID_LIST }, (orm, { ids }) =>
  orm
    .select()
    .from(drivers)
    .where(sql`${drivers.userId} = any(${idArray(ids)})`),
);

export async function findDriver(executor: Executor, userId: string): Promise<DriverRow | undefined> {
  return (await selectDrivers(executor, { ids: [userId] }))[0];
}

export const DUTY_COLUMNS = {
  online: drivers.online,
  verificationStatus: drivers.verificationStatus,
  kinds: drivers.kinds,
  cityId: drivers.cityId,
  phoneSessionId: drivers.phoneSessionId,
  phoneTurn: drivers.phoneTurn,
};

export function dutyOf(driver: Pick<DriverRow, keyof typeof DUTY_COLUMNS>): Duty {
  const { online, verificationStatus, kinds, cityId, phoneSessionId, phoneTurn } = driver;
  return { online, verified: verificationStatus === 'VERIFIED', kinds, cityId, phoneSessionId, phoneTurn };
}

export function photoUrlOf(photoId: string | null): string | null {
  return photoId && `/photos/${photoId}`;
}

export async function driverView(ctx: FleetContext, driver: DriverRow): Promise<Driver> {
  const { userId, verificationStatus, vehicle, kinds, cityId, online } = driver;
  return {
    userId,
    verificationStatus,
    trainingCompletedAt: isoTime(driver.trainingCompletedAt),
    lastCheckAt: isoTime(driver.lastCheckAt),
    vehicle,
    kinds,
    cityId,
    online,
    lastLocation: await ctx.positions.get(userId),
    photoUrl: photoUrlOf(driver.photoId),
  };
}

/** The one socket that offers go to. */
export function driverPhoneRoom(driverId: string): string {
  return `driver:${driverId}`;
}
