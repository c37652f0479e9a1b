import type { City, FoundPlace } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchPlaces } from '../../services/api/areas';

const TYPING_PAUSE_MS = 180;

interface Matches {
  /** The text that they answer, which lags behind the typing. */
  q: string;
  here: FoundPlace[];
  elsewhere: FoundPlace[];
}

/** Other cities are searched when the rider's has no such name, or is only a guess for lack of a position. */
async function searchOutwards(
  q: string,
  near: Point | null,
  cityId: string | undefined,
  staysInCity: boolean,
  signal: AbortSignal,
): Promise<Matches> {
  const here = await searchPlaces(near ? { q, lat: near.lat, lng: near.lng } : { q, cityId }, signal);
  if (!cityId || (near && (staysInCity || here.length > 0))) return { q, here, elsewhere: [] };
  const anywhere = await searchPlaces({ q }, signal);
  return { q, here, elsewhere: anywhere.filter((place) => place.cityId !== cityId) };
}

/** Each text is a query of its own, so a late reply to an earlier one is never shown. */
export function usePlaceSearch(
  typed: string,
  near: Point | null,
  city: City | undefined,
  staysInCity = false,
): UseQueryResult<Matches> {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return (): void => clearTimeout(timer);
  }, [typed]);

  return useQuery({
    queryKey: ['places', q, near?.lat, near?.lng, city?.id, staysInCity],
    queryFn: ({ signal }) => searchOutwards(q, near, city?.id, staysInCity, signal),
    placeholderData: keepPreviousData,
  });
}
