import type { Ride } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { App } from '../../App';
import { errorText } from '../../i18n/error-text';
import { rememberPlace } from '../../store/recent-places';
import { withFacts } from '../../testing/as-sent';
import {
  BY_CARD,
  cardEnding,
  CASH,
  completedAt,
  DESTINATION,
  estimateOf,
  requestedAt,
  startedAt,
} from '../../testing/samples';
import {
  freshPhone,
  kill,
  launch,
  passMs,
  skipMs,
  tap,
  type RiderServer,
} from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const actionUrl = 'https://bank.example/challenge';
const CONFIG = { cardsEnabled: true, sentryDsn: null, cardHolds: true, cardEntry: 'SHEET' };
const METHODS = [
  { ...CASH, isFavorite: false },
  { ...cardEnding('0341'), isFavorite: true },
];

let server: RiderServer;
let expiresAt: string;

const challenge = (more = {}) => new Refusal('CARD_NEEDS_ACTION', { actionUrl, expiresAt, ...more });
const setup = (state: string, card: unknown = null) => ({
  id: 'setup',
  state,
  actionUrl,
  expiresAt,
  card,
  alreadySaved: false,
});
const sees = (text: string | RegExp) => expect(screen.getByText(text)).toBeVisible();
const bookings = () => server.callsTo('POST /rides');

function holdIs(state: string | null, url: string | null = null) {
  server.on('GET /card-hold', () => ({ hold: state && { state, actionUrl: url, expiresAt } }));
}

/** Long enough for the app to ask the server, and to act on what it hears. */
async function wait() {
  for (const durationMs of [2000, 1, 1, 1, 1, 1]) await passMs(durationMs);
}

async function reopen() {
  await kill();
  await launch(<App />);
  await wait();
}

async function openFares() {
  await launch(<App />);
  await tap(/^Porte de la Chapelle/);
}

beforeEach(async () => {
  server = await freshPhone();
  expiresAt = new Date(server.now() + 10 * MINUTE_MS).toISOString();
  server
    .on('GET /config', () => CONFIG)
    .on('GET /payment-methods', () => METHODS)
    .on('GET /standing', () => ({ credit: 0, carriedDebt: 0, cashOnly: false, unpaidRideId: null }))
    .on('POST /estimates', () => estimateOf(9, 11.5))
    .on('POST /rides', () => challenge())
    .on('DELETE /card-hold', () => ({ ok: true }));
  holdIs('NEEDS_PAYER', actionUrl);
  rememberPlace(DESTINATION);
});

