import type { Ride } from '@ride-hailing/domain/api/rides';
import { metresBetween } from '@ride-hailing/domain/geo';
import { AT_PICKUP_M } from '@ride-hailing/domain/ride-rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { arrive, start } from '../../services/driver/trip-steps';
import { haptic } from '../../services/haptics';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { showErrorToast } from '../kit/Toast';
import { OWN_CAR } from './own-car';

/** Each step's button takes the place of the last, so a double tap would otherwise take two steps. */
const SETTLE_MS = 700;

interface NextStepButtonProps {
  ride: Ride;
  isEnding: boolean;
  onEnd: () => void;
}

/** "Arrived", "Start trip" or "End trip". Key it by the ride's status. */
export function NextStepButton({ ride, isEnding, onEnd }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSettled, setSettled] = useState(false);
  const [farM, setFarM] = useState<number | null>(null);
  const isApproaching = ride.status === 'ACCEPTED';
  const step = useMutation({
    mutationFn: () => (isApproaching ? arrive : start)(ride.id),
    onMutate: () => setFarM(null),
    onSuccess: () => haptic('tick'),
    onError: showErrorToast,
  });
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (ride.status === 'IN_PROGRESS') {
    return <Button label={t('driver.trip.end')} disabled={!isSettled} busy={isEnding} onPress={onEnd} />;
  }

  const stepIfNear = (): void => {
    const distanceM = metresBetween(OWN_CAR.read() ?? ride.pickup, ride.pickup);
    if (distanceM > AT_PICKUP_M) setFarM(distanceM);
    else step.mutate();
  };
  return (
    <>
      <Button
        label={t(isApproaching ? 'driver.trip.arrived' : 'driver.trip.start')}
        disabled={!isSettled}
        busy={step.isPending}
        onPress={stepIfNear}
      />
      {farM !== null && (
        <Dialog
          title={t('driver.trip.farTitle', { distance: format.distance(farM) })}
          message={t('driver.trip.farMessage')}
          confirmLabel={t('driver.trip.farConfirm')}
          cancelLabel={t('driver.trip.notYet')}
          onConfirm={step.mutate}
          onCancel={() => setFarM(null)}
        />
      )}
    </>
  );
}
