import type { PlatformContext } from '../platform/context';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { referralsOf } from './rewards';

export function registerReferralRoutes(app: Http, ctx: PlatformContext): void {
  serve(app, 'GET /referrals', ({ identity }) => referralsOf(ctx.db, identity.userId));
}
