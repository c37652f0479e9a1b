import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import type { Advance } from '../import/progress';
import { indexHouses, type HouseIndex } from './house-index';
import { indexLocalities, type LocalityIndex } from './locality-index';
import { indexNames, type NameIndex } from './name-index';
import { numbered, packPoints, packStrings, stringAt, type Packed } from './packed';
import {
  groupOf,
  NO_ZONE,
  PLACE_GROUPS,
  zoneKey,
  type KnownPlace,
  type PlaceGroup,
  type Zone,
} from './place';
import { indexSpots, type Spots } from './spots';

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

export function indexPlaces(unsorted: readonly KnownPlace[], advance?: Advance): PlaceIndex {
  const places = unsorted.toSorted((a, b) => b.importance - a.importance);
  const zones = numbered(zoneKey);
  // The names take about as long as all the other parts together.
  let partsDone = 0;
  const counted = <Part>(part: Part): Part => {
    advance?.(0.5 + (0.5 * ++partsDone) / (PLACE_GROUPS.length + 3));
    return part;
  };
  const spotsOf = (group: PlaceGroup): Spots =>
    indexSpots(places, (place) =>
      groupOf(place.kind) === group ? (place.course ?? packPoints([place])) : undefined,
    );
  // Unlike `from`, this makes no copy of a million places.
  const column = <Column extends Record<number, number>>(
    kind: new (length: number) => Column,
    valueOf: (place: KnownPlace) => number,
  ): Column => {
    const values = new kind(places.length);
    places.forEach((place, id) => ((values as Record<number, number>)[id] = valueOf(place)));
    return values;
  };
  return {
    ...indexNames(places, (share) => advance?.(share / 2)),
    names: counted(packStrings(places.map((place) => place.name))),
    lats: column(Float64Array, (place) => place.lat),
    lngs: column(Float64Array, (place) => place.lng),
    kinds: column(Uint8Array, (place) => PLACE_KINDS.indexOf(place.kind)),
    importances: column(Float32Array, (place) => place.importance),
    approximates: column(Uint8Array, (place) => Number(place.approximate ?? false)),
    coresM: column(Uint16Array, (place) => place.coreM ?? 0),
    zoneIds: column(Uint32Array, (place) => zones.idOf(place.zone ?? NO_ZONE)),
    zones: zones.values,
    surveyedStreets: places.filter(({ kind, approximate }) => kind === 'street' && !approximate).length,
    houses: counted(indexHouses(places)),
    localities: counted(indexLocalities(places)),
    spots: Object.fromEntries(
      PLACE_GROUPS.map((group) => [group, counted(spotsOf(group))]),
    ) as PlaceIndex['spots'],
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
