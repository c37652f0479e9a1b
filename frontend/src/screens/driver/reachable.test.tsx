import type { OnlineRequest } from '@ride-hailing/domain/api/events';
import { movedBy } from '@ride-hailing/domain/geo';
import { PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { act, screen } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { App } from '../../App';
import { takeReading } from '../../services/location';
import { endSession } from '../../services/session-life';
import { useDeviceLocation } from '../../store/device-location';
import { useShownBill } from '../../store/shown-bill';
import { driverPhone, forDriver, OFFER, received, sense } from '../../testing/driver-phone';
import { localSocket } from '../../testing/local-socket';
import { phone } from '../../testing/phone/system';
import { acceptedAt, completedAt, PICKUP, startedAt } from '../../testing/samples';
import {
  kill,
  launch,
  passMs,
  setAppState,
  setNetwork,
  tap,
  type RiderServer,
} from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

let server: RiderServer;

beforeEach(async () => {
  server = await driverPhone();
});

async function openOnline() {
  await launch(<App />);
  await tap('Go online', 'switch');
}

test('approximate location stops Go online and refused notifications warn, each until it is mended in Settings', async () => {
  Object.assign(phone, { locationAccess: 'approximate', allowsNotifications: false });
  await launch(<App />);
  expect(screen.getByText(/turn on Precise location/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Go online' })).toBeDisabled();

  phone.locationAccess = 'precise';
  await setAppState('active');
  await tap('Go online', 'switch');
  expect(screen.getByText('Requests will not ring in other apps')).toBeVisible();

  phone.allowsNotifications = true;
  await setAppState('active');
  expect(screen.getByText(/They ring in other apps too/)).toBeVisible();

  // Only Android has channels.
  phone.channels.set('offers', { name: 'Ride requests', importance: AndroidImportance.NONE });
  await setAppState('active');
  expect(screen.queryByText(/will not ring/) !== null).toBe(Platform.OS === 'android');
});

test('an offer rings on a loud channel until it runs out, and a cancellation rings after it', async () => {
  await openOnline();
  await setAppState('background');
  await act(async () => localSocket.serverSends('ride:request', OFFER));
  expect(phone.notifications()).toMatchObject([
    { content: { title: 'New request · €7.65–€9.78', sound: 'offer.wav' }, trigger: { channelId: 'offers' } },
  ]);
  if (Platform.OS === 'android') {
    expect(phone.channels.get('offers')).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'offer.wav',
    });
  }
  await passMs(OFFER.expiresInMs);
  expect(phone.notifications()).toEqual([]);

  const ride = forDriver(acceptedAt(server.now()));
  await server.publish(ride);
  await server.publish({ ...ride, version: 3, status: 'CANCELLED', cancelCause: 'RIDER_CHOICE' });
  expect(phone.notificationTitles()).toEqual(['Ride cancelled']);
});

test('an offer follows the driver out of the app while Android still counts it as in front', async () => {
  await openOnline();
  await act(async () => localSocket.serverSends('ride:request', OFFER));
  phone.isLeaving = true;
  await setAppState('background');
  await passMs(1);
  expect(phone.notificationTitles()).toEqual([expect.stringMatching(/^New request/)]);
});

test('a Go online whose answer is lost is taken back, since the screen still says offline', async () => {
  await launch(<App />);
  localSocket.acknowledge = (_, request) =>
    (request as OnlineRequest)?.online ? Promise.reject(new Error('timed out')) : { ok: true };
  await tap('Go online', 'switch');
  await passMs(PING_INTERVAL_MS);
  expect(received<OnlineRequest>('driver:online').map(({ online }) => online)).toEqual([true, false]);
});

test.each([
  [
    'another phone takes over',
    () => localSocket.serverSends('driver:offline', { code: 'ONLINE_ELSEWHERE' }),
    ["You're offline"],
  ],
  ['the session ends', endSession, []],
])('background positions stop when %s', async (_, happen, titles) => {
  await openOnline();
  await setAppState('background');
  expect(phone.locationTask).not.toBeNull();
  await act(async () => happen());
  await passMs(1);
  expect(phone.locationTask).toBeNull();
  expect(phone.notificationTitles()).toEqual(titles);
});

test('Go offline without a link reaches the server later, also after a restart, and only once', async () => {
  await openOnline();
  await setNetwork(false);
  await tap('Go offline', 'switch');
  await kill();
  await launch(<App />);
  await setNetwork(true);
  await setNetwork(false);
  await setNetwork(true);
  expect(received<OnlineRequest>('driver:online').map(({ online }) => online)).toEqual([true, false]);
});

test('a socket that does not answer on return to the app is replaced', async () => {
  await openOnline();
  localSocket.acknowledge = (event) =>
    event === 'link:check' ? Promise.reject(new Error('timed out')) : { ok: true };
  await setAppState('active');
  await passMs(1000);
  expect(localSocket.handshakes).toHaveLength(2);
});

test('a reading is cleaned of what each system reports for the unknown', () => {
  const read = (coords: object) => {
    takeReading({ coords: { ...phone.coords, ...coords } });
    return useDeviceLocation.getState().fix;
  };
  expect(read({ heading: -1, speed: -1, accuracy: 0 })).toMatchObject({
    heading: null,
    speedMps: null,
    accuracy: null,
  });
  expect(read({ heading: 0 })?.heading).toBe(Platform.OS === 'android' ? null : 0);
  const good = read({ heading: 90 });
  for (const bad of [{ accuracy: -1 }, { latitude: 0, longitude: 0 }, { latitude: NaN }])
    expect(read(bad)).toBe(good);
});

test('a whole trip with no signal is sent as Start and then End, with its taps and the amount shown', async () => {
  await openOnline();
  await server.publish(forDriver(acceptedAt(server.now())));
  await setNetwork(false);
  const taps = [];
  for (const step of ['Arrived', 'Start trip']) {
    await passMs(1000);
    taps.push(new Date(server.now()).toISOString());
    await tap(step);
  }
  await kill();
  await launch(<App />);
  expect(screen.getByText('Start not sent yet')).toBeVisible();
  sense(movedBy(PICKUP, 4950, 0));
  await passMs(PING_INTERVAL_MS);
  await tap('End trip');
  expect(screen.getByText('Provisional amount to collect')).toBeVisible();

  await setNetwork(true);
  expect(phone.isPlaying()).toBe(true);
  expect(server.callsTo('POST /rides/ride/start')).toEqual([]);
  server.on('POST /rides/ride/start', () => forDriver(startedAt(server.now())));
  server.on('POST /rides/ride/end', () => forDriver(completedAt(server.now())));
  await tap('Retry');
  expect(server.callsTo('POST /rides/ride/start')).toMatchObject([
    { body: { arrivedAt: taps[0], startedAt: taps[1] } },
  ]);
  expect(server.callsTo('POST /rides/ride/end')).toMatchObject([{ body: { shownFare: expect.any(Number) } }]);
});

test('the amount shown stands against later news, and is sent when only the reply to End was lost', async () => {
  await openOnline();
  const ride = forDriver({
    ...startedAt(server.now()),
    estimateHigh: 6,
    rates: { baseFare: 2, perKm: 9, perMin: 0, minimumFare: 6 },
  });
  await server.publish(ride);
  sense(ride.destination);
  await passMs(1000);
  server.on('POST /rides/ride/end', () => UNREACHABLE);
  await tap('End trip');
  await server.publish({
    ...ride,
    version: 5,
    destinationChanged: true,
    rates: { ...ride.rates, baseFare: 20 },
  });
  await kill();
  await launch(<App />);
  expect(screen.getAllByText('€6.00')).not.toEqual([]);

  server.on('POST /rides/ride/end', () => forDriver(completedAt(server.now())));
  await server.publish(forDriver(completedAt(server.now())));
  expect(server.callsTo('POST /rides/ride/end').map(({ body }) => body.shownFare)).toEqual([undefined, 6]);
});

test('the amount shown is offered as the cash received, and is not stated before the server has heard of it', async () => {
  await openOnline();
  const ride = forDriver(completedAt(server.now()));
  await server.publish(ride);
  act(
    () => void useShownBill.setState({ bill: { ...ride, receipt: { ...ride.receipt!, fare: 6, total: 6 } } }),
  );
  await kill();
  server.on('POST /rides/ride/end', () => UNREACHABLE);
  await launch(<App />);
  expect(screen.getByText('Without signal, your screen showed €6.00.')).toBeVisible();

  server.on('POST /rides/ride/end', () => ride);
  await tap('Record €6.00 received');
  expect(server.calls.filter(({ route }) => route.startsWith('POST')).slice(-2)).toMatchObject([
    { body: { shownFare: 6 } },
    { body: { received: 6 } },
  ]);
});
