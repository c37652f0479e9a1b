import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, SAME_PLACE_M, type Circle } from '@ride-hailing/domain/service-area';
import { candidatesIn } from './candidates';
import { judgeMatch, type Hit } from './judge-match';
import { nameMatcher } from './match-name';
import { localityPieces, mentionsIn } from './mentions';
import { groupOf, type KnownPlace } from './place';
import type { PlaceIndex } from './place-index';
import { readQuery } from './read-query';
import { townOf, withoutArrondissement } from './town-of';
import { nameKey } from './words';

export interface CityPlaces {
  city: Circle & { name: string; nameFr: string | null; countryCode: string };
  indexes: PlaceIndex[];
}

interface CityHit extends Hit {
  source: CityPlaces;
  index: PlaceIndex;
}

const MOST_RESULTS = 10;
/** A place that scores this much less than the best is noise beside it. */
const WIDEST_SCORE_GAP = 0.85;
/** How far apart two sources may put one place. */
const SOURCES_DIFFER_M = 1500;
/** How far apart a file may put the platforms of one station. */
const STATION_WIDTH_M = 400;
/** How far a guess at a house may be from the house, on another stretch of its street. */
const LONG_STREET_M = 3000;

export function areNamesakes(a: KnownPlace, b: KnownPlace): boolean {
  return metresBetween(a, b) < SOURCES_DIFFER_M && nameKey(a.name) === nameKey(b.name);
}

function hitsFor(text: string, sources: readonly CityPlaces[], near: Point | undefined): CityHit[] {
  const query = readQuery(text);
  const pieces = localityPieces(query);
  const scopes = sources.flatMap((source) => {
    const search = { source, query, mentions: mentionsIn(pieces, source), near: near ?? source.city.centre };
    return source.indexes.map((index) => ({ ...search, index, matchOf: nameMatcher(index, query) }));
  });
  const hits: CityHit[] = [];
  for (const { scope, spelling } of candidatesIn(scopes)) {
    const { source, index, matchOf } = scope;
    const hit = judgeMatch(index, index.placeOfSpelling[spelling]!, matchOf(spelling), scope);
    if (hit && cityHolds(source.city, hit.place)) hits.push(Object.assign(hit, { source, index }));
  }
  return hits.sort((a, b) => b.score - a.score);
}

/** Whether two hits with one name are one place. */
function isRepeatOf(better: CityHit, other: CityHit): boolean {
  const [group, otherGroup] = [groupOf(better.place.kind), groupOf(other.place.kind)];
  const [town, otherTown] = [better.place.zone?.towns[0], other.place.zone?.towns[0]];
  const apartM = metresBetween(better.place, other.place);
  if (group !== otherGroup) {
    // A guess at a house repeats the house, unless they are in two towns or the rider named another.
    const isGuessAndHouse = [group, otherGroup].sort().join() === 'address,street';
    const areApart = town && otherTown && withoutArrondissement(town) !== withoutArrondissement(otherTown);
    return (
      isGuessAndHouse && !areApart && (group === 'address' || !other.isDoubtful) && apartM < LONG_STREET_M
    );
  }
  if (group === 'area') return apartM < LONG_STREET_M;
  if (better.index !== other.index || (group === 'street' && town === otherTown))
    return apartM < SOURCES_DIFFER_M;
  return apartM < (other.place.kind === 'station' ? STATION_WIDTH_M : SAME_PLACE_M);
}

function withoutRepeats(hits: readonly CityHit[]): CityHit[] {
  const kept: (CityHit & { key: string })[] = [];
  for (const hit of hits) {
    if (hit.score < hits[0]!.score - WIDEST_SCORE_GAP) break;
    const key = nameKey(hit.place.name);
    const twin = kept.find((better) => better.key === key && isRepeatOf(better, hit));
    if (!twin) {
      if (kept.length < MOST_RESULTS) kept.push(Object.assign(hit, { key }));
    } else if (twin.place.approximate && (!hit.place.approximate || (hit.isSurveyed && !twin.isSurveyed))) {
      // The surveyed position takes the rank that the bundled place earned.
      const { place, index, isDoubtful, isSurveyed } = hit;
      Object.assign(twin, { place, index, isDoubtful, isSurveyed });
    }
  }
  return kept;
}

export function foundPlace(place: KnownPlace, { city, indexes }: CityPlaces, isDoubtful = false): FoundPlace {
  const group = groupOf(place.kind);
  const town = group === 'area' ? place.zone?.towns[0] : townOf(place, indexes);
  return {
    label: place.name,
    kind: place.kind,
    lat: place.lat,
    lng: place.lng,
    cityId: city.id,
    district: town === undefined || (group === 'area' && town === place.name) ? null : town,
    approximate: isDoubtful || group === 'street' || group === 'area' || (place.approximate ?? false),
  };
}

/** Best first, by match, importance and nearness. Without `near`, nearness is to each city's centre. */
export function searchPlaces(text: string, sources: readonly CityPlaces[], near?: Point): FoundPlace[] {
  return withoutRepeats(hitsFor(text, sources, near)).map(({ place, source, isDoubtful }) =>
    foundPlace(place, source, isDoubtful),
  );
}
