import { beforeEach, describe, expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { newRider, ops, type Person } from '../../../test/people';
import { accepted, addCard, northOf, quoteFor, request, started } from '../../../test/rides';
import { newKey, pair, rideAfter } from '../../../test/stages';
import type { CardVault } from '../../payments/card-vault';
import { testBank, testVault } from '../../payments/test-vault';

const [NO_FUNDS, CHALLENGED, CHECKED] = ['4000000000009995', '4000002760003184', '4000002500003155'];
const HOUR = 3_600_000;
const vault: CardVault = { ...testVault };
const server = sharedServer({ vault });
beforeEach(() => void Object.assign(vault, testVault));

const unreachable = () => Promise.reject(new TypeError('fetch failed'));
const fileOf = async (id: string) => (await ops(server, 'GET', `/ops/rides/${id}`)).body;
const callsOf = async (id: string) =>
  (await fileOf(id)).cardCalls.map(({ type, state }) => `${type} ${state}`);
const keyOf = (actionUrl: string) => actionUrl.split('/').at(-1)!;
const submit = (url: string, form: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
const callBack = async ({ body, headers }) =>
  (await fetch(`${server.url}/card-callbacks`, { method: 'POST', body, headers })).status;
const refund = (id: string, body: object, key = newKey()) =>
  ops(server, 'POST', `/ops/rides/${id}/refund`, body, key);
const cardsOf = async (rider: Person) => (await rider.get('/payment-methods')).slice(1);
const typed = (number: string) => ({
  number,
  expMonth: 12,
  expYear: new Date().getFullYear() + 2,
  cvc: '123',
});

async function onTrip(number?: string) {
  const { rider, driver, pickup } = await pair(server);
  const paymentMethodId = await addCard(rider, number);
  const { id } = await started(rider, driver, { pickup, paymentMethodId });
  const end = () => driver.post(`/rides/${id}/end`).then(() => rider.get(`/rides/${id}`));
  return { rider, driver, pickup, paymentMethodId, id, end };
}

async function longerTrip() {
  const trip = await onTrip();
  const destination = northOf(trip.pickup, 14_000);
  await trip.rider.post(`/rides/${trip.id}/destination`, { destination });
  await server.advance(HOUR / 2);
  await trip.driver.ping(destination);
  return trip;
}

describe('a hold', () => {
  test('is the quoted maximum, shown to the rider alone, and pays the fare', async () => {
    const { rider, driver, id, end } = await onTrip();
    const { payment, estimateHigh } = await rider.get(`/rides/${id}`);
    expect(payment.cardHold).toEqual({ amount: estimateHigh, state: 'HELD' });
    expect((await driver.get(`/rides/${id}`)).payment).not.toHaveProperty('cardHold');
    expect((await end()).payment).toMatchObject({ state: 'PAID', cardHold: { state: 'CAPTURED' } });
    expect((await fileOf(id)).cardCalls).toMatchObject([{ type: 'HOLD' }, { type: 'CAPTURE', amount: 11 }]);
  });

  test('is refused for a card with no funds, before any driver is asked', async () => {
    const { rider, driver, pickup } = await pair(server);
    const { body } = await request(rider, { pickup, paymentMethodId: await addCard(rider, NO_FUNDS) });
    expect(body.code).toBe('CARD_REFUSED');
    expect([await driver.heard('ride:request'), (await rider.get('/rides')).items]).toEqual([[], []]);
  });

  test('is placed once for two requests at once, and not again for a repeat after the ride', async () => {
    const rider = await newRider(server);
    const [body, key] = [
      { paymentMethodId: await addCard(rider), quoteId: (await quoteFor(rider)).quoteId },
      newKey(),
    ];
    const send = () => rider.post('/rides', body, key);
    const before = testBank.books.size;
    const [first, second] = await Promise.all([send(), send()]);
    await rider.post(`/rides/${first.body.id}/cancel`);
    expect([second.body.id, (await send()).body.id]).toEqual([first.body.id, first.body.id]);
    await server.advance(5000);
    const holds = [...testBank.books.values()].slice(before);
    expect(holds).toMatchObject([{ type: 'HOLD', isSpent: true }]);
  });

  test('pays a cancellation fee', async () => {
    const { rider, driver, pickup } = await pair(server);
    const { id } = await accepted(rider, driver, { pickup, paymentMethodId: await addCard(rider) });
    await server.advance(121_000);
    await rider.post(`/rides/${id}/cancel`, { acceptFee: true });
    expect(await callsOf(id)).toEqual(['HOLD SUCCEEDED', 'CAPTURE SUCCEEDED']);
  });

  test('is released when credit covers the fare', async () => {
    const { rider, id, end } = await onTrip();
    await ops(
      server,
      'POST',
      '/ops/settlements',
      { userId: rider.id, role: 'RIDER', currency: 'EUR', amount: 50, note: '' },
      newKey(),
    );
    expect((await end()).payment).toMatchObject({ state: 'PAID', cardHold: { state: 'RELEASED' } });
    await server.advance(5000);
    expect(await callsOf(id)).toEqual(['HOLD SUCCEEDED', 'RELEASE SUCCEEDED']);
  });

  test('is captured whole under a higher fare, and only the rest is owed if that needs the payer', async () => {
    const { end } = await longerTrip();
    vault.charge = async () => ({ status: 'NEEDS_PAYER', actionUrl: 'https://bank.example/challenge' });
    const { payment, finalFare } = await end();
    expect(payment).toMatchObject({
      state: 'UNPAID',
      settledBy: [{ kind: 'CARD', amount: payment.cardHold.amount }],
    });
    expect(payment.owed).toBeCloseTo(finalFare - payment.cardHold.amount);
  });

  test('that has lapsed gives way to a charge', async () => {
    const { id, end } = await onTrip();
    await testVault.release({ idempotencyKey: (await fileOf(id)).cardCalls[0].id });
    expect((await end()).payment).toMatchObject({ state: 'PAID', cardHold: { state: 'RELEASED' } });
    expect(await callsOf(id)).toEqual(['HOLD SUCCEEDED', 'CAPTURE DECLINED', 'CHARGE SUCCEEDED']);
  });
});

describe('a challenge', () => {
  async function challenged() {
    const rider = await newRider(server);
    const body = {
      paymentMethodId: await addCard(rider, CHALLENGED),
      quoteId: (await quoteFor(rider)).quoteId,
      returnTo: 'PHONE',
    };
    const send = async () => (await rider.post('/rides', body)).body;
    return { rider, send, ...(await send()) };
  }

  test('at Request is the same until it is answered, and leads back to the app', async () => {
    const { rider, send, code, actionUrl } = await challenged();
    expect([code, (await send()).actionUrl]).toEqual(['CARD_NEEDS_ACTION', actionUrl]);
    expect((await rider.get('/card-hold')).hold).toMatchObject({ state: 'NEEDS_PAYER', actionUrl });
    const returnUrl = (await submit(actionUrl, { word: 'yes' })).headers.get('location')!;
    expect((await fetch(returnUrl, { redirect: 'manual' })).headers.get('location')).toBe(
      'ridehailing://card-return',
    );
    expect(await send()).toMatchObject({ status: 'REQUESTED', payment: { cardHold: { state: 'HELD' } } });
  });

  test('that fails is a refusal once, and then a new challenge', async () => {
    const { send, actionUrl } = await challenged();
    await submit(actionUrl, { word: 'no' });
    expect((await send()).code).toBe('CARD_REFUSED');
    expect(keyOf((await send()).actionUrl)).not.toBe(keyOf(actionUrl));
  });

  test('leaves no hold when the app is closed, whether or not it was passed', async () => {
    const keys = [keyOf((await challenged()).actionUrl), keyOf((await challenged()).actionUrl)];
    testBank.answerPage(keys[0]!, true);
    await server.advance(600_000);
    expect(keys.map((key) => testBank.books.get(key)!.isSpent)).toEqual([true, true]);
  });

  test('that was passed is not asked again of a repeat that overlaps', async () => {
    const { rider, id } = await rideAfter(server, 'cash');
    const body = { paymentMethodId: await addCard(rider, CHALLENGED) };
    const pay = async () => (await rider.post(`/rides/${id}/pay`, body)).body;
    testBank.answerPage(keyOf((await pay()).actionUrl), true);
    const replies = await Promise.all(Array.from({ length: 8 }, pay));
    expect(replies.filter(({ code }) => code)).toEqual([]);
    expect(await rider.get('/card-hold')).toEqual({ hold: null });
  });

  test('on a debt leaves it unpaid meanwhile, and takes nothing if cash is chosen instead', async () => {
    for (const [paysByCard, state] of [
      [true, 'PAID'],
      [false, 'CARRIED'],
    ] as const) {
      const { rider, id } = await rideAfter(server, 'cash');
      const card = await addCard(rider, CHALLENGED);
      const pay = async (paymentMethodId: string) =>
        (await rider.post(`/rides/${id}/pay`, { paymentMethodId })).body;
      await submit((await pay(card)).actionUrl, { word: 'yes' });
      expect((await rider.get(`/rides/${id}`)).payment.state).toBe('UNPAID');
      expect((await pay(paysByCard ? card : rider.id)).payment.state).toBe(state);
      expect(await callsOf(id)).toHaveLength(paysByCard ? 2 : 0);
    }
  });
});

describe('saving a card', () => {
  test("on the provider's page works with the app closed, and twice keeps one", async () => {
    const rider = await newRider(server);
    const form = {
      word: 'card',
      number: '4242 4242 4242 4242',
      expiry: `04/${typed('').expYear}`,
      cvc: '123',
    };
    const [first, second] = [
      (await rider.post('/card-setups')).body,
      (await rider.post('/card-setups')).body,
    ];
    expect(await (await submit(first.actionUrl, { ...form, cvc: '1' })).text()).toContain('role="alert"');
    await submit(first.actionUrl, form);
    const [card] = await cardsOf(rider);
    await submit(second.actionUrl, form);
    expect(await rider.get(`/card-setups/${second.id}`)).toMatchObject({
      state: 'SUCCEEDED',
      card,
      alreadySaved: true,
    });
    await server.advance(5000);
    expect(testBank.removedCards).toContain(testBank.books.get(second.id)!.card!.providerRef);
    expect(testBank.removedCards).not.toContain(card.providerRef);
  });

  test('can need the payer, and expires without them', async () => {
    const rider = await newRider(server);
    const save = async () => (await rider.post('/payment-methods', typed(CHECKED))).body;
    const [passed, left] = [await save(), await save()];
    testBank.answerPage(passed.setupId, true);
    expect((await rider.get(`/card-setups/${passed.setupId}`)).card.last4).toBe('3155');
    await server.advance(HOUR / 2);
    expect(await rider.get(`/card-setups/${left.setupId}`)).toMatchObject({
      state: 'EXPIRED',
      actionUrl: null,
    });
  });

  test('again just after deleting it does not remove it at a provider that reuses references', async () => {
    const rider = await newRider(server);
    const id = await addCard(rider);
    const [card] = await cardsOf(rider);
    await rider.send('DELETE', `/payment-methods/${id}`);
    vault.addCard = async () => card;
    await addCard(rider);
    await server.advance(5000);
    expect([(await cardsOf(rider)).length, testBank.removedCards.has(card.providerRef)]).toEqual([1, false]);
  });

  test('tells an unreachable vault from a refusal', async () => {
    const rider = await newRider(server);
    const save = async () => (await rider.post('/payment-methods', typed(CHECKED))).body.code;
    vault.addCard = unreachable;
    expect(await save()).toBe('BANK_UNAVAILABLE');
    vault.addCard = () => Promise.reject(new Error('Do not honour'));
    expect(await save()).toBe('CARD_REFUSED');
  });
});

describe('an unknown outcome', () => {
  test('is settled by an answer that comes after 6 s', async () => {
    const { rider, id, end } = await onTrip();
    const isAsked = new Promise<() => void>((asked) => {
      vault.capture = (...given) =>
        new Promise((resolve) => asked(() => resolve(testVault.capture(...given))));
    });
    const [ending, answer] = [end(), await isAsked];
    await server.advance(6000);
    expect((await ending).payment.state).toBe('AWAITING_BANK');
    answer();
    await expect.poll(async () => (await rider.get(`/rides/${id}`)).payment.state).toBe('PAID');
  });

  test('is asked about before anything is sent again, and keeps a deleted card at the provider', async () => {
    const { rider, id, end, paymentMethodId } = await onTrip();
    const [[{ providerRef }], sent] = [await cardsOf(rider), [] as unknown[]];
    vault.capture = (...given) =>
      testVault.capture(...given).then((answer) => sent.push(answer) && unreachable());
    vault.lookUp = unreachable;
    await end();
    await rider.send('DELETE', `/payment-methods/${paymentMethodId}`);
    await server.advance(15_000);
    expect(testBank.removedCards).not.toContain(providerRef);
    vault.lookUp = testVault.lookUp;
    await server.advance(60_000);
    expect([sent.length, (await fileOf(id)).paymentStatus]).toEqual([1, 'PAID']);
    // The removal may be looked at just before the capture is known, and then waits for its next turn.
    await server.advance(HOUR);
    expect(testBank.removedCards).toContain(providerRef);
  });

  test('is charged under a new key if the provider never got it and its key is old', async () => {
    const { id, end } = await onTrip();
    vault.capture = unreachable;
    await end();
    await server.advance(24 * HOUR);
    expect(await callsOf(id)).toEqual(['HOLD SUCCEEDED', 'CAPTURE EXPIRED', 'CHARGE SUCCEEDED']);
  });

  test("is left to operations past its key's life, and a callback that proves them wrong counts once", async () => {
    Object.assign(vault, { hold: undefined, lookUp: undefined });
    const { rider, id, end } = await onTrip();
    let sends = 0;
    vault.charge = (...given) => testVault.charge(...given).then(() => ++sends && unreachable());
    await end();
    for (const hours of [1, 22, 48]) await server.advance(hours * HOUR);
    const [call] = (await ops(server, 'GET', '/ops/charges')).body.items;
    expect([sends, call]).toMatchObject([2, { rideId: id, type: 'CHARGE', amount: 11 }]);

    const record = async (outcome: string) =>
      (await ops(server, 'POST', `/ops/charges/${call.id}/outcome`, { outcome })).status;
    expect([await record('DECLINED'), await record('DECLINED'), await record('SUCCEEDED')]).toEqual([
      200, 200, 409,
    ]);
    vault.charge = testVault.charge;
    await rider.post(`/rides/${id}/pay`, { paymentMethodId: await addCard(rider) });

    const callback = testBank.callbackFor(call.id);
    expect(await callBack({ ...callback, body: `${callback.body} ` })).toBe(400);
    expect(await Promise.all([callBack(callback), callBack(callback)])).toEqual([200, 200]);
    expect((await fileOf(id)).payment).toMatchObject({ state: 'PAID', keptAsCredit: 11 });
    expect((await refund(id, { amount: 11 })).body.payment).toMatchObject({ keptAsCredit: 0, refunded: 11 });
    expect((await rider.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 0 }]);
  });

  test('is not sent again once a late payment has covered its ride', async () => {
    const { id, end } = await onTrip();
    vault.capture = (...given) => testVault.capture(...given).then(() => ({ status: 'DECLINED' }));
    vault.charge = unreachable;
    await end();
    vault.charge = testVault.charge;
    await callBack(testBank.callbackFor((await fileOf(id)).cardCalls[1].id));
    await server.advance(15_000);
    expect(await callsOf(id)).toContain('CHARGE EXPIRED');
    expect((await fileOf(id)).payment).toMatchObject({ state: 'PAID', keptAsCredit: 0 });
  });

  test('is settled by a callback that also holds an answer that cannot be read', async () => {
    const { id, end } = await onTrip();
    vault.capture = async () => ({ status: 'PENDING' });
    await end();
    const [hold, capture] = (await fileOf(id)).cardCalls;
    vault.readCallback = async () => [
      { idempotencyKey: hold.id, status: 'NEEDS_PAYER', actionUrl: '' },
      { idempotencyKey: capture.id, status: 'SUCCEEDED' },
    ];
    expect(await callBack({ body: '', headers: {} })).toBe(200);
    expect((await fileOf(id)).paymentStatus).toBe('PAID');
  });
});

describe('a refund', () => {
  test('goes back in parts, once for a key, across both payments of a ride', async () => {
    const { id, end } = await longerTrip();
    const [{ finalFare }, key] = [await end(), newKey()];
    for (let time = 0; time < 2; time++)
      expect((await refund(id, { amount: 1 }, key)).body.payment.refunded).toBe(1);
    expect((await refund(id, { amount: 2 }, key)).body.reason.type).toBe('KEY_REUSED');
    expect((await refund(id, { amount: 1, expectedRefundable: finalFare })).body.code).toBe(
      'BALANCE_CHANGED',
    );
    const { most } = (await refund(id, { amount: finalFare })).body;
    expect((await refund(id, { amount: most })).body.payment).toMatchObject({
      state: 'PAID',
      refunded: finalFare,
    });
    expect((await fileOf(id)).refundable).toBe(0);
    expect((await callsOf(id)).filter((call) => call === 'REFUND SUCCEEDED')).toHaveLength(3);
  });

  test('and a waiver never give back more than the fare together', async () => {
    const { rider, id, end } = await onTrip();
    await end();
    await refund(id, { amount: 4 });
    expect(
      (await ops(server, 'POST', `/ops/rides/${id}/payment`, { action: 'WAIVE' })).body.payment.keptAsCredit,
    ).toBe(7);
    const spend = { userId: rider.id, role: 'RIDER', currency: 'EUR', amount: -2, note: '' };
    await ops(server, 'POST', '/ops/settlements', spend, newKey());
    expect((await fileOf(id)).refundable).toBe(5);
    await refund(id, { amount: 5 });
    expect((await rider.get('/balance?role=RIDER')).items[0]).toMatchObject({ kind: 'REFUND', amount: -5 });
    expect((await fileOf(id)).refundable).toBe(0);
  });

  test('takes back credit that was spent while the bank took its time', async () => {
    const { rider, id, end } = await onTrip();
    await end();
    await ops(server, 'POST', `/ops/rides/${id}/payment`, { action: 'WAIVE' });
    vault.refund = (...given) => testVault.refund(...given).then(() => ({ status: 'PENDING' }));
    await refund(id, { amount: 11 });
    const spend = { userId: rider.id, role: 'RIDER', currency: 'EUR', amount: -8, note: '' };
    await ops(server, 'POST', '/ops/settlements', spend, newKey());
    await server.advance(15_000);
    expect((await fileOf(id)).payment).toMatchObject({ refunded: 11, keptAsCredit: 0 });
    expect((await rider.get('/account')).balances).toEqual([{ currency: 'EUR', amount: -8 }]);
  });

  test('that the bank declines moves nothing, and can be tried again after the account is deleted', async () => {
    const { rider, id, end } = await onTrip();
    await end();
    vault.refund = async () => ({ status: 'DECLINED' });
    expect((await refund(id, { amount: 11 })).body.payment).not.toHaveProperty('refunded');
    await rider.send('DELETE', '/account');
    vault.refund = testVault.refund;
    expect((await refund(id, { amount: 11 })).body.payment.refunded).toBe(11);
  });
});
