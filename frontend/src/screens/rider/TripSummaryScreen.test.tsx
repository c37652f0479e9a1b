import type { Ride } from '@ride-hailing/domain/api/rides';
import { LATE_CASH_MS } from '@ride-hailing/domain/timings';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { App } from '../../App';
import { withFacts } from '../../testing/as-sent';
import { BY_CARD, cardEnding, CASH, completedAt, RIDER, startedAt } from '../../testing/samples';
import { freshPhone, launch, skipMs, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  server.on('GET /payment-methods', () => [CASH, cardEnding('0341'), cardEnding('4242')]);
  server.store(startedAt(server.now()));
});

async function arriveWith(ride: Ride) {
  await launch(<App />);
  await server.publish(ride);
  return ride;
}

function inFrancs(): Ride {
  const lines = {
    base: 400,
    distance: 1518,
    time: 600,
    capSaving: 100,
    fare: 2418,
    rounding: 18,
    total: 2400,
  };
  return {
    ...completedAt(0, lines),
    currency: 'XOF',
    splitCount: 3,
    sharePerPerson: 806,
    cashParts: [800, 800, 800],
  };
}

test('a cash ride of 13 for two shows 6.50 each', async () => {
  await arriveWith({
    ...completedAt(0, { time: 6, fare: 13, total: 13 }),
    splitCount: 2,
    sharePerPerson: 6.5,
  });
  expect(screen.getByText('€6.50 each')).toBeVisible();
});

test('francs show the amount to hand over, parts in coins, and what the driver recorded', async () => {
  const ride = await arriveWith(inFrancs());
  expect(screen.getAllByText('2,400 F CFA')).toHaveLength(2);
  expect(screen.getByText('800 F CFA each')).toBeVisible();
  expect(screen.getByText('Fare split between 3: 806 F CFA each')).toBeVisible();

  await server.publish(
    withFacts(
      { ...ride, version: 6, paymentStatus: 'PAID', cashReceived: 2500, outstanding: 0 },
      { keptAsCredit: 100 },
    ),
  );
  expect(
    screen.getByText('Your driver recorded 2,500 F CFA. 100 F CFA went to your ride credit.'),
  ).toBeVisible();
});

test('unequal parts are named one by one, and add up', async () => {
  await arriveWith({ ...inFrancs(), splitCount: 4, cashParts: [750, 550, 550, 550] });
  expect(screen.root).toHaveTextContent(/You750\sF\sCFA3 friends, each550\sF/);
});

test.each([
  ['SYSTEM', 'Your driver did not answer in time, so €10.00 counts as paid.'],
  ['OPERATIONS', 'Our team set the cash received to €10.00.'],
] as const)('cash decided by %s is not put in the mouth of the driver', async (cashDecidedBy, text) => {
  await arriveWith(
    withFacts({ ...completedAt(0), paymentStatus: 'PAID', cashReceived: 10 }, { cashDecidedBy }),
  );
  expect(screen.getByText(text)).toBeVisible();
});

test('a carried debt is on screen during the ride', async () => {
  await arriveWith(withFacts({ ...startedAt(server.now()), version: 5 }, { carriedDebt: 3 }));
  expect(screen.getByText('Plus €3.00 from an earlier ride')).toBeVisible();
});

test('the receipt is shared as a file whose lines add up', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await arriveWith(inFrancs());
  await tap('Share receipt');

  const text = String(write.mock.lastCall?.[0]).replaceAll('\u00a0', ' ');
  expect(text).toContain(
    [
      'Base fare: 400 F CFA',
      'Distance (5.0 km): 1,518 F CFA',
      'Time (10 min): 600 F CFA',
      'Saved by the price limit: −100 F CFA',
      'Final fare: 2,418 F CFA',
      'Rounded down for cash: −18 F CFA',
      'Total: 2,400 F CFA',
    ].join('\n'),
  );
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/receipt-.*\.txt$/),
    expect.anything(),
  );
});

test("a card receipt sends each friend's share", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await arriveWith({
    ...completedAt(0),
    ...BY_CARD,
    paymentStatus: 'PAID',
    splitCount: 3,
    sharePerPerson: 3.34,
  });
  expect(screen.getByText('Visa •••• 0341 · Paid')).toBeVisible();

  await tap('Send to friends');
  expect(share).toHaveBeenCalledWith({
    message: 'Our ride to Porte de la Chapelle cost €10.00. That is €3.34 each.',
  });
});

test('a rating and its comment are not lost when sending fails', async () => {
  await arriveWith(completedAt(0));
  await tap('4 stars', 'radio');
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Smooth ride');
  server.on('POST /rides/ride/rating', () => UNREACHABLE);
  await tap('Done');
  expect(screen.getByDisplayValue('Smooth ride')).toBeVisible();

  server.on('POST /rides/ride/rating', () => ({ ok: true }));
  await tap('Done');
  expect(server.callsTo('POST /rides/ride/rating').at(-1)?.body).toEqual({
    stars: 4,
    comment: 'Smooth ride',
  });
  expect(screen.getByText('Where to?')).toBeVisible();
});

test('a short payment that the driver recorded can be disputed', async () => {
  const ride = await arriveWith({
    ...completedAt(0),
    paymentStatus: 'UNPAID',
    cashReceived: 6,
    outstanding: 4,
  });
  expect(screen.getByText('Your driver recorded €6.00. €4.00 is still to pay.')).toBeVisible();

  server.on('POST /rides/ride/dispute', () => ({ ...ride, version: 6, disputeStatus: 'OPEN' }));
  await tap('Dispute this payment');
  fireEvent.changeText(screen.getByLabelText('What went wrong?'), 'I paid in full');
  await tap('Send dispute');
  expect(screen.getByText('Your dispute is with our team.')).toBeVisible();
  expect(screen.queryByText('Settle €4.00')).toBeNull();
});

