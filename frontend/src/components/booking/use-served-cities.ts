import type { City } from '@ride-hailing/domain/api/areas';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useMemo } from 'react';
import { useCities } from '../../hooks/server-data';
import { useRecentPlaces } from '../../store/recent-places';
import { useSession } from '../../store/session';

/** The active cities; empty until the list has loaded once. */
export function useServedCities(): City[] {
  const { data: cities } = useCities();
  return useMemo(() => cities?.filter((city) => city.active) ?? [], [cities]);
}

/** Where to look while the device's position is unknown: the last place used, else the account's country. */
export function useLikelyCity(): City | undefined {
  const cities = useServedCities();
  const lastPlace = useRecentPlaces(({ places }) => places[0]);
  const countryCode = useSession(({ user }) => user?.countryCode);
  const inCountry = cities.filter((city) => city.countryCode === countryCode);
  const largest = (inCountry.length > 0 ? inCountry : [...cities]).sort((a, b) => b.radiusKm - a.radiusKm)[0];
  return (lastPlace && cityAt(cities, lastPlace)) ?? largest;
}
