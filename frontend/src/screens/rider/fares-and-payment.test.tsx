import { movedBy } from '@ride-hailing/domain/geo';
import { Refusal } from '@ride-hailing/domain/refusal';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { rememberPlace } from '../../store/recent-places';
import { cardEnding, CASH, DESTINATION, estimateOf, PARIS, PICKUP, requestedAt } from '../../testing/samples';
import { freshPhone, launch, passMs, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const CLEAN_SLATE = { credit: 0, carriedDebt: 0, cashOnly: false, unpaidRideId: null };
const FAVORITE_CARD = [
  { ...CASH, isFavorite: false },
  { ...cardEnding('4242'), isFavorite: true },
];

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  server
    .on('GET /standing', () => CLEAN_SLATE)
    .on('POST /estimates', () => estimateOf(9, 11.5))
    .on('POST /rides', () => requestedAt(server.now()));
  rememberPlace(DESTINATION);
});

async function openFares() {
  await launch(<App />);
  await tap(/^Porte de la Chapelle/);
}

const booked = () => server.callsTo('POST /rides').map(({ body }) => body);

describe('Fare options', () => {
  test('books with the favorite card, the split and the note', async () => {
    server.on('GET /payment-methods', () => FAVORITE_CARD);
    await openFares();
    expect(screen.getByText('•••• 4242')).toBeVisible();
    await tap('2 people', 'radio');
    await tap('Add a pickup note');
    fireEvent.changeText(screen.getByPlaceholderText(/^Blue gate/), 'By the kiosk');
    await tap('Done');
    await tap('Request');

    expect(booked()).toEqual([
      {
        quoteId: 'quote-11.5',
        paymentMethodId: '4242',
        splitCount: 2,
        pickupNote: 'By the kiosk',
        returnTo: 'PHONE',
      },
    ]);
  });

  test('in a city without cards, Cash replaces the favorite with a notice and shows each share', async () => {
    server
      .on('GET /payment-methods', () => FAVORITE_CARD)
      .on('GET /cities', () => [{ ...PARIS, cardsAllowed: false }]);
    await openFares();
    expect(screen.getByText("Cards aren't accepted in Paris, so this ride is paid in cash.")).toBeVisible();
    await tap('3 people', 'radio');
    expect(screen.getByText('€3.00–€3.84 each')).toBeVisible();
    await tap('Request');

    expect(booked()).toMatchObject([{ paymentMethodId: CASH.id }]);
    expect(server.callsTo('POST /payment-methods/cash/favorite')).toEqual([]);
  });

  test('a carried debt is its own line before Request, outside the promise', async () => {
    server.on('GET /standing', () => ({ ...CLEAN_SLATE, carriedDebt: 12.4, cashOnly: true }));
    await openFares();
    for (const text of ['Earlier unpaid ride, added on top', '€12.40', /^Never more than €11\.50/]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getByRole('button', { name: 'Request' })).toBeEnabled();
  });

  test.each([
    [
      'Settle your unpaid ride before you request another.',
      'GET /standing',
      { ...CLEAN_SLATE, unpaidRideId: 'old' },
    ],
    ['This destination is outside Paris', 'POST /estimates', new Refusal('DESTINATION_OUTSIDE_AREA')],
    ['No price yet', 'POST /estimates', UNREACHABLE],
  ])('"%s" leaves Request disabled', async (text, route, reply) => {
    server.on(route, () => reply);
    await openFares();
    expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  });

  test('a slow reply for an older destination is neither shown nor booked', async () => {
    rememberPlace({ ...movedBy(PICKUP, 9000, 90), label: 'Vincennes' });
    let answerLate = (_: unknown) => {};
    server.on('POST /estimates', () => new Promise((resolve) => (answerLate = resolve)));
    await openFares();

    server.on('POST /estimates', () => estimateOf(15, 19));
    await tap(/^From /);
    await tap(/^Vincennes/);
    await act(async () => answerLate(estimateOf(9, 11.5)));
    await passMs(1);

    expect(screen.getByText('€15.00–€19.00')).toBeVisible();
    await tap('Request');
    expect(booked()).toMatchObject([{ quoteId: 'quote-19' }]);
  });

  test('the pickup ETA follows the drivers while the quote stands', async () => {
    await openFares();
    expect(screen.getByText('No driver nearby yet')).toBeVisible();
    for (const minutes of [6, 4]) {
      server.on('GET /pickup-etas', () => [{ kind: 'VTC', pickupEtaS: minutes * 60 }]);
      await passMs(10_100);
      expect(screen.getByText(new RegExp(`^In ${minutes} min · Arrive`))).toBeVisible();
    }
    expect(server.callsTo('POST /estimates')).toHaveLength(1);
  });
});

