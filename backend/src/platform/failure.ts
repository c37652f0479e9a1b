import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { ZodError } from 'zod';
import { rootCause, type Log } from './log';

export function malformed({ issues: [issue] }: ZodError): Refusal {
  return invalidField(issue?.path.join('.') || 'body', {
    type: 'MALFORMED',
    problem: issue?.message ?? 'is malformed',
  });
}

/** What a caller is told about any error. Only the unexpected ones are logged. */
export function refusalFor(error: unknown, log: Pick<Log, 'error'>): Refusal {
  const cause = rootCause(error);
  if (cause instanceof Refusal) return cause;
  if (cause instanceof ZodError) return malformed(cause);
  log.error({ err: error }, 'unexpected error');
  return new Refusal('INTERNAL_ERROR');
}
