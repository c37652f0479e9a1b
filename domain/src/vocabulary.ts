export const SERVICE_KINDS = ['VTC', 'LVC', 'TAXI'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export const CURRENCIES = ['EUR', 'DZD', 'AOA', 'XOF'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const RIDE_STATUSES = [
  'REQUESTED',
  'ACCEPTED',
  'ARRIVED',
  'IN_PROGRESS',
  'COMPLETED',
  'CANCELLED',
  'NO_DRIVER',
] as const;
export type RideStatus = (typeof RIDE_STATUSES)[number];

export const PAYMENT_TYPES = ['CASH', 'CARD'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export const PAYMENT_STATUSES = ['NONE', 'PENDING', 'PAID', 'UNPAID', 'CARRIED', 'WAIVED'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const DISPUTE_STATUSES = ['NONE', 'OPEN', 'DECIDED'] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export const VERIFICATION_STATUSES = ['PENDING', 'VERIFIED', 'SUSPENDED'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const ROLES = ['RIDER', 'DRIVER'] as const;
export type Role = (typeof ROLES)[number];

export const CANCELLERS = ['RIDER', 'DRIVER', 'SYSTEM'] as const;
export type Canceller = (typeof CANCELLERS)[number];

export const CANCEL_CAUSES = [
  'RIDER_CHOICE',
  'RIDER_LATE',
  'NO_SHOW',
  'BREAKDOWN',
  'DRIVER_SILENT',
  'DRIVER_LATE',
  'DRIVER_SUSPENDED',
  'OPERATIONS',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/** Why operations should look at a ride. */
export const RIDE_FLAGS = [
  'ARRIVED_FAR',
  'STARTED_FAR',
  'STARTED_OFFLINE',
  'NO_TRACE',
  'FIXES_DISCARDED',
  'SHOWN_FARE_LOWER',
  'NEVER_ENDED',
  'ENDED_BY_RIDER',
  'ENDED_BY_OPERATIONS',
  'REFERRER_DROVE',
] as const;
export type RideFlag = (typeof RIDE_FLAGS)[number];

export const OFFER_OUTCOMES = ['ACCEPTED', 'DECLINED', 'TIMED_OUT', 'WITHDRAWN'] as const;
export type OfferOutcome = (typeof OFFER_OUTCOMES)[number];

export const PLACE_KINDS = [
  'airport',
  'station',
  'district',
  'town',
  'market',
  'hospital',
  'university',
  'stadium',
  'hotel',
  'worship',
  'shopping',
  'landmark',
  'street',
  'address',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const SAVED_PLACE_KINDS = ['HOME', 'WORK'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Countries whose numbers can sign up before any city is added: those of the seed cities, and Malta. */
export const HOME_COUNTRIES = ['FR', 'BE', 'DZ', 'AO', 'SN', 'CI', 'ML', 'MT'] as const;
export const CARD_COUNTRIES: readonly string[] = ['FR', 'BE', 'MT'];
export const LVC_COUNTRY = 'BE';
