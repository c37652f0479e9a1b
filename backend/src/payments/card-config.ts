import type { ServiceConfig } from '@ride-hailing/domain/api/service';
import type { CardVault } from './card-vault';

/** What the app is told of the vault. */
export function cardConfig(
  vault: CardVault | undefined,
): Pick<ServiceConfig, 'cardsEnabled' | 'cardEntry' | 'cardHolds'> {
  if (!vault) return { cardsEnabled: false };
  const cardEntry = vault.openCardPage && !vault.keepsCardSheet ? 'PAGE' : 'SHEET';
  return { cardsEnabled: true, cardEntry, cardHolds: vault.hold !== undefined };
}
