import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import { AppState } from 'react-native';
import { useBookingDraft } from '../store/booking-draft';
import { useSession } from '../store/session';
import { RIDER } from '../testing/samples';
import { freshPhone, type RiderServer } from '../testing/scripted-phone';
import { fetchAccount, signOut } from './api/accounts';
import { runLiveSession } from './live-session';
import { QUERY_KEYS, queryClient } from './query-client';
import { beginSession } from './session-life';
import { shareTextFile } from './shared-files';
import { readTokens, writeTokens } from './token-storage';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));

const OTHER = { ...RIDER, id: 'other', firstName: 'Moussa' };
let server: RiderServer;

beforeEach(async () => {
  server = await freshPhone();
});

test('sign-out removes shared receipts and delivered notifications', async () => {
  await shareTextFile('receipt.txt', 'Pickup: home');
  const receipt = new File(jest.mocked(Sharing.shareAsync).mock.lastCall![0]);
  expect(receipt.exists).toBe(true);

  await signOut();
  expect(receipt.exists).toBe(false);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("a tab that wakes with another person's tokens becomes theirs, and keeps nothing of the first", async () => {
  const stop = runLiveSession();
  await jest.advanceTimersByTimeAsync(1);
  useBookingDraft.setState({ pickupNote: 'Blue gate' });
  queryClient.setQueryData(QUERY_KEYS.history, { pages: [] });

  await writeTokens({ accessToken: 'access-2', refreshToken: 'refresh-2', userId: OTHER.id });
  server.on('GET /account', () => OTHER);
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await jest.advanceTimersByTimeAsync(1);
  stop();

  expect(useSession.getState().user).toEqual(OTHER);
  expect(useBookingDraft.getState().pickupNote).toBe('');
  expect(queryClient.getQueryData(QUERY_KEYS.history)).toBeUndefined();
  expect(await readTokens()).not.toBeNull();
});

test("the last person's account, arriving after another has signed in, changes nothing", async () => {
  server.on('GET /account', async () => {
    await signOut();
    await beginSession({ user: OTHER, accessToken: 'access-2', refreshToken: 'refresh-2' });
    return RIDER;
  });
  await fetchAccount();

  expect(useSession.getState().user).toEqual(OTHER);
});
