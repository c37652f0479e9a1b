import { metresBetween, movedBy } from '@ride-hailing/domain/geo';
import { describe, expect, test } from 'vitest';
import { SEED_CITIES } from '../seed-cities';
import { describePoint } from './describe-point';
import { IMPORTANCE_OF_KIND, type KnownPlace } from './place';
import { PlaceGatherer } from './place-gatherer';
import { indexPlaces } from './place-index';
import { searchPlaces } from './search-places';

const city = SEED_CITIES.find(({ id }) => id === 'paris')!;
const at = (eastM: number, northM = 0) => movedBy(movedBy(city.centre, eastM, 90), northM, 0);
const ZONES = {
  ninth: { towns: ['Paris 9e Arrondissement'], postcode: '75009' },
  tenth: { towns: ['Paris 10e Arrondissement'], postcode: '75010' },
  suburb: { towns: ['Saint-Maur-des-Fossés'], postcode: '94100' },
};

const gatherer = new PlaceGatherer();
let streetCount = 0;
/** Each street runs east on a line of its own, ten metres a number. */
function street(name: string, numbers: string, zone = ZONES.ninth, eastM = 0) {
  const northM = 100 * streetCount++;
  for (const number of numbers.split(',')) {
    gatherer.addHouse({ ...at(eastM + 10 * parseInt(number), northM), number, street: name, zone });
  }
}
street('Rue des Tanneurs', '2,10,12,12 b,12 t,12 p2,20,31-33');
street('Rue La Bruyère', '5,44');
street('Rue du Huit Mai 1945', '8,9');
street('Rue du Mail', '8');
street('Rue du Vingt-Neuf Juillet', '3');
street('Avenue du 11 Novembre', '11,12');
street('Boulevard Henri IV', '4,39');
street('Korenlei', '7,7A');
street('Avenue de Choisy', '10');
street('Avenue de la Porte de Choisy', '10');
street('Rue Pasteur', '1,3');
street('Rue Pasteur', '1,5', ZONES.suburb, 9000);
street('Rue Longue', '1,2');
street('Rue Longue', '90', ZONES.tenth);
street('Rue Neuve', '1');
street('Rue Neuve', '3', ZONES.tenth, 4000);

const place = (name: string, kind: KnownPlace['kind'], eastM: number, more = {}): KnownPlace => ({
  ...at(eastM, -3000),
  name,
  kind,
  importance: IMPORTANCE_OF_KIND[kind],
  ...more,
});
const landmarks = [
  place('Rue des Tanneurs Sortie 1', 'station', 0),
  place('Gare de Lyon', 'station', 500),
  place('Torcy', 'station', 20_000),
  place('Marché Sandaga', 'market', 6000),
  place('Plateau', 'district', 6200),
  { ...place('Gentilly', 'town', 0), ...at(0, -1500) },
  place('Ouakam', 'district', -9000),
  place('Rouiba', 'town', -12_000, { aliases: ['الرويبة'] }),
  place('Reghaia', 'town', -16_000, { aliases: ['رغاية'] }),
  place('Kouba', 'town', -20_000, { aliases: ['القبة'] }),
];
const source = { city, indexes: [indexPlaces(landmarks), indexPlaces(gatherer.finish())] };
const first = (query: string) => searchPlaces(query, [source])[0];

test.each([
  ['10 rue des Tanneurs Paris 9e', '10 Rue des Tanneurs'],
  ['10, r. des tanneurs 75009 paris cedex 09 france', '10 Rue des Tanneurs'],
  ['rue des tanneurs n° 10', '10 Rue des Tanneurs'],
  ['Korenlei 7 9000 Paris', '7 Korenlei'],
  ['koren lei 7a bus 2', '7A Korenlei'],
  ['10 rue des tanneurs bat A, 3e étage', '10 Rue des Tanneurs'],
  ['Résidence les Lilas 2, 10 rue des Tanneurs', '10 Rue des Tanneurs'],
  ['10-12 rue des tanneurs', '10 Rue des Tanneurs'],
  ['33 rue des tanneurs', '33 Rue des Tanneurs'],
  ['44 rue labruyere', '44 Rue La Bruyère'],
  ['44 rue labruyerre', '44 Rue La Bruyère'],
  ['10 re des taneurs pari', '10 Rue des Tanneurs'],
  ['12 rue des tanneurs', '12 Rue des Tanneurs'],
  ['12 bis rue des tanneurs', '12 b Rue des Tanneurs'],
  ['12ter rue des tanneurs', '12 t Rue des Tanneurs'],
  ['12p2 rue des tanneurs', '12 p2 Rue des Tanneurs'],
  ['8 rue du 8 mai 1945', '8 Rue du Huit Mai 1945'],
  ['3 rue du 29 juillet', '3 Rue du Vingt-Neuf Juillet'],
  ['12 av du onze novembre', '12 Avenue du 11 Novembre'],
  ['39 bd henry 4', '39 Boulevard Henri IV'],
  ['10 avenue de la porte de choisi', '10 Avenue de la Porte de Choisy'],
  ['١٠ rue des tanneurs', '10 Rue des Tanneurs'],
  ['90 rue longue 75009', '90 Rue Longue'],
  ['10 rue des tanneurs 75700', '10 Rue des Tanneurs'],
  ['10 rue des tanneurs 75009 gentilly', '10 Rue des Tanneurs'],
  ['gare d', 'Gare de Lyon'],
  ['gare de lyon paris france', 'Gare de Lyon'],
  ['gare de torcy', 'Torcy'],
  ['marche sandaga plateau', 'Marché Sandaga'],
])('"%s" finds the door of %s', (query, label) => {
  expect(first(query)).toMatchObject({ label, approximate: false });
});

