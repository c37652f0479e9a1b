import type tunes from './tunes.json';

export type Tune = keyof typeof tunes;

/** Something that a driver must hear, whatever is on the phone's screen. */
export interface Alert {
  /** Replaces an earlier alert of the same id. */
  id: string;
  tune: Tune;
  title: string;
  body?: string;
}
