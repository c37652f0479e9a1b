import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@ride-hailing/domain/refusal';
import * as SecureStore from 'expo-secure-store';
import { useRideStore } from '../store/ride';
import { useSession } from '../store/session';
import { requestedAt, RIDER } from '../testing/samples';
import { freshPhone, type RiderServer } from '../testing/scripted-phone';
import { UNREACHABLE } from '../testing/scripted-server';
import { fetchAccount, signOut } from './api/accounts';
import { fetchRide } from './api/rides';
import { QUERY_KEYS, queryClient } from './query-client';
import { readTokens } from './token-storage';

const RENEWED = { accessToken: 'access-2', refreshToken: 'refresh-2' };
let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
  server.on('GET /account', ({ token }) => (token === 'access-2' ? RIDER : new Refusal('UNAUTHENTICATED')));
  server.on('POST /auth/refresh', () => RENEWED);
});

test('ten parallel 401s make one refresh', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, fetchAccount));

  expect(users).toEqual(Array(10).fill(RIDER));
  expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
  expect(await readTokens()).toEqual({ ...RENEWED, userId: RIDER.id });
});

test.each([
  ['a lost reply', UNREACHABLE],
  ['a server fault', new Refusal('INTERNAL_ERROR')],
  ['a rate limit', new Refusal('TOO_MANY_REQUESTS')],
])('%s during a refresh signs nobody out', async (_, failure) => {
  server.on('POST /auth/refresh', () => failure);
  await expect(fetchAccount()).rejects.toThrow();
  expect(useSession.getState().user).toEqual(RIDER);

  server.on('POST /auth/refresh', () => RENEWED);
  await expect(fetchAccount()).resolves.toEqual(RIDER);
  expect(server.callsTo('POST /auth/refresh').map(({ body }) => body.refreshToken)).toEqual([
    'refresh-1',
    'refresh-1',
  ]);
});

test('a rejected refresh signs out', async () => {
  server.on('POST /auth/refresh', () => new Refusal('UNAUTHENTICATED'));

  await expect(fetchAccount()).rejects.toThrow('UNAUTHENTICATED');
  expect(useSession.getState().user).toBeNull();
  expect(await readTokens()).toBeNull();
});

test('a call that is refused again after a refresh is not tried a third time', async () => {
  server.on('GET /account', () => new Refusal('UNAUTHENTICATED'));

  await expect(fetchAccount()).rejects.toThrow('UNAUTHENTICATED');
  expect(server.callsTo('GET /account')).toHaveLength(2);
});

test('sign-out clears every store and cache, also when the server cannot be told', async () => {
  await fetchRide(server.store(requestedAt(server.now())).id);
  queryClient.setQueryData(QUERY_KEYS.history, { pages: [] });
  server.outage = UNREACHABLE;

  await signOut();

  expect(await readTokens()).toBeNull();
  expect(useRideStore.getState().ride).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('replies that land after sign-out bring nothing back', async () => {
  server.on('POST /auth/sign-out', () => ({ ok: true }));
  server.on('GET /rides/ride', () => signOut().then(() => requestedAt(server.now())));
  await fetchRide('ride');
  expect(useRideStore.getState().ride).toBeNull();

  server = await freshPhone();
  server.on('GET /account', ({ token }) => (token === 'access-2' ? RIDER : new Refusal('UNAUTHENTICATED')));
  server.on('POST /auth/refresh', () => signOut().then(() => RENEWED));
  await fetchAccount();
  expect(await readTokens()).toBeNull();
  expect(useSession.getState().user).toBeNull();
});

test('tokens are stored so that a locked phone can read them', async () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', expect.stringContaining('refresh-1'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('a keychain that cannot be read at launch signs nobody out, and is read again', async () => {
  await jest.isolateModulesAsync(async () => {
    const keychain = jest.mocked(await import('expo-secure-store'));
    const { currentAccessToken } = await import('./token-refresh');
    keychain.getItemAsync
      .mockRejectedValueOnce(new Error('locked'))
      .mockResolvedValueOnce(JSON.stringify(RENEWED));
    keychain.deleteItemAsync.mockClear();

    await expect(currentAccessToken()).rejects.toThrow('locked');
    await expect(currentAccessToken()).resolves.toBe('access-2');
    expect(keychain.deleteItemAsync).not.toHaveBeenCalled();
  });
});
