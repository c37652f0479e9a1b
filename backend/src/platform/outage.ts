import { Refusal } from '@ride-hailing/domain/refusal';

/** Throws the refusal for a failure of PostgreSQL or Redis, which a caller may simply try again. */
export function outage(cause: unknown): never {
  throw Object.assign(new Refusal('SERVICE_UNAVAILABLE'), { cause });
}

export function isOutage(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'SERVICE_UNAVAILABLE';
}
