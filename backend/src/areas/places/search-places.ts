import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, SAME_PLACE_M, type Circle } from '@ride-hailing/domain/service-area';
import { nearestIn } from './describe-point';
import { groupOf, type KnownPlace } from './place';
import type { PlaceIndex } from './place-index';
import { searchIndex, type Hit } from './search-index';
import { isNumber, isSmallWord, nameKey, wordsOf } from './words';

export interface CityPlaces {
  city: Circle & { name: string; nameFr: string | null };
  indexes: PlaceIndex[];
}

interface CityHit extends Hit {
  source: CityPlaces;
  index: PlaceIndex;
}

const MOST_RESULTS = 10;
const MOST_WORDS = 12;
/** How far apart two sources may put one place. */
const SOURCES_DIFFER_M = 1500;

export function areNamesakes(a: KnownPlace, b: KnownPlace, withinM = SOURCES_DIFFER_M): boolean {
  return metresBetween(a, b) < withinM && nameKey(a.name) === nameKey(b.name);
}

/** What was typed, then without what a name lacks: the city, the district, a postcode or an unknown house number. */
function readingsOf(query: string, { city }: CityPlaces): string[][] {
  const cityWords = wordsOf(`${city.name} ${city.nameFr ?? ''}`);
  const typed = wordsOf(query).slice(0, MOST_WORDS);
  const beforeComma = wordsOf(query.split(/,(?<!^\s*\d+\s*,)/)[0] ?? '').slice(0, MOST_WORDS);
  const local = (words: string[]): string[] =>
    words.filter((word) => !cityWords.includes(word) && !/^\d{5}$/.test(word));
  const unnumbered = (words: string[]): string[] =>
    words.filter((word) => !isNumber(word) && word !== 'bis' && word !== 'ter');
  const loosened = [
    local(typed),
    beforeComma,
    unnumbered(typed),
    unnumbered(local(typed)),
    unnumbered(beforeComma),
  ];
  return [typed, ...loosened.map((words) => (words.every(isSmallWord) ? [] : words))];
}

function hitsFor(query: string, sources: readonly CityPlaces[], near: Point | undefined): CityHit[] {
  const searches = sources.map((source) => ({ source, readings: readingsOf(query, source) }));
  for (let step = 0; step < (searches[0]?.readings.length ?? 0); step++) {
    const hits = searches.flatMap(({ source, readings }) => {
      const words = readings[step]!;
      const isTried = readings.slice(0, step).some((earlier) => earlier.join() === words.join());
      if (words.length === 0 || isTried) return [];
      return source.indexes.flatMap((index) =>
        searchIndex(index, words, near ?? source.city.centre, MOST_RESULTS * 2)
          .filter((hit) => cityHolds(source.city, hit.place))
          .map((hit) => ({ ...hit, source, index })),
      );
    });
    if (hits.length > 0) return hits.sort((a, b) => b.score - a.score);
  }
  return [];
}

function withoutRepeats(hits: readonly CityHit[]): CityHit[] {
  const kept: CityHit[] = [];
  for (const hit of hits) {
    const twin = kept.find(
      (other) =>
        groupOf(other.place.kind) === groupOf(hit.place.kind) &&
        areNamesakes(other.place, hit.place, other.index === hit.index ? SAME_PLACE_M : SOURCES_DIFFER_M),
    );
    if (!twin) {
      if (kept.length < MOST_RESULTS) kept.push(hit);
    } else if (twin.place.approximate && !hit.place.approximate) {
      // The surveyed position takes the rank that the bundled place earned.
      Object.assign(twin, { place: hit.place, index: hit.index });
    }
  }
  return kept;
}

export function foundPlace(place: KnownPlace, { city, indexes }: CityPlaces): FoundPlace {
  return {
    label: place.name,
    kind: place.kind,
    lat: place.lat,
    lng: place.lng,
    cityId: city.id,
    district: groupOf(place.kind) === 'area' ? null : (nearestIn(indexes, 'area', place)?.name ?? null),
    approximate: (place.approximate ?? false) || ['street', 'area'].includes(groupOf(place.kind)),
  };
}

/** Best first, by match, importance and nearness. Without `near`, nearness is to each city's centre. */
export function searchPlaces(query: string, sources: readonly CityPlaces[], near?: Point): FoundPlace[] {
  return withoutRepeats(hitsFor(query, sources, near)).map(({ place, source }) => foundPlace(place, source));
}
