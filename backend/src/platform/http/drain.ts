import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { Http } from './create-http';

/** Longer than any request takes, and shorter than the 30 s that supervisors usually allow. */
const DRAIN_LIMIT_MS = 20 * SECOND_MS;

/** Fastify closes only the connections that are idle when it stops. A busy one would be kept alive for over a minute. */
export function drainOnClose(app: Http): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS).unref();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });
}
