import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version';
import { PUBLIC } from './access';
import type { Http } from './create-http';
import { serveFolder } from './serve-folder';

/** Call before any other route, so that the OpenAPI document covers them all. */
export async function registerPages(app: Http): Promise<void> {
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
