/* eslint-disable @typescript-eslint/no-require-imports -- each process loads its modules afresh */
import type * as Testing from '@testing-library/react-native';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { AppProcess, phone } from './system';

const IS_ANDROID = Platform.OS === 'android';
/** TaskService.java: how long pending calls keep timers running, and how long an app with no screen outlives the last. */
const KEEP_ALIVE_MS = 600_000;
const HEADLESS_GRACE_MS = 2000;

type Storage = typeof import('@react-native-async-storage/async-storage').default;

/** One run of the app's JavaScript. */
class Run {
  isHeadless = true;
  pendingCalls = 0;
  /** When the pending calls last went from none to one, or back. */
  callsChangedAt = Date.now();
  readonly overdue = new Map<unknown, () => void>();
}

/** Starts, backgrounds and kills the real entry file, as the two systems do. Create it under Jest's fake timers. */
export class LifeCycle {
  /** How many times the entry file has been run. */
  launches = 0;
  private run: Run | null = null;
  private disk: [string, string][] = [];
  private readAt = -Infinity;

  /** `closeConnections` ends a dead process's connections, and resolves once it has heard so. */
  constructor(private readonly closeConnections: () => Promise<void>) {
    this.gateTimers();
    // Events come off a real network at any moment, so React schedules its own work, as on a phone.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  }

  /** Testing Library, for the process that is running. */
  get ui(): typeof Testing {
    return require('@testing-library/react-native/pure');
  }

  get isRunning(): boolean {
    return this.run !== null;
  }

  /** A tap on the icon or on a notification. */
  async open(): Promise<void> {
    if (!this.run) phone.appState = 'active';
    const run = this.run ?? (await this.launch());
    if (run.isHeadless) this.ui.render(createElement(require('../../App').App));
    run.isHeadless = false;
    await this.act(() => phone.setAppState('active'));
  }

  /** Another app comes in front, or the screen locks. */
  leave(): Promise<void> {
    return this.act(() => phone.setAppState('background'));
  }

  /** The system takes the process back. Nothing of the app's runs on the way out. */
  async kill(): Promise<void> {
    const storage = this.storage();
    this.disk = (await storage.multiGet(await storage.getAllKeys())) as [string, string][];
    this.run = null;
    await this.act(this.closeConnections);
    phone.process = new AppProcess();
    phone.appState = 'background';
  }

  /** NetInfo's README: iOS tells an app in the background nothing. */
  setNetwork(hasNetwork: boolean): Promise<void> {
    phone.hasNetwork = hasNetwork;
    const listeners = IS_ANDROID || phone.appState === 'active' ? [...phone.process.networkListeners] : [];
    return this.act(() => listeners.forEach((listener) => listener({ isConnected: hasNetwork })));
  }

  async passSecond(): Promise<void> {
    await this.act(() => jest.advanceTimersByTime(1000));
    const { run } = this;
    const isIdle = run?.pendingCalls === 0 && Date.now() - run.callsChangedAt >= HEADLESS_GRACE_MS;
    // RNHeadlessAppLoader.kt
    if (IS_ANDROID && run?.isHeadless && isIdle) await this.kill();
    if (phone.hasGps) await this.sense();
  }

  /** Lets the app act on an event, and fires the timers that it has unfrozen. */
  async act(work: () => unknown): Promise<void> {
    await work();
    for (const [id, fire] of this.run?.overdue ?? []) {
      if (this.runsTimers() && this.run?.overdue.delete(id)) fire();
    }
    await nextTurn();
  }

  private async sense(): Promise<void> {
    // LocationModule.kt: a watch stops behind another app.
    if (phone.appState === 'active')
      await this.act(() => phone.process.watchers.forEach((report) => report(phone.location())));
    const task = phone.locationTask;
    if (!task || (IS_ANDROID && Date.now() - this.readAt < (task.options.timeInterval ?? 0))) return;
    // EXLocationTaskConsumer.m pauses at rest unless told not to, and while-in-use access never relaunches an iPhone's app.
    const isPaused = phone.coords.speed === 0 && task.options.pausesUpdatesAutomatically !== false;
    if (!IS_ANDROID && (isPaused || !this.run)) return;
    this.readAt = Date.now();
    const run = this.run ?? (await this.launch());
    const call = phone.process.tasks.get(task.name);
    // TaskManager.ts drops a task that the entry file has not defined.
    if (!call) return void (phone.locationTask = null);
    if (run.pendingCalls++ === 0) run.callsChangedAt = Date.now();
    await this.act(() => {
      void call({ data: { locations: [phone.location()] } }).finally(() => {
        if (--run.pendingCalls === 0) run.callsChangedAt = Date.now();
      });
    });
  }

  private storage(): Storage {
    return require('@react-native-async-storage/async-storage');
  }

  private async launch(): Promise<Run> {
    if (this.launches++ > 0) jest.resetModules();
    await this.storage().multiSet(this.disk);
    this.run = new Run();
    require('../../../index');
    return this.run;
  }

  /** JavaTimerManager.kt pauses with the activity, unless a task is running. iOS suspends an app that is not locating. */
  private runsTimers(): boolean {
    if (phone.appState === 'active') return true;
    if (!IS_ANDROID) return phone.locationTask !== null;
    return !!this.run?.pendingCalls && Date.now() - this.run.callsChangedAt < KEEP_ALIVE_MS;
  }

  /** A frozen timer fires late, and a dead process's never. */
  private gateTimers(): void {
    const timers = globalThis as unknown as Record<string, (...values: unknown[]) => unknown>;
    for (const kind of ['Timeout', 'Interval']) {
      const [set, clear] = [timers[`set${kind}`]!, timers[`clear${kind}`]!];
      timers[`set${kind}`] = (callback, delayMs, ...values): unknown => {
        const owner = this.run;
        const fire = (): void => (callback as (...given: unknown[]) => void)(...values);
        const id: unknown = set(() => {
          if (!owner || owner !== this.run) clear(id);
          else if (this.runsTimers()) fire();
          else owner.overdue.set(id, fire);
        }, delayMs);
        return id;
      };
      timers[`clear${kind}`] = (id): void => {
        this.run?.overdue.delete(id);
        clear(id);
      };
    }
  }
}
