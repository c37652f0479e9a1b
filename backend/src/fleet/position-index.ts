import type { Position } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { DRIVER_VANISHED_MS, MINUTE_MS } from '@ride-hailing/domain/timings';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';

export interface NearbyDriver {
  driverId: string;
  distanceM: number;
}

export interface ListedDriver {
  driverId: string;
  position: Position;
  kinds: readonly ServiceKind[];
}

export interface NearbyQuery {
  point: Point;
  kind: ServiceKind;
  countryCode: string;
  limit: number;
  /** The match radius by default. */
  withinM?: number;
  except?: Pick<ReadonlySet<string>, 'has'>;
}

/** How long a position is remembered: past the longest silence that any rule asks about. */
export const POSITION_LIFE_MS = DRIVER_VANISHED_MS + 5 * MINUTE_MS;

/** Call after changing the placed position. It spares a ping the look-up by id; other nodes may see it a moment later. */
export type MoveDriver = () => void;

/** Where drivers are. It proposes who is near; the database decides who is free. */
export interface PositionIndex {
  /** `kinds` is what the driver can be offered now, in that country: none when offline or on a ride. */
  place(driverId: string, position: Position, kinds: readonly ServiceKind[], countryCode: string): MoveDriver;
  get(driverId: string): Promise<Position | null>;
  /** Drivers within the match radius who have a fresh fix and offer the kind, nearest first. */
  nearest(query: NearbyQuery): Promise<NearbyDriver[]>;
  /** All of a country's drivers who have a fresh fix and offer some kind. Their positions keep moving. */
  listed(countryCode: string): Promise<ListedDriver[]>;
  forget(driverId: string): void;
}
