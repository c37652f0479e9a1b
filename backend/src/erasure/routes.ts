import { DONE } from '@ride-hailing/domain/api/common';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { ErasureContext } from './context';
import { deleteAccount } from './delete-account';

export function registerErasureRoutes(app: Http, ctx: ErasureContext): void {
  serve(app, 'DELETE /account', ({ identity }) => deleteAccount(ctx, identity.userId).then(() => DONE));
}
