import * as SecureStore from 'expo-secure-store';
import type { HeldTokens } from './held-tokens';

const KEY = 'tokens';
// The default cannot be read on a locked iPhone, which is where a phone spends most of a ride.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

let known: HeldTokens | null | undefined;

/** Null means that there are none. A store that cannot be read rejects instead, and is tried again next time. */
export async function readTokens(): Promise<HeldTokens | null> {
  if (known === undefined) {
    const saved = await SecureStore.getItemAsync(KEY, OPTIONS);
    if (known === undefined) known = saved ? (JSON.parse(saved) as HeldTokens) : null;
  }
  return known;
}

export async function writeTokens(tokens: HeldTokens | null): Promise<void> {
  known = tokens;
  if (tokens) await SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
  else await SecureStore.deleteItemAsync(KEY, OPTIONS);
}
