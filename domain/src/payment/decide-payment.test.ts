import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { obstacleTo } from './allowed';
import { decidePayment, type Command, type RideCommand } from './decide-payment';
import { freeBalance, type Payer } from './payer';
import { leftToPay, NOTHING_BILLED, type Method, type PayableRide } from './payment';
import { isDebt, isSettled, OWING_STATES, PAYMENT_STATES, type PaymentAction } from './states';
import { changeFor } from './transfers';

const CASH: Method = { type: 'CASH' };
const CARD: Method = { type: 'CARD', card: { id: 'card', brand: 'Visa', last4: '4242' } };
const NOBODY: Payer = { balanceMinor: 0, rides: [] };

/** In a city with a minimum fare of 700 and a cash step of 50. */
function ended(id: string, fareMinor: number, method = CASH): PayableRide {
  return {
    id,
    status: 'COMPLETED',
    driverId: 'driver',
    endedAt: 0,
    tariff: { currency: 'XOF', minimumMinor: 700 },
    cashStepMinor: 50,
    fare: { fareMinor },
    feeMinor: 0,
    driverNetMinor: Math.round(fareMinor * 0.85),
    payment: { ...NOTHING_BILLED, payerId: 'rider', method },
  };
}

function apply(payer: Payer, command: Command): Payer {
  const { changes, transfers } = decidePayment(payer, command, 0);
  const moved = [...transfers, ...changes.flatMap((change) => change.transfers)];
  return {
    balanceMinor: payer.balanceMinor + changeFor('RIDER', moved),
    rides: payer.rides.map((ride) => ({
      ...ride,
      payment: changes.find(({ rideId }) => rideId === ride.id)?.payment ?? ride.payment,
    })),
  };
}

function bill(payer: Payer, fareMinor: number, method = CASH): Payer {
  const rideId = String(payer.rides.length);
  const rides = [...payer.rides, ended(rideId, fareMinor, method)];
  return apply({ ...payer, rides }, { type: 'BILL', earnsReward: true, rideId });
}

const stated = (receivedMinor: number): RideCommand => ({
  type: 'STATE_CASH',
  statement: { key: 'new', receivedMinor },
  collector: { balanceMinor: 0, statements: [] },
});

function checkPayer(payer: Payer) {
  const payments = payer.rides.map(({ payment }) => payment);
  for (const { payment, driverNetMinor } of payer.rides) {
    const { state, outstandingMinor, heldMinor, laterRideId } = payment;
    expect(outstandingMinor).toBe(Math.max(0, leftToPay(payment)));
    expect(outstandingMinor > 0).toBe(OWING_STATES.includes(state));
    expect(heldMinor).toBeLessThanOrEqual(isSettled(state) ? 0 : driverNetMinor!);
    if (isSettled(state)) expect(payment.rewardPending).toBe(false);
    if (state === 'ON_LATER_BILL') expect(isSettled(payments[Number(laterRideId)]!.state)).toBe(false);
    if (isDebt(state) && payment.disputeStatus !== 'OPEN') expect(freeBalance(payer)).toBeLessThanOrEqual(0);
  }
  const sum = (field: 'heldMinor' | 'outstandingMinor') =>
    payments.reduce((total, each) => total + each[field], 0);
  expect(sum('heldMinor')).toBeLessThanOrEqual(sum('outstandingMinor'));
}

const amount = fc.integer({ min: 0, max: 1400 });
/** Each with the action that offers it, if a person gives it. */
const onRide = fc.oneof(
  amount.map((received): [RideCommand, PaymentAction?] => [stated(received), 'STATE_CASH']),
  amount.map((receivedMinor): [RideCommand, PaymentAction?] => [
    { type: 'CORRECT', receivedMinor },
    'CORRECT',
  ]),
  fc.constant<[RideCommand, PaymentAction?]>([{ type: 'PAY', method: CASH }, 'SWITCH_TO_CASH']),
  fc.constantFrom<[RideCommand, PaymentAction?]>(
    [{ type: 'PAY', method: CARD }, 'PAY_BY_CARD'],
    [{ type: 'DISPUTE' }, 'DISPUTE'],
    [{ type: 'WAIVE' }, 'WAIVE'],
    [{ type: 'UPHOLD' }, 'UPHOLD'],
    [{ type: 'DEADLINE' }],
  ),
  fc
    .constantFrom('SUCCEEDED' as const, 'DECLINED' as const, 'RETRY' as const)
    .map((outcome): [RideCommand, PaymentAction?] => [{ type: 'CHARGE_ANSWERED', outcome, amountMinor: 0 }]),
);
const anyStep = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({ fare: fc.integer({ min: 700, max: 2500 }), method: fc.constantFrom(CASH, CARD) }),
  },
  { weight: 1, arbitrary: fc.record({ settled: fc.integer({ min: -500, max: 900 }) }) },
  { weight: 12, arbitrary: fc.record({ back: fc.constantFrom(1, 1, 1, 2, 3), given: onRide }) },
);

