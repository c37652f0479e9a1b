/** Longer than the gap in a double tap, and about the least that it takes to read a new button and reach it. */
export const SETTLING_MS = 480;
