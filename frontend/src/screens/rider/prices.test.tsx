import { fareFor } from '@ride-hailing/domain/fare';
import { breakdownOf } from '@ride-hailing/domain/receipt';
import { Refusal } from '@ride-hailing/domain/refusal';
import { tariffFrom } from '@ride-hailing/domain/tariff';
import { fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { billProvisionally } from '../../services/driver/provisional-receipt';
import { rememberPlace } from '../../store/recent-places';
import { DESTINATION, estimateOf, foundPlace, startedAt } from '../../testing/samples';
import { freshPhone, launch, passMs, tap, type RiderServer } from '../../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../../testing/local-socket'));

const PLAIN = { baseFare: 2, perKm: 1, perMin: 0.3, minimumFare: 7 };
const EXTRAS = { ...PLAIN, includedKm: 1.5, includedMin: 2, bookingFee: 1, factor: 1.2, vatRate: 0.1 };

let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  server.on('GET /standing', () => ({ credit: 0, carriedDebt: 0, cashOnly: false, unpaidRideId: null }));
  rememberPlace(DESTINATION);
});

async function openFares(low: number, high: number, rates: Parameters<typeof tariffFrom>[0]) {
  const estimate = estimateOf(low, high);
  const lines = breakdownOf(fareFor(tariffFrom(rates, 'EUR'), estimate, null), 'EUR');
  server.on('POST /estimates', () => ({ ...estimate, options: [{ ...estimate.options[0], rates, lines }] }));
  await launch(<App />);
  await tap(/^Porte de la Chapelle/);
}

test("a tariff's extras each have a line before Request, and in a driver's offline amount", async () => {
  await openFares(9.5, 12, EXTRAS);
  expect(screen.getByText('Rate for this hour (+20%)')).toBeVisible();
  await tap(/^Never more than/);
  for (const text of [
    /^First 1.5.km included/,
    /^First 2.min included/,
    /with a minimum fare of €9\.40/,
    'Booking fee',
    '€10.48',
    'Of which VAT (10%)',
  ])
    expect(screen.getByText(text)).toBeVisible();

  const ride = { ...startedAt(server.now()), rates: EXTRAS };
  const { receipt } = billProvisionally(ride, [], Date.parse(ride.startedAt!) + 600_000);
  expect(receipt).toMatchObject({ fare: 10.48, vat: 0.95 });
});

test('a flat fare is one figure, with its name', async () => {
  await openFares(5, 5, { ...EXTRAS, flatFare: { name: 'Airport', fare: 5 } });
  expect(screen.getByRole('radio', { name: /^VTC, €5.00, Flat fare: Airport, No driver/ })).toBeVisible();
  await tap(/^Never more than/);
  expect(screen.getByText('Final fare')).toBeVisible();
});

test('a busy server is asked again, and the rider is not told that they are offline', async () => {
  server.on('POST /estimates', () => new Refusal('BUSY', { retryInS: 2 }));
  await launch(<App />);
  await tap(/^Porte de la Chapelle/);
  expect(screen.queryByText(/Offline|Many people/)).toBeNull();
  server.on('POST /estimates', () => estimateOf(9, 11.5));
  await passMs(4000);
  expect(screen.getByText(/^Never more than €11\.50/)).toBeVisible();
});

async function previewChange(ride: ReturnType<typeof startedAt>, isUnchanged: boolean) {
  server.on('GET /places', () => [foundPlace(DESTINATION)]);
  server.on('POST /rides/ride/destination/preview', () => ({ ...ride, quoteId: null, isUnchanged }));
  await launch(<App />);
  await server.publish(ride);
  await tap('Change destination');
  fireEvent.changeText(screen.getByPlaceholderText('Where to?'), 'Chapelle');
  await passMs(1000);
  await tap(/Porte de la Chapelle/);
}

test('a change after Start says that it ends a flat fare', async () => {
  const rates = { ...PLAIN, flatFare: { name: 'Airport', fare: 56 } };
  await previewChange({ ...startedAt(server.now()), rates, estimateLow: 56, estimateHigh: 56 }, false);
  expect(screen.getByText(/^The fixed price of €56\.00 will no longer apply/)).toBeVisible();
});

test('the present destination cannot be confirmed as a change', async () => {
  await previewChange(startedAt(server.now()), true);
  expect(screen.getByText('This is already your destination. Your price stays as it is.')).toBeVisible();
  expect(screen.queryByText(/Confirm new destination|no longer apply/)).toBeNull();
});
