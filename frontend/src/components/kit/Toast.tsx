import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { errorText } from '../../i18n/error-text';
import { colors, floating, radius, space } from '../../theme/theme';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { MapOverlay } from './MapOverlay';
import { Text } from './Text';

const SHOWN_MS = 4000;
const SIGNS = {
  success: { name: 'checkmark-circle', fill: colors.action },
  info: { name: 'information-circle', fill: colors.surface },
  error: { name: 'alert-circle', fill: colors.danger },
} as const;

interface Toast {
  message: string;
  kind: keyof typeof SIGNS;
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows one line at the top for a few seconds, in place of any earlier one. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToast.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(errorText(error), 'error');
}

export function ToastHost(): ReactElement | null {
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <MapOverlay>
      <Appear key={toast.message} role="alert" fromY={-80} style={styles.toast}>
        <Icon {...SIGNS[toast.kind]} />
        <Text variant="caption" color="inverse" style={styles.message}>
          {toast.message}
        </Text>
      </Appear>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
