import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { sql } from 'drizzle-orm';
import type { PlatformContext } from '../platform/context';
import { json, statement } from '../platform/database/statement';
import type { RideAnnouncement, RiderViewContext } from '../rides/context';
import { announceRide } from '../rides/store/save-ride';
import { RIDE_COLUMNS } from '../rides/store/ride-columns';
import { rides } from '../rides/tables';

const selectNewer = statement({ versions: json<Record<string, number>>() }, (orm, { versions }) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .innerJoin(
      sql`jsonb_each_text(${versions}::text::jsonb) as heard`,
      sql`${rides.id} = heard.key::uuid and ${rides.version} > heard.value::integer`,
    ),
);

/** A node can die between a commit and its announcement, which would leave a driver busy and followed for good. */
export function keepRepeatingAnnouncements(
  ctx: PlatformContext & RiderViewContext,
  followedRides: () => RideAnnouncement[],
): void {
  ctx.jobs.every('repeat lost announcements', MINUTE_MS, async () => {
    const heard = followedRides().map(({ rideId, version }) => [rideId, version]);
    if (heard.length === 0) return;
    for (const ride of await selectNewer(ctx.db, { versions: Object.fromEntries(heard) }))
      announceRide(ctx, ride);
  });
}
