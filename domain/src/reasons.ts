import type { Currency, ServiceKind } from './vocabulary';

/** The English of a reason. The parameter of a function is what the reason carries besides its `type`. */
type Wording = string | ((details: never) => string);

/** Staff can meet these, so the back office does not compile until it has translated each. */
const STAFF_REASONS = {
  NOT_A_MULTIPLE: ({ step, currency }: { step: number; currency: Currency }) =>
    `must be a multiple of ${step} ${currency}`,
  NOT_ABOVE_ZERO: 'must be above zero',
  NOT_A_MOBILE_NUMBER: 'is not a mobile number with its country code',

  UNKNOWN_CITY: 'is not a known city',
  CITY_EXISTS: 'is the id of another city',
  UNKNOWN_COUNTRY: 'is not a country',
  UNKNOWN_TIME_ZONE: 'is not a time zone',
  LVC_OUTSIDE_BELGIUM: 'LVC exists only in Belgium',
  COUNTRY_WITHOUT_CARDS: 'can be true only in France, Belgium and Malta',
  CURRENCY_IN_USE: 'cannot change once the city has fare rules',
  KIND_UNPRICED: ({ kind }: { kind: ServiceKind }) => `needs a fare rule for ${kind}`,

  RATE_TOO_FINE: 'must have at most four decimals',
  MINIMUM_ABOVE_RANGE: 'is above the rounded top of its own quoted range',
  ZONE_OUTSIDE_CITY: 'is outside the city',

  DRIVER_EXISTS: 'is a driver already',
  NEEDED_TO_VERIFY: 'is needed to verify a driver',
  KIND_NOT_OFFERED: ({ kind, city }: { kind: ServiceKind; city: string }) =>
    `${kind} is not offered in ${city}`,
  NOT_A_PICTURE: 'is not a JPEG, PNG or WebP picture',
  PICTURE_TOO_LARGE: ({ mostPx }: { mostPx: number }) => `must be at most ${mostPx} pixels a side`,

  KEY_REUSED: 'was used for another amount',
  REFUND_TOO_LARGE: 'is more than can be refunded',
  NOTHING_TO_PAY: 'This ride has nothing to pay.',
  NO_CASH_TO_CORRECT: 'Only a completed trip has cash to correct.',
  PAYMENT_PENDING: "Wait for the card's outcome.",
  DEBT_CARRIED: ({ rideId }: { rideId: string }) => `This debt is on the bill of ride ${rideId}.`,
  RIDER_DELETED: 'The rider has deleted their account.',
} satisfies Record<string, Wording>;

const OTHER_REASONS = {
  /** The input does not fit the route's schema. */
  MALFORMED: ({ problem }: { problem: string }) => problem,
  TOO_LARGE: 'The request is too large.',
  UNREADABLE: 'The request cannot be read.',
  BACKUP_RUNNING: 'Another backup is being made.',

  CODE_ALREADY_SENT: (_: { phone: string }) => 'The code that was sent last still works.',

  HALF_A_POINT: 'lat and lng go together',
  QUOTE_NEEDED: 'is needed before the trip starts',
  QUOTE_OF_OTHER_TRIP: 'is for another trip',

  NOT_A_CARD_NUMBER: 'is not a card number',
  NOT_A_MONTH: 'must be from 1 to 12',
  EXPIRY_TOO_FAR: ({ mostYears }: { mostYears: number }) => `must be within ${mostYears} years`,
  WRONG_CVC_LENGTH: ({ digits }: { digits: number }) => `must be ${digits} digits`,
  TOO_MANY_CARDS: ({ most }: { most: number }) => `an account holds at most ${most} cards`,
} satisfies Record<string, Wording>;

type ReasonOf<Table> = {
  [Type in keyof Table]: { type: Type } & (Table[Type] extends (details: infer Details) => string
    ? Details
    : unknown);
}[keyof Table];

export type StaffReason = ReasonOf<typeof STAFF_REASONS>;
/** Why a call was refused, where its code alone does not say. */
export type Reason = StaffReason | ReasonOf<typeof OTHER_REASONS>;

const WORDINGS: Record<Reason['type'], Wording> = { ...STAFF_REASONS, ...OTHER_REASONS };

export function inEnglish(reason: Reason): string {
  const wording = WORDINGS[reason.type];
  return typeof wording === 'function' ? wording(reason as never) : wording;
}

export function isStaffReason(reason: Reason): reason is StaffReason {
  return reason.type in STAFF_REASONS;
}
