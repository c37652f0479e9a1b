import type { Page } from '@playwright/test';
import { movedBy } from '@ride-hailing/domain/geo';
import { MINUTE_MS, NO_SHOW_WAIT_MS } from '@ride-hailing/domain/timings';
import { DAKAR, newDriver, newRider } from '../backend/test/people';
import { northOf, started } from '../backend/test/rides';
import { expect, test } from './support/fixtures';
import { enrolDriver } from './support/operations';
import { newPhoneContext, Phone } from './support/phone';
import { HANDSETS, handsetsFor, inspectorOf, like } from './support/screen-walk';

const NUMBER = '+221771234567';
const DRIVER = { phone: NUMBER, firstName: 'Mouhamadou Abdoulaye Cheikh Ibrahima', cityId: 'dakar' };
const RIDER_NAME = 'Marie-Antoinette Ndèye Fatoumata';
const NOTE = 'Portail bleu derrière la pharmacie, en face de la grande mosquée';
const PICKUP = { ...DAKAR, label: 'Université Cheikh Anta Diop, avenue Cheikh Anta Diop' };
const AIRPORT = {
  lat: 14.671,
  lng: -17.067,
  label: 'Aéroport international Blaise-Diagne, hall des départs',
};

/** Drawing it in software would take most of the walk's time, and the rider's walk runs axe on it. */
async function withholdMap(page: Page) {
  if (!process.env.SCREENSHOT_DIR) await page.route('**/browser-map-*.js', () => undefined);
}

async function dragSheet(page: Page, downBy: number) {
  const { x, y, width } = (await page.getByTestId('sheet').boundingBox())!;
  await page.mouse.move(x + width / 2, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 10 + downBy, { steps: 4 });
  await page.mouse.up();
}

for (const handset of handsetsFor('en-360')) {
  test(`sign-in and Account pass axe (${handset})`, async ({ service, openPhone, watchdog }) => {
    watchdog.allow(/status of 4\d\d.*\/(auth\/otp\/verify|account)/);
    const phone = await openPhone({ at: null, ...HANDSETS[handset] });
    const { account, auth, common, driver, errors } = phone.words;
    const inspect = inspectorOf(phone, `account-${handset}`);
    await withholdMap(phone.page);
    await phone.page.goto(`${service.url}/app/any/deep/address`);
    await phone.type(auth.phone, '0612');
    await phone.tap(common.continue);
    await inspect('sign-in', errors.INVALID_PHONE);
    await phone.tap(like(auth.countryButton));
    await inspect('countries', auth.chooseCountry);
    await phone.tap(new RegExp(auth.countries.SN), 'radio');
    await phone.type(auth.phone, '771234567');
    await phone.tap(common.continue);
    await phone.sees(auth.code.title);
    await expect.poll(() => service.codeSentTo(NUMBER)).not.toBe('');
    const code = service.codeSentTo(NUMBER);
    await phone.type(auth.code.label, code === '000000' ? '111111' : '000000');
    await inspect('code', errors.WRONG_CODE);
    await phone.type(auth.code.label, code);
    await phone.type(auth.profile.firstName, DRIVER.firstName);
    await phone.type(auth.profile.referralCode, 'ZZZZZZ');
    await phone.tap(common.continue);
    await inspect('profile', errors.REFERRAL_CODE_NOT_FOUND);
    await phone.type(auth.profile.referralCode, '');
    await phone.tap(common.continue);
    await phone.sees(common.tabs.account);

    await enrolDriver(service, { ...DRIVER, verificationStatus: 'PENDING' });
    await phone.tap(common.tabs.account, 'tab');
    await inspect('account', account.applicationStatus.PENDING);
    await phone.tap(new RegExp(account.driverApplication));
    await inspect('application', driver.blocked.PENDING.title);
    await phone.tap(common.back);
    await phone.tap(account.editName);
    await phone.type(auth.profile.firstName, 'Mouhamadou');
    await inspect('name', common.save);
    await phone.tap(common.close);
    await inspect('discard', common.discard.question);
    await phone.tap(common.discard.confirm);
    await phone.tap(new RegExp(account.language));
    await inspect('language', 'Français');
    await phone.tap(common.close);
    await phone.tap(account.signOut);
    await inspect('sign-out', account.signOutQuestion);
    await phone.tap(common.cancel);
    await phone.tap(account.delete.action);
    await inspect('delete', account.delete.question);
    await phone.tap(account.delete.confirm);
    await inspect('deleted', account.delete.done);
  });
}

