import { metresBetween, movedBy } from '@ride-hailing/domain/geo';
import { encodePolyline } from '@ride-hailing/domain/path';
import { MINUTE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { act, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { App } from '../../App';
import { MapSprite } from '../../components/map/MapSurface';
import { localSocket } from '../../testing/local-socket';
import { acceptedAt, PICKUP } from '../../testing/samples';
import { freshPhone, launch, passMs, skipMs, tap, type RiderServer } from '../../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

type Element = typeof screen.root;

const greyCar = jest.requireActual('../../components/map/cars/grey.png');

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
});

async function pingFromSouth(distanceM: number) {
  const position = { ...movedBy(PICKUP, distanceM, 180), heading: 0, ts: server.now() };
  await act(async () => localSocket.serverSends('driver:location', position));
}

async function followFrom(distanceM: number, ride = acceptedAt(server.now())) {
  server.store(ride);
  await launch(<App />);
  await act(async () => screen.UNSAFE_getByType(MapView).props.onMapReady());
  await pingFromSouth(distanceM);
}

const sprite = () => screen.UNSAFE_getByType(MapSprite);
const carMarker = () => sprite().findByType(Marker);
const metresToPickup = ({ latitude, longitude }: LatLng) =>
  metresBetween({ lat: latitude, lng: longitude }, PICKUP);

function ancestry(element: Element | null): string[] {
  return element ? [(element.type as { name?: string }).name ?? '', ...ancestry(element.parent)] : [];
}

test('the same marker glides to each ping, and the route shortens behind it', async () => {
  await followFrom(1500);
  const marker = carMarker().instance;
  await passMs(PING_INTERVAL_MS);
  await pingFromSouth(1400);

  for (const distanceM of [1450, 1400]) {
    await passMs(PING_INTERVAL_MS / 2);
    expect(metresToPickup(carMarker().props.coordinate)).toBeCloseTo(distanceM, -1);
    const [routeStart] = screen.UNSAFE_getAllByType(Polyline)[0]!.props.coordinates;
    expect(Math.abs(metresToPickup(routeStart) - distanceM)).toBeLessThan(20);
  }
  expect(carMarker().instance).toBe(marker);
});

test('a ping renders only the car and the ETA', async () => {
  await followFrom(1500);
  await passMs(PING_INTERVAL_MS);
  // Whatever renders hands its children new props.
  const everything = () => screen.UNSAFE_root.findAll(() => true);
  const propsBefore = new Map(everything().map((element) => [element, element.props]));

  await pingFromSouth(1100);
  await passMs(200);

  const touched = everything().filter((element) => propsBefore.get(element) !== element.props);
  const owners = touched
    .map(ancestry)
    .map((names) => names.find((name) => /^(Eta|MovingCar)$/.test(name)) ?? names.join(' < '));
  expect(new Set(owners)).toEqual(new Set(['Eta', 'MovingCar']));
});

test('pings lower the ETA with no call to the server, and noise does not raise it', async () => {
  await followFrom(2000);
  const callsBefore = server.calls.length;
  for (const [distanceM, eta] of [
    [1500, '6 min'],
    [1110, '4 min'],
    [1150, '4 min'],
    [500, '2 min'],
  ] as const) {
    await skipMs(PING_INTERVAL_MS);
    await pingFromSouth(distanceM);
    expect(screen.getByText(eta)).toBeVisible();
  }
  expect(server.calls).toHaveLength(callsBefore);
});

test('the camera follows the car until the rider moves the map, and again once recentred', async () => {
  await followFrom(1500);
  const map = screen.UNSAFE_getByType(MapView);
  const followsPing = async (distanceM: number) => {
    await passMs(PING_INTERVAL_MS);
    map.instance.fitToCoordinates.mockClear();
    await pingFromSouth(distanceM);
    return map.instance.fitToCoordinates.mock.calls.length > 0;
  };

  expect(await followsPing(1450)).toBe(true);
  await act(async () => map.props.onPanDrag());
  expect(await followsPing(1400)).toBe(false);
  await tap('Recentre the map');
  expect(await followsPing(1350)).toBe(true);
});

test('the camera keeps a detour in view until the car has driven it', async () => {
  const ride = acceptedAt(server.now());
  const south = (distanceM: number) => movedBy(PICKUP, distanceM, 180);
  const bend = movedBy(south(1500), 3000, 90);
  const polyline = encodePolyline([south(2000), bend, south(1000), PICKUP]);
  await followFrom(2000, { ...ride, approach: { ...ride.approach!, polyline } });
  const { fitToCoordinates } = screen.UNSAFE_getByType(MapView).instance;
  const eastEdge = () => fitToCoordinates.mock.lastCall[0][1].longitude;
  expect(eastEdge()).toBeCloseTo(bend.lng, 4);

  await passMs(PING_INTERVAL_MS);
  await pingFromSouth(900);
  expect(eastEdge()).toBeCloseTo(PICKUP.lng, 2);
});

test.each([-10, 10])(
  'with the phone %i minutes off, staleness and the free time follow the server',
  async (minutes) => {
    server.aheadMs = minutes * MINUTE_MS;
    await followFrom(1500, acceptedAt(server.now() - 400));

    await skipMs(29_000);
    expect(screen.getByText('Free to cancel for 1:30')).toBeVisible();
    expect(screen.queryByText('Updating location…')).toBeNull();
    await skipMs(2000);
    expect(screen.getByText('Updating location…')).toBeVisible();
    expect(sprite().props.image).toBe(greyCar);

    await pingFromSouth(1400);
    await passMs(1000);
    expect(screen.queryByText('Updating location…')).toBeNull();
    expect(sprite().props.image).not.toBe(greyCar);
  },
);
