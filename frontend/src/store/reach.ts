import { create } from 'zustand';

/** What the phone's settings leave of a driver's shift. Null is not known, or does not apply. */
interface Reach {
  /** Location is allowed, and not only as approximate. */
  isPrecise: boolean | null;
  /** An offer rings behind another app. */
  ringsInBackground: boolean | null;
  /** Positions flow behind another app. */
  runsInBackground: boolean | null;
  /** A browser keeps a page silent until it has been tapped, as after a reload. */
  needsTap: boolean;
}

export const useReach = create<Reach>()(() => ({
  isPrecise: null,
  ringsInBackground: null,
  runsInBackground: null,
  needsTap: false,
}));
