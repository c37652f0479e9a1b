import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type {
  Notification,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';

type Listener<Value> = (value: Value) => void;

/** What the app has handed to the libraries. It goes when the process does. */
export class AppProcess {
  readonly appStateListeners = new Set<Listener<string>>();
  readonly networkListeners = new Set<Listener<{ isConnected: boolean }>>();
  readonly watchers = new Set<Listener<LocationObject>>();
  readonly tasks = new Map<string, (body: { data: object }) => Promise<void>>();
  /** The sounds that it is playing. */
  readonly players = new Set<object>();
  notificationHandler?: NotificationHandler;
}

/** The phone as the libraries see it. It outlives the app's process. */
export class PhoneSystem {
  process = new AppProcess();
  readonly keychain = new Map<string, string>();

  appState: 'active' | 'background' = 'active';
  /** ExpoHandlingDelegate.kt goes by ProcessLifecycleOwner, which tells of a pause 700 ms after React Native does. */
  isLeaving = false;
  hasNetwork = true;
  hasGps = true;
  locationAccess: 'precise' | 'approximate' | 'refused' = 'precise';
  allowsNotifications = true;
  /** The Hôtel de Ville in Paris. */
  coords = { latitude: 48.8566, longitude: 2.3522, accuracy: 5, heading: 0, speed: 0 };

  /** expo-task-manager stores it, and restores it in the next process. */
  locationTask: { name: string; options: LocationTaskOptions } | null = null;
  channels = new Map<string, NotificationChannelInput>();
  scheduled = new Map<string, { request: NotificationRequestInput; at: number }>();
  tray = new Map<string, NotificationRequestInput>();

  reset(): void {
    Object.assign(this, new PhoneSystem(), { process: this.process, keychain: this.keychain });
  }

  location(): LocationObject {
    const accuracy = this.locationAccess === 'approximate' ? 2000 : this.coords.accuracy;
    return {
      coords: { ...this.coords, accuracy, altitude: null, altitudeAccuracy: null },
      timestamp: Date.now(),
    };
  }

  setAppState(state: 'active' | 'background'): void {
    this.appState = state;
    [...this.process.appStateListeners].forEach((listener) => listener(state));
  }

  /** With the app in front, the app's handler decides. */
  async present(request: NotificationRequestInput): Promise<void> {
    const isShown =
      (this.appState === 'background' && !this.isLeaving) ||
      (await this.process.notificationHandler?.handleNotification({ request } as Notification))
        ?.shouldShowBanner;
    if (this.allowsNotifications && isShown) this.tray.set(request.identifier!, request);
  }

  /** The notifications that are showing by now. */
  notifications(): NotificationRequestInput[] {
    for (const [id, { request, at }] of this.scheduled) {
      if (at <= Date.now() && this.scheduled.delete(id)) void this.present(request);
    }
    return [...this.tray.values()];
  }

  notificationTitles(): unknown[] {
    return this.notifications().map(({ content }) => content.title);
  }

  isPlaying(): boolean {
    return this.process.players.size > 0;
  }
}

const shared = globalThis as { phoneSystem?: PhoneSystem };

/** One for the test file, however often its modules are loaded afresh. */
export const phone = (shared.phoneSystem ??= new PhoneSystem());
