import { Histogram } from 'prom-client';
import type { Duty } from '../fleet/context';
import { driverPhoneRoom } from '../fleet/drivers';
import type { Identity } from '../platform/identity';
import type { UserSocket } from '../platform/socket-types';
import type { RideNews, RidesContext } from '../rides/context';
import { DriverPhone } from './driver-phone';
import { openRelay } from './relay';

export interface DriverPhones {
  /** Undefined unless this socket is its driver's one phone. */
  phoneOf(socket: UserSocket): DriverPhone | undefined;
  /** For a socket of the session that the database names as the driver's phone. */
  welcomeBack(socket: UserSocket, duty: Duty): void;
  /** What these phones last heard of the rides that keep them busy. */
  followedRides(): RideNews[];
}

/** The drivers' phones on this node, kept in step with their rides and their duty. */
export function keepDriverPhones(ctx: RidesContext): DriverPhones {
  const phones = new Map<string, DriverPhone>();
  const relay = openRelay(ctx);
  const pingAges = new Histogram({
    name: 'driver_ping_age_seconds',
    help: "From a fix's reading on the phone to its arrival here, for one ping a minute from each driver",
    buckets: [0.25, 1, 4, 10, 30],
    registers: [ctx.metrics],
  });

  function phoneOf(socket: UserSocket): DriverPhone | undefined {
    const phone = phones.get(socket.data.userId);
    return phone?.socket === socket ? phone : undefined;
  }

  const sessionOf = (driverId: string): string | undefined => phones.get(driverId)?.socket.data.sessionId;

  function release(driverId: string): void {
    const socket = phones.get(driverId)?.socket;
    void socket?.removeAllListeners('driver:location').leave(driverPhoneRoom(driverId));
    phones.delete(driverId);
  }

  function adopt(socket: UserSocket, duty: Duty): void {
    const { userId } = socket.data;
    if (!socket.connected || phoneOf(socket)) return;
    release(userId);
    const phone = new DriverPhone(ctx, pingAges, relay, socket, duty);
    phones.set(userId, phone);
    void socket.join(driverPhoneRoom(userId));
    socket.on('driver:location', (sent) => phone.hear(sent));
    socket.on('disconnect', () => phones.get(userId) === phone && phones.delete(userId));
  }

  ctx.bus.subscribe('ride-changed', (news) => phones.get(news.driverId ?? '')?.follow(news));
  ctx.bus.subscribe('duty-changed', ({ driverId, socketId, ...duty }) => {
    const phone = phones.get(driverId);
    if (phone && socketId && phone.socket.id !== socketId) {
      phone.socket.emit('driver:offline', { code: 'ONLINE_ELSEWHERE' });
      release(driverId);
    } else {
      if (!duty.verified) phone?.socket.emit('driver:offline', { code: 'DRIVER_NOT_VERIFIED' });
      phone?.setDuty(duty);
    }
    const chosen = socketId && ctx.io.sockets.sockets.get(socketId);
    if (chosen) adopt(chosen, duty);
  });
  // A phone that reconnects to another node leaves a dead socket here, whose last position must not be listed again.
  ctx.bus.subscribe('phone-reconnected', ({ userId, sessionId }, isOwn) => {
    if (!isOwn && sessionOf(userId) === sessionId) release(userId);
  });

  function welcomeBack(socket: UserSocket, duty: Duty): void {
    const { userId, sessionId } = socket.data;
    // Another phone may have gone online since the database was read.
    if ((sessionOf(userId) ?? sessionId) !== sessionId) return;
    adopt(socket, duty);
    ctx.bus.publish('phone-reconnected', socket.data);
  }

  const followedRides = (): RideNews[] => [...phones.values()].flatMap((phone) => phone.busyWith() ?? []);

  return { phoneOf, welcomeBack, followedRides };
}

declare module '../platform/bus' {
  interface BusEvents {
    'phone-reconnected': Identity;
  }
}
