import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { MAX_LABEL_LENGTH } from '@ride-hailing/domain/text-limits';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';

/** Why a point may not be the door. */
export type Doubt = 'unsurveyed' | 'street' | 'area' | 'typed' | 'vagueFix';

/** Where a pin starts, and under which name. */
export interface PinStart extends PlaceInput {
  doubt?: Doubt;
  district?: string | null;
}

interface PinRules {
  /** How much ground the map opens on. */
  spanM: number;
  /** Within this of its start, the name alone says where the pin is. Further off, the spot's own words follow it. */
  aloneM: number;
  /** Further off than this, the pin is another place and loses the name. */
  keptM: number;
}

export const PIN_RULES: Record<Doubt | 'exact', PinRules> = {
  exact: { spanM: 300, aloneM: 15, keptM: 15 },
  vagueFix: { spanM: 800, aloneM: 0, keptM: 0 },
  unsurveyed: { spanM: 300, aloneM: 400, keptM: 2000 },
  street: { spanM: 800, aloneM: 400, keptM: Infinity },
  area: { spanM: 1500, aloneM: 15, keptM: Infinity },
  typed: { spanM: 1500, aloneM: 0, keptM: Infinity },
};

const DOUBT_BY_KIND: Partial<Record<PlaceKind, Doubt>> = {
  street: 'street',
  address: 'street',
  district: 'area',
  town: 'area',
};

/** The pin that the rider must confirm for a place, or undefined if it can be booked as it is. */
export function pinToCheck(place: Point & Partial<FoundPlace>): PinStart | undefined {
  const { lat, lng, label, district, kind = 'landmark', approximate } = place;
  return approximate ? { lat, lng, label, district, doubt: DOUBT_BY_KIND[kind] ?? 'unsurveyed' } : undefined;
}

export function pinForTyped({ lat, lng }: Point, typed: string): PinStart {
  return { lat, lng, label: typed, doubt: 'typed' };
}

/** Whether the start's name is all that a pin at `point` needs. */
export function isNameEnough(start: PinStart, point: Point): boolean {
  return start.label !== undefined && metresBetween(start, point) < PIN_RULES[start.doubt ?? 'exact'].aloneM;
}

/** What the driver reads: the name that the rider gave, then `described`, the words for the spot, if they add to it. */
export function pinLabel(start: PinStart, point: Point, described: string | undefined): string | undefined {
  const name = start.label;
  if (!name || metresBetween(start, point) > PIN_RULES[start.doubt ?? 'exact'].keptM) return described;
  if (!described || isNameEnough(start, point) || name.includes(described)) return name;
  const label = `${name} · ${described}`;
  return label.length > MAX_LABEL_LENGTH ? name : label;
}
