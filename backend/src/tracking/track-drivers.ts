import { Fix } from '@ride-hailing/domain/api/common';
import { OnlineRequest } from '@ride-hailing/domain/api/events';
import { Histogram } from 'prom-client';
import { z } from 'zod';
import { withdrawOffer } from '../dispatch/continue-search';
import { offerView } from '../dispatch/offer-next';
import type { Duty } from '../fleet/context';
import { driverPhoneRoom, dutyOf, findDriver } from '../fleet/drivers';
import { setOnline } from '../fleet/set-online';
import { answerEvent, type UserSocket } from '../platform/realtime';
import type { RidesContext } from '../rides/context';
import { newsOf } from '../rides/store/save-ride';
import { seatedRide } from '../rides/store/seats';
import { DriverPhone } from './driver-phone';

const Ping = z.compile(Fix);

/** Follows each driver's one phone: its duty, its pings, and what it missed while it was away. */
export function trackDrivers(ctx: RidesContext): void {
  const phones = new Map<string, DriverPhone>();
  const pingAges = new Histogram({
    name: 'driver_ping_age_seconds',
    help: "From a fix's reading on the phone to its arrival here",
    buckets: [0.25, 1, 4, 10, 30],
    registers: [ctx.metrics],
  });

  function phoneOf(socket: UserSocket): DriverPhone | undefined {
    const phone = phones.get(socket.data.userId);
    return phone?.socket === socket ? phone : undefined;
  }

  function adopt(socket: UserSocket, duty: Duty): void {
    const { userId } = socket.data;
    if (!socket.connected || phoneOf(socket)) return;
    void phones.get(userId)?.socket.leave(driverPhoneRoom(userId));
    phones.set(userId, new DriverPhone(ctx, pingAges, socket, duty));
    void socket.join(driverPhoneRoom(userId));
  }

  async function catchUp(socket: UserSocket): Promise<void> {
    const ride = await seatedRide(ctx.db, socket.data.userId);
    if (ride?.seatRole === 'RIDER') {
      const position = ride.driverId && (await ctx.positions.get(ride.driverId));
      if (position) socket.emit('driver:location', position);
    } else if (ride?.seatRole === 'OFFERED') {
      const offer = phoneOf(socket) && offerView(ride, ctx.clock.now());
      if (offer) socket.emit('ride:request', offer);
    } else if (ride) {
      phoneOf(socket)?.follow(newsOf(ride));
    }
  }

  async function greet(socket: UserSocket): Promise<void> {
    const driver = await findDriver(ctx.db, socket.data.userId);
    if (driver?.phoneSessionId === socket.data.sessionId) adopt(socket, dutyOf(driver));
    await catchUp(socket);
  }

  ctx.bus.subscribe('ride-changed', (news) => phones.get(news.driverId ?? '')?.follow(news));
  ctx.bus.subscribe('duty-changed', ({ driverId, socketId, ...duty }) => {
    const phone = phones.get(driverId);
    if (phone && socketId && phone.socket.id !== socketId) {
      phone.socket.emit('driver:offline', { code: 'ONLINE_ELSEWHERE' });
      void phone.socket.leave(driverPhoneRoom(driverId));
      phones.delete(driverId);
    } else {
      if (!duty.verified) phone?.socket.emit('driver:offline', { code: 'DRIVER_NOT_VERIFIED' });
      phone?.setDuty(duty);
    }
    const chosen = socketId && ctx.io.sockets.sockets.get(socketId);
    if (chosen) adopt(chosen, duty);
  });

  ctx.io.on('connection', (socket) => {
    const { userId } = socket.data;
    const greeted = ctx.jobs.start('greet a socket', () => greet(socket));

    socket.on('driver:location', (sent) => {
      const { data: fix } = Ping.safeParse(sent);
      if (!fix) return;
      const phone = phoneOf(socket);
      if (phone) phone.ping(fix);
      else void greeted.then(() => phoneOf(socket)?.ping(fix));
    });

    answerEvent(ctx, socket, 'driver:online', OnlineRequest, async (request) => {
      await greeted;
      const wasPhone = phoneOf(socket) !== undefined;
      await setOnline(ctx, socket.data, socket.id, request);
      if (!request.online && wasPhone) await ctx.db.transaction((tx) => withdrawOffer(ctx, tx, userId));
      if (!request.online) return;
      if (!wasPhone) await catchUp(socket);
      if (!request.location) return;
      if (!request.resume) phoneOf(socket)?.calibrate(request.location);
      phoneOf(socket)?.ping(request.location);
    });

    socket.on('disconnect', () => phoneOf(socket) && phones.delete(userId));
  });
}
