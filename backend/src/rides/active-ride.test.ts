import { expect, test, vi } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider } from '../../test/people';
import { finish, started } from '../../test/rides';
import { activeRideReader } from './active-ride';

const server = sharedServer();

test('people who ask at once share a query, and each gets their own ride in their own role', async () => {
  const [debtor, rider, idle] = [await newRider(server), await newRider(server), await newRider(server)];
  const driver = await newDriver(server);
  const unpaid = await finish(server, driver, await started(debtor, driver), 1000);
  await driver.post(`/rides/${unpaid.id}/cash`, { received: 0 });
  const { id } = await started(rider, driver);

  const query = vi.fn(server.ctx.db.query);
  const activeRideOf = activeRideReader({ ...server.ctx, db: { ...server.ctx.db, query } });
  expect(await Promise.all([debtor, rider, driver, idle].map((person) => activeRideOf(person.id)))).toEqual([
    { ride: null, awaitingPayment: await debtor.get(`/rides/${unpaid.id}`) },
    { ride: await rider.get(`/rides/${id}`) },
    { ride: await driver.get(`/rides/${id}`) },
    { ride: null },
  ]);
  expect(query).toHaveBeenCalledOnce();
});

test('a query that never answers does not hold up the next person', async () => {
  const [stuck, next] = [await newRider(server), await newRider(server)];
  const query = vi.fn(server.ctx.db.query).mockReturnValueOnce(new Promise(() => undefined));
  const activeRideOf = activeRideReader({ ...server.ctx, db: { ...server.ctx.db, query } });
  void activeRideOf(stuck.id);
  await expect.poll(() => query).toHaveBeenCalled();
  expect(await activeRideOf(next.id)).toEqual({ ride: null });
});
