import { ROUTES } from '@ride-hailing/domain/api/contract';
import { io } from 'socket.io-client';
import { beforeAll, expect, test } from 'vitest';
import { createLog } from '../src/platform/log';
import { watchWrites } from './database-watch';
import { sharedServer } from './each-test';
import { call, DAKAR, newDriver, newRider, ops, PARIS } from './people';
import { addCard, finish, northOf, started } from './rides';
import { eventsOf, isOps, routesOf, sendTo, type Route } from './route-table';
import { CALLER_SCENES, EVENT_SCENES, OWNED_SCENES } from './scenes';
import { signIn, unusedPhone } from './sign-in';
import { offered, pair } from './stages';

/** All that answers without a token. A route that is not listed here must be closed. */
const PUBLIC_URLS = [
  /^\/(health|live|config|cities|openapi\.json)?$/,
  /^\/auth\/(otp\/request|otp\/verify|refresh)$/,
  /^\/map\/(sources|tiles\/:z\/:x\/:y)$/,
  /^\/(share|t)\/:token$/,
  /^\/(card-return|card-callbacks|test-bank\/:key)$/,
  /^\/photos\/:id$/,
  /^\/(app|share-page|back-office)(\/\*)?$/,
];
/** What both people on a ride may call. Every other route of a ride is one role's alone. */
const FOR_BOTH_ROLES = ['GET /rides/:id', 'POST /rides/:id/cancel', 'POST /rides/:id/end'];

const isPublic = ({ url }: Route) => PUBLIC_URLS.some((pattern) => pattern.test(url));
const logged: string[] = [];
const server = sharedServer({ log: createLog('trace', { write: (line) => void logged.push(line) }) });
const routeNamed = (name: string) => routesOf(server).find((route) => route.name === name)!;
const newStranger = () => newDriver(server, { at: DAKAR, cityId: 'dakar' });

let writes: Awaited<ReturnType<typeof watchWrites>>;
beforeAll(async () => void (writes = await watchWrites(server)));

/** Tokens that must open nothing. */
async function deadTokens() {
  const expired = await signIn(server);
  await server.advance(15 * 60_000);
  const [live, signedOut, deleted] = [await signIn(server), await signIn(server), await signIn(server)];
  await call(server, signedOut.accessToken, 'POST', '/auth/sign-out');
  await call(server, deleted.accessToken, 'DELETE', '/account');
  const [header, claims, signature] = live.accessToken.split('.');
  const encoded = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const otherClaims = { ...JSON.parse(Buffer.from(claims, 'base64url').toString()), sub: expired.user.id };
  return {
    nobody: null,
    nonsense: 'nonsense',
    expired: expired.accessToken,
    'signed out': signedOut.accessToken,
    deleted: deleted.accessToken,
    'a refresh token': live.refreshToken,
    edited: `${header}.${encoded(otherClaims)}.${signature}`,
    unsigned: `${encoded({ alg: 'none' })}.${claims}.`,
  };
}

test('every route but the public ones refuses a dead token and the other kind of token', async () => {
  const dead = await deadTokens();
  const { rider, driver } = await pair(server);
  const users = { rider: await rider.token(), driver: await driver.token() };
  await writes();
  for (const route of routesOf(server).filter((route) => !isPublic(route))) {
    const tokens = { ...dead, ...(isOps(route) ? users : { operations: server.opsToken }) };
    for (const [who, token] of Object.entries(tokens))
      expect.soft((await sendTo(server, route, token)).status, `${route.name} as ${who}`).toBe(401);
  }
  for (const route of routesOf(server).filter(isPublic))
    expect.soft((await sendTo(server, route, null)).status, route.name).not.toBe(401);
  expect(await writes()).toEqual([]);
});

test('the server answers every route of the contract, and otherwise only pages', () => {
  const served = routesOf(server).filter(({ method, schema }) => method !== 'HEAD' && !schema?.hide);
  expect(served.map(({ name }) => name).sort()).toEqual(Object.keys(ROUTES).sort());
});

