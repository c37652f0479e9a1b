const MOST_EARLY_ERRORS = 5;

let reporter: Promise<(error: unknown) => void> | undefined;
/** Caught before the server had named a DSN. */
const earlyErrors: unknown[] = [];

/** Sentry is large, so it is loaded only once there is a DSN. */
export function startCrashReports(dsn: string): void {
  reporter ??= import('./sentry').then(({ openSentry }) => openSentry(dsn));
  // A download that failed is tried again at the next call.
  reporter.then((report) => earlyErrors.splice(0).forEach(report)).catch(() => (reporter = undefined));
}

/** For an error that was caught, as by an error boundary. Without a DSN it never leaves the phone. */
export function reportCrash(error: unknown): void {
  if (reporter) reporter.then((report) => report(error)).catch(() => undefined);
  else if (earlyErrors.length < MOST_EARLY_ERRORS) earlyErrors.push(error);
}
