import { beforeEach, expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS } from '../../test/people';
import { accepted, finish, northOf, quoteFor, started } from '../../test/rides';
import { CHECK_4_RULE } from '../../test/tariffs';
import { cityView } from '../areas/city-directory';

const server = sharedServer();
const save = (changes: object) => ops(server, 'PUT', '/ops/fare-rules', { ...CHECK_4_RULE, ...changes });
const ALWAYS = { days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '24:00' };
const zoneAt = (northM: number) => ({ centre: northOf(PARIS, northM), radiusM: 1000 });
const AIRPORT = { name: 'Airport', between: [zoneAt(4000), zoneAt(0)], fare: 36.1 };

beforeEach(() => save({ includedKm: 0, includedMin: 0, bookingFee: 0, timeBands: [], flatFares: [] }));

// First, since it counts all of the city's rides.
test('operations sees how quotes held, and what another tariff would have billed', async () => {
  await save({ minimumFare: 1, perMin: 0, commissionRate: 0.2 });
  const paris = { ...cityView(server.ctx.cities.get('paris')), version: undefined };
  await ops(server, 'PUT', '/ops/cities/paris', { ...paris, cashStep: 1 });
  const driver = await newDriver(server);
  // Quoted on 5.6 km: 7.60, from 7.00 to 8.50.
  for (const distanceM of [5600, 8000]) {
    const ride = await finish(server, driver, await started(await newRider(server), driver), distanceM);
    await driver.post(`/rides/${ride.id}/cash`, { received: ride.cashDue });
    await server.advance(600_000);
  }

  const { all, byHour, byLength } = (await ops(server, 'GET', '/ops/cities/paris/quotes')).body;
  expect(all).toMatchObject({ rides: 2, inRangeShare: 0.5, cappedShare: 0.5, capCost: 1.2 });
  expect(byLength.map(({ rides }) => rides)).toEqual([0, 0, 2, 0, 0]);
  expect(byHour.reduce((sum, { rides }) => sum + rides, 0)).toBe(2);

  const draft = { ...CHECK_4_RULE, perMin: 0, perKm: 2, commissionRate: 0.1 };
  const replay = await ops(server, 'POST', '/ops/fare-replay', { cityId: 'paris', kind: 'VTC', draft });
  expect(replay.body).toEqual({
    rides: 2,
    isWhole: true,
    billed: { ridersPaid: 15, driversEarned: 12.88, platformKept: 2.12, rounding: 1.1 },
    replayed: { ridersPaid: 28, driversEarned: 25.38, platformKept: 2.62, rounding: 0.2 },
  });
});

test('extras are quoted and billed as lines, kept by the ride, and survive a PUT that leaves them out', async () => {
  await save({ includedKm: 1.5, includedMin: 4, bookingFee: 2, timeBands: [{ ...ALWAYS, factor: 1.5 }] });
  const paris = { ...cityView(server.ctx.cities.get('paris')), version: undefined };
  await ops(server, 'PUT', '/ops/cities/paris', { ...paris, vatRate: 0.1 });
  await ops(server, 'PUT', '/ops/cities/paris', { ...paris, vatRate: undefined });
  expect((await save({ minimumFare: 1 })).body).toMatchObject({ includedKm: 1.5, bookingFee: 2 });

  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const kinds = [
    'BASE',
    'DISTANCE',
    'INCLUDED_DISTANCE',
    'TIME',
    'INCLUDED_TIME',
    'TIME_BAND',
    'BOOKING_FEE',
  ];
  expect((await quoteFor(rider)).lines.items.map(({ kind }) => kind)).toEqual(kinds);
  const ride = await started(rider, driver);
  await save({ bookingFee: 0, timeBands: [] });
  const { receipt } = await finish(server, driver, ride);
  // (2 + 2.5 km + 160 s at 0.30 a minute) × 1.5 + 2
  expect(receipt).toMatchObject({ fare: 9.95, vat: 0.9, items: kinds.map((kind) => ({ kind })) });
});

test("a band goes by the city's time, summer and winter", async () => {
  await save({ timeBands: [{ days: [5], from: '22:00', to: '06:00', factor: 1.5 }] });
  const fareAt = async (at: string) =>
    (await ops(server, 'POST', '/ops/fare-preview', { ...CHECK_4_RULE, distanceM: 5000, durationS: 600, at }))
      .body.fare;
  expect(await fareAt('2027-01-15T20:30:00Z')).toBe(10);
  expect(await fareAt('2027-07-16T20:30:00Z')).toBe(15);
  expect(await fareAt('2027-01-16T04:59:00Z')).toBe(15);
  expect(await fareAt('2027-01-15T03:00:00Z')).toBe(10);
});

test('a flat fare is one figure, follows a change before Start, and is only kept after it', async () => {
  await save({ bookingFee: 2, flatFares: [AIRPORT] });
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id, estimateLow, estimateHigh } = await accepted(rider, driver);
  expect([estimateLow, estimateHigh]).toEqual([36.1, 36.1]);

  async function changeTo(northM: number) {
    const destination = northOf(PARIS, northM);
    const { quoteId } = (await rider.post(`/rides/${id}/destination/preview`, { destination })).body;
    const changed = await rider.post(`/rides/${id}/destination`, {
      destination,
      quoteId: quoteId ?? undefined,
    });
    return changed.body.rates.flatFare?.fare;
  }
  expect([await changeTo(2000), await changeTo(4200)]).toEqual([undefined, 36.1]);
  await driver.post(`/rides/${id}/arrive`);
  await driver.post(`/rides/${id}/start`);
  expect([await changeTo(4600), await changeTo(8000), await changeTo(4000)]).toEqual([
    36.1,
    undefined,
    undefined,
  ]);
});

test.each([
  [{ timeBands: [{ ...ALWAYS, from: '7:00', factor: 2 }] }, 'timeBands.0.from'],
  [{ timeBands: [{ ...ALWAYS, factor: 1.00001 }] }, 'timeBands.0.factor'],
  [{ bookingFee: 0.001 }, 'bookingFee'],
  [
    { flatFares: [{ ...AIRPORT, between: [zoneAt(0), { centre: { lat: 2.5, lng: 49 }, radiusM: 900 }] }] },
    'flatFares.0.between.1.centre.lat',
  ],
])('refuses %j', async (changes, field) => {
  expect((await save(changes)).body).toMatchObject({ code: 'INVALID_INPUT', field });
});
