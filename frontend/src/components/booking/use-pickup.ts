import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingDraft } from '../../store/booking-draft';
import { rememberCity } from '../../store/recent-places';
import { useDescribedPoint } from './use-described-point';
import { useServedCities } from './use-served-cities';
import { useWhereabouts, type Whereabouts } from './use-whereabouts';

export interface Pickup {
  /** The rider's own choice, else the device's position. */
  place: PlaceInput | null;
  isChosen: boolean;
  /** The place is the device's position, and too vague to book without a pin. */
  isVague: boolean;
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
  // An address would claim more than a vague fix knows.
  const label = useDescribedPoint(device.isVague ? null : served).data?.label;
  const devicePlace = served && { ...served, label };
  const place = chosen ?? devicePlace;
  const isVague = !chosen && served !== null && device.isVague;
  const unnamed = chosen ? 'booking.pinnedPoint' : isVague ? 'booking.vagueLocation' : 'booking.myLocation';
  const city = place ? cityAt(cities, place) : undefined;

  useEffect(() => {
    if (city) rememberCity(city.id);
  }, [city]);

  return {
    place,
    isChosen: chosen !== null,
    isVague,
    name: place ? (place.label ?? t(unnamed)) : '',
    city,
    device,
    devicePlace,
  };
}