describe('at Request', () => {
  const held = () =>
    withFacts({ ...requestedAt(server.now()), ...BY_CARD }, { cardHold: { amount: 11.5, state: 'HELD' } });

  async function requestForTwo() {
    await openFares();
    await tap('2 people', 'radio');
    await tap('Request');
    await wait();
  }

  test('the hold is announced, and a card without funds leads to another way to pay', async () => {
    server.on('POST /rides', () => new Refusal('CARD_REFUSED'));
    await openFares();
    sees(/^€11\.50 will be held on your card/);
    await tap('Request');
    sees('Your bank refused to hold €11.50 on this card.');
    await tap('Pay another way');
    await tap(/Cash/, 'radio');
    expect(screen.queryByText(/refused|held/)).toBeNull();
  });

  test('an app closed during the challenge books once it is approved, with the same key', async () => {
    await requestForTwo();
    await reopen();
    sees('Confirm with your bank');
    expect(jest.mocked(openAuthSessionAsync).mock.calls).toEqual([
      [actionUrl, 'ridehailing://card-return', expect.anything()],
    ]);
    expect(bookings()).toHaveLength(1);

    holdIs('SUCCEEDED');
    server.on('POST /rides', held);
    await wait();
    sees('€11.50 is held on your card until the trip ends.');
    expect(bookings()).toEqual([bookings()[0], bookings()[0]]);
  });

  test('a declined challenge is still told after a restart, and the trip is kept', async () => {
    await requestForTwo();
    holdIs(null);
    server.on('POST /rides', () => new Refusal('CARD_REFUSED'));
    await wait();
    await reopen();
    sees(/^No ride was requested/);
    await tap('Pay another way');
    await tap(/Cash/, 'radio');
    await tap('Request');
    expect(bookings().map(({ body }) => [body.paymentMethodId, body.splitCount])).toEqual([
      ['0341', 2],
      ['0341', 2],
      ['cash', 2],
    ]);
  });

  test('giving up releases the hold and books nothing', async () => {
    await requestForTwo();
    await tap('Cancel');
    holdIs(null);
    await wait();
    expect(screen.getByRole('radio', { name: '2 people' })).toBeChecked();
    expect([server.callsTo('DELETE /card-hold').length, bookings().length]).toEqual([1, 1]);
  });

  test.each([
    ['lapsed', null, 11 * MINUTE_MS],
    ['was replaced from another phone', 'NEEDS_PAYER', 2000],
  ])('a challenge that %s books nothing', async (_, state, laterMs) => {
    await requestForTwo();
    holdIs(state, 'https://bank.example/other');
    await skipMs(laterMs);
    await wait();
    sees('The page has expired');
    expect(bookings()).toHaveLength(1);
  });

  test.each([
    [11.5, 'Finding your driver'],
    [14, /^€14\.00 will be held/],
  ])('a quote that expired meanwhile is booked only at the same price (%d)', async (high, text) => {
    await requestForTwo();
    holdIs('SUCCEEDED');
    server
      .on('POST /estimates', () => estimateOf(9, high))
      .on('POST /rides', () => (bookings().length === 2 ? new Refusal('QUOTE_EXPIRED') : held()));
    await wait();
    sees(text);
  });

  test('a booking that got no reply is sent again only by a tap', async () => {
    await requestForTwo();
    holdIs('SUCCEEDED');
    server.on('POST /rides', () => (bookings().length === 2 ? UNREACHABLE : held()));
    await wait();
    await wait();
    expect(bookings()).toHaveLength(2);
    await tap('Retry');
    sees('Finding your driver');
    expect(new Set(bookings().map(({ idempotencyKey }) => idempotencyKey)).size).toBe(1);
  });

  test('a booking whose search ended while the app was closed is not made again', async () => {
    await requestForTwo();
    await kill();
    holdIs(null);
    server.on('POST /rides', () => ({ ...held(), status: 'NO_DRIVER' }));
    await launch(<App />);
    await wait();
    await wait();
    expect(screen.queryByText('Confirm with your bank')).toBeNull();
    expect(bookings()).toHaveLength(2);
  });

  test('with no driver the release is told, and trying again can go through the bank', async () => {
    const ride = server.store(held());
    await launch(<App />);
    await server.publish(
      withFacts(
        { ...ride, version: 9, status: 'NO_DRIVER' },
        { cardHold: { amount: 11.5, state: 'RELEASED' } },
      ),
    );
    sees(/^The €11\.50 hold on your card is released/);
    await tap('Try again');
    await tap('Cancel');
    expect(screen.getByRole('button', { name: 'Request' })).toBeEnabled();
  });
});

