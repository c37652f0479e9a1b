import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newDriver, newRider, ops, PARIS } from '../../../test/people';
import { finish, northOf, started } from '../../../test/rides';
import { startServer, type TestServer } from '../../../test/server';
import { CHECK_4_RULE } from '../../../test/tariffs';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const replay = async (draft: object) =>
  (await ops(server, 'POST', '/ops/fare-replay', { cityId: 'paris', kind: 'VTC', draft })).body;

async function completedRide(rule: object) {
  await ops(server, 'PUT', '/ops/fare-rules', rule);
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const ride = await finish(server, driver, await started(rider, driver), 400);
  await driver.post(`/rides/${ride.id}/cash`, { received: ride.cashDue });
  await driver.socket.emitWithAck('driver:online', { online: false });
  return { rider, ride };
}

test('a flat fare is replayed on a ride whose rider has gone, and whose ends are blurred', async () => {
  const between = [PARIS, northOf(PARIS, 4000)].map((centre) => ({ centre, radiusM: 100 }));
  const ruleAt = (fare: number) => ({ ...CHECK_4_RULE, flatFares: [{ name: 'Station', between, fare }] });
  const { rider } = await completedRide(ruleAt(36));
  await rider.send('DELETE', '/account', {});
  expect((await replay(ruleAt(40))).replayed.ridersPaid).toBe(40);
  expect((await replay({ ...CHECK_4_RULE, flatFares: [] })).replayed.ridersPaid).toBe(7);
});

test('the replay and the reports count each ride once, across pages that split rides of one instant', async () => {
  const rule = { ...CHECK_4_RULE, flatFares: [] };
  const { ride } = await completedRide(rule);
  const copies = 1100;
  await server.ctx.db.orm.execute(sql`
    insert into rides select copy.* from rides, generate_series(1, ${copies}::int) as n,
      jsonb_populate_record(rides, jsonb_build_object(
        'id', md5(n::text)::uuid, 'ended_at', ended_at - n / 7 * interval '1 min')) as copy
    where rides.id = ${ride.id}`);

  expect(await replay(rule)).toMatchObject({ rides: copies + 2, replayed: { ridersPaid: 7 * (copies + 2) } });
  expect((await ops(server, 'GET', '/ops/cities/paris/quotes')).body.all.rides).toBe(copies + 1);
  const { items } = (await ops(server, 'GET', '/ops/quote-accuracy')).body;
  expect(items.find(({ cityId }) => cityId === 'paris').rides).toBe(copies + 1);
});
