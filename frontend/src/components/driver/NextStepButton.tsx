import type { Ride } from '@ride-hailing/domain/api/rides';
import { metresBetween } from '@ride-hailing/domain/geo';
import { AT_PICKUP_M } from '@ride-hailing/domain/ride-rules';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { arrive, start } from '../../services/driver/trip-steps';
import { haptic } from '../../services/haptics';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { showErrorToast } from '../kit/Toast';
import { OWN_CAR } from './own-car';

// By status and not by the server's actions: with no signal, the phone takes the ride further than the server knows.
const NEXT_STEPS: Record<RideStatus, 'arrive' | 'start' | 'end' | null> = {
  REQUESTED: null,
  ACCEPTED: 'arrive',
  ARRIVED: 'start',
  IN_PROGRESS: 'end',
  COMPLETED: null,
  CANCELLED: null,
  NO_DRIVER: null,
};

interface NextStepButtonProps {
  ride: Ride;
  isEnding: boolean;
  onEnd: () => void;
}

/** "Arrived", "Start trip" or "End trip". Key it by the ride's status. */
export function NextStepButton({ ride, isEnding, onEnd }: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const next = NEXT_STEPS[ride.status];
  const isApproaching = next === 'arrive';
  const step = useMutation({
    mutationFn: () => (isApproaching ? arrive : start)(ride.id),
    onMutate: () => setIsAsking(false),
    onSuccess: () => haptic('tick'),
    onError: showErrorToast,
  });

  if (!next) return null;
  if (next === 'end') {
    return <Button label={t('driver.trip.end')} busy={isEnding} onPress={onEnd} />;
  }

  const stepIfNear = (): void => {
    if (metresToPickup(ride) > AT_PICKUP_M) setIsAsking(true);
    else step.mutate();
  };
  return (
    <>
      <Button
        label={t(isApproaching ? 'driver.trip.arrived' : 'driver.trip.start')}
        busy={step.isPending}
        onPress={stepIfNear}
      />
      {isAsking && <FarQuestion ride={ride} onConfirm={step.mutate} onCancel={() => setIsAsking(false)} />}
    </>
  );
}

function metresToPickup({ pickup }: Ride): number {
  return metresBetween(OWN_CAR.read() ?? pickup, pickup);
}

interface FarQuestionProps {
  ride: Ride;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Its distance follows the car, and it closes once the car is there. */
function FarQuestion({ ride, onConfirm, onCancel }: FarQuestionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = useSyncExternalStore(OWN_CAR.subscribe, () => metresToPickup(ride));
  useEffect(() => {
    if (distanceM <= AT_PICKUP_M) onCancel();
  }, [distanceM, onCancel]);
  return (
    <Dialog
      title={t('driver.trip.farTitle', { distance: format.distance(distanceM) })}
      message={t('driver.trip.farMessage')}
      confirmLabel={t('driver.trip.farConfirm')}
      cancelLabel={t('driver.trip.notYet')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
