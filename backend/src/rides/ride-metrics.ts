import { isActive } from '@ride-hailing/domain/ride-rules';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { Counter, Histogram, type Registry } from 'prom-client';
import type { RideRow } from './tables';

/** Call once with a ride that has just taken its status. */
export type CountRide = (ride: RideRow) => void;

export function createRideMetrics(metrics: Registry): CountRide {
  const registers = [metrics];
  const timeToMatch = new Histogram({
    name: 'ride_time_to_match_seconds',
    help: 'From a request to its acceptance',
    labelNames: ['city'],
    buckets: [2, 5, 10, 15, 30, 45, 60, 90],
    registers,
  });
  const ended = new Counter({
    name: 'rides_ended_total',
    help: 'Rides by how they ended: COMPLETED, CANCELLED or NO_DRIVER',
    labelNames: ['city', 'status'],
    registers,
  });
  const capped = new Counter({
    name: 'rides_capped_total',
    help: 'Completed rides whose fare stopped at the quoted maximum',
    labelNames: ['city'],
    registers,
  });
  return ({ cityId: city, status, createdAt, acceptedAt, fare }) => {
    if (status === 'ACCEPTED') timeToMatch.observe({ city }, (acceptedAt! - createdAt) / SECOND_MS);
    if (!isActive(status)) ended.inc({ city, status });
    if (fare?.lines.some(({ kind }) => kind === 'CAP_SAVING')) capped.inc({ city });
  };
}
