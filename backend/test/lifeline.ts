import { Refusal } from '@ride-hailing/domain/refusal';
import type { Connection, ConnectionPool } from '../src/platform/database/pool';

/**
 * One server's line to the database. Cutting it is what a kill looks like from the database: the open transaction is
 * rolled back and nothing more arrives, not even what a shutdown would save.
 */
export function lifelineTo(database: ConnectionPool, onCut: () => void) {
  let queriesLeft = Infinity;
  let sent: string[] | undefined;
  const refuse = () => Promise.reject(new Refusal('SERVICE_UNAVAILABLE'));

  async function acquire(): Promise<Connection> {
    const connection = await database.acquire();
    return {
      query(query) {
        if (queriesLeft === 0) return refuse();
        sent?.push(query.text);
        if (--queriesLeft > 0) return connection.query(query);
        onCut();
        return connection.query(query).then(refuse);
      },
      release() {
        if (queriesLeft > 0) connection.release();
        else void connection.query({ text: 'rollback' }).finally(connection.release);
      },
    };
  }

  return {
    pool: { ...database, acquire, close: async () => undefined },
    /** Lets this many more queries through. The last one runs, but its answer is lost. */
    cutAfter(queries: number) {
      queriesLeft = queries;
      if (queries === 0) onCut();
    },
    /** The text of each query sent while `act` runs. */
    async queriesDuring(act: () => Promise<unknown>) {
      const texts: string[] = (sent = []);
      await act().finally(() => (sent = undefined));
      return texts;
    },
  };
}
