import { expect, test } from 'vitest';
import { diceFrom } from '../../../../domain/test/dice';
import { sharedServer } from '../../../test/each-test';
import { newDriver, newRider, ops } from '../../../test/people';
import { addCard, northOf, started } from '../../../test/rides';
import { testVault } from '../../payments/test-vault';

const RIDES = Number(process.env.SIMULATED_RIDES ?? 120);
const dice = diceFrom(Number(process.env.SEED ?? 1));
const below = (bound: number) => Math.floor(dice.between(0, bound));

/** A vault that declines, or goes silent before or after taking the money. */
const takenByKey = new Map<string, number>();
const server = sharedServer({
  vault: {
    ...testVault,
    async charge(_rideId, { idempotencyKey, amountMinor }) {
      const luck = takenByKey.has(idempotencyKey) ? 3 : below(5);
      if (luck === 0) return { status: 'DECLINED' };
      if (luck > 1) takenByKey.set(idempotencyKey, amountMinor);
      if (luck < 3) throw new Error('no answer');
      return { status: 'SUCCEEDED' };
    },
  },
});

/** The model counts in cents, francs, dinars or kwanzas, and shares no arithmetic with the product. */
async function town(cityId: string) {
  const { centre, currency } = server.ctx.cities.get(cityId);
  const [rider, driver] = [await newRider(server), await newDriver(server, { at: centre, cityId })];
  const [scale, step] = { EUR: [100, 1], XOF: [1, 50], DZD: [1, 10], AOA: [1, 50] }[currency] as [
    number,
    number,
  ];
  const cardId = currency === 'EUR' ? await addCard(rider) : undefined;
  return {
    pickup: { ...centre, label: cityId },
    currency,
    scale,
    step,
    rider,
    driver,
    cardId,
    riderHas: 0,
    driverHas: 0,
  };
}

test(
  `${RIDES} rides leave every balance equal to an independent model's`,
  { timeout: 120_000 + RIDES * 1000 },
  async () => {
    const towns = [await town('paris'), await town('dakar'), await town('algiers'), await town('luanda')];
    let chargedMinor = 0;

    for (let count = 0; count < RIDES; count++) {
      const at = towns[below(4)]!;
      const { rider, driver, scale, step, pickup, currency } = at;
      const units = (amount: number) => Math.round(amount * scale);
      const byCard = at.cardId && at.riderHas >= 0 && below(2) === 0;
      const { id } = await started(rider, driver, { pickup, paymentMethodId: byCard ? at.cardId : rider.id });
      const twice = async (name: string, body = {}) =>
        (await Promise.all([1, 2].map(() => driver.post(`/rides/${id}/${name}`, body))))[0]!;
      const settle = (userId: string, role: string, amount: number) =>
        ops(
          server,
          'POST',
          '/ops/settlements',
          { userId, role, currency, amount: amount / scale, note: '' },
          { 'idempotency-key': id + role },
        );
      await server.advance(300_000 + below(900_000));
      await driver.ping(northOf(pickup, 500 + below(5000)));
      const { rates, actualDistanceM, actualDurationS, estimateHigh } = (await twice('end')).body;

      const metered =
        units(rates.baseFare) * 60_000 +
        units(rates.perKm) * actualDistanceM * 60 +
        units(rates.perMin) * actualDurationS * 1000;
      const fare = Math.min(
        units(estimateHigh),
        Math.max(units(rates.minimumFare), Math.floor((metered + 30_000) / 60_000)),
      );
      const hadDebt = at.riderHas < 0;
      const owed = Math.max(0, fare - at.riderHas);
      at.riderHas -= fare;
      at.driverHas += Math.floor((fare * 85 + 50) / 100);

      if (byCard) {
        let status;
        while ((status = (await rider.get(`/rides/${id}`)).paymentStatus) === 'PENDING')
          await server.advance(3_600_000);
        if (status === 'UNPAID') await rider.post(`/rides/${id}/pay`, { paymentMethodId: rider.id });
        else [at.riderHas, chargedMinor] = [at.riderHas + owed, chargedMinor + owed];
      } else if (owed >= step) {
        const due = owed - (owed % step);
        const mayKeepChange = at.driverHas - due >= -30 * units(rates.minimumFare);
        const received = [due, below(due), mayKeepChange ? due + below(2 * units(rates.minimumFare)) : due][
          below(3)
        ]!;
        expect((await twice('cash', { received: received / scale })).body).toMatchObject({
          cashReceived: received / scale,
        });
        at.riderHas += owed - due + received;
        at.driverHas -= received;
        if (received < due && !hadDebt) await rider.post(`/rides/${id}/pay`, { paymentMethodId: rider.id });
        if (received < due && hadDebt) {
          await settle(rider.id, 'RIDER', due - received);
          at.riderHas += due - received;
        }
      } else at.riderHas += owed;

      if (below(20) === 0) {
        await settle(driver.id, 'DRIVER', -at.driverHas);
        at.driverHas = 0;
      }
      expect(units((await rider.get('/account')).balances[0].amount) + 0, `rider after ride ${count}`).toBe(
        at.riderHas,
      );
    }

    for (const { driver, scale, driverHas, riderHas } of towns) {
      const [{ amount, held }] = (await driver.get('/driver/earnings')).balances;
      expect(Math.round(amount * scale)).toBe(driverHas);
      expect(Math.round(held * scale)).toBeLessThanOrEqual(Math.max(0, -riderHas));
    }
    expect([...takenByKey.values()].reduce((sum, amount) => sum + amount, 0)).toBe(chargedMinor);
  },
);
