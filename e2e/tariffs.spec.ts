import { newDriver, newRider, PARIS } from '../backend/test/people';
import { finish, northOf, started } from '../backend/test/rides';
import { Desk } from './support/desk';
import { expect, test } from './support/fixtures';

test.beforeEach(({ watchdog }) => watchdog.allow(/status of 400/));

test('an operator tries a tariff on past rides, and gives it a night rate and a flat fare', async ({
  page,
  service,
}) => {
  const driver = await newDriver(service);
  await finish(service, driver, await started(await newRider(service), driver), 9000);
  const stored = () => service.ctx.tariffs.ruleOf('paris', 'VTC')!;
  const desk = await Desk.signIn(page, service);
  await desk.follow('Cities and fares', 'Paris');
  const fare = desk.card('VTC fare');
  await expect(
    desk.card('How quotes hold').getByRole('img', { name: /^5–10.km: one ride.*100% capped/ }),
  ).toHaveCount(2);

  await desk.press('Add a time band', fare);
  await desk.press('Add a flat fare', fare);
  const airport = northOf(PARIS, 20_000);
  await desk.fill(
    {
      'Booking fee (EUR)': '1,50',
      'Multiply the fare by': '1,2',
      'Name that riders see': 'Airport',
      'Price (EUR)': '56',
      'Zone A: latitude': String(PARIS.lat),
      'Zone A: longitude': String(PARIS.lng),
      'Zone A: radius (km)': '3',
      'Zone B: latitude': String(airport.lng),
      'Zone B: longitude': airport.lat.toFixed(4),
      'Zone B: radius (km)': '2,5',
    },
    fare,
  );
  await desk.press('Save', fare);
  await desk.seesBeside('Zone B: latitude', /outside the city/, fare);
  await desk.fill(
    { 'Zone B: latitude': airport.lat.toFixed(4), 'Zone B: longitude': String(airport.lng) },
    fare,
  );
  await desk.press('Try on the last 30 days', fare);
  await expect(desk.row('Riders paid')).toContainText(/€15\.50€\d\d\.\d0 \(\+/);
  await desk.press('Go back', desk.dialog);
  expect(stored().bookingFeeMinor).toBe(0);
  await desk.press('Save', fare);
  await expect.poll(stored).toMatchObject({
    bookingFeeMinor: 150,
    timeBands: [{ from: '22:00', factorBp: 12_000 }],
    flatFares: [{ fareMinor: 5600, between: [{ radiusM: 3000 }, { radiusM: 2500 }] }],
  });
  await desk.sees('Saved');

  await desk.press('Remove', fare.getByRole('group', { name: 'Time band 1' }));
  await desk.fill({ 'Commission (%)': '100' }, fare);
  await desk.press('Save', fare);
  await expect(desk.dialog).toContainText('Drivers will earn nothing');
  expect(stored().commissionBp).toBe(1500);
  await desk.press('Save anyway', desk.dialog);
  await expect
    .poll(stored)
    .toMatchObject({ commissionBp: 10_000, timeBands: [], flatFares: [{ name: 'Airport' }] });
  await expect(fare.getByRole('group', { name: 'Time band 1' })).toBeHidden();
});
