import { OnlineRequest } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isVague } from '@ride-hailing/domain/ride-rules';
import type { Duty } from '../fleet/context';
import { dutyOf, selectDrivers } from '../fleet/drivers';
import { forgetPhone, setOnline } from '../fleet/set-online';
import { readTogether } from '../platform/database/read-together';
import type { Http } from '../platform/http/create-http';
import type { Identity } from '../platform/identity';
import { answerEvent, checkHandshakes } from '../platform/realtime';
import type { UserSocket } from '../platform/socket-types';
import { offerView } from '../rides/announce-offer';
import { announcementOf } from '../rides/store/save-ride';
import { selectSeatedRides } from '../rides/store/seats';
import type { TrackingContext } from './context';
import { keepDriverPhones } from './driver-phones';
import { registerPostedFixes } from './posted-fixes';
import { keepRepeatingAnnouncements } from './repeat-announcements';

/** Greets each socket with what it missed while it was away, and lets a driver go online on it. */
export function trackDrivers(
  app: Http,
  ctx: TrackingContext,
  goOffline: (phone: Identity) => Promise<void>,
): void {
  const phones = keepDriverPhones(ctx);
  const { phoneOf, welcomeBack, followedRides } = phones;
  registerPostedFixes(app, ctx, phones);
  keepRepeatingAnnouncements(ctx, followedRides);
  ctx.bus.subscribe('session-ended', (session, isOwn) => {
    if (isOwn) void ctx.jobs.start('forget a phone', () => forgetPhone(ctx.db, session));
  });
  const driverOf = readTogether(ctx.db, selectDrivers);
  const seatedRideOf = readTogether(ctx.db, selectSeatedRides);

  async function catchUp(socket: UserSocket): Promise<void> {
    const [ride] = await seatedRideOf(socket.data.userId);
    if (ride?.seatRole === 'RIDER') {
      const position = ride.driverId && (await ctx.positions.get(ride.driverId));
      if (position) socket.emit('driver:location', position);
    } else if (ride?.seatRole === 'OFFERED') {
      const offer = phoneOf(socket) && offerView(ride, ctx.clock.now());
      if (offer) socket.emit('ride:request', offer);
    } else if (ride) {
      phoneOf(socket)?.follow(announcementOf(ride));
    }
  }

  /** A phone that cannot be told what it missed is sent away, to reconnect. */
  function greet(socket: UserSocket): Promise<void> {
    return ctx.jobs.start('greet a socket', () =>
      catchUp(socket).catch((error: unknown) => {
        socket.conn.close();
        throw error;
      }),
    );
  }

  async function goOnline(socket: UserSocket, request: OnlineRequest): Promise<void> {
    if (!request.resume && request.location && isVague(request.location))
      throw new Refusal('LOCATION_TOO_VAGUE');
    const known = phoneOf(socket);
    if (!(request.resume && known?.isOnline())) await setOnline(ctx, socket.data, socket.id, request.resume);
    if (!known) await greet(socket);
    // Another phone went online while this one waited for the database.
    if (!phoneOf(socket)) throw new Refusal('ONLINE_ELSEWHERE');
    if (!request.location) return;
    if (!request.resume) phoneOf(socket)?.calibrate(request.location);
    phoneOf(socket)?.ping(request.location);
  }

  const returning = new WeakMap<UserSocket, Duty>();
  checkHandshakes(ctx, ctx.io, async (socket: UserSocket) => {
    const [driver] = await driverOf(socket.data.userId);
    if (driver?.phoneSessionId === socket.data.sessionId) returning.set(socket, dutyOf(driver));
  });

  ctx.io.on('connection', (socket) => {
    if (!socket.connected) return;
    const duty = returning.get(socket);
    returning.delete(socket);
    if (duty) welcomeBack(socket, duty);
    const greeted = greet(socket);
    answerEvent(ctx, socket, 'driver:online', OnlineRequest, async (request) => {
      await greeted;
      await (request.online ? goOnline(socket, request) : goOffline(socket.data));
    });
  });
}
