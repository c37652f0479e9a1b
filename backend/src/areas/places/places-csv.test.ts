import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { packagePath } from '../../platform/paths';
import { SEED_CITIES } from '../seed-cities';
import { readPlacesCsv } from './places-csv';

const TOULOUSE = { id: 'toulouse', centre: { lat: 43.6043, lng: 1.4437 }, radiusKm: 15 };
const read = (text: string | Buffer) => readPlacesCsv(Buffer.from(text), TOULOUSE);

describe('a list as spreadsheets save it', () => {
  test.each([
    ['commas', 'name,lat,lng\nCafé Été,43.6,1.44\n'],
    ['semicolons and decimal commas', 'name;lat;lng\r\nCafé Été;43,6;1,44\r\n'],
    ['tabs', 'name\tlat\tlng\nCafé Été\t43,6\t1.44'],
    ['tabs and an empty cell', 'note\tname\tlat\tlng\n\tCafé Été\t43.6\t1.44'],
    ['quoted decimal commas', 'name,lat,lng\n"Café Été","43,6","1,44"'],
    ['a BOM and long headings in any order', '\uFEFFLONGITUDE, Latitude ,Nom\n1.44, 43.6 ,Café Été'],
    ['a title and empty rows', 'Our places, 2027;;\n\nName;Lat;Lng\n;;\nCafé Été;43.6;1.44\n\n'],
    ['old Mac line ends', 'name,lat,lng\rCafé Été,43.6,1.44\r'],
    ['decomposed accents and wide digits', 'name,lat,lng\nCafe\u0301 E\u0301te\u0301,４３.６,1.44°'],
  ])('%s', (_, text) => {
    expect(read(text)).toMatchObject({ places: [{ name: 'Café Été', lat: 43.6, lng: 1.44 }], skipped: [] });
  });

  test('kinds may be French, unknown ones are landmarks, and aliases are split', () => {
    const { places } = read('name,kind,lat,lng,aliases\nA,Gare,43.6,1.44,B| C\nD,bakery,43.6,1.44,');
    expect(places).toMatchObject([
      { kind: 'station', aliases: ['B', 'C'] },
      { kind: 'landmark', aliases: [] },
    ]);
  });
});

test('bad rows are reported by their line in the file', () => {
  const rows = ['Title', 'name,lat,lng', '"Two\nlines",43.6,1.44', '', 'Far,48.85,2.35', 'Swapped,1.44,43.6'];
  const { places, skipped } = read(
    [...rows, 'Blank,,1.44', 'Hex,43.6,0x1', 'Split,43,6,1,44', ',43.6,1.44'].join('\n'),
  );
  expect(places.map(({ name }) => name)).toEqual(['Two lines']);
  expect(skipped).toEqual([
    { line: 6, problem: 'Far: 48.85, 2.35 is outside toulouse' },
    { line: 7, problem: expect.stringContaining('look swapped') },
    { line: 8, problem: expect.stringContaining('not a latitude') },
    { line: 9, problem: expect.stringContaining('not a longitude') },
    { line: 10, problem: expect.stringContaining('more cells than the header') },
    { line: 11, problem: 'no name' },
  ]);
});

test.each([
  ['Windows-1252', Buffer.from('name,lat,lng\nCafé,43.6,1.44', 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from('name,lat,lng\nCafe,43.6,1.44', 'utf16le'), 'CSV UTF-8'],
  ['an empty file', '', 'is empty'],
  ['a missing column', 'name,lat\nA,43.6', 'Line 1 lacks lng'],
  ['a doubled column', 'name,lat,lng,lat\nA,43.6,1.44,43.7', 'two columns named "lat"'],
  ['an open quote', 'name,lat,lng\nA,43.6,1.44\n"B,43.6,1.44\nC,43.6,1.44', 'Line 3'],
])('%s is refused with its cause', (_, text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('every seeded city has a bundled list of 40 or more places, all inside it', () => {
  const folder = packagePath('backend/data/places');
  expect(readdirSync(folder).filter((name) => name.endsWith('.csv'))).toHaveLength(SEED_CITIES.length);
  for (const city of SEED_CITIES) {
    const { places, skipped } = readPlacesCsv(readFileSync(`${folder}/${city.id}.csv`), city);
    expect(skipped, city.id).toEqual([]);
    expect(places.length, city.id).toBeGreaterThanOrEqual(40);
  }
});
