import { testPageVault } from '../backend/src/payments/test-vault';
import { newDriver, PARIS } from '../backend/test/people';
import { finish } from '../backend/test/rides';
import { expectAccessible } from './support/accessibility';
import { Desk } from './support/desk';
import { expect, test } from './support/fixtures';
import { HANDSETS } from './support/screen-walk';

test.use({ vault: testPageVault });

test("a card is saved and its hold approved on the bank's pages, and is refunded once from two desks", async ({
  service,
  openPhone,
  watchdog,
  page,
  context,
}) => {
  watchdog.allow(/status of 409/, /ERR_FAILED/);
  const phone = await openPhone({ at: PARIS, ...HANDSETS['en-360'] });
  const sentToService: string[] = [];
  phone.page.on('request', (request) => {
    if (!request.url().includes('/test-bank/')) sentToService.push(request.postData() ?? '');
  });
  await phone.signUp('+33612345678', 'Awa');
  await phone.chooseDestination('Gare du Nord');
  await phone.tap(/^Payment: /);
  await phone.tap('Add card');
  await phone.page.getByLabel('Card number').fill('4000002760003184');
  await phone.page.getByLabel('Expiry').fill('12/40');
  await phone.page.getByLabel('CVC').fill('123');
  await phone.tap(/^Save/);

  await phone.sees(/3184$/, /will be held on your card/);
  const driver = await newDriver(service);
  await phone.tap('Request');
  await expect(phone.control(/^Approve/)).toBeVisible();
  await phone.page.goBack();
  await phone.sees('Confirm with your bank');
  await expectAccessible(phone.page, 'bank');
  await phone.tap('Open the bank’s page');
  await phone.tap(/^Approve/);
  await phone.sees('Finding your driver', /is held on your card/);
  expect(sentToService.join()).not.toContain('4000002760003184');

  const { ride } = await driver.answer('request:accept');
  for (const step of ['arrive', 'start']) await driver.post(`/rides/${ride.id}/${step}`);
  await finish(service, driver, ride, 400);
  await phone.sees('Card receipt');

  const desks = [
    await Desk.signIn(page, service),
    await Desk.signIn(await context.newPage(), service),
  ] as const;
  for (const desk of desks) {
    await desk.page.goto(`${service.url}/back-office/rides/${ride.id}`);
    await desk.press('Refund to the card');
    await desk.fill({ 'Amount (EUR)': '2,50' });
  }
  const [first, second] = desks;
  await page.route('**/refund?*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await first.press('Send the refund');
  await first.sees(/^The server did not answer/);
  await first.press('Send the refund');
  await first.sees('€2.50 refunded.');
  await second.press('Send the refund');
  await second.sees(/^Nothing was sent/);
  await phone.sees(/^€2\.50 was refunded to your card/);
});
