import { Mutex } from 'async-mutex';
import type { PlatformContext } from './context';

const SAFETY_RELOAD_MS = 60_000;

/** A small, rarely edited table that each node keeps in memory. */
export interface TableCopy<Contents> {
  current(): Contents;
  /** Call after committing an edit. This node is up to date when it resolves, and the others follow. */
  announceEdit(): Promise<void>;
}

declare module './bus' {
  interface BusEvents {
    'table-edited': { table: string };
  }
}

export async function keepTableCopy<Contents>(
  { bus, jobs }: Pick<PlatformContext, 'bus' | 'jobs'>,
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
  bus.subscribe('bus-restored', () => void jobs.start(job, reload));
  jobs.every(job, SAFETY_RELOAD_MS, reload);

  return {
    current: () => contents,
    announceEdit() {
      bus.publish('table-edited', { table });
      return loading.waitForUnlock();
    },
  };
}
