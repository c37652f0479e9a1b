import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { Person } from './people';
import type { TestServer } from './server';

export interface Route {
  /** As in `POST /rides/:id/cash`. */
  name: string;
  method: string;
  url: string;
  schema: RouteOptions['schema'];
}

const tables = new WeakMap<object, Route[]>();

// Fastify announces each instance before its first route, so hidden routes and those of plugins are seen too.
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };
  const routes: Route[] = [];
  tables.set(fastify, routes);
  fastify.addHook('onRoute', ({ method: methods, url, schema }) => {
    for (const method of [methods].flat()) routes.push({ name: `${method} ${url}`, method, url, schema });
  });
});

/** Every route of a server that was started after this module was imported. */
export function routesOf(server: TestServer) {
  return tables.get(server.app)!;
}

export const isOps = ({ url }: Route) => url.startsWith('/ops/');

/** The events that the server listens for on a person's socket. */
export function eventsOf(server: TestServer, person: Person) {
  const heard = server.ctx.io.sockets.sockets.get(person.socket.id!)!.eventNames() as string[];
  return heard.filter((event) => !['error', 'disconnect', 'disconnecting'].includes(event)).sort();
}

export interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  body?: unknown;
}

/** Percent-encodes text by its bytes. Half of a surrogate pair gets the bytes that a careless client would send. */
function escaped(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return [...text].map((point) => (/\p{Cs}/u.test(point) ? '%ED%A0%80' : encodeURIComponent(point))).join('');
}

/** Calls a route without the network. A list in the query is sent as a repeated field. */
export async function sendTo(server: TestServer, route: Route, token: string | null, parts: Parts = {}) {
  const { params = {}, query = {}, headers = {}, body } = parts;
  const path = route.url.replace(/:(\w+)|\*/g, (_, name = '*') =>
    escaped(name in params ? (params[name] ?? '') : 'unknown'),
  );
  const fields = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().flatMap((value) => (value === undefined ? [] : `${name}=${escaped(value)}`)),
  );
  const given = Object.entries(headers).filter(([, value]) => value !== undefined);
  const reply = await server.app.inject({
    method: route.method as 'GET',
    url: `${path}?${fields.join('&')}`,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
    },
    payload: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const isJson = reply.body !== '' && String(reply.headers['content-type']).includes('json');
  return {
    status: reply.statusCode,
    headers: reply.headers,
    text: reply.body,
    body: isJson ? reply.json() : {},
  };
}
