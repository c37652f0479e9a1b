import type { Fix } from '@ride-hailing/domain/api/common';
import { EndRequest } from '@ride-hailing/domain/api/rides';
import { meterTrace, type Reading } from '@ride-hailing/domain/meter/meter-trace';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isVague } from '@ride-hailing/domain/ride-rules';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { FIX_STALE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { malformed } from '../../platform/failure';
import { packFix, toFixes, toNumbers } from './packed-fixes';

/** A phone's fix this near in time to one that the server received live adds nothing. */
const COVERED_MS = 0.75 * PING_INTERVAL_MS;
/** A larger write would hold up the pings behind it. */
const FIXES_PER_WRITE = 1000;

/** An End whose fixes, if it had many, have been read into `trace`. */
export type ReadEnd = EndRequest & { trace?: Float64Array };

interface TripTraces {
  rideId: string;
  city: Circle;
  startedAt: number;
  endedAt: number;
  live: Float64Array;
  fromPhone: Float64Array;
}

interface MeteredTrip {
  reading: Reading;
  /** The fixes that only the phone had, for `storeBatches`. */
  fillers: string[];
  endFix?: Fix;
}

const byTime = (a: Fix, b: Fix): number => a.ts - b.ts;

export function tellsEndPoint(fix: Fix, city: Circle, endedAt: number): boolean {
  return cityHolds(city, fix) && !isVague(fix) && fix.ts > endedAt - FIX_STALE_MS;
}

/** The phone's own trace is believed only where the server heard nothing. */
function gapFillers(
  live: readonly Fix[],
  fromPhone: readonly Fix[],
  { startedAt, endedAt }: TripTraces,
): Fix[] {
  let next = 0;
  return fromPhone.filter(({ ts }) => {
    while (next < live.length && live[next]!.ts <= ts - COVERED_MS) next++;
    return ts >= startedAt && ts <= endedAt && (live[next]?.ts ?? Infinity) >= ts + COVERED_MS;
  });
}

function inBatches(rideId: string, fixes: readonly Fix[]): string[] {
  const packed = fixes.map((fix) => packFix(fix, fix.ts));
  const batches: string[] = [];
  while (packed.length > 0) batches.push(JSON.stringify({ [rideId]: packed.splice(0, FIXES_PER_WRITE) }));
  return batches;
}

function parseJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body) || '{}');
  } catch {
    throw new Refusal('INVALID_INPUT', { reason: { type: 'UNREADABLE' } });
  }
}

/** All that takes tens of milliseconds on a long trace. `serve` does it on a thread that no ping needs. */
export const traceWork = {
  async readEnd(body: Uint8Array): Promise<ReadEnd> {
    const { data, error } = EndRequest.safeParse(parseJson(body));
    if (error) throw malformed(error);
    const { fixes = [], ...rest } = data;
    return { ...rest, trace: toNumbers(fixes) };
  },

  meter: async (trace: Float64Array): Promise<Reading> => meterTrace(toFixes(trace)),

  async meterTrip(trip: TripTraces): Promise<MeteredTrip> {
    const [live, fromPhone] = [toFixes(trip.live), toFixes(trip.fromPhone).sort(byTime)];
    const fillers = gapFillers(live, fromPhone, trip);
    return {
      reading: meterTrace([...live, ...fillers].sort(byTime)),
      fillers: inBatches(trip.rideId, fillers),
      endFix: fromPhone.findLast((fix) => tellsEndPoint(fix, trip.city, trip.endedAt)),
    };
  },
};
export type TraceWork = typeof traceWork;
