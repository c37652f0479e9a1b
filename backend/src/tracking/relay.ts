import type { Position } from '@ride-hailing/domain/api/common';
import type { PlatformContext } from '../platform/context';
import { socketsOf } from '../platform/realtime';

type Move = [riderId: string, position: Position];
export type Relay = (...move: Move) => void;

/** Shows riders their cars. */
export function openRelay({ io, bus, redis }: PlatformContext): Relay {
  function relayHere(...[riderId, position]: Move): boolean {
    const sockets = socketsOf(io, riderId);
    for (const socket of sockets) socket.emit('driver:location', position);
    return sockets.length > 0;
  }
  if (!redis) return relayHere;

  const waiting: Move[] = [];
  const tellOtherNodes = (): unknown => waiting.length > 0 && bus.publish('cars-moved', waiting.splice(0));
  redis.inEachBatch(tellOtherNodes);
  bus.subscribe('cars-moved', (moves, isOwn) => {
    if (!isOwn) for (const move of moves) relayHere(...move);
  });
  return (...move) => {
    waiting.push(move);
    // A rider who is here seldom has a second socket elsewhere, so that one waits for the next message.
    if (!relayHere(...move)) tellOtherNodes();
  };
}

declare module '../platform/bus' {
  interface BusEvents {
    'cars-moved': Move[];
  }
}
