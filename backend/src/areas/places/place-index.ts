import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { packLists, packStrings, stringAt, type Packed } from './packed';
import { groupOf, PLACE_GROUPS, type KnownPlace, type PlaceGroup } from './place';
import { isSmallWord, wordsOf } from './words';

interface Spots {
  tree: KDBush['data'];
  placeIds: Uint32Array;
  lats: Float32Array;
  lngs: Float32Array;
}

/**
 * Places by word and by position, as plain data that can be saved. Places are numbered from the most important.
 * A spelling is a place's name, which has the place's number, or an alias, numbered after all the names.
 */
export interface PlaceIndex {
  names: Packed<string>;
  lats: Float64Array;
  lngs: Float64Array;
  kinds: Uint8Array;
  importances: Float32Array;
  approximates: Uint8Array;
  /** In code-unit order, so that the words with one prefix are neighbours. */
  words: Packed<string>;
  spellingsOfWord: Packed<Uint32Array>;
  wordsOfSpelling: Packed<Uint32Array>;
  placeOfSpelling: Uint32Array;
  /** How many of a spelling's words are not small ones. */
  weightOfSpelling: Uint8Array;
  spots: Record<PlaceGroup, Spots>;
}

function indexSpots(places: readonly KnownPlace[], group: PlaceGroup): Spots {
  const points: Point[] = [];
  const placeIds: number[] = [];
  places.forEach((place, id) => {
    if (groupOf(place.kind) !== group) return;
    for (const point of place.course ?? [place]) {
      points.push(point);
      placeIds.push(id);
    }
  });
  const tree = new KDBush(points.length, 32, Float32Array);
  for (const { lat, lng } of points) tree.add(lng, lat);
  return {
    tree: tree.finish().data,
    placeIds: Uint32Array.from(placeIds),
    lats: Float32Array.from(points, (point) => point.lat),
    lngs: Float32Array.from(points, (point) => point.lng),
  };
}

export function indexPlaces(unsorted: readonly KnownPlace[]): PlaceIndex {
  const places = unsorted.toSorted((a, b) => b.importance - a.importance);
  const spellings = places.map((place) => wordsOf(place.name));
  const placeOfSpelling = places.map((_, id) => id);
  places.forEach((place, id) => {
    for (const alias of place.aliases ?? []) {
      spellings.push(wordsOf(alias));
      placeOfSpelling.push(id);
    }
  });

  const words = [...new Set(spellings.flat())].sort();
  const wordIds = new Map(words.map((word, id) => [word, id]));
  const wordsOfSpelling = spellings.map((spelling) => spelling.map((word) => wordIds.get(word)!));
  const spellingsOfWord = words.map((): number[] => []);
  wordsOfSpelling.forEach((ids, spelling) => ids.forEach((id) => spellingsOfWord[id]!.push(spelling)));

  return {
    names: packStrings(places.map((place) => place.name)),
    lats: Float64Array.from(places, (place) => place.lat),
    lngs: Float64Array.from(places, (place) => place.lng),
    kinds: Uint8Array.from(places, (place) => PLACE_KINDS.indexOf(place.kind)),
    importances: Float32Array.from(places, (place) => place.importance),
    approximates: Uint8Array.from(places, (place) => Number(place.approximate ?? false)),
    words: packStrings(words),
    spellingsOfWord: packLists(spellingsOfWord),
    wordsOfSpelling: packLists(wordsOfSpelling),
    placeOfSpelling: Uint32Array.from(placeOfSpelling),
    weightOfSpelling: Uint8Array.from(spellings, (all) => all.filter((word) => !isSmallWord(word)).length),
    spots: Object.fromEntries(
      PLACE_GROUPS.map((group) => [group, indexSpots(places, group)]),
    ) as PlaceIndex['spots'],
  };
}

export function placeAt(index: PlaceIndex, id: number): KnownPlace {
  return {
    name: stringAt(index.names, id),
    kind: PLACE_KINDS[index.kinds[id]!]!,
    lat: index.lats[id]!,
    lng: index.lngs[id]!,
    importance: index.importances[id]!,
    approximate: index.approximates[id] === 1,
  };
}

export interface Nearby {
  id: number;
  distanceM: number;
}

/** Nearest first. A street can appear more than once. */
export function placesAround(
  index: PlaceIndex,
  group: PlaceGroup,
  point: Point,
  limit: { count: number; withinM: number },
): Nearby[] {
  const { tree, placeIds, lats, lngs } = index.spots[group];
  if (placeIds.length === 0) return [];
  return around(KDBush.from(tree), point.lng, point.lat, limit.count, limit.withinM / 1000).map((spot) => ({
    id: placeIds[spot]!,
    distanceM: metresBetween(point, { lat: lats[spot]!, lng: lngs[spot]! }),
  }));
}
