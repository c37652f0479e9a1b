export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
export const QUOTE_LIFE_MS = 5 * MINUTE_MS;
export const SHARE_LINK_LIFE_MS = 12 * HOUR_MS;

export const PING_INTERVAL_MS = 4 * SECOND_MS;
export const FIX_STALE_MS = 30 * SECOND_MS;

export const OFFER_MS = 15 * SECOND_MS;
export const SHORTEST_OFFER_MS = 5 * SECOND_MS;
export const SEARCH_MS = 90 * SECOND_MS;

export const FREE_CANCELLATION_MS = 2 * MINUTE_MS;
export const NO_SHOW_WAIT_MS = 5 * MINUTE_MS;
export const DRIVER_SILENT_MS = 3 * MINUTE_MS;
export const DRIVER_LATE_MS = 10 * MINUTE_MS;
export const DRIVER_VANISHED_MS = 30 * MINUTE_MS;

export const LONGEST_TRIP_MS = 6 * HOUR_MS;
export const RIDER_END_GRACE_MS = 15 * MINUTE_MS;

/** A verified driver's check is overdue after this long. It stops nothing: operations decides. */
export const DRIVER_CHECK_INTERVAL_MS = 365 * DAY_MS;

export const CASH_ANSWER_MS = 30 * MINUTE_MS;
export const LATE_CASH_MS = 10 * MINUTE_MS;
