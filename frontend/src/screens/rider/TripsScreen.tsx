import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadFailure } from '../../components/kit/EmptyState';
import { IconButton } from '../../components/kit/IconButton';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { showErrorToast } from '../../components/kit/Toast';
import { TripList } from '../../components/trips/TripList';
import { useHistory } from '../../hooks/server-data';

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory();
  // Apart from the query's own state, so that only the rider's request shows a spinner or an error.
  const refresh = useMutation({
    mutationFn: () => history.refetch({ throwOnError: true }),
    onError: showErrorToast,
  });

  if (history.data?.length) {
    return (
      <Screen
        title={t('trips.title')}
        scrolls={false}
        trailing={
          <IconButton
            icon="refresh"
            label={t('trips.refresh')}
            disabled={refresh.isPending}
            onPress={refresh.mutate}
          />
        }
      >
        <TripList history={history} isRefreshing={refresh.isPending} onRefresh={refresh.mutate} />
      </Screen>
    );
  }
  return (
    <Screen title={t('trips.title')}>
      {history.data ? (
        <EmptyState
          icon="time-outline"
          tone="green"
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage')}
          action={{ label: t('trips.book'), onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) }}
        />
      ) : history.error ? (
        <LoadFailure error={history.error} onRetry={() => void history.refetch()} />
      ) : (
        <Skeleton rows={3} height={160} />
      )}
    </Screen>
  );
}
