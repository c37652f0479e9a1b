import type { FareReplayRequest, Takings } from '@ride-hailing/domain/api/pricing';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../api/request';
import { money, percent } from '../i18n/format';
import { Dialog } from '../kit/Dialog';
import { Loaded } from '../kit/Loaded';
import { Table } from '../kit/Table';

const FIGURES: (keyof Takings)[] = ['ridersPaid', 'driversEarned', 'platformKept', 'rounding'];

interface ReplayProps {
  body: FareReplayRequest;
  currency: Currency;
}

function change(before: number, after: number): string {
  return before <= 0 || before === after
    ? ''
    : ` (${after > before ? '+' : '−'}${percent(Math.abs(after / before - 1))})`;
}

function Replay({ body, currency }: ReplayProps): ReactNode {
  const { t } = useTranslation();
  const replay = useQuery({
    queryKey: ['/fare-replay', body],
    queryFn: () => request('POST /ops/fare-replay', { body }),
    refetchOnWindowFocus: false,
  });
  return (
    <Loaded query={replay}>
      {({ rides, isWhole, billed, replayed }) => (
        <>
          {rides > 0 && <p>{t(isWhole ? 'replay.lead' : 'replay.leadOfLatest', { count: rides })}</p>}
          <Table
            rows={rides > 0 ? FIGURES : []}
            empty={t('replay.none')}
            columns={[
              { title: t('replay.figure'), cell: (figure) => <strong>{t(`replay.${figure}`)}</strong> },
              {
                title: t('replay.billed'),
                kind: 'figure',
                cell: (figure) => money(billed[figure], currency),
              },
              {
                title: t('replay.replayed'),
                kind: 'figure',
                cell: (figure) =>
                  money(replayed[figure], currency) + change(billed[figure], replayed[figure]),
              },
            ]}
          />
        </>
      )}
    </Loaded>
  );
}

/** `read` checks the form, and gives nothing while one of its fields is at fault. */
export function ReplayButton(props: {
  read(): Promise<FareReplayRequest | undefined>;
  currency: Currency;
}): ReactNode {
  const { t } = useTranslation();
  const [body, setBody] = useState<FareReplayRequest>();
  const close = (): void => setBody(undefined);
  return (
    <>
      <button type="button" onClick={async () => setBody(await props.read())}>
        {t('replay.open')}
      </button>
      {body && (
        <Dialog title={t('replay.title')} onClose={close}>
          <Replay body={body} currency={props.currency} />
          <div className="buttons">
            <button type="button" onClick={close}>
              {t('back')}
            </button>
          </div>
        </Dialog>
      )}
    </>
  );
}
