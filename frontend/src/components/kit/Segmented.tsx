import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed, chosen && styles.chosen]}
          >
            <Text variant="captionStrong" color={chosen ? 'inverse' : 'ink'} numberOfLines={1}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.muted },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.muted,
  },
  pressed: { backgroundColor: colors.border },
  chosen: { backgroundColor: colors.ink },
});