describe('saving a card', () => {
  async function addCard() {
    server.on('GET /card-setups/setup', () => setup('NEEDS_PAYER'));
    await openFares();
    await tap(/^Payment: /);
    await tap('Add card');
  }

  function typeCard() {
    fireEvent.changeText(screen.getByLabelText('Card number'), '4242424242424242');
    fireEvent.changeText(screen.getByLabelText('Expiry date'), '04/2040');
    fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  }

  test("on the provider's page, it comes back chosen for the trip, though the app was closed", async () => {
    server
      .on('GET /config', () => ({ ...CONFIG, cardEntry: 'PAGE' }))
      .on('POST /card-setups', () => setup('NEEDS_PAYER'));
    await addCard();
    await wait();
    expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
    await kill();
    server
      .on('GET /card-setups/setup', () => setup('SUCCEEDED', cardEnding('4242')))
      .on('GET /payment-methods', () => [...METHODS, cardEnding('4242')]);
    await launch(<App />);
    await wait();
    sees('•••• 4242');
    sees('€9.00–€11.50');
  });

  test('a challenge sends the number once, and its refusal leads back to the list', async () => {
    server.on('POST /payment-methods', () => challenge({ setupId: 'setup' }));
    await addCard();
    typeCard();
    await tap('Save card');
    server.on('GET /card-setups/setup', () => setup('DECLINED'));
    await wait();
    sees(/^The card was not saved/);
    await tap('Back');
    sees(/^For this ride only/);
    expect(server.callsTo('POST /payment-methods')).toHaveLength(1);
  });

  test('an unreachable bank is no refusal, and a second Enter or a known card saves nothing twice', async () => {
    server.on('POST /payment-methods', () => new Refusal('BANK_UNAVAILABLE'));
    await addCard();
    typeCard();
    await tap('Save card');
    sees(errorText('BANK_UNAVAILABLE'));
    expect(screen.queryByText(/was refused/)).toBeNull();

    let answer = (_: unknown) => {};
    server.on('POST /payment-methods', () => new Promise((resolve) => (answer = resolve)));
    for (let press = 0; press < 2; press++) {
      fireEvent(screen.getByLabelText('Security code'), 'submitEditing');
      await passMs(1);
    }
    await act(async () => answer({ ...cardEnding('0341'), alreadySaved: true }));
    await passMs(1);
    sees('This card was already saved');
    expect(server.callsTo('POST /payment-methods')).toHaveLength(2);
  });
});

describe('after the trip', () => {
  const unpaid: Ride = { ...completedAt(0), ...BY_CARD, paymentStatus: 'UNPAID' };

  async function endWith(ride: Ride) {
    server.store(startedAt(server.now()));
    await launch(<App />);
    await server.publish(ride);
  }

  test.each([
    ['PAID', 'Card receipt'],
    ['UNPAID', /^This ride is still to be paid/],
  ] as const)('a debt goes through a challenge and a restart, and ends %s', async (paymentStatus, text) => {
    server.on('POST /rides/ride/pay', () => challenge());
    await endWith(unpaid);
    await tap('Retry payment');
    await kill();
    holdIs('SUCCEEDED');
    server.on('POST /rides/ride/pay', () => server.store({ ...unpaid, version: 7, paymentStatus }));
    await launch(<App />);
    await wait();
    sees(text);
    expect(server.callsTo('POST /rides/ride/pay')).toHaveLength(2);
  });

  test('a card added on the page to pay a debt comes back chosen', async () => {
    server
      .on('GET /config', () => ({ ...CONFIG, cardEntry: 'PAGE' }))
      .on('POST /card-setups', () => setup('NEEDS_PAYER'))
      .on('GET /card-setups/setup', () => setup('SUCCEEDED', cardEnding('4242')));
    await endWith(unpaid);
    server.on('GET /payment-methods', () => [...METHODS, cardEnding('4242')]);
    await tap('Add card');
    await wait();
    expect(screen.getByRole('radio', { name: /4242/ })).toBeChecked();
  });

  test('the receipt and the list show the rest of the hold and a refund', async () => {
    const facts = { cardHold: { amount: 11.5, state: 'CAPTURED' }, refunded: 4, refunding: 1 } as const;
    await endWith(withFacts({ ...unpaid, paymentStatus: 'PAID', outstanding: 0 }, facts));
    sees(/^The rest of the €11\.50 hold is released/);
    sees(/^€4\.00 was refunded to your card.*A refund of €1\.00 is waiting/);
    await tap('Done');
    await tap('Trips', 'tab');
    sees('Partly refunded');
    sees('€6.00');
  });
});
