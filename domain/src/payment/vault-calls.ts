/** What can be asked of the card vault. */
export const VAULT_CALL_TYPES = [
  'SAVE_CARD',
  'HOLD',
  'CAPTURE',
  'RELEASE',
  'CHARGE',
  'REFUND',
  'REMOVE_CARD',
] as const;
export type VaultCallType = (typeof VAULT_CALL_TYPES)[number];

/** PENDING is an unknown outcome. EXPIRED is a call that was given up, since its payer or its provider never took it up. */
export const VAULT_CALL_STATES = ['PENDING', 'NEEDS_PAYER', 'SUCCEEDED', 'DECLINED', 'EXPIRED'] as const;
export type VaultCallState = (typeof VAULT_CALL_STATES)[number];

export const HOLD_STATES = ['HELD', 'CAPTURED', 'RELEASED'] as const;
export type HoldState = (typeof HOLD_STATES)[number];

export function isOpen(state: VaultCallState): boolean {
  return state === 'PENDING' || state === 'NEEDS_PAYER';
}

/** Answers come repeated and in any order, so a call only moves forward. Success counts even after a refusal: money moved. */
export function movesForward(known: VaultCallState, heard: VaultCallState): boolean {
  if (heard === known || heard === 'PENDING') return false;
  return isOpen(known) || heard === 'SUCCEEDED';
}
