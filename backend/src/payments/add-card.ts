import type { CardSetup, CardSetupRequest } from '@ride-hailing/domain/api/cards';
import type { NewCard, PaymentMethod } from '@ride-hailing/domain/api/payments';
import { readCard, type CardDetails } from '@ride-hailing/domain/card';
import { isOpen } from '@ride-hailing/domain/payment/vault-calls';
import { found, invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { HOUR_MS } from '@ride-hailing/domain/timings';
import { CARD_COUNTRIES } from '@ride-hailing/domain/vocabulary';
import { livingUser } from '../accounts/find-user';
import { isoTime } from '../platform/clock';
import { spend } from '../platform/rate-limits';
import { askVault, followUp, refusalFor, returnUrl, send, setupOrderOf, type Inquiry } from './ask-vault';
import type { PaymentsContext } from './context';
import { keepCard } from './keep-card';
import { cardsOf, cardView } from './methods';
import { lockPayer } from './payer-lock';
import { readAnswer } from './read-answer';
import type { CallRow } from './tables';
import { isUnreachable } from './unreachable';
import { findCall, openCall } from './vault-calls';

const MAX_CARDS = 20;
/** Keeps an account from being used to try out stolen numbers. */
const TRIES_PER_HOUR = 30;

async function checkMaySave(
  ctx: PaymentsContext,
  userId: string,
  cityId: string | undefined,
  through: 'addCard' | 'openCardPage',
): Promise<void> {
  const [user, savedCards] = await Promise.all([livingUser(ctx.db, userId), cardsOf(ctx.db, userId)]);
  const allowed = cityId ? ctx.cities.get(cityId).cardsAllowed : CARD_COUNTRIES.includes(user.countryCode);
  if (!ctx.vault?.[through] || !allowed) throw new Refusal('CARDS_NOT_ALLOWED');
  if (savedCards.length >= MAX_CARDS)
    throw invalidField('number', { type: 'TOO_MANY_CARDS', most: MAX_CARDS });
}

async function inquire(ctx: PaymentsContext, call: CallRow, inquiry: Inquiry): Promise<CallRow> {
  await askVault(ctx, call, inquiry, (asked, report) =>
    ctx.db.transaction((tx) => keepCard(ctx, tx, asked, report)),
  );
  return (await findCall(ctx.db, call.id))!;
}

async function startSaving(
  ctx: PaymentsContext,
  payerId: string,
  { returnTo, language }: CardSetupRequest,
  inquiry: Inquiry,
): Promise<CallRow> {
  await spend(ctx.counters, [{ name: `cards:${payerId}`, most: TRIES_PER_HOUR, windowMs: HOUR_MS }]);
  const page = { returnUrl: returnUrl(ctx, returnTo), language };
  const call = await ctx.db.transaction(async (tx) => {
    lockPayer(tx, payerId);
    await livingUser(tx, payerId);
    return openCall(tx, ctx.clock.now(), { type: 'SAVE_CARD', payerId, page });
  });
  return inquire(ctx, call, inquiry);
}

async function setupView(ctx: PaymentsContext, userId: string, call: CallRow): Promise<CardSetup> {
  const { id, state, saved } = call;
  const card = saved && (await cardsOf(ctx.db, userId)).find((each) => each.id === saved.cardId);
  return {
    id,
    state,
    actionUrl: state === 'NEEDS_PAYER' ? call.actionUrl : null,
    expiresAt: isoTime(call.expiresAt!),
    card: card ? cardView(card) : null,
    alreadySaved: saved?.alreadySaved ?? false,
  };
}

function sendNumber(details: CardDetails): Inquiry {
  return async (ctx, vault, call) => {
    const order = setupOrderOf(ctx, call);
    let given;
    try {
      given = await vault.addCard!(details, order);
    } catch (error) {
      // A vault's own error may quote the number, so it goes no further.
      return { status: isUnreachable(error) ? 'PENDING' : 'DECLINED' };
    }
    return readAnswer(call, 'providerRef' in given ? { status: 'SUCCEEDED', card: given } : given);
  };
}

/** Saves a card that was typed in the app. */
export async function addCard(ctx: PaymentsContext, userId: string, typed: NewCard): Promise<PaymentMethod> {
  await checkMaySave(ctx, userId, typed.cityId, 'addCard');
  const call = await startSaving(ctx, userId, typed, sendNumber(readCard(typed, ctx.clock.now())));
  if (call.state !== 'SUCCEEDED') throw refusalFor(call);
  const { card, alreadySaved } = await setupView(ctx, userId, call);
  return { ...found(card), ...(alreadySaved && { alreadySaved }) };
}

export async function openCardPage(
  ctx: PaymentsContext,
  userId: string,
  request: CardSetupRequest,
): Promise<CardSetup> {
  await checkMaySave(ctx, userId, request.cityId, 'openCardPage');
  const call = await startSaving(ctx, userId, request, send);
  if (call.state === 'PENDING') throw refusalFor(call);
  return setupView(ctx, userId, call);
}

/** The way back from the page proves nothing, so the provider is asked. */
export async function readCardSetup(
  ctx: PaymentsContext,
  userId: string,
  setupId: string,
): Promise<CardSetup> {
  const call = await findCall(ctx.db, setupId);
  if (call?.type !== 'SAVE_CARD' || call.payerId !== userId) throw new Refusal('NOT_FOUND');
  return setupView(ctx, userId, isOpen(call.state) ? await inquire(ctx, call, followUp) : call);
}
