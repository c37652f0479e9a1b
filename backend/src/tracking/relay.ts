import type { Position } from '@ride-hailing/domain/api/common';
import type { PlatformContext } from '../platform/context';
import { socketsOf } from '../platform/realtime';

type Move = [riderId: string, position: Position];
export type Relay = (...move: Move) => void;

/** Shows riders their cars. Other nodes hear in batches: a message for each ping would cost more than all the rest. */
export function openRelay({ io, bus, redis }: PlatformContext): Relay {
  const relayHere: Relay = (riderId, position) => {
    for (const socket of socketsOf(io, riderId)) socket.emit('driver:location', position);
  };
  if (!redis) return relayHere;

  const waiting: Move[] = [];
  redis.inEachBatch(() => waiting.length > 0 && bus.publish('cars-moved', waiting.splice(0)));
  bus.subscribe('cars-moved', (moves, isOwn) => {
    if (!isOwn) for (const move of moves) relayHere(...move);
  });
  return (riderId, position) => {
    relayHere(riderId, position);
    waiting.push([riderId, position]);
  };
}

declare module '../platform/bus' {
  interface BusEvents {
    'cars-moved': Move[];
  }
}
