/** A browser logs an error for vibration on a page that has had no tap yet, as after a reload. */
export function buzz(): () => void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.([400, 200, 400]);
  return () => undefined;
}
