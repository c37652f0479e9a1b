import { createAdapter } from '@socket.io/redis-adapter';
import type { Server } from 'socket.io';
import type { RedisLink } from './link';

/** Lets a room hold sockets of any node. A node cut off from the others sends its phones away, to reconnect and resync. */
export function shareRooms(io: Server, redis: RedisLink): void {
  // The adapter does not catch a failed publish, which would end the process.
  const publisher = {
    publish: redis.publish,
    on: () => undefined,
    off: () => undefined,
  };
  // No event is binary, and JSON is quicker than the default MessagePack.
  const parser = { encode: JSON.stringify, decode: JSON.parse };
  io.adapter(createAdapter(publisher, redis.subscriber, { key: `${redis.prefix}rooms`, parser }));
  redis.onChange((isUp) => {
    if (!isUp) for (const socket of io.sockets.sockets.values()) socket.conn.close(true);
  });
}
