import { expectedDurationS, STARTING_PACE, type CityPace } from '@ride-hailing/domain/pace';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { CityRow } from '../areas/tables';
import type { PlatformContext } from '../platform/context';
import { keepTableCopy } from '../platform/table-copy';
import { hourOfWeek } from './local-time';
import { cityPaces } from './tables';

/** What each city has learned from its trips, or the starting pace. */
export interface Pace {
  detourFactor(city: CityRow): number;
  /** For a drive that starts now. */
  durationS(city: CityRow, distanceM: number): number;
  announceEdit(): Promise<void>;
}

export async function openPace(ctx: PlatformContext): Promise<Pace> {
  const copy = await keepTableCopy(ctx, 'city_paces', async () => {
    const rows = await ctx.db.orm.select().from(cityPaces);
    return new Map(rows.map((row) => [row.cityId, row.pace]));
  });
  const paceOf = (city: CityRow): CityPace => copy.current().get(city.id) ?? STARTING_PACE;

  // Reading a time zone is slow, and a quote asks for it with each ETA.
  const hours = new Map<string, { minute: number; hour: number }>();
  function hourIn({ timeZone }: CityRow): number {
    const minute = Math.floor(ctx.clock.now() / MINUTE_MS);
    if (hours.get(timeZone)?.minute !== minute)
      hours.set(timeZone, { minute, hour: hourOfWeek(timeZone, minute * MINUTE_MS) });
    return hours.get(timeZone)!.hour;
  }

  return {
    detourFactor: (city) => paceOf(city).detourFactor,
    durationS: (city, distanceM) => expectedDurationS(paceOf(city), distanceM, hourIn(city)),
    announceEdit: copy.announceEdit,
  };
}
