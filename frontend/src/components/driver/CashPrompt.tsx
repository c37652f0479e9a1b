import type { Ride } from '@ride-hailing/domain/api/rides';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { unansweredOn } from '../../store/cash-statement';
import { dismissRide } from '../../store/ride';
import { billShownFor, useShownBill } from '../../store/shown-bill';
import { Button } from '../kit/Button';
import { Divider } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { ReceiptLines } from '../ride/ReceiptLines';
import { CashParts } from '../ride/Shares';
import { AmountCard } from './AmountCard';
import { CashActions } from './CashActions';
import { HandoverPicker } from './HandoverPicker';

export function CashPrompt({ ride, due }: { ride: Ride; due: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // With no signal, the rider has already paid by the provisional amount.
  const provisional = useShownBill((state) => billShownFor(ride.id, state)?.receipt.total);
  const shown = (ride.payment.state === 'AWAITING_CASH' ? provisional : undefined) ?? due;
  // An app that was closed on an unanswered statement reopens on that amount, and not on the whole fare.
  const [unsent] = useState(() => unansweredOn(ride)?.received);
  const [handed, setHanded] = useState<number | null>(unsent ?? shown);
  const lateUntil = ride.payment.cashUntil;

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
      {shown !== due && (
        <Notice tone="blue" message={t('shift.shown', { amount: format.money(shown, ride.currency) })} />
      )}
      {unsent !== undefined && (
        <Notice message={t('driver.cash.unanswered', { amount: format.money(unsent, ride.currency) })} />
      )}
      <AmountCard label={t('driver.cash.due')} amount={due} currency={ride.currency}>
        <CashParts ride={ride} role="DRIVER" />
      </AmountCard>
      <HandoverPicker
        due={due}
        currency={ride.currency}
        handed={handed}
        expected={unsent ?? shown}
        onChange={setHanded}
      />
      {handed === due && due === ride.receipt?.total && (
        <>
          <Divider />
          <ReceiptLines ride={ride} />
        </>
      )}
    </Screen>
  );
}
