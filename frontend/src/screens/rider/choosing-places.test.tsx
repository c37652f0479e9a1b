import { movedBy, type Point } from '@ride-hailing/domain/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { useBookingDraft } from '../../store/booking-draft';
import { useDeviceLocation } from '../../store/device-location';
import { DESTINATION, estimateOf, foundPlace, PICKUP } from '../../testing/samples';
import { freshPhone, launch, passMs, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const LOUVRE = { ...movedBy(PICKUP, 1200, 290), label: 'Louvre' };

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  await moveDeviceTo(PICKUP);
  server
    .on('GET /geocode/reverse', () => PICKUP)
    .on('GET /places', () => [foundPlace(LOUVRE), foundPlace(DESTINATION)])
    .on('POST /estimates', () => estimateOf(9, 11.5));
});

async function moveDeviceTo({ lat, lng }: Point) {
  const fix = { lat, lng, accuracy: 5, heading: 0, ts: Date.now() };
  await act(async () => useDeviceLocation.setState({ access: 'granted', fix }));
  await passMs(1);
}

async function choose(field: string, label: string) {
  fireEvent.changeText(screen.getByPlaceholderText(field), label);
  await passMs(500);
  await tap(new RegExp(`^${label}`));
}

test('outside every city, Home says so, names the nearest and takes no request', async () => {
  await launch(<App />);
  await moveDeviceTo(movedBy(PICKUP, 120_000, 0));

  expect(screen.getByText("We're not in this area yet")).toBeVisible();
  expect(screen.getByText('The nearest city we serve is Paris, 120 km away.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Where to?' })).toBeDisabled();
});

test('with location refused, a typed pickup leads to a price', async () => {
  useDeviceLocation.setState({ access: 'refused', fix: null });
  await launch(<App />);
  expect(screen.getByText('Location is off. Type your pickup address instead.')).toBeVisible();

  await tap('Where to?');
  await choose('Pickup address', 'Louvre');
  await choose('Where to?', DESTINATION.label);

  expect(screen.getByText('€9.00–€11.50')).toBeVisible();
  expect(server.callsTo('POST /estimates')[0]?.body).toEqual({ pickup: LOUVRE, destination: DESTINATION });
});

test('GPS leaves a chosen pickup alone', async () => {
  await launch(<App />);
  await tap(/^Pickup: Hôtel de Ville/);
  await choose('Pickup address', 'Louvre');
  await moveDeviceTo(movedBy(PICKUP, 800, 90));
  await choose('Where to?', DESTINATION.label);
  await moveDeviceTo(movedBy(PICKUP, 1600, 90));

  expect(screen.getByRole('button', { name: /^From Louvre to Porte de la Chapelle/ })).toBeVisible();
  expect(server.callsTo('POST /estimates').map(({ body }) => body.pickup)).toEqual([LOUVRE]);
});

test('a suggested place has its pin checked, and is a recent place from then on', async () => {
  server.on('GET /places/suggested', () => [{ ...foundPlace(DESTINATION), approximate: true }]);
  await launch(<App />);
  await tap(/^Porte de la Chapelle/);
  await tap('Confirm destination');
  expect(screen.getByText('€9.00–€11.50')).toBeVisible();

  await tap('Back');
  await tap('Where to?');
  expect(screen.getByText('Recent places')).toBeVisible();
  expect(screen.queryByText('Suggestions')).toBeNull();
});

test('a dropped pin takes its address from the server', async () => {
  await launch(<App />);
  await tap('Where to?');
  await tap('Set on map');
  server.on('GET /geocode/reverse', () => ({ ...LOUVRE, label: '99 Rue de Rivoli' }));
  const map = screen.UNSAFE_getAllByType('MapView' as never).at(-1)!;
  await act(async () => map.props.onPanDrag());
  await act(async () => map.props.onRegionChangeComplete({ latitude: LOUVRE.lat, longitude: LOUVRE.lng }));
  await passMs(1);
  expect(screen.getByText('99 Rue de Rivoli')).toBeVisible();

  await tap('Confirm destination');
  expect(server.callsTo('POST /estimates')[0]?.body.destination).toEqual({
    ...LOUVRE,
    label: '99 Rue de Rivoli',
  });
});

test('a double tap moves the pin although no gesture is reported, and the first fit does not', async () => {
  await launch(<App />);
  await tap('Where to?');
  await tap('Set on map');
  const map = screen.UNSAFE_getAllByType('MapView' as never).at(-1)!;
  const restAt = ({ lat, lng }: Point) =>
    act(async () => map.props.onRegionChangeComplete({ latitude: lat, longitude: lng }));
  await restAt(DESTINATION);
  await restAt(movedBy(PICKUP, 2, 0));
  expect(screen.queryByRole('button', { name: /centre/i })).toBeNull();

  await restAt(LOUVRE);
  expect(screen.getByRole('button', { name: /centre/i })).toBeVisible();
  await tap('Confirm destination');
  expect(server.callsTo('POST /estimates')[0]?.body.destination).toMatchObject({ lat: LOUVRE.lat });
});

test('a new search from Home drops the last note and split', async () => {
  await launch(<App />);
  act(() => useBookingDraft.setState({ pickupNote: 'Blue gate', splitCount: 3 }));
  await tap('Where to?');

  expect(useBookingDraft.getState()).toMatchObject({ pickupNote: '', splitCount: 1 });
});

test('search tells no result from no connection', async () => {
  await launch(<App />);
  await tap('Where to?');
  for (const [typed, reply, message] of [
    ['zzz', [], 'No places found'],
    ['yyy', UNREACHABLE, 'No connection'],
  ] as const) {
    server.on('GET /places', () => reply);
    fireEvent.changeText(screen.getByPlaceholderText('Where to?'), typed);
    await passMs(500);
    await passMs(1);
    expect(screen.getByText(message)).toBeVisible();
  }
});
