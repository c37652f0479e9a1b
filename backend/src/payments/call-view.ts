import type { VaultCall } from '@ride-hailing/domain/api/cards';
import { toMajor } from '@ride-hailing/domain/money';
import { isoTime } from '../platform/clock';
import type { CardVault } from './card-vault';
import type { CallRow } from './tables';
import { nameOf, resendsUntil } from './vault-calls';

/** A call as operations sees it. */
export function callView(call: CallRow, vault: CardVault | undefined): VaultCall {
  const { id, type, state, rideId, currency } = call;
  const until = resendsUntil(call, vault);
  return {
    id,
    type,
    state,
    rideId,
    currency,
    amount: currency && toMajor(call.amountMinor!, currency),
    reference: type === 'REMOVE_CARD' ? call.providerRef : (nameOf(call).reference ?? null),
    createdAt: isoTime(call.createdAt),
    resendsUntil: until === Infinity ? null : isoTime(until),
  };
}
