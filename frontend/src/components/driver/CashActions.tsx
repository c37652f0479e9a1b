import type { Ride } from '@ride-hailing/domain/api/rides';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { failedWith } from '../../services/api-error';
import { confirmCash } from '../../services/driver/confirm-cash';
import { haptic } from '../../services/haptics';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Row } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showToast } from '../kit/Toast';

interface CashActionsProps {
  ride: Ride;
  due: number;
  handed: number | null;
}

/** What follows from the amount handed over: a confirmation, change to give or to credit, or a shortfall. */
export function CashActions({ ride, due, handed }: CashActionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = ride;
  const state = useMutation({
    mutationFn: (received: number) => confirmCash(ride, received),
    onSuccess: (_, received) => {
      haptic('success');
      showToast(t('driver.cash.recorded', { amount: format.money(received, currency) }));
    },
    // The prompt has moved on by then, so a notice here would not be seen.
    onError: (error) => {
      if (failedWith(error, 'INVALID_INPUT', 'WRONG_RIDE_STATUS'))
        showToast(t('driver.cash.notRecorded'), 'error');
    },
  });

  const kept = Math.min(handed ?? due, due);
  const overMinor = toMinor(handed ?? due, currency) - toMinor(due, currency);
  const difference = format.money(toMajor(Math.abs(overMinor), currency), currency);
  const confirmLabel =
    overMinor < 0
      ? t('driver.cash.confirmShort', { amount: format.money(kept, currency) })
      : t(overMinor > 0 ? 'driver.cash.changeGiven' : 'driver.cash.confirm');

  return (
    <>
      {state.isError && <Notice tone="red" message={errorText(state.error)} />}
      {overMinor < 0 && <Notice message={t('driver.cash.short', { amount: difference })} />}
      {overMinor > 0 && (
        <Row spread role="status">
          <Text>{t('driver.cash.change')}</Text>
          <Text variant="title" numeric>
            {difference}
          </Text>
        </Row>
      )}
      <Button
        label={confirmLabel}
        disabled={handed === null || state.isPending}
        busy={state.isPending && state.variables === kept}
        onPress={() => state.mutate(kept)}
      />
      {handed !== null && overMinor > 0 && handed <= (ride.payment.mostCash ?? due) && (
        <Button
          label={t('driver.cash.noChange', { amount: difference })}
          variant="secondary"
          compact
          disabled={state.isPending}
          busy={state.isPending && state.variables === handed}
          onPress={() => state.mutate(handed)}
        />
      )}
    </>
  );
}
