import { describe, expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS, type Person } from '../../test/people';
import { cutOff, reconnect } from '../../test/reconnect';
import { accepted, northOf, request, started } from '../../test/rides';
import { newId } from '../platform/ids';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { lockRide } from '../rides/store/find-ride';

const server = sharedServer();

async function sendFix(phone: Person, distanceM: number, ts = server.clock.now()) {
  phone.socket.emit('driver:location', { ...northOf(PARIS, distanceM), heading: 0, ts });
  await phone.heard('driver:location');
}

function goOnline(phone: Person, { ts = server.clock.now(), resume = false } = {}) {
  return phone.socket.emitWithAck('driver:online', { online: true, location: { ...PARIS, ts }, resume });
}

/** Whether a request made now is offered to this phone. */
async function isMatchable(phone: Person) {
  const rider = await newRider(server);
  const { id } = (await request(rider)).body;
  const offers = await phone.heard('ride:request');
  await rider.post(`/rides/${id}/cancel`);
  return offers.some(({ rideId }) => rideId === id);
}

const carSeenBy = async (rider: Person) => (await rider.heard('driver:location')).at(-1);

test('a ping costs no query, and all traces are stored by one write every 10 s', async () => {
  const [first, second] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 9000) })];
  const trips = [await started(await newRider(server), first), await started(await newRider(server), second)];
  const free = await newDriver(server);
  const queriesIn20S = (phones: Person[]) =>
    server.lifeline().queriesDuring(async () => {
      for (let timeS = 1; timeS <= 20; timeS++) {
        await server.advance(1000);
        for (const { socket } of phones) {
          socket.emit('driver:location', { ...northOf(PARIS, timeS * 10), ts: server.clock.now() });
          // A malformed event is refused without a query, after the ping ahead of it.
          await socket.emitWithAck('request:decline', {});
        }
      }
    });

  const pinged = await queriesIn20S([first, second, free]);
  const writes = pinged.filter((text) => /^(insert|update|delete|with)/.test(text));
  expect(writes).toEqual(Array(2).fill(expect.stringMatching(/^insert into "ride_traces"/)));
  // The server's own rounds differ by a few queries from one 20 s to the next; there were 60 pings.
  expect(pinged.length - (await queriesIn20S([])).length).toBeLessThan(10);
  for (const { id } of trips)
    expect((await ops(server, 'GET', `/ops/rides/${id}`)).body.trace.length).toBeGreaterThanOrEqual(20);
});

test('a parked driver stays matchable while pinging, and for 30 s after', async () => {
  const driver = await newDriver(server);
  for (let ping = 0; ping < 15; ping++) await server.advance(4000).then(() => driver.ping(PARIS));
  await server.advance(29_999);
  expect(await isMatchable(driver)).toBe(true);
  await server.advance(1);
  expect(await isMatchable(driver)).toBe(false);
});

describe('one driver on two phones', () => {
  test('the last to go online gets the offers, and the other cannot undo that', async () => {
    const old = await newDriver(server);
    const latest = await newRider(server, old.phone);
    await goOnline(latest);
    expect(await old.heard('driver:offline')).toEqual([{ code: 'ONLINE_ELSEWHERE' }]);

    await reconnect(server, old);
    expect(await goOnline(old, { resume: true })).toEqual({ ok: false, code: 'ONLINE_ELSEWHERE' });
    await sendFix(old, 9000);
    await old.socket.emitWithAck('driver:online', { online: false });
    expect(await isMatchable(latest)).toBe(true);
    expect(await old.heard('ride:request')).toEqual([]);
  });

  test('an open offer and then the trip follow the phone that takes over', async () => {
    const [rider, old] = [await newRider(server), await newDriver(server)];
    const latest = await newRider(server, old.phone);
    await request(rider);
    await goOnline(latest);
    const [offer] = await latest.heard('ride:request');
    expect((await latest.socket.emitWithAck('request:accept', offer)).ok).toBe(true);
    await sendFix(latest, 100);
    await sendFix(old, 3000);
    expect((await carSeenBy(rider)).lat).toBe(northOf(PARIS, 100).lat);

    await goOnline(old);
    await sendFix(old, 200);
    await sendFix(latest, 3000);
    expect((await carSeenBy(rider)).lat).toBe(northOf(PARIS, 200).lat);
  });
});

