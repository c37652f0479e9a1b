import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { MAX_DISPUTE_NOTE_LENGTH } from '@ride-hailing/domain/text-limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextRideTerms } from '../../hooks/server-data';
import { errorText } from '../../i18n/error-text';
import { disputeRide } from '../../services/api/rides';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { ModalSheet } from '../kit/ModalSheet';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

/** The way to dispute a ride's payment. Closing the form keeps what was typed. */
export function PaymentDispute({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const dispute = useMutation({ mutationFn: () => disputeRide(ride.id, note) });
  const isAnotherOpen = Boolean(useNextRideTerms(isOpen ? ride.currency : undefined).data?.openDisputeRideId);

  if (!actionOn(ride, 'DISPUTE')) return null;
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
              disabled={note.trim() === '' || isAnotherOpen}
              busy={dispute.isPending}
              onPress={dispute.mutate}
            />
          }
        >
          {isAnotherOpen ? (
            <Notice message={t('summary.dispute.another')} />
          ) : (
            <Text color="secondary">{t('summary.dispute.explanation')}</Text>
          )}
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
