import { expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { newDriver, newRider, PARIS, type Person, type TestDriver } from '../../../test/people';
import { northOf, started } from '../../../test/rides';
import { demoParts } from '../../demo/demo-parts';
import { findRide } from '../store/find-ride';
import { tripSoFar } from '../trace/driven-trip';

const server = sharedServer();

async function drive(driver: TestDriver, fromM: number, toM: number, each?: () => Promise<unknown>) {
  const stepM = 200 * Math.sign(toM - fromM);
  for (let northM = fromM + stepM; northM !== toM + stepM; northM += stepM) {
    await server.advance(25_000);
    await driver.ping(northOf(PARIS, northM));
    await each?.();
  }
}

async function changeTo(rider: Person, id: string, northM: number) {
  const destination = northOf(PARIS, northM);
  const preview = (await rider.post(`/rides/${id}/destination/preview`, { destination })).body;
  return { preview, ride: (await rider.post(`/rides/${id}/destination`, { destination })).body };
}

test('a second change is quoted from the meter so far, and the ETA falls on the way back', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver);
  const { token } = (await rider.post('/share-links', { rideId: id })).body;
  await drive(driver, 0, 3000);
  await changeTo(rider, id, -1000);
  const etasS: number[] = [];
  await drive(driver, 3000, 400, async () => etasS.push((await rider.get(`/share/${token}`)).etaS));
  expect(etasS.filter((etaS, step) => etaS >= (etasS[step - 1] ?? Infinity))).toEqual([]);

  const { preview } = await changeTo(rider, id, 0);
  expect(preview.distanceM / (3000 + 2600 + 1.4 * 400)).toBeCloseTo(1, 1);
  await drive(driver, 400, 0);
  const ride = (await findRide(server.ctx.db, id))!;
  const inDemo = await demoParts.measureTrip(server.ctx, await tripSoFar(server.ctx, ride));
  expect(inDemo.distanceM).toBe(ride.distanceM);

  const { finalFare } = (await driver.post(`/rides/${id}/end`)).body;
  expect(finalFare).toBeGreaterThanOrEqual(preview.estimateLow);
  expect(finalFare).toBeLessThanOrEqual(preview.estimateHigh);
});

test('the present destination is no change, and the preview says so', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id, version, estimateLow, estimateHigh } = await started(rider, driver);
  await drive(driver, 0, 400);
  const { preview, ride } = await changeTo(rider, id, 4030);
  expect(preview).toMatchObject({ isUnchanged: true, estimateLow, estimateHigh });
  expect(ride).toMatchObject({ version, destinationChanged: false });
});
