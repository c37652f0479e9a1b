import type { ServiceConfig } from '@ride-hailing/domain/api/service';
import { exchange } from '../transport';

export function fetchConfig(): Promise<ServiceConfig> {
  return exchange({ url: '/config' });
}

export async function checkHealth(): Promise<void> {
  await exchange({ url: '/health' });
}
