// Pinned to 1.4.4: release 1.6.0 crashes Node 20.
declare module 'fs-native-extensions' {
  /** With no `length`, locks to the end of the file. */
  export function tryLock(
    descriptor: number,
    offset?: number,
    length?: number,
    options?: { shared: boolean },
  ): boolean;
}
