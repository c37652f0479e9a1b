import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { EarningsReport } from '../../components/driver/EarningsReport';
import { WeekStepper } from '../../components/driver/WeekStepper';
import { LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Segmented } from '../../components/kit/Segmented';
import { Skeleton } from '../../components/kit/Skeleton';
import { useCity, useDriverProfile, useEarnings } from '../../hooks/server-data';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const { data: earnings, error, isRefetching, refetch } = useEarnings(weeksAgo);
  const home = useCity(useDriverProfile().data?.cityId);
  const [picked, setPicked] = useState<Currency | null>(null);
  // Currencies are never added together, so a driver who earned in two looks at one at a time.
  const earned = [...(earnings?.week ?? []), ...(earnings?.balances ?? [])].map((entry) => entry.currency);
  const currencies = [...new Set(earned)];
  const currency = currencies.find((each) => each === picked) ?? currencies[0] ?? home?.currency;

  return (
    <Screen
      title={t('common.tabs.earnings')}
      refreshControl={<RefreshControl refreshing={isRefetching} onRefresh={refetch} />}
    >
      <WeekStepper weeksAgo={weeksAgo} earnings={earnings} onChange={setWeeksAgo} />
      {currency && currencies.length > 1 && (
        <Segmented
          label={t('driver.earnings.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setPicked}
        />
      )}
      {earnings && currency ? (
        <EarningsReport key={weeksAgo} earnings={earnings} currency={currency} />
      ) : error ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <Skeleton rows={4} height={88} />
      )}
    </Screen>
  );
}