test('a socket needs a live access token', async () => {
  for (const [who, token] of Object.entries({ ...(await deadTokens()), operations: server.opsToken })) {
    const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
    const outcome = await new Promise((resolve) =>
      socket.on('connect', () => resolve('connected')).on('connect_error', ({ message }) => resolve(message)),
    );
    socket.close();
    expect.soft(outcome, who).toBe('UNAUTHENTICATED');
  }
});

test("every signed-in route and every event has a scene, so that it is tried as a stranger's", async () => {
  const signedIn = routesOf(server).filter(
    (route) => !isPublic(route) && !isOps(route) && route.method !== 'HEAD',
  );
  expect(signedIn.map(({ name }) => name).sort()).toEqual(
    Object.keys({ ...CALLER_SCENES, ...OWNED_SCENES }).sort(),
  );
  expect(eventsOf(server, await newStranger())).toEqual(Object.keys(EVENT_SCENES).sort());
});

test.each(Object.entries(OWNED_SCENES))(
  '%s does not exist for a stranger or the other role',
  async (name, stage) => {
    const [scene, stranger, route] = [await stage(server), await newStranger(), routeNamed(name)];
    const intruders = [stranger, ...(scene.other && !FOR_BOTH_ROLES.includes(name) ? [scene.other] : [])];
    await writes();
    for (const intruder of intruders) {
      const { status, body } = await sendTo(server, route, await intruder.token(), scene);
      expect({ status, body }).toEqual({ status: 404, body: { code: 'NOT_FOUND', message: 'Not found.' } });
    }
    expect(await writes()).toEqual([]);
    const { status, headers } = await sendTo(server, route, await scene.by!.token(), scene);
    expect([status, headers['cache-control']]).toEqual([200, 'no-store']);
  },
);

test.each(Object.entries(CALLER_SCENES))(
  "%s tells a stranger nothing of another's account",
  async (name, stage) => {
    const [scene, stranger, route] = [await stage(server), await newRider(server), routeNamed(name)];
    const { text } = await sendTo(server, route, await stranger.token(), scene);
    for (const secret of [scene.by!.id, scene.by!.phone, scene.params?.id ?? 'AB-123-CD'])
      expect(text).not.toContain(secret);
    const { status, headers } = await sendTo(server, route, await scene.by!.token(), scene);
    expect([status, headers['cache-control']]).toEqual([200, 'no-store']);
  },
);

test("a stranger cannot book or pay with another's card", async () => {
  const [owner, scene] = [await newRider(server), await OWNED_SCENES['POST /rides']!(server)];
  for (const paymentMethodId of [owner.id, await addCard(owner)])
    expect((await scene.by!.post('/rides', { ...(scene.body as object), paymentMethodId })).status).toBe(404);
  const unpaid = await OWNED_SCENES['POST /rides/:id/pay']!(server);
  const paymentMethodId = await addCard(owner);
  expect((await unpaid.by!.post(`/rides/${unpaid.params!.id}/pay`, { paymentMethodId })).status).toBe(404);
});

test('only the driver who holds an offer can answer it, and only a driver goes online', async () => {
  const [{ rider, driver, offerId, fix }, stranger] = [await offered(server), await newStranger()];
  await writes();
  for (const { socket } of [rider, stranger])
    for (const event of ['request:accept', 'request:decline'])
      expect(await socket.emitWithAck(event, { offerId })).toEqual({ ok: false, code: 'OFFER_GONE' });
  expect((await rider.socket.emitWithAck('driver:online', { online: true, location: fix })).code).toBe(
    'DRIVER_NOT_VERIFIED',
  );
  expect(await writes()).toEqual([]);
  expect((await driver.answer('request:accept')).ok).toBe(true);
});

