import type { User } from '@ride-hailing/domain/api/accounts';
import { Refusal } from '@ride-hailing/domain/refusal';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import { App } from '../App';
import { chooseLanguage } from '../i18n/language';
import { changeAccount } from '../services/api/accounts';
import { endSession } from '../services/session-life';
import { writeTokens } from '../services/token-storage';
import { useSession } from '../store/session';
import { DRIVER, driverPhone } from '../testing/driver-phone';
import { completedAt, PARIS, RIDER } from '../testing/samples';
import { freshPhone, kill, launch, passMs, signInAs, tap, type RiderServer } from '../testing/scripted-phone';

jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CODE = '123456';

let server: RiderServer;

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await passMs(10);
}

function expectOnScreen(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeVisible();
}

function expectTab(name: string) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

describe('signing in', () => {
  beforeEach(async () => {
    server = await driverPhone();
    await endSession();
    server.on('POST /auth/otp/request', () => ({ phone: RIDER.phone, resendInS: 30 }));
  });

  async function askForCode(user: User) {
    server
      .on('GET /account', () => user)
      .on('POST /auth/otp/verify', ({ body }) =>
        body.code === CODE
          ? { user, accessToken: 'access', refreshToken: 'refresh' }
          : new Refusal('WRONG_CODE'),
      );
    await launch(<App />);
    await type('Phone number', '0612345678');
    await tap('Continue');
  }

  test('a number is checked against the chosen country before any code is sent', async () => {
    server.on('GET /cities', () => [PARIS, { ...PARIS, id: 'rabat', countryCode: 'MA' }]);
    await launch(<App />);
    await type('Phone number', '701234567');
    await tap(/^Country: France/);
    expectOnScreen('Morocco');
    await tap(/Belgium/, 'radio');
    await tap('Continue');
    expect(screen.getByRole('alert')).toBeVisible();
    expect(server.callsTo('POST /auth/otp/request')).toEqual([]);

    await tap(/^Country: Belgium/);
    await tap(/Senegal/, 'radio');
    await tap('Continue');
    expect(server.callsTo('POST /auth/otp/request').map(({ body }) => body)).toEqual([
      { countryCode: 'SN', phone: '70 123 45 67', language: 'en' },
    ]);
  });

  test('going back and continuing leads to the code already sent, and a lock says how long it lasts', async () => {
    await askForCode(RIDER);
    await tap('Back');
    const reason = { type: 'CODE_ALREADY_SENT', phone: RIDER.phone } as const;
    server.on('POST /auth/otp/request', () => new Refusal('TOO_MANY_REQUESTS', { retryInS: 20, reason }));
    await tap('Continue');
    expect(screen.getByRole('button', { name: 'Resend code in 0:20' })).toBeDisabled();

    server.on('POST /auth/otp/verify', () => new Refusal('TOO_MANY_REQUESTS', { retryInS: 790 }));
    await type('6-digit code', CODE);
    expectOnScreen(/^Too many attempts. Try again in 14.min.$/);
  });

  test("a tab that slept makes no call with the next user's token, and becomes theirs", async () => {
    await askForCode(RIDER);
    await type('6-digit code', CODE);
    const next = { ...RIDER, id: 'next' };
    await writeTokens({ accessToken: 'theirs', refreshToken: 'theirs', userId: next.id });
    server.on('GET /account', () => next);
    await act(() => expect(changeAccount({ firstName: 'Stale' })).rejects.toThrow('UNAUTHENTICATED'));
    expect(server.callsTo('PATCH /account')).toEqual([]);
    expect(useSession.getState().user?.id).toBe(next.id);
  });

  test('a wrong code is sent once, another can be asked for after 30 s, and the right one opens Home', async () => {
    await askForCode(RIDER);
    await type('6-digit code', '000000');
    await type('6-digit code', '0000009');
    expect(screen.getByRole('alert')).toBeVisible();
    expect(server.callsTo('POST /auth/otp/verify')).toHaveLength(1);

    expect(screen.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();
    await passMs(31 * SECOND_MS);
    await tap('Resend code');
    expect(server.callsTo('POST /auth/otp/request')).toHaveLength(2);

    await type('6-digit code', CODE);
    expectTab('Ride');
  });

  test('a new user gives a name, hears what is wrong with a referral code, and reaches Home', async () => {
    await askForCode({ ...RIDER, firstName: null });
    server.on('PATCH /account', ({ body: { referralCode } }) => {
      if (!referralCode) return RIDER;
      return new Refusal(
        referralCode === RIDER.referralCode ? 'OWN_REFERRAL_CODE' : 'REFERRAL_CODE_NOT_FOUND',
      );
    });
    await type('6-digit code', CODE);
    await tap('Continue');
    expectOnScreen('Enter your first name.');

    await type('First name', 'Awa');
    for (const [code, message] of [
      ['ZZZZZZ', 'Code not found'],
      [RIDER.referralCode, "You can't use your own code"],
    ] as const) {
      await type('Referral code (optional)', code);
      await tap('Continue');
      expectOnScreen(message);
    }
    await type('Referral code (optional)', '');
    await tap('Continue');
    expectTab('Ride');
  });

  test.each([
    ['VERIFIED', 'Drive'],
    ['SUSPENDED', 'Ride'],
  ] as const)('a %s driver who was last in driver mode opens on %s', async (driverStatus, tab) => {
    await askForCode({ ...DRIVER, driverStatus });
    await type('6-digit code', CODE);
    expectTab(tab);
  });

  test('a keychain that refuses the tokens is reported, and the person stays on the code', async () => {
    await askForCode(RIDER);
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('The keychain is locked.'));
    await type('6-digit code', CODE);
    expect(screen.getByRole('alert')).toBeVisible();
    expectOnScreen('Enter your code');
  });
});

