import { Mutex } from 'async-mutex';
import type { PlatformContext } from './context';

const SAFETY_RELOAD_MS = 60_000;

/** A small, rarely edited table kept in memory. */
export interface TableCopy<Contents> {
  current(): Contents;
  /** Call after committing an edit. The copy is up to date when it resolves. */
  announceEdit(): Promise<void>;
}

export async function keepTableCopy<Contents>(
  { bus, jobs, redis }: Pick<PlatformContext, 'bus' | 'jobs' | 'redis'>,
  table: string,
  load: () => Promise<Contents>,
): Promise<TableCopy<Contents>> {
  let contents = await load();
  // One load at a time, so that an older read cannot land last.
  const loading = new Mutex();
  const reload = (): Promise<void> => loading.runExclusive(async () => void (contents = await load()));
  const job = `reload ${table}`;

  bus.subscribe('table-edited', (edit) => {
    if (edit.table === table) void jobs.start(job, reload);
  });
  redis?.onChange((isUp) => isUp && jobs.start(job, reload));
  jobs.every(job, SAFETY_RELOAD_MS, reload);

  return {
    current: () => contents,
    announceEdit() {
      bus.publish('table-edited', { table });
      return loading.waitForUnlock();
    },
  };
}
