import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { packagePath } from '../../platform/paths';
import { SEED_CITIES } from '../seed-cities';
import { readList } from './read-list';

const TOULOUSE = { id: 'toulouse', centre: { lat: 43.6043, lng: 1.4437 }, radiusKm: 15 };
const scratch = mkdtempSync(join(tmpdir(), 'lists-'));
afterAll(() => rmSync(scratch, { recursive: true }));

async function read(text: string | Buffer, name = 'list.csv') {
  writeFileSync(join(scratch, name), text);
  const { places, skipped } = await readList(join(scratch, name), TOULOUSE);
  return { places, skipped: skipped.summary() };
}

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
  ])('%s', async (_, text) => {
    expect(await read(text)).toMatchObject({
      places: [{ name: 'Café Été', lat: 43.6, lng: 1.44 }],
      skipped: [],
    });
  });

  test('kinds may be French, unknown ones are landmarks, and aliases are split', async () => {
    const { places } = await read('name,kind,lat,lng,aliases\nA,Gare,43.6,1.44,B| C\nD,bakery,43.6,1.44,');
    expect(places).toMatchObject([
      { kind: 'station', aliases: ['B', 'C'] },
      { kind: 'landmark', aliases: undefined },
    ]);
  });
});

test('bad rows are reported by their line in the file', async () => {
  const rows = ['Title', 'name,lat,lng', '"Two\nlines",43.6,1.44', '', 'Far,48.85,2.35', 'Swapped,1.44,43.6'];
  const { places, skipped } = await read(
    [...rows, 'Blank,,1.44', 'Hex,43.6,0x1', 'Split,43,6,1,44', ',43.6,1.44'].join('\n'),
  );
  expect(places.map(({ name }) => name)).toEqual(['Two lines']);
  expect(skipped).toEqual([
    'Skipped line 6: Far: 48.85, 2.35 is outside toulouse',
    expect.stringMatching(/line 7.*look swapped/),
    expect.stringMatching(/line 8.*not a latitude/),
    expect.stringMatching(/line 9.*not a longitude/),
    expect.stringMatching(/line 10.*more cells than the header/),
    'Skipped line 11: no name',
  ]);
});