test('any commands in any order keep every rule, and an action is carried out if it is offered', () => {
  const reached = new Set(['NOT_BILLED']);
  const property = fc.property(fc.array(anyStep, { minLength: 30, maxLength: 60 }), (steps) => {
    let payer = NOBODY;
    for (const step of steps) {
      const before = structuredClone(payer);
      const given = payer;
      if ('fare' in step) payer = bill(payer, step.fare, step.method);
      else if ('settled' in step) payer = apply(payer, { type: 'SETTLEMENT', amountMinor: step.settled });
      else {
        const [ride, [command, action]] = [payer.rides.at(-step.back), step.given];
        if (!ride || (command.type === 'CHARGE_ANSWERED' && ride.payment.state !== 'AWAITING_BANK')) continue;
        const isOffered = !action || !obstacleTo(action, ride);
        const charged = command.type === 'CHARGE_ANSWERED' && { amountMinor: ride.payment.outstandingMinor };
        try {
          payer = apply(payer, { ...command, ...charged, rideId: ride.id });
          const closesDispute = action === 'WAIVE' && ride.payment.disputeStatus === 'OPEN';
          if (!isOffered && !closesDispute) expect(payer).toEqual(before);
        } catch (error) {
          if (isOffered || !(error instanceof Refusal)) throw error;
        }
      }
      expect(given).toEqual(before);
      checkPayer(payer);
      for (const { payment } of payer.rides) reached.add(payment.state);
    }
  });
  fc.assert(property, {
    numRuns: Number(process.env.PAYMENT_RUNS ?? 60),
    seed: Number(process.env.SEED ?? 1),
  });
  expect(reached).toEqual(new Set(PAYMENT_STATES));
});

test('a charge is called for once, when a bill comes to await the bank', () => {
  const payer = { balanceMinor: 300, rides: [ended('0', 1010, CARD)] };
  const billing = { type: 'BILL', earnsReward: false, rideId: '0' } as const;
  expect(decidePayment(payer, billing, 0).call).toEqual({
    type: 'CHARGE',
    rideId: '0',
    amountMinor: 710,
  });
  expect(decidePayment(apply(payer, billing), { type: 'PAY', method: CARD, rideId: '0' }, 0)).toMatchObject({
    changes: [],
    call: undefined,
  });
});

test('a decision sent again keeps the outcome that the rider was told', () => {
  const unpaid = apply(bill(NOBODY, 700), { ...stated(500), rideId: '0' });
  const corrected = apply(unpaid, { type: 'CORRECT', receivedMinor: 600, rideId: '0' });
  expect(apply(corrected, { type: 'CORRECT', receivedMinor: 600, rideId: '0' })).toEqual(corrected);

  let waived = unpaid;
  for (const type of ['WAIVE', 'DISPUTE', 'WAIVE'] as const) waived = apply(waived, { type, rideId: '0' });
  expect(waived).toMatchObject({
    balanceMinor: 0,
    rides: [{ payment: { disputeStatus: 'DECIDED', decision: { action: 'WAIVE', amountMinor: 200 } } }],
  });
});

test('late cash for a debt that was paid meanwhile is refused, even if it equals the first statement', () => {
  let payer = apply(bill(NOBODY, 700), { ...stated(350), rideId: '0' });
  payer = apply(payer, { type: 'PAY', method: CASH, rideId: '0' });
  payer = apply(payer, { type: 'REFERRAL_REWARD', amountMinor: 1000 });
  expect(() => apply(payer, { ...stated(350), rideId: '0' })).toThrow(Refusal);
});

test('a lowered fare gives the bill that it would have had from the start', () => {
  const payer = { balanceMinor: 120, rides: [] };
  const billed = bill(payer, 1510);
  const before = billed.rides[0]!;
  const rides = [{ ...ended('0', 1030), payment: before.payment }];
  expect(apply({ ...billed, rides }, { type: 'LOWER_FARE', before, rideId: '0' })).toEqual(bill(payer, 1030));
});

test('a short payment leaves the newest carried debt unpaid, and holds only that driver’s money', () => {
  let payer = bill(bill(NOBODY, 700), 700);
  for (const rideId of ['0', '1']) {
    payer = apply(payer, { ...stated(500), rideId });
    payer = apply(payer, { type: 'PAY', method: CASH, rideId });
  }
  payer = apply(bill(payer, 700), { ...stated(950), rideId: '2' });
  expect(payer.rides.map(({ payment }) => [payment.state, payment.heldMinor])).toEqual([
    ['PAID', 0],
    ['ON_LATER_BILL', 150],
    ['UNPAID', 0],
  ]);
});
