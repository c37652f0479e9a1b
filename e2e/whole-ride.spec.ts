import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { expect, test } from './support/fixtures';
import { listenTo } from './support/loudspeaker';
import { enrolDriver, VEHICLE } from './support/operations';
import type { Phone } from './support/phone';

const HOTEL_DE_VILLE = { lat: 48.8566, lng: 2.3522 };
const BASTILLE = { lat: 48.8532, lng: 2.3691 };
const GARE_DU_NORD = { lat: 48.88, lng: 2.355 };
const DRIVER = { phone: '+33698765432', firstName: 'Karim' };

/** The first amount in euros on the screen after these words. */
async function eurosAfter(phone: Phone, words: string): Promise<string> {
  await phone.sees(new RegExp(words));
  const screen = await phone.page.locator('body').innerText();
  return screen.slice(screen.indexOf(words)).match(/€\d+\.\d\d/)![0];
}

test('a rider and a driver go from sign-up to a paid cash fare', async ({ service, openPhone }) => {
  await enrolDriver(service, DRIVER);
  const driver = await openPhone({ at: BASTILLE });
  const rider = await openPhone({ at: HOTEL_DE_VILLE });

  await driver.signIn(DRIVER.phone);
  await driver.goOnline();
  await rider.signUp('+33612345678', 'Awa');
  await rider.chooseDestination('Gare du Nord');
  await rider.tap(/VTC/, 'radio');
  const ceiling = await eurosAfter(rider, 'Never more than');
  const isRinging = await listenTo(driver.page);
  await rider.tap('Request');

  await driver.sees('New request', 'Cash', 'Gare du Nord', new RegExp(`Fare €.+–${ceiling}`));
  await expect.poll(isRinging, { intervals: [100] }).toBe(true);
  await driver.tap('Accept');
  await rider.sees('Your driver is on the way', 'Karim', VEHICLE.plate, 'Verified driver');
  await driver.sees('Drive to the pickup', 'Awa');

  await service.advance(4 * MINUTE_MS);
  await driver.moveTo(HOTEL_DE_VILLE);
  await driver.sees(/· 0\sm$/);
  await driver.tap('Arrived');
  await rider.sees('Your driver is here');
  await driver.tap('Start trip');
  await rider.sees('On trip');

  // The driver's app is closed for the drive, and reopens on the trip.
  await driver.sees('Drive to the destination');
  await driver.page.goto('about:blank');
  await service.advance(9 * MINUTE_MS);
  await driver.moveTo(GARE_DU_NORD);
  await driver.reopenAt(`${service.url}/app`);
  await driver.sees(/· 0\sm$/);
  await driver.doubleTap(driver.control('End trip'), driver.control('Cash collected'));

  const due = await eurosAfter(driver, 'Cash to collect');
  expect(await eurosAfter(rider, 'Amount to hand over')).toBe(due);
  expect(Number(due.slice(1))).toBeLessThanOrEqual(Number(ceiling.slice(1)));
  await driver.sees(/^Time \(9\smin\)$/, /^Distance \([2-4]\.\d\skm\)$/);
  await rider.sees('Your driver will confirm the cash.');
  await driver.doubleTap(driver.control('Cash collected'), driver.control('Go offline', 'switch'));
  await rider.sees(`Your driver recorded ${due}.`);

  await rider.tap('5 stars', 'radio');
  await rider.tap('Done');
  await rider.tap('Trips', 'tab');
  await rider.sees('Gare du Nord', due);

  await driver.sees("You're online");
  await driver.tap('Go offline', 'switch');
  await driver.tap('Earnings', 'tab');
  await driver.sees('Gare du Nord', 'Gross', due);
});