describe('after €6 in cash on a fare of €10', () => {
  const short = (): Ride => ({ ...completedAt(server.now()), cashReceived: 6, cashDue: 4, outstanding: 4 });
  const HEADLINE = /^(Amount to hand over|Card receipt|Trip total)$/;
  const paymentCard = () => screen.getByText(HEADLINE).parent!.parent!.parent!;

  test('a switch to cash asks for what is left, until the driver can no longer take it', async () => {
    await arriveWith({ ...short(), paymentStatus: 'CARRIED' });
    expect(paymentCard()).toHaveTextContent(/^Amount to hand over€4.00.*Hand €4.00 to your driver/);

    await skipMs(LATE_CASH_MS);
    expect(paymentCard()).toHaveTextContent(/^Trip total€10.00.*€4.00 is carried over to your next ride/);
  });

  test.each<[string, Partial<Ride>]>([
    ['Cash · Paid', { paymentStatus: 'PAID', cashReceived: 10 }],
    ['Cash · Waived', { paymentStatus: 'WAIVED' }],
    ['Cash + Visa •••• 0341 · Paid', { ...BY_CARD, paymentStatus: 'PAID', cashDue: 0 }],
  ])('"%s" stands under the total, and the shared receipt names the cash', async (line, outcome) => {
    const write = jest.spyOn(File.prototype, 'write');
    const { cashReceived } = await arriveWith({ ...short(), outstanding: 0, ...outcome });
    expect(paymentCard()).toHaveTextContent(`Trip total€10.00${line}`, { exact: false });

    await tap('Share receipt');
    expect(write).toHaveBeenLastCalledWith(
      expect.stringContaining(`Your driver recorded €${cashReceived}.00`),
    );
  });
});

describe('a failed card', () => {
  const failed: Ride = { ...completedAt(0), ...BY_CARD, paymentStatus: 'UNPAID' };
  const OUTCOMES: Record<string, Partial<Ride>> = {
    '4242': { version: 7, paymentStatus: 'PAID', card: { brand: 'visa', last4: '4242' } },
    cash: { version: 7, paymentStatus: 'CARRIED' },
  };

  beforeEach(() => {
    const endedAt = new Date(server.now()).toISOString();
    server.on('POST /rides/ride/pay', ({ body }) =>
      server.store({ ...failed, endedAt, ...OUTCOMES[String(body.paymentMethodId)] }),
    );
  });

  test('can be retried, then replaced by another', async () => {
    await arriveWith(failed);
    await tap('Retry payment');
    expect(screen.getByText('The payment failed again. Try another way to pay.')).toBeVisible();

    await tap(/4242/, 'radio');
    await tap('Pay €10.00');
    expect(screen.getAllByText('Visa •••• 4242 · Paid')[0]).toBeVisible();
  });

  test('waits for a slow bank, and then tells of its refusal', async () => {
    let answer = (_ride: Ride) => {};
    server.on('POST /rides/ride/pay', () => new Promise((resolve) => (answer = resolve)));
    await arriveWith(failed);
    await tap('Retry payment');
    await server.publish({ ...failed, version: 6, paymentStatus: 'PENDING' });
    expect(screen.getByText(/^Waiting for your bank/)).toBeVisible();
    expect(screen.queryByText('Switch to cash')).toBeNull();

    answer({ ...failed, version: 7 });
    await server.publish({ ...failed, version: 7 });
    expect(screen.getByText(/^The payment failed again/)).toBeVisible();
  });

  test('can be switched to cash', async () => {
    await arriveWith(failed);
    await tap('Switch to cash');
    expect(screen.getByText(/Hand €10.00 to your driver now/)).toBeVisible();
  });

  test('too large to carry, can be paid at the desk', async () => {
    server.on('GET /account', () => ({ ...RIDER, balances: [{ currency: 'EUR', amount: -24 }] }));
    await arriveWith({ ...failed, canSwitchToCash: false });
    expect(screen.getByText(/^You owe €24.00 in all.*\+33612345678/)).toBeVisible();
    expect(screen.queryByText('Switch to cash')).toBeNull();
  });

  test('follows its dispute to the outcome', async () => {
    await arriveWith(failed);
    await server.publish({ ...failed, version: 6, disputeStatus: 'OPEN' });
    expect(screen.getByText('€10.00 is on hold.')).toBeVisible();
    expect(screen.queryByText(/Settle this ride/)).toBeNull();

    const decision = { action: 'UPHOLD', amount: 0, at: failed.endedAt! } as const;
    await server.publish(withFacts({ ...failed, version: 7, disputeStatus: 'DECIDED' }, { decision }));
    expect(screen.getByText(/stands as it was/)).toBeVisible();
    expect(screen.getByText(/Settle this ride/)).toBeVisible();
  });

  test('paid after the rider went back, does not go back again', async () => {
    let answer = (_ride: Ride) => {};
    server.on('POST /rides/ride/pay', () => new Promise((resolve) => (answer = resolve)));
    await arriveWith({ ...failed, paymentType: 'CASH', card: null });
    await tap('Done');
    await tap('Trips', 'tab');
    await tap(/Porte de la Chapelle/);
    await tap('Settle €10.00');
    await tap('Pay the rest in cash');
    await tap('Back');
    answer({ ...failed, version: 7, paymentStatus: 'CARRIED' });
    await skipMs(1000);
    expect(screen.getByText('Book this trip again')).toBeVisible();
  });
});
