import type { City } from '@ride-hailing/domain/api/areas';
import { BASIS_POINTS, toMajor } from '@ride-hailing/domain/money';
import { found } from '@ride-hailing/domain/refusal';
import type { PlatformContext } from '../platform/context';
import { keepTableCopy } from '../platform/table-copy';
import { SEED_CITIES } from './seed-cities';
import { cities, type CityRow } from './tables';

type Watcher = (all: CityRow[]) => Promise<void>;

export interface CityDirectory {
  all(): CityRow[];
  active(): CityRow[];
  /** Active or not; refuses an unknown id with NOT_FOUND. */
  get(id: string): CityRow;
  announceEdit(): Promise<void>;
  /** Runs a listener now, and again before each reloaded list comes into force. */
  watch(listener: Watcher): Promise<void>;
}

export async function openCityDirectory(ctx: PlatformContext): Promise<CityDirectory> {
  await ctx.db.orm.insert(cities).values(SEED_CITIES).onConflictDoNothing();
  const watchers: Watcher[] = [];
  const copy = await keepTableCopy(ctx, 'cities', async () => {
    const all = await ctx.db.orm.select().from(cities).orderBy(cities.countryCode, cities.name);
    for (const watcher of watchers) await watcher(all);
    return {
      all,
      active: all.filter((city) => city.active),
      byId: new Map(all.map((city) => [city.id, city])),
    };
  });
  return {
    all: () => copy.current().all,
    active: () => copy.current().active,
    get: (id) => found(copy.current().byId.get(id)),
    announceEdit: copy.announceEdit,
    watch(listener) {
      watchers.push(listener);
      return listener(copy.current().all);
    },
  };
}

export function cityView({ cashStepMinor, referralRewardMinor, vatBp, ...city }: CityRow): City {
  return {
    ...city,
    cashStep: toMajor(cashStepMinor, city.currency),
    referralReward: toMajor(referralRewardMinor, city.currency),
    vatRate: vatBp / BASIS_POINTS,
  };
}
