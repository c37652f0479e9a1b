import type { BalanceRide } from '@ride-hailing/domain/api/balance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';

/** The rides whose money a driver cannot be paid yet, each with what it waits for. */
export function HeldRides({
  rides,
  timeZone,
}: {
  rides: BalanceRide[];
  timeZone?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (rides.length === 0) return null;
  return (
    <Section title={t('balance.heldTitle')}>
      {rides.map(({ id, destinationLabel, endedAt, state, disputeStatus, held, currency }) => (
        <ListRow
          key={id}
          title={[format.dateIn(endedAt, timeZone), destinationLabel].filter(Boolean).join(' · ')}
          subtitle={t(disputeStatus === 'OPEN' ? 'balance.disputed' : `balance.heldFor.${state}`)}
          trailing={
            <Text variant="strong" color="amber" numeric>
              {format.money(held, currency)}
            </Text>
          }
        />
      ))}
    </Section>
  );
}
