import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { Redis } from 'ioredis';
import type { Jobs } from '../jobs';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { StartError } from '../start-error';
import { writeTogether } from '../write-together';

const BATCH_PAUSE_MS = 250;
const HEARTBEAT_PAUSE_MS = SECOND_MS;
const SILENCE_MS = 3 * SECOND_MS;
const RETRY_MS = 250;

/** This node's two connections to the Redis that it shares with the others. */
export interface RedisLink {
  /** Fails at once while Redis is away, and queues nothing. */
  commands: Redis;
  subscriber: Redis;
  /** Starts every key and channel of this service. */
  prefix: string;
  /** A message lost to an outage is not sent later: phones and nodes read the database again when Redis is back. */
  publish(channel: string, message: string | Buffer): void;
  isUp(): boolean;
  onChange(listener: (isUp: boolean) => void): void;
  /** Pings are written together, at a tenth of the cost of a round trip each. `send` writes what is waiting. */
  inEachBatch(send: () => unknown): void;
  /** Sends the batch ahead of its time. It never fails: the next ping replaces a lost one. */
  sendBatch(): Promise<void>;
  close(): Promise<void>;
}

export async function connectRedis(
  url: string,
  { settings, log, jobs }: { settings: Settings; log: Log; jobs: Jobs },
): Promise<RedisLink> {
  // Services with different secrets can share one Redis without hearing each other.
  const prefix = `ride:${createHmac('sha256', settings.authSecret).update('redis').digest('hex').slice(0, 8)}:`;
  const options = {
    lazyConnect: true,
    connectTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
    retryStrategy: () => RETRY_MS,
  };
  const commands = new Redis(url, { ...options, enableOfflineQueue: false, maxRetriesPerRequest: 0 });
  const subscriber = new Redis(url, { ...options, maxRetriesPerRequest: null });
  const connections = [commands, subscriber];

  let lastError: Error | undefined;
  for (const connection of connections) connection.on('error', (error: Error) => (lastError = error));
  await Promise.all(connections.map((connection) => connection.connect())).catch((error: Error) => {
    for (const connection of connections) connection.disconnect();
    throw new StartError(`REDIS_URL: cannot use Redis (${(lastError ?? error).message})`);
  });

  let isUp = true;
  const listeners: ((isUp: boolean) => void)[] = [];
  function noteStatus(): void {
    if (isUp === connections.every(({ status }) => status === 'ready')) return;
    isUp = !isUp;
    if (isUp) log.info('Redis is back');
    else log.error({ err: lastError }, 'Redis is unavailable');
    for (const listener of listeners) listener(isUp);
  }
  for (const connection of connections) connection.on('ready', noteStatus).on('close', noteStatus);

  const senders: (() => unknown)[] = [];
  async function sendBatch(): Promise<void> {
    writeTogether(commands.stream);
    await Promise.allSettled(senders.map((send) => send()));
  }
  jobs.every('send a batch to Redis', BATCH_PAUSE_MS, sendBatch);
  // A connection that only listens would never notice that Redis has gone silent.
  jobs.every('ping Redis', HEARTBEAT_PAUSE_MS, () => {
    if (isUp) void Promise.allSettled(connections.map((connection) => connection.ping()));
  });

  return {
    commands,
    subscriber,
    prefix,
    publish(channel, message) {
      writeTogether(commands.stream);
      commands.publish(channel, message).catch(() => undefined);
    },
    isUp: () => isUp,
    onChange: (listener) => void listeners.push(listener),
    inEachBatch: (send) => void senders.push(send),
    sendBatch,
    async close() {
      await sendBatch();
      for (const connection of connections) connection.off('close', noteStatus).disconnect();
    },
  };
}
