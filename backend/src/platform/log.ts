import { SECOND_MS } from '@ride-hailing/domain/timings';
import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

/** Drizzle wraps a failure in an error whose text holds the query's parameters. */
export function rootCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** An error's message can quote a phone number or a position, so only its kind and its place are logged. */
function describeError(error: unknown): Record<string, unknown> {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const { code, constraint } = cause as { code?: unknown; constraint?: unknown };
  const frames = cause.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { type: cause.constructor.name, code, constraint, stack: frames?.join('\n') };
}

/** Writes in blocks, at most a second late. If the log cannot be written, lines are dropped and the service goes on. */
export function bufferedStdout(): DestinationStream {
  return pino
    .destination({ sync: false, minLength: 8192, maxLength: MAX_BUFFERED_BYTES, periodicFlush: SECOND_MS })
    .on('error', () => undefined);
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
