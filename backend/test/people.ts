import type { Point } from '@ride-hailing/domain/geo';
import { io } from 'socket.io-client';
import { ensureUser } from '../src/accounts/ensure-user';
import { startSession } from '../src/accounts/start-session';
import { saveDriver } from '../src/fleet/save-driver';
import type { TestServer } from './server';

export const PARIS = { lat: 48.8584, lng: 2.3475, label: 'Châtelet' };
export const DAKAR = { lat: 14.6937, lng: -17.4441, label: 'Fass' };

export async function call(
  server: { url: string; nextUrl?(): string; settle?(): Promise<void> },
  token: string | null,
  method: string,
  route: string,
  body?: unknown,
  headers = {},
) {
  const reply = await fetch((server.nextUrl?.() ?? server.url) + route, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  await server.settle?.();
  return { status: reply.status, body: JSON.parse(await reply.text()) };
}

export function ops(server: TestServer, method: string, route: string, body?: unknown, headers = {}) {
  return call(server, server.opsToken, method, route, body, headers);
}

let people = 0;

/** A signed-in person whose token is renewed as the clock moves. */
export async function newRider(server: TestServer, phone = `+336120${String(++people).padStart(5, '0')}`) {
  const { ctx } = server;
  const { user } = await ctx.db.transaction((tx) => ensureUser(ctx, tx, phone));
  let session = { at: -Infinity, accessToken: '' };
  async function token() {
    if (ctx.clock.now() - session.at > 600_000) {
      session = {
        at: ctx.clock.now(),
        ...(await server.ctx.db.transaction((tx) => startSession(server.ctx, tx, user.id))),
      };
    }
    return session.accessToken;
  }
  const send = async (method: string, route: string, body?: unknown, headers = {}) =>
    call(server, await token(), method, route, body, headers);

  const socket = io(server.nextUrl(), {
    auth: { token: await token() },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const heard: [string, string][] = [];
  socket.onAny((event, payload) => heard.push([event, JSON.stringify(payload)]));
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(null)).once('connect_error', reject),
  );

  return {
    id: user.id,
    phone,
    socket,
    token,
    send,
    get: async (route: string) => (await send('GET', route)).body,
    post: (route: string, body: unknown = {}, headers = {}) => send('POST', route, body, headers),
    /** Every payload of an event so far. The round trip first lets in whatever the server has already sent. */
    async heard(event: string) {
      await server.settle();
      await socket.emitWithAck('request:decline', { offerId: 'none' });
      await server.settle();
      return heard.filter(([name]) => name === event).map(([, payload]) => JSON.parse(payload));
    },
  };
}
export type Person = Awaited<ReturnType<typeof newRider>>;

/** A verified driver, online at a point. */
export async function newDriver(server: TestServer, { at = PARIS as Point, cityId = 'paris' } = {}) {
  const { ctx } = server;
  const person = await newRider(server);
  const now = ctx.clock.now();
  await ctx.db.transaction((tx) =>
    saveDriver(ctx, tx, {
      userId: person.id,
      verificationStatus: 'VERIFIED',
      trainingCompletedAt: now,
      lastCheckAt: now,
      vehicle: { model: 'Corolla', colour: 'Grey', plate: 'AB-123-CD' },
      kinds: ctx.cities.get(cityId).serviceKinds,
      cityId,
    }),
  );
  const fixAt = ({ lat, lng }: Point) => ({ lat, lng, heading: 0, ts: ctx.clock.now() });
  await person.socket.emitWithAck('driver:online', { online: true, location: fixAt(at) });
  await server.settle();
  return {
    ...person,
    async ping(point: Point) {
      person.socket.emit('driver:location', fixAt(point));
      await person.heard('driver:location');
    },
    async answer(event: 'request:accept' | 'request:decline') {
      const offer = (await person.heard('ride:request')).at(-1);
      return person.socket.emitWithAck(event, { offerId: offer?.offerId });
    },
  };
}
export type TestDriver = Awaited<ReturnType<typeof newDriver>>;
