// Apart from the schemas, so that the app can import it without zod.

/** Every HTTP reply carries the server's time in this header, in ms since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
