import { describe, expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { DAKAR, newDriver, newRider, ops, PARIS, type Person } from '../../../test/people';
import { addCard, request, started } from '../../../test/rides';
import { newKey } from '../../../test/stages';

const server = sharedServer();

const listOf = (amounts: object) => Object.entries(amounts).map(([kind, amount]) => ({ kind, amount }));
const actionsOf = (ride: { actions: { action: string }[] }) => ride.actions.map(({ action }) => action);
const decide = (id: string, body: object, suffix = '') =>
  ops(server, 'POST', `/ops/rides/${id}/payment${suffix}`, body);
const settle = ({ id }: Person, amount: number, more = {}, key = newKey()) =>
  ops(
    server,
    'POST',
    '/ops/settlements',
    { userId: id, role: 'RIDER', currency: 'EUR', amount, note: '', ...more },
    key,
  );

/** Every trip costs the city's minimum: €11, or 700 F. */
async function meet(pickup = PARIS) {
  const rider = await newRider(server);
  const driver = await newDriver(server, { at: pickup, cityId: pickup === DAKAR ? 'dakar' : 'paris' });
  const begin = (options = {}) => started(rider, driver, { pickup, ...options });
  const cash = (id: string, received: number, headers = {}) =>
    driver.post(`/rides/${id}/cash`, { received }, headers);
  async function ride(received?: number, options = {}): Promise<string> {
    const { id } = await begin(options);
    await driver.post(`/rides/${id}/end`);
    if (received !== undefined) await cash(id, received);
    return id;
  }
  const carry = (id: string) => rider.post(`/rides/${id}/pay`, { paymentMethodId: rider.id });
  const paymentOf = async (id: string) => (await rider.get(`/rides/${id}`)).payment;
  const balanceOfDriver = async () => (await driver.get('/driver/earnings')).balances[0];
  return { rider, driver, begin, ride, cash, carry, paymentOf, balanceOfDriver };
}

describe('a cash statement', () => {
  test('of the same amount under a new key is more cash', async () => {
    const { ride, cash, carry } = await meet();
    const [id, second] = [await ride(), newKey()];
    await cash(id, 2, newKey());
    await carry(id);
    expect((await cash(id, 2, second)).body).toMatchObject({ cashReceived: 4, outstanding: 7 });
    expect((await cash(id, 2, second)).body).toMatchObject({ cashReceived: 4, outstanding: 7 });
    expect((await cash(id, 7, second)).body).toMatchObject({
      code: 'INVALID_INPUT',
      field: 'idempotency-key',
    });
  });

  test.each([
    ['with its key', newKey()],
    ['with no key', {}],
  ])('retried %s after a switch to cash counts once', async (_how, headers) => {
    const { ride, cash, carry } = await meet();
    const id = await ride();
    await cash(id, 5.5, headers);
    await carry(id);
    expect((await cash(id, 5.5, headers)).body).toMatchObject({ paymentStatus: 'CARRIED', outstanding: 5.5 });
  });

  test('after a switch is offered for ten minutes, and refused later', async () => {
    const { driver, ride, cash, carry } = await meet();
    const id = await ride(5);
    const until = new Date(server.clock.now() + 600_000).toISOString();
    expect((await carry(id)).body.payment.cashUntil).toBe(until);
    expect((await driver.get(`/rides/${id}`)).actions).toEqual([{ action: 'STATE_CASH', until }]);
    await server.advance(600_001);
    expect((await cash(id, 6)).body.code).toBe('WRONG_RIDE_STATUS');
  });
});

test('the parts of a split add up to the cash due, on both phones', async () => {
  const { rider, driver, ride } = await meet();
  await settle(rider, 2.97);
  const id = await ride(undefined, { splitCount: 2 });
  for (const person of [rider, driver])
    expect(await person.get(`/rides/${id}`)).toMatchObject({
      cashDue: 8.03,
      payment: { parts: [4.02, 4.01] },
    });
});

test.each([
  ['is offered in Paris', PARIS, true],
  ['is not offered in Dakar', DAKAR, false],
])('paying a debt by card %s, on every copy of the ride', async (_where, pickup, isOffered) => {
  const { rider, ride } = await meet(pickup);
  const id = await ride(0);
  for (const copy of [
    await rider.get(`/rides/${id}`),
    (await rider.get('/rides')).items[0],
    (await rider.get('/rides/active')).awaitingPayment,
    (await rider.heard('ride:status')).at(-1),
  ])
    expect(actionsOf(copy).includes('PAY_BY_CARD')).toBe(isOffered);
});

describe('where there are no cards', () => {
  test('a second small debt is carried too, and a third ride pays both', async () => {
    const { ride, carry, paymentOf, balanceOfDriver } = await meet(DAKAR);
    const first = await ride(500);
    await carry(first);
    const second = await ride(850);
    expect((await carry(second)).body.payment).toMatchObject({ state: 'CARRIED', owed: 50 });
    expect(await paymentOf(first)).toMatchObject({ state: 'ON_LATER_BILL', laterRideId: second });
    expect((await balanceOfDriver()).held).toBe(50);
    await ride(750);
    expect([await paymentOf(first), await paymentOf(second)]).toMatchObject([
      { state: 'PAID' },
      { state: 'PAID' },
    ]);
    expect((await balanceOfDriver()).held).toBe(0);
  });

  test('over two minimum fares cannot be carried, until enough is paid to the operator', async () => {
    const { rider, ride, carry } = await meet(DAKAR);
    await carry(await ride(0));
    await carry(await ride(0));
    const id = await ride(0);
    expect(actionsOf(await rider.get(`/rides/${id}`))).not.toContain('SWITCH_TO_CASH');
    expect((await carry(id)).body.code).toBe('DEBT_ALREADY_CARRIED');
    await settle(rider, 700, { currency: 'XOF' });
    expect(actionsOf((await rider.heard('ride:status')).findLast((ride) => ride.id === id))).toContain(
      'SWITCH_TO_CASH',
    );
    expect((await carry(id)).body.paymentStatus).toBe('CARRIED');
  });
});

describe('credit', () => {
  test('pays a debt as soon as it comes, and frees what was held', async () => {
    const { rider, ride, paymentOf, balanceOfDriver } = await meet();
    const [refunded, short] = [await ride(11), await ride(10)];
    await decide(refunded, { action: 'WAIVE' });
    expect(await paymentOf(short)).toMatchObject({
      state: 'PAID',
      settledBy: listOf({ CASH: 10, BALANCE: 1 }),
    });
    expect(await rider.get('/standing?currency=EUR')).toMatchObject({ credit: 10, unpaidRideId: null });
    expect((await balanceOfDriver()).held).toBe(0);
  });

  test('leaves a disputed debt alone until the dispute is lost', async () => {
    const { rider, ride, paymentOf } = await meet();
    const [refunded, id] = [await ride(11), await ride(10)];
    await rider.post(`/rides/${id}/dispute`, { note: 'I paid in full' });
    await decide(refunded, { action: 'WAIVE' });
    expect(await paymentOf(id)).toMatchObject({ owed: 1, blocksBooking: false });
    expect((await rider.get('/standing?currency=EUR')).openDisputeRideId).toBe(id);
    await decide(id, { action: 'UPHOLD' });
    expect(await paymentOf(id)).toMatchObject({ state: 'PAID', decision: { action: 'UPHOLD', amount: 0 } });
  });

  test('is shown to a driver only as far as their cash ride uses it', async () => {
    const { rider, driver, begin } = await meet();
    await settle(rider, 200);
    const { id, standing, estimateHigh } = await begin();
    expect(standing.credit).toBe(estimateHigh);
    expect((await driver.post(`/rides/${id}/end`)).body.standing.credit).toBe(11);
    expect((await begin({ paymentMethodId: await addCard(rider) })).standing.credit).toBe(0);
  });

  test("is not on a driver's copy of a card ride", async () => {
    const { rider, driver, ride } = await meet();
    await settle(rider, 3.33);
    const url = `/rides/${await ride(undefined, { paymentMethodId: await addCard(rider) })}`;
    expect((await rider.get(url)).receipt).toMatchObject({ credit: 3.33, total: 7.67 });
    expect(await driver.get(url)).toMatchObject({
      receipt: { credit: 0, adjustments: [], total: 11 },
      payment: { credit: 0, settledBy: listOf({ CARD: 11 }) },
    });
  });
});

test('a carried debt is on the next ride from its request, and leaves both phones when it is paid', async () => {
  const { rider, driver, begin, ride, carry } = await meet();
  await carry(await ride(8));
  const { id, payment } = await begin();
  expect([payment.carriedDebt, (await rider.get('/rides/active')).ride.payment.carriedDebt]).toEqual([3, 3]);
  await settle(rider, 3);
  for (const person of [rider, driver])
    expect((await person.heard('ride:status')).findLast((ride) => ride.id === id).payment.carriedDebt).toBe(
      0,
    );
});

test("a reward is on its way until the friend's ride is waived, and then pays the referrer's own debt", async () => {
  const [referrer, friend] = [await meet(), await meet(DAKAR)];
  await friend.rider.send('PATCH', '/account', {
    referralCode: (await referrer.rider.get('/referrals')).code,
  });
  const id = await friend.ride(0);
  const reward = [{ currency: 'XOF', amount: 1000 }];
  expect(await referrer.rider.get('/referrals')).toMatchObject({
    totals: reward,
    credited: [],
    onItsWay: reward,
  });

  const own = await started(referrer.rider, friend.driver, { pickup: DAKAR });
  await friend.driver.post(`/rides/${own.id}/end`);
  await friend.cash(own.id, 0);
  await decide(id, { action: 'WAIVE' });
  expect(await referrer.rider.get('/referrals')).toMatchObject({
    totals: reward,
    credited: reward,
    onItsWay: [],
  });
  expect(await referrer.rider.get('/standing?currency=XOF')).toMatchObject({
    credit: 300,
    unpaidRideId: null,
  });
  expect((await referrer.rider.get('/balance?role=RIDER')).items[0]).toMatchObject({
    kind: 'REFERRAL_REWARD',
    ride: null,
  });
});

describe('operations', () => {
  test('sees what a correction would move, and cannot enter far more than the bill', async () => {
    const { rider, ride, paymentOf } = await meet();
    const id = await ride(undefined, { paymentMethodId: await addCard(rider) });
    for (const suffix of ['/preview', ''])
      expect((await decide(id, { action: 'CORRECT', received: 1100 }, suffix)).body).toMatchObject({
        code: 'CREDIT_TOO_LARGE',
        most: 33,
      });
    expect((await decide(id, { action: 'CORRECT', received: 11 }, '/preview')).body).toEqual({
      state: 'PAID',
      owed: 0,
      keptAsCredit: 11,
      rider: { change: 11, balance: 11 },
      driver: { change: -11, balance: -1.65, heldChange: 0 },
      platform: { change: 0 },
    });
    expect(await paymentOf(id)).toMatchObject({ keptAsCredit: 0, decision: null });
    await decide(id, { action: 'CORRECT', received: 11 });
    expect(await paymentOf(id)).toMatchObject({
      keptAsCredit: 11,
      settledBy: listOf({ CASH: 11, CARD: 11 }),
    });
  });

  test("holds an earlier driver's money again when the cash that paid it is corrected away", async () => {
    const { rider, driver, ride, carry, paymentOf, balanceOfDriver } = await meet();
    const first = await ride(5);
    await carry(first);
    await driver.post('/driver/offline');
    const next = await newDriver(server);
    const { id } = await started(rider, next);
    await next.post(`/rides/${id}/end`);
    await next.post(`/rides/${id}/cash`, { received: 17 });
    expect((await balanceOfDriver()).held).toBe(0);

    await decide(id, { action: 'CORRECT', received: 13 });
    expect([(await balanceOfDriver()).held, (await paymentOf(first)).state]).toEqual([4, 'ON_LATER_BILL']);
    await settle(rider, 4);
    expect([(await balanceOfDriver()).held, (await paymentOf(first)).state]).toEqual([0, 'PAID']);
  });

  test('can decide while cash is awaited, which frees the driver, and the ride says who decided', async () => {
    const { driver, ride, cash, paymentOf } = await meet();
    const corrected = await ride();
    expect(actionsOf((await ops(server, 'GET', `/ops/rides/${corrected}`)).body)).toEqual([
      'CORRECT',
      'WAIVE',
    ]);
    await decide(corrected, { action: 'CORRECT', received: 11 });
    expect(await driver.get('/rides/active')).toEqual({ ride: null });
    expect((await cash(corrected, 11)).body.cashReceived).toBe(11);

    const [stated, assumed] = [await ride(11), await ride()];
    await server.advance(30 * 60_000);
    const deciders = await Promise.all([corrected, stated, assumed].map(paymentOf));
    expect(deciders.map(({ cashDecidedBy }) => cashDecidedBy)).toEqual(['OPERATIONS', 'DRIVER', 'SYSTEM']);
  });

  test('records a settlement once, from two desks or after a lost reply', async () => {
    const { driver, ride, balanceOfDriver } = await meet();
    await ride(11);
    const [seen, key] = [{ role: 'DRIVER', expectedBalance: -1.65 }, newKey()];
    expect((await settle(driver, 1.65, seen, key)).status).toBe(200);
    expect((await settle(driver, 1.65, seen, key)).status).toBe(200);
    expect(await settle(driver, 1.65, seen)).toMatchObject({
      status: 409,
      body: { code: 'BALANCE_CHANGED', balance: 0 },
    });
    expect((await balanceOfDriver()).amount).toBe(0);
  });
});

test('a balance is explained to each person, with change and earlier debts apart from commission', async () => {
  const { rider, driver, ride, carry, balanceOfDriver } = await meet(DAKAR);
  await ride(700);
  const short = await ride(100);
  expect(await balanceOfDriver()).toEqual({ currency: 'XOF', amount: 390, held: 595, payable: 0 });
  expect((await driver.get('/balance?role=DRIVER')).heldRides).toMatchObject([{ id: short, held: 595 }]);
  await carry(short);
  await decide(await ride(1500), { action: 'CORRECT', received: 1400 });

  expect(await driver.get('/balance?role=DRIVER')).toMatchObject({
    heldRides: [],
    items: [
      { kind: 'CORRECTION', amount: 100, ride: { decision: { action: 'CORRECT' } } },
      { lines: listOf({ FARE: 700, COMMISSION: -105, CASH: -700, EARLIER_DEBT: -600, CHANGE_KEPT: -200 }) },
      { lines: listOf({ FARE: 700, COMMISSION: -105, CASH: -100 }) },
      { amount: -105 },
    ],
  });
  expect((await rider.get('/balance?role=RIDER')).items).toMatchObject([
    { kind: 'CORRECTION', amount: -100 },
    { lines: listOf({ FARE: -700, CASH: 700, EARLIER_DEBT: 600, CHANGE_KEPT: 200 }) },
    { amount: -600, ride: { id: short, state: 'PAID' } },
  ]);
  expect((await request(rider, { pickup: DAKAR })).body.payment.credit).toBe(100);
});

test('when everyone acts on a payment at once, the books hold and the rider hears how it ended', async () => {
  for (let round = 0; round < Number(process.env.RACE_ROUNDS ?? 3); round++) {
    const { rider, ride, cash, carry } = await meet();
    await carry(await ride(8));
    const id = await ride();
    const acts = [
      () => cash(id, 5, newKey()),
      () => rider.post(`/rides/${id}/rating`, { stars: 3 }),
      () => carry(id),
      () => settle(rider, 4),
      () => decide(id, { action: 'CORRECT', received: 6 }),
      () => rider.post(`/rides/${id}/dispute`, { note: 'I paid' }),
    ];
    const replies = await Promise.all(acts.map((_, place) => acts[(place + round) % acts.length]!()));
    expect(replies.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
    const stored = await rider.get(`/rides/${id}`);
    expect(await rider.heard('ride:status')).toContainEqual(stored);
    expect((await rider.get('/account')).balances[0].amount).toBe(stored.cashReceived + 8 + 4 - 22);
    await server.advance(60_000);
  }
});

test.each([
  "state = 'REFUNDED'",
  "state = 'PAID'",
  'outstanding_minor = outstanding_minor + 1',
  'held_minor = -1',
  'payer_id = null',
  'payer_id = gen_random_uuid()',
  'later_ride_id = gen_random_uuid()',
])('the database refuses an unpaid payment with %s', async (change) => {
  const text = `update payments set ${change} where state = 'UNPAID'`;
  const { length } = await server.ctx.db.query({ text: `select from payments where state = 'UNPAID'` });
  if (length === 0) await (await meet()).ride(5);
  await expect(server.ctx.db.query({ text })).rejects.toThrow('violates');
});

describe('a debt that is disputed once it is on a later bill', () => {
  async function dispute(rider: Person, id: string) {
    return (await rider.post(`/rides/${id}/dispute`, { note: 'I paid in full' })).body;
  }

  test('leaves that bill, blocks nothing, and can be waived', async () => {
    const { rider, ride, carry, paymentOf, balanceOfDriver } = await meet(DAKAR);
    const first = await ride(500);
    await carry(first);
    const second = await ride(700);
    expect((await dispute(rider, first)).payment).toMatchObject({ state: 'CARRIED', owed: 200 });
    expect(await rider.get(`/rides/${second}`)).toMatchObject({
      paymentStatus: 'PAID',
      receipt: { carriedDebt: 0, total: 700 },
    });
    expect((await balanceOfDriver()).held).toBe(200);
    expect(await paymentOf(await ride(700))).toMatchObject({ state: 'PAID', carriedDebt: 0 });
    await decide(first, { action: 'WAIVE' });
    expect(await balanceOfDriver()).toMatchObject({ held: 0 });
    expect((await rider.get('/standing?currency=XOF')).credit).toBe(0);
  });

  test('leaves a chain of bills as far as it is uncollected, and is owed again if upheld', async () => {
    const { rider, ride, cash, carry, paymentOf } = await meet(DAKAR);
    const first = await ride(500);
    await carry(first);
    const second = await ride(750);
    await carry(second);
    const third = await ride();
    expect((await dispute(rider, first)).payment.state).toBe('ON_LATER_BILL');
    await cash(third, 600);
    expect([await paymentOf(first), await paymentOf(second), await paymentOf(third)]).toMatchObject([
      { state: 'CARRIED', owed: 150, settledBy: listOf({ CASH: 500, LATER_RIDE: 50 }) },
      { state: 'PAID', owed: 0 },
      { state: 'UNPAID', owed: 100 },
    ]);
    await carry(third);
    await decide(first, { action: 'UPHOLD' });
    expect((await rider.get('/standing?currency=XOF')).carriedDebt).toBe(250);
  });
});
