import type { DescribedPoint } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../../i18n/language';
import { describePoint } from '../../services/api/areas';

/** A point in words. It can be booked without them. */
export function useDescribedPoint(point: Point | null): UseQueryResult<DescribedPoint> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['point-label', point?.lat, point?.lng, language],
    queryFn: point ? ({ signal }) => describePoint(point, language, signal) : skipToken,
    staleTime: Infinity,
  });
}
