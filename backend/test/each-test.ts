import { afterAll, afterEach, beforeAll } from 'vitest';
import { checkBooks } from './books';
import { startServer, type TestServer } from './server';

/** One server for a test file. After each test its drivers go stale, and its books must balance. */
export function sharedServer(options: Parameters<typeof startServer>[0] = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  afterEach(async () => {
    await server.advance(100_000);
    await checkBooks(server);
  });
  return server;
}
