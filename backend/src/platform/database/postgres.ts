import pg from 'pg';
import type { Log } from '../log';
import { outage } from '../outage';
import { writeTogether } from '../write-together';
import type { Connection, ConnectionPool } from './pool';
import { watchPostgres } from './postgres-watch';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;
/** Sooner than a firewall forgets an idle connection; the system would wait two hours. */
const KEEP_ALIVE_MS = 30_000;
/** Frees the locks of a node that vanished inside a transaction. */
const IDLE_TRANSACTION_MS = 15_000;
/** Connection, resource and shutdown errors: the query was not at fault. */
const OUTAGE_CODE = /^(08|53|57)/;

export function connectPostgres(url: string, log: Log): ConnectionPool {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    pipeline: true,
  });
  // A lost connection also fails its queries, which is where it is handled.
  pool.on('error', () => undefined);
  const clients = new Set<pg.PoolClient>();
  pool.on('connect', (client) => clients.add(client.on('error', () => undefined)));
  pool.on('remove', (client) => clients.delete(client));
  const watch = watchPostgres(url, () => {
    for (const client of clients) client.connection.stream.destroy();
  });
  let isAway = false;

  function unavailable(error: unknown): never {
    if (!isAway) log.error({ err: error }, 'the database is unavailable');
    isAway = true;
    outage(error);
  }

  async function acquire(): Promise<Connection> {
    if (watch.isSilent()) unavailable(new Error('The database does not answer.'));
    const client = await pool.connect().catch(unavailable);
    if (isAway) log.info('the database is back');
    isAway = false;
    const { stream } = client.connection;
    let broken = false;
    return {
      query(query) {
        writeTogether(stream);
        const noteAnswer = watch.expectAnswer();
        return client.query(query as pg.QueryConfig).then(
          (result) => {
            noteAnswer();
            return result.rows;
          },
          (error: unknown) => {
            noteAnswer();
            if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code ?? '')) throw error;
            broken = true;
            unavailable(error);
          },
        );
      },
      release: () => client.release(broken),
    };
  }

  return { acquire, pipelined: true, close: () => pool.end().finally(watch.stop) };
}
