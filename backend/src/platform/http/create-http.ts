import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { SERVER_TIME_HEADER } from '@ride-hailing/domain/api/headers';
import { Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { NodeContext } from '../context';
import type { Authenticate } from '../identity';
import { accessGuard } from './access';
import { replyToUnparsed, replyWithError } from './errors';
import { compileSerializer, compileValidator } from './schemas';
import { securityHeaders } from './security-headers';

export type Http = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Without it, a body that never ends would hold its memory for good. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
export const BODY_LIMIT_BYTES = 64 * 1024;
/** The `bodyLimit` of a route that takes a whole GPS trace. */
export const TRACE_BODY_LIMIT_BYTES = 4 * 1024 * 1024;

export function createHttp(
  { settings, clock, log, counters }: NodeContext,
  authenticate: Authenticate,
): Http {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    // Fastify's own request log holds the URL, and with it share tokens and positions.
    logController: new LogController({ disableRequestLogging: true }),
    // Only the nearest proxy is believed: a client can write anything to the left of its entry.
    trustProxy: settings.trustProxy && ((_address, hop) => hop === 0),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToUnparsed,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal('NOT_FOUND');
  });

  // A POST with nothing to say may send no body, with or without a content type.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });

  app.decorateRequest('identity');
  const secure = securityHeaders(settings);
  app.addHook('onRequest', (request, reply, done) => {
    void reply
      .header(SERVER_TIME_HEADER, clock.now())
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    secure(request.raw, reply.raw, () => done());
  });
  // After every `onRequest` hook, so that a refusal has the security headers too, and before the body is read.
  app.addHook('preParsing', accessGuard(authenticate, settings.opsToken, counters));
  return app;
}
