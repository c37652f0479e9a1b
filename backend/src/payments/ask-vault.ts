import type { ReturnTo } from '@ride-hailing/domain/api/payments';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isoTime } from '../platform/clock';
import type { CardVault, Order, SetupOrder } from './card-vault';
import type { VaultContext } from './context';
import { readAnswer } from './read-answer';
import { isSaved, isStillNeeded } from './remove-cards';
import type { CallRow } from './tables';
import { resendsUntil, type CallReport } from './vault-calls';

/** Short enough for the app, which waits 8 s, to get a reply. */
const VAULT_WAIT_MS = 5000;
export const [RETURN_PATH, CALLBACK_PATH] = ['/card-return', '/card-callbacks'];

export function returnUrl(ctx: VaultContext, returnTo: ReturnTo): string {
  return ctx.publicUrl() + RETURN_PATH + (returnTo ? `?to=${returnTo}` : '');
}

function orderOf(ctx: VaultContext, call: CallRow): Order {
  return { idempotencyKey: call.id, callbackUrl: ctx.publicUrl() + CALLBACK_PATH };
}

export function setupOrderOf(ctx: VaultContext, call: CallRow): SetupOrder {
  return { ...orderOf(ctx, call), ...call.page!, payerId: call.payerId! };
}

async function dispatch(ctx: VaultContext, vault: CardVault, call: CallRow): Promise<unknown> {
  const [rideId, providerRef, about] = [call.rideId!, call.providerRef!, call.about!];
  const money = { ...orderOf(ctx, call), amountMinor: call.amountMinor!, currency: call.currency! };
  switch (call.type) {
    case 'SAVE_CARD':
      return vault.openCardPage!(setupOrderOf(ctx, call));
    case 'HOLD':
      return vault.hold!({ ...money, ...call.page!, providerRef });
    case 'CAPTURE':
      return vault.capture!(rideId, { ...money, hold: about });
    case 'CHARGE':
      return vault.charge(rideId, { ...money, providerRef });
    case 'REFUND':
      return vault.refund!(rideId, { ...money, payment: about });
    case 'RELEASE':
      await vault.release!(about);
      return { status: 'SUCCEEDED' };
    case 'REMOVE_CARD':
      if (await isStillNeeded(ctx.db, providerRef)) return { status: 'PENDING' };
      if (!(await isSaved(ctx.db, providerRef))) await vault.removeCard!(providerRef);
      return { status: 'SUCCEEDED' };
  }
}

/** One way to learn how a call stands. It rejects if the vault does not say. */
export type Inquiry = (ctx: VaultContext, vault: CardVault, call: CallRow) => Promise<CallReport>;

export const send: Inquiry = async (ctx, vault, call) => readAnswer(call, await dispatch(ctx, vault, call));

/** Asks before it sends again, and never sends a key that the provider may have forgotten. */
async function askFirst(
  ctx: VaultContext,
  vault: CardVault,
  call: CallRow,
  isStillWanted: boolean,
): Promise<CallReport> {
  const { type, id: idempotencyKey, state, expiresAt } = call;
  if (type === 'RELEASE' || type === 'REMOVE_CARD') return send(ctx, vault, call);

  const found = await vault.lookUp?.({
    type,
    idempotencyKey,
    reference: call.reference ?? undefined,
    rideId: call.rideId ?? undefined,
    providerRef: call.providerRef ?? undefined,
    about: call.about ?? undefined,
  });
  const now = ctx.clock.now();
  if (found && found.status !== 'NOT_FOUND') {
    const report = readAnswer(call, found);
    return report.status === 'NEEDS_PAYER' && now >= expiresAt! ? { ...report, status: 'EXPIRED' } : report;
  }
  if (!isStillWanted || now >= resendsUntil(call, vault))
    return { status: found || type === 'SAVE_CARD' ? 'EXPIRED' : 'PENDING' };
  // A typed number is not kept, and a page that nobody was shown is not worth opening.
  return type === 'SAVE_CARD' || state === 'NEEDS_PAYER' ? { status: 'PENDING' } : send(ctx, vault, call);
}

export const followUp: Inquiry = (ctx, vault, call) => askFirst(ctx, vault, call, true);
export const followUpWithoutSending: Inquiry = (ctx, vault, call) => askFirst(ctx, vault, call, false);

/** Stores a report with all that follows from it, and gives the call to make next, if there is one. */
export type Recorder = (call: CallRow, report: CallReport) => Promise<CallRow | void>;

/**
 * Inquires outside any transaction, records what it learns, and goes on with any next call. It resolves within 5 s,
 * and the work carries on after that, so a slow answer is kept. What stays unknown is followed up later.
 */
export function askVault(
  ctx: VaultContext,
  first: CallRow,
  inquiry: Inquiry,
  record: Recorder,
): Promise<void> {
  async function pursue(vault: CardVault, call: CallRow, inquire: Inquiry): Promise<void> {
    const report = await inquire(ctx, vault, call).catch((error: unknown) => {
      ctx.log.warn(
        { err: error, callId: call.id, type: call.type },
        'the outcome of a vault call is unknown',
      );
    });
    if (!report) return;
    let next: CallRow | undefined;
    await ctx.jobs.start("record the vault's answer", async () => {
      next = (await record(call, report)) ?? undefined;
    });
    if (next) await pursue(vault, next, send);
  }

  const { vault, clock } = ctx;
  if (!vault) return Promise.resolve();
  return new Promise((resolve) => {
    const cancel = clock.after(VAULT_WAIT_MS, resolve);
    void pursue(vault, first, inquiry).then(cancel).then(resolve);
  });
}

/** Why a call that the payer is waiting for has not succeeded. */
export function refusalFor({ id, type, state, actionUrl, expiresAt }: CallRow): Refusal {
  if (state === 'DECLINED' || (state === 'EXPIRED' && actionUrl)) return new Refusal('CARD_REFUSED');
  if (state !== 'NEEDS_PAYER') return new Refusal('BANK_UNAVAILABLE');
  return new Refusal('CARD_NEEDS_ACTION', {
    actionUrl: actionUrl!,
    expiresAt: isoTime(expiresAt!),
    setupId: type === 'SAVE_CARD' ? id : undefined,
  });
}
