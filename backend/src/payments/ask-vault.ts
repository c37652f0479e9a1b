import { Refusal } from '@ride-hailing/domain/refusal';
import type { Clock } from '../platform/clock';

/** Short enough for the app, which waits 8 s, to get a reply. */
export const VAULT_TIMEOUT_MS = 5000;

export function askVault<Answer>(clock: Clock, call: () => Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(VAULT_TIMEOUT_MS, () => reject(new Refusal('SERVICE_UNAVAILABLE')));
    Promise.resolve().then(call).then(resolve, reject).finally(cancel);
  });
}
