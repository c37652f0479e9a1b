import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type Tone } from '../../theme/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  /** Text, or nested `Text` where a part of it is marked. */
  title: ReactNode;
  subtitle?: string | null;
  icon?: IconName;
  /** Of the icon. A red row has a red title too. */
  tone?: Tone;
  /** Short text at the right. */
  value?: string;
  trailing?: ReactNode;
  /** Says that the row opens another screen. */
  chevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, tone, value, trailing, chevron, onPress } = props;
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text numberOfLines={2} color={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text variant="caption" color="secondary" numeric style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    // The pressed fill reaches past the text's margin, while the content stays aligned with it.
    marginHorizontal: -space.sm,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.muted },
  value: { maxWidth: '50%', textAlign: 'right' },
});
