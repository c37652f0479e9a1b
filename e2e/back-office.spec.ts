import path from 'node:path';
import { PAGE_SIZE } from '@ride-hailing/domain/api/operations';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { call, DAKAR, newDriver, newRider, ops } from '../backend/test/people';
import { PICTURES } from '../backend/test/pictures';
import { finish, started } from '../backend/test/rides';
import { newKey, rideAfter } from '../backend/test/stages';
import { expectAccessible } from './support/accessibility';
import { Desk } from './support/desk';
import { expect, test as base } from './support/fixtures';
import { enrolDriver } from './support/operations';
import { startService, type Service } from './support/service';

const MARKUP = '<img src=x onerror=alert(1)>';
const [LAPTOP, PHONE] = [
  { width: 1280, height: 800 },
  { width: 360, height: 640 },
];

// One server for the three tests, in order, since starting one costs as much as a test.
let shared: Service;
const test = base.extend({ service: ({}, provide) => provide(shared) });
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => void (shared = await startService()));
test.afterAll(() => shared.close());

test.use({ locale: 'en-GB', viewport: LAPTOP });
test.beforeEach(({ watchdog }) => watchdog.allow(/status of 40[019]/));

test('an operator enrols a driver, changes a fare and opens a city', async ({ page, service }) => {
  const reply = await page.goto(`${service.url}/back-office`);
  expect(reply!.headers()['content-security-policy']).toContain("default-src 'none'");
  const desk = new Desk(page);
  await desk.fill({ 'Operations token': 'a guess' });
  await desk.press('Sign in');
  await desk.seesBeside('Operations token', 'This is not the operations token.');
  await expectAccessible(page, 'sign-in');
  await Desk.signIn(page, service);
  await desk.sees(/^No drivers yet/);

  await test.step('a driver is added, verified, given a photo and suspended', async () => {
    const today = new Date().toISOString().slice(0, 10);
    await desk.follow('Add a driver');
    await desk.fill({
      'First name': MARKUP,
      'Mobile number': '0698',
      'Car model': 'Zoe',
      Colour: 'Blue',
      Plate: 'GH-471-JK',
    });
    await page.getByLabel('City').selectOption('Paris');
    await page.getByLabel('VTC').check();
    await desk.press('Save and verify');
    await desk.seesBeside('Mobile number', /with its code/);
    await desk.fill({ 'Mobile number': '+33 6 98 76 54 32', 'Training completed': today });
    await desk.press('Save and verify');
    await desk.seesBeside('Last check', 'This date is needed to verify a driver.');
    await expectAccessible(page, 'a refused driver');
    await desk.fill({ 'Last check': today });
    await desk.press('Save and verify');
    await desk.sees(MARKUP, 'Verified');

    const choose = (buffer: Buffer) =>
      page.getByLabel('Choose a photo').setInputFiles({ name: 'face.png', mimeType: 'image/png', buffer });
    await choose(Buffer.from('not a picture'));
    await desk.sees(/^This file is not a picture/);
    await choose(PICTURES['image/png']);
    await expect(page.getByAltText(`Photo of ${MARKUP}`)).toHaveJSProperty('naturalWidth', 320);

    await desk.confirm('Suspend');
    await desk.follow('Drivers');
    await page.getByRole('searchbox').fill('gh 471');
    await desk.press('Search');
    await expect(desk.row(MARKUP)).toContainText('Suspended');
    await desk.press('Verified');
    await desk.sees(/^No driver matches/);
  });

  await test.step('a fare is typed with decimal commas and previewed before it is saved', async () => {
    await desk.follow('Cities and fares', 'Lyon');
    const fare = desk.card('VTC fare');
    await desk.fill(
      { 'Base fare (EUR)': '2', 'Per kilometre (EUR)': '1,000', 'Per minute (EUR)': '0,305' },
      fare,
    );
    await desk.press('Save', fare);
    await desk.seesBeside('Per kilometre (EUR)', /^This could mean 1000 or 1\./, fare);
    await desk.fill(
      { 'Per kilometre (EUR)': '1,0', 'Minimum fare (EUR)': '7', 'Commission (%)': '12,5' },
      fare,
    );
    await desk.press('Save', fare);
    await desk.seesBeside('Per minute (EUR)', /multiple of 0\.01/, fare);
    await desk.fill({ 'Per minute (EUR)': '0,3' }, fare);
    await expect(fare).toContainText(/€9.00–€11.50.*€10.00.*€8.75.*€1.25/);

    page.once('dialog', (question) => question.dismiss());
    await desk.follow('Rides');
    const address = page.url();
    const askedOnBack = page.waitForEvent('dialog').then((question) => question.dismiss());
    await page.evaluate('history.back()');
    await askedOnBack;
    await expect(page).toHaveURL(address);
    await desk.press('Save', fare);
    await expect
      .poll(async () => (await ops(service, 'GET', '/ops/changes')).body.items[0].details)
      .toMatchObject({ cityId: 'lyon', perKm: 1, perMin: 0.3, commissionRate: 0.125 });
    await expect(fare.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  await test.step("a colleague's edit of the same fare is shown, and not undone", async () => {
    const storedRule = async () =>
      (await ops(service, 'GET', '/ops/cities')).body.items.find(({ id }) => id === 'lyon').fareRules.at(-1);
    const fare = desk.card('VTC fare');
    await desk.fill({ 'Base fare (EUR)': '3' }, fare);
    await ops(service, 'PUT', '/ops/fare-rules', { ...(await storedRule()), commissionRate: 0.2 });
    await desk.press('Save', fare);
    await desk.sees(/^Nothing was saved, because this was changed meanwhile/);
    await expect(fare.getByLabel('Commission (%)')).toHaveValue('20');
    await desk.press('Save', fare);
    await expect.poll(storedRule).toMatchObject({ baseFare: 3, commissionRate: 0.2 });
    await desk.sees('Saved');
  });

  await test.step('a city is added, and opens once it has a fare', async () => {
    await desk.follow('Cities and fares', 'Add a city');
    await desk.fill({
      Name: 'Saint-Louis',
      Identifier: 'dakar',
      Country: 'sn',
      'Centre’s latitude': '16,018',
      'Centre’s longitude': '-16,489',
      'Radius (km)': '12',
    });
    await page.getByLabel('Time zone').selectOption('Africa/Dakar');
    await page.getByLabel('Currency').selectOption('XOF');
    await desk.fill({ 'Smallest coin (XOF)': '50', 'Referral reward (XOF)': '1 000' });
    await page.getByLabel('Taxi').check();
    await desk.press('Save');
    await desk.seesBeside('Identifier', 'Another city has this identifier.');
    await desk.fill({ Identifier: 'saint-louis' });
    await desk.press('Save');

    await desk.press('Open the city');
    await desk.press('Open the city', desk.dialog);
    await desk.sees('Save a TAXI fare first.');
    await desk.press('Go back');
    const fare = desk.card('Taxi fare');
    const amounts = { 'Base fare (XOF)': '400', 'Per kilometre (XOF)': '150', 'Per minute (XOF)': '25' };
    await desk.fill({ ...amounts, 'Minimum fare (XOF)': '700', 'Commission (%)': '15' }, fare);
    await Promise.all([page.waitForResponse(/fare-rules/), desk.press('Save', fare)]);
    await desk.confirm('Open the city');
    expect((await call(service, null, 'GET', '/cities')).body).toContainEqual(
      expect.objectContaining({
        id: 'saint-louis',
        centre: { lat: 16.018, lng: -16.489 },
        referralReward: 1000,
      }),
    );
  });

  await desk.follow('Log');
  await expect(desk.row('Driver saved').first()).toContainText(MARKUP);
  await expect(desk.row('Fare saved').last()).toContainText('Commission 12.5%');
  await desk.press('Sign out');
  await page.reload();
  await desk.sees('Operations token');
});

test('an operator deals with stuck and disputed rides, and settles', async ({ page, service, watchdog }) => {
  const [waiting, stuck] = [await rideAfter(service, 'accept'), await rideAfter(service, 'start')];
  const [disputed, unpaid] = [await rideAfter(service, 'cash'), await rideAfter(service, 'cash')];
  await disputed.rider.post(`/rides/${disputed.id}/dispute`, { note: MARKUP });
  const desk = await Desk.signIn(page, service);
  async function openRide(filter: string, { id }: { id: string }) {
    await desk.follow('Rides');
    await desk.press(filter);
    await desk.follow(`Ride ${id.slice(-6).toUpperCase()}`);
  }

  await openRide('Driver on the way', waiting);
  await desk.confirm('Cancel the ride');
  await desk.sees('Cancelled by operations');

  await openRide('On trip', stuck);
  await desk.confirm('End the trip');
  await openRide('Flagged', stuck);
  await desk.sees('Operations ended the trip.');
  await desk.confirm('Mark as reviewed');
  await desk.sees('Reviewed flags', 'Awaiting the driver');
  await desk.confirm('Correct the cash');
  await desk.sees('Paid');

  await openRide('Disputed', disputed);
  await desk.sees(MARKUP);
  await test.step('a correction has a bound, and shows what it moves before it is made', async () => {
    await desk.sees('Stated by the driver');
    await desk.press('Correct the cash');
    await desk.fill({ 'Cash received (EUR)': '1100' });
    await desk.press('Correct the cash', desk.dialog);
    await desk.seesBeside('Cash received (EUR)', 'At most 33.');
    await desk.fill({ 'Cash received (EUR)': '10,50' });
    await expect(desk.dialog).toContainText(/Rider\+€10.50New balance: −€0.50Driver−€10.50/);
    await desk.press('Correct the cash', desk.dialog);
    await desk.sees('Set by operations');
  });
  await expect(desk.card('Payment')).toContainText('Still owed€0.50');
  await expect(desk.card('Ledger')).toContainText('Correction');

  await openRide('Completed', unpaid);
  await desk.confirm('Waive the payment');
  expect((await unpaid.rider.get(`/rides/${unpaid.id}`)).paymentStatus).toBe('WAIVED');

  await test.step('a settlement whose reply is lost is counted once', async () => {
    watchdog.allow(/ERR_CONNECTION_RESET/);
    const balance = async () => (await disputed.driver.get('/driver/earnings')).balances[0].amount;
    const before = await balance();
    await desk.follow('Balances');
    await desk.press('Settle', desk.row(disputed.driver.phone));
    await desk.fill({ 'Amount (EUR)': '0,5', Note: 'Receipt 12' });
    await page.route(/settlements/, (route) => route.fetch().then(() => route.abort('connectionreset')), {
      times: 1,
    });
    await desk.press('Record the settlement');
    await desk.sees(/^The server did not answer/);
    await desk.press('Record the settlement');
    await expect(desk.dialog).toBeHidden();
    expect(await balance()).toBeCloseTo(before + 0.5);
  });

  await test.step('a sum that another desk has just recorded is not recorded again', async () => {
    await desk.press('Settle', desk.row(disputed.driver.phone));
    await expect(desk.dialog).toContainText('Last settlement€0.50 received');
    const sum = { userId: disputed.driver.id, role: 'DRIVER', currency: 'EUR', amount: 0.65, note: '' };
    await ops(service, 'POST', '/ops/settlements', sum, newKey());
    await desk.press('Record the settlement');
    await desk.sees(/^Nothing was recorded, because the balance has changed/);
    await expect(desk.dialog).toContainText('Last settlement€0.65 received');
    await desk.press('Go back');
    await expect(desk.row(disputed.driver.phone).getByRole('strong')).toHaveText('€0.00');
  });

  await test.step('a list that could not load is tried again', async () => {
    await page.route(/ops\/rewards/, (route) => route.abort('connectionreset'), { times: 2 });
    await desk.follow('Referrals');
    await desk.press('Try again');
    await desk.sees('No referred friend has ridden yet.');
  });

  await test.step('a refused token is asked for again, and the log is read past its first page', async () => {
    const settlement = { userId: stuck.rider.id, role: 'RIDER', currency: 'EUR', amount: 1, note: '' };
    for (let count = 0; count < PAGE_SIZE; count++)
      await ops(service, 'POST', '/ops/settlements', settlement, newKey());
    await page.route(
      /ops\/changes/,
      (route) => route.continue({ headers: { authorization: 'Bearer old' } }),
      { times: 1 },
    );
    await desk.follow('Log');
    await desk.fill({ 'Operations token': service.opsToken }, desk.dialog);
    await desk.press('Sign in');
    await desk.press('Show more');
    await expect(desk.row('Receipt 12')).toHaveCount(1);
  });
});

test('every page is accessible, and fits a phone in French', async ({ page, service }) => {
  const [referrer, rider] = [await newRider(service), await newRider(service)];
  const driver = await newDriver(service, { at: DAKAR, cityId: 'dakar' });
  await rider.send('PATCH', '/account', {
    firstName: 'Ndèye Fatou',
    referralCode: (await referrer.get('/referrals')).code,
  });
  const ride = await finish(service, driver, await started(rider, driver, { pickup: DAKAR }));
  await driver.post(`/rides/${ride.id}/cash`, { received: 500 });
  await rider.post(`/rides/${ride.id}/dispute`, {
    note: 'J’ai tout payé, le chauffeur n’avait pas de monnaie.',
  });
  await ops(service, 'POST', `/ops/rides/${(await rideAfter(service, 'start')).id}/end`);
  const lastCheckAt = new Date(service.clock.now() - 400 * DAY_MS).toISOString();
  const late = {
    phone: driver.phone,
    firstName: 'Mouhamadou-Moustapha Abdoulaye',
    cityId: 'dakar',
    lastCheckAt,
  };
  await enrolDriver(service, late);
  const desk = await Desk.signIn(page, service);

  const { SCREENSHOT_DIR } = process.env;
  const addresses = ['drivers', 'drivers/new', `drivers/${driver.id}`, 'rides', `rides/${ride.id}`];
  addresses.push('cities', 'cities/_new', 'cities/dakar', 'rewards', 'changes', 'balances');
  for (const language of SCREENSHOT_DIR ? ['en', 'fr'] : ['fr']) {
    if (language === 'fr') await desk.press('Français');
    async function inspect(name: string) {
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      for (const size of SCREENSHOT_DIR ? [LAPTOP, PHONE] : [PHONE]) {
        await page.setViewportSize(size);
        expect.soft(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(size.width);
        const file = `back-office/${language}-${size.width}-${name}.png`;
        if (SCREENSHOT_DIR) await page.screenshot({ path: path.join(SCREENSHOT_DIR, file), fullPage: true });
      }
      await expectAccessible(page, name);
    }
    for (const address of addresses) {
      await page.evaluate(`history.pushState(null, '', '/back-office/${address}')`);
      await inspect(address.replace('/', '-').slice(0, 11));
    }
    await desk.press(language === 'fr' ? 'Régler' : 'Settle', desk.row(late.firstName));
    await inspect('settlement');
    await page.keyboard.press('Escape');
  }
});
