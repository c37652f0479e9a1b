import { OnlineRequest } from '@ride-hailing/domain/api/events';
import { withdrawOffer } from '../dispatch/continue-search';
import type { Duty } from '../fleet/context';
import { dutyOf, selectDrivers } from '../fleet/drivers';
import { forgetPhone, setOnline } from '../fleet/set-online';
import { readTogether } from '../platform/database/read-together';
import { answerEvent, checkHandshakes } from '../platform/realtime';
import type { UserSocket } from '../platform/socket-types';
import type { RidesContext } from '../rides/context';
import { offerView } from '../rides/announce-offer';
import { newsOf } from '../rides/store/save-ride';
import { selectSeatedRides } from '../rides/store/seats';
import { keepDriverPhones } from './driver-phones';
import { keepRepeatingLostNews } from './lost-news';

/** Greets each socket with what it missed while it was away, and lets a driver go online on it. */
export function trackDrivers(ctx: RidesContext): void {
  const { phoneOf, welcomeBack, followedRides } = keepDriverPhones(ctx);
  keepRepeatingLostNews(ctx, followedRides);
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
      phoneOf(socket)?.follow(newsOf(ride));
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
    const known = phoneOf(socket);
    if (!(request.resume && known?.isOnline())) await setOnline(ctx, socket.data, socket.id, request);
    if (!known) await greet(socket);
    if (!request.location) return;
    if (!request.resume) phoneOf(socket)?.calibrate(request.location);
    phoneOf(socket)?.ping(request.location);
  }

  async function goOffline(socket: UserSocket, request: OnlineRequest): Promise<void> {
    const wasPhone = phoneOf(socket) !== undefined;
    await setOnline(ctx, socket.data, socket.id, request);
    if (wasPhone) await ctx.db.transaction((tx) => withdrawOffer(ctx, tx, socket.data.userId));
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
      await (request.online ? goOnline : goOffline)(socket, request);
    });
  });
}
