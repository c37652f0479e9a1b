import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { Histogram } from 'prom-client';
import type { Duty } from '../fleet/context';
import { driverPhoneRoom } from '../fleet/drivers';
import type { Identity } from '../platform/identity';
import type { UserSocket } from '../platform/socket-types';
import type { RideAnnouncement } from '../rides/context';
import type { TrackingContext } from './context';
import { DriverPhone } from './driver-phone';
import { openRelay } from './relay';

export interface DriverPhones {
  /** Undefined unless this socket is its driver's one phone. */
  phoneOf(socket: UserSocket): DriverPhone | undefined;
  /** For a socket of the session that the database names as the driver's phone. */
  welcomeBack(socket: UserSocket, duty: Duty): void;
  /** For a request of that session. Undefined if another phone has gone online since the database was read. */
  phoneCalling(identity: Identity, duty: Duty): DriverPhone | undefined;
  /** What these phones last heard of the rides that keep them busy. */
  followedRides(): RideAnnouncement[];
}

/** The drivers' phones on this node, kept in step with their rides and their duty. */
export function keepDriverPhones(ctx: TrackingContext): DriverPhones {
  const phones = new Map<string, DriverPhone>();
  const duties = new Map<string, Duty>();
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

  /** Nodes hear of a driver's phones in any order, so what was read or heard gives way to a later turn. */
  function latestDuty(driverId: string, heard: Duty): Duty {
    const known = duties.get(driverId);
    if (known && known.phoneTurn > heard.phoneTurn) return known;
    duties.set(driverId, heard);
    return heard;
  }

  function phoneCalling(identity: Identity, read: Duty): DriverPhone | undefined {
    const { userId, sessionId } = identity;
    const duty = latestDuty(userId, read);
    if (duty.phoneSessionId !== sessionId) return undefined;
    if (phones.get(userId)?.identity.sessionId !== sessionId) dismiss(userId);
    const phone = phones.get(userId) ?? new DriverPhone(ctx, pingAges, relay, identity, duty);
    phones.set(userId, phone);
    phone.setReachable(true);
    return phone;
  }

  function unplug(phone: DriverPhone | undefined): void {
    if (!phone?.socket) return;
    void phone.socket.removeAllListeners('driver:location').leave(driverPhoneRoom(phone.identity.userId));
    phone.socket = undefined;
  }

  function release(driverId: string): void {
    unplug(phones.get(driverId));
    phones.delete(driverId);
  }

  function dismiss(driverId: string): void {
    phones.get(driverId)?.socket?.emit('driver:offline', { code: 'ONLINE_ELSEWHERE' });
    release(driverId);
  }

  function releaseSession({ userId, sessionId }: Identity): void {
    if (phones.get(userId)?.identity.sessionId === sessionId) release(userId);
  }

  /** False if another session's phone is the driver's. */
  function adopt(socket: UserSocket, duty: Duty): boolean {
    if (!socket.connected || phoneOf(socket)) return true;
    const phone = phoneCalling(socket.data, duty);
    if (!phone) return false;
    unplug(phone);
    phone.socket = socket;
    void socket.join(driverPhoneRoom(socket.data.userId));
    socket.on('driver:location', (sent) => phone.hear(sent));
    socket.on('disconnect', (reason) => {
      if (phoneOf(socket) !== phone) return;
      phone.socket = undefined;
      // That is how a session ends, and a deleted driver's position must not be stored again.
      if (reason !== 'server namespace disconnect') phone.setReachable(false);
    });
    return true;
  }

  ctx.bus.subscribe('ride-changed', (ride) => phones.get(ride.driverId ?? '')?.follow(ride));
  ctx.bus.subscribe('duty-changed', ({ driverId, socketId, ...duty }) => {
    if (latestDuty(driverId, duty) !== duty) return;
    const phone = phones.get(driverId);
    if (socketId && phone?.socket?.id !== socketId) dismiss(driverId);
    else {
      if (!duty.verified) phone?.socket?.emit('driver:offline', { code: 'DRIVER_NOT_VERIFIED' });
      phone?.setDuty(duty);
    }
    const chosen = socketId && ctx.io.sockets.sockets.get(socketId);
    if (chosen) adopt(chosen, duty);
  });
  // A phone that reconnects to another node leaves a dead socket here, whose last position must not be listed again.
  ctx.bus.subscribe('phone-reconnected', ({ connectedAt, ...identity }, isOwn) => {
    const hereSince = phones.get(identity.userId)?.socket?.handshake.issued ?? -Infinity;
    if (!isOwn && hereSince < connectedAt) releaseSession(identity);
  });
  ctx.bus.subscribe('session-ended', releaseSession);
  ctx.jobs.every('forget silent phones', MINUTE_MS, () => {
    for (const [driverId, phone] of phones) if (phone.isGone()) phones.delete(driverId);
  });
  // A node that was cut off has missed changes, so its phones start again from the database.
  ctx.redis?.onChange(() => {
    for (const [driverId, phone] of phones) if (!phone.socket) phones.delete(driverId);
  });

  function welcomeBack(socket: UserSocket, duty: Duty): void {
    if (adopt(socket, duty))
      ctx.bus.publish('phone-reconnected', { ...socket.data, connectedAt: socket.handshake.issued });
  }

  const followedRides = (): RideAnnouncement[] =>
    [...phones.values()].flatMap((phone) => phone.busyWith() ?? []);

  return { phoneOf, welcomeBack, phoneCalling, followedRides };
}

declare module '../platform/bus' {
  interface BusEvents {
    'phone-reconnected': Identity & { connectedAt: number };
  }
}
