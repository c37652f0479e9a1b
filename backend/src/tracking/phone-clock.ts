import { FIX_STALE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';

const TOLERANCE_MS = PING_INTERVAL_MS / 2;

/** Reads one phone's timestamps on the server's clock, so that a wrong clock changes nothing and an old fix stays old. */
export class PhoneClock {
  private offsetMs = 0;
  private suspect?: { lagMs: number; since: number };

  /** For a reading known to be current, such as the one sent on going online. */
  calibrate(ts: number, now: number): void {
    this.offsetMs = Math.abs(now - ts) > PING_INTERVAL_MS ? now - ts : 0;
  }

  serverTimeOf(ts: number, now: number): number {
    const lagMs = now - ts - this.offsetMs;
    // A steady lag is a clock that was set back. A replayed burst, or a stale fix sent again, has a changing one.
    if (lagMs < FIX_STALE_MS / 2) this.suspect = undefined;
    else if (!this.suspect || Math.abs(lagMs - this.suspect.lagMs) > TOLERANCE_MS)
      this.suspect = { lagMs, since: now };
    else if (now - this.suspect.since >= TOLERANCE_MS) this.offsetMs += lagMs;
    return Math.round(Math.min(ts + this.offsetMs, now));
  }
}
