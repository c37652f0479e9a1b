import type {
  AccountChange,
  CodeRequest,
  CodeSent,
  Referrals,
  SignedIn,
  User,
} from '@ride-hailing/domain/api/accounts';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { updateUser, useSession } from '../../store/session';
import { beginSession, endSession, handSessionTo } from '../session-life';
import { get, post, remove, signedCall } from '../signed-call';
import { exchange } from '../transport';

export function requestCode(data: CodeRequest): Promise<CodeSent> {
  return exchange({ method: 'POST', url: '/auth/otp/request', data });
}

/** Checks the code and starts the session. */
export async function signIn(phone: string, code: string): Promise<void> {
  await beginSession(
    await exchange<SignedIn>({ method: 'POST', url: '/auth/otp/verify', data: { phone, code } }),
  );
}

/** Always signs out of this phone, also when the server cannot be told. */
export async function signOut(): Promise<void> {
  await post('/auth/sign-out').catch(() => undefined);
  await endSession();
}

export async function fetchAccount(): Promise<User> {
  const askerId = useSession.getState().user?.id;
  const user = await get<User>('/account');
  // A reply that outlived its session is also someone else's, but says nothing of the tokens held now.
  const isSameSession = askerId !== undefined && askerId === useSession.getState().user?.id;
  if (isSameSession && user.id !== askerId) await handSessionTo(user);
  return updateUser(user);
}

export function changeAccount(data: AccountChange): Promise<User> {
  return signedCall<User>({ method: 'PATCH', url: '/account', data }).then(updateUser);
}

/** Switches at once. The server only remembers the mode for the next sign-in, so a failure there is harmless. */
export function switchMode(mode: Role): void {
  useSession.setState({ mode });
  changeAccount({ lastMode: mode }).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  await remove('/account');
  await endSession();
}

export function fetchReferrals(): Promise<Referrals> {
  return get('/referrals');
}
