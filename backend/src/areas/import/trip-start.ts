import type { TripStart } from '../past-trips';
import { ImportError } from './import-error';

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)$/i;
const WALL_CLOCK =
  /^(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})[T, ]+(\d\d?)[:h](\d\d)(?::\d\d(?:[.,]\d+)?)? ?([AP]M)?$/i;
const EPOCH = /^\d{10}(\d{3})?$/;

const ORDERS = ['dayFirst', 'monthFirst'] as const;
type Order = (typeof ORDERS)[number];

/** A time under each order of day and month. It is NaN under an order that makes it no date. */
export type StartReadings = Record<Order, number> & { isLocalTime: boolean };

function wallClock(year: number, month: number, day: number, hour: number, minute: number): number {
  const at = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day, hour, minute));
  const isReal = at.getUTCMonth() === month - 1 && at.getUTCDate() === day && minute < 60;
  return isReal ? at.getTime() : NaN;
}

function readingsOf(text: string): StartReadings {
  const either = (at: number, isLocalTime: boolean): StartReadings => ({
    dayFirst: at,
    monthFirst: at,
    isLocalTime,
  });
  if (EPOCH.test(text)) return either(Number(text.padEnd(13, '0')), false);
  if (WITH_ZONE.test(text)) return either(Date.parse(text.replace(/^(.{10})T/i, '$1 ')), false);
  const parts = WALL_CLOCK.exec(text);
  if (!parts) return either(NaN, true);
  const [first = 0, second = 0, third = 0, hour = 0, minute = 0] = parts.slice(1).map(Number);
  const half = parts[6]?.toUpperCase();
  const time = [half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour, minute] as const;
  if (parts[1]!.length === 4) return either(wallClock(first, second, third, ...time), true);
  return {
    dayFirst: wallClock(third, second, first, ...time),
    monthFirst: wallClock(third, first, second, ...time),
    isLocalTime: true,
  };
}

/** Reads one file's times. Whether 03/04 is in March or in April is settled by all of them together. */
export class TripStarts {
  private orders: Order[] = [...ORDERS];
  private doubtful?: string;

  read(cell: string): StartReadings | undefined {
    const readings = readingsOf(cell.normalize('NFKC').trim());
    const possible = ORDERS.filter((order) => !Number.isNaN(readings[order]));
    if (possible.length === 0) return undefined;
    this.orders = this.orders.filter((order) => possible.includes(order));
    if (readings.dayFirst !== readings.monthFirst) this.doubtful ??= cell.trim();
    return readings;
  }

  /** Call once every row has been read. */
  settle(readings: StartReadings): TripStart {
    const [order] = this.orders;
    if (!order)
      throw new ImportError(
        'Some dates have the day first and some the month. Write them as 2026-04-03 08:30.',
      );
    if (this.orders.length > 1 && this.doubtful !== undefined)
      throw new ImportError(
        `"${this.doubtful}" could have the day or the month first. Write dates as 2026-04-03 08:30.`,
      );
    return { startedAt: readings[order], isLocalTime: readings.isLocalTime };
  }
}
