import type { Ride } from '@ride-hailing/domain/api/rides';

/** What each face of the ride screen is given. */
export interface RideSheetProps {
  ride: Ride;
  onHeightChange: (height: number) => void;
}
