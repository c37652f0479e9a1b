import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme/theme';
import { noteSceneChange } from './settling';
import { Tappable } from './Tappable';

interface OverlayProps {
  label: string;
  onClose: () => void;
  placement: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** Dims the app under a dialog or a modal sheet. Back, Escape and a tap outside all ask to close it. */
export function Overlay({ label, onClose, placement, children }: OverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useLayoutEffect(() => noteSceneChange, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { justifyContent: placement, paddingTop: top + space.lg }]}
      >
        {children}
        <Tappable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, zIndex: 0 },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
