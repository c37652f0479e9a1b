import type { Vehicle } from '@ride-hailing/domain/api/drivers';
import type { ServiceKind, VerificationStatus } from '@ride-hailing/domain/vocabulary';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { cities } from '../areas/tables';
import { bytes, instant } from '../platform/database/columns';

export const drivers = pgTable(
  'drivers',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    verificationStatus: text().$type<VerificationStatus>().notNull(),
    trainingCompletedAt: instant(),
    lastCheckAt: instant(),
    vehicle: jsonb().$type<Vehicle>().notNull(),
    kinds: jsonb().$type<ServiceKind[]>().notNull(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    online: boolean().notNull().default(false),
    /** The session of the phone that last went online: the only one whose positions count. */
    phoneSessionId: uuid(),
    /** Counts the times that a phone went online, so that nodes agree on which did so last. */
    phoneTurn: integer().notNull().default(0),
    photoId: uuid(),
    version: integer().notNull().default(1),
  },
  (driver) => [index('drivers_by_status').on(driver.verificationStatus, driver.userId)],
);
export type DriverRow = typeof drivers.$inferSelect;

/** The id is random and changes with the photo, since a photo's address is all that protects it. */
export const driverPhotos = pgTable('driver_photos', {
  id: uuid().primaryKey(),
  driverId: uuid()
    .notNull()
    .unique()
    .references(() => drivers.userId, { onDelete: 'cascade' }),
  mediaType: text().notNull(),
  content: bytes().notNull(),
});
