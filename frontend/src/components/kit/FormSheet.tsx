import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { ModalSheet } from './ModalSheet';

interface FormSheetProps {
  title: string;
  /** Something was typed, so closing asks first. */
  isDirty: boolean;
  submit: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ title, isDirty, submit, onClose, children }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <ModalSheet
      title={title}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={<Button {...submit} />}
    >
      {children}
      {isAsking && (
        <Dialog
          title={t('common.discard.question')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          destructive
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </ModalSheet>
  );
}
