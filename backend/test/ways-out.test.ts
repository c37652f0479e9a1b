import { describe, expect, test } from 'vitest';
import { editDriver } from './drivers';
import { sharedServer } from './each-test';
import { newDriver, newRider, ops, PARIS } from './people';
import { addCard, northOf, request } from './rides';

const server = sharedServer();
const MINUTE_MS = 60_000;

/** A ride, by card unless told, that a driver has just accepted from 2 km away. */
async function approach({ cash = false } = {}) {
  const [rider, driver] = [await newRider(server), await newDriver(server, { at: northOf(PARIS, 2000) })];
  await request(rider, { paymentMethodId: cash ? rider.id : await addCard(rider) });
  const { ride } = await driver.answer('request:accept');
  const step = async (person: typeof rider, name: string, body = {}) =>
    (await person.post(`/rides/${ride.id}/${name}`, body)).body;
  const record = async () => (await ops(server, 'GET', `/ops/rides/${ride.id}`)).body;
  return {
    rider,
    driver,
    ride,
    step,
    record,
    /** Time passes, and the driver is then this far from the pickup. */
    wait: (ms: number, distanceM = 2000) =>
      server.advance(ms).then(() => driver.ping(northOf(PARIS, distanceM))),
    /** The ride is over as described, both phones were told, and both people are free. */
    async expectOver(outcome: object) {
      const over = await record();
      expect(over).toMatchObject(outcome);
      for (const person of [rider, driver]) {
        expect((await person.heard('ride:status')).at(-1).status).toBe(over.status);
        expect(await person.get('/rides/active')).toEqual({ ride: null });
      }
    },
  };
}

async function trip() {
  const scene = await approach();
  await scene.wait(MINUTE_MS, 0);
  for (const name of ['arrive', 'start']) await scene.step(scene.driver, name);
  for (let ping = 1; ping <= 5; ping++) await scene.wait(20_000, ping * 200);
  return scene;
}

const free = (cancelledBy: string, cancelCause: string) => ({
  status: 'CANCELLED',
  cancelledBy,
  cancelCause,
  cancellationFee: 0,
  paymentStatus: 'NONE',
});

describe('the rider cancels', () => {
  test('freely for 120 s', async () => {
    const { rider, step, wait, expectOver } = await approach();
    await wait(120_000);
    await step(rider, 'cancel');
    await expectOver(free('RIDER', 'RIDER_CHOICE'));
  });

  test.each([
    ['has not halved the distance', 0, 1100, false],
    ['has halved it', 9.35, 900, false],
    ['has arrived', 9.35, 100, true],
    ['tapped Arrived from afar', 0, 1500, true],
  ])('later for the minimum fare, and a driver who %s gets %d', async (_, driverNet, distanceM, arrives) => {
    const { rider, driver, step, wait, expectOver } = await approach();
    await wait(120_001, distanceM);
    if (arrives) await step(driver, 'arrive');
    expect(await step(rider, 'cancel')).toMatchObject({ code: 'CANCELLATION_FEE_APPLIES', fee: 11 });
    await step(rider, 'cancel', { acceptFee: true });
    await expectOver({ cancelledBy: 'RIDER', cancellationFee: 11, paymentStatus: 'PAID', driverNet });
  });

  test('a cash ride late, which is only logged', async () => {
    const { rider, step, wait, expectOver } = await approach({ cash: true });
    await wait(150_000);
    await step(rider, 'cancel');
    await expectOver(free('RIDER', 'RIDER_LATE'));
  });

  test('freely once the driver has been silent for 3 minutes', async () => {
    const { rider, step, wait, expectOver } = await approach();
    await wait(MINUTE_MS);
    await server.advance(3 * MINUTE_MS - 1);
    expect((await step(rider, 'cancel')).code).toBe('CANCELLATION_FEE_APPLIES');
    await server.advance(1);
    await step(rider, 'cancel');
    await expectOver(free('SYSTEM', 'DRIVER_SILENT'));
  });

  test('freely once the driver is 10 minutes late and not within 200 m', async () => {
    const { rider, ride, step, wait, expectOver } = await approach();
    for (const [ms, distanceM] of [
      [ride.approach.durationS * 1000 + 10 * MINUTE_MS - 1, 300],
      [1, 150],
    ] as const) {
      await wait(ms, distanceM);
      expect((await step(rider, 'cancel')).code).toBe('CANCELLATION_FEE_APPLIES');
    }
    await wait(4000, 250);
    await step(rider, 'cancel');
    await expectOver(free('SYSTEM', 'DRIVER_LATE'));
  });
});

