import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, textColors, typography } from '../../theme/theme';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder or the title already says it. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, labelHidden, hint, error, leading, trailing, style, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      {!labelHidden && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={textColors.secondary}
          selectionColor={colors.actionPressed}
          maxFontSizeMultiplier={1.6}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'red' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg - BORDER,
    borderRadius: radius.button,
    borderWidth: BORDER,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER,
    padding: 0,
    // No line height: iOS would push the text off centre.
    fontSize: typography.body.fontSize,
    fontWeight: typography.body.fontWeight,
    color: textColors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
