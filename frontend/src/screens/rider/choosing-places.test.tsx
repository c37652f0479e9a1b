import { movedBy, type Point } from '@ride-hailing/domain/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { useBookingDraft } from '../../store/booking-draft';
import { useDeviceLocation } from '../../store/device-location';
import { useSession } from '../../store/session';
import {
  completedAt,
  DESTINATION,
  estimateOf,
  foundPlace,
  PARIS,
  PICKUP,
  RIDER,
} from '../../testing/samples';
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

async function moveDeviceTo({ lat, lng }: Point, accuracy = 5) {
  const fix = { lat, lng, accuracy, heading: 0, ts: Date.now() };
  await act(async () => useDeviceLocation.setState({ access: 'granted', fix }));
  await passMs(1);
}

async function type(field: string, text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(field), text);
  for (const pauseMs of [500, 1, 1]) await passMs(pauseMs);
}

async function choose(field: string, label: string) {
  await type(field, label);
  await tap(new RegExp(`^${label}`));
}

async function movePinTo({ lat, lng }: Point, spot: { label: string; inWater?: boolean }) {
  server.on('GET /geocode/reverse', () => ({ lat, lng, ...spot }));
  const map = screen.UNSAFE_getAllByType('MapView' as never).at(-1)!;
  await act(async () => map.props.onPanDrag());
  await act(async () => map.props.onRegionChangeComplete({ latitude: lat, longitude: lng }));
  await passMs(1);
}

const priced = () => server.callsTo('POST /estimates').map(({ body }) => body);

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
  expect(screen.queryByText('Move pickup')).toBeNull();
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
  await movePinTo(LOUVRE, { label: '99 Rue de Rivoli' });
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
  await passMs(1);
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
    await type('Where to?', typed);
    expect(screen.getByText(message)).toBeVisible();
  }
});

test('a house number that the data lacks stays in the label, however far along its street the pin goes', async () => {
  const street = {
    ...foundPlace(DESTINATION),
    label: '350 Route de Seysses',
    kind: 'street',
    approximate: true,
  };
  const door = movedBy(DESTINATION, 2500, 90);
  server.on('GET /places', () => [street]);
  await launch(<App />);
  await tap('Where to?');
  await choose('Where to?', street.label);
  expect(screen.getByText(/^We know the street, but not the door/)).toBeVisible();
  await movePinTo(door, { label: 'Route de Seysses' });
  await tap('Confirm destination');

  expect(priced()).toMatchObject([{ destination: { ...door, label: street.label } }]);
});

test('where streets are not loaded the search says so, and what was typed names the pin', async () => {
  server.on('GET /places', () => []).on('GET /places/coverage', () => ({ streets: 0, houses: 0 }));
  await launch(<App />);
  await tap('Where to?');
  await type('Where to?', '12 rue Tiquetonne');
  expect(screen.getByText(/^We don't have the streets of Paris yet/)).toBeVisible();
  expect(screen.queryByText(/spelling/)).toBeNull();

  await tap(/^Use “12 rue Tiquetonne”/);
  await movePinTo(LOUVRE, { label: 'Near Louvre' });
  await tap('Confirm destination');
  expect(priced()).toMatchObject([{ destination: { ...LOUVRE, label: '12 rue Tiquetonne · Near Louvre' } }]);
});

test('a pin in the water or outside every city cannot be confirmed', async () => {
  await launch(<App />);
  await tap('Where to?');
  await tap('Set on map');
  for (const [point, inWater, message] of [
    [LOUVRE, true, /^This point is in the water/],
    [movedBy(PICKUP, 120_000, 0), false, /^We don't serve this spot/],
  ] as const) {
    await movePinTo(point, { label: 'Paris', inWater });
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm destination' })).toBeDisabled();
  }
});

describe('a pin whose lookup fails', () => {
  beforeEach(async () => {
    await launch(<App />);
    await tap('Where to?');
    await tap('Set on map');
    server.outage = UNREACHABLE;
    await movePinTo(LOUVRE, { label: 'Paris', inWater: true });
    expect(screen.queryByRole('button', { name: 'Confirm destination' })).toBeNull();
  });

  test('is looked up again before it can be confirmed', async () => {
    server.outage = null;
    await tap('Retry');
    expect(screen.getByText(/^This point is in the water/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm destination' })).toBeDisabled();
  });

  test('can be confirmed after a second failure, under a warning', async () => {
    await tap('Retry');
    expect(screen.getByText(/^We couldn't check this spot/)).toBeVisible();
    await tap('Confirm destination');
    expect(priced()).toMatchObject([{ destination: { lat: LOUVRE.lat } }]);
  });
});

test("another city's places are offered as a pickup, and not as the destination of a pickup here", async () => {
  const far = {
    ...foundPlace({ ...movedBy(PICKUP, 500_000, 200), label: 'Quinconces' }),
    cityId: 'bordeaux',
  };
  server.on('GET /places', ({ query }) => (query.lat === undefined ? [far] : []));
  await launch(<App />);
  await tap('Where to?');
  await type('Where to?', 'quinconces');
  expect(screen.getByText('No places found')).toBeVisible();
  expect(screen.queryByText('In other cities')).toBeNull();

  fireEvent(screen.getByPlaceholderText('Pickup address'), 'focus');
  await type('Pickup address', 'quinconces');
  expect(screen.getByText('In other cities')).toBeVisible();
});

test('a vague fix is not priced until its pin is confirmed', async () => {
  await moveDeviceTo(PICKUP, 3000);
  await launch(<App />);
  expect(screen.getByText('Approximate location')).toBeVisible();
  await tap('Where to?');
  await choose('Where to?', DESTINATION.label);
  expect(screen.getByText(/^Your location is imprecise/)).toBeVisible();
  expect(priced()).toEqual([]);

  await movePinTo(LOUVRE, LOUVRE);
  await tap('Confirm pickup');
  expect(priced()).toEqual([{ pickup: LOUVRE, destination: DESTINATION }]);
});

test('Fare options offers to move a pickup that the phone has left, and moves it only when asked', async () => {
  await launch(<App />);
  await tap('Where to?');
  await choose('Where to?', DESTINATION.label);
  server.on('GET /geocode/reverse', () => LOUVRE);
  await moveDeviceTo(LOUVRE, 3000);
  expect(screen.queryByText('Move pickup')).toBeNull();
  await moveDeviceTo(LOUVRE);
  expect(screen.getByText('You are now 1.2 km from the pickup.')).toBeVisible();
  expect(priced()).toHaveLength(1);

  await tap('Move pickup');
  expect(priced()[1]?.pickup).toEqual(LOUVRE);
  expect(screen.queryByText('Move pickup')).toBeNull();
});

test.each([
  ["their number's country", false, 'dakar'],
  ['the city of their last ride', true, 'paris'],
])('with location refused, the search starts from %s', async (_, hasRidden, cityId) => {
  const dakar = {
    ...PARIS,
    id: 'dakar',
    name: 'Dakar',
    countryCode: 'SN',
    centre: { lat: 14.69, lng: -17.44 },
  };
  const user = { ...RIDER, countryCode: 'SN' };
  server.on('GET /cities', () => [PARIS, dakar]).on('GET /account', () => user);
  if (hasRidden) server.store(completedAt(0));
  useSession.setState({ user });
  useDeviceLocation.setState({ access: 'refused', fix: null });
  await launch(<App />);
  await tap('Where to?');
  await type('Pickup address', 'gare');

  expect(server.callsTo('GET /places')[0]?.query).toEqual({ q: 'gare', cityId });
});
