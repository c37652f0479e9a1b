import { distanceWithoutRoads } from '@ride-hailing/domain/meter/without-roads';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { DAKAR, newDriver, newRider, ops, PARIS, type Person, type TestDriver } from '../../../test/people';
import { accepted, addCard, northOf, request, started } from '../../../test/rides';

const server = sharedServer();

const iso = (time: number) => new Date(time).toISOString();
const fixAt = (from: typeof PARIS, distanceM: number) => ({
  ...northOf(from, distanceM),
  ts: server.clock.now(),
});
const flagsOf = async (id: string) => (await ops(server, 'GET', `/ops/rides/${id}`)).body.flags;

/** Drives north at 10 m/s and gives the phone's log. The server hears it only through `driver`. */
async function drive(from: typeof PARIS, fromM: number, toM: number, driver?: TestDriver) {
  const fixes = [];
  for (let atM = fromM + 200; atM <= toM; atM += 200) {
    await server.advance(20_000);
    fixes.push(fixAt(from, atM));
    await driver?.ping(fixes.at(-1)!);
  }
  return fixes;
}

describe('a Start tapped with no signal', () => {
  async function waiting() {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id } = await accepted(rider, driver);
    const { arrivedAt } = (await driver.post(`/rides/${id}/arrive`)).body;
    await server.advance(60_000);
    return { driver, id, arrivedAt, tap: { startedAt: iso(server.clock.now()), fix: fixAt(PARIS, 0) } };
  }

  test('bills the way driven before the link returned', async () => {
    const { driver, id, tap } = await waiting();
    const fixes = await drive(PARIS, 0, 800);
    await driver.ping(fixes.at(-1)!);
    expect((await driver.post(`/rides/${id}/start`, tap)).body.startedAt).toBe(tap.startedAt);
    await drive(PARIS, 800, 2000, driver);
    const { body } = await driver.post(`/rides/${id}/end`, { fixes });
    expect([body.actualDistanceM, body.actualDurationS]).toEqual([2000, 200]);
    expect(await flagsOf(id)).toEqual([]);
  });

  test('is never before Arrived or in the future, and is flagged when long ago', async () => {
    const early = await waiting();
    await server.advance(600_000);
    const { body } = await early.driver.post(`/rides/${early.id}/start`, { startedAt: iso(0) });
    expect([body.startedAt, await flagsOf(early.id)]).toEqual([early.arrivedAt, ['STARTED_OFFLINE']]);

    const late = await waiting();
    const reply = await late.driver.post(`/rides/${late.id}/start`, { startedAt: iso(8e12) });
    expect(reply.body.startedAt).toBe(iso(server.clock.now()));
  });

  test('can bring along an Arrived that was lost too', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id, acceptedAt } = await accepted(rider, driver);
    await server.advance(90_000);
    const startedAt = iso(server.clock.now() - 30_000);
    expect((await driver.post(`/rides/${id}/start`, { startedAt })).body.code).toBe('WRONG_RIDE_STATUS');
    const { body } = await driver.post(`/rides/${id}/start`, { startedAt, arrivedAt: iso(0) });
    expect(body).toMatchObject({ status: 'IN_PROGRESS', arrivedAt: acceptedAt, startedAt });
  });
});

describe('the fare shown at an End with no signal', () => {
  async function endShowing(shownFare: number | undefined) {
    const [rider, driver] = [await newRider(server), await newDriver(server, { at: DAKAR, cityId: 'dakar' })];
    const { id } = await started(rider, driver, { pickup: DAKAR });
    await drive(DAKAR, 0, 4000, driver);
    return { rider, driver, ride: (await driver.post(`/rides/${id}/end`, { shownFare })).body };
  }

  test('is all that the rider owes, never raises the bill, and is flagged when far under it', async () => {
    const metered = (await endShowing(undefined)).ride;
    expect((await endShowing(9000)).ride.finalFare).toBe(metered.finalFare);

    const { rider, driver, ride } = await endShowing(900);
    expect(ride).toMatchObject({ finalFare: 900, cashDue: 900, driverNet: 765 });
    expect(await flagsOf(ride.id)).toEqual(['SHOWN_FARE_LOWER']);
    expect((await driver.post(`/rides/${ride.id}/cash`, { received: 900 })).body.paymentStatus).toBe('PAID');
    expect((await request(rider)).body.status).toBe('REQUESTED');
  });

  test("is honoured when End's first reply was lost, until the cash is stated", async () => {
    const { rider, driver, ride } = await endShowing(undefined);
    const end = async (by: Person, shownFare: number) =>
      (await by.post(`/rides/${ride.id}/end`, { shownFare })).body;
    expect((await end(rider, 900)).finalFare).toBe(ride.finalFare);
    const lowered = await end(driver, 900);
    expect(lowered).toMatchObject({ finalFare: 900, cashDue: 900, driverNet: 765 });
    expect([(await end(driver, 900)).version, await flagsOf(ride.id)]).toEqual([
      lowered.version,
      ['SHOWN_FARE_LOWER'],
    ]);
    await driver.post(`/rides/${ride.id}/cash`, { received: 900 });
    expect(await end(driver, 700)).toMatchObject({ finalFare: 900, paymentStatus: 'PAID' });
  });

  test('counts for nothing on a card ride', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id, rates } = await started(rider, driver, { paymentMethodId: await addCard(rider) });
    await server.advance(1_800_000);
    const { body } = await driver.post(`/rides/${id}/end`, { shownFare: rates.minimumFare });
    expect(body.finalFare).toBe(body.estimateHigh);
  });
});

