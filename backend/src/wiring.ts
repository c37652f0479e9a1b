import { ServiceConfig } from '@ride-hailing/domain/api/service';
import type { CityPace } from '@ride-hailing/domain/pace';
import type { AccountsContext } from './accounts/context';
import { registerAccountRoutes } from './accounts/routes';
import { openSessions } from './accounts/sessions';
import type { SendSms } from './accounts/sms';
import { sendAlerts } from './alerts/send-alerts';
import { registerCitiesRoute } from './areas/cities-route';
import { openCityDirectory } from './areas/city-directory';
import { openAtlas } from './areas/open-atlas';
import { registerAreaRoutes } from './areas/routes';
import { registerBackupRoute } from './backup/routes';
import type { DispatchContext } from './dispatch/context';
import { keepDeadlines } from './dispatch/deadlines';
import { goOffline } from './dispatch/go-offline';
import { openMatcher } from './dispatch/matcher';
import { registerDispatch } from './dispatch/routes';
import { registerEarningsRoutes } from './earnings/routes';
import { inheritDebts } from './erasure/inherit-debts';
import { registerErasureRoutes } from './erasure/routes';
import { createMemoryIndex } from './fleet/memory-index';
import { createRedisIndex } from './fleet/redis-index';
import { registerFleetRoutes } from './fleet/routes';
import { registerOperations } from './operations/routes';
import { cardConfig } from './payments/card-config';
import type { CardVault } from './payments/card-vault';
import { registerPaymentRoutes } from './payments/routes';
import type { Clock } from './platform/clock';
import { createDatabase } from './platform/database/database';
import type { ConnectionPool } from './platform/database/pool';
import { migrateDatabase } from './platform/database/migrate';
import { createHttp, type Http } from './platform/http/create-http';
import { serve } from './platform/http/serve';
import { drainOnClose } from './platform/http/drain';
import { observeRequests } from './platform/http/observe';
import { registerPages } from './platform/http/pages';
import { registerProbes } from './platform/http/probes';
import type { Log } from './platform/log';
import { openNode } from './platform/open-node';
import { createRealtime } from './platform/realtime';
import type { Settings } from './platform/settings';
import { openPace } from './pricing/pace';
import { registerPricingRoutes } from './pricing/routes';
import { openTariffBook } from './pricing/tariff-book';
import { describeUser } from './profile/describe-user';
import { registerProfileRoutes } from './profile/routes';
import { registerReferralRoutes } from './referrals/routes';
import { keepExpiringOldData } from './retention/expire-old-data';
import { keepLearningPaces, pastTrips } from './rides/learning/learn-paces';
import { registerLearningRoutes } from './rides/learning/routes';
import { keepFollowingVaultCalls } from './rides/money/collect-charge';
import { registerPayerRoutes } from './rides/money/routes';
import { createRideMetrics } from './rides/ride-metrics';
import { registerRideRoutes } from './rides/routes';
import { measureByMeter, type TripMeasure } from './rides/trace/measure-trip';
import { createRedisTraceBuffer } from './rides/trace/redis-trace-buffer';
import { createMemoryTraceBuffer } from './rides/trace/trace-buffer';
import type { TraceWork } from './rides/trace/trace-work';
import { flushTraces, keepStoringTraces } from './rides/trace/traces';
import type { SharingContext } from './sharing/context';
import { registerSharing } from './sharing/routes';
import { trackDrivers } from './tracking/track-drivers';

/** Node's 511 turns phones away when a city reconnects at once. The system may allow fewer. */
const WAITING_CONNECTIONS = 16_384;

export interface ServerParts {
  settings: Settings;
  clock: Clock;
  log: Log;
  pool: ConnectionPool;
  sendSms: SendSms;
  vault?: CardVault;
  /** Whether to read the city data imported into the data folder. */
  imports: boolean;
  /** What cities quote by until they have learned. */
  startingPace?: CityPace;
  traceWork?: TraceWork;
  demo?: { measureTrip: TripMeasure; config: ServiceConfig['demo'] };
}

