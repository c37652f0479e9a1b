import { fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { DESTINATION, estimateOf, foundPlace } from '../../testing/samples';
import { freshPhone, kill, launch, passMs, tap, type RiderServer } from '../../testing/scripted-phone';
import { UNREACHABLE } from '../../testing/scripted-server';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const HOME = { ...DESTINATION, kind: 'HOME' };

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
});

test('Home is saved although the first try fails, and then prices a ride in one tap', async () => {
  server
    .on('GET /account/places', () => [])
    .on('GET /places', () => [foundPlace(DESTINATION)])
    .on('PUT /account/places/HOME', () => UNREACHABLE)
    .on('POST /estimates', () => estimateOf(9, 11.5));
  await launch(<App />);
  await tap('Add home');
  fireEvent.changeText(screen.getByPlaceholderText('Address or place'), 'Porte');
  await passMs(500);
  await tap(/^Porte de la Chapelle/);
  await tap('Save');
  expect(screen.getByText(/^No connection/)).toBeVisible();

  server.on('PUT /account/places/HOME', ({ body }) => [{ ...body, kind: 'HOME' }]);
  await tap('Save');
  await tap('Home, Porte de la Chapelle');
  expect(server.callsTo('POST /estimates')[0]?.body.destination).toEqual(DESTINATION);
});

test('Home is known after a restart with no server, and is removed from Account', async () => {
  server.on('GET /account/places', () => [HOME]).on('DELETE /account/places/HOME', () => []);
  await launch(<App />);
  await kill();
  server.on('GET /account/places', () => UNREACHABLE);
  await launch(<App />);

  await tap('Account', 'tab');
  await tap(/^Home/);
  await tap(/^Remove this address/);
  await tap('Delete');
  expect(screen.getAllByText('Add an address')).toHaveLength(2);
});
