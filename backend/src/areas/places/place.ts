import { roundedPoint, type Point } from '@ride-hailing/domain/geo';
import { MAX_LABEL_LENGTH } from '@ride-hailing/domain/text-limits';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { PackedPoints } from './packed';

/** Where the post would send a letter, as a file or a boundary states it. */
export interface Zone {
  /** The town's name, then its names in other languages. */
  towns: string[];
  postcode?: string;
}

export const NO_ZONE: Zone = { towns: [] };

export function zoneKey({ towns, postcode }: Zone): string {
  return towns.length === 0 ? (postcode ?? '') : `${postcode ?? ''}\n${towns.join('\n')}`;
}

export interface HouseNumber {
  number: number;
  /** As written after the number, with its space if it has one: " bis", "A". */
  suffix: string;
}

export interface House extends Point, HouseNumber {
  /** Its position was worked out from its neighbours', or the data gives it two. */
  approximate?: boolean;
}

/** A street's houses, in the order of their numbers. */
export interface PackedHouses {
  points: PackedPoints;
  numbers: number[];
  suffixes: string[];
  approximates: boolean[];
}

export interface KnownPlace extends Point {
  name: string;
  kind: PlaceKind;
  /** From 0 to 1: how likely a rider is to mean this place rather than a namesake. */
  importance: number;
  aliases?: string[];
  /** The position is unsurveyed, or is the middle of an airfield. */
  approximate?: boolean;
  /** For a street, points all along it, so that a pin anywhere on it takes its name. */
  course?: PackedPoints;
  houses?: PackedHouses;
  zone?: Zone;
  /** For a town or district, how far from its middle one is surely still in it. */
  coreM?: number;
}

export const IMPORTANCE_OF_KIND: Record<PlaceKind, number> = {
  airport: 0.8,
  station: 0.6,
  town: 0.55,
  district: 0.5,
  hospital: 0.45,
  university: 0.45,
  stadium: 0.45,
  market: 0.4,
  shopping: 0.3,
  hotel: 0.3,
  worship: 0.25,
  landmark: 0.25,
  street: 0.25,
  address: 0,
};

export const PLACE_GROUPS = ['address', 'street', 'landmark', 'area'] as const;
export type PlaceGroup = (typeof PLACE_GROUPS)[number];

export function groupOf(kind: PlaceKind): PlaceGroup {
  if (kind === 'address' || kind === 'street') return kind;
  return kind === 'district' || kind === 'town' ? 'area' : 'landmark';
}

/** In words, for an import's report. */
export function countsOf(places: readonly KnownPlace[]): string {
  const streets = places.filter(({ kind }) => kind === 'street').length;
  const houses = places.reduce((sum, place) => sum + (place.houses?.numbers.length ?? 0), 0);
  return `${streets} streets, ${houses} house numbers and ${places.length - streets} other places`;
}

export function middleOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return roundedPoint({ lat: mean('lat'), lng: mean('lng') });
}

/** Most names are, and an import tidies millions. */
const ALREADY_TIDY = /^(?:[!-~À-ÿ]+(?: (?=.)|$))*$/;

/** One line of text that can be stored and shown. */
export function tidyName(raw: string): string {
  if (ALREADY_TIDY.test(raw)) return raw;
  return raw
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A tidy name, cut to the length that a ride can store. */
export function labelFrom(name: string): string {
  return tidyName(name)
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/\p{Cs}$/u, '');
}
