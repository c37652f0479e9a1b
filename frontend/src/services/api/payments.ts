import type { BalanceHistory } from '@ride-hailing/domain/api/balance';
import type { NewCard, PaymentMethod, NextRideTerms } from '@ride-hailing/domain/api/payments';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { RETURN_TO } from '../bank-page';
import { refreshQueries } from '../query-client';
import { signedCall } from '../signed-call';

export function fetchPaymentMethods(): Promise<PaymentMethod[]> {
  return signedCall('GET /payment-methods');
}

export async function addCard(card: NewCard): Promise<PaymentMethod> {
  const method = await signedCall('POST /payment-methods', { body: { ...card, returnTo: RETURN_TO } });
  await refreshQueries('paymentMethods');
  return method;
}

export async function setFavoriteMethod(methodId: string): Promise<void> {
  await signedCall('POST /payment-methods/:id/favorite', { params: { id: methodId } });
  await refreshQueries('paymentMethods');
}

export async function deleteCard(methodId: string): Promise<void> {
  await signedCall('DELETE /payment-methods/:id', { params: { id: methodId } });
  await refreshQueries('paymentMethods');
}

export function fetchNextRideTerms(currency: Currency): Promise<NextRideTerms> {
  return signedCall('GET /standing', { query: { currency } });
}

export function fetchBalanceHistory(role: Role, cursor?: string): Promise<BalanceHistory> {
  return signedCall('GET /balance', {
    query: { role, cursor: cursor === undefined ? undefined : Number(cursor) },
  });
}
