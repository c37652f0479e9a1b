import { toMajor } from '@ride-hailing/domain/money';
import { found } from '@ride-hailing/domain/refusal';
import { isoTime } from '../platform/clock';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { RidesContext } from '../rides/context';
import { previewRuling, ruleOnPayment } from '../rides/money/rule-on-payment';
import { rideView } from '../rides/ride-view';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { endOpenTrip, previewOpenTrip } from '../rides/steps/end-trip';
import { findRide, lockRide } from '../rides/store/find-ride';
import { noteOnRide } from '../rides/store/save-ride';
import { logChange } from './log-change';
import { rideFile } from './ride-file';

export function registerRideOversight(app: Http, ctx: RidesContext): void {
  serve(app, 'GET /ops/rides/:id', ({ params }) => rideFile(ctx, params.id));
  serve(app, 'GET /ops/rides/:id/end', async ({ params: { id } }) => {
    const ride = found(await findRide(ctx.db, id));
    const [now, { currency }] = [ctx.clock.now(), ride.tariff];
    const { endedAt, distanceM, durationS, flags, fareMinor } = await previewOpenTrip(ctx, ride, now);
    return {
      asOf: isoTime(now),
      endedAt: isoTime(endedAt),
      distanceM,
      durationS,
      byRoute: flags.includes('NO_TRACE'),
      currency,
      fare: toMajor(fareMinor, currency),
    };
  });
  serve(app, 'POST /ops/rides/:id/end', async ({ params: { id }, body }) => {
    const ride = found(await findRide(ctx.db, id));
    const asOf = Math.min(ctx.clock.now(), body.asOf ? Date.parse(body.asOf) : Infinity);
    return rideView(
      await endOpenTrip(ctx, ride, { actor: 'OPERATIONS', asOf }, (tx) =>
        logChange(ctx, tx, 'END_RIDE', { id }),
      ),
      'OPERATIONS',
    );
  });
  serve(app, 'POST /ops/rides/:id/cancel', ({ params: { id } }) =>
    ctx.db.transaction(async (tx) => {
      const ride = cancelFreely(ctx, tx, found(await lockRide(tx, id)), 'OPERATIONS', {
        actor: 'OPERATIONS',
      });
      await logChange(ctx, tx, 'CANCEL_RIDE', { id });
      return rideView(ride, 'OPERATIONS');
    }),
  );
  serve(app, 'POST /ops/rides/:id/payment', ({ params: { id }, body }) =>
    ctx.db.transaction(async (tx) => {
      const ride = await ruleOnPayment(ctx, tx, id, body);
      await logChange(ctx, tx, 'DECIDE_PAYMENT', {
        ...body,
        note: undefined,
        id,
        currency: ride.tariff.currency,
      });
      return rideView(ride, 'OPERATIONS');
    }),
  );
  serve(app, 'POST /ops/rides/:id/payment/preview', ({ params, body }) =>
    previewRuling(ctx, params.id, body),
  );
  serve(app, 'POST /ops/rides/:id/review', ({ params: { id } }) =>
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
