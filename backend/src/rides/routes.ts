import { DONE, Done, IdParams } from '@ride-hailing/domain/api/common';
import {
  ActiveRide,
  CancelRequest,
  CashStatement,
  DestinationChange,
  DestinationPreview,
  DisputeRequest,
  EndRequest,
  HistoryQuery,
  PayRequest,
  Rating,
  Ride,
  RidePage,
  StartRequest,
  StepRequest,
} from '@ride-hailing/domain/api/rides';
import type { RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import { TRACE_BODY_LIMIT_BYTES, type Http } from '../platform/http/create-http';
import { activeRideReader } from './active-ride';
import type { RidesContext } from './context';
import { hideRide, historyOf } from './history';
import { disputeRide } from './money/dispute-ride';
import { payRide } from './money/pay-ride';
import { recordCash } from './money/record-cash';
import { rideView } from './ride-view';
import { markArrived, startTrip } from './steps/advance-ride';
import { cancelRide } from './steps/cancel-ride';
import { changeDestination, previewDestination } from './steps/change-destination';
import { endTrip } from './steps/end-trip';
import { rateRide } from './steps/rate-ride';
import { findRide, rideOf, roleOn } from './store/find-ride';
import type { RideRow } from './tables';
import { guardTraceUpload } from './trace/guard-upload';

const tags = ['rides'];

function seenBy(userId: string, ride: RideRow): Ride {
  return rideView(ride, roleOn(ride, userId)!);
}

function registerSteps(app: Http, ctx: RidesContext): void {
  /** A step answers with the ride as the caller may see it. */
  function step<Body extends z.ZodType>(
    name: string,
    summary: string,
    body: Body,
    act: (ctx: RidesContext, userId: string, rideId: string, body: z.output<Body>) => Promise<RideRow>,
    options: Pick<RouteShorthandOptions, 'bodyLimit' | 'preParsing'> = {},
  ): void {
    const schema = { summary, tags, params: IdParams, body: body as z.ZodType, response: { 200: Ride } };
    app.post(
      `/rides/:id/${name}`,
      { ...options, schema },
      async ({ identity: { userId }, params, body: given }) =>
        seenBy(userId, await act(ctx, userId, params.id, given as z.output<Body>)),
    );
  }

  step('arrive', 'The driver is at the pickup', StepRequest, markArrived);
  step('start', 'Start the trip', StartRequest, startTrip);
  step('end', 'End the trip', EndRequest, endTrip, {
    bodyLimit: TRACE_BODY_LIMIT_BYTES,
    preParsing: (request) => guardTraceUpload(ctx, request),
  });
  step('cancel', 'Cancel, as the rider or the driver', CancelRequest, cancelRide);
  step('destination', 'Change the destination', DestinationChange, changeDestination);
  step('cash', 'State the cash received', CashStatement, (_, driverId, id, { received }) =>
    recordCash(ctx, driverId, id, received),
  );
  step(
    'pay',
    'Pay an unpaid ride by card, or switch it to cash',
    PayRequest,
    (_, riderId, id, { paymentMethodId }) => payRide(ctx, riderId, id, paymentMethodId),
  );
  step('dispute', "Dispute a ride's payment", DisputeRequest, (_, riderId, id, { note }) =>
    disputeRide(ctx, riderId, id, note),
  );
}

export function registerRideRoutes(app: Http, ctx: RidesContext): void {
  registerSteps(app, ctx);

  app.get(
    '/rides',
    {
      schema: {
        summary: "The rider's history",
        tags,
        querystring: HistoryQuery,
        response: { 200: RidePage },
      },
    },
    ({ identity, query }) => historyOf(ctx.db, identity.userId, query.cursor),
  );

  const activeRideOf = activeRideReader(ctx.db);
  app.get(
    '/rides/active',
    { schema: { summary: "The caller's active ride, in either role", tags, response: { 200: ActiveRide } } },
    ({ identity }) => activeRideOf(identity.userId),
  );

  app.get(
    '/rides/:id',
    { schema: { summary: 'One ride', tags, params: IdParams, response: { 200: Ride } } },
    async ({ identity: { userId }, params }) =>
      seenBy(userId, rideOf({ userId }, await findRide(ctx.db, params.id))),
  );

  app.delete(
    '/rides/:id',
    {
      schema: {
        summary: "Hide a ride from the rider's history",
        tags,
        params: IdParams,
        response: { 200: Done },
      },
    },
    ({ identity, params }) => hideRide(ctx, identity.userId, params.id).then(() => DONE),
  );

  app.post(
    '/rides/:id/rating',
    {
      schema: {
        summary: 'Rate a completed ride',
        tags,
        params: IdParams,
        body: Rating,
        response: { 200: Done },
      },
    },
    ({ identity, params, body }) => rateRide(ctx, identity.userId, params.id, body).then(() => DONE),
  );

  app.post(
    '/rides/:id/destination/preview',
    {
      schema: {
        summary: 'What a new destination would cost',
        tags,
        params: IdParams,
        body: DestinationChange.pick({ destination: true }),
        response: { 200: DestinationPreview },
      },
    },
    ({ identity, params, body }) => previewDestination(ctx, identity.userId, params.id, body.destination),
  );
}
