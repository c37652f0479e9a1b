const DSN = 'https://key@sentry.example/1';
const mockInit = jest.fn();

jest.mock('@sentry/react-native', () => ({ init: mockInit, setUser: jest.fn() }));
jest.mock('../App', () => {
  throw new Error('A module fails as it loads');
});

function launchAfterServerNamed(dsn: string | null) {
  jest.resetModules();
  jest.requireActual('./launch-crashes').rememberDsn(dsn);
  jest.resetModules();
  mockInit.mockClear();
  expect(() => jest.requireActual('../../index')).toThrow('A module fails as it loads');
}

test("Sentry runs before the app's modules load, for as long as the server names a DSN", () => {
  launchAfterServerNamed(DSN);
  expect(mockInit.mock.calls).toEqual([[expect.objectContaining({ dsn: DSN })]]);

  launchAfterServerNamed(null);
  expect(mockInit).not.toHaveBeenCalled();
});

test("the build's own DSN covers the very first launch", () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = DSN;
  launchAfterServerNamed(null);
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  expect(mockInit).toHaveBeenCalledWith(expect.objectContaining({ dsn: DSN }));
});
