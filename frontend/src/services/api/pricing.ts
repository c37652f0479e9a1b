import type { Estimate, EstimateRequest, FareRule } from '@ride-hailing/domain/api/pricing';
import { get, post } from '../signed-call';

export function fetchEstimate(request: EstimateRequest, signal?: AbortSignal): Promise<Estimate> {
  return post('/estimates', request, signal);
}

export function fetchFareRules(cityId: string): Promise<FareRule[]> {
  return get('/fare-rules', { cityId });
}
