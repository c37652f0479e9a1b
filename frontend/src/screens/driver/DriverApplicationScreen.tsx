import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/kit/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { DriverHomeScreen } from './DriverHomeScreen';

/** Driver home with a way back, for a driver who cannot switch to driver mode. */
export function DriverApplicationScreen({ navigation }: ScreenProps<'DriverApplication'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={t('account.driverApplication')} onBack={navigation.goBack} scrolls={false}>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <DriverHomeScreen />
      </SafeAreaInsetsContext>
    </Screen>
  );
}
