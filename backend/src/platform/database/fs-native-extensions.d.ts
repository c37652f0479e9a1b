// Pinned to 1.4.4: release 1.6.0 crashes Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
