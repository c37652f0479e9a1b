import type { StoredFix } from '../tables';

/** Fixes on their way to the database, which takes them in batches. */
export interface TraceBuffer {
  add(rideId: string, fix: StoredFix): void;
  /** A ride's fixes that may not be stored yet. */
  peek(rideId: string): Promise<StoredFix[]>;
  waitingRides(): string[];
  /** Hands these rides' waiting fixes to `store`, and drops them only once it has succeeded. */
  flush(rideIds: string[], store: (batches: Map<string, StoredFix[]>) => Promise<void>): Promise<void>;
}

/** Ten minutes at one fix a second: room for the database to be away for a while. */
const MAX_BUFFERED_FIXES = 600;

export function createMemoryTraceBuffer(): TraceBuffer {
  const waiting = new Map<string, StoredFix[]>();
  const fixesOf = (rideId: string): StoredFix[] => [...(waiting.get(rideId) ?? [])];
  return {
    add(rideId, fix) {
      const fixes = waiting.get(rideId);
      if (!fixes) waiting.set(rideId, [fix]);
      else if (fixes.length < MAX_BUFFERED_FIXES) fixes.push(fix);
    },
    peek: async (rideId) => fixesOf(rideId),
    waitingRides: () => [...waiting.keys()],
    async flush(rideIds, store) {
      const batches = new Map(rideIds.map((rideId) => [rideId, fixesOf(rideId)]));
      await store(batches);
      for (const [rideId, stored] of batches) {
        const later = waiting.get(rideId)?.slice(stored.length) ?? [];
        if (later.length > 0) waiting.set(rideId, later);
        else waiting.delete(rideId);
      }
    },
  };
}
