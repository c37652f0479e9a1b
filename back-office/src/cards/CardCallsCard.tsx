import type { RideFile } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../kit/layout';
import { Table } from '../kit/Table';
import { useCallColumns } from './use-call-columns';

export function CardCallsCard({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const { columns, dialog } = useCallColumns();
  if (ride.cardCalls.length === 0) return null;
  return (
    <Card title={t('charges.ofRide')}>
      <Table rows={ride.cardCalls} empty="" columns={columns} />
      {dialog}
    </Card>
  );
}
