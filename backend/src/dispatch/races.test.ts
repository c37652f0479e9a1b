import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { editDriver } from '../../test/drivers';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS, type TestDriver } from '../../test/people';
import { accepted, addCard, northOf, quoteFor, request, started } from '../../test/rides';
import { testVault } from '../payments/test-vault';

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 6);

const chargedRides: string[] = [];
const server = sharedServer({
  vault: {
    addCard: testVault.addCard,
    charge(rideId, charge) {
      chargedRides.push(rideId);
      return testVault.charge(rideId, charge);
    },
  },
});

const rowsOf = (text: string, ...values: unknown[]) => server.ctx.db.query({ text, values });
const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const lastOffer = async (driver: TestDriver) => (await driver.heard('ride:request')).at(-1);
const accept = (driver: TestDriver, offer: object) => driver.socket.emitWithAck('request:accept', offer);

/** Starts two actions together. From round to round, one or the other gets a few turns' start. */
function race<A, B>(round: number, first: () => Promise<A>, second: () => Promise<B>) {
  const lead = (round % 2 === 0 ? 1 : -1) * (round % 16) ** 2;
  async function after<T>(turns: number, act: () => Promise<T>) {
    for (let turn = 0; turn < turns; turn++) await setImmediate();
    return act();
  }
  return Promise.all([after(-lead, first), after(lead, second)]);
}

describe('one driver for a ride', () => {
  async function twoDrivers() {
    const drivers = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 500) })] as const;
    return [await newRider(server), ...drivers] as const;
  }

  test('the timed-out driver and the next accept at once: the next wins', async () => {
    const [rider, late, next] = await twoDrivers();
    const { id } = (await request(rider)).body;
    await server.advance(15_000);
    const offers = [await lastOffer(late), await lastOffer(next)];
    expect(await Promise.all([accept(late, offers[0]), accept(next, offers[1])])).toMatchObject([
      { ok: false, code: 'OFFER_GONE' },
      { ok: true },
    ]);
    expect((await rider.get(`/rides/${id}`)).driverId).toBe(next.id);
    expect((await late.get('/rides/active')).ride).toBeNull();
  });

  test('an accept that meets its deadline wins alone or loses to the next driver', async () => {
    const [rider, first, next] = await twoDrivers();
    for (let round = 0; round < ROUNDS; round++) {
      await Promise.all([first.ping(PARIS), next.ping(northOf(PARIS, 500))]);
      const { id } = (await request(rider)).body;
      const offer = await lastOffer(first);
      await server.advance(14_500);
      const answers = await race(
        round,
        () => accept(first, offer),
        () => server.advance(500).then(() => next.answer('request:accept')),
      );
      const winners = [first, next].filter((_, index) => answers[index].ok).map((driver) => driver.id);
      expect(winners).toEqual([(await rider.post(`/rides/${id}/cancel`)).body.driverId]);
    }
  });

  test("another driver's offer cannot be taken", async () => {
    const [rider, offered, other] = await twoDrivers();
    await request(rider);
    expect(await accept(other, await lastOffer(offered))).toEqual({ ok: false, code: 'OFFER_GONE' });
  });

  test('accept and decline at once: one counts, and a declined ride does not come back', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    for (let round = 0; round < ROUNDS; round++) {
      await driver.ping(PARIS);
      const { id } = (await request(rider)).body;
      const offer = await lastOffer(driver);
      const [taken, declined] = await race(
        round,
        () => accept(driver, offer),
        () => driver.socket.emitWithAck('request:decline', offer),
      );
      await server.advance(1000);
      expect(taken.ok).toBe(!declined.ok);
      expect((await rider.get(`/rides/${id}`)).status).toBe(taken.ok ? 'ACCEPTED' : 'REQUESTED');
      expect(await driver.heard('ride:request')).toHaveLength(round + 1);
      await rider.post(`/rides/${id}/cancel`);
    }
  });

  test('accept and suspension at once never leave a suspended driver on a ride', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = (await request(rider)).body;
      const offer = await lastOffer(driver);
      const [taken, suspended] = await race(
        round,
        () => accept(driver, offer),
        () => editDriver(server, driver, { verificationStatus: 'SUSPENDED' }),
      );
      expect([offer.rideId, suspended.status]).toEqual([id, 200]);
      expect((await rider.get(`/rides/${id}`)).status).toBe(taken.ok ? 'CANCELLED' : 'REQUESTED');
      await rider.post(`/rides/${id}/cancel`);
      await editDriver(server, driver, { verificationStatus: 'VERIFIED' });
      await driver.socket.emitWithAck('driver:online', { online: true });
      await driver.ping(PARIS);
    }
  });
});

