import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { ops } from '../backend/test/people';
import { BadLink } from './support/bad-link';
import { test as base, expect } from './support/fixtures';
import { enrolDriver, VEHICLE } from './support/operations';
import type { Phone } from './support/phone';

const HOTEL_DE_VILLE = { lat: 48.8566, lng: 2.3522 };
const BASTILLE = { lat: 48.8532, lng: 2.3691 };
const GARE_DU_NORD = { lat: 48.88, lng: 2.355 };
const DRIVER = { phone: '+33698765432', firstName: 'Karim' };
const SMALL = { width: 360, height: 640 };

const test = base.extend<{ links: [rider: BadLink, driver: BadLink] }>({
  links: async ({ service }, provide) => {
    const links: [BadLink, BadLink] = [new BadLink(service), new BadLink(service)];
    await provide(links);
    for (const link of links) link.close();
  },
});

/** The screen is there, and is there again once the app has been killed and opened. */
async function reopensOn(phone: Phone, ...texts: (string | RegExp)[]): Promise<void> {
  await phone.sees(...texts);
  await phone.page.reload();
  await phone.sees(...texts);
}

test('a whole ride completes once over links that are slow, cut and deaf, across two kills of the server', async ({
  service,
  links: [riderLink, driverLink],
  openPhone,
  watchdog,
}) => {
  test.setTimeout(4 * MINUTE_MS);
  watchdog.allow(
    /net::ERR_/,
    /WebSocket (connection to|is already in CLOSING)/,
    /status of (401|503)/,
    /Worker failed to load/,
  );
  const storedRides = () =>
    service.ctx.db.query({ text: 'select id, status from rides' }) as Promise<{ id: string }[]>;
  const record = async () => (await ops(service, 'GET', `/ops/rides/${(await storedRides())[0]!.id}`)).body;
  const expectStored = (status: string) => expect.poll(storedRides).toMatchObject([{ status }]);

  await enrolDriver(service, DRIVER);
  const [rider, driver] = await Promise.all([
    openPhone({ at: HOTEL_DE_VILLE, size: SMALL }, await riderLink.open()),
    openPhone({ at: BASTILLE, size: SMALL }, await driverLink.open()),
  ]);
  await Promise.all([rider.signUp('+33612345678', 'Awa'), driver.signIn(DRIVER.phone)]);
  await rider.chooseDestination('Gare du Nord');

  await test.step('the reply to Request is lost: the ride is found, not made again', async () => {
    await Promise.all([riderLink.dropRepliesFrom(/^POST \/rides HTTP/), rider.tap('Request')]);
    await expectStored('REQUESTED');
    await rider.sees('Offline');
    await expect(rider.control('Request')).toBeDisabled();
    riderLink.mend();
    await reopensOn(rider, 'Finding your driver');
  });

  await test.step('the reply to Accept is lost, and the rider hears of it late', async () => {
    await driver.goOnline();
    await expect.poll(async () => service.advance(200).then(record)).toMatchObject({ offers: [{}] });
    await reopensOn(driver, 'New request');
    riderLink.cut();
    await Promise.all([driverLink.dropRepliesFrom(/"status":"ACCEPTED"/), driver.tap('Accept')]);
    await rider.sees('Offline', 'Finding your driver');
    for (const link of [riderLink, driverLink]) link.mend();
    await Promise.all([
      reopensOn(rider, 'Your driver is on the way', VEHICLE.plate),
      reopensOn(driver, 'Drive to the pickup', 'Awa'),
    ]);
  });

  await test.step('the server is killed, and both tokens expire before it is back', async () => {
    for (const link of [riderLink, driverLink]) link.cut();
    await service.crash(16 * MINUTE_MS);
    await driver.moveTo(HOTEL_DE_VILLE);
    for (const link of [riderLink, driverLink]) link.mend();
    await expect.poll(async () => (await record()).trace.at(-1)).toMatchObject(HOTEL_DE_VILLE);
    await driver.tap('Arrived');
    await rider.sees('Your driver is here');
  });

  await test.step("the map's code is cut off as the app reopens, and comes with the link", async () => {
    await (await rider.page.context().newCDPSession(rider.page)).send('Network.clearBrowserCache');
    await Promise.all([riderLink.dropRepliesFrom(/^GET \S+maplibre-gl-worker/), rider.page.reload()]);
    await rider.sees('Your driver is here');
    const loaded = rider.page.waitForResponse(/maplibre-gl-worker/, { timeout: 60_000 });
    riderLink.mend();
    await loaded;
    await driver.tap('Start trip');
    await Promise.all([reopensOn(rider, 'On trip'), driver.sees('Drive to the destination')]);
  });

  await test.step("the server is killed mid-trip, while the driver's app is closed", async () => {
    const address = driver.page.url();
    await driver.page.goto('about:blank');
    await service.crash(9 * MINUTE_MS);
    await driver.moveTo(GARE_DU_NORD);
    await driver.reopenAt(address);
    await driver.sees('Drive to the destination', /· 0\sm$/);
  });

  await test.step('the reply to End is lost, and both phones come to one amount', async () => {
    await Promise.all([driverLink.dropRepliesFrom(/^POST \/rides\/\S+\/end HTTP/), driver.tap('End trip')]);
    await expectStored('COMPLETED');
    driverLink.mend();
    const due = `€${(await record()).cashDue.toFixed(2)}`;
    await Promise.all([
      reopensOn(rider, 'Amount to hand over', due),
      reopensOn(driver, 'Cash to collect', due),
    ]);
    await driver.tap('Cash collected');
    await rider.sees(`Your driver recorded ${due}.`);

    const { events, offers, paymentStatus, actualDurationS } = await record();
    expect([offers.length, paymentStatus, actualDurationS]).toEqual([1, 'PAID', 540]);
    expect(events.map(({ type }: { type: string }) => type)).toEqual([
      'REQUESTED',
      'ACCEPTED',
      'ARRIVED',
      'IN_PROGRESS',
      'COMPLETED',
      'CASH_STATED',
    ]);
    await expectStored('COMPLETED');
  });
});
