import type { VaultCall } from '@ride-hailing/domain/api/cards';
import { SettlementInput } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { ChoicesField, TextField } from '../forms/fields';
import { moment, money } from '../i18n/format';
import { FormDialog } from '../kit/Dialog';
import { Facts } from '../kit/layout';

const OUTCOMES = ['SUCCEEDED', 'DECLINED'] as const;

export function callAmount({ amount, currency }: VaultCall): ReactNode {
  return amount !== null && currency && money(amount, currency);
}

export function OutcomeDialog({ call, onClose }: { call: VaultCall; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('charges.record')}
      label={t('charges.record')}
      consequence={t('charges.consequence')}
      schema={z.object({
        // Neither is chosen at first, so that a stray click records nothing.
        outcome: z
          .string()
          .nullable()
          .pipe(z.enum(OUTCOMES, t('charges.choose'))),
        note: SettlementInput.shape.note,
      })}
      start={{ outcome: null, note: '' }}
      act={({ outcome, note }) =>
        request('POST /ops/charges/:id/outcome', {
          params: { id: call.id },
          body: { outcome, note: note || undefined },
        })
      }
      problems={{ EDITED_MEANWHILE: t('charges.knownMeanwhile') }}
      onClose={onClose}
    >
      <div className="sample wide">
        <Facts
          facts={[
            [t('charges.call'), t(`charges.types.${call.type}`)],
            [t('fields.amount'), callAmount(call)],
            [t('when'), moment(call.createdAt, 'medium')],
          ]}
        />
        <p className="call-names">
          <small>{t('charges.key')}</small>
          <code>{call.id}</code>
          {call.reference && <small>{t('charges.reference')}</small>}
          {call.reference && <code>{call.reference}</code>}
        </p>
      </div>
      <ChoicesField
        name="outcome"
        type="radio"
        choices={OUTCOMES.map((value) => ({ value, label: t(`charges.outcomes.${value}`) }))}
      />
      <TextField name="note" hint={t('charges.noteHint')} wide />
    </FormDialog>
  );
}
