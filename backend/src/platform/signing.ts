import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** `payload.signature`, good only for one purpose. The payload must hold no dot. */
export function sign({ authSecret }: Settings, purpose: string, payload: string): string {
  return `${payload}.${createHmac('sha256', authSecret).update(`${purpose} ${payload}`).digest('base64url')}`;
}

/** The payload of text that `sign` made for this purpose. */
export function unsign(settings: Settings, purpose: string, signed: string): string | undefined {
  const [payload = ''] = signed.split('.', 1);
  const [given, expected] = [Buffer.from(signed), Buffer.from(sign(settings, purpose, payload))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? payload : undefined;
}
