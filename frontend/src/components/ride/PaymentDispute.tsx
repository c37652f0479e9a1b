import type { Ride } from '@ride-hailing/domain/api/rides';
import { MAX_DISPUTE_NOTE_LENGTH } from '@ride-hailing/domain/text-limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { disputeRide } from '../../services/api/rides';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { ModalSheet } from '../kit/ModalSheet';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

/** The way to dispute a ride's payment, or where that dispute stands. Closing the form keeps what was typed. */
export function PaymentDispute({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const dispute = useMutation({ mutationFn: () => disputeRide(ride.id, note) });

  if (ride.disputeStatus !== 'NONE') {
    return <Notice tone="blue" message={t(`summary.dispute.${ride.disputeStatus}`)} />;
  }
  if (ride.paymentStatus === 'NONE') return null;
  return (
    <>
      <Button
        label={t('summary.dispute.open')}
        variant="dangerLink"
        compact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('summary.dispute.open')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('summary.dispute.send')}
              disabled={note.trim() === ''}
              busy={dispute.isPending}
              onPress={dispute.mutate}
            />
          }
        >
          <Text color="secondary">{t('summary.dispute.explanation')}</Text>
          <Field
            label={t('summary.dispute.note')}
            multiline
            maxLength={MAX_DISPUTE_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
            error={dispute.error ? errorText(dispute.error) : undefined}
          />
        </ModalSheet>
      )}
    </>
  );
}
