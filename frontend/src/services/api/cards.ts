import type { CardSetup, UnusedHold } from '@ride-hailing/domain/api/cards';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { RETURN_TO } from '../bank-page';
import { signedCall } from '../signed-call';

export function startCardSetup(cityId: string | undefined, language: Language): Promise<CardSetup> {
  return signedCall('POST /card-setups', { body: { cityId, language, returnTo: RETURN_TO } });
}

export function fetchCardSetup(setupId: string): Promise<CardSetup> {
  return signedCall('GET /card-setups/:id', { params: { id: setupId } });
}

export function fetchCardHold(): Promise<UnusedHold> {
  return signedCall('GET /card-hold');
}

export async function releaseCardHold(): Promise<void> {
  await signedCall('DELETE /card-hold');
}
