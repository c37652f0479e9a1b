import { addressOf } from '@ride-hailing/domain/api/address';
import { ROUTES, type Read, type RouteName, type Written } from '@ride-hailing/domain/api/contract';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteHandlerMethod,
  RouteShorthandOptions,
} from 'fastify';
import { PUBLIC } from './access';
import type { Http } from './create-http';

export type RequestTo<Name extends RouteName> = FastifyRequest<{
  Params: Read<Name, 'params'>;
  Querystring: Read<Name, 'query'>;
  Headers: Read<Name, 'headers'>;
  Body: Read<Name, 'body'>;
}>;

type Answer<Name extends RouteName> = [Written<Name, 'reply'>] extends [never]
  ? FastifyReply
  : Written<Name, 'reply'>;

/** Answers a route of the contract, which gives its address, its schemas and whether it needs a token. */
export function serve<Name extends RouteName>(
  app: Http,
  name: Name,
  handler: (
    request: RequestTo<Name>,
    reply: FastifyReply,
  ) => NoInfer<Answer<Name> | PromiseLike<Answer<Name>>>,
  options: Omit<RouteShorthandOptions, 'schema'> = {},
): void {
  const { summary, tag, isPublic, params, query, headers, body, reply } = ROUTES[name];
  const { method, path } = addressOf(name);
  const parts = { params, querystring: query, headers, body, response: reply && { 200: reply } };
  // Fastify warns of a part that is named and undefined.
  const schemas = Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema));
  (app as FastifyInstance).route({
    ...options,
    method,
    url: path,
    config: { ...options.config, ...(isPublic && PUBLIC) },
    schema: { summary, tags: [tag], ...schemas },
    handler: handler as RouteHandlerMethod,
  });
}
