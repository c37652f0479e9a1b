import type { BalanceRide, Movement } from '@ride-hailing/domain/api/balance';
import { screen } from '@testing-library/react-native';
import { App } from '../App';
import { DRIVER, driverPhone } from '../testing/driver-phone';
import { RIDER } from '../testing/samples';
import { freshPhone, launch, tap } from '../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));

/** Past midnight in Paris. */
const AT = '2027-01-06T23:30:00.000Z';
const ORLY: BalanceRide = {
  id: 'ride',
  endedAt: AT,
  destinationLabel: 'Orly',
  currency: 'EUR',
  state: 'PAID',
  disputeStatus: 'NONE',
  decision: null,
  held: 0,
};
const moved = (
  id: number,
  kind: Movement['kind'],
  amount: number,
  rest: Partial<Movement> = {},
): Movement => ({ id, at: AT, currency: 'EUR', kind, amount, lines: [], ride: null, ...rest });

function expectTexts(...texts: (string | RegExp)[]) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
}

test("a driver's balance tells change from commission, and held money from what can be paid out", async () => {
  const lines: Movement['lines'] = [
    { kind: 'FARE', amount: 10 },
    { kind: 'COMMISSION', amount: -1.5 },
    { kind: 'CASH', amount: -10 },
    { kind: 'CHANGE_KEPT', amount: -5 },
  ];
  const ride: BalanceRide = {
    ...ORLY,
    disputeStatus: 'DECIDED',
    decision: { action: 'UPHOLD', amount: 0, at: AT },
  };
  const balances = [{ currency: 'EUR', amount: 12, held: 9, payable: 3 }];
  (await driverPhone())
    .on('GET /account', () => ({ ...DRIVER, balances: [{ currency: 'EUR', amount: 4 }] }))
    .on('GET /driver/earnings', () => ({ today: [], week: [], days: [], rides: [], balances }))
    .on('GET /balance', ({ query }) =>
      query.role === 'DRIVER'
        ? {
            items: [moved(1, 'RIDE', -6.5, { lines, ride })],
            nextCursor: null,
            heldRides: [{ ...ORLY, state: 'AWAITING_BANK', held: 9 }],
          }
        : undefined,
    );
  await launch(<App />);
  await tap('Account', 'tab');
  await tap(/Delete account/);
  expectTexts('You will lose €4.00 of credit.', /^Your driver balance is €12.00/);
  await tap('Keep my account');

  await tap(/Balance history/);
  expectTexts(
    '€3.00 can be paid out to you.',
    "Waiting for the rider's bank",
    '7 Jan 2027 · Orly',
    '7 Jan 2027, 00:30',
    '−€1.50',
    "The rider's change, which you kept",
    '−€5.00',
    /stands as it was/,
  );
});

test("a rider's list goes back page by page", async () => {
  (await freshPhone())
    .on('GET /account', () => ({ ...RIDER, balances: [{ currency: 'EUR', amount: 8 }] }))
    .on('GET /balance', ({ query }) =>
      query.cursor
        ? { items: [moved(1, 'WAIVER', 3, { ride: ORLY })], nextCursor: null, heldRides: [] }
        : { items: [moved(2, 'REFERRAL_REWARD', 5)], nextCursor: '2', heldRides: [] },
    );
  await launch(<App />);
  await tap('Account', 'tab');
  await tap(/Balance history/);
  await tap('Show earlier');
  expectTexts('€8.00', 'Referral reward', '+€5.00', 'Waived by our team', '+€3.00');
  expect(screen.queryByText('Show earlier')).toBeNull();
});
