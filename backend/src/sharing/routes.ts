import { DONE, Done, IdParams } from '@ride-hailing/domain/api/common';
import { SharedTrip, ShareLink, ShareRequest } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { z } from 'zod';
import { isoTime } from '../platform/clock';
import { PUBLIC } from '../platform/http/access';
import type { Http } from '../platform/http/create-http';
import { serveFolder } from '../platform/http/serve-folder';
import type { RidesContext } from '../rides/context';
import { feedSharePages } from './feed-pages';
import { currentLink, endSharing, shareRide, stopSharing } from './links';
import { sharedTrip } from './shared-trip';
import type { ShareLinkRow } from './tables';

const tags = ['sharing'];

export async function registerSharing(app: Http, ctx: RidesContext & { publicUrl(): string }): Promise<void> {
  function linkView(link: ShareLinkRow): ShareLink {
    return {
      ...link,
      active: true,
      expiresAt: isoTime(link.expiresAt),
      url: `${ctx.publicUrl()}/t/${link.token}`,
    };
  }

  app.post(
    '/share-links',
    { schema: { summary: 'Share a ride', tags, body: ShareRequest, response: { 200: ShareLink } } },
    async ({ identity, body }) => linkView(await shareRide(ctx, identity.userId, body.rideId)),
  );
  app.get(
    '/share-links',
    {
      schema: {
        summary: "A ride's link",
        tags,
        querystring: ShareRequest,
        response: { 200: z.object({ link: ShareLink.nullable() }) },
      },
    },
    async ({ identity, query }) => {
      const link = await currentLink(ctx, identity.userId, query.rideId);
      return { link: link ? linkView(link) : null };
    },
  );
  app.delete(
    '/share-links/:id',
    { schema: { summary: 'Stop sharing', tags, params: IdParams, response: { 200: Done } } },
    ({ identity, params }) => stopSharing(ctx, identity.userId, params.id).then(() => DONE),
  );
  app.get(
    '/share/:token',
    {
      config: PUBLIC,
      schema: {
        summary: 'A shared trip',
        tags,
        params: z.object({ token: z.string() }),
        response: { 200: SharedTrip },
      },
    },
    ({ params }) => sharedTrip(ctx, params.token),
  );
  await serveFolder(app, '/share-page', 'share-page/dist', '/t/:token');

  feedSharePages(ctx);
  ctx.bus.subscribe('ride-changed', ({ rideId, riderId, wasShared, status }, isOwn) => {
    if (isOwn && riderId && wasShared && !isActive(status))
      void ctx.jobs.start('end sharing', () => endSharing(ctx, rideId, riderId));
  });
}
