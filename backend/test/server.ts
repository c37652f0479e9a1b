import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STARTING_PACE } from '@ride-hailing/domain/pace';
import pg from 'pg';
import type { SendSms } from '../src/accounts/sms';
import type { CardVault } from '../src/payments/card-vault';
import { testVault } from '../src/payments/test-vault';
import type { ConnectionPool } from '../src/platform/database/pool';
import { embeddedPool } from '../src/platform/database/embedded';
import { connectPostgres } from '../src/platform/database/postgres';
import { createLog, type Log } from '../src/platform/log';
import type { Settings } from '../src/platform/settings';
import { emptyPglite } from './empty-pglite';
import { lifelineTo } from './lifeline';
import { testClock } from './manual-clock';
import { startNodes } from './nodes';

const log = createLog('error');

export async function freshPostgresUrl() {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  const admin = new pg.Client(url.href);
  await admin.connect();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name} template template0`).finally(() => admin.end());
  url.pathname = name;
  return url.href;
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, otherwise in memory. */
export async function freshPool() {
  if (!process.env.TEST_DATABASE_URL) return embeddedPool(await emptyPglite());
  return connectPostgres(await freshPostgresUrl(), log);
}

/** The test clock starts at the real time, and no amount may depend on the hour that a test runs at. */
const STEADY_PACE = { ...STARTING_PACE, speedsKmh: STARTING_PACE.speedsKmh.map(() => 24) };

interface ServerOptions {
  /** Whether to read what is imported into its data folder. */
  imports?: boolean;
  vault?: CardVault | null;
  log?: Log;
  /** A database that already holds data. */
  pool?: ConnectionPool;
  settings?: Partial<Settings>;
  /** Stands between the server and the phone: a text arrives once this resolves. */
  sendSms?: SendSms;
}

export async function startServer(options: ServerOptions = {}) {
  const clock = testClock();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-hailing-'));
  const texts = new Map<string, string>();
  const [opsToken, authSecret] = [randomUUID(), randomUUID()];
  const pool = options.pool ?? (await freshPool());
  let lifeline!: ReturnType<typeof lifelineTo>;
  const build = () => {
    // A killed server logs nothing.
    const ownLog = (options.log ?? log).child({});
    lifeline = lifelineTo(pool, () => (ownLog.level = 'silent'));
    return startNodes({
      settings: {
        host: '127.0.0.1',
        port: 0,
        dataDir,
        authSecret,
        opsToken,
        smsHourlyLimit: 2000,
        trustProxy: false,
        redisUrl: process.env.TEST_REDIS_URL,
        ...options.settings,
      },
      clock,
      log: ownLog,
      // The database outlives a restart.
      pool: lifeline.pool,
      async sendSms(message) {
        await options.sendSms?.(message);
        texts.set(message.to, message.text);
      },
      vault: options.vault === null ? undefined : (options.vault ?? testVault),
      imports: options.imports ?? false,
      startingPace: STEADY_PACE,
    });
  };
  let server = await build();
  return {
    url: server.urls[0]!,
    /** With TEST_REDIS_URL there are two nodes, which take turns. */
    nextUrl: () => server.nextUrl(),
    settle: () => server.settle(),
    contexts: () => server.contexts,
    ctx: server.ctx,
    app: server.app,
    opsToken,
    clock,
    advance: clock.advance,
    codeSentTo: (phone: string) => /\d{6}/.exec(texts.get(phone) ?? '')?.[0] ?? '',
    /** A new server on the same data and clock, at a new `url`. Open sockets are dropped. */
    async restart(downMs = 0) {
      await server.close();
      if (downMs > 0) await clock.advance(downMs);
      server = await build();
      Object.assign(this, { url: server.urls[0], ctx: server.ctx, app: server.app });
    },
    lifeline: () => lifeline,
    /** A restart that saves nothing, as after `kill -9`. */
    crash(downMs = 0) {
      lifeline.cutAfter(0);
      return this.restart(downMs);
    },
    async close() {
      await server.close();
      await pool.close();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
