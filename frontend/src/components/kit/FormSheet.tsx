import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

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
  // It takes the button's place, so that what would be lost stays in view.
  const question = (
    <>
      <Text role="alert" variant="strong" centered>
        {t('common.discard.question')}
      </Text>
      <Button label={t('common.discard.confirm')} variant="danger" onPress={onClose} />
      <Button label={t('common.discard.keep')} variant="muted" onPress={() => setIsAsking(false)} />
    </>
  );
  return (
    <ModalSheet
      title={title}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={isAsking && isDirty ? question : <Button {...submit} />}
    >
      {children}
    </ModalSheet>
  );
}
