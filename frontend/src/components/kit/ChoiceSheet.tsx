import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/theme';
import { ChoiceCard } from './ChoiceCard';
import { ModalSheet } from './ModalSheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; leading?: ReactNode; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A short list that closes on a choice. */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>): ReactElement {
  const { title, options, value, onChange, onClose } = props;
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Stack role="radiogroup" aria-label={title} gap="sm">
        {options.map((option) => (
          <ChoiceCard
            key={option.value}
            selected={option.value === value}
            style={styles.option}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          >
            {option.leading}
            <Text style={styles.label}>{option.label}</Text>
            {option.detail ? (
              <Text color="secondary" numeric>
                {option.detail}
              </Text>
            ) : null}
          </ChoiceCard>
        ))}
      </Stack>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, paddingHorizontal: space.lg },
  label: { flex: 1 },
});
