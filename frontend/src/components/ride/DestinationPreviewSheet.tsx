import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { DestinationPreview, Ride } from '@ride-hailing/domain/api/rides';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useJustChanged } from '../../hooks/use-just-changed';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { failedWith, isUnanswered } from '../../services/api-error';
import { changeDestination, previewDestination } from '../../services/api/rides';
import { RETRY_WHILE_BUSY } from '../../services/busy-retry';
import { useIsOffline } from '../../store/connection';
import { Button } from '../kit/Button';
import { ModalSheet } from '../kit/ModalSheet';
import { Notice } from '../kit/Notice';
import { Skeleton } from '../kit/Skeleton';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showToast } from '../kit/Toast';
import { RouteSummary } from './RouteSummary';

interface DestinationPreviewSheetProps {
  ride: Ride;
  destination: PlaceInput;
  onClose: () => void;
  onChanged: () => void;
}

/** What a new destination would cost and what becomes of the price limit, before the rider agrees to it. */
export function DestinationPreviewSheet(props: DestinationPreviewSheetProps): ReactElement {
  const { ride, destination, onClose, onChanged } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const preview = useQuery({
    // Start changes the terms, so it asks for a new preview.
    queryKey: ['destination-preview', ride.id, ride.startedAt, destination],
    queryFn: ({ signal }) => previewDestination(ride.id, destination, signal),
    gcTime: 0,
    ...RETRY_WHILE_BUSY,
    // A quote lapses, and a trip under way keeps adding to its fare.
    refetchInterval: MINUTE_MS,
    staleTime: Infinity,
  });
  const isUnread = useJustChanged(
    preview.data ? `${ride.startedAt} ${preview.data.estimateHigh}` : undefined,
  );
  const isOutdated = (error: unknown): boolean => failedWith(error, 'QUOTE_EXPIRED', 'WRONG_RIDE_STATUS');
  const change = useMutation({
    mutationFn: () =>
      changeDestination(ride.id, { destination, quoteId: preview.data?.quoteId ?? undefined }),
    onSuccess: () => {
      showToast(t('ride.change.done'));
      onChanged();
    },
    onError: (error) => isOutdated(error) && preview.refetch(),
  });
  const error = preview.error ?? change.error;
  const isUnchanged = preview.data?.isUnchanged === true;

  return (
    <ModalSheet
      title={t('ride.change.field')}
      onClose={onClose}
      footer={
        <>
          {!isUnchanged && (
            <Button
              label={t('ride.change.confirm')}
              disabled={!preview.isSuccess || isUnread || isOffline}
              busy={change.isPending}
              onPress={change.mutate}
            />
          )}
          <Button label={t('ride.change.other')} variant="link" compact onPress={onClose} />
        </>
      }
    >
      <RouteSummary
        pickup={ride.pickup}
        destination={{ label: destination.label ?? t('booking.pinnedPoint') }}
      />
      {isUnchanged && <Notice tone="green" icon="shield-checkmark" message={t('ride.change.same')} />}
      {preview.data && !isUnchanged && <NewPrice ride={ride} preview={preview.data} />}
      {!preview.data && !error && <Skeleton height={140} />}
      {error && (
        <Notice
          tone="red"
          message={error === change.error && isOutdated(error) ? t('ride.change.outdated') : errorText(error)}
          action={
            isUnanswered(preview.error) || failedWith(preview.error, 'BUSY')
              ? { label: t('common.retry'), onPress: preview.refetch }
              : undefined
          }
        />
      )}
    </ModalSheet>
  );
}

function NewPrice({ ride, preview }: { ride: Ride; preview: DestinationPreview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const before = format.money(ride.estimateHigh, ride.currency);
  const amount = format.money(preview.estimateHigh, ride.currency);
  return (
    <>
      <Stack gap="xs">
        <Text variant="caption" color="secondary">
          {t('ride.change.estimate')} · {format.distance(preview.distanceM)} ·{' '}
          {format.duration(preview.durationS)}
        </Text>
        <Text variant="display" numeric>
          {format.moneyRange(preview.estimateLow, preview.estimateHigh, ride.currency)}
        </Text>
      </Stack>
      {preview.quoteId || preview.isFlat ? (
        <Notice
          tone="green"
          icon="shield-checkmark"
          message={t(preview.isFlat ? 'ride.change.flat' : 'ride.change.capMoves', { amount, before })}
        />
      ) : (
        <Notice
          icon="warning"
          message={
            ride.destinationChanged
              ? t('ride.change.capGone')
              : t(ride.rates.flatFare ? 'ride.change.flatEnds' : 'ride.change.capLifts', { amount: before })
          }
        />
      )}
    </>
  );
}
