import { metresBetween } from '@ride-hailing/domain/geo';
import type { PastTrip } from '@ride-hailing/domain/pace-learning';
import { DAY_MS, MINUTE_MS } from '@ride-hailing/domain/timings';
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import { cities, type CityRow } from '../../areas/tables';
import { isoTime } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import type { PricingContext } from '../../pricing/context';
import { hourOfWeek } from '../../pricing/local-time';
import { cityPaces } from '../../pricing/tables';
import { rides } from '../tables';

const LEARNING_PAUSE_MS = 15 * MINUTE_MS;
const MEMORY_MS = 42 * DAY_MS;
/** Taking a few from every hour bounds the work, and keeps a busy evening from crowding out the rest of the week. */
const TRIPS_PER_HOUR = 16;

/** Written out, not bound, so that the planner can match the partial index. */
export const isCompleted = sql`${rides.status} = 'COMPLETED'`;

async function citiesWithNewRides({ db }: PricingContext): Promise<CityRow[]> {
  const rows = await db.orm
    .select({ city: cities })
    .from(cities)
    .leftJoin(cityPaces, eq(cityPaces.cityId, cities.id))
    .where(
      sql`(select max(${rides.endedAt}) from ${rides} where ${isCompleted} and ${rides.cityId} = ${cities.id})
        >= coalesce(${cityPaces.learnedAt}, '-infinity')`,
    );
  return rows.map(({ city }) => city);
}

export async function pastTrips(db: Database, city: CityRow, now: number): Promise<PastTrip[]> {
  const isOrdinary = and(
    sql`${rides.flags} = '[]'::jsonb`,
    not(rides.destinationChanged),
    isNotNull(rides.driverId),
  );
  const rows = await db.orm
    .select({
      driverId: rides.driverId,
      pickup: rides.pickup,
      destination: rides.destination,
      startedAt: rides.startedAt,
      survey: rides.survey,
      distanceM: rides.actualDistanceM,
      durationS: rides.actualDurationS,
    })
    .from(rides)
    .where(
      sql`${rides.id} = any(array(
        select picked.id
        from generate_series(${isoTime(now - MEMORY_MS)}::timestamptz, ${isoTime(now)}::timestamptz, '1 hour') as hours(start),
        lateral (
          select ${rides.id} from ${rides}
          where ${isCompleted} and ${rides.cityId} = ${city.id} and ${isOrdinary}
            and ${rides.endedAt} >= hours.start and ${rides.endedAt} < hours.start + interval '1 hour'
          order by ${rides.endedAt} limit ${TRIPS_PER_HOUR}
        ) as picked))`,
    );
  return rows.map((row) => ({
    driverId: row.driverId!,
    hourOfWeek: hourOfWeek(city.timeZone, row.startedAt!),
    straightM: metresBetween(row.pickup, row.destination),
    distanceM: row.distanceM!,
    durationS: row.durationS!,
    survey: row.survey,
  }));
}

/** Each city that has completed a ride since it last learned learns again. Any node may run it. */
export function keepLearningPaces(ctx: PricingContext): void {
  ctx.jobs.every('learn paces', LEARNING_PAUSE_MS, async () => {
    for (const city of await citiesWithNewRides(ctx)) await ctx.pace.learn(city);
  });
}
