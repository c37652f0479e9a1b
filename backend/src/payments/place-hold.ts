import type { UnusedHold } from '@ride-hailing/domain/api/cards';
import type { ReturnTo } from '@ride-hailing/domain/api/payments';
import { toMajor } from '@ride-hailing/domain/money';
import type { CardHold } from '@ride-hailing/domain/payment/payment';
import { isOpen } from '@ride-hailing/domain/payment/vault-calls';
import { Refusal } from '@ride-hailing/domain/refusal';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { livingUser } from '../accounts/find-user';
import { isoTime } from '../platform/clock';
import type { Transaction } from '../platform/database/database';
import { askVault, followUp, refusalFor, returnUrl, send, type Inquiry } from './ask-vault';
import type { VaultContext } from './context';
import { keepHoldFor, letHoldGo, unusedHoldOf } from './holds';
import type { SavedMethod } from './methods';
import { lockPayer } from './payer-lock';
import type { CallRow } from './tables';
import { findCall, noteReport, openCall } from './vault-calls';

interface Wanted {
  payerId: string;
  providerRef: string;
  amountMinor: number;
  currency: Currency;
}

/** Undoes a step that passed all its other checks, for `withHold` to place the hold and run it again. */
class HoldNeeded extends Refusal {
  constructor(
    readonly wanted: Wanted,
    /** The unused hold that the step found, and could not take. */
    readonly seenHoldId?: string,
  ) {
    super('BANK_UNAVAILABLE');
  }
}

function covers(hold: CallRow, { providerRef, currency, amountMinor }: Wanted): boolean {
  return hold.providerRef === providerRef && hold.currency === currency && hold.amountMinor! >= amountMinor;
}

/** Gives a ride the hold that its method needs, if it needs one. Runs inside `withHold`, under the payer's lock. */
export async function claimHold(
  { vault, clock }: Pick<VaultContext, 'vault' | 'clock'>,
  tx: Transaction,
  method: SavedMethod,
  { rideId, amountMinor, currency }: Pick<Wanted, 'amountMinor' | 'currency'> & { rideId: string },
): Promise<CardHold | null> {
  if (method.type !== 'CARD' || !vault?.hold || amountMinor === 0) return null;
  const wanted = { payerId: method.card.userId, providerRef: method.card.providerRef, amountMinor, currency };
  const hold = await unusedHoldOf(tx, clock.now(), wanted.payerId);
  if (hold?.state !== 'SUCCEEDED' || !covers(hold, wanted)) throw new HoldNeeded(wanted, hold?.id);
  keepHoldFor(tx, hold, rideId);
  return { id: hold.id, amountMinor: hold.amountMinor!, state: 'HELD' };
}

async function inquire(ctx: VaultContext, hold: CallRow, inquiry: Inquiry): Promise<CallRow> {
  if (!isOpen(hold.state)) return hold;
  await askVault(ctx, hold, inquiry, async ({ id }, report) => {
    await ctx.db.transaction((tx) => noteReport(tx, ctx.clock.now(), id, report));
  });
  return (await findCall(ctx.db, hold.id))!;
}

/** Resolves once the hold stands. A repeat takes up the same hold, so a challenge outlives the app. */
async function placeHold(
  ctx: VaultContext,
  { wanted, seenHoldId }: HoldNeeded,
  returnTo: ReturnTo,
): Promise<void> {
  const { db, clock } = ctx;
  const { call, inquiry } = await db.transaction(async (tx) => {
    const now = clock.now();
    lockPayer(tx, wanted.payerId);
    const [earlier] = await Promise.all([
      unusedHoldOf(tx, now, wanted.payerId),
      livingUser(tx, wanted.payerId),
    ]);
    if (earlier && earlier.state !== 'EXPIRED' && covers(earlier, wanted))
      return { call: earlier, inquiry: followUp };
    // A repeat that overlaps this call has used that hold meanwhile, so the step is done and needs no other.
    const seen = seenHoldId && !earlier ? await findCall(tx, seenHoldId) : undefined;
    if (seen?.rideId) return { call: seen, inquiry: followUp };
    if (earlier) letHoldGo(tx, now, earlier.id);
    const page = { returnUrl: returnUrl(ctx, returnTo) };
    return { call: openCall(tx, now, { ...wanted, type: 'HOLD', page }), inquiry: send };
  });

  const hold = await inquire(ctx, call, inquiry);
  if (hold.state === 'SUCCEEDED') return;
  // A refusal is told once, so that the next try asks the bank afresh.
  if (hold.state === 'DECLINED') await db.transaction(async (tx) => letHoldGo(tx, clock.now(), hold.id));
  throw refusalFor(hold);
}

/** Runs a step that may call `claimHold`. A hold that the step does not end up using is released when it expires. */
export async function withHold<Result>(
  ctx: VaultContext,
  returnTo: ReturnTo,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof HoldNeeded)) throw error;
    await placeHold(ctx, error, returnTo);
    return step();
  }
}

export async function describeUnusedHold(ctx: VaultContext, userId: string): Promise<UnusedHold> {
  const stored = await unusedHoldOf(ctx.db, ctx.clock.now(), userId);
  const call = stored && (await inquire(ctx, stored, followUp));
  if (!call?.payerId || call.state === 'DECLINED' || call.state === 'EXPIRED') return { hold: null };
  const [{ id, state }, currency] = [call, call.currency!];
  const actionUrl = state === 'NEEDS_PAYER' ? call.actionUrl : null;
  const amount = toMajor(call.amountMinor!, currency);
  return { hold: { id, state, actionUrl, amount, currency, expiresAt: isoTime(call.releaseAt!) } };
}
