// expo-notifications cannot show a local alert in a browser, so updates appear on screen only.

export async function allowNotifications(): Promise<boolean> {
  return false;
}

/** A driver's tab rings by itself. */
export async function allowAlerts(): Promise<boolean> {
  return true;
}

export function showNotification(): void {}

export function showLater(): void {}

export function dismissNotification(): void {}

export async function clearNotifications(): Promise<void> {}
