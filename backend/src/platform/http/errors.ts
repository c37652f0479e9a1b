import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalFor } from '../failure';

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalidField(field, issue.message ?? 'is malformed');
  }
  return refusalFor(error, request.log);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // Fastify's own 4xx: a body that is too large, not JSON, or of another media type.
  if (!error.validation && error.statusCode !== undefined && error.statusCode < 500) {
    const message = error.statusCode === 413 ? 'The request is too large.' : 'The request cannot be read.';
    void reply.code(error.statusCode).send(new Refusal('INVALID_INPUT', { message }).body);
    return;
  }
  const { status, body } = refusalOf(error, request);
  if (body.retryInS !== undefined) void reply.header('retry-after', body.retryInS);
  void reply.code(status).send(body);
}
