import type { RideStatus } from '@ride-hailing/domain/vocabulary';

export interface PushMessage {
  rideId: string;
  status: RideStatus;
  title: string;
  body?: string;
}
