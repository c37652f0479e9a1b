import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankVisit } from '../../components/bank/use-bank-visit';
import { leaveBank } from '../../components/bank/visit-bank';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/kit/Screen';
import { errorText } from '../../i18n/error-text';
import { haptic } from '../../services/haptics';
import { useBankStep, type BankFailure, type BankStep } from '../../store/bank-step';

/** Stands behind the page of the rider's bank or of the card provider, and is where the rider comes back to. */
export function BankScreen(): ReactElement | null {
  const step = useBankStep((state) => state.step);
  if (!step) return null;
  return step.failure ? (
    <Failed step={step} failure={step.failure} />
  ) : (
    <Waiting key={step.actionUrl} step={step} />
  );
}

function Waiting({ step }: { step: BankStep }): ReactElement {
  const { t } = useTranslation();
  const visit = useBankVisit(step);
  const { type } = step.purpose;
  const isEntry = type === 'ENTER_CARD';
  const error = visit.error ?? visit.pollError;
  const footer = (
    <>
      {error && <Notice tone="red" message={errorText(error)} />}
      {visit.couldNotOpen && <Notice tone="red" message={t('bank.noBrowser')} />}
      {visit.error ? (
        <Button label={t('common.retry')} onPress={visit.retry} />
      ) : (
        <Button
          label={t(visit.isCarryingOn ? 'bank.checking' : isEntry ? 'bank.openCardPage' : 'bank.open')}
          busy={visit.isCarryingOn}
          onPress={visit.open}
        />
      )}
      <Button
        label={t('common.cancel')}
        variant="muted"
        disabled={visit.isCarryingOn}
        onPress={visit.giveUp}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="shield-checkmark"
        tone="blue"
        title={t(isEntry ? 'bank.entryTitle' : 'bank.title')}
        message={t(`bank.why.${type}`)}
      />
    </Screen>
  );
}

function Failed({ step, failure }: { step: BankStep; failure: BankFailure }): ReactElement {
  const { t } = useTranslation();
  const { purpose, screens } = step;
  useEffect(() => haptic('warning'), []);
  const methods = purpose.type === 'BOOK' &&
    failure === 'DECLINED' && { name: 'PaymentMethods', params: { cityId: purpose.order.cityId } };
  const footer = (
    <>
      {methods && (
        <Button
          label={t('bank.payAnotherWay')}
          onPress={() => leaveBank({ ...step, screens: [...screens, methods] })}
        />
      )}
      <Button
        label={t('common.back')}
        variant={methods ? 'muted' : 'primary'}
        onPress={() => leaveBank(step)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {failure === 'DECLINED' ? (
        <EmptyState
          icon="close"
          tone="red"
          title={t('bank.declined.title')}
          message={t(`bank.declined.${purpose.type}`)}
        />
      ) : (
        <EmptyState
          icon="time"
          tone="amber"
          title={t('bank.expired.title')}
          message={t('bank.expired.message')}
        />
      )}
    </Screen>
  );
}
