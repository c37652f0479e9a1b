import { devicesOf } from '../accounts/devices';
import { findDriver } from '../fleet/drivers';
import type { PlatformContext } from '../platform/context';
import { callGateway } from '../platform/webhook';
import type { RideAnnouncement } from '../rides/context';
import { findRide } from '../rides/store/find-ride';
import { onRideEvent } from './on-ride-event';
import { describeCar, titleOf, type Alert } from './wording';

const GATEWAY_TIMEOUT_MS = 5000;

/** Who hears of an event. Nobody is told of their own cancellation. */
function alertsFor({ event = '' }: RideAnnouncement): { rider?: Alert; driver?: Alert } {
  switch (event) {
    case 'ACCEPTED':
    case 'ARRIVED':
    case 'COMPLETED':
    case 'NO_DRIVER':
      return { rider: event };
    case 'DESTINATION_CHANGED':
      return { driver: event };
    case 'CANCELLED_RIDER_CHOICE':
    case 'CANCELLED_RIDER_LATE':
    case 'CANCELLED_DRIVER_LATE':
      return { driver: 'CANCELLED' };
    case 'CANCELLED_NO_SHOW':
    case 'CANCELLED_BREAKDOWN':
      return { rider: 'CANCELLED' };
    default:
      return event.startsWith('CANCELLED_') ? { rider: 'CANCELLED', driver: 'CANCELLED' } : {};
  }
}

/** Hands each alert to the operator's push gateway. It carries no name, address or amount, since a vendor sees it. */
export function pushAlerts(ctx: PlatformContext, url: string): void {
  const send = (message: object): Promise<void> => callGateway(url, GATEWAY_TIMEOUT_MS, message);

  async function push(
    userId: string,
    rideId: string,
    event: Alert,
    body = '',
    onlyTo?: string,
  ): Promise<void> {
    const devices = (await devicesOf(ctx.db, userId)).filter(
      ({ sessionId }) => sessionId === (onlyTo ?? sessionId),
    );
    for (const { pushToken: to, language } of devices) {
      if (to)
        void ctx.jobs.start('push an alert', () =>
          send({ to, title: titleOf(event, language), body, data: { rideId, event } }),
        );
    }
  }

  async function alertRider(riderId: string, rideId: string, alert: Alert): Promise<void> {
    const vehicle = (await findRide(ctx.db, rideId))?.driverContact?.vehicle;
    await push(riderId, rideId, alert, vehicle && describeCar(vehicle));
  }

  async function alertDriver(driverId: string, rideId: string, alert: Alert): Promise<void> {
    const phoneSessionId = (await findDriver(ctx.db, driverId))?.phoneSessionId;
    if (phoneSessionId) await push(driverId, rideId, alert, '', phoneSessionId);
  }

  ctx.bus.subscribe('offer-made', ({ driverId, rideId }, isOwn) => {
    if (isOwn) void ctx.jobs.start('alert a driver', () => alertDriver(driverId, rideId, 'OFFER'));
  });
  onRideEvent(ctx.bus, (ride) => {
    const { rideId, riderId, driverId } = ride;
    const { rider, driver } = alertsFor(ride);
    if (rider && riderId) void ctx.jobs.start('alert a rider', () => alertRider(riderId, rideId, rider));
    if (driver && driverId)
      void ctx.jobs.start('alert a driver', () => alertDriver(driverId, rideId, driver));
  });
}
