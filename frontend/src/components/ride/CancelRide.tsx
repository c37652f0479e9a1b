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
  const [asked, setAsked] = useState<CancelTerms | null>(null);
  const terms = cancelTerms(ride, useLivePosition.getState().position, now);
  const freeLeftMs = Date.parse(ride.acceptedAt ?? ride.createdAt) + FREE_CANCELLATION_MS - now;
  return (
    <>
      <Button
        label={t('ride.cancel.button')}
        variant="danger"
        compact
        disabled={isOffline}
        onPress={() => setAsked(terms)}
      />
      <Text variant="label" color="secondary" centered numeric>
        {terms === 'free'
          ? t('ride.cancel.freeFor', { time: format.timer(freeLeftMs / SECOND_MS) })
          : t(`ride.cancel.${terms}`, { amount: format.money(ride.rates.minimumFare, ride.currency) })}
      </Text>
      {asked && <CancelQuestion ride={ride} terms={asked} onClose={() => setAsked(null)} />}
    </>
  );
}

interface CancelQuestionProps {
  ride: Ride;
  /** As they stood when the question opened, so that the button never turns into a fee under a finger. */
  terms: CancelTerms;
  onClose: () => void;
}

function CancelQuestion({ ride, terms, onClose }: CancelQuestionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [fee, setFee] = useState(terms === 'fee' ? ride.rates.minimumFare : undefined);
  const { mutate, isPending, error } = useCancellation(ride.id);
  const amount = format.money(fee ?? 0, ride.currency);
  const askAgainWithFee = (refusal: Error): void => {
    if (refusal instanceof ApiError && refusal.details.fee !== undefined) setFee(refusal.details.fee);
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
