import type { Role } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { BalanceRows } from '../components/account/BalanceRows';
import { HeldRides } from '../components/balance/HeldRides';
import { MovementCard } from '../components/balance/MovementCard';
import { BalanceCard } from '../components/driver/BalanceCard';
import { Button } from '../components/kit/Button';
import { EmptyState, LoadFailure } from '../components/kit/EmptyState';
import { Notice } from '../components/kit/Notice';
import { Screen } from '../components/kit/Screen';
import { Section } from '../components/kit/Section';
import { Skeleton } from '../components/kit/Skeleton';
import { Stack } from '../components/kit/Stack';
import { Text } from '../components/kit/Text';
import { useAccount, useBalanceHistory, useCity, useDriverProfile, useEarnings } from '../hooks/server-data';
import { errorText } from '../i18n/error-text';
import type { ScreenProps } from '../navigation/routes';
import { refreshQueries } from '../services/query-client';

/** A rider's or a driver's balance, and all that moved it. */
export function BalanceScreen({ navigation, route }: ScreenProps<'Balance'>): ReactElement {
  const onBack = navigation.goBack;
  return route.params.role === 'DRIVER' ? (
    <DriverHistory onBack={onBack} />
  ) : (
    <History role="RIDER" onBack={onBack} />
  );
}

/** In the city's time, as Earnings is. */
function DriverHistory({ onBack }: Pick<HistoryProps, 'onBack'>): ReactElement {
  const city = useCity(useDriverProfile().data?.cityId);
  return <History role="DRIVER" timeZone={city?.timeZone} onBack={onBack} />;
}

interface HistoryProps {
  role: Role;
  timeZone?: string;
  onBack: () => void;
}

function History({ role, timeZone, onBack }: HistoryProps): ReactElement {
  const { t } = useTranslation();
  const history = useBalanceHistory(role);
  const pages = history.data?.pages;
  const movements = pages?.flatMap((page) => page.items) ?? [];
  const refresh = (): void => void refreshQueries('balance', 'account', 'earnings');

  return (
    <Screen
      title={t('balance.open')}
      onBack={onBack}
      refreshControl={<RefreshControl refreshing={history.isRefetching} onRefresh={refresh} />}
    >
      {role === 'DRIVER' ? <DriverBalances /> : <RiderBalances />}
      <HeldRides rides={pages?.[0]?.heldRides ?? []} timeZone={timeZone} />
      {!pages &&
        (history.error ? (
          <LoadFailure error={history.error} onRetry={refresh} />
        ) : (
          <Skeleton rows={3} height={88} />
        ))}
      {pages && movements.length === 0 && !history.hasNextPage && (
        <EmptyState
          icon="wallet-outline"
          title={t('balance.empty')}
          message={t(`balance.emptyHint.${role}`)}
        />
      )}
      {movements.length > 0 && (
        <Section title={t('balance.movements')}>
          <Stack gap="sm">
            {movements.map((movement) => (
              <MovementCard key={movement.id} movement={movement} role={role} timeZone={timeZone} />
            ))}
          </Stack>
        </Section>
      )}
      {pages && history.error && <Notice message={errorText(history.error)} />}
      {history.hasNextPage && (
        <Button
          label={t('balance.earlier')}
          variant="muted"
          compact
          busy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

function RiderBalances(): ReactElement {
  const { t } = useTranslation();
  const balances = useAccount()?.balances ?? [];
  if (balances.every(({ amount }) => amount === 0))
    return <Text color="secondary">{t('balance.level')}</Text>;
  return <BalanceRows balances={balances} />;
}

function DriverBalances(): ReactElement[] {
  return (useEarnings().data?.balances ?? []).map((balance) => (
    <BalanceCard key={balance.currency} balance={balance} />
  ));
}
