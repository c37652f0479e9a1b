import type { SignedIn } from '@ride-hailing/domain/api/accounts';
import { useSession } from '../store/session';
import { clearSessionStores } from '../store/session-stores';
import { clearPersonalQueries } from './query-client';
import { writeTokens } from './token-storage';

export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  await writeTokens(tokens);
  useSession.setState({ user, mode: user.driverStatus === 'VERIFIED' ? user.lastMode : 'RIDER' });
}

/** Forgets the person on this phone: tokens, stores and caches. The socket closes with the session store. */
export async function endSession(): Promise<void> {
  const cleared = Promise.allSettled([writeTokens(null), clearSessionStores()]);
  clearPersonalQueries();
  await cleared;
}
