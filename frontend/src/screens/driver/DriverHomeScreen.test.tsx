import type { OnlineRequest } from '@ride-hailing/domain/api/events';
import { HOUR_MS, MINUTE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { act, screen } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';
import { Platform, Vibration } from 'react-native';
import { App } from '../../App';
import { useDeviceLocation } from '../../store/device-location';
import { DRIVER, driverPhone, forDriver, OFFER, pings, received, sense } from '../../testing/driver-phone';
import { localSocket } from '../../testing/local-socket';
import { acceptedAt, PICKUP } from '../../testing/samples';
import { kill, launch, passMs, tap, setNetwork, type RiderServer } from '../../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const announcements = () => received<OnlineRequest>('driver:online');
const sendOffer = (offer = OFFER) => act(async () => localSocket.serverSends('ride:request', offer));
let server: RiderServer;

beforeEach(async () => {
  server = await driverPhone();
});

async function openOnline() {
  await launch(<App />);
  await tap('Go online', 'switch');
}

describe('going online', () => {
  test('an unverified driver sees why and cannot', async () => {
    server.on('GET /account', () => ({ ...DRIVER, driverStatus: 'PENDING' }));
    await launch(<App />);

    expect(screen.getByText('Verification pending')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Go online' })).toBeDisabled();
  });

  test.each(['PENDING', 'SUSPENDED'])(
    'a %s driver can as soon as operations verifies them',
    async (driverStatus) => {
      server.on('GET /account', () => ({ ...DRIVER, driverStatus }));
      await launch(<App />);
      server.on('GET /account', () => DRIVER);
      await act(async () => localSocket.serverSends('driver:changed', { verified: true }));
      await passMs(10);
      expect(screen.getByRole('switch', { name: 'Go online' })).toBeEnabled();
    },
  );

  test('it needs location access', async () => {
    await launch(<App />);
    act(() => void useDeviceLocation.setState({ access: 'refused', fix: null }));

    expect(screen.getByText('Location is needed')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Go online' })).toBeDisabled();
  });

  test('a sensor that would not start can be tried again', async () => {
    useDeviceLocation.setState({ access: 'asking', fix: null });
    jest.mocked(watchPositionAsync).mockRejectedValueOnce(new Error('Location is off'));
    await launch(<App />);
    expect(screen.getByRole('switch', { name: 'Go online' })).toBeDisabled();

    await tap('Retry');
    expect(screen.getByRole('switch', { name: 'Go online' })).toBeEnabled();
  });

  test('a reconnect resumes, and gives way to another phone', async () => {
    await openOnline();
    localSocket.acknowledge = () => ({ ok: false, code: 'ONLINE_ELSEWHERE' });
    await setNetwork(false);
    await setNetwork(true);
    await passMs(2 * PING_INTERVAL_MS);

    expect(announcements().map(({ resume }) => resume)).toEqual([false, true]);
    expect(screen.getByText(/online on another phone/)).toBeVisible();
    expect(screen.getByText("You're offline")).toBeVisible();
    expect(pings()).toEqual([]);
  });

  test('a restart keeps the driver online, unless the app was closed for long', async () => {
    await openOnline();
    await kill();
    await launch(<App />);
    expect(screen.getByText("You're online")).toBeVisible();

    await kill();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await launch(<App />);
    expect(screen.getByText("You're offline")).toBeVisible();
    expect(announcements().map(({ online }) => online)).toEqual([true, true, false]);
  });
});

describe('pings', () => {
  test.each([-10, 10])(
    'a parked phone %i minutes off sends one every 4 s on server time',
    async (minutes) => {
      server.aheadMs = minutes * MINUTE_MS;
      await openOnline();
      for (let third = 0; third < 3; third++) {
        if (Platform.OS === 'android') sense(PICKUP);
        await passMs(MINUTE_MS / 3);
      }

      expect(pings()).toHaveLength(15);
      expect(Math.abs(server.now() - pings().at(-1)!.ts)).toBeLessThan(PING_INTERVAL_MS);
    },
  );

  test('a sensor that reports every second sends no more, and none once offline', async () => {
    await openOnline();
    for (let second = 0; second < 12; second++) {
      sense(PICKUP, 10);
      await passMs(1000);
    }
    await tap('Go offline', 'switch');
    await passMs(3 * PING_INTERVAL_MS);

    expect(pings()).toHaveLength(3);
    expect(announcements().at(-1)).toEqual({ online: false });
  });

  test('the last reading of a moving car is not passed off as new, and the driver is told', async () => {
    await openOnline();
    sense(PICKUP, 12);
    await passMs(5 * PING_INTERVAL_MS);

    expect(pings()).toHaveLength(1);
    expect(screen.getByText('Your position is not getting through')).toBeVisible();
  });

  test('a silent sensor at rest is believed on an iPhone, and only for a while on Android', async () => {
    await openOnline();
    await passMs(MINUTE_MS);

    expect(pings()).toHaveLength(Platform.OS === 'android' ? 7 : 15);
  });

  test('the reading of a parked car is dropped once the sensor has failed', async () => {
    await openOnline();
    await passMs(2 * PING_INTERVAL_MS);
    act(() => void useDeviceLocation.setState({ access: 'no-signal' }));
    await passMs(4 * PING_INTERVAL_MS);

    expect(pings()).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('after minutes in another app, the place where it was left is not sent', async () => {
    await openOnline();
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await passMs(PING_INTERVAL_MS);
    sense({ lat: 48.9, lng: 2.4 });
    await passMs(PING_INTERVAL_MS);

    expect(pings().map(({ lat }) => lat)).toEqual([48.9]);
  });

  test('those missed without signal are never sent late', async () => {
    await openOnline();
    await setNetwork(false);
    await passMs(5 * PING_INTERVAL_MS);
    expect(screen.getByText('Your position is not getting through')).toBeVisible();

    await setNetwork(true);
    await passMs(PING_INTERVAL_MS);
    expect(pings()).toHaveLength(1);
    expect(screen.queryByText('Your position is not getting through')).toBeNull();
  });
});

describe('an incoming request', () => {
  beforeEach(openOnline);

  test('shows what it pays, vibrates, and leads to the pickup once accepted', async () => {
    await sendOffer();
    for (const text of ['€7.65–€9.78', '1.2 km to pickup', 'Cash', '15', /Fare €9.00–€11.50/]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(Vibration.vibrate).toHaveBeenCalled();

    localSocket.acknowledge = () => ({ ok: true, ride: forDriver(acceptedAt(server.now())) });
    await tap('Accept');
    expect(screen.getByText('Drive to the pickup')).toBeVisible();
    expect(Vibration.cancel).toHaveBeenCalled();
  });

  test('counts down from the time it came with, whatever the clock does, and then closes', async () => {
    await sendOffer({ ...OFFER, expiresInMs: 9000 });
    jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
    await passMs(6000);
    expect(screen.getByText('3')).toBeVisible();

    await passMs(3000);
    expect(screen.queryByText('Accept')).toBeNull();
  });

  test('closes when it is withdrawn, declined or found to be gone', async () => {
    await sendOffer();
    await act(async () => localSocket.serverSends('request:withdrawn', { offerId: 'another' }));
    expect(screen.getByText('Accept')).toBeVisible();
    await act(async () => localSocket.serverSends('request:withdrawn', OFFER));
    expect(screen.queryByText('Accept')).toBeNull();

    await sendOffer();
    await tap('Decline');
    expect(received('request:decline')).toEqual([{ offerId: 'offer' }]);
    expect(screen.queryByText('Accept')).toBeNull();

    await sendOffer({ ...OFFER, offerId: 'next' });
    localSocket.acknowledge = () => ({ ok: false, code: 'OFFER_GONE' });
    await tap('Accept');
    expect(screen.queryByText('Accept')).toBeNull();
  });

  test.each([
    ['closes after a reconnect if it died meanwhile', false],
    ['stays after a reconnect if the server sends it again', true],
  ])('%s', async (_, isOpen) => {
    await sendOffer();
    await setNetwork(false);
    await setNetwork(true);
    if (isOpen) await sendOffer();
    await passMs(3000);
    expect(screen.queryByText('Accept') !== null).toBe(isOpen);
  });

  test('an accept tapped offline is never sent', async () => {
    await sendOffer();
    await setNetwork(false);
    await tap('Accept');
    await setNetwork(true);
    await passMs(PING_INTERVAL_MS);

    expect(localSocket.connected).toBe(true);
    expect(received('request:accept')).toEqual([]);
  });
});
