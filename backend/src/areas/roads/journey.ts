import type { Point } from '@ride-hailing/domain/geo';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';

/** A place where the car must be able to stop, unless it is marked `isCar`. */
export interface RouteEnd extends Point {
  isCar?: boolean;
}

export interface Journey {
  from: RouteEnd;
  to: RouteEnd;
  /** A taxi may use the lanes kept for taxis. Any other kind, or none, drives as a private car. */
  kind?: ServiceKind;
}

/** Where a car is, which may be a motorway or a bridge. */
export function carAt({ lat, lng }: Point): RouteEnd {
  return { lat, lng, isCar: true };
}
