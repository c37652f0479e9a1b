import type { HeldTokens } from './held-tokens';

const KEY = 'tokens';

/** Read each time, since another tab may have rotated them. */
export async function readTokens(): Promise<HeldTokens | null> {
  const saved = localStorage.getItem(KEY);
  return saved ? (JSON.parse(saved) as HeldTokens) : null;
}

export async function writeTokens(tokens: HeldTokens | null): Promise<void> {
  if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
  else localStorage.removeItem(KEY);
}
