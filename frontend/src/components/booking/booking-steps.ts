import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { Routes } from '../../navigation/routes';
import { haptic } from '../../services/haptics';
import { choosePlace, holdDevicePickup, useBookingDraft, type TripEnd } from '../../store/booking-draft';
import { rememberPlace } from '../../store/recent-places';
import type { Pickup } from './use-pickup';

type ChosenPlace = PlaceInput & { district?: string | null };

export function takePlace(end: TripEnd, place: ChosenPlace): void {
  haptic('tick');
  choosePlace(end, place);
  if (place.label) rememberPlace({ ...place, label: place.label });
}

type Step =
  | { name: 'PlaceSearch'; params: { end: TripEnd } }
  | { name: 'PickOnMap'; params: Routes['PickOnMap'] }
  | { name: 'FareOptions' };

/** Takes the device's position as the pickup if there is none and it is precise, and says what comes next. */
export function completeDraft({ devicePlace, device }: Pickup): Step {
  if (devicePlace && !device.isVague) holdDevicePickup(devicePlace);
  const { pickup, destination } = useBookingDraft.getState();
  if (!pickup && devicePlace) {
    const start = { lat: devicePlace.lat, lng: devicePlace.lng, doubt: 'vagueFix' } as const;
    return { name: 'PickOnMap', params: { end: 'pickup', start } };
  }
  if (pickup && destination) return { name: 'FareOptions' };
  return { name: 'PlaceSearch', params: { end: pickup ? 'destination' : 'pickup' } };
}

/** A navigation action that opens a step right above Home, so that Back never replays the search. */
export function stepTo(step: Step): (state: NavigationState) => CommonActions.Action {
  return (state) => {
    const openFares = step.name === 'FareOptions' && state.routes.find(({ name }) => name === step.name);
    const routes = [state.routes[0], openFares || step];
    return CommonActions.reset({ ...state, routes, index: 1 } as NavigationState);
  };
}
