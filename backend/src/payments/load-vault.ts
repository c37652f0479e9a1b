import { pathToFileURL } from 'node:url';
import type { CardVault } from './card-vault';
import { testVault } from './test-vault';

/** Reads the CARD_VAULT setting: nothing, `test`, or the path of a module whose default export is a vault. */
export async function loadVault(setting: string | undefined): Promise<CardVault | undefined> {
  if (setting === undefined) return undefined;
  if (setting === 'test') return testVault;
  const module = (await import(pathToFileURL(setting).href)) as Partial<CardVault> & {
    default?: Partial<CardVault>;
  };
  const vault = module.default ?? module;
  if (typeof vault.addCard !== 'function' || typeof vault.charge !== 'function') {
    throw new Error('the module must export addCard and charge');
  }
  return vault as CardVault;
}
