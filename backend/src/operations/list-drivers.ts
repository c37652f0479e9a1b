import type { DriverRecord, DriversQuery, Person } from '@ride-hailing/domain/api/operations';
import { DRIVER_CHECK_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { and, desc, eq, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { MAX } from 'uuid';
import { users } from '../accounts/tables';
import { photoUrlOf } from '../fleet/drivers';
import { drivers, type DriverRow } from '../fleet/tables';
import { isoTime } from '../platform/clock';
import type { PlatformContext } from '../platform/context';
import { readPage, type Page } from './page';

export function driverRecord(driver: DriverRow, { firstName, phone }: Person, now: number): DriverRecord {
  const { userId, verificationStatus, vehicle, kinds, cityId, online, lastCheckAt } = driver;
  return {
    userId,
    version: driver.version,
    firstName,
    // Deleting an account deletes its driver, so a driver always has a number.
    phone: phone!,
    verificationStatus,
    trainingCompletedAt: isoTime(driver.trainingCompletedAt),
    lastCheckAt: isoTime(lastCheckAt),
    checkOverdue: verificationStatus === 'VERIFIED' && lastCheckAt! < now - DRIVER_CHECK_INTERVAL_MS,
    vehicle,
    kinds,
    cityId,
    online,
    photoUrl: photoUrlOf(driver.photoId),
  };
}

/** Lower case, with no accents, spaces or punctuation: "ab 123" finds AB-123-CD, and "aissa" finds Aïssa. */
function folded(text: SQLWrapper): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfd), '[[:space:][:punct:]\u0300-\u036f]', '', 'g'))`;
}

function matching(search: string): SQL | undefined {
  const wanted = folded(sql`${search}::text`);
  const holds = (text: SQLWrapper, part: SQL): SQL => sql`strpos(${folded(text)}, nullif(${part}, '')) > 0`;
  return or(
    holds(users.firstName, wanted),
    holds(sql`${drivers.vehicle}->>'plate'`, wanted),
    // A national number starts with a 0 that the stored one may lack.
    holds(users.phone, sql`ltrim(${wanted}, '0')`),
  );
}

function shown(show: DriversQuery['show'], now: number): SQL | undefined {
  if (show !== 'OVERDUE') return show && eq(drivers.verificationStatus, show);
  return and(shown('VERIFIED', now), lt(drivers.lastCheckAt, now - DRIVER_CHECK_INTERVAL_MS));
}

export async function listDrivers(
  { db, clock }: PlatformContext,
  { show, q, cursor = MAX }: DriversQuery,
): Promise<Page<DriverRecord>> {
  const now = clock.now();
  const query = db.orm
    .select()
    .from(drivers)
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(and(lt(drivers.userId, cursor), shown(show, now), q ? matching(q) : undefined))
    .orderBy(desc(drivers.userId));
  const page = await readPage(query, (row) => row.drivers.userId);
  return { ...page, items: page.items.map((row) => driverRecord(row.drivers, row.users, now)) };
}
