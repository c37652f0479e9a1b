import type { Ride } from '@ride-hailing/domain/api/rides';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from './App';
import { SETTLING_MS } from './components/kit/settling-time';
import { driverPhone, forDriver, OFFER, received, sense } from './testing/driver-phone';
import { localSocket } from './testing/local-socket';
import {
  acceptedAt,
  BY_CARD,
  cardEnding,
  CASH,
  completedAt,
  DESTINATION,
  startedAt,
} from './testing/samples';
import { freshPhone, launch, passMs, tap, type RiderServer } from './testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('./testing/local-socket'));
jest.mock('./components/kit/settling', () => jest.requireActual('./components/kit/settling'));

let server: RiderServer;

async function readAndTap(name: string | RegExp, role?: string) {
  await passMs(SETTLING_MS);
  await tap(name, role);
}

async function tapAgainOn(name: string | RegExp, role?: string) {
  await passMs(250);
  await tap(name, role);
}

describe('a driver', () => {
  const answerWith = (step: string, ride: Ride) =>
    server.on(`POST /rides/ride/${step}`, () => server.store(forDriver(ride)));
  const calls = (step: string) => server.callsTo(`POST /rides/ride/${step}`).length;

  beforeEach(async () => {
    server = await driverPhone();
    await launch(<App />);
    await readAndTap('Go online', 'switch');
  });

  test('takes one step a double tap, from going online to the cash', async () => {
    await tapAgainOn('Go offline', 'switch');
    await server.publish(forDriver(acceptedAt(server.now())));
    answerWith('arrive', { ...acceptedAt(server.now()), version: 3, status: 'ARRIVED' });
    answerWith('start', startedAt(server.now()));
    answerWith('end', completedAt(server.now()));
    answerWith('cash', { ...completedAt(server.now()), version: 6, paymentStatus: 'PAID' });

    for (const [first, next, nextStep] of [
      ['Arrived', 'Start trip', 'start'],
      ['Start trip', 'End trip', 'end'],
      ['End trip', 'Cash collected', 'cash'],
    ] as const) {
      if (first === 'End trip') sense(DESTINATION);
      await readAndTap(first);
      await tapAgainOn(next);
      expect([first, calls(nextStep)]).toEqual([first, 0]);
    }
    await readAndTap('Cash collected');
    await tapAgainOn('Go offline', 'switch');
    expect(calls('cash')).toBe(1);
    expect(screen.getByText("You're online")).toBeVisible();
  });

  test('does not accept an offer that appears under the finger, and can half a second later', async () => {
    await passMs(SETTLING_MS);
    act(() => localSocket.serverSends('ride:request', OFFER));
    await tapAgainOn('Accept');
    expect(received('request:accept')).toEqual([]);
    await tapAgainOn('Accept');
    expect(received('request:accept')).toHaveLength(1);
  });

  test('does not reach what a dialog covered', async () => {
    await server.publish(forDriver(acceptedAt(server.now())));
    await readAndTap('Report a breakdown');
    await tapAgainOn('Cancel ride');
    await readAndTap('Keep ride');
    await tapAgainOn('Arrived');
    expect([calls('cancel'), calls('arrive')]).toEqual([0, 0]);
  });
});

test('a rider who taps Pay twice pays once, and stays on the screen behind it', async () => {
  server = await freshPhone();
  const unpaid: Ride = { ...completedAt(server.now()), ...BY_CARD, paymentStatus: 'UNPAID' };
  server.on('GET /payment-methods', () => [CASH, cardEnding('0341')]);
  server.on('POST /rides/ride/pay', () => server.store({ ...unpaid, version: 7, paymentStatus: 'PAID' }));
  await launch(<App />);
  await server.publish(startedAt(server.now()));
  await server.publish(unpaid);
  await passMs(SETTLING_MS);

  const pay = screen.getByRole('button', { name: 'Retry payment' });
  fireEvent.press(pay);
  fireEvent.press(pay);
  await passMs(10);
  await tapAgainOn('Done');
  expect(server.callsTo('POST /rides/ride/pay')).toHaveLength(1);
  expect(screen.getByText('Trip summary')).toBeVisible();
});
