import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Jobs } from './jobs';
import type { Log } from './log';
import type { Realtime } from './realtime';
import type { Settings } from './settings';

export interface PlatformContext {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Database;
  bus: Bus;
  jobs: Jobs;
  io: Realtime;
}
