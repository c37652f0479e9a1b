import type { Writable } from 'node:stream';

/** What is written in this turn shares a packet, which saves a wake-up on both sides for each write. */
export function writeTogether(stream: Writable): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}
