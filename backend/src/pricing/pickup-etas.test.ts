import { blurred } from '@ride-hailing/domain/blur';
import { movedBy } from '@ride-hailing/domain/geo';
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
  await driver.ping(northOf(PARIS, 1300));
  expect((await ask()).pickupEtaS).toBeLessThan(pickupEtaS);
  await server.advance(31_000);
  expect((await ask()).pickupEtaS).toBeNull();
});

test('no ETA, from anywhere, tells two parking places in one square apart', async () => {
  const rider = await newRider(server);
  const middle = blurred(PARIS);
  const asked = [0, 700, 1450, 4900, 5000, 5100, 5200, 5300].map((metres) => northOf(middle, metres));
  const etas = () =>
    Promise.all(
      asked.map(
        async ({ lat, lng }) =>
          (await rider.get(`/pickup-etas?cityId=paris&lat=${lat}&lng=${lng}`))[0].pickupEtaS,
      ),
    );

  const driver = await newDriver(server, { at: movedBy(middle, 140, 10) });
  const before = await etas();
  await server.advance(20_000);
  await driver.ping(movedBy(middle, 140, 190));
  expect(await etas()).toEqual(before);
  expect(before).toEqual([60, 180, 360, 960, 1020, 1020, 1020, null]);
});