describe('Payment methods', () => {
  async function openMethods() {
    await openFares();
    await tap(/^Payment: /);
  }

  async function saveCard(number: string, expiry: string, cvc: string) {
    fireEvent.changeText(screen.getByLabelText('Card number'), number);
    fireEvent.changeText(screen.getByLabelText('Expiry date'), expiry);
    fireEvent.changeText(screen.getByLabelText('Security code'), cvc);
    await tap('Save card');
  }

  test('a faulty card is not sent, and each fault is named', async () => {
    await openMethods();
    await tap('Add card');
    for (const [number, expiry, cvc, message] of [
      ['4242424242424241', '1240', '123', 'Check the card number.'],
      ['4242424242424242', '1340', '123', 'Check the date.'],
      ['4242424242424242', '0120', '123', 'This card has expired.'],
      ['4242424242424242', '1240', '12', 'Enter 3 digits.'],
      ['378282246310005', '1240', '123', 'Enter 4 digits.'],
    ] as const) {
      await saveCard(number, expiry, cvc);
      expect(screen.getByRole('alert')).toHaveTextContent(message);
    }
    expect(server.callsTo('POST /payment-methods')).toEqual([]);
  });

  test('a refused card stays in the form, masked, and a good one is chosen for this ride', async () => {
    await openMethods();
    await tap('Add card');
    server.on('POST /payment-methods', () => new Refusal('CARD_REFUSED'));
    await saveCard('4111111111111111', '4/40', '123');
    expect(screen.getByText('This card was refused. Try another one.')).toBeVisible();
    expect(screen.getByDisplayValue('4111 1111 1111 1111')).toBeVisible();
    expect(screen.getByDisplayValue('04/40')).toBeVisible();

    server
      .on('POST /payment-methods', () => cardEnding('4242'))
      .on('GET /payment-methods', () => [CASH, cardEnding('4242')]);
    await saveCard('4242424242424242', '4/40', '123');
    await tap('Request');
    expect(booked()).toMatchObject([{ paymentMethodId: '4242' }]);
  });

  test('Cash chosen for one ride leaves the favorite for the next', async () => {
    server.on('GET /payment-methods', () => FAVORITE_CARD);
    await openMethods();
    await tap(/Cash/, 'radio');
    await tap('Payment: Cash. Change');
    expect(screen.getByRole('radio', { name: /Cash/ })).toBeChecked();
    expect(server.callsTo('POST /payment-methods/cash/favorite')).toEqual([]);

    await tap('Back');
    await tap('Back');
    await tap(/^Porte de la Chapelle/);
    expect(screen.getByText('•••• 4242')).toBeVisible();
  });

  test('deleting the favorite card leaves Cash, which cannot be deleted', async () => {
    server.on('GET /payment-methods', () => FAVORITE_CARD);
    await openMethods();
    await tap(/^Delete Visa/);
    expect(screen.getByText('Cash will become your favorite.')).toBeVisible();
    server.on('DELETE /payment-methods/4242', () => ({ ok: true })).on('GET /payment-methods', () => [CASH]);
    await tap('Delete');

    expect(screen.getByRole('radio', { name: /Cash/ })).toBeChecked();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });
});
