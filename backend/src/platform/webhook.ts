/** Calls one of the operator's own gateways, and fails unless it answers 2xx in time. */
export async function callGateway(url: string, timeoutMs: number, message?: object): Promise<void> {
  const post = message && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(message),
  };
  const reply = await fetch(url, { ...post, signal: AbortSignal.timeout(timeoutMs) });
  await reply.body?.cancel();
  if (!reply.ok) throw Object.assign(new Error('The gateway refused.'), { code: reply.status });
}
