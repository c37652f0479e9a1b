import type { Earnings } from '@ride-hailing/domain/api/drivers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { METHOD_LOOKS, typeName } from '../payments/method-text';
import { noonOf } from './noon-of';

export function EarnedRides({ rides }: Pick<Earnings, 'rides'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (rides.length === 0) {
    return (
      <EmptyState
        icon="car-outline"
        title={t('driver.earnings.noRides')}
        message={t('driver.earnings.noRidesHint')}
      />
    );
  }
  return (
    <Section title={t('driver.earnings.rides')}>
      {rides.map(({ id, date, time, destinationLabel, paymentType, net, currency }) => {
        const when = `${format.weekday(noonOf(date))} ${time}`;
        return (
          <ListRow
            key={id}
            icon={METHOD_LOOKS[paymentType].icon}
            title={destinationLabel || t('common.tabs.ride')}
            subtitle={`${when} · ${typeName(paymentType)}`}
            trailing={
              <Text variant="strong" numeric>
                {format.money(net, currency)}
              </Text>
            }
          />
        );
      })}
    </Section>
  );
}
