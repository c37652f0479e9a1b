import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { ModalSheet } from '../kit/ModalSheet';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { fareRows } from '../ride/receipt-rows';
import { AmountRows } from '../ride/AmountRows';
import { leastFare } from './fare-notes';

interface PriceSheetProps {
  option: FareOption;
  estimate: Estimate;
  onClose: () => void;
}

export function PriceSheet({ option, estimate, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rates, lines, estimateLow, estimateHigh } = option;
  const money = (amount: number): string => format.money(amount, estimate.currency);
  const trip = { ...(option.route ?? estimate), rates };
  const sumLabel = t(rates.flatFare ? 'summary.receipt.fare' : 'booking.price.expected');
  return (
    <ModalSheet title={t('booking.price.title')} onClose={onClose}>
      <Text variant="caption" color="secondary">
        {rates.flatFare
          ? t('booking.price.flat')
          : t('booking.price.rates', {
              kind: t(`common.kinds.${option.kind}`),
              perKm: money(rates.perKm),
              perMin: money(rates.perMin),
              minimum: money(leastFare(rates, estimate.currency)),
            })}
      </Text>
      <AmountRows rows={fareRows(lines, sumLabel, trip, t, format)} currency={estimate.currency} />
      {!rates.flatFare && (
        <Text variant="caption" color="secondary">
          {t('booking.price.range', {
            range: format.moneyRange(estimateLow, estimateHigh, estimate.currency),
          })}
        </Text>
      )}
      <Notice
        tone="green"
        icon="shield-checkmark"
        message={t('booking.fares.promise', { amount: money(estimateHigh) })}
      />
    </ModalSheet>
  );
}
