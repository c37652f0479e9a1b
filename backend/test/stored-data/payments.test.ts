import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup } from '../../src/backup/restore-backup';
import { createDatabase } from '../../src/platform/database/database';
import { releaseMigrations } from '../../src/platform/database/migrate';
import { checkBooks } from '../books';
import { newRider, ops } from '../people';
import { freshPool, startServer } from '../server';
import { riderPhone, type Part } from './payment-story';

const FILE = path.join(import.meta.dirname, 'payments/1.0.0.tar.gz');
const MIGRATIONS_OF_1_0_0 = 2;

test.each([
  ['a backup', releaseMigrations()],
  ['a database that is upgraded in place', releaseMigrations().slice(0, MIGRATIONS_OF_1_0_0)],
])("1.0.0's payments, in every state, go on from %s", async (_source, migrations) => {
  const [pool, dataDir] = [await freshPool(), mkdtempSync(path.join(tmpdir(), 'ride-hailing-'))];
  const { createdAt } = await restoreBackup(
    { db: createDatabase(pool), dataDir, isDemo: false },
    FILE,
    migrations,
  );
  rmSync(dataDir, { recursive: true });
  vi.setSystemTime(createdAt);
  const server = await startServer({ pool }).finally(vi.useRealTimers);
  onTestFinished(server.close);

  async function meet(part: Part) {
    const rider = await newRider(server, riderPhone(part));
    const rides = async () => (await rider.get('/rides')).items;
    const [last] = await rides();
    const { phone } = last ? (await ops(server, 'GET', `/ops/people/${last.driverId}`)).body : rider;
    const driver = await newRider(server, phone);
    const payments = async () => (await rides()).map(({ payment }: { payment: unknown }) => payment);
    return { rider, driver, last, payments, url: `/rides/${last?.id}` };
  }
  const paymentsOf = async (part: Part) => (await meet(part)).payments();
  const by = (amounts: object) => Object.entries(amounts).map(([kind, amount]) => ({ kind, amount }));

  expect(await paymentsOf('bankSilent')).toMatchObject([{ state: 'AWAITING_BANK', owed: 11 }]);
  await server.advance(15_000);
  await checkBooks(server);
  expect(await paymentsOf('bankSilent')).toMatchObject([{ state: 'PAID', settledBy: by({ CARD: 11 }) }]);

  const assumed = await meet('assumed');
  expect(assumed.last.payment).toMatchObject({ state: 'PAID', cashDecidedBy: 'SYSTEM' });
  expect(assumed.last.receipt.items).toEqual(by({ BASE: 2.5, DISTANCE: 0, TIME: 0, MINIMUM_TOP_UP: 8.5 }));
  expect(await paymentsOf('corrected')).toMatchObject([
    { cashDecidedBy: 'OPERATIONS', keptAsCredit: 4, decision: { action: 'CORRECT', amount: 4 } },
  ]);
  expect(await paymentsOf('settled')).toMatchObject([
    { state: 'UNPAID', owed: 4, settledBy: by({ CASH: 5, BALANCE: 2 }) },
  ]);
  expect(await paymentsOf('collected')).toMatchObject([
    { state: 'PAID', carriedDebt: 200 },
    { state: 'PAID', settledBy: by({ CASH: 500, LATER_RIDE: 200 }) },
  ]);

  // What 1.0.0 left undone is done now.
  expect(await (await meet('referrer')).rider.get('/referrals')).toMatchObject({ credited: [{ amount: 5 }] });
  expect(await paymentsOf('inCredit')).toMatchObject([
    { state: 'PAID', settledBy: by({ CASH: 10, BALANCE: 1 }) },
    { state: 'WAIVED', keptAsCredit: 11, decision: { action: 'WAIVE', amount: 11 } },
  ]);
  const twice = await meet('carriedTwice');
  await twice.rider.post(`${twice.url}/pay`, { paymentMethodId: twice.rider.id });
  expect(await twice.payments()).toMatchObject([{ state: 'CARRIED', owed: 50 }, { state: 'ON_LATER_BILL' }]);

  const disputed = await meet('disputed');
  expect((await ops(server, 'GET', '/ops/rides?show=DISPUTED')).body.items).toMatchObject([
    { id: disputed.last.id },
  ]);

  const late = await meet('feeDeclined');
  expect(late.last).toMatchObject({
    cancellationFee: 11,
    card: { last4: '0341' },
    payment: { state: 'UNPAID' },
  });
  await late.rider.post(`${late.url}/pay`, { paymentMethodId: late.last.paymentMethodId });

  const awaited = await meet('onLaterBill');
  expect(await awaited.payments()).toMatchObject([{ state: 'AWAITING_CASH' }, { state: 'ON_LATER_BILL' }]);
  await awaited.driver.post(`${awaited.url}/cash`, { received: 900 });
  expect(await awaited.payments()).toMatchObject([{ state: 'PAID' }, { state: 'PAID' }]);

  const carried = await meet('carried');
  const retried = await carried.driver.post(`${carried.url}/cash`, { received: 5.5 });
  expect(retried.body.payment).toMatchObject({ state: 'CARRIED', owed: 5.5 });

  const underWay = await meet('underWay');
  expect(underWay.last.payment).toMatchObject({ state: 'NOT_BILLED', carriedDebt: 3 });
  expect((await underWay.driver.post(`${underWay.url}/end`)).body.cashDue).toBe(14);

  const [owed] = await server.ctx.db.query({
    text: `select method from payments join users on users.id = payer_id where deleted_at is not null`,
  });
  expect(owed).toEqual({ method: { type: 'CARD', card: null } });
  await checkBooks(server);
});
