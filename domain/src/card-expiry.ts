export interface CardExpiry {
  expMonth: number;
  /** Four digits. */
  expYear: number;
}

/** A card is good to the end of the month printed on it, in UTC. */
export function hasExpired({ expMonth, expYear }: CardExpiry, now: number): boolean {
  // Date counts months from zero, so this is the first instant of the following month.
  return now >= Date.UTC(expYear, expMonth);
}
