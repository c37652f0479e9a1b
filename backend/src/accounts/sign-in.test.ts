import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ride-hailing/domain/timings';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { storedText } from '../../test/database-watch';
import { sharedServer } from '../../test/each-test';
import { call, newRider } from '../../test/people';
import { quoteFor } from '../../test/rides';
import { signIn, unusedPhone } from '../../test/sign-in';
import { createLog } from '../platform/log';
import { smsWebhook, type SendSms } from './sms';

const SMS_HOURLY_LIMIT = 140;
let gateway: SendSms | undefined;
const server = sharedServer({
  log: createLog('silent'),
  settings: { smsHourlyLimit: SMS_HOURLY_LIMIT, trustProxy: true },
  sendSms: async (message) => gateway?.(message),
});
beforeEach(async () => {
  gateway = undefined;
  await server.advance(HOUR_MS);
});

const post = (route: string, body: object, headers = {}) => call(server, null, 'POST', route, body, headers);
const askCode = (phone: string, countryCode = 'FR', headers = {}) =>
  post('/auth/otp/request', { countryCode, phone }, headers);
const verify = (phone: string, code = server.codeSentTo(phone)) => post('/auth/otp/verify', { phone, code });
const refresh = ({ refreshToken }: { refreshToken: string }) => post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }: { accessToken: string }) =>
  (await call(server, accessToken, 'GET', '/account')).status;
const times = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

describe('a code', () => {
  test('is texted, never shown or stored, and works once', async () => {
    expect((await askCode('70 123 45 67', 'SN')).body).toEqual({ phone: '+221701234567', resendInS: 30 });
    const stored = await server.ctx.db.query({ text: 'select * from sign_in_codes' });
    expect(JSON.stringify(stored)).not.toContain(server.codeSentTo('+221701234567'));
    expect(await storedText(server)).not.toContain('701234567');
    const replies = await times(3, () => verify('+221701234567'));
    expect(statusesOf(replies)).toEqual([200, 400, 400]);
    expect(replies.find(({ status }) => status === 200)!.body.user).toMatchObject({
      countryCode: 'SN',
      firstName: null,
      referralCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
    });
  });

  test.each([
    ['CI', '07 08 12 34 56', '+2250708123456'],
    ['FR', '06 12 34 56 78', '+33612345678'],
    ['MT', '7921 2345', '+35679212345'],
  ])('for %s %s goes to %s', async (countryCode, typed, phone) => {
    await askCode(typed, countryCode);
    expect((await verify(phone)).body.user).toMatchObject({ phone, countryCode });
  });

  test.each([
    ['GB', '07400123456'],
    ['FR', '+447400123456'],
    ['FR', '01 42 68 53 00'],
  ])('is not sent to %s %s', async (countryCode, typed) => {
    gateway = () => Promise.reject(new Error('No text was to be sent.'));
    expect((await askCode(typed, countryCode)).body.code).toBe('INVALID_PHONE');
  });

  test.each([
    [5 * MINUTE_MS - 1, 200],
    [5 * MINUTE_MS, 400],
  ])('after %i ms gives %i', async (waitMs, status) => {
    const phone = unusedPhone();
    await askCode(phone);
    await server.advance(waitMs);
    expect((await verify(phone)).status).toBe(status);
  });

  test('is sent again after 30 s, however many ask at once', async () => {
    const phone = unusedPhone();
    expect(statusesOf(await times(3, () => askCode(phone)))).toEqual([200, 429, 429]);
    await server.advance(29_999);
    expect((await askCode(phone)).body).toMatchObject({
      retryInS: 1,
      reason: { type: 'CODE_ALREADY_SENT', phone },
    });
    await server.advance(1);
    expect((await askCode(phone)).status).toBe(200);
    expect((await verify(phone)).status).toBe(200);
  });

  test('has five tries, even at once, and no other is sent for 15 minutes', async () => {
    const phone = unusedPhone();
    await askCode(phone);
    expect(statusesOf(await times(7, () => verify(phone, 'wrong')))).toEqual([
      400, 400, 400, 400, 400, 429, 429,
    ]);
    const code = server.codeSentTo(phone);
    await server.advance(MINUTE_MS);
    for (const { body } of [await verify(phone), await askCode(phone)])
      expect(body).toEqual({ code: 'TOO_MANY_REQUESTS', message: expect.any(String), retryInS: 840 });
    expect(server.codeSentTo(phone)).toBe(code);
    await server.advance(14 * MINUTE_MS);
    await askCode(phone);
    expect((await verify(phone)).status).toBe(200);
  });

  test('has twenty tries a day', async () => {
    const phone = unusedPhone();
    for (let round = 0; round < 4; round++) {
      await askCode(phone);
      expect(statusesOf(await times(5, () => verify(phone, 'wrong')))).toEqual(Array(5).fill(400));
      await server.advance(HOUR_MS);
    }
    await askCode(phone);
    expect((await verify(phone)).status).toBe(429);
    await server.advance(DAY_MS - 4 * HOUR_MS);
    await askCode(phone);
    expect((await verify(phone)).status).toBe(200);
  });
});

