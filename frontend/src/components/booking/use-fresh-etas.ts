import type { Estimate } from '@ride-hailing/domain/api/pricing';
import type { Point } from '@ride-hailing/domain/geo';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchPickupEtas } from '../../services/api/pricing';

const REFRESH_MS = 10 * SECOND_MS;

/** Drivers move while a quote stands, so its pickup ETAs are asked for again. Its prices are left alone. */
export function useFreshEtas(estimate: Estimate | undefined, pickup: Point | null): Estimate | undefined {
  const query = estimate && pickup && { cityId: estimate.cityId, lat: pickup.lat, lng: pickup.lng };
  const { data: etas } = useQuery({
    queryKey: ['pickup-etas', query, estimate?.expiresAt],
    queryFn: query ? ({ signal }) => fetchPickupEtas(query, signal) : skipToken,
    initialData: [],
    gcTime: 0,
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
  });
  return (
    estimate && {
      ...estimate,
      options: estimate.options.map((option) => ({
        ...option,
        ...etas?.find(({ kind }) => kind === option.kind),
      })),
    }
  );
}
