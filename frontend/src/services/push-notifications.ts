import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n/i18n';
import type { Alert, Tune } from './alerts/alert';
import { isAway } from './app-state';
import { createQueue } from './in-order';
import type { PushMessage } from './push-message';

const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;

const RIDER_CHANNEL = 'rides';
/** Android never changes the sound of a channel that exists, so a new tune needs a new id. */
const DRIVER_CHANNELS: Record<Tune, string> = { offer: 'offers', notice: 'driving' };

const inOrder = createQueue();

// With the app open the screen tells the rest, but an arrival is worth a sound. Android also asks here for a moment
// after the app has gone behind another, which is just when a ringing offer becomes a notification.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const isShown = isAway() || request.content.data?.event === 'ARRIVED';
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

/** Android asks for the permission only once a channel exists. */
async function askPermission(): Promise<boolean> {
  const ask = isAway() ? Notifications.getPermissionsAsync : Notifications.requestPermissionsAsync;
  return (await ask()).granted;
}

export async function allowNotifications(): Promise<boolean> {
  await Notifications.setNotificationChannelAsync(RIDER_CHANNEL, {
    name: i18n.t('ride.alerts.channel'),
    importance: AndroidImportance.HIGH,
  });
  return askPermission();
}

/** Whether an offer would ring behind another app. With `mayAsk`, it opens the system's dialog if it still can. */
export async function allowAlerts(mayAsk: boolean): Promise<boolean> {
  const channels = await Promise.all(
    (['offer', 'notice'] as const).map((tune) =>
      Notifications.setNotificationChannelAsync(DRIVER_CHANNELS[tune], {
        name: i18n.t(`shift.channels.${tune}`),
        importance: AndroidImportance.HIGH,
        sound: `${tune}.wav`,
        // At the alarm's volume, which a phone set to vibrate keeps.
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      }),
    ),
  );
  const isGranted = mayAsk ? await askPermission() : (await Notifications.getPermissionsAsync()).granted;
  // Android answers with the channel as the driver has set it, and iOS with null.
  return (
    isGranted && channels.every((channel) => !channel || channel.importance >= AndroidImportance.DEFAULT)
  );
}

function schedule(request: Notifications.NotificationRequestInput): void {
  inOrder(() => Notifications.scheduleNotificationAsync(request));
}

/** Replaces the ride's earlier notification. */
export function showNotification({ rideId, status, title, body }: PushMessage): void {
  schedule({
    identifier: rideId,
    content: { title, body, sound: true, data: { rideId, event: status } },
    trigger: { channelId: RIDER_CHANNEL },
  });
}

export function showAlert({ id, tune, title, body }: Alert): void {
  schedule({
    identifier: id,
    content: { title, body, sound: `${tune}.wav`, priority: Notifications.AndroidNotificationPriority.MAX },
    trigger: { channelId: DRIVER_CHANNELS[tune] },
  });
}

/** The system shows it, also if the app is suspended by then. It replaces one of the same id that is still to come. */
export function showLater(id: string, seconds: number, text: { title: string; body?: string }): void {
  schedule({
    identifier: id,
    content: { ...text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: RIDER_CHANNEL,
    },
  });
}

/** Takes it away with its sound, whether it is shown or still to come. */
export function dismissNotification(id: string): void {
  inOrder(() => Notifications.cancelScheduledNotificationAsync(id));
  inOrder(() => Notifications.dismissNotificationAsync(id));
}

export async function clearNotifications(): Promise<void> {
  await Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}
