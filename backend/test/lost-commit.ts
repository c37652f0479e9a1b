import { Refusal } from '@ride-hailing/domain/refusal';
import { vi } from 'vitest';
import type { TestServer } from './server';

/** The next transaction on any node is committed, but fails and is not announced, as when the database's answer is lost. */
export function loseNextCommit(server: TestServer) {
  const spies = server.contexts().map(({ db }) =>
    vi.spyOn(db, 'transaction').mockImplementation(async (work) => {
      for (const spy of spies) spy.mockRestore();
      await db.transaction((tx) => work(Object.assign(tx, { afterCommit: () => undefined })));
      throw new Refusal('SERVICE_UNAVAILABLE');
    }),
  );
}
