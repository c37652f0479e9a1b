let reporter: Promise<(error: unknown) => void> | undefined;

/** Sentry is large, so it is loaded only once the server has named a DSN. */
export function startCrashReports(dsn: string): void {
  reporter ??= import('./sentry').then(({ openSentry }) => openSentry(dsn));
  // A download that failed is tried again at the next call.
  reporter.catch(() => (reporter = undefined));
}

/** For an error that was caught, as by an error boundary. It does nothing without a DSN. */
export function reportCrash(error: unknown): void {
  reporter?.then((report) => report(error)).catch(() => undefined);
}
