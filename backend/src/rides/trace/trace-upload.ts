import { Readable } from 'node:stream';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { BODY_LIMIT_BYTES, TRACE_BODY_LIMIT_BYTES } from '../../platform/http/create-http';
import { readInTurns } from '../../platform/http/read-in-turns';
import type { RidesContext } from '../context';
import { findRide, rideOf } from '../store/find-ride';
import { traceWork } from './trace-work';

function mayBeLarge({ headers }: FastifyRequest): boolean {
  return Boolean(headers['transfer-encoding']) || Number(headers['content-length'] ?? 0) > BODY_LIMIT_BYTES;
}

/**
 * Lets End carry megabytes of fixes without holding up other requests. A body past the usual limit is read only from
 * the ride's driver, and by `traceWork`. Fastify parses what is left of it, and the handler gets a `ReadEnd`.
 */
export function traceUploadOptions(ctx: RidesContext): RouteShorthandOptions {
  const traces = new WeakMap<FastifyRequest, Float64Array | undefined>();
  return {
    bodyLimit: TRACE_BODY_LIMIT_BYTES,
    async preParsing(request, reply, body) {
      if (!mayBeLarge(request)) return body;
      const { id } = request.params as { id: string };
      rideOf({ userId: request.identity.userId, role: 'DRIVER' }, await findRide(ctx.db, id));
      const bytes = await readInTurns(body, reply);
      const { trace, ...rest } = await (ctx.traceWork ?? traceWork).readEnd(bytes);
      traces.set(request, trace);
      return Object.assign(Readable.from([JSON.stringify(rest)]), { receivedEncodedLength: bytes.length });
    },
    preHandler(request, _reply, done) {
      Object.assign(request.body as object, { trace: traces.get(request) });
      done();
    },
  };
}
