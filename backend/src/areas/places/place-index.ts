import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import type { Advance } from '../import/progress';
import { indexHouses, type HouseIndex } from './house-index';
import { lexiconOf, type Lexicon } from './lexicon';
import { indexLocalities, type LocalityIndex } from './locality-index';
import { numbered, packLists, packStrings, stringAt, type Packed } from './packed';
import { groupOf, PLACE_GROUPS, zoneKey, type KnownPlace, type PlaceGroup, type Zone } from './place';
import { indexSpots, type Spots } from './spots';
import { weightOf } from './word-meanings';
import { wordsOf } from './words';

/** Names by word. A spelling is a place's name or one of its aliases. */
export interface NameIndex {
  lexicon: Lexicon;
  spellingsOfWord: Packed<Uint32Array>;
  wordsOfSpelling: Packed<Uint32Array>;
  placeOfSpelling: Uint32Array;
  weightOfSpelling: Float32Array;
}

/** Places by word and by position, as plain data that can be saved. Places are numbered from the most important. */
export interface PlaceIndex extends NameIndex {
  names: Packed<string>;
  lats: Float64Array;
  lngs: Float64Array;
  kinds: Uint8Array;
  importances: Float32Array;
  approximates: Uint8Array;
  coresM: Uint16Array;
  zoneIds: Uint32Array;
  zones: Zone[];
  surveyedStreets: number;
  houses: HouseIndex;
  localities: LocalityIndex;
  spots: Record<PlaceGroup, Spots>;
}

const NO_ZONE: Zone = { towns: [] };

function spellingsOf({ name, aliases = [], kind }: KnownPlace): string[][] {
  // A terminal is seldom called an airport on the map, and it is what a rider means by one.
  const spellings = [name, ...aliases, ...(kind === 'airport' ? [kind] : [])].map(wordsOf);
  return [...new Map(spellings.map((words) => [words.join(), words])).values()];
}

function indexNames(places: readonly KnownPlace[], advance?: Advance): NameIndex {
  const seen = numbered<string>(String);
  const [spellings, placeOfSpelling, weights]: [number[][], number[], number[]] = [[], [], []];
  places.forEach((place, id) => {
    advance?.(id / places.length);
    for (const words of spellingsOf(place)) {
      spellings.push(words.map(seen.idOf));
      placeOfSpelling.push(id);
      weights.push(words.reduce((sum, word) => sum + weightOf(word), 0));
    }
  });

  const { lexicon, idOf } = lexiconOf(seen.values);
  const spellingsOfWord = seen.values.map((): number[] => []);
  spellings.forEach((words, spelling) =>
    words.forEach((seenAs, at) => {
      words[at] = idOf.get(seen.values[seenAs]!)!;
      spellingsOfWord[words[at]]!.push(spelling);
    }),
  );
  return {
    lexicon,
    spellingsOfWord: packLists(spellingsOfWord),
    wordsOfSpelling: packLists(spellings),
    placeOfSpelling: Uint32Array.from(placeOfSpelling),
    weightOfSpelling: Float32Array.from(weights),
  };
}

export function indexPlaces(unsorted: readonly KnownPlace[], advance?: Advance): PlaceIndex {
  const places = unsorted.toSorted((a, b) => b.importance - a.importance);
  const zones = numbered(zoneKey);
  const spotsOf = (group: PlaceGroup): Spots =>
    indexSpots(places.map((place) => (groupOf(place.kind) === group ? (place.course ?? [place]) : [])));
  return {
    ...indexNames(places, advance),
    names: packStrings(places.map((place) => place.name)),
    lats: Float64Array.from(places, (place) => place.lat),
    lngs: Float64Array.from(places, (place) => place.lng),
    kinds: Uint8Array.from(places, (place) => PLACE_KINDS.indexOf(place.kind)),
    importances: Float32Array.from(places, (place) => place.importance),
    approximates: Uint8Array.from(places, (place) => Number(place.approximate ?? false)),
    coresM: Uint16Array.from(places, (place) => place.coreM ?? 0),
    zoneIds: Uint32Array.from(places, (place) => zones.idOf(place.zone ?? NO_ZONE)),
    zones: zones.values,
    surveyedStreets: places.filter(({ kind, approximate }) => kind === 'street' && !approximate).length,
    houses: indexHouses(places),
    localities: indexLocalities(places),
    spots: Object.fromEntries(PLACE_GROUPS.map((group) => [group, spotsOf(group)])) as PlaceIndex['spots'],
  };
}

export function zoneAt(index: PlaceIndex, id: number): Zone {
  return index.zones[index.zoneIds[id]!]!;
}

export function placeAt(index: PlaceIndex, id: number): KnownPlace {
  return {
    name: stringAt(index.names, id),
    kind: PLACE_KINDS[index.kinds[id]!]!,
    lat: index.lats[id]!,
    lng: index.lngs[id]!,
    importance: index.importances[id]!,
    approximate: index.approximates[id] === 1,
    coreM: index.coresM[id]!,
    zone: zoneAt(index, id),
  };
}
