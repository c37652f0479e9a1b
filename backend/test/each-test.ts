import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startServer, type TestServer } from './server';

/** One server for a test file. After each test its drivers go stale, and its books must balance. */
export function sharedServer(options: Parameters<typeof startServer>[0] = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  afterEach(async () => {
    await server.advance(100_000);
    const rowsOf = (text: string) => server.ctx.db.query({ text });
    expect(
      await rowsOf('select currency from ledger_entries group by 1 having sum(amount_minor) <> 0'),
    ).toEqual([]);
    expect(
      await rowsOf(`select * from balances b where amount_minor <> (select coalesce(sum(amount_minor), 0)
        from ledger_entries e where (e.user_id, e.holder, e.currency) = (b.user_id, b.role, b.currency))`),
    ).toEqual([]);
  });
  return server;
}