describe('the driver cancels', () => {
  test('a no-show five minutes after arriving', async () => {
    const { driver, step, wait, expectOver } = await approach();
    await wait(6 * MINUTE_MS, 0);
    expect((await step(driver, 'cancel')).code).toBe('TOO_EARLY_TO_CANCEL');
    await step(driver, 'arrive');
    await wait(5 * MINUTE_MS - 1, 0);
    expect((await step(driver, 'cancel')).code).toBe('TOO_EARLY_TO_CANCEL');
    await wait(1, 0);
    await step(driver, 'cancel');
    await expectOver(free('DRIVER', 'NO_SHOW'));
  });

  test('for a breakdown, and the rider can book again', async () => {
    const { rider, driver, step, wait, expectOver } = await approach();
    await wait(4 * MINUTE_MS);
    await step(driver, 'cancel', { reason: 'BREAKDOWN' });
    await expectOver(free('SYSTEM', 'BREAKDOWN'));
    expect((await request(rider)).body.status).toBe('REQUESTED');
  });
});

test('the server cancels 30 minutes after the last fix of a driver who vanished', async () => {
  const { record, wait, expectOver } = await approach();
  await wait(20 * MINUTE_MS);
  await server.advance(30 * MINUTE_MS - 1);
  expect((await record()).status).toBe('ACCEPTED');
  await server.advance(500);
  await expectOver(free('SYSTEM', 'DRIVER_SILENT'));
});

test('Arrived and Start far from the pickup go through, flagged', async () => {
  const { driver, step, wait, record } = await approach();
  await wait(4000, 250);
  for (const name of ['arrive', 'start']) await step(driver, name);
  expect(await record()).toMatchObject({ status: 'IN_PROGRESS', flags: ['ARRIVED_FAR', 'STARTED_FAR'] });
});

describe('a trip that its driver does not end stops at its last movement', () => {
  const endedAtLastMovement = (flag: string) => ({
    status: 'COMPLETED',
    flags: [flag],
    actualDurationS: 100,
    actualDistanceM: expect.closeTo(1000, -1.5),
  });

  test('after 6 hours, and cannot be cancelled meanwhile', async () => {
    const { rider, driver, step, wait, record, expectOver } = await trip();
    expect((await step(rider, 'cancel')).code).toBe('WRONG_RIDE_STATUS');
    expect((await step(driver, 'cancel', { reason: 'BREAKDOWN' })).code).toBe('WRONG_RIDE_STATUS');
    await wait(360 * MINUTE_MS - 100_001, 1000);
    expect((await record()).status).toBe('IN_PROGRESS');
    await server.advance(500);
    await expectOver(endedAtLastMovement('NEVER_ENDED'));
  });

  test('when the rider ends it, after twice the quoted time and 15 minutes', async () => {
    const { rider, ride, step, expectOver } = await trip();
    await server.advance(2 * ride.durationS * 1000 + 15 * MINUTE_MS - 100_001);
    expect((await step(rider, 'end')).code).toBe('TOO_EARLY_TO_END');
    await server.advance(1);
    await step(rider, 'end');
    await expectOver(endedAtLastMovement('ENDED_BY_RIDER'));
  });

  test('when operations end it, though the driver was heard again in the same place', async () => {
    const { ride, wait, expectOver } = await trip();
    await wait(10 * MINUTE_MS, 1000);
    await ops(server, 'POST', `/ops/rides/${ride.id}/end`, {});
    await expectOver(endedAtLastMovement('ENDED_BY_OPERATIONS'));
  });
});

test('an End that arrives late bills up to its tap, but not less than the last live fix', async () => {
  for (const [tappedAtS, billedS] of [
    [130, 130],
    [10, 100],
  ] as const) {
    const { driver, step, record } = await trip();
    const endedAt = new Date(Date.parse((await record()).startedAt) + tappedAtS * 1000).toISOString();
    await server.advance(20 * MINUTE_MS);
    expect((await step(driver, 'end', { endedAt })).actualDurationS).toBe(billedS);
  }
});

describe('a suspension', () => {
  const SUSPENDED = { verificationStatus: 'SUSPENDED' } as const;

  test('passes an open offer to the next driver', async () => {
    const [first, next] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 500) })];
    await request(await newRider(server));
    await editDriver(server, first, SUSPENDED);
    expect(await first.heard('request:withdrawn')).toHaveLength(1);
    await server.advance(250);
    expect(await next.heard('ride:request')).toHaveLength(1);
  });

  test('cancels a ride before pickup', async () => {
    const { driver, wait, expectOver } = await approach();
    await wait(4 * MINUTE_MS);
    await editDriver(server, driver, SUSPENDED);
    await expectOver(free('SYSTEM', 'DRIVER_SUSPENDED'));
  });

  test('lets a trip finish, still tracked, and no offer follows', async () => {
    const { rider, driver, step, wait, expectOver } = await trip();
    await editDriver(server, driver, SUSPENDED);
    await wait(20_000, 1200);
    expect((await rider.heard('driver:location')).at(-1).lat).toBe(northOf(PARIS, 1200).lat);
    await step(driver, 'end');
    await expectOver({ status: 'COMPLETED', paymentStatus: 'PAID', flags: [] });
    await request(rider);
    await server.advance(500);
    expect(await driver.heard('ride:request')).toHaveLength(1);
  });
});
