import { metresBetween, movedBy } from '@ride-hailing/domain/geo';
import { expect, test } from 'vitest';
import { indexPlaces } from '../places/place-index';
import { searchPlaces } from '../places/search-places';
import { SEED_CITIES } from '../seed-cities';
import type { Tags } from './osm';
import { OsmPlaces } from './osm-places';

const city = SEED_CITIES.find(({ id }) => id === 'toulouse')!;
const at = (eastM: number, northM = 0) => movedBy(movedBy(city.centre, northM, 0), eastM, 90);
type Node = [eastM: number, northM: number, tags?: Tags];

/** A way is its tags and its nodes. A boundary is a relation of the ways that have its name as their `of`. */
function searchIn(ways: [Tags, ...Node[]][], boundaries: string[] = []) {
  const places = new OsmPlaces();
  const nodes = ways.flatMap(([, ...own]) => own);
  nodes.forEach(([eastM, northM, tags], id) => {
    const { lat, lng } = at(eastM, northM);
    if (tags) places.node({ type: 'node', id, lat, lon: lng, tags });
  });
  const lineOf = (id: number) => (ways[id]!.slice(1) as Node[]).map(([eastM, northM]) => at(eastM, northM));
  ways.forEach(([tags, ...own], id) =>
    places.way({ type: 'way', id, tags, refs: own.map((node) => nodes.indexOf(node)) }, () => lineOf(id)),
  );
  for (const name of boundaries) {
    const members = ways.flatMap(([{ of }], ref) =>
      of === name ? [{ type: 'way' as const, ref, role: 'outer' }] : [],
    );
    const tags = { type: 'boundary', boundary: 'administrative', admin_level: '8', name };
    places.relation({ type: 'relation', id: 1, members, tags }, lineOf);
  }
  const indexes = [indexPlaces(places.finish(city))];
  return (query: string) => searchPlaces(query, [{ city, indexes }]);
}

const road = (name: string, more = {}) => ({ highway: 'residential', name, ...more });
const house = (number: string, street?: string) => ({ 'addr:housenumber': number, 'addr:street': street });

test('a house takes the other names of its street, whichever of them it gives', () => {
  const search = searchIn([
    [road('شارع الورود', { 'name:fr': 'Rue des Roses' }), [0, 0], [200, 0]],
    [{}, [50, 9, house('12', 'شارع الورود')], [90, 9, house('14', 'Rue des Roses')]],
  ]);
  expect(search('12 rue des roses')).toMatchObject([{ label: '12 شارع الورود', approximate: false }]);
  expect(search('14 ورود')).toMatchObject([{ label: '14 شارع الورود', approximate: false }]);
});

test('an interpolation line places its houses along its bends, and gives its ends their street', () => {
  const line = { 'addr:interpolation': 'even', 'addr:street': 'Rue Courbe' };
  const search = searchIn([[line, [0, 0, house('2')], [100, 0], [100, 100, house('10')]]]);
  const [middle] = search('6 rue courbe');
  expect(middle).toMatchObject({ label: '6 Rue Courbe', approximate: true });
  expect(metresBetween(middle!, at(100, 0))).toBeLessThan(1);
  expect(search('10 rue courbe')).toMatchObject([{ approximate: false }]);
});

test('a boundary names the town and chooses between namesakes, unless it is cut off', () => {
  const search = searchIn(
    [
      [road('Rue Pasteur'), [0, 0], [200, 0]],
      [road('Rue Pasteur'), [5000, 0], [5200, 0]],
      [{ of: 'Blagnac' }, [4000, -900], [6000, -900], [6000, 900]],
      [{ of: 'Blagnac' }, [4000, -900], [4000, 900], [6000, 900]],
      [{ of: 'Coupée' }, [-900, 900], [-900, -900], [900, -900], [900, 900]],
    ],
    ['Blagnac', 'Coupée'],
  );
  expect(search('rue pasteur').map(({ district }) => district)).toEqual([null, 'Blagnac']);
  expect(search('rue pasteur, blagnac')[0]!.district).toBe('Blagnac');
});

test('an airport is found at its passenger terminal, by any of its names', () => {
  const search = searchIn([
    [
      {},
      [0, 0, { aeroway: 'aerodrome', name: 'Aéroport du Lac', iata: 'LAC', wikidata: 'Q1' }],
      [1500, 0, { aeroway: 'terminal', name: 'Hall A' }],
      [-900, 0, { aeroway: 'terminal', name: 'Terminal Fret' }],
      [50, 50, { railway: 'station', name: 'Centrale', iata: 'ZZZ' }],
    ],
  ]);
  for (const query of ['airport', 'aeroport', 'lac']) {
    expect(search(query), query).toMatchObject([{ label: 'Aéroport du Lac Hall A', approximate: false }]);
  }
});

test('a number that two distant doors bear is not taken as sure', () => {
  const doors: Node[] = [0, 300].map((eastM) => [eastM, 9, house('5', 'Rue Double')]);
  expect(
    searchIn([
      [road('Rue Double'), [0, 0], [300, 0]],
      [{}, ...doors],
    ])('5 rue double'),
  ).toMatchObject([{ approximate: true }]);
});
