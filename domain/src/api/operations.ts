import { z } from 'zod';
import { OFFER_OUTCOMES, RIDE_FLAGS, RIDE_STATUSES, ROLES, VERIFICATION_STATUSES } from '../vocabulary';
import { FirstName, TypedPhone } from './accounts';
import { City } from './areas';
import { VaultCall } from './cards';
import {
  Amount,
  CityId,
  CountryCode,
  Currency,
  Fix,
  Id,
  Instant,
  MAX_AMOUNT,
  pageOf,
  Point,
  queryNumber,
  ServiceKind,
  text,
} from './common';
import { Driver, DriverBalance, Vehicle } from './drivers';
import { FareRule, Rates } from './pricing';
import { Ride } from './rides';

const Kinds = z
  .array(ServiceKind)
  .min(1)
  .max(3)
  .transform((kinds) => [...new Set(kinds)]);
// With an offset, the last hours of 9999 fall in a five-digit year, which the database cannot read.
const Time = Instant.transform(Date.parse).pipe(z.number().min(0).max(Date.UTC(9999, 0)));

/** Counts a record's saves. Only operations is told it, so that a record read elsewhere can be saved at any time. */
const versioned = { version: z.int() };
/** The version that the edit began from, or 0 to add a record. With another one stored, the save is EDITED_MEANWHILE. */
const editing = { version: z.int().min(0).optional() };

export const SavedCity = City.extend(versioned);
export const SavedDriver = Driver.extend(versioned);
export const SavedFareRule = FareRule.extend(versioned);
export type SavedFareRule = z.infer<typeof SavedFareRule>;

export const DriverInput = z.object({
  ...editing,
  phone: TypedPhone,
  firstName: FirstName,
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  trainingCompletedAt: Time.nullish(),
  lastCheckAt: Time.nullish(),
  vehicle: Vehicle,
  kinds: Kinds,
  cityId: CityId,
  /** Refuse a number that is a driver's already, instead of changing that driver. */
  onlyIfNew: z.boolean().optional(),
});

export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
export const MAX_PHOTO_BYTES = 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 4096;

export const CityInput = z.object({
  ...editing,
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
  vatRate: z.number().min(0).max(1).optional(),
});
export type CityInput = z.infer<typeof CityInput>;

export const FareRuleEdit = FareRule.extend(editing);
export type FareRuleEdit = z.infer<typeof FareRuleEdit>;

export const SettlementInput = z.object({
  userId: Id,
  role: z.enum(ROLES),
  currency: Currency,
  amount: z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  /** The balance that the amount was worked out from. If it has moved since, the call is refused with BALANCE_CHANGED. */
  expectedBalance: z.number().optional(),
  note: text(500),
});

const note = text(500).optional();
/** The ride's version that the decision was made on. */
const version = z.int().optional();
export const PaymentDecisionInput = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['WAIVE', 'UPHOLD']), note, version }),
  z.object({ action: z.literal('CORRECT'), received: Amount, note, version }),
]);

export const PAGE_SIZE = 50;
const MAX_LEDGER_PAGE_SIZE = 5000;

/** The `nextCursor` of the page before. */
export const PageQuery = z.object({ cursor: Id.optional() });

export const LedgerQuery = z
  .object({
    rideId: Id.optional(),
    userId: Id.optional(),
    cursor: queryNumber(z.int().min(0)).optional(),
    limit: queryNumber(z.int().min(1).max(MAX_LEDGER_PAGE_SIZE)).default(MAX_LEDGER_PAGE_SIZE),
  })
  .refine(({ rideId, userId }) => rideId ?? userId, 'needs rideId or userId');

