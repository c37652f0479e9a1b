import type { Ride } from '@ride-hailing/domain/api/rides';
import { invalidField } from '@ride-hailing/domain/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { withFacts } from '../../testing/as-sent';
import { driverPhone, forDriver } from '../../testing/driver-phone';
import { BY_CARD, completedAt, startedAt } from '../../testing/samples';
import { kill, launch, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const CASH = 'POST /rides/ride/cash';
let server: RiderServer;
let ended: Ride;

beforeEach(async () => {
  server = await driverPhone();
  ended = forDriver(completedAt(server.now()));
  server.store(forDriver(startedAt(server.now())));
  await launch(<App />);
});

const keys = () => server.callsTo(CASH).map((call) => call.idempotencyKey);
const afterTwo = (version: number, paymentStatus: Ride['paymentStatus']): Ride => ({
  ...ended,
  version,
  paymentStatus,
  cashReceived: 2,
  cashDue: 8,
  outstanding: 8,
});

async function record(amount: number) {
  await tap('Other amount');
  fireEvent.changeText(screen.getByLabelText('Amount received'), String(amount));
  await tap(`Record €${amount}.00 received`);
}

test('the same amount stated again after a switch to cash is a new statement, even if the first reply was lost', async () => {
  await server.publish(ended);
  server.on(CASH, () => UNREACHABLE);
  await record(2);
  await server.publish(afterTwo(7, 'CARRIED'));
  await record(2);
  expect(new Set(keys()).size).toBe(2);
});

test('a retry after a restart sends the same key and amount, and the rest that the rider switched stays on screen', async () => {
  await server.publish(ended);
  server.on(CASH, () => UNREACHABLE);
  await record(2);
  await server.publish({ ...ended, version: 6 });
  await kill();
  await launch(<App />);
  expect(screen.getByText(/^You entered €2.00, and no answer came/)).toBeVisible();

  server.on(CASH, () => server.store(afterTwo(8, 'CARRIED')));
  await tap('Record €2.00 received');
  expect(keys()).toEqual([expect.any(String), keys()[0]]);
  expect(screen.getByText('€8.00')).toBeVisible();
  expect(screen.getByText(/^The rider switched to cash/)).toBeVisible();
});

test('another amount after a lost reply is not added to the first', async () => {
  await server.publish(ended);
  server.on(CASH, () => server.store(afterTwo(6, 'UNPAID')) && UNREACHABLE);
  await record(2);
  server.on(CASH, () => invalidField('idempotency-key', { type: 'KEY_REUSED' }));
  await record(5);
  expect(keys()[1]).toBe(keys()[0]);
  expect(screen.getByText(/^Not recorded/)).toBeVisible();
  expect(screen.getByText(/^You recorded €2.00 in cash/)).toBeVisible();
});

test("the driver sees the rider's parts", async () => {
  await server.publish({ ...ended, splitCount: 3, sharePerPerson: 3.34, cashParts: [3.34, 3.33, 3.33] });
  expect(screen.root).toHaveTextContent(/Your rider€3.342 friends, each€3.33/);
});

test.each<[Partial<Ride>, Partial<Ride['payment']>, RegExp]>([
  [{ ...BY_CARD, cashDue: 0 }, {}, /^The rider's bank has not answered yet/],
  [{ ...BY_CARD, paymentStatus: 'PAID' }, {}, /^The rider's card was charged/],
  [
    { paymentStatus: 'PAID', cashReceived: 10 },
    { cashDecidedBy: 'SYSTEM' },
    /^You did not answer in time, so €10.00/,
  ],
  [
    { paymentStatus: 'UNPAID', cashReceived: 7 },
    { cashDecidedBy: 'OPERATIONS' },
    /^Our team set the cash received to €7.00/,
  ],
])('the outcome says only what happened: %#', async (changes, facts, text) => {
  await server.publish(withFacts({ ...ended, ...changes }, facts));
  expect(screen.getByText(text)).toBeVisible();
});
