import { z } from 'zod';
import { Done, IdempotencyKey, IdParams } from '../common';
import * as api from '../rides';
import type { RouteSpecs } from '../route';

/** These answer with the ride as the caller may see it. */
const onRide = { params: IdParams, reply: api.Ride };
const MaybeKeyed = z.looseObject({ 'idempotency-key': IdempotencyKey.optional() });

export const RIDE_ROUTES = {
  'POST /rides': {
    summary: 'Request a ride by its quote',
    headers: MaybeKeyed,
    body: api.RideRequest,
    reply: api.Ride,
  },
  'GET /rides': { summary: "The rider's history", query: api.HistoryQuery, reply: api.RidePage },
  'GET /rides/active': { summary: "The caller's active ride, in either role", reply: api.ActiveRide },
  'GET /rides/:id': { ...onRide, summary: 'One ride' },
  'DELETE /rides/:id': { summary: "Hide a ride from the rider's history", params: IdParams, reply: Done },

  'POST /rides/:id/arrive': { ...onRide, summary: 'The driver is at the pickup', body: api.StepRequest },
  'POST /rides/:id/start': { ...onRide, summary: 'Start the trip', body: api.StartRequest },
  'POST /rides/:id/end': { ...onRide, summary: 'End the trip', body: api.EndRequest },
  'POST /rides/:id/cancel': {
    ...onRide,
    summary: 'Cancel, as the rider or the driver',
    body: api.CancelRequest,
  },

  'POST /rides/:id/destination/preview': {
    summary: 'What a new destination would cost',
    params: IdParams,
    body: api.DestinationChange.pick({ destination: true }),
    reply: api.DestinationPreview,
  },
  'POST /rides/:id/destination': {
    ...onRide,
    summary: 'Change the destination',
    body: api.DestinationChange,
  },

  'POST /rides/:id/cash': {
    ...onRide,
    summary: 'State the cash received',
    headers: MaybeKeyed,
    body: api.CashStatement,
  },
  'POST /rides/:id/pay': {
    ...onRide,
    summary: 'Pay an unpaid ride by card, or switch it to cash',
    body: api.PayRequest,
  },
  'POST /rides/:id/dispute': { ...onRide, summary: "Dispute a ride's payment", body: api.DisputeRequest },

  'POST /rides/:id/rating': {
    summary: 'Rate a completed ride',
    params: IdParams,
    body: api.Rating,
    reply: Done,
  },
} satisfies RouteSpecs;
