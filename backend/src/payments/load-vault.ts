import { pathToFileURL } from 'node:url';
import type { CardVault } from './card-vault';
import { testPageVault, testVault } from './test-vault';

const NEEDS: Partial<Record<keyof CardVault, (keyof CardVault)[]>> = {
  openCardPage: ['lookUp'],
  hold: ['capture', 'release', 'lookUp'],
};

function checkVault(vault: Partial<CardVault>): asserts vault is CardVault {
  const has = (method: string): boolean => typeof vault[method as keyof CardVault] === 'function';
  if (!has('charge') || !(has('addCard') || has('openCardPage')))
    throw new Error('the module must export addCard and charge, or openCardPage and charge');
  for (const [method, needed] of Object.entries(NEEDS))
    if (has(method) && !needed.every(has))
      throw new Error(`a module with ${method} must also export ${needed.join(', ')}`);
  const { keyLifeMs = Infinity } = vault;
  if (typeof keyLifeMs !== 'number' || !(keyLifeMs > 0))
    throw new Error('keyLifeMs must be a number above zero');
}

/** Reads the CARD_VAULT setting: nothing, a test vault's name, or the path of a module whose default export is a vault. */
export async function loadVault(setting: string | undefined): Promise<CardVault | undefined> {
  if (setting === undefined) return undefined;
  if (setting === 'test') return testVault;
  if (setting === 'test-page') return testPageVault;
  const module = (await import(pathToFileURL(setting).href)) as Partial<CardVault> & {
    default?: Partial<CardVault>;
  };
  const vault = module.default ?? module;
  checkVault(vault);
  return vault;
}
