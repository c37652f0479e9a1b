/** A calendar date as a moment that falls on it in the phone's own time zone. */
export function noonOf(date: string): string {
  return `${date}T12:00:00`;
}
