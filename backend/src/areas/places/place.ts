import type { Point } from '@ride-hailing/domain/geo';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';

export interface KnownPlace extends Point {
  name: string;
  kind: PlaceKind;
  /** From 0 to 1: how likely a rider is to mean this place rather than a namesake. */
  importance: number;
  aliases?: string[];
  /** The position is unsurveyed, or is the middle of an airfield. */
  approximate?: boolean;
  /** For a street, points all along it, so that a pin anywhere on it takes its name. */
  course?: Point[];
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

/** One line of text that can be stored and shown. */
export function tidyName(raw: string): string {
  return raw
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
