import type { Currency } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, minor } from '../platform/database/columns';

export const referrals = pgTable(
  'referrals',
  {
    /** A keyed hash of the referee's phone, which outlives their account so that a number qualifies once. */
    phoneHash: text().primaryKey(),
    referrerId: uuid()
      .notNull()
      .references(() => users.id),
    refereeId: uuid()
      .unique()
      .references(() => users.id),
    status: text().$type<'PENDING' | 'QUALIFIED'>().notNull(),
    rewardMinor: minor(),
    currency: text().$type<Currency>(),
    qualifiedAt: instant(),
    qualifyingRideId: uuid(),
    /** The qualifying ride, until it is paid and the reward with it. */
    awaitedRideId: uuid(),
  },
  (referral) => [
    index('referrals_by_referrer').on(referral.referrerId),
    index('referrals_by_qualifying_ride').on(referral.qualifyingRideId),
    uniqueIndex('referrals_by_awaited_ride')
      .on(referral.awaitedRideId)
      .where(sql`awaited_ride_id is not null`),
  ],
);
