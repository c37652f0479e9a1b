import { movedBy } from '@ride-hailing/domain/geo';
import { Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Share } from 'react-native';
import { App } from '../../App';
import { localSocket } from '../../testing/local-socket';
import {
  acceptedAt,
  BY_CARD,
  completedAt,
  estimateOf,
  foundPlace,
  PICKUP,
  requestedAt,
  startedAt,
} from '../../testing/samples';
import {
  freshPhone,
  kill,
  launch,
  passMs,
  setNetwork,
  skipMs,
  tap,
  type RiderServer,
} from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
});

async function openOn(ride: ReturnType<typeof requestedAt>) {
  server.store(ride);
  await launch(<App />);
  return ride;
}

test('a search that finds nobody says so, and is tried again only at a price that was seen', async () => {
  const ride = await openOn(requestedAt(server.now()));
  await skipMs(42_000);
  expect(screen.getByText('0:42')).toBeVisible();

  await server.publish({ ...ride, version: 2, status: 'NO_DRIVER' });
  expect(screen.getByText('No driver available, try again')).toBeVisible();

  server.on('POST /estimates', () => estimateOf(10, 13));
  server.on('POST /rides', () => ({ ...requestedAt(server.now()), id: 'second' }));
  await tap('Try again');
  expect(screen.getByText('The price has changed. It is now €10.00–€13.00.')).toBeVisible();
  expect(server.callsTo('POST /rides')).toEqual([]);

  await tap('Try again');
  expect(server.callsTo('POST /rides')[0]?.body.quoteId).toBe('quote-13');
  expect(screen.getByText('Finding your driver')).toBeVisible();
});

test('a search cannot outlast its deadline on a socket that died unnoticed', async () => {
  const ride = await openOn(requestedAt(server.now()));
  server.store({ ...ride, version: 2, status: 'NO_DRIVER' });
  await skipMs(93_000);
  await passMs(1);
  expect(screen.getByText('No driver available, try again')).toBeVisible();
});

test('en route shows who is coming and calls them', async () => {
  await openOn(acceptedAt(server.now()));
  for (const text of ['Karim', 'Verified driver', 'Toyota Corolla', 'Grey', 'AB-123-CD', '8 min']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByLabelText('Photo of Karim')).toBeVisible();
  await tap('Call driver');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+33698765432');
});

test.each([true, false])('an arrival is shown and felt once; notified: %s', async (granted) => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({ granted } as never);
  const ride = await openOn(acceptedAt(server.now()));
  const arrived = { ...ride, version: 3, status: 'ARRIVED', arrivedAt: ride.acceptedAt } as const;
  await server.publish(arrived);
  await server.publish(arrived);

  expect(screen.getByText('Your driver is here')).toBeVisible();
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['warning']]);
  const titles = jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([sent]) => sent.content.title)
    .filter((title) => !title?.includes('should be'));
  expect(titles).toEqual(granted ? ['Your driver is here'] : []);
});

test('a free cancellation leads home', async () => {
  const ride = await openOn(acceptedAt(server.now() - MINUTE_MS));
  server.on('POST /rides/ride/cancel', () => ({
    ...ride,
    version: 3,
    status: 'CANCELLED',
    cancelledBy: 'RIDER',
  }));
  await tap('Cancel ride');
  await tap('Yes, cancel');
  expect(screen.getByText('Ride cancelled. No fee was charged.')).toBeVisible();
  expect(screen.getByText('Where to?')).toBeVisible();
});

test('the open question follows the terms, and takes no tap as they change', async () => {
  await openOn({ ...acceptedAt(server.now() - 118_000), ...BY_CARD });
  await tap('Cancel ride');
  expect(screen.getByText('Cancelling now is free.')).toBeVisible();

  await skipMs(3000);
  expect(screen.queryByText('Cancelling now is free.')).toBeNull();
  await tap('Cancel and pay €7.00');
  expect(server.callsTo('POST /rides/ride/cancel')).toEqual([]);

  await skipMs(2 * MINUTE_MS);
  await passMs(2000);
  expect(screen.getAllByText('Your driver is delayed, so cancelling is free.')).not.toEqual([]);
  await tap('Yes, cancel');
  expect(server.callsTo('POST /rides/ride/cancel')[0]?.body.acceptFee).toBe(false);
});

test('a fee that only the server knows of is never agreed to unseen', async () => {
  const ride = await openOn({ ...acceptedAt(server.now() - 110_000), ...BY_CARD });
  const { receipt } = completedAt(0, {
    base: 0,
    distance: 0,
    time: 0,
    fare: 0,
    cancellationFee: 7,
    total: 7,
  });
  const charged = {
    ...ride,
    version: 3,
    status: 'CANCELLED',
    cancelledBy: 'RIDER',
    cancellationFee: 7,
    receipt,
  };
  server.on('POST /rides/ride/cancel', ({ body }) =>
    body.acceptFee
      ? { ...charged, paymentStatus: 'PAID' }
      : new Refusal('CANCELLATION_FEE_APPLIES', { fee: 7 }),
  );

  await tap('Cancel ride');
  await tap('Yes, cancel');
  await passMs(2000);
  await tap('Cancel and pay €7.00');

  expect(server.callsTo('POST /rides/ride/cancel').map(({ body }) => body.acceptFee)).toEqual([false, true]);
  expect(screen.getByText('€7.00')).toBeVisible();
});