describe('sends in an hour', () => {
  test('a phone gets six, and a refused one leaves the last code working', async () => {
    const phone = unusedPhone();
    for (let sent = 0; sent < 6; sent++) {
      expect((await askCode(phone)).status).toBe(200);
      await server.advance(30_000);
    }
    expect((await askCode(phone)).body).toMatchObject({ code: 'TOO_MANY_REQUESTS', retryInS: 3420 });
    expect((await verify(phone)).status).toBe(200);
    await server.advance(3_420_000);
    expect((await askCode(phone)).status).toBe(200);
  });

  test("new numbers get half of a country's, and existing accounts the rest", async () => {
    const half = SMS_HOURLY_LIMIT / 2;
    const allButOne = [...Array(half).fill(200), 429];
    expect(statusesOf(await times(half + 1, () => askCode(unusedPhone())))).toEqual(allButOne);
    const known = Array.from({ length: half + 1 }, unusedPhone);
    await server.ctx.db.query({
      text: `insert into users (id, phone, country_code, created_at)
        select gen_random_uuid(), phone, 'FR', now() from unnest(string_to_array($1, ',')) as phone`,
      values: [known.join()],
    });
    expect(statusesOf(await times(half + 1, (index) => askCode(known[index]!)))).toEqual(allButOne);
    expect((await askCode('701234500', 'SN')).status).toBe(200);
  });

  test('an address gets 500, whatever it writes before the entry of the proxy', async () => {
    const from = (forwarded: string) => askCode(unusedPhone(), 'FR', { 'x-forwarded-for': forwarded });
    await server.ctx.counters.add('sms:192.0.2.1', 499, HOUR_MS);
    expect((await from('192.0.2.1')).status).toBe(200);
    expect((await from('192.0.2.7, 192.0.2.1')).status).toBe(429);
    expect((await from('192.0.2.2')).status).toBe(200);
  });
});

describe('the SMS gateway', () => {
  async function useGateway(answer: (reply: ServerResponse) => void) {
    const standIn = createServer((_request, reply) => answer(reply)).listen(0, '127.0.0.1');
    await once(standIn, 'listening');
    onTestFinished(() => void standIn.close().closeAllConnections());
    gateway = smsWebhook(`http://127.0.0.1:${(standIn.address() as AddressInfo).port}`);
    return standIn;
  }

  test.each([
    ['refuses', (reply: ServerResponse) => reply.writeHead(500).end()],
    ['hangs up', (reply: ServerResponse) => reply.destroy()],
  ])('when it %s, the earlier code holds and the tries cost nothing', async (_how, answer) => {
    const [phone, newcomer] = [unusedPhone(), unusedPhone()];
    await askCode(phone);
    await server.advance(30_000);
    await useGateway(answer);
    for (const number of [phone, ...Array(7).fill(newcomer)])
      expect(await askCode(number)).toMatchObject({ status: 503, body: { code: 'SMS_UNAVAILABLE' } });
    expect((await verify(phone)).status).toBe(200);
    gateway = undefined;
    expect((await signIn(server, newcomer)).user.phone).toBe(newcomer);
  });

  test('a name and password in its address are sent as Basic authentication', async () => {
    const wanted = `Basic ${btoa('rides:p@ss')}`;
    const standIn = await useGateway((reply) =>
      reply.writeHead(reply.req.headers.authorization === wanted ? 200 : 401).end(),
    );
    const { port } = standIn.address() as AddressInfo;
    gateway = smsWebhook(`http://rides:p%40ss@127.0.0.1:${port}/send?to={to}&text={text}`);
    expect((await askCode(unusedPhone())).status).toBe(200);
  });

  /** Asks for a code that the gateway takes and does not answer for, until `answer` is called. */
  async function askSlowly(phone: string) {
    let answer!: (error?: Error) => void;
    const taken = new Promise<string>((take) => {
      gateway = ({ text }) => {
        take(text.slice(-6));
        return new Promise((resolve, reject) => (answer = (error) => (error ? reject(error) : resolve())));
      };
    });
    const asking = askCode(phone);
    const code = await taken;
    gateway = undefined;
    return { asking, code, answer };
  }

  test.each(['the late code', 'the code before'])(
    'when it is slow, %s works, and nothing waits for it',
    async (which) => {
      const [phone, rider] = [unusedPhone(), await newRider(server)];
      await askCode(phone);
      const before = server.codeSentTo(phone);
      await server.advance(30_000);
      const { asking, code, answer } = await askSlowly(phone);
      expect(await Promise.race([asking, quoteFor(rider)])).toHaveProperty('quoteId');
      await server.advance(5000);
      expect(await asking).toMatchObject({ status: 200, body: { phone, isDelayed: true } });
      expect((await verify(phone, which === 'the late code' ? code : before)).status).toBe(200);
      answer();
    },
  );

  test('when it has taken a new code, the one before is void', async () => {
    const phone = unusedPhone();
    await askCode(phone);
    const before = server.codeSentTo(phone);
    await server.advance(30_000);
    await askCode(phone);
    expect((await verify(phone, before)).status).toBe(before === server.codeSentTo(phone) ? 200 : 400);
  });

  test("when it never answers, a country's hour is not used up", async () => {
    gateway = () => Promise.reject(new DOMException('No answer', 'TimeoutError'));
    for (let asked = 0; asked < SMS_HOURLY_LIMIT / 2; asked++) await askCode(unusedPhone());
    gateway = undefined;
    expect(await signIn(server)).toHaveProperty('accessToken');
  });
});

