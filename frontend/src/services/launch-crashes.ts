import * as SecureStore from 'expo-secure-store';

// The entry file imports this first, so that Sentry is running before any other module of the app can fail.

const KEY = 'sentry-dsn';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Keeps the server's DSN for the next launch, in the one store that can be read without waiting. */
export function rememberDsn(dsn: string | null): void {
  SecureStore.setItemAsync(KEY, dsn ?? '', OPTIONS).catch(() => undefined);
}

function rememberedDsn(): string | null {
  try {
    return SecureStore.getItem(KEY, OPTIONS);
  } catch {
    return null;
  }
}

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN || rememberedDsn();
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would let the app load first
if (dsn) (require('./sentry') as typeof import('./sentry')).openSentry(dsn);
