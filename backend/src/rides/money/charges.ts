import type { Call } from '@ride-hailing/domain/payment/decide-payment';
import { cardOf } from '@ride-hailing/domain/payment/payment';
import { found } from '@ride-hailing/domain/refusal';
import { cardsOf } from '../../payments/methods';
import type { CallRow } from '../../payments/tables';
import { findCall, nameOf, openCall } from '../../payments/vault-calls';
import type { Transaction } from '../../platform/database/database';
import type { RideRow } from '../tables';

/** Stores a ride's charge or capture. One that follows an earlier call goes to that call's card, even if it is deleted by now. */
export async function openCharge(
  tx: Transaction,
  now: number,
  { payment, tariff }: RideRow,
  call: Call,
  after?: CallRow,
): Promise<CallRow> {
  const asked = { ...call, currency: tariff.currency };
  if (call.type === 'CAPTURE') {
    const hold = (await findCall(tx, payment.cardHold!.id))!;
    return openCall(tx, now, { ...asked, providerRef: hold.providerRef, about: nameOf(hold) });
  }
  const cardId = cardOf(payment.method)?.id;
  const { providerRef } =
    after ?? found((await cardsOf(tx, payment.payerId!)).find(({ id }) => id === cardId));
  return openCall(tx, now, { ...asked, providerRef });
}
