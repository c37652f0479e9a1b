import type { Earnings, EarningsTotal } from '@ride-hailing/domain/api/drivers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { driverPhone, OFFER } from '../../testing/driver-phone';
import { localSocket } from '../../testing/local-socket';
import { launch, passMs, tap } from '../../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const euros = (gross: number): EarningsTotal => ({
  currency: 'EUR',
  gross,
  commission: gross / 10,
  net: gross - gross / 10,
});
const FRANCS: EarningsTotal = { currency: 'XOF', gross: 2418, commission: 363, net: 2055 };
const MONDAY = '2027-01-04';

const EARNINGS: Earnings = {
  today: [euros(20)],
  week: [euros(70), FRANCS],
  days: [
    { date: MONDAY, isToday: false, totals: [euros(50), FRANCS] },
    { date: '2027-01-05', isToday: true, totals: [euros(20)] },
  ],
  rides: [
    {
      ...euros(50),
      id: 'a',
      date: MONDAY,
      time: '23:45',
      endedAt: `${MONDAY}T10:00:00Z`,
      destinationLabel: 'Orly',
      paymentType: 'CASH',
    },
  ],
  hasEarlier: true,
  balances: [{ currency: 'EUR', amount: -7, held: 3, payable: 0 }],
};

function expectTexts(...texts: (string | RegExp)[]) {
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeVisible());
}

test('earnings are shown by day and by week, one currency at a time', async () => {
  (await driverPhone()).on('GET /driver/earnings', () => EARNINGS);
  await launch(<App />);
  await tap('Earnings', 'tab');
  await passMs(1);
  expectTexts(
    'Today',
    '€20.00',
    '€2.00',
    '€18.00',
    '−€7.00',
    '€3.00 is held until riders pay.',
    'No rides yet',
  );

  await tap('Week', 'radio');
  expectTexts('€70.00', '€7.00', '€63.00', 'Orly');

  fireEvent.press(screen.getByLabelText('Mon, €45.00'));
  expectTexts('4 Jan 2027', '€50.00', 'Orly', /Mon 23:45/);

  await tap('XOF', 'radio');
  expectTexts('2,418 F CFA', '363 F CFA', '2,055 F CFA');
  expect(screen.queryByText(/€/)).toBeNull();
});

test('while online, earlier weeks can be read until an offer comes in front', async () => {
  const days = [{ date: '2026-12-28', isToday: false, totals: [euros(300)] }];
  const earlier = { ...EARNINGS, week: [euros(300)], days, rides: [], hasEarlier: false };
  (await driverPhone()).on('GET /driver/earnings', ({ query }) => (query.weeksAgo ? earlier : EARNINGS));
  await launch(<App />);
  await tap('Go online', 'switch');
  await tap('Earnings', 'tab');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();

  await tap('Previous week');
  expectTexts('Week of 28 Dec 2026', '€270.00');
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();

  await act(async () => localSocket.serverSends('ride:request', OFFER));
  await passMs(10);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});
