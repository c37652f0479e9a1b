import { join } from 'node:path';
import type { Point } from '@ride-hailing/domain/geo';
import { Refusal } from '@ride-hailing/domain/refusal';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { corner, gridTown, inFileOrder } from '../../test/grid-town';
import { newDriver, newRider, PARIS, type TestDriver } from '../../test/people';
import { importCity } from '../areas/import/import-city';
import { writePbf } from '../areas/import/write-pbf';
import { hasRouter } from '../areas/roads/valhalla';

const at = (east: number, north: number) => corner(PARIS, east, north);
const offeredRides = async (driver: TestDriver) =>
  (await driver.heard('ride:request')).map(({ rideId }) => rideId);

// The canal runs between rows 3 and 4, and its one bridge is at the far west.
describe.runIf(hasRouter())('with a canal between the nearest car and the pickup', () => {
  const server = sharedServer({ imports: true });
  const [here, acrossCanal, downTheStreet] = [at(6, 3), at(6, 4), at(3, 3)];

  async function waitingAt(point: Point) {
    const rider = await newRider(server);
    const trip = { pickup: { ...point, label: 'Pickup' }, destination: at(0, 0) };
    const [{ quoteId }] = (await rider.post('/estimates', trip)).body.options;
    return (await rider.post('/rides', { quoteId, paymentMethodId: rider.id })).body.id;
  }

  beforeAll(async () => {
    const { dataDir } = server.ctx.settings;
    const file = join(dataDir, 'town.osm.pbf');
    await writePbf(file, inFileOrder(gridTown(PARIS)));
    await importCity({ dataDir, cityId: 'paris', file, report: () => undefined });
  });

  test('a request goes to the car that gets there first, and so does the ETA', async () => {
    const rider = await newRider(server);
    const etaS = async () =>
      (await rider.get(`/pickup-etas?cityId=paris&lat=${here.lat}&lng=${here.lng}`))[0].pickupEtaS;
    const nearest = await newDriver(server, { at: at(6, 5) });
    const roundByBridgeS = await etaS();
    const quickest = await newDriver(server, { at: downTheStreet });
    expect(await etaS()).toBeLessThan(roundByBridgeS / 2);
    const id = await waitingAt(here);
    expect([await offeredRides(nearest), await offeredRides(quickest)]).toEqual([[], [id]]);
  });

  test('drivers who come free each take the rider on their own bank', async () => {
    const [north, south] = [await waitingAt(acrossCanal), await waitingAt(downTheStreet)];
    const drivers = [await newDriver(server, { at: here }), await newDriver(server, { at: at(3, 4) })];
    await server.advance(250);
    expect(await Promise.all(drivers.map(offeredRides))).toEqual([[south], [north]]);
  });

  test('a busy router leaves the choice to the straight line', async () => {
    const id = await waitingAt(here);
    const nearest = await newDriver(server, { at: acrossCanal });
    await newDriver(server, { at: downTheStreet });
    for (const { atlas } of server.contexts())
      vi.spyOn(atlas, 'route').mockRejectedValue(new Refusal('BUSY', { retryInS: 2 }));
    await server.advance(250);
    vi.restoreAllMocks();
    expect(await offeredRides(nearest)).toEqual([id]);
  });
});
