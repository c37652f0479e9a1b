import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { haptic } from '../../services/haptics';
import { choosePlace, holdDevicePickup, useBookingDraft, type TripEnd } from '../../store/booking-draft';
import { rememberPlace } from '../../store/recent-places';

type ChosenPlace = PlaceInput & { district?: string | null };

export function takePlace(end: TripEnd, place: ChosenPlace): void {
  haptic('tick');
  choosePlace(end, place);
  if (place.label) rememberPlace({ ...place, label: place.label });
}

/** Takes the device's position as the pickup if there is none, and names the end that is still missing. */
export function completeDraft(devicePlace: PlaceInput | null): TripEnd | null {
  if (devicePlace) holdDevicePickup(devicePlace);
  const { pickup, destination } = useBookingDraft.getState();
  if (!pickup) return 'pickup';
  return destination ? null : 'destination';
}

/** A navigation action that opens the next step right above Home, so that Back never replays the search. */
export function stepTo(missing: TripEnd | null): (state: NavigationState) => CommonActions.Action {
  return (state) => {
    const step = missing
      ? { name: 'PlaceSearch', params: { end: missing } }
      : (state.routes.find(({ name }) => name === 'FareOptions') ?? { name: 'FareOptions' });
    return CommonActions.reset({ ...state, routes: [state.routes[0], step], index: 1 } as NavigationState);
  };
}
