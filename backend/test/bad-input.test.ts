import { once } from 'node:events';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { en, fr } from '../../frontend/src/i18n/messages/errors';
import { createLog } from '../src/platform/log';
import { watchWrites } from './database-watch';
import { sharedServer } from './each-test';
import {
  fixedValuesFor,
  isSurelyBad,
  oddValueFor,
  pathsIn,
  valueAt,
  withValueAt,
  type Path,
} from './odd-values';
import { OPS_SCENES } from './ops-scenes';
import { ops } from './people';
import { quoteFor } from './rides';
import { isOps, routesOf, sendTo, type Route } from './route-table';
import { CALLER_SCENES, EVENT_SCENES, OWNED_SCENES, PUBLIC_SCENES, type Scene, type Stage } from './scenes';
import { pair, rideAfter } from './stages';

const SEED = Number(process.env.SEED ?? 1);
/** Random values for each field, after the fixed ones. */
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 1);
const SCENES = { ...PUBLIC_SCENES, ...CALLER_SCENES, ...OWNED_SCENES, ...OPS_SCENES };
const PARTS = { params: 'params', querystring: 'query', headers: 'headers', body: 'body' };
const timeout = 120_000 + RUNS * 10_000;

const errorsLogged: string[] = [];
const server = sharedServer({ log: createLog('error', { write: (line) => void errorsLogged.push(line) }) });
let writes: Awaited<ReturnType<typeof watchWrites>>;
beforeAll(async () => void (writes = await watchWrites(server)));
beforeEach(() => void errorsLogged.splice(0));

/** The code of a refusal, `null` for an acceptance, or `undefined` where no answer is given. */
type Send = (scene: Scene) => Promise<string | null | undefined>;

/** The fields of the scene, and any others that the route's schemas declare. */
function fieldsOf(scene: Scene, route?: Route): Path[] {
  const paths = Object.entries(PARTS).flatMap(([inSchema, part]) => {
    const { shape = {} } = (valueAt(route?.schema, [inSchema]) ?? {}) as { shape?: object };
    const inUrl = part === 'params' && route ? (route.url.match(/(?<=:)\w+|\*/g) ?? []) : [];
    const given = valueAt(scene, [part]);
    const isUsed = given !== undefined && (part !== 'params' || inUrl.length > 0);
    const inScene = isUsed ? pathsIn(given, [part]).slice(part === 'body' ? 0 : 1) : [];
    return [...inScene, ...[...Object.keys(shape), ...inUrl].map((field) => [part, field])];
  });
  return [...new Map(paths.map((path) => [path.join('.'), path])).values()];
}

/** Spoils one field at a time, and returns the scene, still unused. One that was used up is staged again. */
async function spoilEachField(name: string, stage: Stage, send: Send, route?: Route) {
  let scene = await stage(server);
  async function stageAgain() {
    for (const person of [scene.by, scene.other]) person?.socket.close();
    scene = await stage(server);
    await writes();
  }

  async function attempt(path: Path, odd: unknown) {
    const place = `${name} ${path.join('.')} = ${JSON.stringify(odd)?.slice(0, 80)}`;
    const code = await send(withValueAt(scene, path, odd));
    const written = await writes();
    expect(errorsLogged.splice(0), place).toEqual([]);
    if (path[0] === 'body' && isSurelyBad(valueAt(scene, path), odd)) expect(code, place).not.toBeNull();
    if (code) {
      expect([en, fr], place).toMatchObject(Array(2).fill({ [code]: expect.any(String) }));
      // A wrong code is counted.
      expect(written, place).toEqual(
        code === 'WRONG_CODE' ? written.filter((table) => table === 'sign_in_codes') : [],
      );
    }
    if (written.length > 0 || code === 'TOO_MANY_REQUESTS') await stageAgain();
  }

  await writes();
  for (const [index, path] of fieldsOf(scene, route).entries()) {
    const valid = valueAt(scene, path);
    const property = fc.asyncProperty(oddValueFor(valid), (odd) => attempt(path, odd));
    const examples = fixedValuesFor(valid, RUNS >= 20).map((odd): [unknown] => [odd]);
    const seed = SEED * 10_000 + name.length * 100 + index;
    await fc.assert(property, { seed, examples, numRuns: examples.length + RUNS, endOnFailure: true });
  }
  await stageAgain();
  return scene;
}

function overHttp(route: Route): Send {
  return async (scene) => {
    const token = isOps(route) ? server.opsToken : ((await scene.by?.token()) ?? null);
    const { status, body, text } = await sendTo(server, route, token, scene);
    expect(status, text).toBeLessThan(500);
    return status < 400 ? null : String(body.code);
  };
}

test.each(Object.entries(SCENES))('%s', { timeout }, async (name, stages) => {
  const route = routesOf(server).find((route) => route.name === name)!;
  for (const stage of [stages].flat()) {
    const unspoiled = await spoilEachField(name, stage, overHttp(route), route);
    expect(await overHttp(route)(unspoiled)).toBeNull();
  }
});

test('a route without a scene is sent the fields that its schemas declare', { timeout }, async () => {
  for (const route of routesOf(server).filter(({ name, method }) => !SCENES[name] && method !== 'HEAD'))
    await spoilEachField(route.name, async () => ({}), overHttp(route), route);
});

