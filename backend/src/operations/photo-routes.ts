import { IdParams } from '@ride-hailing/domain/api/common';
import { Driver } from '@ride-hailing/domain/api/drivers';
import { MAX_PHOTO_BYTES, PHOTO_TYPES } from '@ride-hailing/domain/api/operations';
import { found } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { driverView } from '../fleet/drivers';
import { driverPhotos } from '../fleet/tables';
import { PUBLIC } from '../platform/http/access';
import type { Http } from '../platform/http/create-http';
import { isId } from '../platform/ids';
import type { RidesContext } from '../rides/context';
import { readPhoto, savePhoto, type Photo } from './save-photo';
import { tags } from './tags';

const onDriver = { tags, params: IdParams, response: { 200: Driver } };

/** Give it a scope of its own, so that no other route takes pictures as bodies. */
export function registerPhotoRoutes(app: Http, ctx: RidesContext): void {
  const save = async (driverId: string, photo: Photo | null): Promise<Driver> =>
    driverView(ctx, await ctx.db.transaction((tx) => savePhoto(ctx, tx, driverId, photo)));

  app.addContentTypeParser([...PHOTO_TYPES], { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.put(
    '/ops/drivers/:id/photo',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: { ...onDriver, summary: "Set a driver's photo: the body is a JPEG, PNG or WebP file" },
    },
    ({ params, body }) => save(params.id, readPhoto(body)),
  );
  app.delete(
    '/ops/drivers/:id/photo',
    { schema: { ...onDriver, summary: "Remove a driver's photo" } },
    ({ params }) => save(params.id, null),
  );
  app.get(
    '/photos/:id',
    { config: PUBLIC, schema: { summary: 'The picture that a `photoUrl` names', params: IdParams } },
    async ({ params: { id } }, reply) => {
      const [stored] = isId(id)
        ? await ctx.db.orm.select().from(driverPhotos).where(eq(driverPhotos.id, id))
        : [];
      const { mediaType, content } = found(stored);
      return reply.type(mediaType).header('cache-control', 'private, max-age=86400, immutable').send(content);
    },
  );
}
