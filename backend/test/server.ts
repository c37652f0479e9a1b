import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { CardVault } from '../src/payments/card-vault';
import { testVault } from '../src/payments/test-vault';
import { embeddedDriver } from '../src/platform/database/embedded';
import { connectPostgres } from '../src/platform/database/postgres';
import { createLog } from '../src/platform/log';
import { buildServer } from '../src/wiring';
import { testClock } from './manual-clock';

const log = createLog('error');

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, otherwise in memory. */
async function freshDriver() {
  if (!process.env.TEST_DATABASE_URL) return embeddedDriver(await PGlite.create());
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client(url.href);
  await admin.connect();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name} template template0`).finally(() => admin.end());
  url.pathname = name;
  return connectPostgres(url.href, log);
}

export async function startServer(options: { vault?: CardVault | null } = {}) {
  const clock = testClock();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-hailing-'));
  const texts = new Map<string, string>();
  const opsToken = randomUUID();
  const server = await buildServer({
    settings: {
      host: '127.0.0.1',
      port: 0,
      dataDir,
      authSecret: randomUUID(),
      opsToken,
      smsHourlyLimit: 2000,
      trustProxy: false,
    },
    clock,
    log,
    driver: await freshDriver(),
    sendSms: async ({ to, text }) => void texts.set(to, text),
    vault: options.vault === null ? undefined : (options.vault ?? testVault),
    imports: false,
  });
  return {
    url: await server.listen(),
    ctx: server.ctx,
    app: server.app,
    opsToken,
    clock,
    advance: clock.advance,
    codeSentTo: (phone: string) => /\d{6}/.exec(texts.get(phone) ?? '')?.[0] ?? '',
    close: () => server.close().then(() => rm(dataDir, { recursive: true })),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