for (const handset of handsetsFor('fr-360')) {
  test(`a driver's shift in Dakar passes axe (${handset})`, async ({ service, openPhone, watchdog }) => {
    // The token expires during the trip, and the network is cut while the map may still be loading.
    watchdog.allow(/status of 401/, /ERR_INTERNET_DISCONNECTED/, /Worker failed to load/);
    await enrolDriver(service, DRIVER);
    const phone = await openPhone({ at: movedBy(DAKAR, 1500, 20), ...HANDSETS[handset] });
    const { account, common, driver, shift } = phone.words;
    const inspect = inspectorOf(phone, `driver-${handset}`);
    const rider = await newRider(service);
    await rider.send('PATCH', '/account', { firstName: RIDER_NAME });

    async function offerRide(pickup = PICKUP, destination = AIRPORT) {
      const { options } = (await rider.post('/estimates', { pickup, destination })).body;
      const { quoteId } = options.find(({ kind }: { kind: string }) => kind === 'VTC');
      await rider.post('/rides', { quoteId, paymentMethodId: rider.id, pickupNote: NOTE });
      // The search goes on only as the server's clock moves, and may have to wait for the next ping.
      await expect(async () => {
        await service.advance(500);
        await expect(phone.text(driver.offer.title)).toBeVisible({ timeout: 1000 });
      }).toPass({ timeout: 30_000 });
    }

    await withholdMap(phone.page);
    await phone.signIn(NUMBER);
    await expect(phone.page.locator('html')).toHaveAttribute('lang', handset.slice(0, 2));
    await phone.tap(common.tabs.account, 'tab');
    await inspect('account', account.driverModeHint);
    await phone.tap(account.driverMode, 'switch');
    await inspect('offline', driver.home.ready);
    await phone.tap(driver.home.goOnline, 'switch');
    await inspect('online', driver.home.waiting);

    await offerRide();
    await inspect('offer', driver.offer.title);
    // An offer lasts 15 s on the phone's own clock, which axe may have used up, so the ride is a second one.
    await rider.post(`/rides/${(await rider.get('/rides/active')).ride.id}/cancel`);
    await phone.sees(driver.home.waiting);
    await offerRide();
    await phone.tap(driver.offer.accept);
    await inspect('to-pickup', driver.trip.toPickup);
    await dragSheet(phone.page, 200);
    await expect(phone.control(driver.trip.breakdown)).not.toBeInViewport();
    await dragSheet(phone.page, -200);
    await expect(phone.control(driver.trip.breakdown)).toBeInViewport();
    await phone.tap(driver.trip.breakdown);
    await inspect('breakdown', driver.trip.breakdownTitle);
    await phone.tap(driver.trip.keepRide);
    await phone.tap(driver.trip.arrived);
    await inspect('far', driver.trip.farMessage);
    await phone.tap(driver.trip.farConfirm);
    await phone.moveTo(PICKUP);
    await inspect('waiting', like(driver.trip.noShowIn));
    await service.advance(NO_SHOW_WAIT_MS);
    await phone.page.reload({ waitUntil: 'commit' });
    await inspect('no-show', driver.trip.noShow);
    await phone.setOffline(true);
    await phone.tap(driver.trip.start);
    await inspect('start-unsent', like(shift.unsent.start.waiting));
    await phone.setOffline(false);
    await inspect('start-to-send', shift.unsent.start.ask);
    await phone.tap(shift.unsent.send);
    await expect(phone.text(shift.unsent.start.title)).toBeHidden();
    await inspect('on-trip', driver.trip.toDestination);
    await phone.tap(driver.trip.end);
    await inspect('early-end', driver.trip.earlyMessage);
    await phone.tap(driver.trip.notYet);

    await phone.page.goto('about:blank');
    await service.advance(55 * MINUTE_MS);
    await phone.moveTo(AIRPORT);
    await phone.reopenAt(`${service.url}/app`);
    await phone.sees(/· 0\sm$/);
    await phone.setOffline(true);
    await phone.tap(driver.trip.end);
    await inspect('unsent', driver.provisional.title);
    await phone.setOffline(false);
    await expect(phone.text(common.offline)).toBeHidden();
    await inspect('end-to-send', shift.unsent.end.ask);
    await phone.tap(common.retry);
    await inspect('cash', driver.cash.due);
    await phone.tap(driver.cash.other);
    await phone.type(driver.cash.received, '5000');
    await inspect('cash-short', like(driver.cash.short));
    await phone.tap(/20\W000/);
    await inspect('cash-change', driver.cash.change);
    await phone.tap(driver.cash.changeGiven);

    await phone.sees(driver.home.waiting);
    await offerRide(AIRPORT, PICKUP);
    await phone.tap(driver.offer.accept);
    await phone.sees(driver.trip.toPickup);
    await rider.post(`/rides/${(await rider.get('/rides/active')).ride.id}/cancel`);
    await inspect('cancelled', driver.cancelled.title);
    await phone.tap(common.done);

    await phone.tap(common.tabs.earnings, 'tab');
    await inspect('earnings', driver.earnings.today);
    await phone.tap(driver.earnings.week, 'radio');
    await phone.text(AIRPORT.label).scrollIntoViewIfNeeded();
    await inspect('earnings-week', driver.earnings.owes);
    await phone.tap(phone.words.balance.open);
    await inspect('balance', phone.words.balance.lines.DRIVER.CASH);
    await phone.tap(common.back);
  });
}

