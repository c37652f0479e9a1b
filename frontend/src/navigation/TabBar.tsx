import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/kit/Icon';
import { Tappable } from '../components/kit/Tappable';
import { Text } from '../components/kit/Text';
import type { Messages } from '../i18n/catalogue';
import { colors, column, radius, space } from '../theme/theme';
import type { TabRoutes } from './routes';

interface Tab {
  label: keyof Messages['common']['tabs'];
  icon: IconName;
  activeIcon: IconName;
}

const TABS: Record<keyof TabRoutes, Tab> = {
  Home: { label: 'ride', icon: 'car-outline', activeIcon: 'car' },
  Trips: { label: 'trips', icon: 'time-outline', activeIcon: 'time' },
  DriverHome: { label: 'drive', icon: 'navigate-outline', activeIcon: 'navigate' },
  Earnings: { label: 'earnings', icon: 'wallet-outline', activeIcon: 'wallet' },
  Account: { label: 'account', icon: 'person-outline', activeIcon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon, activeIcon } = TABS[route.name as keyof TabRoutes];
          const isActive = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View style={[styles.pill, pressed && styles.pressed, isActive && styles.active]}>
                    <Icon
                      name={isActive ? activeIcon : icon}
                      size={22}
                      color={isActive ? 'ink' : 'secondary'}
                    />
                  </View>
                  <Text variant="label" color={isActive ? 'ink' : 'secondary'} maxFontSizeMultiplier={1.3}>
                    {t(`common.tabs.${label}`)}
                  </Text>
                </>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: colors.muted },
  active: { backgroundColor: colors.action },
});
