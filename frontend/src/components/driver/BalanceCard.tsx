import type { DriverBalance } from '@ride-hailing/domain/api/drivers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

export function BalanceCard({
  balance,
  children,
}: {
  balance: DriverBalance;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, held, payable, currency } = balance;
  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Text variant="strong">{t('balance.title')}</Text>
          <Text variant="strong" color={amount < 0 ? 'amber' : 'ink'} numeric>
            {format.money(amount, currency)}
          </Text>
        </Row>
        {amount < 0 && (
          <Text variant="caption" color="secondary">
            {t('driver.earnings.owes')}
          </Text>
        )}
        {amount > 0 && (
          <Text variant="caption" color="secondary">
            {payable > 0
              ? t('balance.payable', { amount: format.money(payable, currency) })
              : t('balance.nonePayable')}
          </Text>
        )}
        {held > 0 && (
          <Text variant="caption" color="amber">
            {t('balance.held', { amount: format.money(held, currency) })}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
