import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { packagePath } from '../paths';
import { PUBLIC } from './access';
import type { Http } from './create-http';

/** A hash in the name, or a library's version after it. */
const VERSIONED = /[.-][0-9a-f]{32}\b|\?v=\d/;

/** Serves a built folder to anyone, from its brotli and gzip copies. `pageUrl` opens its index. */
export async function serveFolder(
  app: Http,
  prefix: string,
  folder: string,
  pageUrl = prefix,
): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook('onRoute', (route) => void (route.config = { ...route.config, ...PUBLIC }));
    scope.addHook('onSend', async (request, reply) => {
      const isLasting = reply.statusCode < 400 && VERSIONED.test(request.url);
      void reply.header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    // An address that names no file opens the page, as when a link was typed or saved with more after it.
    scope.addHook('preHandler', async (request, reply) => {
      if (!path.posix.extname(request.url.split('?')[0]!)) return reply.sendFile('index.html');
    });
    await scope.register(fastifyStatic, {
      root: packagePath(folder),
      prefix: `${prefix}/`,
      preCompressed: true,
    });
    scope.get(pageUrl, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  });
}