export type ServerContext = DispatchContext & AccountsContext & SharingContext;

export interface RideServer {
  ctx: ServerContext;
  app: Http;
  /** Resolves with the address that it listens on. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

async function registerRoutes(app: Http, ctx: ServerContext, demo: ServerParts['demo']): Promise<void> {
  drainOnClose(app);
  await registerPages(app);
  observeRequests(app, ctx);
  registerProbes(app, ctx);
  serve(app, 'GET /config', () => ({
    ...cardConfig(ctx.vault),
    sentryDsn: ctx.settings.sentryDsn ?? null,
    demo: demo?.config,
  }));
  registerAccountRoutes(app, ctx, {
    describeUser: (userId) => describeUser(ctx.db, userId),
    welcome: (tx, user) => inheritDebts(ctx, tx, user),
    revealsCodes: demo !== undefined,
  });
  registerCitiesRoute(app, ctx.cities, { hasVault: ctx.vault !== undefined });
  registerAreaRoutes(app, ctx);
  registerFleetRoutes(app, ctx);
  registerPricingRoutes(app, ctx);
  await registerPaymentRoutes(app, ctx);
  registerReferralRoutes(app, ctx);
  registerRideRoutes(app, ctx);
  await registerPayerRoutes(app, ctx);
  registerLearningRoutes(app, ctx);
  registerDispatch(app, ctx);
  trackDrivers(app, ctx, (phone) => goOffline(ctx, phone));
  await registerSharing(app, ctx);
  registerEarningsRoutes(app, ctx);
  registerProfileRoutes(app, ctx);
  registerErasureRoutes(app, ctx);
  await registerOperations(app, ctx);
  registerBackupRoute(app, ctx, { isDemo: demo !== undefined });
}

export async function buildServer(parts: ServerParts): Promise<RideServer> {
  const { settings, clock, log, pool, sendSms, vault, imports, demo } = parts;
  const db = createDatabase(pool);
  await migrateDatabase(db);
  const node = await openNode({ settings, clock, log, db });
  const { redis } = node;
  const sessions = await openSessions(node);
  const app = createHttp(node, sessions.authenticate);
  const platform = { ...node, io: createRealtime(node, app.server, sessions.authenticate) };
  const cities = await openCityDirectory(platform);
  const atlas = await openAtlas({ ...platform, cities }, { imports });

  const services: Omit<ServerContext, 'matcher'> = {
    ...platform,
    cities,
    sessions,
    sendSms,
    vault,
    atlas,
    tariffs: await openTariffBook(platform),
    pace: await openPace(platform, {
      atlas,
      // Simulated cars teach nothing.
      ownTrips: async (city, now) => (demo ? [] : pastTrips(db, city, now)),
      start: parts.startingPace,
    }),
    positions: redis ? createRedisIndex(redis, node) : createMemoryIndex(node),
    traces: redis ? createRedisTraceBuffer(redis) : createMemoryTraceBuffer(),
    countRide: createRideMetrics(node.metrics),
    traceWork: parts.traceWork,
    measureTrip: demo?.measureTrip ?? measureByMeter,
    publicUrl: () => settings.publicUrl ?? app.listeningOrigin,
  };
  const ctx = Object.assign(services, { matcher: await openMatcher(services) });
  await registerRoutes(app, ctx, demo);
  sendAlerts(ctx);
  keepDeadlines(ctx);
  await ctx.matcher.start();
  keepStoringTraces(ctx);
  keepFollowingVaultCalls(ctx);
  keepExpiringOldData(ctx);
  if (!demo) keepLearningPaces(ctx);

  // Fastify waits for open sockets. Closing the transport, unlike a disconnect, makes phones try again.
  app.addHook('preClose', async () => void ctx.io.engine.close());
  return {
    ctx,
    app,
    listen: () => app.listen({ host: settings.host, port: settings.port, backlog: WAITING_CONNECTIONS }),
    async close() {
      await app.close();
      await ctx.jobs.stop();
      await ctx.jobs.start('store traces', () => flushTraces(ctx));
      await redis?.close();
      await pool.close();
    },
  };
}
