import * as Haptics from 'expo-haptics';

type Feel = 'tick' | 'success' | 'warning';

const EFFECTS: Record<Feel, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function haptic(feel: Feel): void {
  // A phone without a motor rejects.
  EFFECTS[feel]().catch(() => undefined);
}