const SHARE_TEXTS = {
  en: {
    eta: /^Arriving in \d+\smin$/,
    near: /^Arriving in 1\smin$/,
    stale: 'Updating location…',
    ended: 'Trip ended',
  },
  fr: {
    eta: /^Arrivée dans \d+\smin$/,
    near: /^Arrivée dans 1\smin$/,
    stale: 'Mise à jour de la position…',
    ended: 'Trajet terminé',
  },
};

// The acceptance check of trip sharing reads the page in English.
for (const handset of handsetsFor('fr-360')) {
  test(`a shared trip is followed to its end (${handset})`, async ({ service, browser, watchdog }) => {
    const texts = SHARE_TEXTS[handset.startsWith('fr') ? 'fr' : 'en'];
    const [rider, driver] = [
      await newRider(service),
      await newDriver(service, { at: DAKAR, cityId: 'dakar' }),
    ];
    const ride = await started(rider, driver, { pickup: DAKAR });
    const link = (await rider.post('/share-links', { rideId: ride.id })).body;

    const context = await newPhoneContext(browser, { at: null, ...HANDSETS[handset] });
    watchdog.watch(context);
    const page = await context.newPage();
    const inspect = inspectorOf(new Phone(page, () => undefined), `share-${handset}`);
    /** The page is fed on the server's clock, once its socket is connected. */
    const feedUntil = (text: string | RegExp) =>
      expect(async () => {
        await service.advance(2000);
        await expect(page.getByText(text)).toBeVisible({ timeout: 1000 });
      }).toPass();

    const mapCode = new Promise<() => Promise<void>>(
      (resolve) => void page.route('**/trip-map.js', (route) => resolve(() => route.continue())),
    );
    await page.goto(link.url);
    await expect(page.getByText('AB-123-CD')).toBeVisible();
    await inspect('before-map', texts.eta);
    await (
      await mapCode
    )();
    const car = page.locator('.car');
    await expect(car).toBeVisible();
    const before = (await car.boundingBox())!;
    await inspect('map', texts.eta);

    await driver.ping(northOf(DAKAR, 3900));
    await feedUntil(texts.near);
    await expect.poll(async () => (await car.boundingBox())!.y).toBeLessThan(before.y - 100);
    await service.advance(MINUTE_MS);
    await inspect('stale', texts.stale);

    await driver.post(`/rides/${ride.id}/end`);
    await feedUntil(texts.ended);
    await inspect('ended', texts.ended);
    await expect(page.getByText('AB-123-CD').or(car).filter({ visible: true })).toHaveCount(0);
    await context.close();
  });
}
