import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, textColors } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

const DIAMETER = 124;

const PAINTS = {
  ready: { fill: colors.action, pressed: colors.actionPressed, outline: colors.action, text: 'ink' },
  online: { fill: colors.surface, pressed: colors.muted, outline: colors.ink, text: 'ink' },
  blocked: { fill: colors.muted, pressed: colors.muted, outline: colors.border, text: 'secondary' },
} as const;

interface OnlineToggleProps {
  state: keyof typeof PAINTS;
  busy: boolean;
  onPress: () => void;
}

export function OnlineToggle({ state, busy, onPress }: OnlineToggleProps): ReactElement {
  const { t } = useTranslation();
  const { fill, pressed: held, outline, text } = PAINTS[state];
  const label = t(state === 'online' ? 'driver.home.goOffline' : 'driver.home.goOnline');
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={state === 'online'}
      action={label}
      aria-busy={busy}
      disabled={state === 'blocked' || busy}
      onPress={onPress}
      style={({ pressed }) => [styles.disc, { backgroundColor: pressed ? held : fill, borderColor: outline }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={28} color={textColors[text]} />
      ) : (
        <Icon name="power" size={28} color={text} />
      )}
      <Text variant="strong" color={text} centered maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.round,
    borderWidth: 2,
  },
  label: { lineHeight: 20 },
});
