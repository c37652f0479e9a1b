// expo-notifications cannot show a local alert in a browser, so updates appear on screen only.

export async function allowNotifications(): Promise<boolean> {
  return false;
}

export async function showNotification(): Promise<void> {}

export async function clearNotifications(): Promise<void> {}
