import type { IncomingMessage, ServerResponse } from 'node:http';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** Built once: Fastify's plugin builds the same policy again for every request. */
export function securityHeaders({
  sentryDsn,
}: Settings): (request: IncomingMessage, response: ServerResponse, done: () => void) => void {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'ws:', 'wss:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        // Phones on the same network reach a trial server over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
}
