import { z } from 'zod';
import { VAULT_CALL_STATES, VAULT_CALL_TYPES } from '../payment/vault-calls';
import { LANGUAGES } from '../vocabulary';
import { Amount, Currency, Id, Instant, pageOf, text } from './common';
import { NewCard, PaymentMethod } from './payments';

export const CardSetupRequest = NewCard.pick({ cityId: true, returnTo: true }).extend({
  language: z.enum(LANGUAGES).optional(),
});
export type CardSetupRequest = z.infer<typeof CardSetupRequest>;

const awaitingPayer = {
  id: Id,
  state: z.enum(VAULT_CALL_STATES),
  /** With NEEDS_PAYER: the page to open. */
  actionUrl: z.string().nullable(),
  expiresAt: Instant,
};

/** The saving of a card, which its payer finishes on the provider's or the bank's page. */
export const CardSetup = z.object({
  ...awaitingPayer,
  card: PaymentMethod.nullable(),
  alreadySaved: z.boolean(),
});
export type CardSetup = z.infer<typeof CardSetup>;

/** A hold that no ride uses yet. It is released at `expiresAt`. */
export const UnusedHold = z.object({
  hold: z.object({ ...awaitingPayer, amount: z.number(), currency: Currency }).nullable(),
});
export type UnusedHold = z.infer<typeof UnusedHold>;

/** Something asked of the card vault. Its id is the idempotency key that the provider saw. */
export const VaultCall = z.object({
  id: Id,
  type: z.enum(VAULT_CALL_TYPES),
  state: z.enum(VAULT_CALL_STATES),
  rideId: Id.nullable(),
  amount: z.number().nullable(),
  currency: Currency.nullable(),
  /** The provider's own id for it, or for the payment that it is about. */
  reference: z.string().nullable(),
  createdAt: Instant,
  /** After this the key is never sent again. */
  resendsUntil: Instant.nullable(),
});
export type VaultCall = z.infer<typeof VaultCall>;
export const VaultCallPage = pageOf(VaultCall);

const note = text(500).optional();
export const OutcomeInput = z.object({ outcome: z.enum(['SUCCEEDED', 'DECLINED']), note });
export type OutcomeInput = z.infer<typeof OutcomeInput>;

export const RefundInput = z.object({
  amount: Amount.positive(),
  /** The ride's `refundable` as staff saw it. If it has moved since, the call is refused with BALANCE_CHANGED. */
  expectedRefundable: Amount.optional(),
  note,
});
export type RefundInput = z.infer<typeof RefundInput>;
