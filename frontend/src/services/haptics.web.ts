/** Browsers log an error for vibration that no tap led to, so the web app has none. */
export function haptic(): void {}
