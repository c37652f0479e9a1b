/** NetInfo listens to `navigator.connection` in Chromium, where these two events are the dependable signal. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  const reportNow = (): void => report(navigator.onLine);
  window.addEventListener('online', reportNow);
  window.addEventListener('offline', reportNow);
  reportNow();
  return () => {
    window.removeEventListener('online', reportNow);
    window.removeEventListener('offline', reportNow);
  };
}

/** A browser's events are never missed. */
export function refreshNetwork(): void {}
