import { SECOND_MS } from '@ride-hailing/domain/timings';
import { callGateway } from '../platform/webhook';

export type SendSms = (message: { to: string; text: string }) => Promise<void>;

/** Long, since a slow gateway still delivers. Nobody waits this long for it. */
const GATEWAY_TIMEOUT_MS = 30 * SECOND_MS;
const PLACEHOLDER = /\{(to|text)\}/g;

/** How many of `{to}` and `{text}` an address holds. With both it is called by GET, and with neither by POST. */
export function placeholdersIn(url: string): number {
  return new Set(url.match(PLACEHOLDER)).size;
}

export function smsWebhook(url: string): SendSms {
  if (placeholdersIn(url) === 0) return (message) => callGateway(url, GATEWAY_TIMEOUT_MS, message);
  return (message) =>
    callGateway(
      url.replace(PLACEHOLDER, (_, name: keyof typeof message) => encodeURIComponent(message[name])),
      GATEWAY_TIMEOUT_MS,
    );
}
