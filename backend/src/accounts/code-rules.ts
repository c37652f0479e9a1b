import { Refusal } from '@ride-hailing/domain/refusal';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { signInCodes } from './tables';

export type StoredCode = typeof signInCodes.$inferSelect;

export const RESEND_AFTER_S = 30;
const CODE_LIFE_MS = 5 * MINUTE_MS;
const FAILURE_LIMITS = [
  { withinMs: 15 * MINUTE_MS, most: 5 },
  { withinMs: DAY_MS, most: 20 },
];

/** The hashes of the codes that would sign this phone in now. */
export function liveHashes(stored: StoredCode, now: number): string[] {
  return [stored, stored.earlier].flatMap((code) =>
    code?.codeHash && now - code.sentAt < CODE_LIFE_MS ? [code.codeHash] : [],
  );
}

/** After too many wrong tries a phone can neither enter a code nor be sent one. */
export function refuseIfLocked({ failures }: StoredCode, now: number): void {
  const opensAt = Math.max(
    ...FAILURE_LIMITS.map(({ withinMs, most }) => (failures.at(-most) ?? -Infinity) + withinMs),
  );
  if (now < opensAt)
    throw new Refusal('TOO_MANY_REQUESTS', { retryInS: Math.ceil((opensAt - now) / SECOND_MS) });
}
