import type { CardVault } from '../../src/payments/card-vault';
import { plainVault } from '../plain-vault';
import { newId } from '../../src/platform/ids';
import { DAKAR, newDriver, newRider, ops, PARIS, type Person } from '../people';
import { accepted, addCard, started } from '../rides';
import type { TestServer } from '../server';

const PARTS = [
  'assumed',
  'corrected',
  'referrer',
  'waived',
  'inCredit',
  'settled',
  'collected',
  'disputed',
  'deleted',
  'feeDeclined',
  'onLaterBill',
  'carriedTwice',
  'bankSilent',
  'carried',
  'underWay',
] as const;
export type Part = (typeof PARTS)[number];

export const riderPhone = (part: Part) => `+336160000${10 + PARTS.indexOf(part)}`;
const SILENT_CARD = '5555555555554444';

/** It never answers a charge to `SILENT_CARD`. */
export const slowVault: CardVault = {
  async addCard(details) {
    const card = await plainVault.addCard(details);
    return details.number === SILENT_CARD ? { ...card, providerRef: `${card.providerRef}_silent` } : card;
  },
  async charge(rideId, order) {
    if (order.providerRef.endsWith('_silent')) throw new Error('no answer');
    return plainVault.charge(rideId, order);
  },
};

/** Leaves a rider in each state that a payment can be in. Every trip costs its city's minimum: €11 or 700 F. */
export async function playPaymentStory(server: TestServer) {
  const people: Person[] = [];
  const decide = (id: string, body: object) => ops(server, 'POST', `/ops/rides/${id}/payment`, body);
  const settle = (userId: string, currency: string, amount: number) =>
    ops(
      server,
      'POST',
      '/ops/settlements',
      { userId, role: 'RIDER', currency, amount, note: '' },
      { 'idempotency-key': newId() },
    );

  async function cast(part: Part, pickup = PARIS) {
    await people.at(-1)?.socket.emitWithAck('driver:online', { online: false });
    const rider = await newRider(server, riderPhone(part));
    const driver = await newDriver(server, { at: pickup, cityId: pickup === DAKAR ? 'dakar' : 'paris' });
    people.push(rider, driver);
    async function ride(received?: number, paymentMethodId = rider.id): Promise<string> {
      const { id } = await started(rider, driver, { pickup, paymentMethodId });
      await driver.post(`/rides/${id}/end`);
      if (received !== undefined) await driver.post(`/rides/${id}/cash`, { received });
      return id;
    }
    async function carry(received: number) {
      await rider.post(`/rides/${await ride(received)}/pay`, { paymentMethodId: rider.id });
    }
    return { rider, driver, ride, carry };
  }

  await (await cast('assumed')).ride();
  await server.advance(30 * 60_000);

  await decide(await (await cast('corrected')).ride(11), { action: 'CORRECT', received: 15 });

  const { code } = await (await cast('referrer')).rider.get('/referrals');
  const waived = await cast('waived');
  await waived.rider.send('PATCH', '/account', { referralCode: code });
  await decide(await waived.ride(0), { action: 'WAIVE' });

  const inCredit = await cast('inCredit');
  const refunded = await inCredit.ride(11);
  await inCredit.ride(10);
  await decide(refunded, { action: 'WAIVE' });

  const settled = await cast('settled');
  await settled.ride(5);
  await settle(settled.rider.id, 'EUR', 2);

  const collected = await cast('collected', DAKAR);
  await collected.carry(500);
  await collected.ride(900);

  const disputed = await cast('disputed');
  await disputed.rider.post(`/rides/${await disputed.ride(5)}/dispute`, { note: 'I paid in full' });

  const deleted = await cast('deleted');
  await deleted.ride(undefined, await addCard(deleted.rider, '4000000000000341'));
  await deleted.rider.send('DELETE', '/account');

  const late = await cast('feeDeclined');
  const paymentMethodId = await addCard(late.rider, '4000000000000341');
  const cancelled = await accepted(late.rider, late.driver, { paymentMethodId });
  await server.advance(121_000);
  await late.rider.post(`/rides/${cancelled.id}/cancel`, { acceptFee: true });

  const onLaterBill = await cast('onLaterBill', DAKAR);
  await onLaterBill.carry(500);
  await onLaterBill.ride();

  const carriedTwice = await cast('carriedTwice', DAKAR);
  await carriedTwice.carry(500);
  await carriedTwice.ride(850);

  const bankSilent = await cast('bankSilent');
  await bankSilent.ride(undefined, await addCard(bankSilent.rider, SILENT_CARD));

  await (await cast('carried')).carry(5.5);

  const underWay = await cast('underWay');
  await underWay.carry(8);
  await started(underWay.rider, underWay.driver);
  for (const { socket } of people) socket.close();
}
