import type { ReturnTo } from '@ride-hailing/domain/api/payments';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: ReturnTo = 'PHONE';
const CARD_RETURN_LINK = 'ridehailing://card-return';

/** Shows the page in the system's browser sheet. Resolves when the rider is back, whatever they did there. */
export async function openBankPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, CARD_RETURN_LINK, {
    // Otherwise iOS first asks whether the app may "sign in".
    preferEphemeralSession: true,
    // Otherwise Android drops the page when the rider switches to their bank's app to approve.
    showInRecents: true,
  });
}
