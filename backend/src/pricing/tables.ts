import type { CityPace } from '@ride-hailing/domain/pace';
import type { FlatFare, TimeBand } from '@ride-hailing/domain/tariff';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { cities } from '../areas/tables';
import { instant, minor } from '../platform/database/columns';

export const fareRules = pgTable(
  'fare_rules',
  {
    cityId: text()
      .notNull()
      .references(() => cities.id),
    kind: text().$type<ServiceKind>().notNull(),
    baseMinor: minor().notNull(),
    perKmMinor: minor().notNull(),
    perMinMinor: minor().notNull(),
    minimumMinor: minor().notNull(),
    commissionBp: integer().notNull(),
    capacity: integer().notNull(),
    includedM: integer().notNull().default(0),
    includedS: integer().notNull().default(0),
    bookingFeeMinor: minor().notNull().default(0),
    timeBands: jsonb().$type<TimeBand[]>().notNull().default([]),
    flatFares: jsonb().$type<FlatFare[]>().notNull().default([]),
    version: integer().notNull().default(1),
  },
  (rule) => [primaryKey({ columns: [rule.cityId, rule.kind] })],
);
export type FareRuleRow = typeof fareRules.$inferSelect;

export const cityPaces = pgTable('city_paces', {
  cityId: text()
    .primaryKey()
    .references(() => cities.id),
  pace: jsonb().$type<CityPace>().notNull(),
  learnedAt: instant().notNull(),
});
