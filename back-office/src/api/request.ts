import { addressOf, type AnyCall } from '@ride-hailing/domain/api/address';
import {
  readReply,
  type CallArguments,
  type OpsRoute,
  type ReplyOf,
} from '@ride-hailing/domain/api/contract';
import { isRefusalBody, Refusal } from '@ride-hailing/domain/refusal';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useSession } from './session';

const TIMEOUT_MS = 20 * SECOND_MS;

interface Options extends AnyCall {
  /** A token to try, in place of the session's. */
  token?: string;
}

/** A "no" from the server is thrown as its `Refusal`. */
export async function request<Name extends OpsRoute>(
  name: Name,
  ...[call]: CallArguments<Name, Options>
): Promise<ReplyOf<Name>> {
  const { params, query = {}, body, headers, token }: Options = call ?? {};
  const { method, path } = addressOf(name, params);
  const given = Object.entries(query).flatMap(([key, value = '']) =>
    value === '' ? [] : [[key, String(value)]],
  );
  const isFile = body instanceof Blob;
  const response = await fetch(`${path}?${new URLSearchParams(given)}`, {
    method,
    headers: {
      ...headers,
      authorization: `Bearer ${token ?? useSession.getState().token}`,
      'content-type': isFile ? body.type : 'application/json',
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer: unknown = await response.json();
  if (response.ok) return readReply(name, answer);

  if (!isRefusalBody(answer)) throw new Error('The reply is not from the service.');
  const { code } = answer;
  if (code !== 'UNAUTHENTICATED') throw new Refusal(code, answer);
  if (token === undefined) useSession.setState({ refused: true });
  throw new Refusal(code, { field: 'token' });
}
