import { useEffect, useState } from 'react';

/** Long enough for a tap that was already on its way to land. */
const READING_MS = 1200;

/**
 * True for a moment after `terms` change, so that a button does not take a tap meant for the earlier ones.
 * They are undefined while they load.
 */
export function useJustChanged(terms: string | undefined): boolean {
  const [read, setRead] = useState(terms);
  if (read === undefined && terms !== undefined) setRead(terms);
  useEffect(() => {
    if (terms === undefined) return;
    const timer = setTimeout(() => setRead(terms), READING_MS);
    return (): void => clearTimeout(timer);
  }, [terms]);
  return read !== terms;
}
