import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { PlatformContext } from '../context';
import type { Http } from './create-http';
import { serve } from './serve';

/** One log line and one timing a request. Both name the route's pattern: a URL can hold a token or a position. */
export function observeRequests(app: Http, { metrics, io }: PlatformContext): void {
  const registers = [metrics];
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2],
    registers,
  });
  metrics.registerMetric(
    new Gauge({
      name: 'connected_sockets',
      help: 'Phones and share pages connected to this node',
      registers: [],
      collect() {
        this.set(io.engine.clientsCount);
      },
    }),
  );
  collectDefaultMetrics({ register: metrics });

  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const answered = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(answered, reply.elapsedTime / 1000);
    if (!routeOptions.config.isProbe)
      request.log.info({ ...answered, ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });

  serve(app, 'GET /ops/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
}
