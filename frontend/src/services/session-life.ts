import type { SignedIn, User } from '@ride-hailing/domain/api/accounts';
import { useSession } from '../store/session';
import { clearSessionStores } from '../store/session-stores';
import { clearNotifications } from './push-notifications';
import { clearPersonalQueries } from './query-client';
import { forgetSharedFiles } from './shared-files';
import { writeTokens } from './token-storage';

export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  await writeTokens({ ...tokens, userId: user.id });
  enterAs(user);
}

/** Forgets the person on this phone, and their tokens. The socket closes with the session store. */
export async function endSession(): Promise<void> {
  await Promise.allSettled([writeTokens(null), forgetPerson()]);
}

/** A browser's tabs share their tokens, so one that slept can wake with those of whoever has signed in since. */
export async function handSessionTo(user: User): Promise<void> {
  await forgetPerson();
  enterAs(user);
}

function enterAs(user: User): void {
  useSession.setState({ user, mode: user.driverStatus === 'VERIFIED' ? user.lastMode : 'RIDER' });
}

async function forgetPerson(): Promise<void> {
  const cleared = Promise.allSettled([clearSessionStores(), forgetSharedFiles(), clearNotifications()]);
  clearPersonalQueries();
  await cleared;
}
