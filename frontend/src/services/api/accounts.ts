import type {
  AccountChange,
  CodeRequest,
  CodeSent,
  Referrals,
  User,
} from '@ride-hailing/domain/api/accounts';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { updateUser, useSession } from '../../store/session';
import { beginSession, endSession } from '../session-life';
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

export function fetchAccount(): Promise<User> {
  return signedCall('GET /account').then(updateUser);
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
