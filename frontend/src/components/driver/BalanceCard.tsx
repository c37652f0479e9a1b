import type { DriverBalance } from '@ride-hailing/domain/api/drivers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

export function BalanceCard({ amount, held, currency }: DriverBalance): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const side = amount < 0 ? 'owes' : 'isOwed';
  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Text variant="strong">{t('driver.earnings.balance')}</Text>
          <Text variant="strong" color={amount < 0 ? 'amber' : 'ink'} numeric>
            {format.money(amount, currency)}
          </Text>
        </Row>
        {amount !== 0 && (
          <Text variant="caption" color="secondary">
            {t(`driver.earnings.${side}`)}
          </Text>
        )}
        {held > 0 && (
          <Text variant="caption" color="amber">
            {t('driver.earnings.held', { amount: format.money(held, currency) })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
