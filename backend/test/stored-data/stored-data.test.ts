import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup } from '../../src/backup/restore-backup';
import { createDatabase } from '../../src/platform/database/database';
import { call, newRider } from '../people';
import { freshPool, startServer } from '../server';
import { FRIEND_NAME, PHONES } from './story';

const releases = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.tar.gz'));

// A released file is never written again: if this fails, a migration is missing or wrong.
test.each(releases)('the data of %s is still understood, and its ride goes on', async (name) => {
  const [pool, dataDir] = [await freshPool(), mkdtempSync(path.join(tmpdir(), 'ride-hailing-'))];
  const store = { db: createDatabase(pool), dataDir, isDemo: false };
  const { createdAt } = await restoreBackup(store, path.join(import.meta.dirname, name));
  rmSync(dataDir, { recursive: true });
  vi.setSystemTime(createdAt);
  const server = await startServer({ pool }).finally(vi.useRealTimers);
  onTestFinished(server.close);

  const friend = await newRider(server, PHONES.friend);
  expect(await friend.get('/account')).toMatchObject({
    firstName: FRIEND_NAME,
    balances: expect.arrayContaining([{ currency: 'XOF', amount: 1500 }]),
  });
  expect((await friend.get('/rides')).items).toMatchObject([
    { status: 'NO_DRIVER', currency: 'XOF' },
    { status: 'CANCELLED', cancelledBy: 'RIDER' },
    { status: 'COMPLETED', paymentType: 'CARD', paymentStatus: 'PAID', finalFare: 11 },
  ]);
  expect(await friend.get('/payment-methods')).toMatchObject([{ type: 'CASH' }, { last4: '4242' }]);

  const debtor = await newRider(server, PHONES.debtor);
  expect((await debtor.get('/rides')).items).toMatchObject([{ paymentStatus: 'UNPAID', splitCount: 2 }]);
  expect((await debtor.get('/account')).balances).toEqual([{ currency: 'EUR', amount: -6 }]);

  const referrer = await newRider(server, PHONES.referrer);
  expect(await referrer.get('/referrals')).toMatchObject({ friendsWhoRode: 1, totals: [{ amount: 5 }] });
  const { ride } = await referrer.get('/rides/active');
  const { link } = await referrer.get(`/share-links?rideId=${ride.id}`);
  expect((await call(server, null, 'GET', `/share/${link.token}`)).body).toMatchObject({
    plate: 'AB-123-CD',
  });

  const chauffeur = await newRider(server, ride.driver.phone);
  expect((await chauffeur.post(`/rides/${ride.id}/end`)).body).toMatchObject({ finalFare: 11, cashDue: 6 });
  expect((await chauffeur.post(`/rides/${ride.id}/cash`, { received: 6 })).body.paymentStatus).toBe('PAID');
});
