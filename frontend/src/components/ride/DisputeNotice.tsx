import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Notice } from '../kit/Notice';
import { decisionText } from './decision-text';

/** Where a ride's dispute stands, or how it came out. */
export function DisputeNotice({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { decision } = ride.payment;
  switch (ride.disputeStatus) {
    case 'NONE':
      return null;
    case 'OPEN':
      return (
        <Notice tone="blue" title={t('summary.dispute.OPEN')} message={t('summary.dispute.meanwhile')} />
      );
    case 'DECIDED': {
      const outcome = decision ? decisionText(decision, 'RIDER', ride.currency, t, format) : '';
      return <Notice tone="blue" message={`${t('summary.dispute.DECIDED')} ${outcome}`.trim()} />;
    }
  }
}
