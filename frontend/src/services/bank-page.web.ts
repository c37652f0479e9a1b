import type { ReturnTo } from '@ride-hailing/domain/api/payments';

export const RETURN_TO: ReturnTo = 'WEB';

/** In the same tab, since a window that opens after a call to the server counts as a pop-up and is blocked. */
export async function openBankPage(url: string): Promise<void> {
  window.location.assign(url);
}