describe('Account', () => {
  beforeEach(async () => {
    server = await freshPhone();
  });
  afterEach(async () => {
    screen.unmount();
    await chooseLanguage('en');
  });

  async function openAccount(user = RIDER) {
    await signInAs(user);
    useSession.setState({ mode: 'RIDER' });
    server.on('GET /account', () => user).on('PATCH /account', () => user);
    await launch(<App />);
    await tap('Account', 'tab');
  }

  test('shows the name, number and country, and a chosen language outlives the app', async () => {
    await openAccount({ ...RIDER, countryCode: 'MA' });
    expectOnScreen('Awa', '+33 6 12 34 56 78', 'Morocco');
    expect(screen.queryByRole('switch')).toBeNull();

    await tap(/^Language/);
    await tap('Français', 'radio');
    expectOnScreen('Maroc');
    await kill();
    await launch(<App />);
    expectTab('Course');
  });

  test("the mode switch opens each mode's home and is remembered", async () => {
    await openAccount(DRIVER);
    await tap('Driver mode', 'switch');
    expectTab('Drive');
    await tap('Account', 'tab');
    await tap('Driver mode', 'switch');
    expectTab('Ride');
    expect(server.callsTo('PATCH /account').map(({ body }) => body.lastMode)).toEqual(['DRIVER', 'RIDER']);
  });

  test('a driver who is not verified has no switch', async () => {
    await openAccount({ ...DRIVER, driverStatus: 'PENDING' });
    expectOnScreen('Driver application', 'Under review');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('the referral code can be copied and shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    server.on('GET /referrals', () => ({
      code: RIDER.referralCode,
      friendsWhoRode: 0,
      totals: [],
      credited: [],
      onItsWay: [],
    }));
    await openAccount();
    await tap(/^Refer friends/);
    await tap(/^Copy/);
    await tap(/^Share/);
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(RIDER.referralCode);
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(RIDER.referralCode) });
  });

  test('a link with the scheme opens its screen, above the tabs', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('ridehailing://referral');
    await launch(<App />);
    expectOnScreen('Your code');
    await tap('Back');
    expectTab('Ride');
  });

  test.each([
    ['0198a3c2-7b1e-7000-8000-0123456789ab', 'Final fare'],
    ['active', 'Where to?'],
  ])('a link to the trip "%s" shows "%s"', async (tripId, text) => {
    server.store({ ...completedAt(0), id: '0198a3c2-7b1e-7000-8000-0123456789ab', paymentStatus: 'PAID' });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`ridehailing://trips/${tripId}`);
    await launch(<App />);
    expectOnScreen(text);
  });

  test('a refused deletion says why and keeps the session; an accepted one ends it', async () => {
    server.on('DELETE /account', () => new Refusal('RIDE_ALREADY_ACTIVE'));
    await openAccount();
    await tap('Delete account');
    await tap('Delete for good');
    expectOnScreen('You already have a ride under way.');
    expect(await SecureStore.getItemAsync('tokens')).not.toBeNull();

    server.on('DELETE /account', () => ({}));
    await tap('Delete for good');
    expectOnScreen('Your account was deleted', 'Phone number');
    expect(await SecureStore.getItemAsync('tokens')).toBeNull();
  });
});
