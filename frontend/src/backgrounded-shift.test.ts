/* eslint-disable @typescript-eslint/no-require-imports -- each process of the app has its own modules */
import { metresBetween, movedBy } from '@ride-hailing/domain/geo';
import { formatMoney } from '@ride-hailing/domain/money-format';
import { setTimeout as pause } from 'node:timers/promises';
import { Platform } from 'react-native';
import { City } from './testing/phone/city';
import { LifeCycle } from './testing/phone/life-cycle';
import { Link } from './testing/phone/link';
import { phone } from './testing/phone/system';
import { DESTINATION, PICKUP } from './testing/samples';

const SPEED_MPS = 10;
const IS_ANDROID = Platform.OS === 'android';

let city: City;
let link: Link;
let app: LifeCycle;
let northM = 0;
let stalledSocketId: string;

beforeAll(async () => {
  city = await City.start();
  link = new Link(city.url);
  process.env.EXPO_PUBLIC_API_URL = await link.open();
  // The phone's clock is three minutes fast.
  jest.useFakeTimers({
    now: city.startedAt + 180_000,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  app = new LifeCycle(async () => {
    link.cutAll();
    while (socket().connected || isTalking()) await pause(1);
  });
}, 120_000);

afterAll(async () => {
  await app.kill();
  link.close();
  await city.stop();
});

const socket = () => require('./services/socket').socket;
const calls = new WeakMap<object, { open: number }>();

/** Whether the app waits for an answer that will come. */
function isTalking() {
  const { httpClient } = require('./services/transport');
  if (!calls.has(httpClient)) {
    const [count, request] = [{ open: 0 }, httpClient.request];
    calls.set(httpClient, count);
    httpClient.request = (config: object) => (count.open++, request(config).finally(() => count.open--));
  }
  const { engine } = socket().io;
  const isOpening =
    !socket().connected && socket().active && /^open/.test(engine?.readyState) && !link.isRefusingSockets;
  const awaitsAck =
    socket().connected && Object.keys(socket().acks).length > 0 && socket().id !== stalledSocketId;
  return calls.get(httpClient)!.open > 0 || isOpening || awaitsAck;
}

/** Lets both sides finish what they have begun, on stopped clocks. */
async function settle() {
  const giveUpAt = process.uptime() + 30;
  await app.act(async () => {
    do {
      if (process.uptime() > giveUpAt) throw new Error('The app is stuck, perhaps on a frozen timer.');
      await city.passMs(0);
    } while (app.isRunning && isTalking());
    jest.advanceTimersByTime(0);
  });
}

async function pass(seconds: number, speedMps = 0) {
  for (let second = 0; second < seconds; second++) {
    northM += speedMps;
    Object.assign(phone.coords, { latitude: movedBy(PICKUP, northM, 0).lat, speed: speedMps });
    await app.act(() => city.passMs(1000));
    await app.passSecond();
    await settle();
  }
}

/** The longest that it may take is part of what is tested. */
async function within(seconds: number, check: () => unknown) {
  for (let left = seconds; ; left--) {
    try {
      return await check();
    } catch (error) {
      if (left === 0) throw error;
      await pass(1);
    }
  }
}

async function tap(name: string | RegExp, role = 'button') {
  const control = await within(5, () => app.ui.screen.getByRole(role, { name, disabled: false }));
  await app.act(() => app.ui.fireEvent.press(control as never));
  await settle();
}

const see = (text: string | RegExp) => within(5, () => app.ui.screen.getAllByText(text));
const rings = (title: RegExp, seconds = 2) =>
  within(seconds, () => expect(phone.notificationTitles()).toContainEqual(expect.stringMatching(title)));
const carLagM = async (token: string) => metresBetween(await city.carAt(token), movedBy(PICKUP, northM, 0));
const countOf = (route: string) => link.requests.filter((request) => request === route).length;

async function setSignal(hasSignal: boolean) {
  link.set(hasSignal ? 'up' : 'down');
  await app.setNetwork(hasSignal);
}

test('a shift behind a navigation app, on a failing link, through the death of the process', async () => {
  const driver = await city.enrolDriver('+33698765432');
  const rider = await city.newRider('+33612345678');
  northM = -600;
  await app.open();
  await settle();
  await app.act(() =>
    require('./services/session-life').beginSession({
      ...driver,
      user: { ...driver.user, lastMode: 'DRIVER' },
    }),
  );
  await pass(2);
  expect(phone.locationTask).toBeNull();
  await tap('Go online', 'switch');
  await app.leave();

  // A minute behind another app, an offer rings, and stops when its rider gives up.
  await pass(60);
  const dropped = await city.book(rider, PICKUP, DESTINATION);
  await rings(/^New request/);
  await rider.post(`/rides/${dropped.id}/cancel`, {});
  await within(2, () => expect(phone.notifications()).toEqual([]));

  // A half-open socket is found out, and HTTP does its work while no new one can be opened.
  link.stallSockets();
  stalledSocketId = socket().id;
  link.set('httpOnly');
  await within(21, () => expect(socket().connected).toBe(false));
  await pass(40);
  const { id } = await city.book(rider, PICKUP, DESTINATION);
  await rings(/^New request/, 5);
  await app.open();
  expect([phone.notifications(), phone.isPlaying()]).toEqual([[], true]);
  await tap('Accept');
  expect(phone.isPlaying()).toBe(false);
  await app.leave();
  const { token } = (await rider.post('/share-links', { rideId: id })).data;
  await pass(30, SPEED_MPS);
  expect(await carLagM(token)).toBeLessThanOrEqual(5 * SPEED_MPS);
  link.set('up');
  await pass(30, SPEED_MPS);

  // No signal at the kerb: Arrived and Start are kept, and 800 m are driven before the app asks to send them.
  await app.open();
  await setSignal(false);
  await tap('Arrived');
  await tap('Start trip');
  const startedAt = Date.now();
  await see('Start not sent yet');
  await app.leave();
  await pass(80, SPEED_MPS);
  await setSignal(true);
  await rings(/connection is back/, 5);
  await app.open();
  await tap('Send');
  await app.leave();

  // Android starts the app again with no screen. An iPhone waits for the driver.
  await app.kill();
  await pass(8, SPEED_MPS);
  expect(app.isRunning).toBe(IS_ANDROID);
  if (!IS_ANDROID) {
    await app.open();
    await pass(1);
    await app.leave();
  }
  const farther = {
    ...movedBy(PICKUP, northM + (IS_ANDROID ? 770 : 100) * SPEED_MPS, 0),
    label: 'Saint-Denis',
  };
  await rider.post(`/rides/${id}/destination`, { destination: farther });
  await rings(/changed the destination/, 5);
  await pass(40, SPEED_MPS);
  expect(await carLagM(token)).toBeLessThanOrEqual(5 * SPEED_MPS);

  if (IS_ANDROID) {
    // Past the ten minutes for which it keeps timers running, and to the end of the access token's life.
    await pass(600, SPEED_MPS);
    expect(await carLagM(token)).toBeLessThanOrEqual(5 * SPEED_MPS);
    link.dropBeforeReplyTo('POST /auth/refresh');
    await within(120, () => {
      link.cutAll();
      expect(link.isDown).toBe(true);
    });
    await pass(70, SPEED_MPS);
    link.set('up');
    await within(10, () => expect(socket().connected).toBe(true));
    expect([countOf('POST /auth/refresh'), app.launches]).toEqual([2, 2]);
  }

  // End with no signal, after a minute with no GPS.
  await setSignal(false);
  phone.hasGps = false;
  await pass(60, SPEED_MPS);
  await app.open();
  await tap('End trip');
  // How far the last fix is from the destination depends on when the access token ran out.
  if (app.ui.screen.queryByText('End here')) await tap('End here');
  const tripS = (Date.now() - startedAt) / 1000;
  await see('Provisional amount to collect');
  const shown = require('./store/shown-bill').billShownFor(id).receipt.total;
  await see(formatMoney(shown, 'EUR', 'en'));
  phone.hasGps = true;
  await app.leave();
  await pass(20);
  await setSignal(true);
  await rings(/connection is back/, 5);
  await app.open();
  await tap('Retry');
  await see('Cash to collect');

  const ride = await city.ride(id);
  expect(ride.cashDue).toBeLessThanOrEqual(shown);
  // The minute with no GPS counts only at the quoted pace.
  expect(ride.actualDistanceM).toBeGreaterThan(northM - 60 * SPEED_MPS);
  expect(ride.actualDistanceM).toBeLessThan(northM * 1.02);
  expect(Math.abs(ride.actualDurationS! - tripS)).toBeLessThan(2);
  await tap(/^(Cash collected|No change)/);
  expect((await city.ride(id)).paymentStatus).toBe('PAID');

  // Go offline with no link: the positions stop there, and no offer follows once it is back.
  await pass(5);
  await setSignal(false);
  await tap('Go offline', 'switch');
  expect(phone.locationTask).toBeNull();
  await setSignal(true);
  await pass(2);
  const next = await city.book(
    await city.newRider('+33612345679'),
    { ...farther, label: 'Basilique' },
    PICKUP,
  );
  await pass(3);
  expect((await city.ride(next.id)).offers).toEqual([]);
}, 240_000);