export const LedgerEntry = z.object({
  id: z.int(),
  account: z.string(),
  currency: Currency,
  amount: z.number(),
  reason: z.string(),
  rideId: Id.nullable(),
  at: Instant,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;
/** The latest entries, oldest first. The next page holds earlier ones. */
export const LedgerPage = pageOf(LedgerEntry);

/** A deleted account has neither name nor phone, unless a driver balance or a dispute is still open. */
export const Person = z.object({
  id: Id,
  firstName: z.string().nullable(),
  phone: z.string().nullable(),
  /** Set on a deleted account whose name and phone are kept: when they go at the latest. */
  keptUntil: Instant.optional(),
});
export type Person = z.infer<typeof Person>;

export const DriverRecord = SavedDriver.omit({ lastLocation: true }).extend({
  firstName: z.string().nullable(),
  phone: z.string(),
  checkOverdue: z.boolean(),
});
export type DriverRecord = z.infer<typeof DriverRecord>;
export const DriverPage = pageOf(DriverRecord);

export const DRIVER_FILTERS = [...VERIFICATION_STATUSES, 'OVERDUE'] as const;
export const MAX_SEARCH_LENGTH = 60;
export const DriversQuery = PageQuery.extend({
  show: z.enum(DRIVER_FILTERS).optional(),
  /** Part of a first name, a phone number or a plate. */
  q: text(MAX_SEARCH_LENGTH).optional(),
});
export type DriversQuery = z.infer<typeof DriversQuery>;

export const Balance = DriverBalance.extend({ role: z.enum(ROLES) });
export type Balance = z.infer<typeof Balance>;

export const PersonFile = Person.extend({ driver: DriverRecord.nullable(), balances: z.array(Balance) });
export type PersonFile = z.infer<typeof PersonFile>;

export const BalancesQuery = z.object({
  cursor: z.templateLiteral([Id, '.', Currency]).optional(),
});
export const ListedBalance = Balance.extend({ person: Person });
export type ListedBalance = z.infer<typeof ListedBalance>;
export const BalancePage = pageOf(ListedBalance);

export const PricedCity = SavedCity.extend({ fareRules: z.array(SavedFareRule) });
export type PricedCity = z.infer<typeof PricedCity>;
export const PricedCities = z.object({ items: z.array(PricedCity) });

export const RIDE_FILTERS = ['FLAGGED', 'DISPUTED', ...RIDE_STATUSES] as const;
export const RidesQuery = PageQuery.extend({
  show: z.enum(RIDE_FILTERS).optional(),
  /** The rider's number, with its country code. */
  phone: TypedPhone.optional(),
});
export type RidesQuery = z.infer<typeof RidesQuery>;

const flagged = {
  flags: z.array(z.enum(RIDE_FLAGS)),
  /** The flags that operations has yet to review. */
  openFlags: z.array(z.enum(RIDE_FLAGS)),
};

export const ListedRide = Ride.pick({
  id: true,
  cityId: true,
  kind: true,
  status: true,
  pickup: true,
  destination: true,
  currency: true,
  finalFare: true,
  paymentType: true,
  paymentStatus: true,
  disputeStatus: true,
  createdAt: true,
}).extend(flagged);
export type ListedRide = z.infer<typeof ListedRide>;
export const ListedRidePage = pageOf(ListedRide);

export const RideFile = Ride.extend({
  ...flagged,
  tariff: Rates.extend({ commissionRate: z.number() }),
  trace: z.array(Fix),
  offers: z.array(
    z.object({
      driverId: z.string().nullable(),
      pickupDistanceM: z.number(),
      offeredAt: Instant,
      expiresAt: Instant,
      outcome: z.enum(OFFER_OUTCOMES).nullable(),
    }),
  ),
  events: z.array(
    z.object({
      version: z.int(),
      at: Instant,
      actor: z.enum([...ROLES, 'SYSTEM', 'OPERATIONS']),
      type: z.string(),
      note: z.string().nullable(),
    }),
  ),
  /** The rider, the driver and everyone who was offered the ride. */
  people: z.array(Person),
  /** Oldest first. */
  cardCalls: z.array(VaultCall),
  /** The most that can be sent back to the card. */
  refundable: z.number(),
});
export type RideFile = z.infer<typeof RideFile>;

export const Reward = z.object({
  rideId: Id,
  referrer: Person,
  /** Null once their account is deleted. */
  referee: Person.nullable(),
  currency: Currency,
  amount: z.number(),
  qualifiedAt: Instant,
  /** False until the qualifying ride is paid or waived. */
  credited: z.boolean(),
});
export type Reward = z.infer<typeof Reward>;
export const RewardPage = pageOf(Reward);

export const Change = z.object({
  id: Id,
  at: Instant,
  action: z.string(),
  details: z.record(z.string(), z.unknown()),
  /** Whom `details.userId` names. */
  person: Person.nullable(),
});
export type Change = z.infer<typeof Change>;
export const ChangePage = pageOf(Change);
