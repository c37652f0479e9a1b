// Apart from the schemas, so that the app can import it without zod.
import type { RouteName } from './contract';
import type { Method } from './route';

/** Any route's `CallOf`, as the inside of a client sees it. */
export interface AnyCall {
  params?: object;
  query?: object;
  headers?: object;
  body?: unknown;
}

/** Without `params`, the path keeps its placeholders. */
export function addressOf(name: RouteName, params?: object): { method: Method; path: string } {
  const [method, pattern] = name.split(' ') as [Method, string];
  const fill = (_: string, key: string): string => encodeURIComponent(Reflect.get(params!, key));
  return { method, path: params ? pattern.replace(/:(\w+)/g, fill) : pattern };
}
