import AsyncStorage from '@react-native-async-storage/async-storage';
import { User } from '@ride-hailing/domain/api/accounts';
import { City } from '@ride-hailing/domain/api/areas';
import { Driver } from '@ride-hailing/domain/api/drivers';
import { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { Ride, RidePage } from '@ride-hailing/domain/api/rides';
import { ServiceConfig } from '@ride-hailing/domain/api/service';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { screen } from '@testing-library/react-native';
import { App } from '../App';
import { pinToCheck } from '../components/booking/pin-start';
import { AppServices } from '../services/AppServices';
import { QUERY_KEYS, queryClient } from '../services/query-client';
import { writeTokens } from '../services/token-storage';
import { localSocket } from '../testing/local-socket';
// The storage of a rider's and a driver's app at release 1.0.0, less the tokens and all cities but Paris.
import SAVED from '../testing/saved-by-1.0.0.json';
import { freshPhone, kill, launch, tap, type RiderServer } from '../testing/scripted-phone';
import { UNREACHABLE } from '../testing/scripted-server';
import { useRecentPlaces } from './recent-places';
import { useRideStore } from './ride';
import { SAVED_VERSION } from './saved-format';
import { useSession } from './session';
import { clearSessionStores } from './session-stores';
import { useTripLog } from './trip-log';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));

const { unsentEnd, cashPrompt, unpaidSummary, onTrip } = SAVED;
const LOG = unsentEnd['session:trip-log'].state;
let server: RiderServer;

/** Opens the app on this storage, with no signal. */
async function openOn(storage: object, app = <App />) {
  server = await freshPhone();
  await clearSessionStores();
  // Release 1.0.0 did not save whose tokens they are.
  await writeTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  jest.setSystemTime(LOG.endTappedAt + MINUTE_MS);
  server.outage = UNREACHABLE;
  localSocket.refusalOf = () => 'websocket error';
  await AsyncStorage.multiSet(
    Object.entries(storage).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  await launch(app);
}

const cached = (name: keyof typeof QUERY_KEYS) => queryClient.getQueryData(QUERY_KEYS[name]);
const cachedPages = () => (cached('history') as { pages: unknown[] }).pages;

describe('what release 1.0.0 saved', () => {
  test.each(Object.entries(SAVED))("%s is in today's shape", async (_, storage) => {
    await openOn(storage, <AppServices />);
    expect(Ride.parse(useRideStore.getState().ride).id).toBe(storage['session:ride'].state.ride.id);
    expect(User.parse(useSession.getState().user)).toMatchObject(storage['session:account'].state.user);
  });

  test("the saved queries are in today's shape, also once saved again", async () => {
    await openOn(onTrip, <AppServices />);
    await kill();
    await launch(<AppServices />);
    expect(JSON.parse((await AsyncStorage.getItem('session:queries'))!).version).toBe(SAVED_VERSION);
    expect(RidePage.array().parse(cachedPages())[0]?.items).toHaveLength(1);
    expect(City.array().parse(cached('cities'))).toHaveLength(1);
    expect(PaymentMethod.array().parse(cached('paymentMethods'))).toHaveLength(1);
    expect(ServiceConfig.parse(cached('config')).cardsEnabled).toBe(true);

    await kill();
    await openOn(unsentEnd, <AppServices />);
    expect(Driver.parse(cached('driver')).cityId).toBe('paris');
  });

  test('a recent place is kept, and has its pin confirmed, since it may be a whole street', async () => {
    await openOn(unpaidSummary, <AppServices />);
    const [place] = unpaidSummary['session:recent-places'].state.places;
    expect(pinToCheck(useRecentPlaces.getState().places[0]!)).toMatchObject(place!);
  });

  test('an unsent End shows the same amount, and is sent with its time and trace', async () => {
    await openOn(unsentEnd);
    expect(screen.getByText('Provisional amount to collect')).toBeVisible();
    expect(screen.getAllByText('€14.00')).not.toEqual([]);

    await tap('Retry');
    expect(server.callsTo(`POST /rides/${LOG.rideId}/end`).map(({ body }) => body)).toMatchObject([
      { endedAt: new Date(LOG.endTappedAt).toISOString(), fixes: LOG.fixes },
    ]);
  });

  test.each([
    ['the cash prompt', cashPrompt, 'Cash collected'],
    ['an unpaid summary', unpaidSummary, 'Settle €3.00'],
    ['a trip', onTrip, 'Share trip'],
  ])('%s opens where it was', async (_, storage, action) => {
    await openOn(storage);
    expect(screen.getByRole('button', { name: action })).toBeVisible();
  });
});

test('what is damaged is left out, and the rest loads', async () => {
  const queries = structuredClone(onTrip['session:queries']);
  Object.assign(queries.clientState.queries.at(-1)!.state, { data: { pages: [{ items: [{ id: 7 }] }] } });
  await openOn(
    {
      ...onTrip,
      'session:ride': { version: 0, state: { ...onTrip['session:ride'].state, ride: { status: 'FLYING' } } },
      'session:trip-log': { version: 0, state: { ...LOG, fixes: 'none' } },
      'session:recent-places': '{"state":{"pla',
      'session:queries': queries,
    },
    <AppServices />,
  );
  expect(useRideStore.getState()).toMatchObject({
    ride: null,
    versions: onTrip['session:ride'].state.versions,
  });
  expect(useTripLog.getState()).toMatchObject({ fixes: [], endTappedAt: LOG.endTappedAt });
  expect(useSession.getState().user?.firstName).toBe('Awa');
  expect([cached('history'), cached('cities')]).toEqual([undefined, [expect.anything()]]);
});
