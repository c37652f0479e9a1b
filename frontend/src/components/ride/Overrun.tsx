import type { Ride } from '@ride-hailing/domain/api/rides';
import { allows } from '@ride-hailing/domain/ride-actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { endTrip } from '../../services/api/rides';
import { ActionDialog } from '../kit/ActionDialog';
import { Notice } from '../kit/Notice';

/** Lets the rider end a trip that the driver has left running. Nothing until then. */
export function Overrun({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const mayEnd = useTimedAnswer((now) => allows(ride, 'END', now));
  if (!mayEnd) return null;
  return (
    <>
      <Notice
        message={t('ride.overrun.notice')}
        action={{ label: t('ride.overrun.end'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <ActionDialog
          title={t('ride.overrun.question')}
          message={t('ride.overrun.message')}
          confirmLabel={t('ride.overrun.confirm')}
          action={() => endTrip(ride.id)}
          cancelLabel={t('ride.overrun.keep')}
          onClose={() => setIsAsking(false)}
          destructive
        />
      )}
    </>
  );
}
