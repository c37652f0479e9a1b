import type { Circle } from '@ride-hailing/domain/service-area';
import { openCityDirectory } from '../src/areas/city-directory';
import type { AreasContext } from '../src/areas/context';
import { openAtlas } from '../src/areas/open-atlas';
import { registerAreaRoutes } from '../src/areas/routes';
import { SEED_CITIES } from '../src/areas/seed-cities';
import { cities } from '../src/areas/tables';
import { systemClock as clock } from '../src/platform/clock';
import { createDatabase } from '../src/platform/database/database';
import { embeddedPool } from '../src/platform/database/embedded';
import { migrateDatabase } from '../src/platform/database/migrate';
import { createHttp } from '../src/platform/http/create-http';
import { createLog } from '../src/platform/log';
import { openNode } from '../src/platform/open-node';
import type { Settings } from '../src/platform/settings';
import { emptyPglite } from './empty-pglite';

export interface AreasServer {
  ctx: AreasContext;
  url: string;
  addCity(city: Circle & { name: string; countryCode: string }): Promise<void>;
  close(): Promise<void>;
}

/** The areas alone, on an empty database, with any bearer token taken for a signed-in user. */
export async function startAreasServer(dataDir: string, { imports = true } = {}): Promise<AreasServer> {
  const pool = embeddedPool(await emptyPglite());
  const [db, log] = [createDatabase(pool), createLog('error')];
  await migrateDatabase(db);
  const settings = { dataDir, opsToken: 'unused' } as Settings;
  const ctx = (await openNode({ settings, clock, log, db })) as AreasContext;
  ctx.cities = await openCityDirectory(ctx);
  ctx.atlas = await openAtlas(ctx, { imports });
  const app = createHttp(ctx, (userId) => ({ userId, sessionId: userId }));
  registerAreaRoutes(app, ctx);
  return {
    ctx,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async addCity(city) {
      await db.orm.insert(cities).values({ ...SEED_CITIES[0]!, ...city });
      await ctx.cities.announceEdit();
    },
    async close() {
      await app.close();
      await ctx.jobs.stop();
      await pool.close();
    },
  };
}
