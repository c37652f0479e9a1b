import type { User } from '@ride-hailing/domain/api/accounts';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { createSavedStore } from './session-stores';

interface SessionState {
  /** Null while signed out. The tokens are in secure storage, never here. */
  user: User | null;
  mode: Role;
}

export const useSession = createSavedStore<SessionState>('account', { user: null, mode: 'RIDER' });

/** Takes a newer copy of the signed-in user. A reply that lands after sign-out is dropped. */
export function updateUser(user: User): User {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
  return user;
}
