import { Driver } from '@ride-hailing/domain/api/drivers';
import { MAX_PHOTO_BYTES, PHOTO_TYPES } from '@ride-hailing/domain/api/operations';
import { found } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { driverView } from '../fleet/drivers';
import { driverPhotos } from '../fleet/tables';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { isId } from '../platform/ids';
import type { RidesContext } from '../rides/context';
import { readPhoto, savePhoto, type Photo } from './save-photo';

/** Give it a scope of its own, so that no other route takes pictures as bodies. */
export function registerPhotoRoutes(app: Http, ctx: RidesContext): void {
  const save = async (driverId: string, photo: Photo | null): Promise<Driver> =>
    driverView(ctx, await ctx.db.transaction((tx) => savePhoto(ctx, tx, driverId, photo)));

  app.addContentTypeParser([...PHOTO_TYPES], { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  serve(app, 'PUT /ops/drivers/:id/photo', ({ params, body }) => save(params.id, readPhoto(body)), {
    bodyLimit: MAX_PHOTO_BYTES,
  });
  serve(app, 'DELETE /ops/drivers/:id/photo', ({ params }) => save(params.id, null));
  serve(app, 'GET /photos/:id', async ({ params: { id } }, reply) => {
    const [stored] = isId(id)
      ? await ctx.db.orm.select().from(driverPhotos).where(eq(driverPhotos.id, id))
      : [];
    const { mediaType, content } = found(stored);
    return reply.type(mediaType).header('cache-control', 'private, max-age=86400, immutable').send(content);
  });
}