describe.each([-600_000, 600_000])('with a phone clock off by %d ms', (skewMs) => {
  const phoneNow = () => server.clock.now() + skewMs;

  test('the driver is matched, gets 15 s, and goes stale after 30 s', async () => {
    const driver = await newDriver(server, { at: northOf(PARIS, 9000) });
    await server.advance(60_000);
    await goOnline(driver, { ts: phoneNow() });
    await server.advance(4000);
    await sendFix(driver, 0, phoneNow());
    await server.advance(29_000);
    expect(await isMatchable(driver)).toBe(true);
    expect(await driver.heard('ride:request')).toMatchObject([{ expiresInMs: 15_000 }]);
    await server.advance(1000);
    expect(await isMatchable(driver)).toBe(false);
  });

  test("from the middle of a trip, the car moves on the server's time and the bill is right", async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id } = await started(rider, driver);
    for (let ping = 1; ping <= 30; ping++) {
      await server.advance(4000);
      await sendFix(driver, ping * 40, ping > 10 ? phoneNow() : undefined);
    }
    expect(await carSeenBy(rider)).toMatchObject({ lat: northOf(PARIS, 1200).lat, ts: server.clock.now() });
    const { body } = await driver.post(`/rides/${id}/end`, { endedAt: new Date(phoneNow()).toISOString() });
    expect(body.actualDurationS).toBe(120);
    expect(Math.abs(body.actualDistanceM / 1200 - 1)).toBeLessThan(0.02);
  });

  test('a reconnect with that clock keeps the driver matchable', async () => {
    const driver = await newDriver(server);
    await goOnline(driver, { ts: phoneNow() });
    await server.advance(40_000);
    await reconnect(server, driver);
    await goOnline(driver, { ts: phoneNow(), resume: true });
    await server.advance(4000);
    await sendFix(driver, 0, phoneNow());
    expect(await isMatchable(driver)).toBe(true);
  });
});

describe('old fixes', () => {
  test('replayed in a burst, or sent again and again, do not make a driver matchable', async () => {
    const driver = await newDriver(server);
    const lostAt = server.clock.now();
    await server.advance(120_000);
    await reconnect(server, driver);
    for (let ping = 1; ping <= 15; ping++) await sendFix(driver, ping, lostAt + ping * 4000);
    expect(await isMatchable(driver)).toBe(false);
    for (let ping = 0; ping < 5; ping++) await server.advance(4000).then(() => sendFix(driver, 0, lostAt));
    expect(await isMatchable(driver)).toBe(false);
    await sendFix(driver, 0);
    expect(await isMatchable(driver)).toBe(true);
  });

  test('keep their age for the rider, and do not move the car back', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    await accepted(rider, driver);
    await server.advance(120_000);
    const oldAt = server.clock.now() - 60_000;
    await sendFix(driver, 100, oldAt);
    expect((await carSeenBy(rider)).ts).toBe(oldAt);
    await sendFix(driver, 300);
    await sendFix(driver, 200, oldAt + 4000);
    expect((await carSeenBy(rider)).lat).toBe(northOf(PARIS, 300).lat);
  });
});

test('a rider who reconnects is told where the car is, and when it was there', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  await accepted(rider, driver);
  rider.socket.disconnect();
  await server.advance(4000);
  await sendFix(driver, 150);
  await server.advance(45_000);
  await reconnect(server, rider);
  expect(await carSeenBy(rider)).toMatchObject({
    lat: northOf(PARIS, 150).lat,
    ts: server.clock.now() - 45_000,
  });
});

test('after five silent minutes the trip lives, and the gap is billed by route', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver);
  async function drive(fromM: number) {
    for (let ping = 1; ping <= 10; ping++)
      await server.advance(4000).then(() => sendFix(driver, fromM + ping * 40));
  }
  await drive(0);
  await server.advance(300_000);
  expect((await rider.get(`/rides/${id}`)).status).toBe('IN_PROGRESS');
  await sendFix(driver, 2900);
  await drive(2900);

  const gap = await rider.post('/estimates', {
    pickup: northOf(PARIS, 400),
    destination: northOf(PARIS, 2900),
  });
  const { actualDistanceM, actualDurationS } = (await driver.post(`/rides/${id}/end`)).body;
  expect([gap.body.distanceM > 2700, actualDurationS]).toEqual([true, 380]);
  expect(Math.abs(actualDistanceM / (800 + gap.body.distanceM) - 1)).toBeLessThan(0.02);
});

test.each([1200, 60])(
  'a silence of %d s until End is billed by route, at most at the quoted pace',
  async (silentS) => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id, distanceM, durationS } = await started(rider, driver);
    await server.advance(4000).then(() => sendFix(driver, 0));
    await server.advance(silentS * 1000);
    const { actualDistanceM } = (await driver.post(`/rides/${id}/end`)).body;
    expect(actualDistanceM / distanceM).toBeCloseTo(Math.min(1, silentS / durationS), 2);
    expect((await ops(server, 'GET', `/ops/rides/${id}`)).body.flags).toEqual(['NO_TRACE']);
  },
);

describe('a driver whose ride is over is free again, and no longer followed,', () => {
  async function expectReleased(rider: Person, driver: Person) {
    const seen = (await rider.heard('driver:location')).length;
    await sendFix(driver, 10);
    expect(await isMatchable(driver)).toBe(true);
    expect(await rider.heard('driver:location')).toHaveLength(seen);
  }

  test('when an older announcement of it arrives last', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const ride = {
      rideId: newId(),
      riderId: rider.id,
      driverId: driver.id,
      collecting: false,
      wasShared: false,
    };
    server.ctx.bus.publish('ride-changed', { ...ride, version: 3, status: 'CANCELLED' });
    server.ctx.bus.publish('ride-changed', { ...ride, version: 2, status: 'ACCEPTED' });
    await expectReleased(rider, driver);
  });

  test('within a minute, when its end was never announced', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id } = await accepted(rider, driver);
    await server.ctx.db.transaction(async (tx) => {
      tx.afterCommit = () => undefined;
      cancelFreely(server.ctx, tx, (await lockRide(tx, id))!, 'OPERATIONS', { actor: 'OPERATIONS' });
    });
    await server.advance(60_000);
    expect((await driver.heard('ride:status')).at(-1).status).toBe('CANCELLED');
    await expectReleased(rider, driver);
  });
});

