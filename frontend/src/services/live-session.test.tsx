import NetInfo from '@react-native-community/netinfo';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { DAY_MS, REQUEST_TIMEOUT_MS } from '@ride-hailing/domain/timings';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useCities, useHistory } from '../hooks/server-data';
import { isOffline } from '../store/connection';
import { useLivePosition } from '../store/live-position';
import { dismissRide, useRideStore } from '../store/ride';
import { useSession } from '../store/session';
import { localSocket } from '../testing/local-socket';
import { acceptedAt, completedAt, PICKUP, requestedAt, RIDER } from '../testing/samples';
import { freshPhone, kill, launch, passMs, setNetwork, type RiderServer } from '../testing/scripted-phone';
import { SILENCE, UNREACHABLE } from '../testing/scripted-server';
import { fetchAccount, signOut } from './api/accounts';
import { cancelRide } from './api/rides';
import { AppServices } from './AppServices';
import { retryDelayMs } from './backoff';
import { requestRide } from './request-ride';
import { SERVER_URL } from './server-address';
import { acceptOffer, sendFix } from './socket';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));

const LONGEST_RETRY_MS = 8000;
const shownRide = (): Ride | null => useRideStore.getState().ride;
let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  await launch(<AppServices />);
});

describe('the socket', () => {
  test('a cancellation made while it was down arrives, and an older event does not undo it', async () => {
    const accepted = acceptedAt(server.now());
    await server.publish(accepted);
    localSocket.disconnect();
    await server.publish({ ...accepted, version: 3, status: 'CANCELLED' });
    expect(shownRide()?.status).toBe('ACCEPTED');

    await passMs(LONGEST_RETRY_MS);
    localSocket.serverSends('ride:status', accepted);
    expect(shownRide()?.status).toBe('CANCELLED');

    dismissRide();
    localSocket.serverSends('ride:status', accepted);
    expect(shownRide()).toBeNull();
  });

  test('refused for an expired token, it refreshes, reconnects and resyncs', async () => {
    server.on('POST /auth/refresh', () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
    localSocket.refusalOf = (token) => (token === 'access-2' ? null : 'UNAUTHENTICATED');
    localSocket.disconnect();
    server.store(acceptedAt(server.now()));

    await passMs(LONGEST_RETRY_MS);

    expect(localSocket.handshakes).toEqual(['access-1', 'access-1', 'access-2']);
    expect(shownRide()?.status).toBe('ACCEPTED');
  });

  test('it outlasts a long outage without hammering the server', async () => {
    localSocket.refusalOf = () => 'websocket error';
    server.outage = UNREACHABLE;
    localSocket.disconnect();
    await passMs(120_000);
    expect(isOffline()).toBe(true);
    expect(localSocket.handshakes.length).toBeLessThan(36);

    localSocket.refusalOf = () => null;
    server.outage = null;
    await passMs(LONGEST_RETRY_MS);
    expect([localSocket.connected, isOffline()]).toEqual([true, false]);
  });

  test('a resync that fails is tried again', async () => {
    const ride = acceptedAt(server.now());
    server.on('GET /rides/active', () => new Refusal('INTERNAL_ERROR'));
    localSocket.disconnect();
    await passMs(LONGEST_RETRY_MS);

    server.on('GET /rides/active', () => ({ ride: server.store(ride) }));
    await passMs(LONGEST_RETRY_MS);
    expect(shownRide()).toEqual(ride);
  });

  test('retries are spread out', () => {
    const delays = Array.from({ length: 200 }, () => retryDelayMs(30));
    expect(new Set(delays).size).toBeGreaterThan(100);
    expect(delays.every((delayMs) => delayMs >= LONGEST_RETRY_MS / 2 && delayMs <= LONGEST_RETRY_MS)).toBe(
      true,
    );
  });

  test('nothing sent while it is down, or going down, is replayed', async () => {
    localSocket.sendBuffer.push(['driver:location', PICKUP]);
    localSocket.disconnect();
    expect(sendFix({ ...PICKUP, ts: server.now() })).toBe(false);
    await expect(acceptOffer('offer')).rejects.toThrow('OFFLINE');

    await passMs(LONGEST_RETRY_MS);
    expect([localSocket.connected, localSocket.received]).toEqual([true, []]);
  });

  test('sign-out closes it for good', async () => {
    await act(signOut);
    await passMs(60_000);
    expect([localSocket.connected, localSocket.handshakes]).toEqual([false, ['access-1']]);
  });

  test('a session revoked on the server ends on the phone', async () => {
    server.on('POST /auth/refresh', () => new Refusal('UNAUTHENTICATED'));
    localSocket.refusalOf = () => 'UNAUTHENTICATED';
    localSocket.disconnect();
    await passMs(LONGEST_RETRY_MS);
    expect(useSession.getState().user).toBeNull();
  });

  test("an older position does not move the car back, and a ride's last one does not reach the next", async () => {
    await server.publish(acceptedAt(server.now()));
    localSocket.serverSends('driver:location', { ...PICKUP, heading: 0, ts: 2000 });
    localSocket.serverSends('driver:location', { ...PICKUP, heading: 0, ts: 1000 });
    expect(useLivePosition.getState().position?.ts).toBe(2000);

    await server.publish(completedAt(server.now()));
    expect(useLivePosition.getState().position).toBeNull();
  });

  test.each([
    ['a driver is sent back to it each time', { riderId: 'other', driverId: RIDER.id }, 'ride'],
    ['a rider only once', {}, undefined],
  ])('with a payment still open, %s', async (_, roles, shownAgain) => {
    const ride = server.store({ ...completedAt(server.now()), ...roles });
    server.on('GET /rides/active', () => ({ ride: null, awaitingPayment: ride }));
    for (const expected of ['ride', shownAgain]) {
      localSocket.disconnect();
      await passMs(LONGEST_RETRY_MS);
      expect(shownRide()?.id).toBe(expected);
      dismissRide();
    }
  });
});

describe('offline', () => {
  test('losing the network shows at once, keeps the ride and queues nothing', async () => {
    await server.publish(acceptedAt(server.now()));
    await setNetwork(false);
    expect(isOffline()).toBe(true);
    await expect(cancelRide('ride')).rejects.toThrow('OFFLINE');
    expect(shownRide()?.status).toBe('ACCEPTED');

    await setNetwork(true);
    expect([localSocket.connected, isOffline()]).toEqual([true, false]);
    expect(server.callsTo('POST /rides/ride/cancel')).toEqual([]);
  });

  test('a silent server counts as offline at the time-out, until it answers', async () => {
    server.outage = SILENCE;
    const failure = fetchAccount().catch((error: Error) => error.message);
    await passMs(REQUEST_TIMEOUT_MS - 10);
    expect(isOffline()).toBe(false);
    await passMs(10);
    expect([isOffline(), await failure]).toEqual([true, 'TIMEOUT']);

    server.outage = null;
    await passMs(LONGEST_RETRY_MS);
    expect(isOffline()).toBe(false);
  });

  test('a server that answers only some routes is not hammered', async () => {
    await server.publish(acceptedAt(server.now()));
    server.on('GET /rides/ride', () => UNREACHABLE);
    localSocket.disconnect();
    await passMs(120_000);
    expect(server.callsTo('GET /rides/ride').length).toBeLessThan(80);
  });

  test('history and cities are read from the cache, launch after launch', async () => {
    function Counts() {
      return <Text>{`${useHistory().data?.length} trip, ${useCities().data?.length} city`}</Text>;
    }
    server.store(completedAt(server.now()));
    for (const outage of [null, UNREACHABLE, UNREACHABLE] as const) {
      await kill();
      jest.setSystemTime(Date.now() + DAY_MS);
      server.outage = outage;
      await launch(
        <AppServices>
          <Counts />
        </AppServices>,
      );
      expect(screen.getByText('1 trip, 1 city')).toBeVisible();
    }
  });

  test('NetInfo probes only our server', () => {
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health` }),
    );
  });
});

describe('a request whose reply is lost', () => {
  const request = { quoteId: 'quote', paymentMethodId: 'cash', splitCount: 1 };
  const keysSent = (): unknown[] => server.callsTo('POST /rides').map((call) => call.idempotencyKey);

  test('is found on the server and not sent again', async () => {
    server.on('POST /rides', () => server.store(requestedAt(server.now())) && SILENCE);
    const failure = requestRide(request).catch((error: Error) => error.message);
    await passMs(REQUEST_TIMEOUT_MS + LONGEST_RETRY_MS);

    expect(await failure).toBe('TIMEOUT');
    expect(shownRide()?.status).toBe('REQUESTED');
    expect(keysSent()).toHaveLength(1);
  });

  test('keeps its key when tried again, even after the app was killed', async () => {
    server.on('POST /rides', () => UNREACHABLE);
    await expect(requestRide(request)).rejects.toThrow('OFFLINE');
    await kill();
    await launch(<AppServices />);

    server.on('POST /rides', () => requestedAt(server.now()));
    await requestRide(request);
    expect(keysSent()).toEqual([expect.any(String), keysSent()[0]]);

    await server.publish({ ...requestedAt(server.now()), version: 2, status: 'NO_DRIVER' });
    await requestRide(request);
    expect(keysSent()[2]).not.toBe(keysSent()[0]);
  });

  test('keeps its key through a busy server, which is asked three more times before the rider is told', async () => {
    server.on('POST /rides', () => new Refusal('BUSY', { retryInS: 2 }));
    const failure = requestRide(request).catch((error: Error) => error.message);
    await passMs(1900);
    expect(keysSent()).toHaveLength(1);
    await passMs(11_000);
    expect(await failure).toBe('BUSY');

    server.on('POST /rides', () => requestedAt(server.now()));
    await requestRide(request);
    expect(keysSent()).toEqual(Array(5).fill(keysSent()[0]));
  });

  test('leads to the first ride when a second is refused', async () => {
    const first = server.store(requestedAt(server.now()));
    server.on('POST /rides', () => new Refusal('RIDE_ALREADY_ACTIVE'));
    await expect(requestRide(request)).resolves.toEqual(first);
  });
});
