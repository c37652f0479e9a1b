import type { Tokens } from '@ride-hailing/domain/api/accounts';

const KEY = 'tokens';

/** Read each time, since another tab may have rotated them. */
export async function readTokens(): Promise<Tokens | null> {
  const saved = localStorage.getItem(KEY);
  return saved ? (JSON.parse(saved) as Tokens) : null;
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
  else localStorage.removeItem(KEY);
}