test.each([
  ['Windows-1252', Buffer.from('name,lat,lng\nCafé,43.6,1.44', 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from('name,lat,lng\nCafe,43.6,1.44', 'utf16le'), 'CSV UTF-8'],
  ['an empty file', '', 'is empty'],
  ['a missing column', 'name,lat\nA,43.6', 'Line 1 lacks lng'],
  ['a doubled column', 'name,lat,lng,lat\nA,43.6,1.44,43.7', 'two columns named "lat"'],
  ['an open quote', 'name,lat,lng\nA,43.6,1.44\n"B,43.6,1.44\nC,43.6,1.44', 'Line 3'],
])('%s is refused with its cause', async (_, text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a national file is summed up in a few lines', async () => {
  const rows = Array.from({ length: 5000 }, (_, at) => `Loin ${at},48.85,2.35`);
  const { places, skipped } = await read(
    gzipSync(['name,lat,lng', ...rows, 'Ici,43.6,1.44'].join('\r\n')),
    'a.csv.gz',
  );
  expect(places).toMatchObject([{ name: 'Ici' }]);
  expect(skipped).toHaveLength(4);
  expect(skipped.at(-1)).toBe('Skipped 5000 rows outside toulouse in all');
});

test('a download that was cut short is refused, and not read in part', async () => {
  const rows = Array.from({ length: 9000 }, (_, at) => `Lieu ${at},43.6,1.44`);
  const cut = gzipSync(['name,lat,lng', ...rows].join('\n')).subarray(0, -200);
  await expect(read(cut, 'cut.csv.gz')).rejects.toThrow('truncated');
});

describe('a file as it is published', () => {
  test.each([
    [
      'BAN',
      'id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;x;y;lon;lat;alias;nom_ld',
      [
        'a;12;b;Rue Haute;31700;31069;Blagnac;574000.5;6280000.1;1.44;43.6;;',
        'c;12;b;12B Rue Haute;31700;31069;Blagnac;1;1;1.44;43.6;;',
        'b;99999;;Rue Haute;31700;31069;Blagnac;1;1;1.441;43.6;;',
      ],
      ' b',
    ],
    [
      'BeST',
      'EPSG:31370_x,EPSG:31370_y,EPSG:4326_lat,EPSG:4326_lon,box_number,house_number,municipality_name_de,' +
        'municipality_name_fr,municipality_name_nl,postcode,streetname_de,streetname_fr,streetname_nl,status',
      [
        '1,1,43.6,1.44,1,12B,,Blagnac,,31700,,Rue Haute,Hoogstraat,current',
        '1,1,43.6,1.44,2,12B,,Blagnac,,31700,,Rue Haute,Hoogstraat,current',
        '1,1,43.6,1.44,,14,,Blagnac,,31700,,Rue Haute,Hoogstraat,retired',
      ],
      'B',
    ],
    [
      'OpenAddresses',
      'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH',
      ['1.44,43.6,12 BIS,Rue Haute,,Blagnac,,,31700,,f00'],
      ' BIS',
    ],
    [
      "a spreadsheet's copy",
      'numero;nom_voie;code_postal;commune;lon;lat',
      ['12,0;Rue Haute;31 700;Blagnac;1,44;43,6', '12;RUE HAUTE;31700.0;BLAGNAC;1,44;43,6'],
      '',
    ],
  ])('%s gives a street with its houses', async (_, header, rows, suffix) => {
    expect((await read([header, ...rows].join('\n'))).places).toMatchObject([
      {
        name: 'Rue Haute',
        kind: 'street',
        zone: { towns: ['Blagnac'], postcode: '31700' },
        houses: { numbers: [12], suffixes: [suffix], points: [43_600_000, 1_440_000] },
      },
    ]);
  });

  test("BeST's other languages become aliases, and the town is in the street's language", async () => {
    const header =
      'lat,lng,house_number,municipality_name_fr,municipality_name_nl,streetname_de,streetname_fr,streetname_nl';
    expect((await read(`${header}\n43.6,1.44,1,Gand,Gent,Hochstraße,,Hoogstraat`)).places).toMatchObject([
      { name: 'Hoogstraat', aliases: ['Hochstraße'], zone: { towns: ['Gent', 'Gand'] } },
    ]);
  });

  test('GTFS gives one place for a station and its platforms', async () => {
    const rows = [
      '1,"ARÈNES",  43.6,   1.44,0,3',
      '2,"ARÈNES",  43.6005,   1.44,0,3',
      '3,"ARÈNES",43.6002,1.44,1,',
      '4,Sortie 2,43.6,1.44,2,3',
    ];
    const { places } = await read(
      ['stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station', ...rows].join('\n'),
    );
    expect(places).toMatchObject([{ name: 'ARÈNES', kind: 'station', lat: 43.6002 }]);
  });

  test("a portal's point is one cell, and its x and y are not degrees", async () => {
    const { places } = await read(
      'Geo Point,nom_long,nom,mode,x,y\n"43.6, 1.44",Arènes Sud,Arènes,METRO,574000,6280000',
    );
    expect(places).toMatchObject([
      { name: 'Arènes', aliases: ['Arènes Sud'], kind: 'station', lat: 43.6, lng: 1.44 },
    ]);
  });

  test('rows that each have a commune code of their own are towns', async () => {
    const list = (codes: number[]) =>
      read(
        [
          'name_ar,name_fr,latitude,longitude,code_commune',
          ...codes.map((code, at) => `القبة,Kouba ${at},43.6,1.44,${code}`),
        ].join('\n'),
      );
    expect((await list([1, 2])).places[0]).toMatchObject({
      name: 'Kouba 0',
      aliases: ['القبة'],
      kind: 'town',
    });
    expect((await list([1, 1])).places[0]).toMatchObject({ kind: 'landmark' });
  });
});

test('every seeded city has a bundled list of 40 or more places, all inside it', async () => {
  const folder = packagePath('backend/data/places');
  expect(readdirSync(folder).filter((name) => name.endsWith('.csv'))).toHaveLength(SEED_CITIES.length);
  for (const city of SEED_CITIES) {
    const { places, skipped } = await readList(`${folder}/${city.id}.csv`, city);
    expect(skipped.summary(), city.id).toEqual([]);
    expect(places.length, city.id).toBeGreaterThanOrEqual(40);
  }
});
