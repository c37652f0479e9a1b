const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 8000;

/** Doubles with each failure, and is spread over its upper half so that a city's phones do not return at once. */
export function retryDelayMs(failures: number): number {
  return Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
