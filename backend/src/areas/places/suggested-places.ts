import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import { cityHolds } from '@ride-hailing/domain/service-area';
import { countOf } from './packed';
import { groupOf, type KnownPlace } from './place';
import { placeAt } from './place-index';
import { areNamesakes, foundPlace, type CityPlaces } from './search-places';

const MOST_SUGGESTED = 6;
/** So that a city's airports, or its stations, do not fill the list. */
const MOST_OF_A_KIND = 2;
/** An index is ordered by importance, so only its head is read. */
const HEAD_LENGTH = 100;

/** The city's best-known landmarks, for a rider who has typed nothing yet. */
export function suggestedPlaces(source: CityPlaces): FoundPlace[] {
  const landmarks = source.indexes
    .flatMap((index) =>
      Array.from({ length: Math.min(HEAD_LENGTH, countOf(index.names)) }, (_, id) => placeAt(index, id)),
    )
    .filter((place) => groupOf(place.kind) === 'landmark' && cityHolds(source.city, place))
    .sort((a, b) => b.importance - a.importance);
  const kept: KnownPlace[] = [];
  for (const place of landmarks) {
    const hasRoom = kept.filter(({ kind }) => kind === place.kind).length < MOST_OF_A_KIND;
    if (hasRoom && !kept.some((other) => areNamesakes(other, place))) kept.push(place);
  }
  return kept.slice(0, MOST_SUGGESTED).map((place) => foundPlace(place, source));
}
