import { Amount } from '@ride-hailing/domain/api/common';
import type { CallOf } from '@ride-hailing/domain/api/contract';
import { SettlementInput, type RideFile } from '@ride-hailing/domain/api/operations';
import type { PaymentDecision } from '@ride-hailing/domain/api/payments';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { NumberField, TextField } from '../forms/fields';
import { money, signedMoney, typedNumber } from '../i18n/format';
import { FormDialog } from '../kit/Dialog';
import { Facts } from '../kit/layout';
import { Loaded } from '../kit/Loaded';

export interface Decision {
  /** As it was when the dialog opened, so that what is confirmed is what was read. */
  ride: RideFile;
  action: PaymentDecision['action'];
}

function callFor(
  { ride, action }: Decision,
  received: number,
  note?: string,
): CallOf<'POST /ops/rides/:id/payment'> {
  return { params: { id: ride.id }, body: { action, received, note, version: ride.version } };
}

function receivedOn({ ride: { payment }, action }: Decision): z.ZodType<number, string> {
  return decimal(
    action === 'CORRECT' && payment.mostCash !== undefined ? Amount.max(payment.mostCash) : Amount,
  );
}

/** What the server would do with the decision as it is typed. */
function Preview(decision: Decision): ReactNode {
  const { t } = useTranslation();
  const received = receivedOn(decision).safeParse(useWatch({ name: 'received' })).data;
  const call = received === undefined ? undefined : callFor(decision, received);
  const query = useQuery({
    queryKey: ['payment preview', call],
    queryFn: call ? () => request('POST /ops/rides/:id/payment/preview', call) : skipToken,
    // Asked again once the decision is made, it would be refused.
    staleTime: 'static',
    gcTime: 0,
  });
  if (!call) return null;

  const { currency } = decision.ride;
  const amount = (value: number): ReactNode => value !== 0 && money(value, currency);
  const moved = ({ change, balance }: { change: number; balance?: number }): ReactNode =>
    change !== 0 && (
      <>
        <strong>{signedMoney(change, currency)}</strong>
        {balance !== undefined && (
          <small>{t('decide.newBalance', { balance: money(balance, currency) })}</small>
        )}
      </>
    );
  return (
    <div className="sample wide" aria-live="polite">
      <h3>{t('decide.preview')}</h3>
      <Loaded query={query}>
        {({ rider, driver, platform, state, owed, keptAsCredit }) => (
          <Facts
            facts={[
              [t('roles.RIDER'), moved(rider) || t('decide.unchanged')],
              [t('roles.DRIVER'), moved(driver) || t('decide.unchanged')],
              [t('bill.held'), moved({ change: driver.heldChange })],
              [t('decide.platform'), moved(platform)],
              [t('decide.state'), t(`bill.states.${state}`)],
              [t('bill.owed'), amount(owed)],
              [t('bill.keptAsCredit'), amount(keptAsCredit)],
            ]}
          />
        )}
      </Loaded>
    </div>
  );
}

export function DecisionDialog({ onClose, ...decision }: Decision & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { ride, action } = decision;
  const { currency, payment } = ride;
  const expected = payment.state === 'AWAITING_CASH' ? ride.cashDue : ride.cashReceived;
  return (
    <FormDialog
      title={t(`decide.actions.${action}`)}
      label={t(`decide.actions.${action}`)}
      consequence={t(`decide.${action}`)}
      destructive={action === 'WAIVE'}
      schema={z.object({ received: receivedOn(decision), note: SettlementInput.shape.note })}
      start={{ received: typedNumber(expected ?? 0), note: '' }}
      act={({ received, note }) =>
        request('POST /ops/rides/:id/payment', callFor(decision, received, note || undefined))
      }
      onClose={onClose}
    >
      {action === 'CORRECT' && (
        <NumberField
          name="received"
          unit={currency}
          hint={t('decide.bound', {
            total: money(ride.receipt?.total ?? 0, currency),
            most: money(payment.mostCash ?? 0, currency),
          })}
          wide
        />
      )}
      {action !== 'UPHOLD' && <Preview {...decision} />}
      <TextField name="note" hint={t('decide.noteHint')} wide />
    </FormDialog>
  );
}
