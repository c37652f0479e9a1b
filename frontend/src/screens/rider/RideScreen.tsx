import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive, isUnderWay } from '@ride-hailing/domain/ride-rules';
import type { ReactElement } from 'react';
import { MapOverlay } from '../../components/kit/MapOverlay';
import { Stack } from '../../components/kit/Stack';
import { RideMap } from '../../components/map/RideMap';
import { useMapInset } from '../../components/map/use-map-inset';
import { mapViewOf } from '../../components/ride/ride-view';
import { RideOverSheet } from '../../components/ride/RideOverSheet';
import { SearchingSheet } from '../../components/ride/SearchingSheet';
import { StatusCard } from '../../components/ride/StatusCard';
import { UnderWaySheet } from '../../components/ride/UnderWaySheet';
import { useIsCarStale } from '../../components/ride/use-car-staleness';
import { useCheckWhenSilent } from '../../components/ride/use-check-when-silent';
import { useCurrentRide } from '../../store/ride';

/** One screen from the request to the end of the trip, whose face follows the ride's status. */
export function RideScreen(): ReactElement | null {
  const ride = useCurrentRide();
  // A completed ride belongs to the summary, which the navigator is about to open.
  return ride && ride.status !== 'COMPLETED' ? <RideFace ride={ride} /> : null;
}

function RideFace({ ride }: { ride: Ride }): ReactElement {
  const { inset, onTopLayout, onSheetHeight } = useMapInset();
  const isStale = useIsCarStale(ride);
  useCheckWhenSilent(ride, isStale);
  const hasDriver = isUnderWay(ride.status);
  const RideSheet = hasDriver ? UnderWaySheet : isActive(ride.status) ? SearchingSheet : RideOverSheet;
  return (
    <Stack gap="none" grow>
      <RideMap {...mapViewOf(ride, isStale)} inset={inset} />
      <MapOverlay onLayout={onTopLayout}>
        {hasDriver && <StatusCard ride={ride} isStale={isStale} />}
      </MapOverlay>
      <RideSheet key={ride.id} ride={ride} onHeightChange={onSheetHeight} />
    </Stack>
  );
}
