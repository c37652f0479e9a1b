import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { metresBetween } from '@ride-hailing/domain/geo';
import { decodePolyline } from '@ride-hailing/domain/path';
import { writePbf } from '../backend/src/areas/import/write-pbf';
import { hasRouter } from '../backend/src/areas/roads/valhalla';
import { packagePath } from '../backend/src/platform/paths';
import { commandAt } from '../backend/test/command';
import { corner, gridTown, inFileOrder } from '../backend/test/grid-town';
import { newDriver } from '../backend/test/people';
import { Desk } from './support/desk';
import { test as base, expect } from './support/fixtures';
import { startService } from './support/service';

const ORIGIN = { lat: 45.7485, lng: 4.8467 };
const [PICKUP, DOOR] = [corner(ORIGIN, 0.5, 0), corner(ORIGIN, 4.5, 5.05)];

/** In the columns of the French national address file. */
function addressFile() {
  const houses = [
    ['2', '', corner(ORIGIN, 0.5, 5.05)],
    ['14', '', corner(ORIGIN, 4.2, 5.05)],
    ['14', 'bis', DOOR],
  ] as const;
  const rows = houses.map(
    ([number, suffix, { lat, lng }], id) =>
      `${id};${number};${suffix};Rue des Figuiers;69007;69387;Lyon 7e Arrondissement;${lng};${lat}`,
  );
  return gzipSync(['id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat', ...rows].join('\n'));
}

const test = base.extend({
  service: async ({}, provide) => {
    const service = await startService({
      imports: true,
      settings: { commandLine: { program: 'ride-hailing', isDemo: false } },
    });
    await provide(service);
    await service.close();
  },
});

test('an operator imports a city, and a rider types an address and rides to its door', async ({
  service,
  page,
  openPhone,
}) => {
  const desk = await Desk.signIn(page, service);
  await desk.follow('Cities and fares', 'Lyon');
  await desk.sees('Approximate routes', /^ride-hailing import lyon https:.+rhone-alpes-latest.osm.pbf$/);

  const { dataDir } = service.ctx.settings;
  const [extract, addresses] = [path.join(dataDir, 'lyon.osm.pbf'), path.join(dataDir, 'adresses-69.csv.gz')];
  await writePbf(extract, inFileOrder(gridTown(ORIGIN)));
  writeFileSync(addresses, addressFile());
  const command = commandAt('--import', 'tsx', packagePath('backend/src/cli/main.ts'));
  for (const source of [[extract], [addresses, '--as', 'addresses-69']]) {
    const { printed } = await command.run(['import', 'lyon', ...source], { DATA_DIR: dataDir });
    expect(printed).toContain('No restart is needed.');
  }
  await page.reload();
  await desk.sees('lyon.osm.pbf', 'adresses-69.csv.gz', 'addresses-69');

  const driver = await newDriver(service, { at: PICKUP, cityId: 'lyon' });
  const rider = await openPhone({ at: PICKUP });
  await rider.signUp('+33612345678', 'Awa');
  await rider.tap(rider.words.booking.whereTo);
  await rider.type(rider.words.booking.destination, '14bis r. des figiers 69007 lyon');
  await rider.tap(/^14 bis Rue des Figuiers/);
  await rider.tap('Request');
  await rider.sees('Finding your driver');

  const { ride } = await driver.answer('request:accept');
  expect(metresBetween(ride.destination, DOOR)).toBeLessThan(1);
  const way = decodePolyline(ride.polyline);
  // By road, the canal has to be crossed at the town's west side.
  expect(way.some((point) => metresBetween(point, corner(ORIGIN, 0, 4)) < 5)).toBe(hasRouter());
  for (const step of ['arrive', 'start']) await driver.post(`/rides/${ride.id}/${step}`);
  await rider.sees('On trip');
  for (const point of way) {
    await service.advance(20_000);
    await driver.ping(point);
  }
  await driver.post(`/rides/${ride.id}/end`);
  await rider.sees(/Amount to hand over/, /14 bis Rue des Figuiers/);
});
