import type { Ride } from '@ride-hailing/domain/api/rides';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { arrive, start } from '../../services/driver/trip-steps';
import { useIsOffline } from '../../store/connection';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { showErrorToast } from '../kit/Toast';

/** An Arrived or a Start that this phone has counted and the server has not heard. */
export function UnsentStep({ ride, step }: { ride: Ride; step: 'arrive' | 'start' }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const send = useMutation({ mutationFn: () => ({ arrive, start })[step](ride.id), onError: showErrorToast });
  const time = ride.startedAt && format.time(ride.startedAt);
  return (
    <>
      <Notice
        icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        title={t(`shift.unsent.${step}.title`)}
        message={isOffline ? t(`shift.unsent.${step}.waiting`, { time }) : t(`shift.unsent.${step}.ask`)}
      />
      {!isOffline && (
        <Button
          label={t('shift.unsent.send')}
          variant="secondary"
          busy={send.isPending}
          onPress={send.mutate}
        />
      )}
    </>
  );
}