describe('one ride for a person', () => {
  test.each([
    ['the same key', () => 'key', 20],
    ['different keys', (index: number) => `key-${index}`, 1],
  ])('20 parallel requests with %s make one ride and one offer', async (_, keyOf, successes) => {
    const [rider, ...drivers] = [await newRider(server), await newDriver(server), await newDriver(server)];
    const body = { quoteId: (await quoteFor(rider)).quoteId, paymentMethodId: rider.id };
    const replies = await times(20, (index) =>
      rider.post('/rides', body, { 'idempotency-key': keyOf(index) }),
    );
    const { items } = await rider.get('/rides');
    expect(items).toHaveLength(1);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(successes);
    expect(new Set(replies.map(({ body }) => body.id ?? body.rideId))).toEqual(new Set([items[0].id]));
    const offers = await Promise.all(drivers.map((driver) => driver.heard('ride:request')));
    expect(new Set(offers.flat().map(({ offerId }) => offerId)).size).toBe(1);
  });

  test('50 riders and one driver who toggles online: never two offers or rides', async () => {
    const driver = await newDriver(server);
    const riders = await times(50, () => newRider(server));
    async function toggle() {
      for (let round = 0; round < ROUNDS; round++)
        for (const online of [false, true]) await driver.socket.emitWithAck('driver:online', { online });
    }
    await Promise.all([toggle(), ...riders.map((rider) => request(rider))]);
    await server.advance(500);
    const offers = await driver.heard('ride:request');
    const withdrawn = await driver.heard('request:withdrawn');
    expect(offers.length - withdrawn.length).toBe(1);

    const answers = await Promise.all(offers.map((offer) => accept(driver, offer)));
    expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
    await Promise.all([toggle(), server.advance(500)]);
    await server.advance(500);
    expect(await driver.heard('ride:request')).toEqual(offers);
    expect(await rowsOf('select id from rides where driver_id = $1', driver.id)).toHaveLength(1);
  });

  test('a driver who accepts a ride and books one at once gets one of the two', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const body = { quoteId: (await quoteFor(driver)).quoteId, paymentMethodId: driver.id };
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = (await request(rider)).body;
      const offer = await lastOffer(driver);
      const [taken, booked] = await race(
        round,
        () => accept(driver, offer),
        () => driver.post('/rides', body),
      );
      expect([offer.rideId, booked.status]).toEqual([id, taken.ok ? 409 : 200]);
      await rider.post(`/rides/${id}/cancel`);
      if (!taken.ok) await driver.post(`/rides/${booked.body.id}/cancel`);
    }
  });

  test('the database itself refuses a second ride, offer or driver', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id } = await accepted(rider, driver);
    const offered = await newDriver(server);
    await request(await newRider(server));
    const seat = (userId: string, rideId: string, role: string) =>
      rowsOf('insert into seats (user_id, ride_id, role) values ($1, $2, $3)', userId, rideId, role);

    for (const role of ['RIDER', 'DRIVER', 'OFFERED'])
      for (const busy of [rider, driver, offered])
        await expect(seat(busy.id, randomUUID(), role)).rejects.toMatchObject({ constraint: 'seats_pkey' });
    for (const role of ['DRIVER', 'OFFERED'])
      await expect(seat(randomUUID(), id, role)).rejects.toMatchObject({ constraint: 'one_seat_per_side' });
  });
});

