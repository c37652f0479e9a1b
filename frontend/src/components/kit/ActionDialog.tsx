import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { errorText } from '../../i18n/error-text';
import { Dialog, type DialogProps } from './Dialog';

interface ActionDialogProps extends Omit<DialogProps, 'onConfirm' | 'onCancel' | 'busy' | 'error'> {
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks, runs the action and closes. If the action fails it stays open and says why. */
export function ActionDialog({ action, onClose, ...dialog }: ActionDialogProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: action, onSuccess: () => onClose() });
  return (
    <Dialog
      {...dialog}
      onConfirm={() => mutate()}
      onCancel={onClose}
      busy={isPending}
      error={error ? errorText(error) : undefined}
    />
  );
}
