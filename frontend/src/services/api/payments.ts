import type { NewCard, PaymentMethod, RiderStanding } from '@ride-hailing/domain/api/payments';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { refreshQueries } from '../query-client';
import { get, post, remove } from '../signed-call';

export function fetchPaymentMethods(): Promise<PaymentMethod[]> {
  return get('/payment-methods');
}

export async function addCard(card: NewCard): Promise<PaymentMethod> {
  const method = await post<PaymentMethod>('/payment-methods', card);
  await refreshQueries('paymentMethods');
  return method;
}

export async function setFavoriteMethod(methodId: string): Promise<void> {
  await post(`/payment-methods/${methodId}/favorite`);
  await refreshQueries('paymentMethods');
}

export async function deleteCard(methodId: string): Promise<void> {
  await remove(`/payment-methods/${methodId}`);
  await refreshQueries('paymentMethods');
}

export function fetchStanding(currency: Currency): Promise<RiderStanding> {
  return get('/standing', { currency });
}
