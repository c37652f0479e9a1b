import { restoreLanguage } from '../i18n/language';
// Only late screens use this store, and it must exist when the others are read back.
import '../store/cash-statement';
import { useSession } from '../store/session';
import { restoreSavedStores } from '../store/session-stores';
import { watchConnectivity } from './connectivity';
import { runDriverDuties } from './driver/duties';
import { runLiveSession } from './live-session';
import { keepQueriesSaved } from './query-client';
import { stopAll } from './stop-all';

interface Services {
  /** Resolves once what the phone saved has been read back. */
  ready: Promise<void>;
  stop: () => void;
}

let running: Services | undefined;
let holders = 0;

/** Runs a service for as long as `keyOf` gives a value, and afresh when that value changes. */
function runFor(keyOf: () => string | undefined, run: () => () => void): () => void {
  let key: string | undefined;
  let stop: (() => void) | undefined;
  function follow(): void {
    if (keyOf() === key) return;
    key = keyOf();
    stop?.();
    stop = key === undefined ? undefined : run();
  }
  follow();
  return stopAll([useSession.subscribe(follow), (): void => stop?.()]);
}

function userId(): string | undefined {
  return useSession.getState().user?.id;
}

function driverId(): string | undefined {
  return useSession.getState().user?.isDriver ? userId() : undefined;
}

function startServices(): Services {
  const [stopSaving, queriesRestored] = keepQueriesSaved();
  const stops = [watchConnectivity(), stopSaving];
  const services: Services = {
    ready: Promise.allSettled([restoreSavedStores(), restoreLanguage(), queriesRestored]).then(() => {
      if (running === services) stops.push(runFor(driverId, runDriverDuties), runFor(userId, runLiveSession));
    }),
    stop: stopAll(stops),
  };
  return services;
}

/**
 * What keeps the phone in step with the server. It needs no screen, and runs while anything holds it: the screens,
 * or a driver's shift, which outlives them.
 */
export function holdServices(): { ready: Promise<void>; release: () => void } {
  holders++;
  running ??= startServices();
  return {
    ready: running.ready,
    release(): void {
      if (--holders > 0) return;
      running?.stop();
      running = undefined;
    },
  };
}
