import { IdParams } from '@ride-hailing/domain/api/common';
import { PaymentDecisionInput, RideFile } from '@ride-hailing/domain/api/operations';
import { Ride } from '@ride-hailing/domain/api/rides';
import { found } from '@ride-hailing/domain/refusal';
import type { Http } from '../platform/http/create-http';
import type { RidesContext } from '../rides/context';
import { decidePayment } from '../rides/money/decide-payment';
import { rideView } from '../rides/ride-view';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { endOpenTrip } from '../rides/steps/end-trip';
import { findRide, lockRide } from '../rides/store/find-ride';
import { noteOnRide } from '../rides/store/save-ride';
import { logChange } from './log-change';
import { rideFile } from './ride-file';
import { tags } from './tags';

const onRide = { tags, params: IdParams, response: { 200: Ride } };

export function registerRideOversight(app: Http, ctx: RidesContext): void {
  app.get(
    '/ops/rides/:id',
    {
      schema: {
        ...onRide,
        summary: 'A ride with its tariff, trace, offers and events',
        response: { 200: RideFile },
      },
    },
    ({ params }) => rideFile(ctx, params.id),
  );
  app.post(
    '/ops/rides/:id/end',
    { schema: { ...onRide, summary: 'End a stuck trip' } },
    async ({ params: { id } }) => {
      const ride = found(await findRide(ctx.db, id));
      return rideView(
        await endOpenTrip(ctx, ride, { actor: 'OPERATIONS' }, (tx) => logChange(ctx, tx, 'END_RIDE', { id })),
        'OPERATIONS',
      );
    },
  );
  app.post(
    '/ops/rides/:id/cancel',
    { schema: { ...onRide, summary: 'Cancel a stuck ride' } },
    ({ params: { id } }) =>
      ctx.db.transaction(async (tx) => {
        const ride = cancelFreely(ctx, tx, found(await lockRide(tx, id)), 'OPERATIONS', {
          actor: 'OPERATIONS',
        });
        await logChange(ctx, tx, 'CANCEL_RIDE', { id });
        return rideView(ride, 'OPERATIONS');
      }),
  );
  app.post(
    '/ops/rides/:id/payment',
    { schema: { ...onRide, summary: 'Waive, correct or uphold a payment', body: PaymentDecisionInput } },
    ({ params: { id }, body }) =>
      ctx.db.transaction(async (tx) => {
        const ride = await decidePayment(ctx, tx, id, body);
        await logChange(ctx, tx, 'DECIDE_PAYMENT', {
          ...body,
          note: undefined,
          id,
          currency: ride.tariff.currency,
        });
        return rideView(ride, 'OPERATIONS');
      }),
  );
  app.post(
    '/ops/rides/:id/review',
    { schema: { ...onRide, summary: "Mark a ride's flags as reviewed" } },
    ({ params: { id } }) =>
      ctx.db.transaction(async (tx) => {
        const ride = found(await lockRide(tx, id));
        if (ride.reviewedFlags < ride.flags.length) {
          noteOnRide(tx, ride, { reviewedFlags: ride.flags.length });
          await logChange(ctx, tx, 'REVIEW_RIDE', { id });
        }
        return rideView(ride, 'OPERATIONS');
      }),
  );
}
