import type { Ride } from '@ride-hailing/domain/api/rides';
import { AT_PICKUP_M } from '@ride-hailing/domain/ride-rules';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { arrive, start } from '../../services/driver/trip-steps';
import { haptic } from '../../services/haptics';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { showErrorToast } from '../kit/Toast';
import { legOf } from './leg';
import { metresTo, useMetresTo } from './metres-to';
import { useWayLeft } from './use-way-left';

/** Further than this, a step is asked about first. Riders often get out a street short of their pin. */
const NEAR_M = { pickup: AT_PICKUP_M, destination: 300 };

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
  const step = useMutation({
    mutationFn: () => (next === 'arrive' ? arrive : start)(ride.id),
    onSuccess: () => haptic('tick'),
    onError: showErrorToast,
  });
  if (!next) return null;

  const goal = next === 'end' ? 'destination' : 'pickup';
  function takeStep(): void {
    setIsAsking(false);
    if (next === 'end') onEnd();
    else step.mutate();
  }
  return (
    <>
      <Button
        label={t(`driver.trip.${next === 'arrive' ? 'arrived' : next}`)}
        busy={step.isPending || isEnding}
        onPress={() => (metresTo(ride[goal]) > NEAR_M[goal] ? setIsAsking(true) : takeStep())}
      />
      {isAsking && (
        <FarQuestion ride={ride} goal={goal} onConfirm={takeStep} onCancel={() => setIsAsking(false)} />
      )}
    </>
  );
}

interface FarQuestionProps {
  ride: Ride;
  goal: keyof typeof NEAR_M;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Its distance is the card's, by road, and it closes once the car is there. */
function FarQuestion({ ride, goal, onConfirm, onCancel }: FarQuestionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = useMetresTo(ride[goal]);
  useEffect(() => {
    if (distanceM <= NEAR_M[goal]) onCancel();
  }, [distanceM, goal, onCancel]);
  const byRoadM = useWayLeft(legOf(ride).route)?.distanceM ?? 0;
  const words = goal === 'pickup' ? 'far' : 'early';
  return (
    <Dialog
      title={t(`driver.trip.${words}Title`, { distance: format.distance(Math.max(distanceM, byRoadM)) })}
      message={t(`driver.trip.${words}Message`)}
      confirmLabel={t(`driver.trip.${words}Confirm`)}
      cancelLabel={t('driver.trip.notYet')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
