import { createDecoder } from 'fast-jwt';
import { expect } from 'vitest';
import type { Person } from './people';
import type { TestServer } from './server';

/** Opens a person's socket again as the same phone would: the same session, with a fresh token. */
export async function reconnect(server: TestServer, { id, socket }: Person) {
  const { sid } = createDecoder()((socket.auth as { token: string }).token);
  socket.disconnect();
  socket.auth = { token: server.ctx.sessions.signAccessToken({ userId: id, sessionId: sid }) };
  // A restarted server has a new address.
  Object.assign(socket.io, { uri: server.nextUrl() });
  await new Promise((resolve, reject) => {
    socket.off('connect_error').once('connect_error', reject);
    socket.once('connect', () => resolve(null)).connect();
  });
  // The server greets a socket with what it missed.
  await server.settle();
  await server.ctx.jobs.idle();
}

/** Drops a person's link, and resolves once the server knows. */
export async function cutOff(server: TestServer, { id, socket }: Person) {
  const isHeld = () => server.contexts().some(({ io }) => io.sockets.adapter.rooms.has(`user:${id}`));
  socket.io.engine.close();
  await expect.poll(isHeld, { interval: 5 }).toBe(false);
  await server.settle();
}
