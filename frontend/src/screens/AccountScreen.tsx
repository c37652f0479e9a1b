import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceRows } from '../components/account/BalanceRows';
import { DriverEntry } from '../components/account/DriverEntry';
import { LanguageRow } from '../components/account/LanguageRow';
import { LeaveRows } from '../components/account/LeaveRows';
import { ProfileCard } from '../components/account/ProfileCard';
import { countryName } from '../components/auth/countries';
import { SavedPlaceSettings } from '../components/booking/SavedPlaces';
import { ListRow } from '../components/kit/ListRow';
import { Screen } from '../components/kit/Screen';
import { Section } from '../components/kit/Section';
import { Text } from '../components/kit/Text';
import { useAccount } from '../hooks/server-data';
import { refreshQueries } from '../services/query-client';
import { useSession } from '../store/session';

// A tab stays mounted, while balances and a driver's status change elsewhere.
function reloadAccount(): void {
  void refreshQueries('account');
}

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccount();
  const mode = useSession((state) => state.mode);
  useFocusEffect(reloadAccount);
  if (!user) return null;

  return (
    <Screen title={t('account.title')}>
      <ProfileCard user={user} />
      {user.driverStatus && <DriverEntry status={user.driverStatus} />}
      <Section title={t('account.payments')}>
        <BalanceRows balances={user.balances} />
        <ListRow
          icon="receipt-outline"
          title={t('balance.open')}
          chevron
          onPress={() => navigation.navigate('Balance', { role: mode })}
        />
        <ListRow
          icon="card-outline"
          title={t('payments.title')}
          chevron
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <ListRow
          icon="gift-outline"
          title={t('referral.title')}
          chevron
          onPress={() => navigation.navigate('Referral')}
        />
      </Section>
      <Section title={t('account.places.title')}>
        <SavedPlaceSettings />
      </Section>
      <Section title={t('account.settings')}>
        <ListRow icon="earth-outline" title={t('account.country')} value={countryName(user.countryCode)} />
        <LanguageRow />
        <LeaveRows />
      </Section>
      <Text variant="label" color="secondary" centered>
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
