import { create } from 'zustand';

const TOKEN_KEY = 'operations-token';

interface Session {
  token: string | null;
  /** The server no longer takes this token. */
  refused: boolean;
}

/** The token lives in `sessionStorage`, so it goes with the tab. */
export const useSession = create<Session>(() => ({
  token: sessionStorage.getItem(TOKEN_KEY),
  refused: false,
}));

export function keepToken(token: string | null): void {
  if (token === null) sessionStorage.removeItem(TOKEN_KEY);
  else sessionStorage.setItem(TOKEN_KEY, token);
  useSession.setState({ token, refused: false });
}
