import type { Ride } from '@ride-hailing/domain/api/rides';
import { formatMoney } from '@ride-hailing/domain/money-format';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { driverAt, startBackend, type ApiDriver, type RealBackend } from './testing/real-backend';
import { PICKUP } from './testing/samples';

configure({ asyncUtilTimeout: 20_000 });

let backend: RealBackend;
let driver: ApiDriver | undefined;

beforeAll(async () => {
  backend = await startBackend();
  process.env.EXPO_PUBLIC_API_URL = backend.url;
  await Promise.all([backend.ready, import('./App')]);
}, 120_000);

afterAll(async () => {
  driver?.leave();
  (await import('./services/query-client')).queryClient.clear();
  await backend.stop();
});

async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function see(text: string | RegExp) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeVisible());
}

test('a new rider signs up, books, rides, pays cash and finds the trip in their history', async () => {
  const { App } = await import('./App');
  render(<App />);

  await type('Phone number', '06 45 21 87 30');
  await tap('Continue');
  await tap('Use code');
  await type('First name', 'Awa');
  await tap('Continue');

  await tap('Where to?');
  fireEvent.changeText(await screen.findByPlaceholderText('Where to?'), 'gare du nord');
  await tap(/^Gare du Nord/);
  await tap('Confirm destination');
  await see(/Never more than €/);
  await tap('2 people', 'radio');
  await tap('Request');
  await see('Finding your driver');

  driver = await driverAt(backend.url, PICKUP);
  const rideId = await driver.accept();
  const drive = async (step: string, body = {}) =>
    (await driver!.http.post<Ride>(`/rides/${rideId}/${step}`, body)).data;
  await see('Your driver is on the way');
  await see('Verified driver');
  await drive('arrive');
  await see('Your driver is here');
  await drive('start');
  await see('On trip');

  const { cashDue, sharePerPerson } = await drive('end');
  const due = formatMoney(cashDue!, 'EUR', 'en');
  await see('Amount to hand over');
  await see(due);
  await see(`${formatMoney(sharePerPerson!, 'EUR', 'en')} each`);
  await drive('cash', { received: cashDue });
  await see(`Your driver recorded ${due}.`);
  await see('Cash · Paid');

  await tap('5 stars', 'radio');
  await tap('Done');
  await tap(/^Trips/, 'tab');
  await see('Completed');
  await see(due);
}, 120_000);
