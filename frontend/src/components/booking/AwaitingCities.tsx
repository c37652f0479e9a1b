import type { ReactElement } from 'react';
import { useCities } from '../../hooks/server-data';
import { LoadFailure } from '../kit/EmptyState';
import { Screen } from '../kit/Screen';
import { Skeleton } from '../kit/Skeleton';

/** Stands in for a screen whose map has nowhere to start until the cities have loaded. */
export function AwaitingCities({ onBack }: { onBack: () => void }): ReactElement {
  const { error, refetch } = useCities();
  return (
    <Screen onBack={onBack}>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <Skeleton height={240} />}
    </Screen>
  );
}
