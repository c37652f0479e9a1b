export type SendSms = (message: { to: string; text: string }) => Promise<void>;

const GATEWAY_TIMEOUT_MS = 5000;

export function smsWebhook(url: string): SendSms {
  return async (message) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(message),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw Object.assign(new Error('The SMS gateway refused.'), { code: reply.status });
  };
}
