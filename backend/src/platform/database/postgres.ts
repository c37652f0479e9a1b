import { Refusal } from '@ride-hailing/domain/refusal';
import pg from 'pg';
import type { Log } from '../log';
import type { Connection, Driver } from './driver';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;
/** Connection, resource and shutdown errors: the query was not at fault. */
const OUTAGE_CODE = /^(08|53|57)/;

export function connectPostgres(url: string, log: Log): Driver {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
  });
  // A lost connection also fails its queries, which is where it is handled.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  function outage(error: unknown): never {
    log.error({ err: error }, 'the database is unavailable');
    throw Object.assign(new Refusal('SERVICE_UNAVAILABLE'), { cause: error });
  }

  async function acquire(): Promise<Connection> {
    const client = await pool.connect().catch(outage);
    const { stream } = client.connection;
    let broken = false;
    return {
      query(query) {
        // Queries sent in one turn share a packet, which saves a wake-up on both sides for each.
        stream.cork();
        process.nextTick(() => stream.uncork());
        return client.query(query as pg.QueryConfig).then(
          (result) => result.rows,
          (error: unknown) => {
            if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code ?? '')) throw error;
            broken = true;
            outage(error);
          },
        );
      },
      release: () => client.release(broken),
    };
  }

  return { acquire, pipelined: true, close: () => pool.end() };
}
