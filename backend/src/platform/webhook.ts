import { urlToHttpOptions } from 'node:url';

/** Calls one of the operator's own gateways, and fails unless it answers 2xx in time. */
export async function callGateway(address: string, timeoutMs: number, message?: object): Promise<void> {
  const url = new URL(address);
  // `fetch` refuses an address that holds a name and password.
  const { auth } = urlToHttpOptions(url);
  url.username = url.password = '';
  const reply = await fetch(url, {
    method: message ? 'POST' : 'GET',
    headers: {
      ...(message && { 'content-type': 'application/json' }),
      ...(auth && { authorization: `Basic ${Buffer.from(auth).toString('base64')}` }),
    },
    body: JSON.stringify(message),
    signal: AbortSignal.timeout(timeoutMs),
  });
  await reply.body?.cancel();
  if (!reply.ok) throw Object.assign(new Error('The gateway refused.'), { code: reply.status });
}
