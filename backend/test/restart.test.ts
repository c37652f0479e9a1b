import { expect, test } from 'vitest';
import { sharedServer } from './each-test';
import { newDriver, newRider, ops, PARIS, type Person, type TestDriver } from './people';
import { reconnect } from './reconnect';
import { accepted, northOf, request, started } from './rides';

const server = sharedServer();
const statusOf = async (rider: Person, id: string) => (await rider.get(`/rides/${id}`)).status;

test('killed at 40 s, the server still gives up at 90 s', async () => {
  const rider = await newRider(server);
  const { id } = (await request(rider)).body;
  await server.advance(40_000);
  await server.crash(5000);
  await reconnect(server, rider);
  await server.advance(44_999);
  expect(await statusOf(rider, id)).toBe('REQUESTED');
  await server.advance(500);
  expect((await rider.heard('ride:status')).at(-1)).toMatchObject({ id, status: 'NO_DRIVER' });
});

test('a search whose end passed while the server was down ends within half a second', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = (await request(rider)).body;
  await server.crash(120_000);
  await reconnect(server, driver);
  expect(await driver.answer('request:accept')).toEqual({ ok: false, code: 'OFFER_GONE' });
  await server.advance(500);
  expect(await statusOf(rider, id)).toBe('NO_DRIVER');
});

test('an open offer keeps its deadline across a kill, and then goes to the next driver', async () => {
  const [first, next] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 800) })];
  await request(await newRider(server));
  await server.crash(6000);
  for (const driver of [first, next]) await reconnect(server, driver);
  await next.ping(northOf(PARIS, 800));
  expect(await first.heard('ride:request')).toMatchObject([{ expiresInMs: 15_000 }, { expiresInMs: 9000 }]);
  await server.advance(8999);
  expect(await next.heard('ride:request')).toEqual([]);
  await server.advance(500);
  expect(await next.heard('ride:request')).toHaveLength(1);
});

test("a driver's silence is counted from their last stored fix, not from the restart", async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver);
  await server.advance(600_000);
  await driver.ping(northOf(PARIS, 50));
  await server.advance(10_000);
  await server.crash();
  await server.advance(1_789_000);
  expect(await statusOf(rider, id)).toBe('ACCEPTED');
  await server.advance(1000);
  expect(await rider.get(`/rides/${id}`)).toMatchObject({
    status: 'CANCELLED',
    cancelCause: 'DRIVER_SILENT',
  });
});

/** Out and back at 10 m/s, so that a lost stretch cannot be made up by the route across it. */
const placeAt = (timeS: number) => northOf(PARIS, 10 * Math.min(timeS, 400 - timeS));

async function drive(driver: TestDriver, fromS: number, toS: number) {
  for (let timeS = fromS + 4; timeS <= toS; timeS += 4) {
    await server.advance(4000);
    await driver.ping(placeAt(timeS));
  }
}

test.each([
  ["for a minute at the turn, with the phone's trace", 168, 60, true],
  ['for 8 s on the straight, without it', 100, 8, false],
])('killed %s, the server bills the distance driven', async (_, killedAtS, downS, sendsTrace) => {
  const driver = await newDriver(server);
  const { id, startedAt } = await started(await newRider(server), driver);
  await drive(driver, 0, killedAtS);
  await server.crash(downS * 1000);
  await reconnect(server, driver);
  await drive(driver, killedAtS + downS, 320);

  const fixes = Array.from({ length: 81 }, (_, index) => ({
    ...placeAt(index * 4),
    ts: Date.parse(startedAt) + index * 4000,
  }));
  await driver.post(`/rides/${id}/end`, sendsTrace ? { fixes } : {});
  const { actualDistanceM, actualDurationS, flags } = (await ops(server, 'GET', `/ops/rides/${id}`)).body;
  expect([actualDurationS, flags]).toEqual([320, []]);
  expect(Math.abs(actualDistanceM / 3200 - 1)).toBeLessThan(0.02);
});
