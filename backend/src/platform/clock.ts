import { HOUR_MS } from '@ride-hailing/domain/timings';

export interface Clock {
  /** Ms since the epoch. */
  now(): number;
  /** Runs a task once after a delay, and returns a function that cancels it. */
  after(delayMs: number, task: () => unknown): () => void;
}

/** How fast time runs while the wall clock catches up: two minutes are made good in a hundred. */
const SLOWED = 0.98;
/** A clock that was wrong by more is followed at once, since making that good would take days. */
const LONGEST_LEAD_MS = HOUR_MS;

/** The wall clock's time, which slows down when that is set back. Deadlines, traces and fares need it to run forward. */
export function steadyTime(wallMs: () => number, uptimeMs: () => number): () => number {
  let [time, readAt] = [wallMs(), uptimeMs()];
  return () => {
    const [wall, uptime] = [wallMs(), uptimeMs()];
    const carriedOn = time + (uptime - readAt) * SLOWED;
    time = carriedOn > wall && carriedOn - wall <= LONGEST_LEAD_MS ? carriedOn : wall;
    readAt = uptime;
    return Math.floor(time);
  };
}

export const systemClock: Clock = {
  now: steadyTime(Date.now, () => performance.now()),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** What `work` gives, or undefined if it takes longer than `waitMs`. It then goes on by itself. */
export function within<Result>(
  clock: Clock,
  waitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const stopWaiting = clock.after(waitMs, () => resolve(undefined));
    void work.finally(stopWaiting).then(resolve, reject);
  });
}

export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
