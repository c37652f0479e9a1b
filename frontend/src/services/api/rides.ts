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
  StartRequest,
} from '@ride-hailing/domain/api/rides';
import { applyRide } from '../apply-ride';
import { RETURN_TO } from '../bank-page';
import { refreshQueries } from '../query-client';
import { signedCall } from '../signed-call';
import { uploadTimeoutMs } from '../transport';

// A call about one ride passes its reply to `applyRide`. The history does not, and the resync does so for the active ride.

/** Screens book through `requestRide`, which looks after the key. */
export function createRide(request: RideRequest, idempotencyKey: string): Promise<Ride> {
  const headers = { 'idempotency-key': idempotencyKey };
  const body = { ...request, returnTo: RETURN_TO };
  return signedCall('POST /rides', { body, headers }).then((ride) => applyRide(ride, 'booking'));
}

export function fetchRide(rideId: string): Promise<Ride> {
  return signedCall('GET /rides/:id', { params: { id: rideId } }).then(applyRide);
}

export function fetchActiveRide(): Promise<ActiveRide> {
  return signedCall('GET /rides/active');
}

export function fetchHistory(cursor?: string): Promise<RidePage> {
  return signedCall('GET /rides', { query: { cursor } });
}

export async function hideRide(rideId: string): Promise<void> {
  await signedCall('DELETE /rides/:id', { params: { id: rideId } });
  await refreshQueries('history');
}

export function cancelRide(rideId: string, request: CancelRequest = {}): Promise<Ride> {
  return signedCall('POST /rides/:id/cancel', { params: { id: rideId }, body: request }).then(applyRide);
}

export function previewDestination(
  rideId: string,
  destination: PlaceInput,
  signal?: AbortSignal,
): Promise<DestinationPreview> {
  return signedCall('POST /rides/:id/destination/preview', {
    params: { id: rideId },
    body: { destination },
    signal,
  });
}

export function changeDestination(rideId: string, change: DestinationChange): Promise<Ride> {
  return signedCall('POST /rides/:id/destination', { params: { id: rideId }, body: change }).then(applyRide);
}

export function markArrived(rideId: string, fix?: Fix): Promise<Ride> {
  return signedCall('POST /rides/:id/arrive', { params: { id: rideId }, body: { fix } }).then(applyRide);
}

export function startTrip(rideId: string, body: StartRequest): Promise<Ride> {
  return signedCall('POST /rides/:id/start', { params: { id: rideId }, body }).then(applyRide);
}

export function endTrip(rideId: string, request: EndRequest = {}): Promise<Ride> {
  const timeout = uploadTimeoutMs(request);
  return signedCall('POST /rides/:id/end', { params: { id: rideId }, body: request, timeout }).then(
    applyRide,
  );
}

/** Screens state cash through `confirmCash`, which looks after the key. */
export function stateCash(rideId: string, received: number, idempotencyKey: string): Promise<Ride> {
  const headers = { 'idempotency-key': idempotencyKey };
  return signedCall('POST /rides/:id/cash', { params: { id: rideId }, body: { received }, headers }).then(
    applyRide,
  );
}

/** With a card it charges again; with Cash it switches the debt to cash. */
export function payRide(rideId: string, paymentMethodId: string): Promise<Ride> {
  const body = { paymentMethodId, returnTo: RETURN_TO };
  return signedCall('POST /rides/:id/pay', { params: { id: rideId }, body }).then(applyRide);
}

export function disputeRide(rideId: string, note: string): Promise<Ride> {
  return signedCall('POST /rides/:id/dispute', { params: { id: rideId }, body: { note } }).then(applyRide);
}

export async function rateRide(rideId: string, rating: Rating): Promise<void> {
  await signedCall('POST /rides/:id/rating', { params: { id: rideId }, body: rating });
  void refreshQueries('history', 'ride');
}
