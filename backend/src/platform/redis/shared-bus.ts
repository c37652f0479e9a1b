import { createLocalBus, type Bus, type BusEvents } from '../bus';
import { newId } from '../ids';
import type { RedisLink } from './link';

/** A bus that this node hears at once, and the others through Redis. */
export async function createSharedBus(redis: RedisLink): Promise<Bus> {
  const [local, channel, nodeId] = [createLocalBus(), `${redis.prefix}bus`, newId()];
  redis.subscriber.on('message', (from: string, message: string) => {
    if (from !== channel || message.includes(nodeId)) return;
    const [, name, payload] = JSON.parse(message) as [string, keyof BusEvents, BusEvents[keyof BusEvents]];
    local.relay(name, payload);
  });
  await redis.subscriber.subscribe(channel);
  return {
    subscribe: local.subscribe,
    publish(name, payload) {
      redis.publish(channel, JSON.stringify([nodeId, name, payload]));
      local.publish(name, payload);
    },
  };
}
