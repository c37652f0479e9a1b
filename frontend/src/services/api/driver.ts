import type { Driver, Earnings } from '@ride-hailing/domain/api/drivers';
import { signedCall } from '../signed-call';

export function fetchDriver(): Promise<Driver> {
  return signedCall('GET /driver');
}

export function fetchEarnings(weeksAgo?: number): Promise<Earnings> {
  return signedCall('GET /driver/earnings', { query: { weeksAgo } });
}
