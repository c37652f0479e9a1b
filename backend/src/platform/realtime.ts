import type { Server as HttpServer } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import type { ClientEvents } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import pLimit from 'p-limit';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { NodeContext } from './context';
import { refusalFor } from './failure';
import type { Authenticate } from './identity';
import { callsByUser, spend } from './rate-limits';
import { shareRooms } from './redis/rooms';
import type { Realtime, UserSocket } from './socket-types';

const MAX_MESSAGE_BYTES = 8192;
const MAX_SOCKETS_PER_USER = 10;
const HANDSHAKE_STEPS_PER_TURN = 64;
/** A beat costs about as much as a driver's ping, so they are as few as a 20 s limit allows. */
const HEARTBEAT = { pingInterval: 14 * SECOND_MS, pingTimeout: 6 * SECOND_MS };
/** The longest that either end takes to notice a link that died without closing. */
export const DEAD_LINK_MS = HEARTBEAT.pingInterval + HEARTBEAT.pingTimeout;

const paced = pLimit(HANDSHAKE_STEPS_PER_TURN);

/** When a whole city reconnects, deadlines and rides get the thread between every few handshakes. */
function takeTurn(): Promise<void> {
  return paced(() => setImmediate());
}

/** Every socket of one person. */
export function userRoom(userId: string): string {
  return `user:${userId}`;
}

/** One person's sockets on this node, oldest first. */
export function socketsOf(io: Realtime, userId: string): UserSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(userRoom(userId)) ?? [];
  return [...socketIds]
    .map((socketId) => io.sockets.sockets.get(socketId))
    .filter((socket) => socket !== undefined);
}

/** As for HTTP, only the nearest proxy is believed. */
export function addressOf({ settings }: NodeContext, { handshake }: Pick<Socket, 'handshake'>): string {
  const forwarded = settings.trustProxy && handshake.headers['x-forwarded-for'];
  return forwarded ? String(forwarded).split(',').at(-1)!.trim() : handshake.address;
}

/** A socket connects only once `check` has passed. A refusal's code is the message of its `connect_error`. */
export function checkHandshakes<Caller>(
  { log }: NodeContext,
  namespace: { use(check: (socket: Caller, next: (refusal?: Error) => void) => void): unknown },
  check: (socket: Caller) => Promise<void>,
): void {
  namespace.use((socket, next) => {
    takeTurn()
      .then(() => check(socket))
      .then(
        () => next(),
        (error: unknown) => {
          const { code, body } = refusalFor(error, log);
          next(Object.assign(new Error(code), { data: body }));
        },
      );
  });
}

function acknowledgeAtOnce(...sent: unknown[]): void {
  const acknowledge = sent.at(-1);
  if (typeof acknowledge === 'function') acknowledge({ ok: true });
}

export function createRealtime(node: NodeContext, server: HttpServer, authenticate: Authenticate): Realtime {
  const io: Realtime = new Server(server, {
    ...HEARTBEAT,
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  io.engine.use((_request: unknown, _response: unknown, next: () => void) => void takeTurn().then(next));
  // Nothing else listens to a link that is waiting for its turn, and a reset would end the process.
  server.on('upgrade', (_request, link) => link.on('error', () => undefined));
  if (node.redis) shareRooms(io, node.redis);
  checkHandshakes(node, io, async (socket) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') throw new Refusal('UNAUTHENTICATED');
    socket.data = authenticate(token);
    await spend(node.counters, [callsByUser(socket.data.userId)]);
  });
  io.on('connection', (socket) => {
    void socket.join(userRoom(socket.data.userId));
    socketsOf(io, socket.data.userId)
      .at(-1 - MAX_SOCKETS_PER_USER)
      ?.disconnect(true);
    socket.on('link:check', acknowledgeAtOnce);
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
