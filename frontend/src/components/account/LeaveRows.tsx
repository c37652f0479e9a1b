import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount, signOut } from '../../services/api/accounts';
import { ActionDialog } from '../kit/ActionDialog';
import { ListRow } from '../kit/ListRow';
import { showToast } from '../kit/Toast';
import { DeletionTerms } from './DeletionTerms';

/** Sign out and Delete account, each behind a question. */
export function LeaveRows(): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setQuestion(null);
  return (
    <>
      <ListRow icon="log-out-outline" title={t('account.signOut')} onPress={() => setQuestion('signOut')} />
      <ListRow
        icon="trash-outline"
        tone="red"
        title={t('account.delete.action')}
        onPress={() => setQuestion('delete')}
      />
      {question === 'signOut' && (
        <ActionDialog
          title={t('account.signOutQuestion')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          action={signOut}
          onClose={close}
        />
      )}
      {question === 'delete' && (
        <ActionDialog
          title={t('account.delete.question')}
          message={t('account.delete.removed')}
          confirmLabel={t('account.delete.confirm')}
          cancelLabel={t('account.delete.keep')}
          destructive
          action={() => deleteAccount().then(() => showToast(t('account.delete.done')))}
          onClose={close}
        >
          <DeletionTerms />
        </ActionDialog>
      )}
    </>
  );
}
