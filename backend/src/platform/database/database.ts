import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import { rootCause } from '../log';
import type { Connection, ConnectionPool, Query, RunQuery } from './pool';

export type Orm = PgRemoteDatabase;

/** The database or one of its transactions. */
export interface Executor {
  query: RunQuery;
  orm: Orm;
}

export interface Transaction extends Executor {
  /** Sends a write, such as `statement.with(values)`, without waiting for it. If it fails, so does the transaction. */
  queue(write: Query): void;
  afterCommit(announce: () => void): void;
}

export interface Database extends Executor {
  /**
   * `work` may run again after a deadlock. It must use `tx` alone and wait for no router, vault or gateway: the
   * embedded database has one connection, and everyone else is waiting for it.
   */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** For cursors that outlive a transaction: all that `work` sends reaches one session, and others still get their turn. */
  inOneSession<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Resolves once all who are now waiting for a connection have one, and one more is free. */
  waitInLine(): Promise<void>;
  /** Fails while the database is away. */
  probe(): Promise<void>;
}

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const MAX_ATTEMPTS = 3;

function postgresError(error: unknown): { code?: string; constraint?: string } {
  return rootCause(error) ?? {};
}

/** The name of the unique constraint that an error broke, if that is what happened. */
export function brokenUniqueness(error: unknown): string | undefined {
  const { code, constraint } = postgresError(error);
  return code === UNIQUE_VIOLATION ? constraint : undefined;
}

export function ormOver(query: RunQuery): Orm {
  return drizzle(
    async (text, values, method) => ({
      rows: await query({ text, values, rowMode: method === 'all' ? 'array' : undefined }),
    }),
    { casing: 'snake_case' },
  );
}

class OpenTransaction implements Transaction {
  readonly writes: Promise<unknown>[] = [];
  readonly announcements: (() => void)[] = [];
  readonly query: RunQuery;
  private lazyOrm?: Orm;

  constructor(connection: Connection) {
    this.query = connection.query;
  }

  get orm(): Orm {
    return (this.lazyOrm ??= ormOver(this.query));
  }

  queue(query: Query): void {
    const write = this.query(query);
    // The failure is thrown when the transaction ends; until then it must not count as unhandled.
    write.catch(() => undefined);
    this.writes.push(write);
  }

  afterCommit(announce: () => void): void {
    this.announcements.push(announce);
  }
}

async function transact<Result>(
  pool: ConnectionPool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.acquire();
  const tx = new OpenTransaction(connection);
  let result: Result;
  try {
    tx.queue({ text: 'begin' });
    result = await work(tx);
    if (!pool.pipelined) await Promise.all(tx.writes);
    await Promise.all([...tx.writes, tx.query({ text: 'commit' })]);
  } catch (error) {
    await Promise.allSettled([tx.query({ text: 'rollback' })]);
    // A failed write aborts every later query, so it is the error worth throwing.
    await Promise.all(tx.writes);
    throw error;
  } finally {
    connection.release();
  }
  for (const announce of tx.announcements) announce();
  return result;
}

export function createDatabase(pool: ConnectionPool): Database {
  const query: RunQuery = async (statement) => {
    const connection = await pool.acquire();
    return connection.query(statement).finally(connection.release);
  };
  return {
    query,
    orm: ormOver(query),
    waitInLine: async () => (await pool.acquire()).release(),
    probe: async () => void (pool.isAtWork?.() || (await query({ text: 'select 1' }))),
    async inOneSession(work) {
      if (pool.hasOneSession) return work(createDatabase(pool));
      const connection = await pool.acquire();
      const acquire = async (): Promise<Connection> => ({ ...connection, release: () => undefined });
      return work(createDatabase({ ...pool, acquire })).finally(connection.release);
    },
    async transaction(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transact(pool, work);
        } catch (error) {
          if (attempt === MAX_ATTEMPTS || postgresError(error).code !== DEADLOCK) throw error;
        }
      }
    },
  };
}
