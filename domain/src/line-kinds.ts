export const FARE_LINE_KINDS = [
  'BASE',
  'DISTANCE',
  'INCLUDED_DISTANCE',
  'TIME',
  'INCLUDED_TIME',
  'MINIMUM_TOP_UP',
  'TIME_BAND',
  'BOOKING_FEE',
  'FLAT_FARE',
  'CAP_SAVING',
] as const;
export type FareLineKind = (typeof FARE_LINE_KINDS)[number];

/** What stands between a fare and the total to pay. */
export const ADJUSTMENT_KINDS = ['CANCELLATION_FEE', 'CARRIED_DEBT', 'CREDIT', 'ROUNDING'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];
