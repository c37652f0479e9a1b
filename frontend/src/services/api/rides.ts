import type { Fix, PlaceInput } from '@ride-hailing/domain/api/common';
import type {
  ActiveRide,
  CancelRequest,
  DestinationChange,
  DestinationPreview,
  EndRequest,
  Rating,
  Ride,
  RidePage,
  RideRequest,
} from '@ride-hailing/domain/api/rides';
import { applyRide } from '../apply-ride';
import { refreshQueries } from '../query-client';
import { get, post, remove, signedCall } from '../signed-call';
import { uploadTimeoutMs } from '../transport';

// A call about one ride passes its reply to `applyRide`. The history does not, and the resync does so for the active ride.
function step(rideId: string, name: string, body?: object): Promise<Ride> {
  return post<Ride>(`/rides/${rideId}/${name}`, body).then(applyRide);
}

/** Screens book through `requestRide`, which looks after the key. */
export function createRide(data: RideRequest, idempotencyKey: string): Promise<Ride> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return signedCall<Ride>({ method: 'POST', url: '/rides', data, headers }).then((ride) =>
    applyRide(ride, 'booking'),
  );
}

export function fetchRide(rideId: string): Promise<Ride> {
  return get<Ride>(`/rides/${rideId}`).then(applyRide);
}

export function fetchActiveRide(): Promise<ActiveRide> {
  return get('/rides/active');
}

export function fetchHistory(cursor?: string): Promise<RidePage> {
  return get('/rides', { cursor });
}

export async function hideRide(rideId: string): Promise<void> {
  await remove(`/rides/${rideId}`);
  await refreshQueries('history');
}

export function cancelRide(rideId: string, request: CancelRequest = {}): Promise<Ride> {
  return step(rideId, 'cancel', request);
}

export function previewDestination(
  rideId: string,
  destination: PlaceInput,
  signal?: AbortSignal,
): Promise<DestinationPreview> {
  return post(`/rides/${rideId}/destination/preview`, { destination }, signal);
}

export function changeDestination(rideId: string, change: DestinationChange): Promise<Ride> {
  return step(rideId, 'destination', change);
}

export function markArrived(rideId: string, fix?: Fix): Promise<Ride> {
  return step(rideId, 'arrive', { fix });
}

export function startTrip(rideId: string, fix?: Fix): Promise<Ride> {
  return step(rideId, 'start', { fix });
}

export function endTrip(rideId: string, request: EndRequest = {}): Promise<Ride> {
  const [url, timeout] = [`/rides/${rideId}/end`, uploadTimeoutMs(request)];
  return signedCall<Ride>({ method: 'POST', url, data: request, timeout }).then(applyRide);
}

export function stateCash(rideId: string, received: number): Promise<Ride> {
  return step(rideId, 'cash', { received });
}

/** With a card it charges again; with Cash it switches the debt to cash. */
export function payRide(rideId: string, paymentMethodId: string): Promise<Ride> {
  return step(rideId, 'pay', { paymentMethodId });
}

export function disputeRide(rideId: string, note: string): Promise<Ride> {
  return step(rideId, 'dispute', { note });
}

export async function rateRide(rideId: string, rating: Rating): Promise<void> {
  await post(`/rides/${rideId}/rating`, rating);
  void refreshQueries('history', 'ride');
}
