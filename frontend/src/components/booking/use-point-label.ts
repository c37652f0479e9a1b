import type { Point } from '@ride-hailing/domain/geo';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLanguage } from '../../i18n/language';
import { describePoint } from '../../services/api/areas';

/** A point in words. Undefined while they load or when they cannot: a point can be booked without them. */
export function usePointLabel(point: Point | null): string | undefined {
  const language = useLanguage();
  return useQuery({
    queryKey: ['point-label', point?.lat, point?.lng, language],
    queryFn: point ? ({ signal }) => describePoint(point, language, signal) : skipToken,
    staleTime: Infinity,
  }).data?.label;
}
