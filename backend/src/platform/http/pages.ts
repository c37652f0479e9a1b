import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { PlatformContext } from '../context';
import { VERSION } from '../version';
import { PUBLIC } from './access';
import type { Http } from './create-http';
import { serveFolder } from './serve-folder';

/** Call before any other route, so that the headers and the OpenAPI document cover them all. */
export async function registerPages(app: Http, { settings }: PlatformContext): Promise<void> {
  const crashReports = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];
  await app.register(helmet, {
    // Phones on the same network reach a trial server over plain HTTP, so requests are not upgraded.
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'ws:', 'wss:', ...crashReports],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Ride Hailing Booking', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
  });

  const page = { config: PUBLIC, schema: { hide: true } };
  app.get('/', page, (_request, reply) => reply.redirect('/app'));
  app.get('/openapi.json', page, () => app.swagger());
  await serveFolder(app, '/app', 'frontend/dist/web');
}
