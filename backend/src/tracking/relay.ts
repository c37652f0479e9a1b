import type { Position } from '@ride-hailing/domain/api/common';
import type { PlatformContext } from '../platform/context';
import { socketsOf } from '../platform/realtime';

const OTHER_NODES_PAUSE_MS = 50;

type Move = [riderId: string, position: Position];
export type Relay = (...move: Move) => void;

/** Shows riders their cars. Other nodes hear in batches: a message for each ping would cost a quarter more CPU. */
export function openRelay({ io, bus, jobs, redis }: PlatformContext): Relay {
  const relayHere: Relay = (riderId, position) => {
    for (const socket of socketsOf(io, riderId)) socket.emit('driver:location', position);
  };
  if (!redis) return relayHere;

  const waiting: Move[] = [];
  const tellOtherNodes = (): unknown => waiting.length > 0 && bus.publish('cars-moved', waiting.splice(0));
  jobs.every('relay to other nodes', OTHER_NODES_PAUSE_MS, tellOtherNodes);
  redis.inEachBatch(tellOtherNodes);
  bus.subscribe('cars-moved', (moves, isOwn) => {
    if (!isOwn) for (const move of moves) relayHere(...move);
  });
  return (...move) => {
    relayHere(...move);
    waiting.push(move);
  };
}

declare module '../platform/bus' {
  interface BusEvents {
    'cars-moved': Move[];
  }
}
