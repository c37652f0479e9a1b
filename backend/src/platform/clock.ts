export interface Clock {
  /** Ms since the epoch. */
  now(): number;
  /** Runs a task once after a delay, and returns a function that cancels it. */
  after(delayMs: number, task: () => unknown): () => void;
}

export const systemClock: Clock = {
  now: Date.now,
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