describe('cancelling', () => {
  test('cancel and accept, in either order or at once: cancelled, no fee, and the driver is free', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const paymentMethodId = await addCard(rider);
    for (let round = -2; round < ROUNDS; round++) {
      const { id } = (await request(rider, { paymentMethodId })).body;
      const offer = await lastOffer(driver);
      const [take, cancel] = [() => accept(driver, offer), () => rider.post(`/rides/${id}/cancel`)];
      expect(offer.rideId).toBe(id);
      if (round === -2) await take().then(cancel);
      else if (round === -1) await cancel().then(take);
      else await race(round, take, cancel);

      expect(await rider.get(`/rides/${id}`)).toMatchObject({ status: 'CANCELLED', cancellationFee: 0 });
      expect((await driver.get('/rides/active')).ride).toBeNull();
      const closings = [...(await driver.heard('request:withdrawn')), ...(await driver.heard('ride:status'))];
      expect(
        closings.filter((told) => told.offerId === offer.offerId || (told.id === id && told.cancelledBy)),
      ).toHaveLength(1);
    }
  });

  test('cancel and Start at once: one of the two happens', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = await accepted(rider, driver);
      await driver.post(`/rides/${id}/arrive`);
      const [cancel, start] = await race(
        round,
        () => rider.post(`/rides/${id}/cancel`),
        () => driver.post(`/rides/${id}/start`),
      );
      const { status } = await rider.get(`/rides/${id}`);
      expect([cancel.status, start.status]).toEqual(status === 'CANCELLED' ? [200, 409] : [409, 200]);
      await driver.post(`/rides/${id}/end`);
      await driver.post(`/rides/${id}/cash`, { received: 11 });
    }
  });
});

describe('a step sent twice', () => {
  /** A referred rider's first trip, with each step sent `copies` times at once and again afterwards. */
  async function trip(payment: string, copies: number) {
    const [referrer, rider, driver] = [
      await newRider(server),
      await newRider(server),
      await newDriver(server),
    ];
    await rider.send('PATCH', '/account', { referralCode: (await referrer.get('/referrals')).code });
    const paymentMethodId = payment === 'card' ? await addCard(rider) : rider.id;
    const { id } = (await request(rider, { paymentMethodId })).body;
    const offer = await lastOffer(driver);
    expect((await times(copies, () => accept(driver, offer))).every(({ ok }) => ok)).toBe(true);
    for (const step of ['arrive', 'start', 'end', ...(payment === 'cash' ? ['cash'] : [])]) {
      const send = () => driver.post(`/rides/${id}/${step}`, { received: 11 });
      const replies = [...(await times(copies, send)), ...(await times(copies - 1, send))];
      expect(new Set(replies.map(({ status }) => status)), step).toEqual(new Set([200]));
    }
    await driver.socket.emitWithAck('driver:online', { online: false });
    const { finalFare, paymentStatus, events } = (await ops(server, 'GET', `/ops/rides/${id}`)).body;
    return {
      finalFare,
      paymentStatus,
      events: events.map(({ type }: { type: string }) => type),
      charges: chargedRides.filter((rideId) => rideId === id).length,
      ledger: await rowsOf(
        'select holder, reason, amount_minor from ledger_entries where ride_id = $1 order by id',
        id,
      ),
      rewards: (await referrer.get('/account')).balances,
    };
  }

  test.each(['cash', 'card'])('makes one %s fare, one set of ledger rows and one reward', async (payment) => {
    const once = await trip(payment, 1);
    expect(once).toMatchObject({
      paymentStatus: 'PAID',
      charges: payment === 'card' ? 1 : 0,
      rewards: [{ currency: 'EUR', amount: 5 }],
    });
    expect(await trip(payment, 2)).toEqual(once);
  });

  test('End by the driver and by operations at once bills once', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id } = await started(rider, driver, { paymentMethodId: await addCard(rider) });
    await Promise.all([driver.post(`/rides/${id}/end`), ops(server, 'POST', `/ops/rides/${id}/end`, {})]);
    expect(
      await rowsOf("select 1 from ride_events where ride_id = $1 and type = 'COMPLETED'", id),
    ).toHaveLength(1);
    expect(chargedRides.filter((rideId) => rideId === id)).toHaveLength(1);
  });
});
