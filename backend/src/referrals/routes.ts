import { Referrals } from '@ride-hailing/domain/api/accounts';
import type { PlatformContext } from '../platform/context';
import type { Http } from '../platform/http/create-http';
import { referralsOf } from './rewards';

export function registerReferralRoutes(app: Http, ctx: PlatformContext): void {
  app.get(
    '/referrals',
    { schema: { summary: "The caller's code and rewards", tags: ['account'], response: { 200: Referrals } } },
    ({ identity }) => referralsOf(ctx.db, identity.userId),
  );
}
