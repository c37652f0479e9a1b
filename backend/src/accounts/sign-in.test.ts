import { once } from 'node:events';
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { call, newRider } from '../../test/people';

const server = sharedServer();
const post = (route: string, body: object) => call(server, null, 'POST', route, body);
const askCode = (phone: string) => post('/auth/otp/request', { countryCode: 'SN', phone });
const verify = (phone: string, code = server.codeSentTo(phone)) => post('/auth/otp/verify', { phone, code });

test('a code is texted, never shown, and works once', async () => {
  expect((await askCode('70 123 45 67')).body).toEqual({ phone: '+221701234567', resendInS: 30 });
  expect((await askCode('70 123 45 67')).status).toBe(429);
  const { body } = await verify('+221701234567');
  expect(body.user).toMatchObject({
    countryCode: 'SN',
    firstName: null,
    referralCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
  });
  expect((await verify('+221701234567')).body.code).toBe('WRONG_CODE');
});

test('five wrong tries block even a new code, for 15 minutes', async () => {
  const phone = '+221701234568';
  await askCode(phone);
  for (let tries = 0; tries < 5; tries++) await verify(phone, 'wrong');
  await server.advance(30_000);
  await askCode(phone);
  expect((await verify(phone)).status).toBe(429);
  await server.advance(15 * 60_000);
  await askCode(phone);
  expect((await verify(phone)).status).toBe(200);
});

test('an unserved country gets no code', async () => {
  expect((await post('/auth/otp/request', { countryCode: 'GB', phone: '07400123456' })).body.code).toBe(
    'INVALID_PHONE',
  );
});

test('a refresh whose reply was lost can be repeated, but a later replay ends the session', async () => {
  await askCode('+221701234569');
  const { refreshToken } = (await verify('+221701234569')).body;
  await post('/auth/refresh', { refreshToken });
  const { accessToken } = (await post('/auth/refresh', { refreshToken })).body;
  expect((await call(server, accessToken, 'GET', '/account')).status).toBe(200);
  await server.advance(31_000);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await call(server, accessToken, 'GET', '/account')).status).toBe(401);
});

test('signing out closes the socket and the token', async () => {
  const rider = await newRider(server);
  const closed = once(rider.socket as never, 'disconnect');
  await rider.post('/auth/sign-out');
  await closed;
  expect((await rider.send('GET', '/account')).status).toBe(401);
});
