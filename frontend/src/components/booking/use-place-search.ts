import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchPlaces } from '../../services/api/areas';

const TYPING_PAUSE_MS = 180;

/** A name that is not in the rider's city is looked for in the others, so that they learn where it is. */
async function searchOutwards(q: string, near: Point | null, signal: AbortSignal): Promise<FoundPlace[]> {
  const nearby = near ? await searchPlaces({ q, lat: near.lat, lng: near.lng }, signal) : [];
  return nearby.length > 0 ? nearby : searchPlaces({ q }, signal);
}

/** Each text is a query of its own, so a late reply to an earlier one is never shown. */
export function usePlaceSearch(typed: string, near: Point | null): UseQueryResult<FoundPlace[]> {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return (): void => clearTimeout(timer);
  }, [typed]);

  return useQuery({
    queryKey: ['places', q, near?.lat, near?.lng],
    queryFn: ({ signal }) => searchOutwards(q, near, signal),
    placeholderData: keepPreviousData,
  });
}
