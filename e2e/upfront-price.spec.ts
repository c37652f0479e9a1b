import { newDriver, newRider, ops, PARIS } from '../backend/test/people';
import { accepted, finish } from '../backend/test/rides';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function previewDestination(phone: Phone, name: string) {
  await phone.tap('Change destination');
  await phone.page.getByRole('textbox').fill(name);
  await phone.page.getByRole('button', { name }).first().click();
  await phone.tap('Confirm destination');
}

test('an expired quote is renewed, and booked only once its new price has been seen', async ({
  service,
  openPhone,
  watchdog,
}) => {
  watchdog.allow(/status of 409/);
  const phone = await openPhone({ at: PARIS });
  await phone.signUp('+33612345678', 'Awa');
  await phone.chooseDestination('Gare du Nord');
  await phone.sees(/^Never more than/);
  const rule = {
    cityId: 'paris',
    kind: 'VTC',
    baseFare: 20,
    perKm: 0,
    perMin: 0,
    minimumFare: 7,
    commissionRate: 0.15,
  };
  await ops(service, 'PUT', '/ops/fare-rules', rule);
  await service.advance(301_000);
  await phone.tap('Request');
  await phone.sees(/^The price has changed/, '€18.00–€23.00');
  await phone.tap('Request');
  await phone.sees('Finding your driver');
});

test('a new destination moves the cap before Start and lifts it after', async ({ service, openPhone }) => {
  const phone = await openPhone({ at: PARIS });
  await phone.signUp('+33612345678', 'Awa');
  const driver = await newDriver(service);
  const ride = await accepted(await newRider(service, '+33612345678'), driver);
  await previewDestination(phone, 'Tour Eiffel');
  await phone.sees(/^Your new limit is/);
  await phone.tap('Confirm new destination');
  await phone.sees('Destination changed');
  expect((await driver.heard('ride:status')).at(-1)).toMatchObject({
    destination: { label: 'Tour Eiffel' },
    destinationChanged: false,
  });

  for (const step of ['arrive', 'start']) await driver.post(`/rides/${ride.id}/${step}`);
  await phone.sees('On trip');
  await previewDestination(phone, 'Gare du Nord');
  await phone.sees(/will no longer apply/);
  await phone.tap('Confirm new destination');
  await phone.sees('Destination changed: you pay for the actual distance and time');
  const { finalFare, estimateHigh } = await finish(service, driver, ride, 9000);
  expect(finalFare).toBeGreaterThan(estimateHigh);
});
