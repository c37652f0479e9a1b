// Apart from the schemas, so that the app can import it without zod.
import type { RouteName } from './contract';
import type { Method } from './route';

type Values = Record<string, string | number | boolean | undefined>;

/** Any route's `CallOf`, as the inside of a client sees it. */
export interface AnyCall {
  params?: Values;
  query?: Values;
  headers?: object;
  body?: unknown;
}

/** Without `params`, the path keeps its placeholders. */
export function addressOf(name: RouteName, params?: Values): { method: Method; path: string } {
  const [method, pattern] = name.split(' ') as [Method, string];
  const path = params ? pattern.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]!)) : pattern;
  return { method, path };
}
