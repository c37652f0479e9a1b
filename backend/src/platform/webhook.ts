const GATEWAY_TIMEOUT_MS = 5000;

/** Posts each message to one of the operator's own gateways, and fails unless it answers 2xx in time. */
export function webhook(url: string): (message: object) => Promise<void> {
  return async (message) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(message),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw Object.assign(new Error('The gateway refused.'), { code: reply.status });
  };
}