test.each([
  ['rue des tanneurs', 'Rue des Tanneurs'],
  ['rue du 8 mai 1945', 'Rue du Huit Mai 1945'],
  ['1 rue des tanneurs 75009 paris', '1 Rue des Tanneurs'],
  ['10 bis rue des tanneurs', '10 bis Rue des Tanneurs'],
  ['10 place des tanneurs', '10 Rue des Tanneurs'],
  ['10 rue des tanneurs beauvais', '10 Rue des Tanneurs'],
  ['10 rue des tanneurs st maur', '10 Rue des Tanneurs'],
  ['10 rue des tamneors', '10 Rue des Tanneurs'],
  ['10 rue des tanneurs 92170', '10 Rue des Tanneurs'],
  ['10 rue des tanneurs gentilly', '10 Rue des Tanneurs'],
  ['10 avenue de paris choisy', '10 Avenue de Choisy'],
  ['40 marche sandaga', 'Marché Sandaga'],
  ['wakam', 'Ouakam'],
  ['رويبة', 'Rouiba'],
  ['الرغايه', 'Reghaia'],
  ['القـــبة', 'Kouba'],
])('"%s" finds %s, and the rider confirms its pin', (query, label) => {
  expect(first(query)).toMatchObject({ label, approximate: true });
});

test.each(['rue inconnue paris', '12 rue de paris', 'hotel de ville'])('"%s" finds nothing', (query) => {
  expect(first(query)).toBeUndefined();
});

test('a missing house is put between its neighbours on its side of the street', () => {
  expect(metresBetween(first('16 rue des tanneurs')!, at(160))).toBeLessThan(1);
});

test('a missing house is put by the real street, and not by its unsurveyed namesake', () => {
  const listed = { ...place('Rue des Tanneurs', 'street', 0), ...at(700), importance: 1, approximate: true };
  const indexes = [indexPlaces([listed]), ...source.indexes];
  expect(searchPlaces('200 rue des tanneurs', [{ city, indexes }])[0]).toMatchObject({
    label: '200 Rue des Tanneurs',
    district: ZONES.ninth.towns[0],
    approximate: true,
  });
});

test.each([
  ['1 rue pasteur', ZONES.ninth, false],
  ['1 rue pasteur saint maur', ZONES.suburb, false],
  ['1 rue pasteur 94100', ZONES.suburb, false],
  ['5 rue pasteur', ZONES.suburb, false],
  ['rue neuve 9e', ZONES.ninth, true],
  ['rue neuve, 10ème arrondissement', ZONES.tenth, true],
  ['3 rue pasteur, st-maur-des-fossés', ZONES.suburb, true],
])('"%s" chooses between namesakes', (query, { towns }, approximate) => {
  expect(first(query)).toMatchObject({ district: towns[0], approximate });
});

describe('the town under a result', () => {
  const towns = [place('Paris', 'town', 0, { coreM: 4700 }), place('Neuilly', 'town', -6700, { coreM: 800 })];
  const townAt = (eastM: number) =>
    searchPlaces('kiosque', [
      { city, indexes: [indexPlaces([...towns, place('Kiosque', 'landmark', eastM)])] },
    ])[0]!.district;

  test('is not the nearest one, but the one that it is surely in', () => {
    expect([-4500, -5500, -6500].map(townAt)).toEqual(['Paris', null, null]);
  });

  test('is not a district of unknown size, unless its middle is a few steps away', () => {
    const districtAt = (eastM: number) => {
      const places = [...towns, place('Marais', 'district', 1000), place('Kiosque', 'landmark', eastM)];
      return searchPlaces('kiosque', [{ city, indexes: [indexPlaces(places)] }])[0]!.district;
    };
    expect([1200, 1400].map(districtAt)).toEqual(['Marais', 'Paris']);
  });

  test('is that of the houses around it', () => {
    const kiosk = indexPlaces([{ ...place('Kiosque', 'landmark', 0), ...at(100, 20) }]);
    const [found] = searchPlaces('kiosque', [{ city, indexes: [kiosk, ...source.indexes] }]);
    expect(found!.district).toBe(ZONES.ninth.towns[0]);
  });
});

test('a pin takes the address at a door and the street between doors, but not the name of an unsurveyed street', () => {
  const bundled = indexPlaces([place('Rue Vague', 'street', 12_000, { approximate: true })]);
  const labelAt = (eastM: number, northM: number) =>
    describePoint({ city, indexes: [bundled, ...source.indexes] }, at(eastM, northM), 'en').label;
  expect([labelAt(100, 5), labelAt(255, 0), labelAt(12_000, -3000)]).toEqual([
    '10 Rue des Tanneurs',
    'Rue des Tanneurs',
    'Near Rue Vague',
  ]);
});
