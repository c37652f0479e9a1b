import { movedBy } from '@ride-hailing/domain/geo';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import { expect, test } from 'vitest';
import { IMPORTANCE_OF_KIND, type KnownPlace } from './place';
import { indexPlaces } from './place-index';
import { searchPlaces } from './search-places';

const centre = { lat: 48.8534, lng: 2.3488 };
const city = { id: 'paris', name: 'Paris', nameFr: null, countryCode: 'FR', centre, radiusKm: 26 };

function place(name: string, kind: PlaceKind, eastM = 0, more: Partial<KnownPlace> = {}): KnownPlace {
  return { ...movedBy(centre, eastM, 90), name, kind, importance: IMPORTANCE_OF_KIND[kind], ...more };
}

function search(query: string, sources: KnownPlace[][], near = centre) {
  return searchPlaces(query, [{ city, indexes: sources.map((places) => indexPlaces(places)) }], near);
}

const PLACES = [
  place('Gare Saint-Lazare', 'station'),
  place('Rue Saint-Lazare', 'street'),
  place('12 Rue Saint-Lazare', 'address'),
  place('120 Rue Saint-Lazare', 'address'),
  place('Boulevard Haussmann', 'street'),
  place('Av. des Champs-Élysées', 'street'),
  place('Rue La Fayette', 'street'),
  place('Sacré-Cœur', 'worship'),
  place('Aéroport Charles de Gaulle', 'airport', 0, { aliases: ['CDG', 'Roissy'] }),
  place('Sint-Pietersplein', 'landmark'),
  place('ساحة الشهداء', 'landmark'),
];

test.each([
  ['GARE saint lazare', 'Gare Saint-Lazare'],
  ['lazare gare', 'Gare Saint-Lazare'],
  ['st lazare', 'Gare Saint-Lazare'],
  ['gare de st-laz', 'Gare Saint-Lazare'],
  ['rue saint lazare', 'Rue Saint-Lazare'],
  ['12 rue st lazare', '12 Rue Saint-Lazare'],
  ['12, rue Saint-Lazare, 75009 Paris', '12 Rue Saint-Lazare'],
  ['99 rue saint lazare', '99 Rue Saint-Lazare'],
  ['99 bis rue saint lazare paris', '99 bis Rue Saint-Lazare'],
  ['bd haussmann', 'Boulevard Haussmann'],
  ['hausmann', 'Boulevard Haussmann'],
  ['huassmann', 'Boulevard Haussmann'],
  ['xaussm', 'Boulevard Haussmann'],
  ['avenue champs elysees', 'Av. des Champs-Élysées'],
  ['rue la', 'Rue La Fayette'],
  ['sacre coeur', 'Sacré-Cœur'],
  ['cdg', 'Aéroport Charles de Gaulle'],
  ['airport', 'Aéroport Charles de Gaulle'],
  ['st pieters', 'Sint-Pietersplein'],
  ['الشهداء', 'ساحة الشهداء'],
])('"%s" finds %s first', (query, label) => {
  expect(search(query, [PLACES])[0]?.label).toBe(label);
});

test.each(['', ' -- ', 'zzzz', 'hxusxmxnn', 'gare haussmann'])('"%s" finds nothing', (query) => {
  expect(search(query, [PLACES])).toEqual([]);
});

test('an exact name beats a more important place that is one letter off', () => {
  const found = search('marais', [[place('Marois', 'airport'), place('Marais', 'street', 20_000)]]);
  expect(found.map(({ label }) => label)).toEqual(['Marais', 'Marois']);
});

test('of namesakes the nearest comes first, each with its district', () => {
  const places = [0, 9000].map((eastM) => place('Pharmacie', 'landmark', eastM));
  const districts = [place('Ouest', 'district', 100), place('Est', 'district', 9100)];
  const found = search('pharmacie', [places, districts], movedBy(centre, 8000, 90));
  expect(found.map(({ district }) => district)).toEqual(['Est', 'Ouest']);
});

test('a word that most places share still finds the nearest and the most important', () => {
  const many = Array.from({ length: 6000 }, (_, at) => place(`Kiosque ${at}`, 'landmark', at * 4));
  const found = search('kiosque', [[...many, place('Le Kiosque', 'station')]], many[5900]);
  expect(found.map(({ label }) => label)).toEqual(expect.arrayContaining(['Kiosque 5900', 'Le Kiosque']));
});

test('a surveyed place stands in for its bundled namesake', () => {
  const surveyed = place('Opera Garnier', 'landmark', 300);
  const found = search('opera', [[place('Opéra Garnier', 'landmark', 0, { approximate: true })], [surveyed]]);
  expect(found).toMatchObject([{ lng: surveyed.lng, approximate: false }]);
});

test('a place outside the city is not offered', () => {
  expect(search('loin', [[place('Loin', 'town', 27_000)]])).toEqual([]);
});