test('a driver who signs out mid-trip goes offline, and resumes after signing in again', async () => {
  const [rider, old] = [await newRider(server), await newDriver(server)];
  await started(rider, old);
  await old.post('/auth/sign-out');
  await server.ctx.jobs.idle();
  expect((await ops(server, 'GET', `/ops/people/${old.id}`)).body.driver.online).toBe(false);
  const again = await newRider(server, old.phone);
  expect(await goOnline(again, { resume: true })).toEqual({ ok: true });
  await sendFix(again, 100);
  expect((await carSeenBy(rider)).lat).toBe(northOf(PARIS, 100).lat);
});

describe('a phone with no socket', () => {
  const post = (phone: Person, ...fixes: [distanceM: number, agoMs: number][]) =>
    phone.post('/driver/locations', {
      fixes: fixes.map(([distanceM, agoMs]) => ({
        ...northOf(PARIS, distanceM),
        ts: server.clock.now() - agoMs,
      })),
    });

  test('is passed over, until it is heard again', async () => {
    const [near, far] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 900) })];
    await cutOff(server, near);
    expect(await isMatchable(far)).toBe(true);
    await reconnect(server, near);
    await sendFix(near, 0);
    expect(await isMatchable(near)).toBe(true);
  });

  test('takes an offer and drives a whole ride over HTTP', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    await cutOff(server, driver);
    await server.advance(180_000);
    expect((await post(driver, [0, 0])).body).toEqual({ online: true, offer: null, ride: null });
    const { id } = (await request(rider)).body;
    const { offerId } = (await post(driver)).body.offer;
    await driver.post(`/driver/offers/${offerId}/accept`);
    for (const step of ['arrive', 'start']) await driver.post(`/rides/${id}/${step}`);

    await server.advance(60_000);
    const seen = (await rider.heard('driver:location')).length;
    const { body } = await post(driver, [600, 0], [200, 40_000], [400, 20_000], [400, 20_000]);
    expect(body).toMatchObject({ offer: null, ride: { id, status: 'IN_PROGRESS' } });
    expect((await rider.heard('driver:location')).slice(seen)).toMatchObject([
      { lat: northOf(PARIS, 600).lat },
    ]);
    expect((await driver.post(`/rides/${id}/end`)).body.actualDistanceM).toBe(600);
  });

  test('that goes offline hands its offer on, and is no longer tracked', async () => {
    const [near, far] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 900) })];
    const rider = await newRider(server);
    const { id } = (await request(rider)).body;
    await cutOff(server, near);
    await near.post('/driver/offline');
    expect(await far.heard('ride:request')).toMatchObject([{ rideId: id }]);
    expect((await post(near, [500, 0])).body).toEqual({ online: false, offer: null, ride: null });
    expect((await near.get('/driver')).lastLocation.lat).toBe(PARIS.lat);
    await rider.post(`/rides/${id}/cancel`);
  });

  test("is refused unless it is the driver's one phone", async () => {
    const driver = await newDriver(server);
    const [other, rider] = [await newRider(server, driver.phone), await newRider(server)];
    expect((await post(other, [9000, 0])).body.code).toBe('ONLINE_ELSEWHERE');
    expect((await post(rider, [9000, 0])).body.code).toBe('DRIVER_NOT_VERIFIED');
    await other.post('/driver/offline');
    expect(await isMatchable(driver)).toBe(true);
  });
});

test.each([201, -1])(
  'a fix with an accuracy of %d brings no offer and cannot go online',
  async (accuracy) => {
    const driver = await newDriver(server);
    const location = { ...PARIS, ts: server.clock.now(), accuracy };
    driver.socket.emit('driver:location', location);
    expect((await driver.socket.emitWithAck('driver:online', { online: true, location })).code).toBe(
      'LOCATION_TOO_VAGUE',
    );
    await server.settle();
    expect(await isMatchable(driver)).toBe(false);
    await sendFix(driver, 0);
    expect(await isMatchable(driver)).toBe(true);
  },
);

test('after a clock is set back further than it can hide, the car moves and no time is negative', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver);
  await server.advance(20_000).then(() => sendFix(driver, 200));
  await server.advance(-7_200_000).then(() => sendFix(driver, 240));
  expect((await carSeenBy(rider)).lat).toBe(northOf(PARIS, 240).lat);
  expect((await driver.post(`/rides/${id}/end`)).body.actualDurationS).toBe(20);
  await server.advance(7_200_000);
});
