import type { VaultCall } from '@ride-hailing/domain/api/cards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moment } from '../i18n/format';
import { Pill, type Tone } from '../kit/layout';
import { RideLink } from '../kit/links';
import type { Column } from '../kit/Table';
import { callAmount, OutcomeDialog } from './OutcomeDialog';

const TONES: Record<VaultCall['state'], Tone> = {
  PENDING: 'amber',
  NEEDS_PAYER: 'blue',
  SUCCEEDED: 'green',
  DECLINED: 'red',
  EXPIRED: 'grey',
};

function CallState({ state, resendsUntil }: VaultCall): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Pill tone={TONES[state]}>{t(`charges.states.${state}`)}</Pill>
      {state === 'PENDING' && resendsUntil && (
        <small>{t('charges.resendsUntil', { at: moment(resendsUntil) })}</small>
      )}
    </>
  );
}

/** The columns of a table of calls to the card provider, and the dialog that they open, which outlives its row. */
export function useCallColumns({ withRide = false } = {}): {
  columns: Column<VaultCall>[];
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const [chosen, choose] = useState<VaultCall>();
  return {
    dialog: chosen && <OutcomeDialog call={chosen} onClose={() => choose(undefined)} />,
    columns: [
      { title: t('when'), kind: 'short', cell: ({ createdAt }) => moment(createdAt, 'medium') },
      {
        title: t('charges.call'),
        cell: ({ type, rideId, id }) => (
          <>
            {t(`charges.types.${type}`)} {withRide && rideId && <RideLink id={rideId} />}
            <small>
              <code>{id}</code>
            </small>
          </>
        ),
      },
      { title: t('fields.amount'), kind: 'figure', cell: callAmount },
      {
        title: t('status'),
        cell: (call) => (
          <div className="call-state">
            <CallState {...call} />
            {call.state === 'PENDING' && <button onClick={() => choose(call)}>{t('charges.record')}</button>}
          </div>
        ),
      },
    ],
  };
}