describe('a session', () => {
  test('survives ten refreshes at once, whichever reply the phone keeps', async () => {
    const signedIn = await signIn(server);
    await server.advance(15 * MINUTE_MS);
    expect(await statusWith(signedIn)).toBe(401);
    const replies = await times(10, () => refresh(signedIn));
    expect(await Promise.all(replies.map(({ body }) => statusWith(body)))).toEqual(Array(10).fill(200));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    await server.advance(15 * MINUTE_MS);
    expect((await refresh(replies[3]!.body)).status).toBe(200);
  });

  test('survives a lost reply until the next token is used; a replay then ends it and no other', async () => {
    const signedIn = await signIn(server);
    const otherPhone = await signIn(server, signedIn.user.phone);
    await refresh(signedIn);
    await server.advance(600_000);
    const renewed = (await refresh((await refresh(signedIn)).body)).body;
    expect(await statusWith(renewed)).toBe(200);
    expect((await refresh(signedIn)).status).toBe(401);
    expect([await statusWith(renewed), (await refresh(renewed)).status]).toEqual([401, 401]);
    expect(await statusWith(otherPhone)).toBe(200);
  });

  test.each([
    ['POST', '/auth/sign-out', 200],
    ['DELETE', '/account', 401],
  ])('%s %s closes its socket, and another phone then gets %i', async (method, route, status) => {
    const rider = await newRider(server);
    const otherPhone = await newRider(server, rider.phone);
    const closing = status === 200 ? [rider] : [rider, otherPhone];
    const closed = Promise.all(closing.map(({ socket }) => once(socket as never, 'disconnect')));
    await rider.send(method, route);
    await closed;
    expect((await rider.send('GET', '/account')).status).toBe(401);
    expect((await otherPhone.send('GET', '/account')).status).toBe(status);
    expect(otherPhone.socket.connected).toBe(status === 200);
  });

  test('that was refreshed since a backup goes on after its restore', async () => {
    const first = await signIn(server);
    const third = (await refresh((await refresh(first)).body)).body;
    await server.ctx.db.query({
      text: 'update sessions set generation = 1 where user_id = $1',
      values: [first.user.id],
    });
    const fourth = (await refresh(third)).body;
    expect(await statusWith((await refresh(fourth)).body)).toBe(200);
    expect((await refresh(third)).status).toBe(401);
  });

  test('that was live or ended is the same after a crash', async () => {
    const [live, ended] = [await signIn(server), await signIn(server)];
    await call(server, ended.accessToken, 'POST', '/auth/sign-out');
    await server.crash(10 * MINUTE_MS);
    expect([await statusWith(live), (await refresh(live)).status]).toEqual([200, 200]);
    expect([await statusWith(ended), (await refresh(ended)).status]).toEqual([401, 401]);
  });
});
