import type { Server as HttpServer } from 'node:http';
import type { ClientEvents, ServerEvents } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import pLimit from 'p-limit';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { NodeContext } from './context';
import { refusalFor } from './failure';
import type { Authenticate, Identity } from './identity';
import { callsByUser, spend } from './rate-limits';
import { shareRooms } from './redis/rooms';

/** What clients send is unchecked until a schema has read it. */
type UncheckedEvents = Record<keyof ClientEvents, (...sent: unknown[]) => void>;

export type Realtime = Server<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;
export type UserSocket = Socket<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;

const MAX_MESSAGE_BYTES = 8192;
const MAX_SOCKETS_PER_USER = 10;
const ADMITTED_AT_ONCE = 2;

/** Every socket of one person. */
export function userRoom(userId: string): string {
  return `user:${userId}`;
}

/** One person's sockets on this node, oldest first. */
export function socketsOf(io: Realtime, userId: string): UserSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(userRoom(userId)) ?? [];
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

export function createRealtime(
  { log, db, counters, redis }: NodeContext,
  server: HttpServer,
  authenticate: Authenticate,
): Realtime {
  const io: Realtime = new Server(server, { serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
  if (redis) shareRooms(io, redis);
  // When a whole city reconnects, phones wait here at the database's pace, not in front of rides and their deadlines.
  const inTurn = pLimit(ADMITTED_AT_ONCE);
  const admit = ({ conn }: UserSocket): Promise<unknown> =>
    inTurn(async () => conn.readyState === 'open' && db.query({ text: 'select 1' }));
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      if (typeof token !== 'string') throw new Refusal('UNAUTHENTICATED');
      socket.data = authenticate(token);
      await spend(counters, [callsByUser(socket.data.userId)]);
      await admit(socket);
      // The session may have ended meanwhile, too early for this socket to be closed with it.
      authenticate(token);
      next();
    } catch (error) {
      const { code, body } = refusalFor(error, log);
      next(Object.assign(new Error(code), { data: body }));
    }
  });
  io.on('connection', (socket) => {
    void socket.join(userRoom(socket.data.userId));
    socketsOf(io, socket.data.userId)
      .at(-1 - MAX_SOCKETS_PER_USER)
      ?.disconnect(true);
    // Socket.IO keeps each socket's HTTP request, headers and all, for as long as it is connected.
    Object.assign(socket.conn, { request: null });
  });
  return io;
}

/** Handles an acknowledged event, answering `{ok: true, ...}` or `{ok: false, code}`. */
export function answerEvent<Schema extends z.ZodType>(
  { log, counters }: NodeContext,
  socket: UserSocket,
  event: keyof ClientEvents,
  schema: Schema,
  handle: (payload: z.output<Schema>) => Promise<object | void>,
): void {
  socket.on(event, async (...sent) => {
    const acknowledge = sent.at(-1);
    let reply: object;
    try {
      await spend(counters, [callsByUser(socket.data.userId)]);
      reply = { ok: true, ...(await handle(schema.parse(sent[0]))) };
    } catch (error) {
      reply = { ok: false, code: refusalFor(error, log).code };
    }
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}
