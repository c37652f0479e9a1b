import type { Ride } from '@ride-hailing/domain/api/rides';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { billProvisionally } from '../../services/driver/provisional-receipt';
import { resumeTrip } from '../../services/driver/trip-steps';
import { useIsOffline } from '../../store/connection';
import { billShownFor, useShownBill } from '../../store/shown-bill';
import { logOf } from '../../store/trip-log';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { ReceiptLines } from '../ride/ReceiptLines';
import { CashParts } from '../ride/Shares';
import { AmountCard } from './AmountCard';

interface UnsentEndProps {
  ride: Ride;
  endedAt: number;
  /** Why the last retry failed. */
  error: unknown;
  busy: boolean;
  onRetry: () => void;
}

/** End did not reach the server, and the rider is waiting to pay. */
export function UnsentEnd({ ride, endedAt, error, busy, onRetry }: UnsentEndProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [billed] = useState(
    () => billShownFor(ride.id) ?? billProvisionally(ride, logOf(ride.id).fixes, endedAt),
  );
  const { isHandedOver } = METHOD_RULES[ride.paymentType];
  useEffect(() => {
    if (isHandedOver) useShownBill.setState({ bill: billed, isSent: false });
  }, [billed, isHandedOver]);

  const footer = (
    <>
      {error ? <Notice tone="red" message={errorText(error)} /> : null}
      {!error && !isOffline && (
        <Notice
          icon="cloud-upload-outline"
          title={t('shift.unsent.linkBack')}
          message={t('shift.unsent.end.ask')}
        />
      )}
      <Button label={t('common.retry')} busy={busy} onPress={onRetry} />
      <Button
        label={t('driver.provisional.resume')}
        variant="muted"
        compact
        disabled={busy}
        onPress={() => resumeTrip(ride.id)}
      />
    </>
  );
  return (
    <Screen title={t('driver.provisional.title')} footer={footer}>
      {isHandedOver ? (
        <AmountCard
          tone="amber"
          label={t('driver.provisional.due')}
          amount={billed.receipt.total}
          currency={ride.currency}
        >
          <CashParts ride={billed} role="DRIVER" />
        </AmountCard>
      ) : (
        <Notice tone="blue" title={t('driver.ended.nothing')} message={t('driver.provisional.card')} />
      )}
      <Notice
        tone="neutral"
        icon="time-outline"
        message={t('driver.provisional.explanation', { time: format.time(endedAt) })}
      />
      {isHandedOver && <ReceiptLines ride={billed} />}
    </Screen>
  );
}
