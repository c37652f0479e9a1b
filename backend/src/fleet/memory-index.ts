import type { Position } from '@ride-hailing/domain/api/common';
import { metresBetween, metresPerDegreeEast } from '@ride-hailing/domain/geo';
import { MATCH_RADIUS_M } from '@ride-hailing/domain/ride-rules';
import { FIX_STALE_MS, MINUTE_MS } from '@ride-hailing/domain/timings';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { PlatformContext } from '../platform/context';
import {
  POSITION_LIFE_MS,
  type ListedDriver,
  type MoveDriver,
  type NearbyDriver,
  type NearbyQuery,
  type PositionIndex,
} from './position-index';

const CELL_DEGREES = 0.005;
const CELLS_PER_ROW = 360 / CELL_DEGREES;
/** Enough to cover the match radius up to the polar circles. */
const MAX_RINGS = 30;
const NO_CELL = 2 ** 31 - 1;

interface Entry extends ListedDriver {
  countryCode: string;
  cell: number;
}

function cellAt(lat: number, lng: number): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);
}

interface MemoryIndex extends PositionIndex {
  /** The placed position itself, which may go on moving. */
  placed(driverId: string): Position | undefined;
}

/** A grid of about 500 m, searched in rings outward from the pickup. */
export function createMemoryIndex({ clock, jobs }: Pick<PlatformContext, 'clock' | 'jobs'>): MemoryIndex {
  const entries = new Map<string, Entry>();
  const cells = new Map<number, Set<Entry>>();

  function leaveCell(entry: Entry): void {
    const cell = cells.get(entry.cell);
    if (cell?.delete(entry) && cell.size === 0) cells.delete(entry.cell);
    entry.cell = NO_CELL;
  }

  function forget(driverId: string): void {
    const entry = entries.get(driverId);
    if (entry) leaveCell(entry);
    entries.delete(driverId);
  }

  function place(
    driverId: string,
    position: Position,
    kinds: readonly ServiceKind[],
    countryCode: string,
  ): MoveDriver {
    const entry = entries.get(driverId) ?? { driverId, position, kinds, countryCode, cell: NO_CELL };
    function move(): void {
      entry.position = position;
      entry.kinds = kinds;
      entry.countryCode = countryCode;
      const cell = cellAt(position.lat, position.lng);
      if (cell === entry.cell) return;
      if (entry.cell !== NO_CELL) leaveCell(entry);
      else {
        forget(driverId);
        entries.set(driverId, entry);
      }
      entry.cell = cell;
      cells.set(cell, (cells.get(cell) ?? new Set<Entry>()).add(entry));
    }
    move();
    return move;
  }

  function takesOffersIn(countryCode: string): (entry: Entry) => boolean {
    const staleAt = clock.now() - FIX_STALE_MS;
    return (entry) =>
      entry.kinds.length > 0 && entry.position.ts > staleAt && entry.countryCode === countryCode;
  }

  function nearest(query: NearbyQuery): NearbyDriver[] {
    const { point, kind, limit, withinM = MATCH_RADIUS_M, except } = query;
    const takesOffers = takesOffersIn(query.countryCode);
    const centre = cellAt(point.lat, point.lng);
    // Cells are narrowest from east to west, and narrower still on the side nearer the pole.
    const cellWidthM = metresPerDegreeEast(Math.abs(point.lat) + CELL_DEGREES * MAX_RINGS) * CELL_DEGREES;
    const found: NearbyDriver[] = [];

    function collect(cell: number): void {
      for (const entry of cells.get(cell) ?? []) {
        const { driverId, position, kinds } = entry;
        if (!takesOffers(entry) || !kinds.includes(kind) || except?.has(driverId)) continue;
        const distanceM = metresBetween(point, position);
        if (distanceM <= withinM) found.push({ driverId, distanceM });
      }
    }

    for (let ring = 0; ring <= MAX_RINGS; ring++) {
      for (let row = -ring; row <= ring; row++) {
        const stride = Math.abs(row) === ring ? 1 : 2 * ring;
        for (let column = -ring; column <= ring; column += stride)
          collect(centre + row * CELLS_PER_ROW + column);
      }
      const searchedM = ring * cellWidthM;
      if (searchedM >= withinM) break;
      if (found.length >= limit && found.filter((driver) => driver.distanceM <= searchedM).length >= limit)
        break;
    }
    return found.sort((a, b) => a.distanceM - b.distanceM).slice(0, limit);
  }

  jobs.every('forget old positions', MINUTE_MS, () => {
    const oldAt = clock.now() - POSITION_LIFE_MS;
    for (const { driverId, position } of entries.values()) if (position.ts < oldAt) forget(driverId);
  });

  return {
    place,
    forget,
    placed: (driverId) => entries.get(driverId)?.position,
    async get(driverId) {
      const entry = entries.get(driverId);
      return entry ? { ...entry.position } : null;
    },
    nearest: async (query) => nearest(query),
    listed: async (countryCode) => [...entries.values()].filter(takesOffersIn(countryCode)),
  };
}
