import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CashPrompt } from '../../components/driver/CashPrompt';
import { RideOutcome } from '../../components/driver/RideOutcome';
import { TripUnderWay } from '../../components/driver/TripUnderWay';
import { UnsentEnd } from '../../components/driver/UnsentEnd';
import { useUnsentStep } from '../../components/driver/use-unsent-step';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { end } from '../../services/driver/trip-steps';
import { promptOf } from '../../store/cash-statement';
import { cashToCollect } from '../../store/cash-to-collect';
import { useOpenOffer } from '../../store/driver';
import { useCurrentRide } from '../../store/ride';
import { asDriven, logOf, useTripLog } from '../../store/trip-log';
import { DriverHomeScreen } from './DriverHomeScreen';

export function DriverTripScreen(): ReactElement | null {
  const ride = useCurrentRide();
  if (!ride) return null;
  return isActive(ride.status) ? <Driving key={ride.id} ride={ride} /> : <Finished ride={ride} />;
}

function Driving({ ride }: { ride: Ride }): ReactElement {
  const unsent = useUnsentStep(ride);
  const arrive = useTripLog((log) => logOf(ride.id, log).arrive);
  const start = useTripLog((log) => logOf(ride.id, log).start);
  const endTappedAt = useTripLog((log) => logOf(ride.id, log).endTappedAt);
  const first = useMutation({ mutationFn: () => end(ride.id) });
  const retry = useMutation({ mutationFn: () => end(ride.id) });

  if (unsent !== 'end' || endTappedAt === null) {
    const taps = { arrive: unsent && arrive, start: unsent === 'start' ? start : null };
    const step = unsent === 'end' ? null : unsent;
    return (
      <TripUnderWay
        ride={asDriven(ride, taps)}
        unsent={step}
        isEnding={first.isPending}
        onEnd={first.mutate}
      />
    );
  }
  return (
    <UnsentEnd
      ride={asDriven(ride, { start })}
      endedAt={endTappedAt}
      error={retry.error}
      busy={retry.isPending}
      onRetry={retry.mutate}
    />
  );
}

function Finished({ ride }: { ride: Ride }): ReactElement {
  const offer = useOpenOffer();
  const due = useTimedAnswer((now) => cashToCollect(ride, now) !== null) ? ride.cashDue : null;
  // The driver is free again, and must not miss a request behind the last ride's screen.
  if (offer) return <DriverHomeScreen />;
  return due === null ? (
    <RideOutcome ride={ride} />
  ) : (
    <CashPrompt key={`${promptOf(ride)} ${due}`} ride={ride} due={due} />
  );
}