describe('the meter', () => {
  async function trip() {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    return { driver, ride: await started(rider, driver) };
  }

  test('bills the route and flags the ride when every fix is blurred', async () => {
    const { driver, ride } = await trip();
    for (let ping = 0; ping < 5; ping++) {
      await server.advance(200_000);
      driver.socket.emit('driver:location', { ...fixAt(PARIS, 0), accuracy: 3000 });
      await driver.heard('driver:location');
    }
    const { body } = await driver.post(`/rides/${ride.id}/end`, {
      fixes: [{ ...fixAt(PARIS, 0), accuracy: -1 }],
    });
    expect([body.actualDistanceM, await flagsOf(ride.id)]).toEqual([
      ride.distanceM,
      ['NO_TRACE', 'FIXES_DISCARDED'],
    ]);
  });

  test('and the phone agree on a trip whose GPS failed before the end', async () => {
    const { driver, ride } = await trip();
    const fixes = [fixAt(PARIS, 0), ...(await drive(PARIS, 0, 2000))];
    await server.advance(600_000);
    const times = { startedAt: Date.parse(ride.startedAt), endedAt: server.clock.now() };
    const { actualDistanceM } = (await driver.post(`/rides/${ride.id}/end`, { fixes })).body;
    expect(actualDistanceM).toBeGreaterThan(4000);
    expect(distanceWithoutRoads(ride, fixes, times) / actualDistanceM).toBeCloseTo(1, 1);
  });

  test.each([
    ['that moves on meanwhile', 1000, { distanceM: 1000, durationS: 100, byRoute: false }],
    ['that was never heard', 0, { durationS: 0, byRoute: true }],
  ])('bills operations what it showed them, for a car %s', async (_, heardM, shown) => {
    const { driver, ride } = await trip();
    await drive(PARIS, 0, heardM, driver);
    await server.advance(60_000);
    const bill = (await ops(server, 'GET', `/ops/rides/${ride.id}/end`)).body;
    expect(bill).toMatchObject(shown);
    expect(bill.distanceM).toBeLessThan(ride.distanceM / 4);
    await drive(PARIS, heardM, 3000, driver);
    const { body } = await ops(server, 'POST', `/ops/rides/${ride.id}/end`, { asOf: bill.asOf });
    expect([body.actualDistanceM, body.finalFare]).toEqual([bill.distanceM, bill.fare]);
  });
});

describe('a no-show', () => {
  const noShow = async (driver: TestDriver, id: string) =>
    (await driver.post(`/rides/${id}/cancel`, { reason: 'NO_SHOW' })).body;

  async function arrivedFrom900M(fix?: object) {
    const [rider, driver] = [await newRider(server), await newDriver(server, { at: northOf(PARIS, 900) })];
    await request(rider);
    const { id } = (await driver.answer('request:accept')).ride;
    await driver.post(`/rides/${id}/arrive`, { fix });
    await server.advance(300_000);
    return { driver, id };
  }

  test('needs five minutes from when the car reached the pickup', async () => {
    const { driver, id } = await arrivedFrom900M();
    expect((await noShow(driver, id)).code).toBe('NOT_AT_PICKUP');
    await driver.ping(northOf(PARIS, 50));
    await server.advance(299_000);
    expect((await noShow(driver, id)).code).toBe('TOO_EARLY_TO_CANCEL');
    await server.advance(1000);
    expect((await noShow(driver, id)).cancelCause).toBe('NO_SHOW');
  });

  test("takes Arrived's own fix as proof, unless it is vague", async () => {
    const clear = await arrivedFrom900M(fixAt(PARIS, 0));
    expect((await noShow(clear.driver, clear.id)).cancelCause).toBe('NO_SHOW');
    const vague = await arrivedFrom900M({ ...fixAt(PARIS, 0), accuracy: 3000 });
    expect((await noShow(vague.driver, vague.id)).code).toBe('NOT_AT_PICKUP');
  });
});
