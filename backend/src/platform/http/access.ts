import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@ride-hailing/domain/refusal';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Authenticate, Identity } from '../identity';
import { callsByAddress, callsByUser, spend, type Counters } from '../rate-limits';

export type Access = 'public' | 'user' | 'ops';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Asked often by machines, so neither counted nor logged. */
    isProbe?: boolean;
  }
  interface FastifyRequest {
    /** Set on routes whose access is `user`. */
    identity: Identity;
  }
}

/** The `config` of a route or page that needs no token. */
export const PUBLIC = { access: 'public' } as const;

/** A route that declares nothing is closed: it needs the operations token under /ops, and a signed-in user elsewhere. */
function accessOf(url: string, config: FastifyContextConfig | undefined): Access {
  return url.startsWith('/ops/') ? 'ops' : (config?.access ?? 'user');
}

function digest(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function accessGuard(
  authenticate: Authenticate,
  opsToken: string,
  counters: Counters,
): (request: FastifyRequest) => Promise<void> {
  const opsDigest = digest(opsToken);

  function admit(request: FastifyRequest, access: Access): void {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined) throw new Refusal('UNAUTHENTICATED');
    if (access === 'user') request.identity = authenticate(token);
    else if (!timingSafeEqual(digest(token), opsDigest)) throw new Refusal('UNAUTHENTICATED');
  }

  return async (request) => {
    const { url, config } = request.routeOptions;
    const access = url === undefined ? 'public' : accessOf(url, config);
    if (config.isProbe) return;
    if (access === 'public') return spend(counters, [callsByAddress(request.ip)]);
    try {
      admit(request, access);
    } catch (refusal) {
      await spend(counters, [callsByAddress(request.ip)]);
      throw refusal;
    }
    if (access === 'user') await spend(counters, [callsByUser(request.identity.userId)]);
  };
}
