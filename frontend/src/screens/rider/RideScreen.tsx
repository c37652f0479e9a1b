import type { Ride } from '@ride-hailing/domain/api/rides';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import type { ComponentType, ReactElement } from 'react';
import { MapOverlay } from '../../components/kit/MapOverlay';
import { Stack } from '../../components/kit/Stack';
import { RideMap } from '../../components/map/RideMap';
import { useMapInset } from '../../components/map/use-map-inset';
import type { RideSheetProps } from '../../components/ride/ride-sheet-props';
import { mapViewOf } from '../../components/ride/ride-view';
import { RideOverSheet } from '../../components/ride/RideOverSheet';
import { SearchingSheet } from '../../components/ride/SearchingSheet';
import { StatusCard } from '../../components/ride/StatusCard';
import { UnderWaySheet } from '../../components/ride/UnderWaySheet';
import { useIsCarStale } from '../../components/ride/use-car-staleness';
import { useCheckWhenSilent } from '../../components/ride/use-check-when-silent';
import { useCurrentRide } from '../../store/ride';

const SHEETS: Record<RideStatus, ComponentType<RideSheetProps> | null> = {
  REQUESTED: SearchingSheet,
  ACCEPTED: UnderWaySheet,
  ARRIVED: UnderWaySheet,
  IN_PROGRESS: UnderWaySheet,
  // It belongs to the summary, which the navigator is about to open.
  COMPLETED: null,
  CANCELLED: RideOverSheet,
  NO_DRIVER: RideOverSheet,
};

/** One screen from the request to the end of the trip, whose face follows the ride's status. */
export function RideScreen(): ReactElement | null {
  const ride = useCurrentRide();
  const sheet = ride && SHEETS[ride.status];
  return sheet && <RideFace ride={ride} RideSheet={sheet} />;
}

function RideFace({
  ride,
  RideSheet,
}: {
  ride: Ride;
  RideSheet: ComponentType<RideSheetProps>;
}): ReactElement {
  const { inset, onTopLayout, onSheetHeight } = useMapInset();
  const isStale = useIsCarStale(ride);
  useCheckWhenSilent(ride, isStale);
  return (
    <Stack gap="none" grow>
      <RideMap {...mapViewOf(ride, isStale)} inset={inset} />
      <MapOverlay onLayout={onTopLayout}>
        <StatusCard ride={ride} isStale={isStale} />
      </MapOverlay>
      <RideSheet key={ride.id} ride={ride} onHeightChange={onSheetHeight} />
    </Stack>
  );
}