test("nobody but its driver moves a ride's car, and nobody but its two people hears of it", async () => {
  const [{ rider, driver, pickup, fix }, stranger] = [await pair(server), await newStranger()];
  const { id } = await started(rider, driver, { pickup });
  await rider.post('/share-links', { rideId: id });
  for (const person of [rider, stranger]) {
    person.socket.emit('driver:location', { ...fix, lat: 48.9, driverId: driver.id, rideId: id });
    await person.heard('driver:location');
  }
  await driver.post(`/rides/${id}/end`);
  await server.ctx.jobs.idle();
  expect(new Set((await rider.heard('driver:location')).map(({ lat }) => lat))).toEqual(
    new Set([pickup.lat]),
  );
  for (const event of ['ride:status', 'ride:request', 'driver:location', 'share:ended'])
    expect(await stranger.heard(event)).toEqual([]);
});

test('every reply has the security headers, and only tiles and built files may be cached', async () => {
  const { accessToken } = await signIn(server);
  const unknown = { name: 'an unknown route', method: 'GET', url: '/nowhere' } as Route;
  for (const route of [...routesOf(server), unknown]) {
    const token = isOps(route) ? server.opsToken : accessToken;
    const isHarmless = route.method === 'GET' && route.url !== '/ops/backup';
    const { headers } = await sendTo(server, route, isHarmless ? token : null);
    expect.soft(headers, route.name).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    expect.soft(headers['access-control-allow-origin'], route.name).toBeUndefined();
    if (!/^\/(map\/tiles|app|share-page|t\/|back-office)/.test(route.url))
      expect.soft(headers['cache-control'], route.name).toBe('no-store');
  }
});

test('the log of a whole shared ride, failures included, holds nothing private', async () => {
  logged.length = 0;
  const phone = unusedPhone();
  const signedIn = await signIn(server, phone);
  const renewed = (await call(server, null, 'POST', '/auth/refresh', signedIn)).body;
  const [rider, driver] = [await newRider(server, phone), await newDriver(server)];
  await rider.send('PATCH', '/account', { firstName: 'Ndeye' });
  await rider.get(`/places?q=Montparnasse&lat=${PARIS.lat}&lng=${PARIS.lng}`);
  await addCard(rider, '4111 1111 1111 1111');
  const ride = await started(rider, driver, { paymentMethodId: await addCard(rider) });
  const { token } = (await rider.post('/share-links', { rideId: ride.id })).body;
  for (const url of [`/t/${token}`, `/share/${token}`, `/share/${token}/more`, `/share/${token}%zz`])
    await (await fetch(server.url + url)).arrayBuffer();
  await finish(server, driver, ride, 400);
  await ops(server, 'GET', `/ops/rides/${ride.id}`);

  // A failed query carries its values, and the database quotes the row that it refused.
  const run = (text: string) => server.ctx.db.query({ text });
  const check = 'refusing_every_write';
  await run(`alter table users add constraint ${check} check (false) not valid`);
  expect((await rider.send('PATCH', '/account', { firstName: 'Ndeye' })).status).toBe(500);
  await run(`alter table users drop constraint ${check}`);

  const log = logged.join('');
  for (const expected of ['/share/:token', '/rides/:id/end', check]) expect(log).toContain(expected);
  const tokens = [signedIn, renewed].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]);
  const secrets = [
    ...[token, server.opsToken, await rider.token(), await driver.token(), ...tokens],
    ...[phone.slice(3), driver.phone.slice(3), 'Ndeye', 'Montparnasse', PARIS.label],
    ...[PARIS, northOf(PARIS, 400)].flatMap(({ lat, lng }) => [`${lat}`.slice(0, 6), `${lng}`.slice(0, 6)]),
    ...['4242 4242', '42424242424', '4111 1111', '41111111111'],
  ];
  for (const secret of secrets) expect.soft(log).not.toContain(secret);
  // Six digits can also be a process id, or part of a time or of a request's id.
  const texts = log.replace(/"(pid|time|reqId|hostname)":[^,]+/g, '');
  expect(texts).not.toContain(server.codeSentTo(phone));
});

test('the OpenAPI document lists every closed route', async () => {
  const { paths } = (await call(server, null, 'GET', '/openapi.json')).body;
  for (const { url, method } of routesOf(server).filter(
    (route) => !isPublic(route) && route.method !== 'HEAD',
  ))
    expect.soft(paths[url.replace(/:(\w+)/g, '{$1}')], url).toHaveProperty(method.toLowerCase());
});
