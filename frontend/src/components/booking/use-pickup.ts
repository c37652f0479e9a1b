import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useTranslation } from 'react-i18next';
import { useBookingDraft } from '../../store/booking-draft';
import { usePointLabel } from './use-point-label';
import { useServedCities } from './use-served-cities';
import { useWhereabouts, type Whereabouts } from './use-whereabouts';

export interface Pickup {
  /** The rider's own choice, else the device's position. */
  place: PlaceInput | null;
  isChosen: boolean;
  /** Empty when there is no place. */
  name: string;
  city: City | undefined;
  device: Whereabouts;
  /** The device's position, if a ride can start there. */
  devicePlace: PlaceInput | null;
}

export function usePickup(): Pickup {
  const { t } = useTranslation();
  const cities = useServedCities();
  const device = useWhereabouts();
  const chosen = useBookingDraft((draft) => (draft.pickupIsDevice ? null : draft.pickup));
  const served = device.city ? device.position : null;
  const label = usePointLabel(served);
  const devicePlace = served && { ...served, label };
  const place = chosen ?? devicePlace;
  return {
    place,
    isChosen: chosen !== null,
    name: place ? (place.label ?? t(chosen ? 'booking.pinnedPoint' : 'booking.myLocation')) : '',
    city: place ? cityAt(cities, place) : undefined,
    device,
    devicePlace,
  };
}
