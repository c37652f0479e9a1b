import { DONE } from '@ride-hailing/domain/api/common';
import { OfferAnswer } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import { withHold } from '../payments/place-hold';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { shedLoad } from '../platform/http/shed-load';
import { answerEvent } from '../platform/realtime';
import type { RidesContext } from '../rides/context';
import { readOfferId } from '../rides/offers';
import { riderView, rideView } from '../rides/ride-view';
import { findRide } from '../rides/store/find-ride';
import { acceptOffer, declineOffer } from './answer-offer';
import type { DispatchContext } from './context';
import { goOffline } from './go-offline';
import { requestRide } from './request-ride';

/** Over HTTP, what is someone else's is not found. */
async function ownOffer(ctx: RidesContext, driverId: string, offerId: string): Promise<string> {
  const { rideId, index } = readOfferId(offerId);
  if ((await findRide(ctx.db, rideId))?.offers[index]?.driverId !== driverId) throw new Refusal('NOT_FOUND');
  return offerId;
}

export function registerDispatch(app: Http, ctx: DispatchContext): void {
  serve(
    app,
    'POST /rides',
    async ({ identity, headers, body }) => {
      const idempotencyKey = headers['idempotency-key'] ?? null;
      const ride = await withHold(ctx, body.returnTo, () =>
        requestRide(ctx, identity.userId, { ...body, idempotencyKey }),
      );
      return riderView(ctx, ride);
    },
    { preHandler: shedLoad(ctx) },
  );
  serve(app, 'POST /driver/offers/:id/accept', async ({ identity, params }) =>
    rideView(
      await acceptOffer(ctx, identity.userId, await ownOffer(ctx, identity.userId, params.id)),
      'DRIVER',
    ),
  );
  serve(app, 'POST /driver/offers/:id/decline', async ({ identity, params }) =>
    declineOffer(ctx, identity.userId, await ownOffer(ctx, identity.userId, params.id)).then(() => DONE),
  );
  serve(app, 'POST /driver/offline', ({ identity }) => goOffline(ctx, identity).then(() => DONE));

  ctx.io.on('connection', (socket) => {
    const { userId } = socket.data;
    answerEvent(ctx, socket, 'request:accept', OfferAnswer, async ({ offerId }) => ({
      ride: rideView(await acceptOffer(ctx, userId, offerId), 'DRIVER'),
    }));
    answerEvent(ctx, socket, 'request:decline', OfferAnswer, ({ offerId }) =>
      declineOffer(ctx, userId, offerId),
    );
  });
}
