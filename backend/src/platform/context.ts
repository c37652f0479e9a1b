import type { Registry } from 'prom-client';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Jobs } from './jobs';
import type { Log } from './log';
import type { Counters } from './rate-limits';
import type { RedisLink } from './redis/link';
import type { Settings } from './settings';
import type { Realtime } from './socket-types';

/** What exists before anyone can be signed in. */
export interface NodeContext {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Database;
  bus: Bus;
  jobs: Jobs;
  counters: Counters;
  metrics: Registry;
  /** Only where several nodes serve as one. */
  redis?: RedisLink;
}

export interface PlatformContext extends NodeContext {
  io: Realtime;
}
