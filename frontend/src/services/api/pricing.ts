import type { Estimate, EstimateRequest, PickupEta, PickupEtaQuery } from '@ride-hailing/domain/api/pricing';
import { signedCall } from '../signed-call';

export function fetchEstimate(request: EstimateRequest, signal?: AbortSignal): Promise<Estimate> {
  return signedCall('POST /estimates', { body: request, signal });
}

export function fetchPickupEtas(query: PickupEtaQuery, signal?: AbortSignal): Promise<PickupEta[]> {
  return signedCall('GET /pickup-etas', { query, signal });
}
