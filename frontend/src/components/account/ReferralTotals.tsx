import type { User } from '@ride-hailing/domain/api/accounts';
import type { Money } from '@ride-hailing/domain/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities, useReferrals } from '../../hooks/server-data';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { Notice } from '../kit/Notice';
import { Skeleton } from '../kit/Skeleton';
import { Row } from '../kit/Stack';
import { Tile } from '../kit/Tile';

export function ReferralTotals({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { data, error, refetch } = useReferrals();
  const homeCurrency = useCities().data?.find((city) => city.countryCode === user.countryCode)?.currency;

  if (!data) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return error ? <Notice message={errorText(error)} action={retry} /> : <Skeleton height={76} />;
  }
  const amounts = (list: Money[]): string[] => list.map(({ amount, currency }) => money(amount, currency));
  const totals = data.totals.length > 0 ? data.totals : [{ amount: 0, currency: homeCurrency ?? 'EUR' }];
  const isAllCredited = data.onItsWay.length === 0;
  return (
    <>
      <Row>
        <Tile
          label={t('referral.friendsWhoRode')}
          value={t('referral.friends', { count: data.friendsWhoRode })}
        />
        <Tile
          label={t(isAllCredited ? 'referral.rewardsEarned' : 'referral.rewardsInAll')}
          value={amounts(totals).join('\n')}
        />
      </Row>
      {!isAllCredited && (
        <Notice
          icon="time-outline"
          title={t('referral.onItsWay', { amount: amounts(data.onItsWay).join(' + ') })}
          message={t('referral.onItsWayHint')}
        />
      )}
    </>
  );
}
