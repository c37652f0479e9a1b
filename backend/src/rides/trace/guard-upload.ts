import type { FastifyRequest } from 'fastify';
import { BODY_LIMIT_BYTES } from '../../platform/http/create-http';
import type { RidesContext } from '../context';
import { findRide, rideOf } from '../store/find-ride';

/** Parsing megabytes holds up every other request, so a body past the usual limit is read only from the ride's driver. */
export async function guardTraceUpload(ctx: RidesContext, request: FastifyRequest): Promise<void> {
  const { headers, identity, params } = request;
  if (!headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) <= BODY_LIMIT_BYTES) return;
  rideOf({ userId: identity.userId, role: 'DRIVER' }, await findRide(ctx.db, (params as { id: string }).id));
}
