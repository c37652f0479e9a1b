import type { User } from '@ride-hailing/domain/api/accounts';
import { ROLES, type Role } from '@ride-hailing/domain/vocabulary';
import { array, enums, nullable, string } from 'superstruct';
import { replyWith } from './saved-format';
import { createSavedStore } from './session-stores';

interface SessionState {
  /** Null while signed out. The tokens are in secure storage, never here. */
  user: User | null;
  mode: Role;
}

const SAVED_USER = replyWith<User>({
  id: string(),
  phone: string(),
  firstName: nullable(string()),
  balances: array(),
});

export const useSession = createSavedStore<SessionState>(
  'account',
  { user: null, mode: 'RIDER' },
  { user: nullable(SAVED_USER), mode: enums(ROLES) },
);

/** Takes a newer copy of the signed-in user. A reply that lands after sign-out is dropped. */
export function updateUser(user: User): User {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
  return user;
}
