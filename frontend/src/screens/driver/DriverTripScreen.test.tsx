import type { OnlineRequest } from '@ride-hailing/domain/api/events';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { movedBy } from '@ride-hailing/domain/geo';
import { LATE_CASH_MS, MINUTE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { App } from '../../App';
import { useTripLog } from '../../store/trip-log';
import { driverPhone, forDriver, OFFER, pings, received, sense } from '../../testing/driver-phone';
import { localSocket } from '../../testing/local-socket';
import { acceptedAt, BY_CARD, completedAt, PICKUP, RIDER, startedAt } from '../../testing/samples';
import { kill, launch, passMs, tap, setNetwork, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

let server: RiderServer;

beforeEach(async () => {
  server = await driverPhone();
  await launch(<App />);
  await tap('Go online', 'switch');
});

async function show(ride: Ride) {
  await server.publish(forDriver(ride));
  await passMs(1000);
}

async function finish(changes: Partial<Ride> = {}) {
  const ride = { ...completedAt(server.now()), ...changes };
  await show(startedAt(server.now()));
  await show(ride);
  server.on('POST /rides/ride/cash', () => server.store({ ...ride, version: 20, paymentStatus: 'PAID' }));
  return ride;
}

const statedCash = () => server.callsTo('POST /rides/ride/cash').map(({ body }) => body.received);

describe('before the trip', () => {
  test('Arrived far from the pickup warns, and still goes through with the position', async () => {
    const ride = { ...acceptedAt(server.now()), pickupNote: 'Blue gate' };
    server.on('POST /rides/ride/arrive', () => forDriver({ ...ride, version: 3, status: 'ARRIVED' }));
    await show(ride);
    expect(screen.getByText('Blue gate')).toBeVisible();
    const here = movedBy(PICKUP, 350, 90);
    sense(movedBy(PICKUP, 600, 90));

    await tap('Arrived');
    sense(here);
    expect(screen.getByText('You are 350 m from the pickup')).toBeVisible();
    await tap('Continue anyway');

    expect(server.callsTo('POST /rides/ride/arrive')[0]?.body).toMatchObject({
      fix: { lat: 48.8566, lng: 2.356984 },
    });
    expect(screen.queryByText('Continue anyway')).toBeNull();
  });

  test('a no-show can be cancelled after five minutes, not before', async () => {
    const arrivedAt = new Date(server.now() - 4 * MINUTE_MS).toISOString();
    const ride: Ride = { ...acceptedAt(server.now()), status: 'ARRIVED', arrivedAt };
    server.on('POST /rides/ride/cancel', () => ({
      ...ride,
      version: 4,
      status: 'CANCELLED',
      cancelCause: 'NO_SHOW',
    }));
    await show(ride);
    expect(screen.getByText('4:01')).toBeVisible();
    expect(screen.queryByText('Rider did not show up')).toBeNull();

    await passMs(MINUTE_MS);
    await tap('Rider did not show up');
    await tap('Cancel ride');
    expect(screen.getByText('The rider did not show up.')).toBeVisible();
  });

  test('after an Arrived from afar, the five minutes run from when the car gets there, also across a restart', async () => {
    sense(movedBy(PICKUP, 900, 90));
    const arrivedAt = new Date(server.now()).toISOString();
    await show({ ...acceptedAt(server.now()), status: 'ARRIVED', arrivedAt });
    await passMs(5 * MINUTE_MS);
    expect(screen.getByText(/wait 5 minutes at the pickup/)).toBeVisible();

    sense(PICKUP);
    await passMs(PING_INTERVAL_MS);
    await kill();
    await launch(<App />);
    await passMs(4 * MINUTE_MS);
    expect(screen.getByText(/no-show in 0:5\d/)).toBeVisible();
    await passMs(MINUTE_MS);
    expect(screen.getByText('Rider did not show up')).toBeVisible();
  });

  test('a breakdown cancels the ride and takes the car offline', async () => {
    const ride = acceptedAt(server.now());
    server.on('POST /rides/ride/cancel', () => ({
      ...ride,
      version: 3,
      status: 'CANCELLED',
      cancelCause: 'BREAKDOWN',
    }));
    await show(ride);
    await tap('Report a breakdown');
    await tap('Cancel ride');
    await tap('Done');

    expect(server.callsTo('POST /rides/ride/cancel')[0]?.body).toEqual({ reason: 'BREAKDOWN' });
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('the rider can be called and the way opened in a maps app', async () => {
    await show(acceptedAt(server.now()));
    fireEvent.press(screen.getByLabelText('Call the rider'));
    fireEvent.press(screen.getByLabelText('Open in maps'));

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      [`tel:${RIDER.phone}`],
      [expect.stringContaining(`${PICKUP.lat},${PICKUP.lng}`)],
    ]);
  });

  test('a changed destination and a cancellation are shown, and do not hide the next request', async () => {
    const ride = acceptedAt(server.now());
    await show(ride);
    await show({
      ...ride,
      version: 3,
      destination: { lat: 48.88, lng: 2.3, label: 'Parc Monceau' },
      estimateHigh: 14,
    });
    expect(screen.getByText('Parc Monceau')).toBeVisible();
    expect(screen.getByText('€9.00–€14.00')).toBeVisible();

    await show({ ...ride, version: 4, status: 'CANCELLED', cancelCause: 'RIDER_LATE', driverNet: 5.95 });
    expect(screen.getByText('The rider cancelled.')).toBeVisible();
    expect(screen.getByText('€5.95')).toBeVisible();

    await act(async () => localSocket.serverSends('ride:request', OFFER));
    expect(screen.getByText('Accept')).toBeVisible();
  });
});

test('the question at an early End gives the distance that the card shows', async () => {
  await show({ ...startedAt(server.now()), distanceM: 7000 });
  await tap('End trip');
  expect(screen.getByText(/· 7.0.km$/)).toBeVisible();
  expect(screen.getByText(/^You are 7.0.km from the destination$/)).toBeVisible();
});

test('with no signal at End, the amount is provisional and Retry sends the first tap and the whole trace', async () => {
  const rates = { baseFare: 2, perKm: 5, perMin: 3, minimumFare: 1 };
  const ride = { ...startedAt(server.now()), rates, estimateHigh: 100 };
  const drive = async (from: number, to: number) => {
    for (let step = from; step < to; step++) {
      sense(movedBy(PICKUP, step * 50, 0), 12.5);
      await passMs(PING_INTERVAL_MS);
    }
  };
  await server.publish(forDriver(ride));
  await drive(0, 8);
  await kill();
  await launch(<App />);
  await drive(8, 15);
  await tap('End trip');
  expect(screen.getByText(/^You are 4.3.km from the destination$/)).toBeVisible();
  await tap('Not yet');
  expect(server.callsTo('POST /rides/ride/end')).toEqual([]);
  server.outage = UNREACHABLE;
  await tap('End trip');
  const tappedAt = new Date(server.now()).toISOString();
  await tap('End here');
  await setNetwork(false);

  expect(screen.getByText('Provisional amount to collect')).toBeVisible();
  expect(screen.getByText('Distance (700 m)')).toBeVisible();
  // €2, then 700 m at €5 and 62 s at €3 a minute.
  expect(screen.getAllByText('€8.60')).not.toEqual([]);

  await kill();
  await launch(<App />);
  const pingsAtEnd = pings().length;
  server.outage = null;
  await setNetwork(true);
  sense(movedBy(PICKUP, 900, 0));
  await passMs(MINUTE_MS);
  expect(pings()).toHaveLength(pingsAtEnd);
  expect(received<OnlineRequest>('driver:online').at(-1)).toMatchObject({ resume: true, location: null });

  server.on('POST /rides/ride/end', () => server.store(completedAt(server.now())));
  await tap('Retry');
  const [first, retry] = server.callsTo('POST /rides/ride/end').map(({ body }) => body);
  expect(retry).toEqual({ ...first, shownFare: 8.6 });
  expect(retry?.endedAt).toBe(tappedAt);
  expect((retry?.fixes as unknown[])[0]).toMatchObject({ lat: PICKUP.lat });
  expect(screen.getByText('Cash to collect')).toBeVisible();
  expect(useTripLog.getState().fixes).toEqual([]);
});

describe('cash', () => {
  test('killed at the prompt, the app comes back to it, and one tap confirms', async () => {
    await finish();
    await kill();
    await launch(<App />);
    await tap('Cash collected');

    expect(statedCash()).toEqual([10]);
    expect(screen.getByText("You're online")).toBeVisible();
  });

  test('a note shows the change, which is given and not recorded', async () => {
    await finish({ cashDue: 12.7 });
    await tap('€50.00');
    expect(screen.getByText('€37.30')).toBeVisible();
    expect(screen.queryByText(/No change/)).toBeNull();
    await tap('Change given');

    expect(statedCash()).toEqual([12.7]);
  });

  test('change that cannot be given is recorded, to become credit', async () => {
    await finish({ cashDue: 12.7 });
    await tap('€15.00');
    await tap('No change: credit the rider €2.30');

    expect(statedCash()).toEqual([15]);
  });

  test('a short amount is typed with a comma, and is kept when sending fails', async () => {
    await finish();
    await tap('Other amount');
    fireEvent.changeText(screen.getByLabelText('Amount received'), '7,555');
    expect(screen.getByRole('button', { name: 'Cash collected' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Amount received'), '7,5');
    expect(screen.getByText(/€2.50 will stay unpaid/)).toBeVisible();

    server.outage = UNREACHABLE;
    await tap('Record €7.50 received');
    server.outage = null;
    await tap('Record €7.50 received');
    expect(statedCash()).toEqual([7.5, 7.5]);
  });

  test('a card trip has nothing to collect, until its rider switches to cash within ten minutes', async () => {
    const endedAt = new Date(server.now() - LATE_CASH_MS + MINUTE_MS).toISOString();
    const ride = await finish({ ...BY_CARD, cashDue: 0, paymentStatus: 'UNPAID', endedAt });
    expect(screen.getByText('Nothing to collect')).toBeVisible();
    await tap('Done');

    await show({ ...ride, version: 7, paymentStatus: 'CARRIED', cashDue: 10 });
    expect(screen.getByText('Cash to collect')).toBeVisible();
    await passMs(MINUTE_MS);
    expect(screen.getByText('Nothing to collect')).toBeVisible();
  });

  test('a switch to cash made while the app was closed is found when it opens, and only once', async () => {
    const ride = await finish({ ...BY_CARD, cashDue: 0, paymentStatus: 'UNPAID' });
    await tap('Done');
    await kill();

    server.store(forDriver({ ...ride, version: 7, paymentStatus: 'CARRIED', cashDue: 10 }));
    await launch(<App />);
    expect(screen.getByText('Cash to collect')).toBeVisible();

    await tap('The rider has left');
    await setNetwork(false);
    await setNetwork(true);
    await passMs(1000);
    expect(server.callsTo('GET /rides/ride')).toHaveLength(2);
    expect(screen.queryByText('Cash to collect')).toBeNull();
  });
});
