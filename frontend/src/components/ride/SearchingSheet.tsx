import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast } from '../kit/Toast';
import { isPriceAdjusted, QuotedPrice } from './QuotedPrice';
import type { RideSheetProps } from './ride-sheet-props';
import { RouteSummary } from './RouteSummary';
import { SearchProgress } from './SearchProgress';
import { useCancellation } from './use-cancellation';

export function SearchingSheet({ ride, onHeightChange }: RideSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancellation = useCancellation(ride.id);
  return (
    <Sheet
      restingShare={isPriceAdjusted(ride) ? 0.66 : 0.62}
      onHeightChange={onHeightChange}
      footer={
        <>
          <QuotedPrice ride={ride} place="footer" />
          <Button
            label={t('ride.searching.cancel')}
            variant="danger"
            disabled={isOffline}
            busy={cancellation.isPending}
            onPress={() => cancellation.mutate(false, { onError: showErrorToast })}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t('ride.searching.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('ride.searching.message')}
        </Text>
      </Stack>
      <SearchProgress requestedAt={ride.createdAt} />
      <RouteSummary pickup={ride.pickup} destination={ride.destination} lines={1} />
      <QuotedPrice ride={ride} place="body" />
    </Sheet>
  );
}
