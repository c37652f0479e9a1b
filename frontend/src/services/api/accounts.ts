import type {
  AccountChange,
  CodeRequest,
  CodeSent,
  Referrals,
  User,
} from '@ride-hailing/domain/api/accounts';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { updateUser, useSession } from '../../store/session';
import { beginSession, endSession, handSessionTo } from '../session-life';
import { signedCall } from '../signed-call';
import { publicCall } from '../transport';

export function requestCode(body: CodeRequest): Promise<CodeSent> {
  return publicCall('POST /auth/otp/request', { body });
}

/** Checks the code and starts the session. */
export async function signIn(phone: string, code: string): Promise<void> {
  await beginSession(await publicCall('POST /auth/otp/verify', { body: { phone, code } }));
}

/** Always signs out of this phone, also when the server cannot be told. */
export async function signOut(): Promise<void> {
  await signedCall('POST /auth/sign-out').catch(() => undefined);
  await endSession();
}

export async function fetchAccount(): Promise<User> {
  const askerId = useSession.getState().user?.id;
  const user = await signedCall('GET /account');
  // A reply that outlived its session is also someone else's, but says nothing of the tokens held now.
  const isSameSession = askerId !== undefined && askerId === useSession.getState().user?.id;
  if (isSameSession && user.id !== askerId) await handSessionTo(user);
  return updateUser(user);
}

export function changeAccount(body: AccountChange): Promise<User> {
  return signedCall('PATCH /account', { body }).then(updateUser);
}

/** Switches at once. The server only remembers the mode for the next sign-in, so a failure there is harmless. */
export function switchMode(mode: Role): void {
  useSession.setState({ mode });
  changeAccount({ lastMode: mode }).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  await signedCall('DELETE /account');
  await endSession();
}

export function fetchReferrals(): Promise<Referrals> {
  return signedCall('GET /referrals');
}
