import type { Money } from '@ride-hailing/domain/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { ListRow } from '../kit/ListRow';
import { Text } from '../kit/Text';

/** One row for each currency in which the rider has credit or owes. */
export function BalanceRows({ balances }: { balances: Money[] }): ReactElement[] {
  const { t } = useTranslation();
  const { money } = useFormat();
  return balances
    .filter(({ amount }) => amount !== 0)
    .map(({ amount, currency }) => {
      const kind = amount > 0 ? 'credit' : 'debt';
      const tone = amount > 0 ? 'green' : 'amber';
      return (
        <ListRow
          key={currency}
          icon="wallet-outline"
          tone={tone}
          title={t(`account.${kind}`)}
          subtitle={t(`account.${kind}Hint`)}
          trailing={
            <Text variant="strong" color={tone} numeric>
              {money(Math.abs(amount), currency)}
            </Text>
          }
        />
      );
    });
}
