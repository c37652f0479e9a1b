import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { DAKAR, newDriver, newRider, PARIS, type TestDriver } from '../../test/people';
import { accepted, northOf, request } from '../../test/rides';

const server = sharedServer();

async function waitingAt(distanceM: number) {
  return (await request(await newRider(server), { pickup: northOf(PARIS, distanceM) })).body.id;
}

const offeredRides = async (driver: TestDriver) =>
  (await driver.heard('ride:request')).map(({ rideId }) => rideId);

async function firstChoiceOfNewDriver() {
  const driver = await newDriver(server);
  await server.advance(250);
  return (await offeredRides(driver))[0];
}

test.each([
  ['the nearer of two', 1000, 40_000, 790, 'later'],
  ['the one whose 40 s make up for 190 m', 1000, 40_000, 810, 'earlier'],
  ['a whole offer before a short one next door', 0, 76_000, 4000, 'later'],
  ['a short offer when the other is out of reach', 0, 76_000, 5100, 'earlier'],
] as const)('a driver who comes free gets %s', async (_, earlierM, waitMs, laterM, winner) => {
  const earlier = await waitingAt(earlierM);
  await server.advance(waitMs);
  const later = await waitingAt(laterM);
  expect(await firstChoiceOfNewDriver()).toBe({ earlier, later }[winner]);
});

test('a new request does not take a driver from a better pair', async () => {
  const waiting = await waitingAt(300);
  const driver = await newDriver(server);
  await waitingAt(2000);
  expect(await offeredRides(driver)).toEqual([waiting]);
});

test('a driver who drives into reach is noticed', async () => {
  const driver = await newDriver(server, { at: northOf(PARIS, 5050) });
  const waiting = await waitingAt(0);
  await driver.ping(northOf(PARIS, 4990));
  await server.advance(250);
  expect(await offeredRides(driver)).toEqual([waiting]);
});

test("a driver works anywhere in their city's country, and nowhere else", async () => {
  const [fromLyon, abroad] = [
    await newDriver(server, { cityId: 'lyon' }),
    await newDriver(server, { at: DAKAR }),
  ];
  const rider = await newRider(server);
  expect(await rider.get(`/pickup-etas?cityId=dakar&lat=${DAKAR.lat}&lng=${DAKAR.lng}`)).toMatchObject([
    { pickupEtaS: null },
    { pickupEtaS: null },
  ]);
  await request(rider, { pickup: DAKAR });
  const inParis = await waitingAt(0);
  await server.advance(250);
  expect([await offeredRides(fromLyon), await offeredRides(abroad)]).toEqual([[inParis], []]);
});

test('an online driver who is riding as a passenger is passed over, and tried once the ride is off', async () => {
  const [passenger, driver] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 100) })];
  const { id } = await accepted(passenger, driver);
  const next = await newDriver(server, { at: northOf(PARIS, 900) });
  const first = await waitingAt(0);
  const second = await waitingAt(0);
  await driver.socket.emitWithAck('driver:online', { online: false });
  await passenger.post(`/rides/${id}/cancel`);
  await server.advance(250);
  expect([await offeredRides(next), await offeredRides(passenger)]).toEqual([[first], [second]]);
});

test('searches that wait, with an offer or without, cost no query', async () => {
  async function queriesInTenSeconds() {
    const sent = await server.lifeline().queriesDuring(async () => {
      for (let step = 0; step < 40; step++) await server.advance(250);
    });
    return sent.filter((text) => /"(rides|seats|drivers)"/.test(text)).length;
  }
  const whenIdle = await queriesInTenSeconds();
  const [declining, silent] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 100) })];
  await waitingAt(0);
  await declining.answer('request:decline');
  await waitingAt(0);
  await declining.answer('request:decline');
  expect(await offeredRides(silent)).toHaveLength(1);
  expect(await queriesInTenSeconds()).toBe(whenIdle);
});
