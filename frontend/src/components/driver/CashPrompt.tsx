import type { Ride } from '@ride-hailing/domain/api/rides';
import { lateCashDeadline } from '@ride-hailing/domain/cash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { dismissRide } from '../../store/ride';
import { Button } from '../kit/Button';
import { Divider } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { ReceiptLines } from '../ride/ReceiptLines';
import { AmountCard } from './AmountCard';
import { CashActions } from './CashActions';
import { HandoverPicker } from './HandoverPicker';

export function CashPrompt({ ride, due }: { ride: Ride; due: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [handed, setHanded] = useState<number | null>(due);
  const lateUntil = lateCashDeadline(ride);

  const footer = (
    <>
      <CashActions ride={ride} due={due} handed={handed} />
      {lateUntil !== null && (
        <Button label={t('driver.cash.riderLeft')} variant="muted" compact onPress={dismissRide} />
      )}
    </>
  );
  return (
    <Screen title={t('driver.cash.title')} footer={footer}>
      {lateUntil !== null && <Notice message={t('driver.cash.late', { time: format.time(lateUntil) })} />}
      <AmountCard label={t('driver.cash.due')} amount={due} currency={ride.currency} />
      <HandoverPicker due={due} currency={ride.currency} handed={handed} onChange={setHanded} />
      {handed === due && due === ride.receipt?.total && (
        <>
          <Divider />
          <ReceiptLines ride={ride} />
        </>
      )}
    </Screen>
  );
}
