import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../api/queries';
import { Page } from '../kit/layout';
import { PagedTable } from '../kit/Table';
import { useCallColumns } from './use-call-columns';

export function ChargesPage(): ReactNode {
  const { t } = useTranslation();
  const list = useList('GET /ops/charges');
  const { columns, dialog } = useCallColumns({ withRide: true });
  return (
    <Page title={t('charges.title')} lead={t('charges.lead')}>
      <div className="card">
        <PagedTable list={list} empty={t('charges.none')} columns={columns} />
      </div>
      {dialog}
    </Page>
  );
}
