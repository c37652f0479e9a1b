import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { space } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Skeleton } from '../kit/Skeleton';
import { ListCell } from './ListCell';
import { TripOutline } from './TripOutline';

interface TripListProps {
  history: UseInfiniteQueryResult<Ride[]>;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function TripList({ history, isRefreshing, onRefresh }: TripListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadMore = (): void => {
    if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <FlashList
      data={history.data}
      keyExtractor={(ride) => ride.id}
      renderItem={({ item: ride }) => (
        <Card style={styles.card} onPress={() => navigation.navigate('TripDetail', { rideId: ride.id })}>
          <TripOutline ride={ride} />
        </Card>
      )}
      CellRendererComponent={ListCell}
      // A new trip belongs in view at the top, not scrolled away above the old first one.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={loadMore}
      ListFooterComponent={
        history.isFetchNextPageError && !history.isFetching ? (
          <Notice
            message={errorText(history.error)}
            action={{ label: t('common.retry'), onPress: loadMore }}
          />
        ) : history.hasNextPage ? (
          <Skeleton height={120} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  card: { marginBottom: space.md },
});
