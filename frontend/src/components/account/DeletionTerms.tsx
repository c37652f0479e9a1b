import type { Money } from '@ride-hailing/domain/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useEarnings } from '../../hooks/server-data';
import { useFormat } from '../../i18n/format';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

/** What deleting the account does to this person's money, and what is kept. */
export function DeletionTerms(): ReactElement {
  const { t } = useTranslation();
  const user = useAccount();
  return (
    <>
      <BalanceWarnings balances={user?.balances ?? []} role="RIDER" />
      {user?.isDriver && <DriverWarnings />}
      <Text variant="caption" color="secondary">
        {t('account.delete.kept')}
      </Text>
      <Text variant="caption" color="secondary">
        {t('account.delete.keptWhileOpen')}
      </Text>
    </>
  );
}

function DriverWarnings(): ReactElement {
  return <BalanceWarnings balances={useEarnings().data?.balances ?? []} role="DRIVER" />;
}

function BalanceWarnings({
  balances,
  role,
}: {
  balances: Money[];
  role: 'RIDER' | 'DRIVER';
}): ReactElement[] {
  const { t } = useTranslation();
  const { money } = useFormat();
  return balances
    .filter(({ amount }) => amount !== 0)
    .map(({ amount, currency }) => (
      <Notice
        key={currency}
        icon="wallet-outline"
        message={t(`account.delete.balance.${role}.${amount > 0 ? 'credit' : 'debt'}`, {
          amount: money(Math.abs(amount), currency),
        })}
      />
    ));
}
