import type { Estimate, EstimateRequest, PickupEta, PickupEtaQuery } from '@ride-hailing/domain/api/pricing';
import { get, post } from '../signed-call';

export function fetchEstimate(request: EstimateRequest, signal?: AbortSignal): Promise<Estimate> {
  return post('/estimates', request, signal);
}

export function fetchPickupEtas(query: PickupEtaQuery, signal?: AbortSignal): Promise<PickupEta[]> {
  return get('/pickup-etas', query, signal);
}
