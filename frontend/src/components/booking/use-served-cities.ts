import type { City } from '@ride-hailing/domain/api/areas';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCities } from '../../hooks/server-data';
import { fetchHistory } from '../../services/api/rides';
import { useDeviceLocation } from '../../store/device-location';
import { useRecentPlaces } from '../../store/recent-places';
import { useSession } from '../../store/session';

/** The active cities; empty until the list has loaded once. */
export function useServedCities(): City[] {
  const { data: cities } = useCities();
  return useMemo(() => cities?.filter((city) => city.active) ?? [], [cities]);
}

/** Where to look while the device's position is unknown: the rider's last city, else their number's country. */
export function useLikelyCity(): City | undefined {
  const cities = useServedCities();
  const { places, lastCityId } = useRecentPlaces();
  const countryCode = useSession(({ user }) => user?.countryCode);
  const isLost = useDeviceLocation(({ access }) => access === 'refused' || access === 'no-signal');
  const named = (cityId: string | null | undefined): City | undefined =>
    cities.find(({ id }) => id === cityId);
  const onThisPhone = named(lastCityId) ?? (places[0] && cityAt(cities, places[0]));
  const { data: lastRideCityId } = useQuery({
    queryKey: ['last-ride-city'],
    queryFn: async () => (await fetchHistory()).items[0]?.cityId ?? null,
    enabled: isLost && !onThisPhone,
    staleTime: Infinity,
  });
  const inCountry = cities.filter((city) => city.countryCode === countryCode);
  const largest = (inCountry.length > 0 ? inCountry : [...cities]).sort((a, b) => b.radiusKm - a.radiusKm)[0];
  return onThisPhone ?? named(lastRideCityId) ?? largest;
}
