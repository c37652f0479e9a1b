import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { invalidField, Refusal, type RefusalBody } from '@ride-hailing/domain/refusal';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalFor } from '../failure';

const TOO_LARGE_STATUSES = [413, 414, 431];
const PARSER_STATUSES: Record<string, number> = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

function unreadable(status: number): RefusalBody {
  const type = TOO_LARGE_STATUSES.includes(status) ? 'TOO_LARGE' : 'UNREADABLE';
  return new Refusal('INVALID_INPUT', { reason: { type } }).body;
}

/** Answers what Node's HTTP parser gave up on, such as an oversized address, with a code like any other refusal. */
export function replyToUnparsed(error: ConnectionError, socket: Socket): void {
  const status = PARSER_STATUSES[error.code] ?? 400;
  const body = JSON.stringify(unreadable(status));
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  if (socket.writable) socket.write(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  socket.destroy();
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalidField(field, { type: 'MALFORMED', problem: issue.message ?? 'is malformed' });
  }
  return refusalFor(error, request.log);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // Fastify's own 4xx: a body that is too large, not JSON, or of another media type.
  if (!error.validation && error.statusCode !== undefined && error.statusCode < 500) {
    // An address that cannot be routed gets here before any hook has set headers.
    void reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    void reply.code(error.statusCode).send(unreadable(error.statusCode));
    return;
  }
  const { status, body } = refusalOf(error, request);
  if (body.retryInS !== undefined) void reply.header('retry-after', body.retryInS);
  void reply.code(status).send(body);
}
