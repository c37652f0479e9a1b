import { existsSync } from 'node:fs';
import { metresBetween } from '@ride-hailing/domain/geo';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { packagePath } from '../../platform/paths';
import { groupOf, type KnownPlace } from './place';
import { indexPlaces, type PlaceIndex } from './place-index';
import { readList } from './read-list';
import type { CityPlaces } from './search-places';
import { nameKey } from './words';

const SAME_AIRPORT_M = 4000;
const SAME_TOWN_M = 3000;
const AT_CENTRE_M = 200;

/** Our own list is in order of demand, and all of it is asked for more often than other places of its kind. */
async function listedPlaces(city: Circle): Promise<KnownPlace[]> {
  const file = packagePath(`backend/data/places/${city.id}.csv`);
  if (!existsSync(file)) return [];
  const { places } = await readList(file, city);
  return places.map((place, order) => ({
    ...place,
    approximate: true,
    importance: Math.min(1, place.importance + 0.25) - 0.15 * Math.sqrt(order / places.length),
  }));
}

function namesOf(place: KnownPlace): string[] {
  return [place.name, ...(place.aliases ?? [])];
}

function isListedAs(listed: KnownPlace, place: KnownPlace): boolean {
  const apartM = metresBetween(listed, place);
  if (place.kind === 'airport') return listed.kind === 'airport' && apartM < SAME_AIRPORT_M;
  const isNamesake = namesOf(listed).map(nameKey).includes(nameKey(place.name));
  return groupOf(listed.kind) === 'area' && apartM < SAME_TOWN_M && isNamesake;
}

/** The city's own town outranks its suburbs, and answers to the city's names in both languages. */
function promotedIfCentre(place: KnownPlace, city: CityPlaces['city']): KnownPlace {
  if (place.kind !== 'town' || metresBetween(place, city.centre) > AT_CENTRE_M) return place;
  return {
    ...place,
    importance: 0.85,
    aliases: [...(place.aliases ?? []), city.name, city.nameFr ?? city.name],
  };
}

/** What a city has with no import: our list, and those of `worldPlaces` that are inside it and not on the list. */
export async function bundledPlaces(
  city: CityPlaces['city'],
  worldPlaces: KnownPlace[],
): Promise<PlaceIndex> {
  const listed = await listedPlaces(city);
  const others: KnownPlace[] = [];
  for (const place of worldPlaces.filter((candidate) => cityHolds(city, candidate))) {
    const twin = listed.find((candidate) => isListedAs(candidate, place));
    if (twin)
      Object.assign(twin, { aliases: [...(twin.aliases ?? []), ...namesOf(place)], coreM: place.coreM });
    else others.push(place);
  }
  return indexPlaces([...listed, ...others].map((place) => promotedIfCentre(place, city)));
}
