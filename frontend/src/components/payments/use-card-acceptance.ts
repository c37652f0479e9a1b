import { cityAt } from '@ride-hailing/domain/service-area';
import { CARD_COUNTRIES } from '@ride-hailing/domain/vocabulary';
import { useCities, useConfig } from '../../hooks/server-data';
import { useBookingDraft } from '../../store/booking-draft';
import { devicePosition, useDeviceLocation } from '../../store/device-location';
import { useSession } from '../../store/session';

interface CardAcceptance {
  /** The city that decided, if any. */
  cityId?: string;
  /** Undefined until the server's cities and settings are known. */
  acceptsCards?: boolean;
}

/** Whether cards can be used: by the ride's or the pickup's city, else the detected one, else the account's country. */
export function useCardAcceptance(rideCityId?: string): CardAcceptance {
  const cities = useCities().data;
  const config = useConfig().data;
  const pickup = useBookingDraft((draft) => draft.pickup);
  const countryCode = useSession((state) => state.user?.countryCode);
  const detectedCity = useDeviceLocation((location) => {
    const position = devicePosition(location);
    return cities && position && cityAt(cities, position);
  });
  if (!cities || !config) return {};

  const city =
    cities.find(({ id }) => id === rideCityId) ?? (pickup && cityAt(cities, pickup)) ?? detectedCity;
  const isAllowed = city ? city.cardsAllowed : CARD_COUNTRIES.includes(countryCode ?? '');
  return { cityId: city?.id, acceptsCards: config.cardsEnabled && isAllowed };
}
