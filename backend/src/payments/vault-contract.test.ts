import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadVault } from './load-vault';
import { readAnswer } from './read-answer';

const { env } = process;
const vault = (await loadVault(env.VAULT_UNDER_TEST ?? 'test'))!;
const PAYING = env.PAYING_CARD ?? '4242424242424242';
const DECLINED = env.DECLINED_CARD ?? '4000000000000341';
const NO_FUNDS = env.NO_FUNDS_CARD ?? '4000000000009995';
const CHALLENGED = env.CHALLENGED_CARD ?? '4000002760003184';

const expiry = { expMonth: 12, expYear: new Date().getFullYear() + 2 };
const site = env.PUBLIC_URL ?? 'https://rides.example.com';
const rideId = randomUUID();
const order = () => ({ idempotencyKey: randomUUID(), callbackUrl: `${site}/card-callbacks` });
const money = (amountMinor: number) => ({ ...order(), amountMinor, currency: 'EUR' as const });
const page = { returnUrl: `${site}/card-return` };
const setup = () => ({ ...order(), ...page, payerId: randomUUID() });

async function save(number: string) {
  const given = await vault.addCard!({ number, ...expiry, cvc: '123' }, setup());
  const card = 'providerRef' in given ? given : given.card;
  if (!card) throw new Error(`The card was not saved: ${given.status}`);
  return card;
}

/** A vault that takes no numbers is given the references of cards that were saved on its page. */
const referenceOf = async (card: string) => (vault.addCard ? (await save(card)).providerRef : card);

/** A call's name and outcome. One that the provider is still working on is looked up until it is done. */
async function settled(type: string, { idempotencyKey, providerRef, hold, payment }, answering) {
  let answer = readAnswer({ type, page: type === 'HOLD' ? page : null }, await answering);
  const [name, about] = [{ idempotencyKey, reference: answer.reference }, hold ?? payment];
  const question = { ...name, type, rideId, providerRef, about };
  if (answer.status === 'PENDING')
    await expect
      .poll(async () => (answer = await vault.lookUp!(question)).status, { timeout: 60_000, interval: 2000 })
      .not.toBe('PENDING');
  return { ...answer, question, name: { idempotencyKey, reference: name.reference ?? about?.reference } };
}
const charge = (given) => settled('CHARGE', given, vault.charge(rideId, given));
const capture = (given) => settled('CAPTURE', given, vault.capture!(rideId, given));
const refund = (given) => settled('REFUND', given, vault.refund!(rideId, given));
const hold = (given) => settled('HOLD', given, vault.hold!(given));
const onCard = async (card: string) => ({ ...money(1500), providerRef: await referenceOf(card) });
const holdOn = async (card: string) => hold({ ...(await onCard(card)), ...page });
const twice = async (send, given) => [(await send(given)).status, (await send(given)).status];

test.runIf(vault.addCard)('a saved card is described without its number', async () => {
  const card = await save(PAYING);
  expect(card).toMatchObject({
    providerRef: expect.any(String),
    brand: expect.any(String),
    last4: PAYING.slice(-4),
    ...expiry,
  });
  expect(JSON.stringify(card)).not.toContain(PAYING);
});

test.runIf(vault.addCard)('a number that is no card is not saved', async () => {
  await expect(save('1234')).rejects.toThrow();
});

test.runIf(vault.openCardPage)('the card page has an address, and waits for its payer', async () => {
  const given = setup();
  const { status, reference } = readAnswer({ type: 'SAVE_CARD', page }, await vault.openCardPage!(given));
  const found = await vault.lookUp!({ type: 'SAVE_CARD', idempotencyKey: given.idempotencyKey, reference });
  expect([status, found.status]).toEqual(['NEEDS_PAYER', 'NEEDS_PAYER']);
});

test.each([
  [PAYING, 'SUCCEEDED'],
  [DECLINED, 'DECLINED'],
])('a charge resolves with its outcome, and with the same one when repeated', async (card, status) => {
  expect(await twice(charge, await onCard(card))).toEqual([status, status]);
});

test.runIf(vault.lookUp)(
  'a call is found by its key alone, and an unsent one is not',
  async () => {
    const { question } = await charge(await onCard(PAYING));
    const lookUp = async (idempotencyKey: string) =>
      (await vault.lookUp!({ ...question, idempotencyKey, reference: undefined })).status;
    await expect
      .poll(() => lookUp(question.idempotencyKey), { timeout: 90_000, interval: 2000 })
      .toBe('SUCCEEDED');
    expect(await lookUp(randomUUID())).toBe('NOT_FOUND');
  },
  120_000,
);

test.runIf(vault.hold)('a hold is placed once, and part of it is captured once', async () => {
  const given = { ...(await onCard(PAYING)), ...page };
  const { status, name } = await hold(given);
  expect([status, (await hold(given)).name]).toEqual(['SUCCEEDED', name]);
  expect(await twice(capture, { ...money(1100), hold: name })).toEqual(['SUCCEEDED', 'SUCCEEDED']);
  expect((await capture({ ...money(400), hold: name })).status).toBe('DECLINED');
});

test.runIf(vault.hold)('a hold can be released twice, and is then not captured', async () => {
  const { name } = await holdOn(PAYING);
  for (let time = 0; time < 2; time++) await vault.release!(name);
  expect((await capture({ ...money(1100), hold: name })).status).toBe('DECLINED');
});

test.runIf(vault.hold)('a hold is declined without funds, and a release ends its challenge', async () => {
  expect((await holdOn(NO_FUNDS)).status).toBe('DECLINED');
  const { status, name, question } = await holdOn(CHALLENGED);
  await vault.release!(name);
  expect([status, (await vault.lookUp!(question)).status]).toEqual(['NEEDS_PAYER', 'DECLINED']);
});

test.runIf(vault.refund)('a repeated refund counts once, and no more is refunded than was paid', async () => {
  const { name: payment } = await charge(await onCard(PAYING));
  expect(await twice(refund, { ...money(700), payment })).toEqual(['SUCCEEDED', 'SUCCEEDED']);
  expect((await refund({ ...money(800), payment })).status).toBe('SUCCEEDED');
  expect((await refund({ ...money(100), payment })).status).toBe('DECLINED');
});

test.runIf(vault.readCallback)("a callback that is not the provider's tells nothing", async () => {
  const body = Buffer.from(JSON.stringify({ idempotencyKey: randomUUID(), status: 'SUCCEEDED' }));
  expect(await vault.readCallback!({ body, headers: {} }).catch(() => [])).toEqual([]);
});

// Last, since a card given by its reference is gone afterwards.
test.runIf(vault.removeCard)('a card can be removed twice, and then pays nothing', async () => {
  const given = await onCard(PAYING);
  for (let time = 0; time < 2; time++) await vault.removeCard!(given.providerRef);
  expect((await charge(given)).status).toBe('DECLINED');
});
