import type { Driver, Earnings } from '@ride-hailing/domain/api/drivers';
import { get } from '../signed-call';

export function fetchDriver(): Promise<Driver> {
  return get('/driver');
}

export function fetchEarnings(): Promise<Earnings> {
  return get('/driver/earnings');
}
