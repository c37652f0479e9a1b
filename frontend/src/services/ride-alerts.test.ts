import { movedBy } from '@ride-hailing/domain/geo';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { chooseLanguage } from '../i18n/language';
import { takePosition } from '../store/live-position';
import { localSocket } from '../testing/local-socket';
import { phone } from '../testing/phone/system';
import { acceptedAt, PICKUP } from '../testing/samples';
import { freshPhone, passMs, type RiderServer } from '../testing/scripted-phone';
import { UNREACHABLE } from '../testing/scripted-server';
import { applyRide } from './apply-ride';
import { runRideAlerts } from './ride-alerts';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));

const EXPECTED = 'Your driver should be arriving about now';
let server: RiderServer;
let stop: () => void;

beforeEach(async () => {
  server = await freshPhone();
  phone.appState = 'background';
  stop = runRideAlerts({ register: async () => 'vendor-token', onMessage: () => () => undefined });
});

afterEach(() => stop());

// The sample's approach is 2 km, in 8 minutes.
async function carAt(metresAway: number) {
  takePosition({ ...movedBy(PICKUP, metresAway, 180), heading: 0, ts: server.now() });
  await passMs(1);
}

test('the expected arrival moves with the car, and the system shows it once, with the plate', async () => {
  applyRide(acceptedAt(server.now()));
  await passMs(5 * MINUTE_MS);
  await carAt(1000);
  await passMs(4 * MINUTE_MS - 2000);
  expect(phone.notifications()).toEqual([]);

  await passMs(3000);
  expect(phone.notifications()).toMatchObject([
    { content: { title: EXPECTED, body: expect.stringMatching(/AB-123-CD.*estimate/) } },
  ]);
  await carAt(50);
  expect(phone.scheduled.size).toBe(0);
});

test.each(['ARRIVED', 'CANCELLED'] as const)('it is withdrawn once the ride is %s', async (status) => {
  const ride = applyRide(acceptedAt(server.now()));
  await passMs(1);
  expect(phone.scheduled.size).toBe(1);
  applyRide({ ...ride, version: 3, status });
  await passMs(10 * MINUTE_MS);
  expect(phone.notifications()).toEqual([]);
});

test("the gateway's token reaches the server with the first ride, after a failure, and in each new language", async () => {
  const sent = () =>
    server.callsTo('PUT /account/device').map(({ body }) => `${body.pushToken} ${body.language}`);
  server.on('PUT /account/device', () => UNREACHABLE);
  await passMs(1);
  expect(sent()).toEqual([]);
  applyRide(acceptedAt(server.now()));
  await passMs(1);

  server.on('PUT /account/device', () => ({ ok: true }));
  for (const happen of [
    () => localSocket.connect(),
    () => localSocket.connect(),
    () => chooseLanguage('fr'),
  ]) {
    await happen();
    await passMs(1);
  }
  expect(sent()).toEqual(['vendor-token en', 'vendor-token en', 'vendor-token fr']);
});
