import type { DriverRecord } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../kit/layout';

const TONES = { PENDING: 'amber', VERIFIED: 'green', SUSPENDED: 'red' } as const;

export function DriverBadges({ driver }: { driver: DriverRecord }): ReactNode {
  const { t } = useTranslation();
  const status = driver.verificationStatus;
  return (
    <span className="pills">
      <Pill tone={TONES[status]}>{t(`drivers.status.${status}`)}</Pill>
      {driver.checkOverdue && <Pill tone="red">{t('drivers.status.OVERDUE')}</Pill>}
      {driver.online && <Pill tone="blue">{t('drivers.online')}</Pill>}
    </span>
  );
}
