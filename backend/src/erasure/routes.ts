import { DONE, Done } from '@ride-hailing/domain/api/common';
import type { Http } from '../platform/http/create-http';
import type { RidesContext } from '../rides/context';
import { deleteAccount } from './delete-account';

export function registerErasureRoutes(app: Http, ctx: RidesContext): void {
  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and anonymise its rides',
        tags: ['account'],
        response: { 200: Done },
      },
    },
    ({ identity }) => ctx.db.transaction((tx) => deleteAccount(ctx, tx, identity.userId)).then(() => DONE),
  );
}
