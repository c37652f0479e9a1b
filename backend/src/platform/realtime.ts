import type { Server as HttpServer } from 'node:http';
import type { ClientEvents, ServerEvents } from '@ride-hailing/domain/api/events';
import { Refusal } from '@ride-hailing/domain/refusal';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { z } from 'zod';
import { refusalFor } from './failure';
import type { Authenticate, Identity } from './identity';
import type { Log } from './log';

/** What clients send is unchecked until a schema has read it. */
type UncheckedEvents = Record<keyof ClientEvents, (...sent: unknown[]) => void>;

export type Realtime = Server<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;
export type UserSocket = Socket<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;

const MAX_MESSAGE_BYTES = 8192;

/** Every socket of one person. */
export function userRoom(userId: string): string {
  return `user:${userId}`;
}

export function createRealtime(server: HttpServer, authenticate: Authenticate, log: Log): Realtime {
  const io: Realtime = new Server(server, { serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      if (typeof token !== 'string') throw new Refusal('UNAUTHENTICATED');
      socket.data = await authenticate(token);
      next();
    } catch (error) {
      const { code, body } = refusalFor(error, log);
      next(Object.assign(new Error(code), { data: body }));
    }
  });
  io.on('connection', (socket) => void socket.join(userRoom(socket.data.userId)));
  return io;
}

/** Handles an acknowledged event, answering `{ok: true, ...}` or `{ok: false, code}`. */
export function answerEvent<Schema extends z.ZodType>(
  socket: UserSocket,
  log: Log,
  event: keyof ClientEvents,
  schema: Schema,
  handle: (payload: z.output<Schema>) => Promise<object | void>,
): void {
  socket.on(event, async (...sent) => {
    const acknowledge = sent.at(-1);
    let reply: object;
    try {
      reply = { ok: true, ...(await handle(schema.parse(sent[0]))) };
    } catch (error) {
      reply = { ok: false, code: refusalFor(error, log).code };
    }
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}
