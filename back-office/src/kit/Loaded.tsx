import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../api/explain-failure';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPending'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** What was loaded before stays on screen, under the reason, when a refresh fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {query.error && (
        <div className="failure" role="alert">
          {explainFailure(query.error)}
          <button onClick={() => query.refetch()}>{t('retry')}</button>
        </div>
      )}
      {query.isPending && <div className="skeleton" role="progressbar" aria-label={t('loading')} />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