test('after a breakdown one tap books the same trip', async () => {
  const ride = await openOn({ ...acceptedAt(server.now()), splitCount: 3, pickupNote: 'Blue gate' });
  await server.publish({
    ...ride,
    version: 3,
    status: 'CANCELLED',
    cancelledBy: 'SYSTEM',
    cancelCause: 'BREAKDOWN',
  });
  expect(screen.getByText("Your driver's car broke down. No fee was charged.")).toBeVisible();

  server.on('POST /estimates', () => estimateOf(9, 11.5));
  server.on('POST /rides', () => ({ ...requestedAt(server.now()), id: 'second' }));
  await tap('Book again');

  expect(server.callsTo('POST /rides')[0]?.body).toMatchObject({ splitCount: 3, pickupNote: 'Blue gate' });
  expect(screen.getByText('Finding your driver')).toBeVisible();
});

test('a trip is shared through the system sheet, and sharing can be stopped', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.on('POST /share-links', () => ({ id: 'link', url: 'https://rides.test/t/abc' }));
  server.on('DELETE /share-links/link', () => ({ ok: true }));
  await openOn(startedAt(server.now()));

  await tap('Share trip');
  expect(share).toHaveBeenCalledWith({ message: 'Follow my trip live: https://rides.test/t/abc' });
  await tap('Stop sharing');
  expect(server.callsTo('DELETE /share-links/link')).toHaveLength(1);
  expect(screen.queryByText('Stop sharing')).toBeNull();
});

test('five silent minutes leave the trip on screen, and an overrun lets the rider end it', async () => {
  await openOn(startedAt(server.now()));
  await skipMs(5 * MINUTE_MS);
  expect(screen.getByText('Updating location…')).toBeVisible();
  expect(screen.queryByText('End trip')).toBeNull();

  await skipMs(30 * MINUTE_MS);
  server.on('POST /rides/ride/end', () => completedAt(server.now()));
  await tap('End trip');
  await tap('Yes, end it');
  expect(screen.getByText('Amount to hand over')).toBeVisible();
});

test('a destination previewed before Start is previewed again after it, with the warning', async () => {
  const place = { ...movedBy(PICKUP, 7000, 90), label: 'Vincennes' };
  const preview = { distanceM: 7000, durationS: 900, estimateLow: 12, estimateHigh: 15.5 };
  server.on('GET /places', () => [foundPlace(place)]);
  server.on('POST /rides/ride/destination/preview', () => ({ ...preview, quoteId: 'quote' }));
  await openOn(acceptedAt(server.now()));

  await tap('Change destination');
  fireEvent.changeText(screen.getByPlaceholderText('Where to?'), 'Vinc');
  await passMs(1000);
  await tap(/Vincennes/);
  expect(screen.getByText('Your new limit is €15.50, in place of €11.50.')).toBeVisible();

  server.on('POST /rides/ride/destination/preview', () => ({
    ...preview,
    estimateHigh: 17,
    quoteId: 'next',
  }));
  await passMs(MINUTE_MS);
  expect(screen.getByText('Your new limit is €17.00, in place of €11.50.')).toBeVisible();

  server.on('POST /rides/ride/destination/preview', () => ({ ...preview, quoteId: null }));
  const started = startedAt(server.now());
  await server.publish(started);
  expect(screen.getByText(/The limit of €11.50 will no longer apply/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm new destination' })).toBeDisabled();
  await passMs(2000);

  server.on('POST /rides/ride/destination', () => ({
    ...started,
    version: 5,
    destination: place,
    destinationChanged: true,
  }));
  await tap('Confirm new destination');
  expect(server.callsTo('POST /rides/ride/destination')[0]?.body).toEqual({ destination: place });
  expect(screen.getByText('Destination changed: you pay for the actual distance and time')).toBeVisible();
});

test('offline, the bar shows over the last known state and cancelling is disabled', async () => {
  await openOn(acceptedAt(server.now()));
  await setNetwork(false);
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Karim')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeDisabled();
});

test.each([
  ['Finding your driver', requestedAt],
  ['Your driver is on the way', acceptedAt],
  ['On trip', startedAt],
  ['Amount to hand over', completedAt],
])('an app killed at "%s" reopens there, even with no server', async (text, rideAt) => {
  await openOn(requestedAt(server.now()));
  await server.publish(rideAt(server.now()));
  await kill();

  server.outage = UNREACHABLE;
  localSocket.refusalOf = () => 'websocket error';
  await launch(<App />);
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});
