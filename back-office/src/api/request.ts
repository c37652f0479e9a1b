import { RefusalReply } from '@ride-hailing/domain/api/common';
import { Refusal, type RefusalBody } from '@ride-hailing/domain/refusal';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { z } from 'zod';
import { useSession } from './session';

const TIMEOUT_MS = 20 * SECOND_MS;

export type Query = Record<string, string | undefined>;

interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Query;
  body?: object;
  headers?: Record<string, string>;
  /** A token to try, in place of the session's. */
  token?: string;
}

/** Calls a route under /ops. A "no" from the server is thrown as its `Refusal`. */
export async function request<Reply>(reply: z.ZodType<Reply>, path: string, call: Call = {}): Promise<Reply> {
  const { method, query = {}, body, headers, token = useSession.getState().token } = call;
  const given = Object.entries(query).filter((field): field is [string, string] => Boolean(field[1]));
  const isFile = body instanceof Blob;
  const response = await fetch(`/ops${path}?${new URLSearchParams(given)}`, {
    method,
    headers: {
      ...headers,
      authorization: `Bearer ${token}`,
      'content-type': isFile ? body.type : 'application/json',
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer: unknown = await response.json();
  if (response.ok) return reply.parse(answer);

  const { code, message, field } = RefusalReply.parse(answer) as RefusalBody;
  if (code !== 'UNAUTHENTICATED') throw new Refusal(code, { message, field });
  if (call.token === undefined) useSession.setState({ refused: true });
  throw new Refusal(code, { field: 'token' });
}