test.each(Object.entries(EVENT_SCENES))('%s', { timeout }, async (event, stage) => {
  const send: Send = async ({ by, body }) => {
    // A packet past the size limit closes the socket, which has a test of its own.
    if (JSON.stringify(body ?? null).length > 8000) return undefined;
    if (event !== 'driver:location') return (await by!.socket.emitWithAck(event, body)).code ?? null;
    by!.socket.emit(event, body);
    return void (await by!.heard(event));
  };
  expect(await send(await spoilEachField(event, stage, send))).toBeFalsy();
});

test('a request that is too large or cannot be read is refused with a code', async () => {
  const { driver, id, fix } = await rideAfter(server, 'start');
  const authorization = `Bearer ${await driver.token()}`;
  const post = (body: string | Buffer, type = 'application/json') => ({ method: 'POST', body, type });
  const [cancel, end] = [`/rides/${id}/cancel`, `/rides/${id}/end`];
  const padded = (bytes: number) => post(JSON.stringify({ padding: 'x'.repeat(bytes) }));
  const requests: [number, string, { method?: string; body?: string | Buffer; type?: string }?][] = [
    [413, cancel, padded(64 * 1024)],
    [400, end, post(JSON.stringify({ fixes: Array(21_601).fill(fix) }))],
    [400, end, post('['.repeat(30_000) + ']'.repeat(30_000))],
    [400, end, post('{"endedAt":')],
    [400, end, post('{"__proto__":{"endedAt":1}}')],
    [400, end, post(Buffer.from([0xff, 0xfe, 0]))],
    [400, end, post('{}', 'text/plain')],
    [415, end, post('<end/>', 'application/xml')],
    [400, '/rides/%zz'],
    [414, `/rides/${'x'.repeat(101)}`],
    [431, `/places?q=${'x'.repeat(17_000)}`],
  ];
  await writes();
  for (const [status, url, { type = 'application/json', ...given } = {}] of requests) {
    const reply = await fetch(server.url + url, {
      ...given,
      headers: { authorization, 'content-type': type },
    });
    expect
      .soft([reply.status, (await reply.json()).code], url.slice(0, 60))
      .toEqual([status, 'INVALID_INPUT']);
  }
  // Over the network, the server would hang up while this one was still being sent.
  const payload = { padding: 'x'.repeat(4 * 1024 * 1024) };
  const trace = await server.app.inject({ method: 'POST', url: end, headers: { authorization }, payload });
  expect([trace.statusCode, trace.json().code]).toEqual([413, 'INVALID_INPUT']);
  expect(await writes()).toEqual([]);
});

test("a long trace is read from the ride's driver alone, and refused at its first bad fix", async () => {
  const { rider, driver, id, fix } = await rideAfter(server, 'start');
  const fixes = [...Array(1000).fill(fix), ...Array(1000).fill({})];
  expect((await rider.post(`/rides/${id}/end`, { fixes })).status).toBe(404);
  expect((await driver.post(`/rides/${id}/end`, { fixes })).body.field).toBe('fixes.1000.lat');
  expect((await driver.post(`/rides/${id}/end`, { fixes: fixes.slice(0, 1000) })).body.status).toBe(
    'COMPLETED',
  );
});

test('an unknown event is ignored, and an oversized packet closes only its own socket', async () => {
  const { rider, driver, fix } = await pair(server);
  await writes();
  for (const event of ['error', 'toString', '__proto__', 'ride:status', 7])
    driver.socket.emit(event as string, fix);
  driver.socket.emit('request:accept');
  expect(await driver.socket.emitWithAck('driver:online')).toEqual({ ok: false, code: 'INVALID_INPUT' });
  expect((await driver.socket.emitWithAck('request:accept', Buffer.from('offer'))).code).toBe(
    'INVALID_INPUT',
  );

  const closed = once(driver.socket as never, 'disconnect');
  driver.socket.emit('driver:online', { online: false, padding: 'x'.repeat(8192) });
  await closed;
  expect(await rider.heard('ride:status')).toEqual([]);
  expect([await writes(), errorsLogged.splice(0)]).toEqual([[], []]);
});

test.each([
  '😀 Zoë 李 عائشة',
  `<b onclick="a('b')">&amp;</b>`,
  `'); drop table rides; --`,
  '{{a}} $1 %s \\u0000 "',
])('%s is kept as typed in names, labels, notes and comments', async (typed) => {
  const { rider, driver, pickup } = await pair(server);
  await rider.send('PATCH', '/account', { firstName: typed });
  const { quoteId } = await quoteFor(rider, { ...pickup, label: typed });
  await rider.post('/rides', { quoteId, paymentMethodId: rider.id, pickupNote: typed });
  const { ride } = await driver.answer('request:accept');
  expect(ride).toMatchObject({ rider: { firstName: typed }, pickup: { label: typed }, pickupNote: typed });

  for (const step of ['arrive', 'start', 'end']) await driver.post(`/rides/${ride.id}/${step}`);
  await rider.post(`/rides/${ride.id}/rating`, { stars: 3, comment: typed });
  await rider.post(`/rides/${ride.id}/dispute`, { note: typed });
  const stored = (await ops(server, 'GET', `/ops/rides/${ride.id}`)).body;
  expect([stored.rating.comment, stored.events.at(-1).note]).toEqual([typed, typed]);
});
