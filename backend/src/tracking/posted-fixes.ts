import { Refusal } from '@ride-hailing/domain/refusal';
import { dutyOf, findDriver } from '../fleet/drivers';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { offerView } from '../rides/announce-offer';
import { rideView } from '../rides/ride-view';
import { announcementOf } from '../rides/store/save-ride';
import { seatedRide } from '../rides/store/seats';
import type { TrackingContext } from './context';
import type { DriverPhones } from './driver-phones';

/** For a phone whose socket is down: it posts its fixes, and the reply says what the socket would have. */
export function registerPostedFixes(app: Http, ctx: TrackingContext, phones: DriverPhones): void {
  serve(app, 'POST /driver/locations', async ({ identity, body }) => {
    const { userId, sessionId } = identity;
    const [driver, seated] = await Promise.all([findDriver(ctx.db, userId), seatedRide(ctx.db, userId)]);
    const ride = seated?.seatRole === 'DRIVER' || seated?.seatRole === 'COLLECTING' ? seated : undefined;
    if (!driver || (driver.verificationStatus !== 'VERIFIED' && !ride))
      throw new Refusal('DRIVER_NOT_VERIFIED');

    if (driver.phoneSessionId !== null) {
      const phone = driver.phoneSessionId === sessionId && phones.phoneCalling(identity, dutyOf(driver));
      if (!phone) throw new Refusal('ONLINE_ELSEWHERE');
      if (ride) phone.follow(announcementOf(ride));
      phone.pingAll(body.fixes);
    }
    return {
      online: driver.online,
      offer: (seated?.seatRole === 'OFFERED' && offerView(seated, ctx.clock.now())) || null,
      ride: ride ? rideView(ride, 'DRIVER') : null,
    };
  });
}
