import type { Driver } from '@ride-hailing/domain/api/drivers';
import { eq } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Executor } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';
import type { Duty, FleetContext } from './context';
import { drivers, type DriverRow } from './tables';

const selectDriver = statement((orm) =>
  orm
    .select()
    .from(drivers)
    .where(eq(drivers.userId, value('userId'))),
);

export async function findDriver(executor: Executor, userId: string): Promise<DriverRow | undefined> {
  return (await selectDriver(executor, { userId }))[0];
}

export function dutyOf(driver: Pick<DriverRow, 'online' | 'verificationStatus' | 'kinds'>): Duty {
  return { online: driver.online, verified: driver.verificationStatus === 'VERIFIED', kinds: driver.kinds };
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
