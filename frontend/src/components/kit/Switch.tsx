import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme/theme';
import { Tappable } from './Tappable';

interface SwitchProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** Drawn here because the platform's switch is under 44 points, and half that in a browser. */
export function Switch({ label, on, onChange }: SwitchProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      action={label}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.track, on && styles.on]}>
          <View style={[styles.thumb, pressed && styles.stretched]} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.idle },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.surface },
  stretched: { width: 32 },
});
