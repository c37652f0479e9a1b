import * as Notifications from 'expo-notifications';
import type { PushMessage } from './push-message';

const CHANNEL = 'rides';

export async function allowNotifications(channelName: string): Promise<boolean> {
  // With the app open the screen tells the rest, but an arrival is worth a sound.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isArrival = request.content.data?.status === 'ARRIVED';
      return {
        shouldShowBanner: isArrival,
        shouldShowList: isArrival,
        shouldPlaySound: isArrival,
        shouldSetBadge: false,
      };
    },
  });
  // Android asks for the permission only once a channel exists. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces the ride's earlier notification. */
export async function showNotification({ rideId, status, title, body }: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: rideId,
    content: { title, body, sound: true, data: { status } },
    trigger: { channelId: CHANNEL },
  });
}

export async function clearNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
