import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@ride-hailing/domain/refusal';
import { errorCodes, type FastifyReply } from 'fastify';
import pLimit from 'p-limit';

const oneAtATime = pLimit(1);

/**
 * Reads a large body into memory that another thread can use without a copy. All such bodies together get one chunk in
 * each turn of the event loop: left alone, Node reads up to 2 MB from every socket before it hears the next ping.
 */
export async function readInTurns(body: Readable, reply: FastifyReply): Promise<Uint8Array> {
  const { bodyLimit } = reply.routeOptions;
  const bytes = new Uint8Array(new SharedArrayBuffer(bodyLimit));
  let length = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if ((length += chunk.length) > bodyLimit) break;
      bytes.set(chunk, length - chunk.length);
      await oneAtATime(setImmediate);
    }
  } catch {
    throw new Refusal('INVALID_INPUT', { reason: { type: 'UNREADABLE' } });
  }
  if (length <= bodyLimit) return bytes.subarray(0, length);
  // The rest is never read, so the connection is of no more use.
  void reply.header('connection', 'close');
  throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
}
