import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadVault } from './load-vault';

const vault = (await loadVault(process.env.VAULT_UNDER_TEST ?? 'test'))!;
const PAYING = process.env.PAYING_CARD ?? '4242424242424242';
const DECLINED = process.env.DECLINED_CARD ?? '4000000000000341';
const expiry = { expMonth: 12, expYear: new Date().getFullYear() + 2 };
const save = (number: string) => vault.addCard({ number, ...expiry, cvc: '123' });

test('a saved card is described without its number', async () => {
  const card = await save(PAYING);
  expect(card).toMatchObject({
    providerRef: expect.any(String),
    brand: expect.any(String),
    last4: PAYING.slice(-4),
    ...expiry,
  });
  expect(JSON.stringify(card)).not.toContain(PAYING);
});

test('a number that is no card is rejected', async () => {
  await expect(save('1234')).rejects.toThrow();
});

test.each([
  [PAYING, 'SUCCEEDED'],
  [DECLINED, 'DECLINED'],
])('a charge resolves with its outcome, and with the same one when repeated', async (number, status) => {
  const { providerRef } = await save(number);
  const order = { providerRef, amountMinor: 1100, currency: 'EUR', idempotencyKey: randomUUID() } as const;
  const rideId = randomUUID();
  expect([await vault.charge(rideId, order), await vault.charge(rideId, order)]).toMatchObject([
    { status },
    { status },
  ]);
});
