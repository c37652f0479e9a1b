import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type {
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { phone } from './system';

// The native halves of the libraries that a shift depends on. Each rule names the source file that it was read in.

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export function appState(): object {
  return {
    get currentState(): string {
      return phone.appState;
    },
    addEventListener: jest.fn((_event: string, listener: (state: string) => void) =>
      subscribe(phone.process.appStateListeners, listener),
    ),
  };
}

export function netInfo(): object {
  const report = (): void =>
    phone.process.networkListeners.forEach((listener) => listener({ isConnected: phone.hasNetwork }));
  return {
    configure: jest.fn(),
    addEventListener: jest.fn(
      (listener: () => void) => subscribe(phone.process.networkListeners, listener).remove,
    ),
    refresh: async () => report(),
  };
}

export function taskManager(): object {
  return { defineTask: (name: string, task: () => Promise<void>) => phone.process.tasks.set(name, task) };
}

export function location(): object {
  // LocationModule.kt, EXBaseLocationRequester.m: an approximate position counts as granted.
  async function permission(): Promise<object> {
    const isPrecise = phone.locationAccess === 'precise';
    const details =
      Platform.OS === 'android'
        ? { android: { accuracy: isPrecise ? 'fine' : 'coarse' } }
        : { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } };
    return { granted: phone.locationAccess !== 'refused', ...details };
  }
  return {
    Accuracy: { High: 4, Highest: 5 },
    ActivityType: { AutomotiveNavigation: 2 },
    hasServicesEnabledAsync: jest.fn(async () => true),
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    watchPositionAsync: jest.fn(async (_options: object, report: (location: LocationObject) => void) => {
      if (phone.hasGps) report(phone.location());
      return subscribe(phone.process.watchers, report);
    }),
    // LocationModule.kt: without the background permission it takes a foreground service, started from the front.
    startLocationUpdatesAsync: jest.fn(async (name: string, options: LocationTaskOptions) => {
      if (phone.locationAccess === 'refused') throw new Error('Not authorized to use location services');
      if (Platform.OS === 'android' && (!options.foregroundService || phone.appState !== 'active')) {
        throw new Error('The foreground service could not be started');
      }
      phone.locationTask = { name, options };
    }),
    // TaskService.java
    stopLocationUpdatesAsync: jest.fn(async (name: string) => {
      if (phone.locationTask?.name !== name) throw new Error(`Task '${name}' not found`);
      phone.locationTask = null;
    }),
    hasStartedLocationUpdatesAsync: async (name: string) => phone.locationTask?.name === name,
  };
}

export function notifications(): object {
  const permission = async (): Promise<object> => ({ granted: phone.allowsNotifications });
  return {
    AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { ALARM: 4 },
    AndroidNotificationPriority: { MAX: 'max' },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: (handler: NotificationHandler) => (phone.process.notificationHandler = handler),
    // AndroidXNotificationsChannelManager.java: the reply is the channel as it stands, and one that exists keeps its settings.
    setNotificationChannelAsync: jest.fn(async (id: string, channel: NotificationChannelInput) => {
      if (Platform.OS !== 'android') return null;
      if (!phone.channels.has(id)) phone.channels.set(id, channel);
      return phone.channels.get(id);
    }),
    getPermissionsAsync: jest.fn(permission),
    requestPermissionsAsync: jest.fn(permission),
    // ExpoSchedulingDelegate.kt, ExpoPresentationDelegate.kt: an identifier replaces its like, shown or to come.
    scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
      const { seconds } = request.trigger as { seconds?: number };
      if (seconds) phone.scheduled.set(request.identifier!, { request, at: Date.now() + seconds * 1000 });
      else await phone.present(request);
    }),
    cancelScheduledNotificationAsync: async (id: string) => void phone.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
    dismissNotificationAsync: async (id: string) => void phone.tray.delete(id),
    dismissAllNotificationsAsync: jest.fn(async () => phone.tray.clear()),
  };
}

export function audio(): object {
  return {
    setAudioModeAsync: async () => undefined,
    createAudioPlayer(): object {
      const { players } = phone.process;
      const player = {
        // AudioModule.kt, AudioModule.swift: without the background mode, nothing plays behind another app.
        play: (): void => void (phone.appState === 'active' && players.add(player)),
        pause: (): void => void players.delete(player),
        release: jest.fn(),
      };
      return player;
    },
  };
}
