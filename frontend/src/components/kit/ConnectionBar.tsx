import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme/theme';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';

/** Puts the Offline bar above the app, so that it covers no control. */
export function ConnectionBar({
  offline,
  children,
}: {
  offline: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (offline ? { ...insets, top: 0 } : insets), [insets, offline]);
  return (
    <View style={styles.fill}>
      {offline && (
        <Appear role="alert" fromY={-space.xxxl} style={[styles.bar, { paddingTop: insets.top + space.xs }]}>
          <Icon name="cloud-offline-outline" size={16} />
          <Text variant="captionStrong">{t('common.offline')}</Text>
        </Appear>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colors.arrived,
  },
});
