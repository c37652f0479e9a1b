import type { CardVault } from './card-vault';
import { openTestBank } from './test-bank/bank';

export const testBank = openTestBank();
const { addCard: _takesNumbers, ...others } = testBank.vault;

/** Cards are typed in the app's sheet. */
export const testVault = { ...testBank.vault, keepsCardSheet: true };
/** Cards are typed on the bank's page, and no number is accepted from the app. */
export const testPageVault = others;

export function usesTestBank(vault: CardVault | undefined): boolean {
  return vault?.readCallback === others.readCallback;
}
