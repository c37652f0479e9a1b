import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from './Loaded';

export interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  /** A figure is aligned to the right; neither it nor a short value wraps. */
  kind?: 'figure' | 'short';
}

interface TableProps<Row> {
  columns: Column<Row>[];
  /** What to say, and do next, when there are no rows. */
  empty: string;
}

/** On a phone each row becomes a block, with its cells labelled by `data-title`. */
export function Table<Row>({ rows, columns, empty }: TableProps<Row> & { rows: Row[] }): ReactNode {
  if (rows.length === 0) return <p className="empty">{empty}</p>;
  return (
    <table>
      <thead>
        <tr>
          {columns.map(({ title, kind }) => (
            <th key={title} scope="col" className={kind}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            {columns.map(({ title, kind, cell }) => (
              <td key={title} className={kind} data-title={title}>
                <div>{cell(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function PagedTable<Row>({
  list,
  ...table
}: TableProps<Row> & { list: UseInfiniteQueryResult<Row[]> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={list}>{(rows) => <Table rows={rows} {...table} />}</Loaded>
      {list.hasNextPage && (
        <button
          className="more"
          aria-disabled={list.isFetching}
          onClick={() => list.fetchNextPage({ cancelRefetch: false })}
        >
          {t('more')}
        </button>
      )}
    </>
  );
}
