import { afterEach, expect, test, vi } from 'vitest';
import { editDriver } from '../../test/drivers';
import { sharedServer } from '../../test/each-test';
import { DAKAR, newDriver, newRider, PARIS, type TestDriver } from '../../test/people';
import { started } from '../../test/rides';

const server = sharedServer();
const SERVER_ZONES = { UTC: 0, 'America/Los_Angeles': 480, 'Asia/Tokyo': -540 };
afterEach(() => void vi.unstubAllEnvs());

const goTo = (time: string) => server.advance(Date.parse(time) - server.clock.now());

/** A trip of no length, so it costs the minimum fare: 11 EUR in Paris. */
async function rideAt(time: string, driver: TestDriver, pickup = PARIS) {
  await goTo(time);
  await driver.socket.emitWithAck('driver:online', {
    online: true,
    location: { ...pickup, ts: server.clock.now() },
  });
  const { id } = await started(await newRider(server), driver, { pickup });
  const { cashDue } = (await driver.post(`/rides/${id}/end`)).body;
  await driver.post(`/rides/${id}/cash`, { received: cashDue });
  await driver.socket.emitWithAck('driver:online', { online: false });
}

/** The earnings, which must be the same wherever the server is. */
async function earningsOf(driver: TestDriver) {
  const replies = [];
  for (const [zone, offsetMin] of Object.entries(SERVER_ZONES)) {
    vi.stubEnv('TZ', zone);
    expect(new Date(0).getTimezoneOffset()).toBe(offsetMin);
    replies.push(await driver.get('/driver/earnings'));
  }
  expect(replies).toEqual(Array(3).fill(replies[0]));
  return replies[0];
}

const ridesWorth = (count: number) => [
  { currency: 'EUR', gross: 11 * count, commission: (165 * count) / 100, net: (935 * count) / 100 },
];

// The clock only moves forward, so these dates are far ahead.
test.each([
  {
    day: '23-hour',
    saturday: '2060-03-27',
    sunday: '2060-03-28',
    monday: '2060-03-29',
    from: '+01:00',
    to: '+02:00',
  },
  {
    day: '25-hour',
    saturday: '2060-10-30',
    sunday: '2060-10-31',
    monday: '2060-11-01',
    from: '+02:00',
    to: '+01:00',
  },
])('a Paris day ends at midnight around the $day Sunday', async ({ saturday, sunday, monday, from, to }) => {
  const driver = await newDriver(server);
  await rideAt(`${saturday}T23:59${from}`, driver);
  expect((await earningsOf(driver)).today).toEqual(ridesWorth(1));

  for (const time of [`00:01${from}`, `03:30${to}`, `23:59${to}`]) await rideAt(`${sunday}T${time}`, driver);
  const onSunday = await earningsOf(driver);
  expect(onSunday).toMatchObject({ today: ridesWorth(3), week: ridesWorth(4) });
  expect(onSunday.days.slice(5)).toEqual([
    { date: saturday, isToday: false, totals: ridesWorth(1) },
    { date: sunday, isToday: true, totals: ridesWorth(3) },
  ]);

  await rideAt(`${monday}T00:01${to}`, driver);
  const onMonday = await earningsOf(driver);
  expect(onMonday).toMatchObject({ today: ridesWorth(1), week: ridesWorth(1) });
  expect(onMonday.days[0]).toEqual({ date: monday, isToday: true, totals: ridesWorth(1) });

  const lastWeek = await driver.get('/driver/earnings?weeksAgo=1');
  expect(lastWeek).toMatchObject({ today: ridesWorth(1), week: ridesWorth(4), hasEarlier: false });
  expect(lastWeek.rides.map(({ time }) => time)).toEqual(['23:59', '03:30', '00:01', '23:59']);
  expect(onMonday.hasEarlier).toBe(true);
});

test("a ride abroad counts on its own city's date, in its own currency", async () => {
  const driver = await newDriver(server, { cityId: 'dakar' });
  await rideAt('2061-06-07T23:30Z', driver, DAKAR);
  await editDriver(server, driver, { cityId: 'paris' });
  await rideAt('2061-06-07T23:40Z', driver);
  const { days, week } = await earningsOf(driver);
  const inFrancs = { currency: 'XOF', gross: 700, commission: 105, net: 595 };
  expect(days.slice(1, 3)).toEqual([
    { date: '2061-06-07', isToday: false, totals: [inFrancs] },
    { date: '2061-06-08', isToday: true, totals: ridesWorth(1) },
  ]);
  expect(week).toEqual([...ridesWorth(1), inFrancs]);
});
