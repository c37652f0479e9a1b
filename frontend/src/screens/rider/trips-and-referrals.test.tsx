import type { Ride } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { App } from '../../App';
import { rememberPlace, useRecentPlaces } from '../../store/recent-places';
import { receiptText } from '../../components/ride/receipt-text';
import { FORMATTERS } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { asSent } from '../../testing/as-sent';
import { localSocket } from '../../testing/local-socket';
import { acceptedAt, completedAt, DESTINATION, RIDER } from '../../testing/samples';
import { freshPhone, kill, launch, passMs, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
});

function tripTo(label: string): Ride {
  const destination = { ...DESTINATION, label };
  return asSent({
    ...completedAt(0),
    id: label,
    destination,
    paymentStatus: 'PAID',
    cashReceived: 10,
    outstanding: 0,
  });
}

/** A history of one trip a page. */
function keepTrips(...trips: Ride[]) {
  server.on('GET /rides', ({ query }) => {
    const page = Number(query.cursor ?? 0);
    return { items: trips.slice(page, page + 1), nextCursor: page + 1 < trips.length ? `${page + 1}` : null };
  });
}

async function openTrips() {
  await launch(<App />);
  await tap(/^Trips/, 'tab');
  await passMs(100);
}

async function scrollToEnd() {
  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await passMs(100);
}

test('Trips shows what was paid or is still owed, beside a fare that differs', async () => {
  const short: Ride = { ...tripTo('Orly'), paymentStatus: 'CARRIED', cashReceived: 6, outstanding: 4 };
  server.on('GET /rides', () => ({ items: [asSent(short), tripTo('Nation')], nextCursor: null }));
  await openTrips();
  expect(screen.getByRole('button', { name: /Orly/ })).toHaveTextContent(
    /€4.00still owed · fare €10.00.*Carried over/,
  );
  expect(screen.getByRole('button', { name: /Nation/ })).toHaveTextContent(/€10.00paid.*Completed/);
});

describe('Trips', () => {
  test('lists date, route, fare and status, and a page that fails is retried', async () => {
    server.on('GET /rides', ({ query }) =>
      query.cursor ? UNREACHABLE : { items: [tripTo('Orly')], nextCursor: '1' },
    );
    await openTrips();
    for (const text of [FORMATTERS.en.dateTime(0), 'Hôtel de Ville', 'Orly', '€10.00', 'Completed']) {
      expect(screen.getByText(text)).toBeVisible();
    }
    await scrollToEnd();
    expect(screen.queryByText('Bercy')).toBeNull();

    keepTrips(tripTo('Orly'), tripTo('Bercy'));
    await tap('Retry');
    await passMs(100);
    expect(screen.getByText('Orly')).toBeVisible();
    expect(screen.getByText('Bercy')).toBeVisible();
  });

  test('after a restart with no server, the history and a receipt can still be read', async () => {
    keepTrips(tripTo('Orly'));
    await openTrips();
    await kill();

    server.outage = UNREACHABLE;
    localSocket.refusalOf = () => 'websocket error';
    await openTrips();
    await tap(/Orly/);
    for (const text of ['Offline', 'Trip total', 'Final fare']) expect(screen.getByText(text)).toBeVisible();
  });

  test('a trip leaves the list and the shortcuts only once the server has deleted it', async () => {
    const trip = tripTo('Orly');
    keepTrips(trip);
    rememberPlace(trip.destination);
    await openTrips();
    await tap(/Orly/);
    await tap('Delete trip');
    server.on('DELETE /rides/Orly', () => UNREACHABLE);
    await tap('Delete');
    expect(screen.getByText('Delete this trip?')).toBeVisible();

    server.on('DELETE /rides/Orly', () => ({ ok: true }));
    keepTrips();
    expect(useRecentPlaces.getState().places).toHaveLength(1);
    await tap('Delete');
    expect(screen.getByText('No trips yet')).toBeVisible();
    expect(useRecentPlaces.getState().places).toEqual([]);
  });
});

test('a trip deleted on another phone leaves the shortcuts, until its place is chosen again', async () => {
  const { id, pickup, destination } = tripTo('Orly');
  server.on('GET /account/deleted-trips', () => [{ id, pickup, destination }]);
  rememberPlace(destination);
  await launch(<App />);
  expect(useRecentPlaces.getState().places).toEqual([]);

  await act(async () => rememberPlace(destination));
  await kill();
  await launch(<App />);
  expect(server.callsTo('GET /account/deleted-trips')).toHaveLength(2);
  expect(useRecentPlaces.getState().places).toMatchObject([{ label: 'Orly' }]);
});

describe('Referral', () => {
  beforeEach(async () => {
    const totals = [
      { currency: 'EUR', amount: 10 },
      { currency: 'XOF', amount: 1000 },
    ];
    server.on('GET /referrals', () => ({
      code: RIDER.referralCode,
      friendsWhoRode: 3,
      totals,
      onItsWay: [{ currency: 'EUR', amount: 5 }],
    }));
    await launch(<App />);
    await tap(/^Account/, 'tab');
    await tap(/Refer friends/);
  });

  test('shows the reward and a total per currency, and shares the code', async () => {
    for (const text of [
      'ABC234',
      'A first ride in Paris earns you €5.00.',
      '3 friends',
      '€5.00 of it is on its way',
      '€10.00 1,000 F CFA',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await tap('Share code');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('my code ABC234') });
  });

  test("a friend's code that is unknown, or the rider's own, is refused beside the field", async () => {
    await tap("Enter a friend's code");
    for (const [code, refusal, message] of [
      ['ZZZZZZ', 'REFERRAL_CODE_NOT_FOUND', 'Code not found'],
      ['ABC234', 'OWN_REFERRAL_CODE', "You can't use your own code"],
    ] as const) {
      server.on('PATCH /account', () => new Refusal(refusal));
      fireEvent.changeText(screen.getByLabelText("Friend's code"), code);
      await tap('Save');
      expect(screen.getByText(message)).toBeVisible();
    }
  });
});

// The last two are the translation library's own markup.
test.each(['<b>Awa</b> & "co"', '$t(common.cash)', '{{label}} {{name}} $&'])(
  '%s stays text',
  async (typed) => {
    const ride = acceptedAt(server.now());
    server.store({ ...ride, driver: { ...ride.driver!, firstName: typed }, pickupNote: `Note ${typed}` });
    await launch(<App />);
    expect(screen.getByText(typed)).toBeVisible();
    expect(screen.getByText(`Note ${typed}`)).toBeVisible();
    expect(screen.getByLabelText(`Photo of ${typed}`)).toBeVisible();

    const trip = tripTo(typed);
    expect(receiptText(trip, trip.receipt!, i18n.t, FORMATTERS.en)).toContain(`\nDestination: ${typed}\n`);
  },
);
