import { inEnglish, type Reason } from './reasons';

/** Every code that the API can answer with, its HTTP status and its default message. */
const REFUSALS = {
  INVALID_INPUT: [400, 'The request is malformed.'],
  INVALID_PHONE: [400, 'This is not a mobile number of a served country.'],
  WRONG_CODE: [400, 'The code is wrong or has expired.'],
  UNAUTHENTICATED: [401, 'Sign in again.'],
  DRIVER_NOT_VERIFIED: [403, 'Only verified drivers can do this.'],
  NOT_FOUND: [404, 'Not found.'],
  TOO_MANY_REQUESTS: [429, 'Too many requests. Try again later.'],

  REFERRAL_CODE_NOT_FOUND: [400, 'Code not found'],
  OWN_REFERRAL_CODE: [400, "You can't use your own code"],
  REFERRAL_CLOSED: [409, 'A referral code is accepted once, before the first ride.'],

  PICKUP_OUTSIDE_AREA: [400, 'The pickup is outside every served city.'],
  DESTINATION_OUTSIDE_AREA: [400, "The destination is outside the pickup's city."],
  TRIP_TOO_SHORT: [400, 'The pickup and the destination are under 50 m apart.'],
  QUOTE_EXPIRED: [409, 'The quote has expired. Ask for a new one.'],

  CARDS_NOT_ALLOWED: [400, 'Cards cannot be used here.'],
  CARD_REFUSED: [400, 'The card was refused.'],
  CARD_NEEDS_ACTION: [409, 'The bank needs the payer. Open actionUrl, then go on.'],
  CARD_EXPIRED: [400, 'The card has expired.'],
  CARD_IN_USE: [409, 'This card is paying for an active ride.'],
  CASH_IS_PERMANENT: [400, 'Cash cannot be deleted.'],
  CASH_REQUIRED: [409, 'This ride must be paid in cash.'],
  UNPAID_RIDE: [409, 'A past ride is unpaid.'],
  DEBT_ALREADY_CARRIED: [
    409,
    'Too much is owed to carry this debt too. Pay the operator, or by card where cards are taken.',
  ],
  CREDIT_TOO_LARGE: [400, 'That is too much to keep as credit. Give change.'],
  BALANCE_CHANGED: [409, 'The balance is no longer the expected one.'],
  DISPUTE_NOT_ALLOWED: [409, 'Another dispute is open, or this one was decided.'],

  RIDE_ALREADY_ACTIVE: [409, 'A ride is already active.'],
  WRONG_RIDE_STATUS: [409, 'The ride is not at a step that allows this.'],
  CANCELLATION_FEE_APPLIES: [409, 'Cancelling now costs a fee. Send acceptFee to agree.'],
  TOO_EARLY_TO_CANCEL: [409, 'A no-show can be cancelled 5 minutes after arriving.'],
  NOT_AT_PICKUP: [409, 'A no-show needs the car to have been at the pickup.'],
  TOO_EARLY_TO_END: [409, 'Only the driver can end the trip at this point.'],
  OFFER_GONE: [409, 'The request is no longer available.'],
  ONLINE_ELSEWHERE: [409, 'This driver went online on another phone.'],
  LOCATION_TOO_VAGUE: [409, 'Going online needs a position good to 200 m.'],

  EDITED_MEANWHILE: [409, 'This record was saved since that version. Read it again.'],

  INTERNAL_ERROR: [500, 'Something went wrong on the server.'],
  SMS_UNAVAILABLE: [503, 'The code could not be sent. Try again shortly.'],
  BANK_UNAVAILABLE: [503, 'The bank did not answer. Try again shortly.'],
  BUSY: [503, 'The service is busy. Try again in a moment.'],
  SERVICE_UNAVAILABLE: [503, 'The service is briefly unavailable.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalDetails {
  reason?: Reason;
  /** The input field at fault, as a dotted path. */
  field?: string;
  /** With CANCELLATION_FEE_APPLIES, in major units. */
  fee?: number;
  /** With CREDIT_TOO_LARGE, or a refund that is too large: the largest amount that would be accepted. */
  most?: number;
  /** With BALANCE_CHANGED: the balance as it is. */
  balance?: number;
  /** With CARD_NEEDS_ACTION: the bank's page, until when it is good and, for a card being saved, its setup. */
  actionUrl?: string;
  expiresAt?: string;
  setupId?: string;
  /** With TOO_MANY_REQUESTS. */
  retryInS?: number;
  /** With UNPAID_RIDE and RIDE_ALREADY_ACTIVE: the ride in the way. */
  rideId?: string;
  /** With DESTINATION_OUTSIDE_AREA: the pickup's city. */
  cityId?: string;
}

export type RefusalBody = RefusalDetails & { code: RefusalCode; message: string };

export function isRefusalBody(body: unknown): body is RefusalBody {
  return typeof body === 'object' && body !== null && 'code' in body && String(body.code) in REFUSALS;
}

/** An expected "no", which reaches the caller as `{code, message}`. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(
    readonly code: RefusalCode,
    details: RefusalDetails = {},
  ) {
    const [status, usual] = REFUSALS[code];
    const { field, reason } = details;
    const message = reason ? (field ? `${field}: ` : '') + inEnglish(reason) : usual;
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function invalidField(field: string, reason: Reason): Refusal {
  return new Refusal('INVALID_INPUT', { field, reason });
}

/** Narrows a look-up's result, or refuses with NOT_FOUND. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('NOT_FOUND');
  return value;
}
