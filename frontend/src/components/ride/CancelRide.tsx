import type { Ride } from '@ride-hailing/domain/api/rides';
import { FREE_CANCELLATION_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-time';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { ApiError, failedWith } from '../../services/api-error';
import { useIsOffline } from '../../store/connection';
import { useLivePosition } from '../../store/live-position';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Text } from '../kit/Text';
import { cancelTerms, type CancelTerms } from './cancel-terms';
import { useCancellation } from './use-cancellation';

/** The cancel button of an accepted ride, with the free time that is left or the fee beneath it. */
export function CancelRide({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);
  const terms = cancelTerms(ride, useLivePosition.getState().position, now);
  const freeLeftMs = Date.parse(ride.acceptedAt ?? ride.createdAt) + FREE_CANCELLATION_MS - now;
  return (
    <>
      <Button
        label={t('ride.cancel.button')}
        variant="danger"
        compact
        disabled={isOffline}
        onPress={() => setIsAsking(true)}
      />
      <Text variant="label" color="secondary" centered numeric>
        {terms === 'free'
          ? t('ride.cancel.freeFor', { time: format.timer(freeLeftMs / SECOND_MS) })
          : t(`ride.cancel.${terms}`, { amount: format.money(ride.rates.minimumFare, ride.currency) })}
      </Text>
      {isAsking && <CancelQuestion ride={ride} terms={terms} onClose={() => setIsAsking(false)} />}
    </>
  );
}

interface CancelQuestionProps {
  ride: Ride;
  terms: CancelTerms;
  onClose: () => void;
}

function CancelQuestion({ ride, terms, onClose }: CancelQuestionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutate, isPending, error } = useCancellation(ride.id);
  // The server's word outranks this phone's reckoning, until that reckoning moves on.
  const [demanded, setDemanded] = useState<{ fee: number; despite: CancelTerms } | null>(null);
  const reckonedFee = terms === 'fee' ? ride.rates.minimumFare : undefined;
  const fee = demanded?.despite === terms ? demanded.fee : reckonedFee;
  const amount = format.money(fee ?? 0, ride.currency);
  const askAgainWithFee = (refusal: Error): void => {
    if (refusal instanceof ApiError && refusal.details.fee !== undefined) {
      setDemanded({ fee: refusal.details.fee, despite: terms });
    }
  };
  return (
    <Dialog
      title={t('ride.cancel.question')}
      message={t(`ride.cancel.${fee === undefined ? terms : 'fee'}`, { amount })}
      confirmLabel={fee === undefined ? t('ride.cancel.confirm') : t('ride.cancel.confirmFee', { amount })}
      onConfirm={() => mutate(fee !== undefined, { onError: askAgainWithFee })}
      cancelLabel={t('ride.cancel.keep')}
      onCancel={onClose}
      destructive
      busy={isPending}
      error={error && !failedWith(error, 'CANCELLATION_FEE_APPLIES') ? errorText(error) : undefined}
    />
  );
}
