const NO_BREAK = '\u00a0';

/** `12 min`, `1 h 05`, the same in both languages; never less than a minute. */
export function formatDuration(durationS: number): string {
  const minutes = Math.max(1, Math.round(durationS / 60));
  if (minutes < 60) return `${minutes}${NO_BREAK}min`;
  return [Math.floor(minutes / 60), 'h', String(minutes % 60).padStart(2, '0')].join(NO_BREAK);
}
