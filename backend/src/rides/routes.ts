import { DONE } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import type { Http } from '../platform/http/create-http';
import { serve, type RequestTo } from '../platform/http/serve';
import { activeRideReader } from './active-ride';
import type { RidesContext } from './context';
import { hideRide, historyOf } from './history';
import { disputeRide } from './money/dispute-ride';
import { payRide } from './money/pay-ride';
import { recordCash } from './money/record-cash';
import { riderView, rideView } from './ride-view';
import { markArrived, startTrip } from './steps/advance-ride';
import { cancelRide } from './steps/cancel-ride';
import { changeDestination, previewDestination } from './steps/change-destination';
import { endTrip } from './steps/end-trip';
import { rateRide } from './steps/rate-ride';
import { findRide, rideOf, roleOn } from './store/find-ride';
import type { RideRow } from './tables';
import { traceUploadOptions } from './trace/trace-upload';

function seenBy(ctx: RidesContext, userId: string, ride: RideRow): Ride {
  return roleOn(ride, userId) === 'RIDER' ? riderView(ctx, ride) : rideView(ride, 'DRIVER');
}

type StepRequest<Body> = Pick<RequestTo<'GET /rides/:id'>, 'identity' | 'params'> & { body: Body };

function registerSteps(app: Http, ctx: RidesContext): void {
  /** A step answers with the ride as the caller may see it. */
  function step<Body>(
    act: (ctx: RidesContext, userId: string, rideId: string, body: Body) => Promise<RideRow>,
  ): (request: StepRequest<Body>) => Promise<Ride> {
    return async ({ identity: { userId }, params, body }) =>
      seenBy(ctx, userId, await act(ctx, userId, params.id, body));
  }

  serve(app, 'POST /rides/:id/arrive', step(markArrived));
  serve(app, 'POST /rides/:id/start', step(startTrip));
  serve(app, 'POST /rides/:id/end', step(endTrip), traceUploadOptions(ctx));
  serve(app, 'POST /rides/:id/cancel', step(cancelRide));
  serve(app, 'POST /rides/:id/destination', step(changeDestination));
  serve(app, 'POST /rides/:id/cash', async ({ identity: { userId }, params, body, headers }) =>
    seenBy(
      ctx,
      userId,
      await recordCash(ctx, userId, params.id, { ...body, key: headers['idempotency-key'] }),
    ),
  );
  serve(
    app,
    'POST /rides/:id/pay',
    step((_, riderId, id, body) => payRide(ctx, riderId, id, body)),
  );
  serve(
    app,
    'POST /rides/:id/dispute',
    step((_, riderId, id, { note }) => disputeRide(ctx, riderId, id, note)),
  );
}

export function registerRideRoutes(app: Http, ctx: RidesContext): void {
  registerSteps(app, ctx);

  serve(app, 'GET /rides', ({ identity, query }) => historyOf(ctx, identity.userId, query.cursor));

  const activeRideOf = activeRideReader(ctx);
  serve(app, 'GET /rides/active', ({ identity }) => activeRideOf(identity.userId));

  serve(app, 'GET /rides/:id', async ({ identity: { userId }, params }) =>
    seenBy(ctx, userId, rideOf({ userId }, await findRide(ctx.db, params.id))),
  );

  serve(app, 'DELETE /rides/:id', ({ identity, params }) =>
    hideRide(ctx, identity.userId, params.id).then(() => DONE),
  );

  serve(app, 'POST /rides/:id/rating', ({ identity, params, body }) =>
    rateRide(ctx, identity.userId, params.id, body).then(() => DONE),
  );

  serve(app, 'POST /rides/:id/destination/preview', ({ identity, params, body }) =>
    previewDestination(ctx, identity.userId, params.id, body.destination),
  );
}
