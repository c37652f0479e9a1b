import * as Sentry from '@sentry/react-native';
import { useSession } from '../store/session';

/** A run of six digits or more, however it is spaced: a phone number, a code or a card number. */
const LONG_NUMBER = /\+?\d(?:[\s.()-]*\d){5,}/g;

function withoutNumbers(text: string | undefined): string | undefined {
  return text?.replace(LONG_NUMBER, '[number]');
}

function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  event.exception?.values?.forEach((exception) => (exception.value = withoutNumbers(exception.value)));
  return { ...event, message: withoutNumbers(event.message), request: undefined, extra: undefined };
}

function identify(): void {
  const id = useSession.getState().user?.id;
  Sentry.setUser(id ? { id } : null);
}

let isOpen = false;

function report(error: unknown): void {
  Sentry.captureException(error);
}

/** Reports crashes with the user's id and nothing else about them. Returns the way to report a caught error. */
export function openSentry(dsn: string): (error: unknown) => void {
  if (isOpen) return report;
  isOpen = true;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs would hold request addresses, with positions and searches in them.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrub,
  });
  identify();
  useSession.subscribe(identify);
  return report;
}
