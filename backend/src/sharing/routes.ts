import { DONE } from '@ride-hailing/domain/api/common';
import { ShareLink } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { isoTime } from '../platform/clock';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { serveFolder } from '../platform/http/serve-folder';
import type { SharingContext } from './context';
import { feedSharePages } from './feed-pages';
import { currentLink, endSharing, shareRide, stopSharing } from './links';
import { sharedTrip } from './shared-trip';
import type { ShareLinkRow } from './tables';

export async function registerSharing(app: Http, ctx: SharingContext): Promise<void> {
  function linkView(link: ShareLinkRow): ShareLink {
    return {
      ...link,
      active: true,
      expiresAt: isoTime(link.expiresAt),
      url: `${ctx.publicUrl()}/t/${link.token}`,
    };
  }

  serve(app, 'POST /share-links', async ({ identity, body }) =>
    linkView(await shareRide(ctx, identity.userId, body.rideId)),
  );
  serve(app, 'GET /share-links', async ({ identity, query }) => {
    const link = await currentLink(ctx, identity.userId, query.rideId);
    return { link: link ? linkView(link) : null };
  });
  serve(app, 'DELETE /share-links/:id', ({ identity, params }) =>
    stopSharing(ctx, identity.userId, params.id).then(() => DONE),
  );
  serve(app, 'GET /share/:token', ({ params }) => sharedTrip(ctx, params.token));
  await serveFolder(app, '/share-page', 'share-page/dist', '/t/:token');

  feedSharePages(ctx);
  ctx.bus.subscribe('ride-changed', ({ rideId, riderId, wasShared, status }, isOwn) => {
    if (isOwn && riderId && wasShared && !isActive(status))
      void ctx.jobs.start('end sharing', () => endSharing(ctx, rideId, riderId));
  });
}
