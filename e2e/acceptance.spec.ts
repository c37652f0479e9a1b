import { DAKAR, newDriver, newRider, ops, PARIS } from '../backend/test/people';
import { accepted, finish, northOf, request, started } from '../backend/test/rides';
import { CHECK_4_RULE } from '../backend/test/tariffs';
import { expect, test } from './support/fixtures';
import { enrolDriver } from './support/operations';
import type { Phone, PhoneOptions } from './support/phone';
import type { Service } from './support/service';

/** One rider, both on a phone and as a client of the API that sets the scene. */
async function riderAt(service: Service, openPhone: (options: PhoneOptions) => Promise<Phone>, at = PARIS) {
  const phone = await openPhone({ at });
  await phone.signUp('+33612345678', 'Awa');
  return { phone, rider: await newRider(service, '+33612345678') };
}

async function openFromAccount(phone: Phone, row: RegExp) {
  await phone.tap('Account', 'tab');
  await phone.tap(row);
}

test('1. New user signs up', async ({ service, openPhone }) => {
  const { phone } = await riderAt(service, openPhone);
  await phone.tap('Trips', 'tab');
  await phone.sees(/^No trips/);
  await openFromAccount(phone, /^Payment methods/);
  await expect(phone.page.getByRole('radio')).toHaveText([/Cash/]);
});

test('2. Cards allowed', async ({ service, openPhone }) => {
  const { phone } = await riderAt(service, openPhone);
  await openFromAccount(phone, /^Payment methods/);
  await phone.tap('Add card');
  await phone.type('Card number', '4242424242424242');
  await phone.page.getByRole('textbox', { name: /^Expir/ }).fill(`12${(new Date().getFullYear() + 2) % 100}`);
  await phone.page.getByRole('textbox', { name: /CVC|Security/ }).fill('123');
  await phone.tap(/^Save/);
  await phone.tap(/4242/, 'radio');
  await expect(phone.control(/4242/, 'radio')).toBeChecked();
});

test('3. Cards not allowed', async ({ service, openPhone }) => {
  const { phone } = await riderAt(service, openPhone, DAKAR);
  await openFromAccount(phone, /^Payment methods/);
  await expect(phone.control(/Cash/, 'radio')).toBeChecked();
  await expect(phone.control('Add card')).toBeHidden();
});

test('4. Fare estimate matches the formula', async ({ service, openPhone }) => {
  await ops(service, 'PUT', '/ops/fare-rules', CHECK_4_RULE);
  service.ctx.atlas.route = async () => ({ distanceM: 5000, polyline: '', approximate: true });
  service.ctx.pace.durationS = () => 600;
  const { phone } = await riderAt(service, openPhone);
  await phone.chooseDestination('Gare du Nord');
  await phone.sees('€9.00–€11.50', /^Never more than €11\.50/);
});

for (const [city, at, station, rows] of [
  ['Brussels', { lat: 50.8505, lng: 4.3488 }, 'Gare du Midi', [/LVC/, /Taxi/i]],
  ['Lyon', { lat: 45.7485, lng: 4.8467 }, 'Part-Dieu', [/VTC/, /Taxi/i]],
] as const) {
  test(`5. LVC only in Belgium: ${city}`, async ({ service, openPhone }) => {
    const { phone } = await riderAt(service, openPhone, { ...at, label: city });
    await phone.chooseDestination(station);
    await expect(phone.control(/LVC|VTC|Taxi/i, 'radio')).toHaveText([...rows]);
  });
}

test('6. Cash split', async ({ service, openPhone }) => {
  await ops(service, 'PUT', '/ops/fare-rules', { ...CHECK_4_RULE, baseFare: 13, perKm: 0, perMin: 0 });
  const { phone, rider } = await riderAt(service, openPhone);
  const driver = await newDriver(service);
  const ride = await started(rider, driver, { splitCount: 2 });
  await phone.sees('On trip');
  await finish(service, driver, ride, 400);
  await phone.sees('€13.00', '€6.50 each');
});

test('7. Unverified driver', async ({ service, openPhone }) => {
  await enrolDriver(service, { phone: '+33698765432', firstName: 'Karim', verificationStatus: 'PENDING' });
  const phone = await openPhone({ at: PARIS });
  await phone.signIn('+33698765432');
  await openFromAccount(phone, /^Driver application/);
  await phone.sees('Verification pending');
  await expect(phone.control('Go online', 'switch')).toBeDisabled();
});

test('8. No driver found', async ({ service, openPhone }) => {
  const { phone, rider } = await riderAt(service, openPhone);
  await request(rider);
  await phone.sees('Finding your driver');
  await service.advance(90_000);
  await phone.sees('No driver available, try again');
});

test('9. Trip sharing', async ({ service, openPhone, page }) => {
  const { phone, rider } = await riderAt(service, openPhone);
  const driver = await newDriver(service);
  const ride = await started(rider, driver);
  await phone.tap('Share trip');
  await expect(phone.control('Stop sharing')).toBeVisible();
  await page.goto((await rider.get(`/share-links?rideId=${ride.id}`)).link.url);
  await expect(page.getByText('AB-123-CD')).toBeVisible();
  await expect(page.locator('.car')).toBeVisible();
  await driver.ping(northOf(PARIS, 3990));
  await expect(async () => {
    await service.advance(2000);
    await expect(page.getByText('Arriving in 1 min')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await driver.post(`/rides/${ride.id}/end`);
  await service.advance(2000);
  await expect(page.getByText('Trip ended')).toBeVisible();
});

test('10. Referral reward', async ({ service, openPhone }) => {
  const { phone, rider } = await riderAt(service, openPhone);
  const [friend, driver] = [await newRider(service), await newDriver(service)];
  await friend.send('PATCH', '/account', { referralCode: (await rider.get('/referrals')).code });
  await finish(service, driver, await started(friend, driver), 400);
  await openFromAccount(phone, /^Refer friends/);
  await phone.sees('1 friend', '€5.00');
});

test('11. Offline request blocked', async ({ service, openPhone }) => {
  const { phone } = await riderAt(service, openPhone);
  await phone.chooseDestination('Gare du Nord');
  await expect(phone.control('Request')).toBeEnabled();
  await phone.setOffline(true);
  await phone.sees(/^Offline/);
  await expect(phone.control('Request')).toBeDisabled();
});

test('12. Free cancellation', async ({ service, openPhone }) => {
  const { phone, rider } = await riderAt(service, openPhone);
  const { id } = await accepted(rider, await newDriver(service));
  await service.advance(60_000);
  await phone.tap('Cancel ride');
  await phone.tap('Yes, cancel');
  await phone.sees('Ride cancelled. No fee was charged.');
  expect(await rider.get(`/rides/${id}`)).toMatchObject({ status: 'CANCELLED', cancellationFee: 0 });
});
