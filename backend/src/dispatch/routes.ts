import { OfferAnswer } from '@ride-hailing/domain/api/events';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { answerEvent } from '../platform/realtime';
import type { RidesContext } from '../rides/context';
import { rideView } from '../rides/ride-view';
import { acceptOffer, declineOffer } from './answer-offer';
import { requestRide } from './request-ride';

export function registerDispatch(app: Http, ctx: RidesContext): void {
  serve(app, 'POST /rides', async ({ identity, headers, body }) => {
    const idempotencyKey = headers['idempotency-key'] ?? null;
    return rideView(await requestRide(ctx, identity.userId, { ...body, idempotencyKey }), 'RIDER');
  });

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
