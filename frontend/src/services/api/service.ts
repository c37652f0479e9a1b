import type { ServiceConfig } from '@ride-hailing/domain/api/service';
import { publicCall } from '../transport';

export function fetchConfig(): Promise<ServiceConfig> {
  return publicCall('GET /config');
}

export async function checkHealth(): Promise<void> {
  await publicCall('GET /health');
}
