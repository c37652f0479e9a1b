import { z } from 'zod';
import { ROLES, VERIFICATION_STATUSES } from '../vocabulary';
import { FirstName, TypedPhone } from './accounts';
import {
  Amount,
  CityId,
  CountryCode,
  Currency,
  Id,
  Instant,
  MAX_AMOUNT,
  Point,
  ServiceKind,
  text,
} from './common';
import { Vehicle } from './drivers';

const Kinds = z
  .array(ServiceKind)
  .min(1)
  .max(3)
  .transform((kinds) => [...new Set(kinds)]);
const Time = Instant.transform(Date.parse).pipe(z.number().min(0));

export const DriverInput = z.object({
  phone: TypedPhone,
  firstName: FirstName,
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  trainingCompletedAt: Time.nullish(),
  lastCheckAt: Time.nullish(),
  vehicle: Vehicle,
  kinds: Kinds,
  cityId: CityId,
});

export const CityInput = z.object({
  name: text(60).min(1),
  nameFr: text(60).min(1).nullish(),
  countryCode: CountryCode,
  currency: Currency,
  centre: Point,
  radiusKm: z.number().positive().max(100),
  serviceKinds: Kinds,
  cardsAllowed: z.boolean(),
  active: z.boolean(),
  timeZone: text(60),
  cashStep: Amount.positive(),
  referralReward: Amount.optional(),
});
export type CityInput = z.infer<typeof CityInput>;

export const SettlementInput = z.object({
  userId: Id,
  role: z.enum(ROLES),
  currency: Currency,
  amount: z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  note: text(500),
});

const note = text(500).optional();
export const PaymentDecisionInput = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['WAIVE', 'UPHOLD']), note }),
  z.object({ action: z.literal('CORRECT'), received: Amount, note }),
]);

export const LedgerQuery = z
  .object({ rideId: Id.optional(), userId: Id.optional() })
  .refine(({ rideId, userId }) => rideId ?? userId, 'needs rideId or userId');

export const LedgerPage = z.object({
  items: z.array(
    z.object({
      account: z.string(),
      currency: Currency,
      amount: z.number(),
      reason: z.string(),
      rideId: Id.nullable(),
      at: Instant,
    }),
  ),
});
