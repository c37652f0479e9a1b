import { createHmac } from 'node:crypto';
import type { AccountsContext } from './context';

export function phoneHash(ctx: Pick<AccountsContext, 'sessions'>, e164: string): string {
  return createHmac('sha256', ctx.sessions.phoneKey).update(e164).digest('base64url');
}
