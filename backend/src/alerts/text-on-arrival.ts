import { HOUR_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { devicesOf } from '../accounts/devices';
import { DEAD_LINK_MS, socketsOf } from '../platform/realtime';
import { findRide } from '../rides/store/find-ride';
import type { AlertsContext } from './context';
import { onRideEvent } from './on-ride-event';
import { describeCar, titleOf } from './wording';

/** Also how long the other nodes get to say that they hold the rider's socket. */
const CHECK_PAUSE_MS = SECOND_MS;
/** Each text costs the operator, and a rider and a driver together could arrive all day. */
const TEXTS_PER_RIDER_HOUR = 4;

interface Watch {
  rideId: string;
  arrivedAt: number;
  soughtAt: number;
  isFound: boolean;
}

async function textRider(ctx: AlertsContext, riderId: string, rideId: string): Promise<void> {
  const ride = await findRide(ctx.db, rideId);
  if (ride?.status !== 'ARRIVED' || !ride.riderContact || !ride.driverContact) return;
  if ((await ctx.counters.add(`sms:arrival:${riderId}`, 1, HOUR_MS)).count > TEXTS_PER_RIDER_HOUR) return;
  const [device] = await devicesOf(ctx.db, riderId);
  const text = `${titleOf('ARRIVED', device?.language ?? 'fr')}. ${describeCar(ride.driverContact.vehicle)}`;
  await ctx.sendSms({ to: ride.riderContact.phone, text });
}

/** Texts a rider who has no socket. A sleeping phone's socket looks open for a while, so each is watched for that long. */
export function textOnArrival(ctx: AlertsContext): void {
  const watches = new Map<string, Watch>();

  function seek(riderId: string, { rideId, arrivedAt }: Pick<Watch, 'rideId' | 'arrivedAt'>): void {
    watches.set(riderId, { rideId, arrivedAt, soughtAt: ctx.clock.now(), isFound: false });
    ctx.bus.publish('rider-sought', { riderId });
  }

  onRideEvent(ctx.bus, ({ event, riderId, rideId }) => {
    if (event === 'ARRIVED' && riderId) seek(riderId, { rideId, arrivedAt: ctx.clock.now() });
  });
  ctx.bus.subscribe('rider-sought', (rider) => {
    if (socketsOf(ctx.io, rider.riderId).length > 0) ctx.bus.publish('rider-found', rider);
  });
  ctx.bus.subscribe('rider-found', ({ riderId }) => {
    const watch = watches.get(riderId);
    if (watch) watch.isFound = true;
  });

  ctx.jobs.every('look for waiting riders', CHECK_PAUSE_MS, () => {
    for (const [riderId, watch] of [...watches]) {
      if (ctx.clock.now() - watch.soughtAt < CHECK_PAUSE_MS) continue;
      watches.delete(riderId);
      if (!watch.isFound) void ctx.jobs.start('text a rider', () => textRider(ctx, riderId, watch.rideId));
      else if (watch.soughtAt - watch.arrivedAt <= DEAD_LINK_MS) seek(riderId, watch);
    }
  });
}

declare module '../platform/bus' {
  interface BusEvents {
    'rider-sought': { riderId: string };
    'rider-found': { riderId: string };
  }
}
