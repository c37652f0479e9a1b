import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, PARIS } from '../../test/people';
import { northOf, quoteFor } from '../../test/rides';

const server = sharedServer();

test("the pickup ETA is the quote's, and follows the nearest free driver", async () => {
  const rider = await newRider(server);
  const ask = async () => (await rider.get(`/pickup-etas?cityId=paris&lat=${PARIS.lat}&lng=${PARIS.lng}`))[0];
  expect(await ask()).toEqual({ kind: 'VTC', pickupEtaS: null });

  const driver = await newDriver(server, { at: northOf(PARIS, 2000) });
  const { pickupEtaS } = await quoteFor(rider);
  expect(await ask()).toEqual({ kind: 'VTC', pickupEtaS });

  await server.advance(20_000);
  await driver.ping(northOf(PARIS, 1700));
  expect((await ask()).pickupEtaS).toBeLessThan(pickupEtaS);
  await server.advance(31_000);
  expect((await ask()).pickupEtaS).toBeNull();
});
