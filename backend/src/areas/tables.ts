import type { Point } from '@ride-hailing/domain/geo';
import type { Currency, ServiceKind } from '@ride-hailing/domain/vocabulary';
import { boolean, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { minor } from '../platform/database/columns';

export const cities = pgTable('cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameFr: text(),
  countryCode: text().notNull(),
  currency: text().$type<Currency>().notNull(),
  centre: jsonb().$type<Point>().notNull(),
  radiusKm: doublePrecision().notNull(),
  serviceKinds: jsonb().$type<ServiceKind[]>().notNull(),
  cardsAllowed: boolean().notNull(),
  active: boolean().notNull(),
  timeZone: text().notNull(),
  cashStepMinor: minor().notNull(),
  referralRewardMinor: minor().notNull(),
  vatBp: integer().notNull().default(0),
  version: integer().notNull().default(1),
});
export type CityRow = typeof cities.$inferSelect;
